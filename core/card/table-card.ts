import { splitIntoChunks } from '@/core/collections';
import { insetEdges } from '@/core/geometry/rect-edges';
import { createShapeScene } from '@/core/scene/place-scene';
import type { Translator } from '@/locales/translator';
import type { SheetOptions } from '@/types/export';
import type { Scene } from '@/types/scene';

import type { CardContent, CardEntry } from './card-content';
import { buildCardHeader, measureCardHeader } from './card-header';
import { MIN_PUNCH_BOX_MM } from './edge-boxes';
import { createEntryColumns } from './entry-columns';
import { getSheetContentRect } from './sheet-heading';
import { buildTable, sumFixedWidths, TABLE_HEADER_HEIGHT_MM, type TableColumn } from './table';

const MAX_ROW_HEIGHT_MM = 22;
const HEADER_GAP_MM = 4;
const TABLE_GAP_MM = 4;
const MIN_DESCRIPTION_WIDTH_MM = 34;

/**
 * One row per visit, with the punch column along the right edge. When the rows do not fit in one
 * table, a page that is wide enough gets a second table, punched from the left edge.
 */
export function buildTableCard(content: CardContent, options: SheetOptions): Scene[] {
  const { entries } = content;
  const area = getSheetContentRect(options.pageSize);
  const body = insetEdges(area, ['top'], measureCardHeader(content, area.width) + HEADER_GAP_MM);
  const rowsHeight = body.height - TABLE_HEADER_HEIGHT_MM;
  const rowCapacity = Math.max(1, Math.floor(rowsHeight / MIN_PUNCH_BOX_MM));

  const { textColumns, punchColumn } = selectColumns(content, options.translator);
  const halfWidth = (body.width - TABLE_GAP_MM) / 2;
  const minWidth = sumFixedWidths([...textColumns, punchColumn]) + MIN_DESCRIPTION_WIDTH_MM;
  const tablesPerPage = entries.length > rowCapacity && halfWidth >= minWidth ? 2 : 1;
  const pageCount = Math.max(1, Math.ceil(entries.length / (rowCapacity * tablesPerPage)));
  const rowsPerTable = Math.max(1, Math.ceil(entries.length / (pageCount * tablesPerPage)));
  const rowHeight = Math.min(MAX_ROW_HEIGHT_MM, rowsHeight / rowsPerTable);

  const width = tablesPerPage === 2 ? halfWidth : body.width;
  const leftTable = { columns: [punchColumn, ...textColumns], x: body.x };
  const rightTable = { columns: [...textColumns, punchColumn], x: body.x + body.width - width };
  const tables = tablesPerPage === 2 ? [leftTable, rightTable] : [rightTable];
  const chunks = splitIntoChunks(entries, rowsPerTable);

  return Array.from({ length: pageCount }, (_, pageIndex) =>
    createShapeScene(options.pageSize, [
      ...buildCardHeader(content, area, { pageIndex, pageCount }, options),
      ...tables.flatMap(({ columns, x }, tableIndex) => {
        const rows = chunks[pageIndex * tablesPerPage + tableIndex];
        return rows ? buildTable(columns, rows, { ...body, x, width }, rowHeight) : [];
      }),
    ]),
  );
}

function selectColumns({ entries, isScore, hasAnswers }: CardContent, translator: Translator) {
  const hasNumbers = entries.some((entry) => entry.number !== '');
  const columns = createEntryColumns(translator, hasNumbers);
  const textColumns: TableColumn<CardEntry>[] = [
    ...(hasNumbers ? [columns.number] : []),
    columns.code,
    columns.description,
    ...(isScore ? [columns.points] : []),
    ...(hasAnswers ? [columns.answer] : []),
  ];
  return { textColumns, punchColumn: columns.punch };
}
