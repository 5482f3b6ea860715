import { translatePoint } from '@/core/geometry/point';
import { measureText, wrapText } from '@/core/scene/text-metrics';
import type { Translator } from '@/locales/translator';
import type { ControlDescription } from '@/types/control';
import type { Point } from '@/types/geometry';
import type { Shape } from '@/types/scene';

import { parseFeatureSize } from './feature-size';
import {
  CELL_UNITS,
  createRowDrawing,
  drawCellLabel,
  drawGlyph,
  drawLabel,
  drawRule,
  mergeDrawings,
  scaleToPaper,
  TEXT_PADDING,
  type RowDrawing,
} from './sheet-drawing';
import { DESCRIPTION_COLUMNS, findCellSymbol } from './symbols';

type NumberFormatter = Translator['formatNumber'];

const HALF_CELL = CELL_UNITS / 2;
const SIZE_FONT_SIZE = 0.5 * CELL_UNITS;
const PAIRED_SIZE_FONT_SIZE = 0.38 * CELL_UNITS;
const WORDS_FONT_SIZES = {
  oneLine: 0.48 * CELL_UNITS,
  twoLines: 0.4 * CELL_UNITS,
  threeLines: 0.28 * CELL_UNITS,
};
const WORDS_LINE_HEIGHT = 1.05;

/** The contents of cells C to H, without rules. `origin` is the top-left corner of cell C. */
export function buildDescriptionCells(
  description: ControlDescription,
  origin: Point,
  cellMm: number,
  { formatNumber }: Translator,
): Shape[] {
  const drawing = createRowDrawing();
  drawSymbolCells(drawing, description, { x: 0, y: 0 }, formatNumber);
  return [scaleToPaper(mergeDrawings([drawing]), origin, cellMm)];
}

export function drawSymbolCells(
  drawing: RowDrawing,
  description: ControlDescription,
  origin: Point,
  formatNumber: NumberFormatter,
) {
  DESCRIPTION_COLUMNS.forEach((column, index) => {
    const value = description[column];
    if (!value) return;
    const corner = translatePoint(origin, index * CELL_UNITS, 0);
    const symbol = findCellSymbol(column, value);
    if (symbol) drawGlyph(drawing, symbol, translatePoint(corner, HALF_CELL, HALF_CELL));
    else if (column === 'f') drawFeatureSize(drawing, value, corner, formatNumber);
  });
}

function drawFeatureSize(
  drawing: RowDrawing,
  text: string,
  corner: Point,
  formatNumber: NumberFormatter,
) {
  const size = parseFeatureSize(text);
  if (!size) return drawCellLabel(drawing, text, corner, 1);

  // `x`, `y` and `width` are fractions of the cell.
  const drawText = (label: string, x: number, y: number, width: number, fontSize: number) =>
    drawLabel(drawing, label, translatePoint(corner, x * CELL_UNITS, y * CELL_UNITS), {
      maxWidth: width * CELL_UNITS,
      fontSize,
    });
  const formatHeight = (metres: number) => formatNumber(metres, 2, metres < 10 ? 1 : 0);

  switch (size.form) {
    case 'height':
      return drawText(formatHeight(size.first), 0.5, 0.5, 0.85, SIZE_FONT_SIZE);
    case 'area': {
      const label = `${formatNumber(size.first, 2)}x${formatNumber(size.second, 2)}`;
      return drawText(label, 0.5, 0.5, 0.88, SIZE_FONT_SIZE);
    }
    case 'slope':
      drawRule(
        drawing,
        translatePoint(corner, 0.1 * CELL_UNITS, 0.8 * CELL_UNITS),
        0.8 * CELL_UNITS,
        -0.6 * CELL_UNITS,
      );
      drawText(formatHeight(size.first), 0.31, 0.24, 0.5, PAIRED_SIZE_FONT_SIZE);
      return drawText(formatHeight(size.second), 0.69, 0.76, 0.5, PAIRED_SIZE_FONT_SIZE);
    case 'twoHeights':
      drawText(formatHeight(size.first), 0.5, 0.29, 0.85, PAIRED_SIZE_FONT_SIZE);
      return drawText(formatHeight(size.second), 0.5, 0.71, 0.85, PAIRED_SIZE_FONT_SIZE);
  }
}

/** Left-aligned text on up to three lines, in the `cellCount` cells that start at `origin`. */
export function drawWords(drawing: RowDrawing, text: string, origin: Point, cellCount: number) {
  const maxWidth = cellCount * CELL_UNITS - 2 * TEXT_PADDING;
  const { lines, fontSize } = wrapWords(text.replace(/[\r\n]+/g, ' '), maxWidth);
  lines.forEach((line, index) => {
    const offset = (index - (lines.length - 1) / 2) * fontSize * WORDS_LINE_HEIGHT;
    const position = translatePoint(origin, TEXT_PADDING, HALF_CELL + offset);
    drawLabel(drawing, line, position, { maxWidth, fontSize, anchor: 'start' });
  });
}

function wrapWords(text: string, maxWidth: number): { lines: string[]; fontSize: number } {
  const { oneLine, twoLines, threeLines } = WORDS_FONT_SIZES;
  // `drawLabel` reduces a single line as far as the two-line size.
  if (measureText(text, twoLines) <= maxWidth) return { lines: [text], fontSize: oneLine };
  for (const fontSize of [twoLines, (twoLines + threeLines) / 2]) {
    const lines = wrapText(text, maxWidth, fontSize);
    if (lines.length <= 2) return { lines, fontSize };
  }
  const [first = '', second = '', ...rest] = wrapText(text, maxWidth, threeLines);
  return { lines: [first, second, rest.join(' ')].filter(Boolean), fontSize: threeLines };
}
