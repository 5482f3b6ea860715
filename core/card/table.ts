import { inflateRect } from '@/core/geometry/rect';
import { sumNumbers } from '@/core/numbers';
import { buildLabel, buildRules, formatRulePath, THICK_RULE_MM } from '@/core/scene/form-shapes';
import { formatRectPath } from '@/core/scene/path-data';
import type { Rect } from '@/types/geometry';
import type { Shape, TextShape } from '@/types/scene';

export interface TableColumn<Row> {
  header: string;
  headerAnchor?: TextShape['anchor'];
  /** Columns without a width share the remaining space equally. */
  width?: number;
  /** When omitted, the cells are left empty for writing in. */
  buildCell?: (row: Row, cell: Rect) => Shape[];
}

export const TABLE_HEADER_HEIGHT_MM = 6;
export const CELL_PADDING_MM = 2;

const HEADER_FILL = '#EBEBEB';
const HEADER_FONT_SIZE = 2.8;
const CENTRED_TEXT_PADDING_MM = 0.8;

export function sumFixedWidths<Row>(columns: readonly TableColumn<Row>[]): number {
  return sumNumbers(columns.map((column) => column.width ?? 0));
}

export function buildCentredCell(
  text: string,
  cell: Rect,
  fontSize: number,
  bold = false,
): Shape[] {
  const box = inflateRect(cell, -CENTRED_TEXT_PADDING_MM);
  return buildLabel(text, box, { fontSize, bold, anchor: 'middle' });
}

/** A ruled table as wide as `area`, starting at its top. */
export function buildTable<Row>(
  columns: readonly TableColumn<Row>[],
  rows: readonly Row[],
  area: Rect,
  rowHeight: number,
): Shape[] {
  const flexibleCount = columns.filter((column) => column.width === undefined).length;
  const flexibleWidth = (area.width - sumFixedWidths(columns)) / flexibleCount;
  let nextX = area.x;
  const placedColumns = columns.map((column) => {
    const x = nextX;
    const width = column.width ?? flexibleWidth;
    nextX += width;
    return { ...column, x, width };
  });
  const headerRow = { ...area, height: TABLE_HEADER_HEIGHT_MM };
  const frame = { ...area, height: headerRow.height + rows.length * rowHeight };
  const getRowY = (rowIndex: number) => area.y + headerRow.height + rowIndex * rowHeight;

  const headers = placedColumns.flatMap(({ header, headerAnchor = 'middle', x, width }) => {
    const padding = headerAnchor === 'middle' ? CENTRED_TEXT_PADDING_MM : CELL_PADDING_MM;
    const box = inflateRect({ ...headerRow, x, width }, -padding);
    return buildLabel(header, box, {
      fontSize: HEADER_FONT_SIZE,
      bold: true,
      anchor: headerAnchor,
    });
  });
  const cells = rows.flatMap((row, rowIndex) =>
    placedColumns.flatMap(
      ({ buildCell, x, width }) =>
        buildCell?.(row, { x, y: getRowY(rowIndex), width, height: rowHeight }) ?? [],
    ),
  );
  return [
    { kind: 'path', data: formatRectPath(headerRow), fill: HEADER_FILL },
    ...headers,
    ...cells,
    buildRules([
      ...rows.map((_, rowIndex) => formatRulePath(area.x, getRowY(rowIndex), area.width, 0)),
      ...placedColumns.slice(1).map(({ x }) => formatRulePath(x, area.y, 0, frame.height)),
    ]),
    buildRules([formatRectPath(frame)], THICK_RULE_MM),
  ];
}
