import { splitIntoChunks } from '@/core/collections';
import { INK_BLACK, PAPER_WHITE } from '@/core/scene/colours';
import { formatRectPath } from '@/core/scene/path-data';
import type { MapDocument } from '@/types/document';
import type { Size } from '@/types/geometry';
import type { ResolvedCourse } from '@/types/resolved-course';
import type { PathShape, Shape } from '@/types/scene';

import { drawSheetRow, type SheetContext } from './row-drawing';
import {
  CELL_UNITS,
  createRowDrawing,
  drawRule,
  mergeDrawings,
  scaleToPaper,
  THICK_RULE_WIDTH,
} from './sheet-drawing';
import {
  COLUMN_GAP_CELLS,
  layOutSheet,
  ROW_CELL_COUNTS,
  type SheetLayoutOptions,
} from './sheet-layout';
import type { SheetRow } from './sheet-rows';

type DescriptionSheetOptions = SheetLayoutOptions & Pick<SheetContext, 'translator' | 'audience'>;

/** Millimetres, with the origin at the top-left corner. */
interface DescriptionSheet {
  shapes: Shape[];
  size: Size;
}

const VISITS_PER_BLOCK = 3;

/** The IOF control description sheet of a course, or of all controls, on a white background. */
export function buildDescriptionSheet(
  document: MapDocument,
  resolved: ResolvedCourse,
  options: DescriptionSheetOptions,
): DescriptionSheet {
  const { rows, rowsPerColumn, cellMm, size } = layOutSheet(resolved, options);
  const columns = splitIntoChunks(rows, rowsPerColumn);
  return { shapes: drawColumns(columns, cellMm, { document, resolved, ...options }), size };
}

/** One sheet per column, never reduced or truncated, for callers that paginate. */
export function buildDescriptionColumns(
  document: MapDocument,
  resolved: ResolvedCourse,
  options: Omit<DescriptionSheetOptions, 'maxSize'> & { maxHeight: number },
): DescriptionSheet[] {
  const { cellMm, style, maxHeight } = options;
  const maxSize = { width: Infinity, height: maxHeight };
  const sheet = layOutSheet(resolved, { cellMm, style, maxSize });
  return splitIntoChunks(sheet.rows, sheet.rowsPerColumn).map((rows) => ({
    shapes: drawColumns([rows], cellMm, { document, resolved, ...options }),
    size: { width: ROW_CELL_COUNTS[style] * cellMm, height: rows.length * cellMm },
  }));
}

/** The size that `buildDescriptionSheet` gives, computed without drawing. */
export function measureDescriptionSheet(
  resolved: ResolvedCourse,
  options: SheetLayoutOptions,
): Size {
  return layOutSheet(resolved, options).size;
}

function drawColumns(columns: SheetRow[][], cellMm: number, context: SheetContext): Shape[] {
  const width = ROW_CELL_COUNTS[context.style] * CELL_UNITS;
  const horizontalRules = createRowDrawing();
  const drawings = [horizontalRules];
  const frames = columns.map((rows, columnIndex) => {
    const x = columnIndex * (width + COLUMN_GAP_CELLS * CELL_UNITS);
    rows.forEach((row, rowIndex) => {
      const origin = { x, y: rowIndex * CELL_UNITS };
      const rowAbove = rowIndex > 0 ? rows[rowIndex - 1] : undefined;
      if (rowAbove) drawRule(horizontalRules, origin, width, 0, isThickRuleBetween(rowAbove, row));
      drawings.push(drawSheetRow(row, origin, context));
    });
    return formatRectPath({ x, y: 0, width, height: rows.length * CELL_UNITS });
  });
  const frame: PathShape = {
    kind: 'path',
    key: 'frame',
    data: frames.join(''),
    fill: PAPER_WHITE,
    stroke: INK_BLACK,
    strokeWidth: THICK_RULE_WIDTH,
  };
  const group = scaleToPaper([frame, ...mergeDrawings(drawings)], { x: 0, y: 0 }, cellMm);
  return [{ ...group, key: 'description-sheet' }];
}

function isThickRuleBetween(above: SheetRow, below: SheetRow): boolean {
  return (
    above.kind !== 'visit' || below.kind !== 'visit' || below.visitIndex % VISITS_PER_BLOCK === 0
  );
}
