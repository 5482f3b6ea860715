import {
  buildSheetHeading,
  getSheetContentRect,
  HEADING_HEIGHT_MM,
  type SheetHeading,
} from '@/core/card/sheet-heading';
import { buildTable, TABLE_HEADER_HEIGHT_MM, type TableColumn } from '@/core/card/table';
import { splitIntoChunks } from '@/core/collections';
import { insetEdges } from '@/core/geometry/rect-edges';
import { createShapeScene } from '@/core/scene/place-scene';
import type { SheetOptions } from '@/types/export';
import type { Rect } from '@/types/geometry';
import type { Scene, Shape } from '@/types/scene';

const HEADING_GAP_MM = 2;

export function getBodyRect({ pageSize }: SheetOptions): Rect {
  return insetEdges(getSheetContentRect(pageSize), ['top'], HEADING_HEIGHT_MM + HEADING_GAP_MM);
}

/** One page per element of `bodies`, each under `heading`. */
export function buildSetterPages(
  heading: SheetHeading,
  bodies: readonly Shape[][],
  options: SheetOptions,
): Scene[] {
  const area = getSheetContentRect(options.pageSize);
  return bodies.map((body, pageIndex) =>
    createShapeScene(options.pageSize, [
      ...buildSheetHeading({ ...heading, pageIndex, pageCount: bodies.length }, area, options),
      ...body,
    ]),
  );
}

export function paginateTable<Row>(
  columns: readonly TableColumn<Row>[],
  rows: readonly Row[],
  body: Rect,
  rowHeight: number,
): Shape[][] {
  const rowsPerPage = Math.floor((body.height - TABLE_HEADER_HEIGHT_MM) / rowHeight);
  return splitIntoChunks(rows, rowsPerPage).map((pageRows) =>
    buildTable(columns, pageRows, body, rowHeight),
  );
}
