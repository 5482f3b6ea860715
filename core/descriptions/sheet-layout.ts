import type { Size } from '@/types/geometry';
import type { DescriptionStyle } from '@/types/layout';
import type { ResolvedCourse } from '@/types/resolved-course';

import { listSheetRows, type SheetRow } from './sheet-rows';

export const ROW_CELL_COUNTS: Record<DescriptionStyle, number> = { symbols: 8, words: 9, both: 14 };
export const COLUMN_GAP_CELLS = 0.5;

/** Symbols in smaller cells are illegible. */
const MIN_REDUCED_CELL_MM = 4;
const CELL_REDUCTION_STEP_MM = 0.25;
const ROUNDING_TOLERANCE = 1e-6;
/** The title, the header and the row that counts the omitted controls. */
const MIN_ROW_COUNT = 3;

export interface SheetLayoutOptions {
  cellMm: number;
  style: DescriptionStyle;
  /** Either side may be Infinity. */
  maxSize: Size;
}

interface SheetLayout {
  rows: SheetRow[];
  rowsPerColumn: number;
  cellMm: number;
  size: Size;
}

/**
 * Splits the rows into columns of equal height. A sheet that exceeds `maxSize` gets smaller cells,
 * and if that is not enough, its last row counts the controls that were left out.
 */
export function layOutSheet(resolved: ResolvedCourse, options: SheetLayoutOptions): SheetLayout {
  const { style, maxSize } = options;
  const allRows = listSheetRows(resolved);
  const columnPitchCells = ROW_CELL_COUNTS[style] + COLUMN_GAP_CELLS;
  const getMaxRowCount = (cellMm: number) =>
    Math.max(MIN_ROW_COUNT, Math.floor(maxSize.height / cellMm + ROUNDING_TOLERANCE));
  const getCapacity = (cellMm: number) => {
    const columnCount = (maxSize.width / cellMm + COLUMN_GAP_CELLS) / columnPitchCells;
    return getMaxRowCount(cellMm) * Math.max(1, Math.floor(columnCount + ROUNDING_TOLERANCE));
  };

  let { cellMm } = options;
  while (getCapacity(cellMm) < allRows.length && cellMm > MIN_REDUCED_CELL_MM) {
    cellMm = Math.max(MIN_REDUCED_CELL_MM, cellMm - CELL_REDUCTION_STEP_MM);
  }
  const rows = truncateRows(allRows, getCapacity(cellMm));
  const columnCount = Math.max(1, Math.ceil(rows.length / getMaxRowCount(cellMm)));
  const rowsPerColumn = Math.ceil(rows.length / columnCount);
  const widthCells = Math.ceil(rows.length / rowsPerColumn) * columnPitchCells - COLUMN_GAP_CELLS;
  const size = { width: widthCells * cellMm, height: rowsPerColumn * cellMm };
  return { rows, rowsPerColumn, cellMm, size };
}

function truncateRows(rows: SheetRow[], capacity: number): SheetRow[] {
  if (rows.length <= capacity) return rows;
  const controlCount = rows.slice(capacity - 1).filter(({ kind }) => kind === 'visit').length;
  return [...rows.slice(0, capacity - 1), { kind: 'omitted', controlCount }];
}
