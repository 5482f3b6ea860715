import { buildDescriptionCells } from '@/core/descriptions/description-cells';
import { DESCRIPTION_COLUMNS } from '@/core/descriptions/symbols';
import { inflateRect } from '@/core/geometry/rect';
import { insetEdges } from '@/core/geometry/rect-edges';
import { buildPunchShape } from '@/core/punch/punch-shape';
import { buildParagraph, buildRules, THICK_RULE_MM } from '@/core/scene/form-shapes';
import { formatRectPath } from '@/core/scene/path-data';
import type { Translator } from '@/locales/translator';
import type { ControlDescription } from '@/types/control';
import type { Point, Rect } from '@/types/geometry';
import type { Shape } from '@/types/scene';

import type { CardEntry } from './card-content';
import { buildCentredCell, CELL_PADDING_MM, type TableColumn } from './table';

const SYMBOL_CELL_MM = 6;
const SYMBOL_STRIP_WIDTH_MM = SYMBOL_CELL_MM * DESCRIPTION_COLUMNS.length;
/** In a narrower cell, the words go below the symbols. */
export const ONE_LINE_DESCRIPTION_WIDTH_MM = 73;
/** Keeps the patterns of adjacent rows apart. */
const PATTERN_MARGIN_RATIO = 0.1;
const VERTICAL_PADDING_MM = 0.6;
const WORDS_GAP_MM = 3;
const WORDS_FONT_SIZE = 3.5;
const STACKED_WORDS_FONT_SIZE = 3;

type EntryColumnName = 'number' | 'code' | 'description' | 'points' | 'answer' | 'punch';

/** The columns from which cards and control lists choose. */
export function createEntryColumns(
  translator: Translator,
  hasNumbers: boolean,
): Record<EntryColumnName, TableColumn<CardEntry>> {
  const { t } = translator;
  return {
    number: {
      header: t('card.columns.number'),
      width: 10,
      buildCell: (entry, cell) => buildCentredCell(entry.number, cell, 5.6, true),
    },
    code: {
      header: t('card.columns.code'),
      width: 14,
      buildCell: (entry, cell) => buildCentredCell(entry.code, cell, 4.8, !hasNumbers),
    },
    description: {
      header: t('card.columns.description'),
      headerAnchor: 'start',
      buildCell: (entry, cell) => buildDescriptionCell(entry, cell, translator),
    },
    points: {
      header: t('card.columns.points'),
      width: 12,
      buildCell: (entry, cell) => buildCentredCell(entry.points, cell, 4),
    },
    answer: {
      header: t('card.columns.answer'),
      headerAnchor: 'start',
      width: 28,
      buildCell: (entry, cell) => buildParagraph(entry.answer, getTextArea(cell), WORDS_FONT_SIZE),
    },
    punch: {
      header: t('card.columns.punch'),
      width: 22,
      buildCell: ({ pins }, cell) => [
        buildRules([formatRectPath(cell)], THICK_RULE_MM),
        ...(pins
          ? [buildPunchShape(pins, inflateRect(cell, -cell.height * PATTERN_MARGIN_RATIO))]
          : []),
      ],
    },
  };
}

function getTextArea(cell: Rect): Rect {
  const area = insetEdges(cell, ['left', 'right'], CELL_PADDING_MM);
  return insetEdges(area, ['top', 'bottom'], VERTICAL_PADDING_MM);
}

function buildDescriptionCell(
  { symbols, words }: CardEntry,
  cell: Rect,
  translator: Translator,
): Shape[] {
  const area = getTextArea(cell);
  if (!symbols) return buildParagraph(words, area, WORDS_FONT_SIZE);

  const indent = SYMBOL_STRIP_WIDTH_MM + WORDS_GAP_MM;
  if (cell.width >= ONE_LINE_DESCRIPTION_WIDTH_MM) {
    const origin = { x: area.x, y: area.y + (area.height - SYMBOL_CELL_MM) / 2 };
    const wordsBox = insetEdges(area, ['left'], indent);
    return [
      ...buildSymbolStrip(symbols, origin, SYMBOL_CELL_MM, translator),
      ...buildParagraph(words, wordsBox, WORDS_FONT_SIZE),
    ];
  }
  const cellMm = Math.min(SYMBOL_CELL_MM, area.width / DESCRIPTION_COLUMNS.length);
  const origin = { x: area.x, y: cell.y + CELL_PADDING_MM };
  const wordsBox = insetEdges(area, ['top'], CELL_PADDING_MM + cellMm);
  return [
    ...buildSymbolStrip(symbols, origin, cellMm, translator),
    ...buildParagraph(words, wordsBox, STACKED_WORDS_FONT_SIZE),
  ];
}

function buildSymbolStrip(
  symbols: ControlDescription,
  { x, y }: Point,
  cellMm: number,
  translator: Translator,
): Shape[] {
  const outlines = DESCRIPTION_COLUMNS.map((_, index) =>
    formatRectPath({ x: x + index * cellMm, y, width: cellMm, height: cellMm }),
  );
  return [buildRules(outlines), ...buildDescriptionCells(symbols, { x, y }, cellMm, translator)];
}
