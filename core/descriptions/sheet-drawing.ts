import { INK_BLACK } from '@/core/scene/colours';
import { CAP_HEIGHT_RATIO, fitText } from '@/core/scene/text-metrics';
import type { DescriptionSymbol, GlyphPart } from '@/types/description-symbol';
import type { Point } from '@/types/geometry';
import type { GroupShape, PathShape, Shape, TextShape } from '@/types/scene';

// Sheets are drawn in glyph units and scaled by one transform, so no path depends on the cell size.

export const CELL_UNITS = 200;
const THIN_RULE_WIDTH = 0.025 * CELL_UNITS;
export const THICK_RULE_WIDTH = 0.05 * CELL_UNITS;
const CELL_FONT_SIZE = 0.63 * CELL_UNITS;
export const TEXT_PADDING = 0.18 * CELL_UNITS;
const MIN_FONT_SIZE = 0.3 * CELL_UNITS;

/** Collects the positioned strokes and text of one row. */
export interface RowDrawing {
  parts: GlyphPart[];
  texts: TextShape[];
}

interface LabelOptions {
  maxWidth: number;
  fontSize?: number;
  bold?: boolean;
  anchor?: TextShape['anchor'];
}

export function createRowDrawing(): RowDrawing {
  return { parts: [], texts: [] };
}

export function drawGlyph(drawing: RowDrawing, symbol: DescriptionSymbol | null, centre: Point) {
  for (const { strokeWidth, data } of symbol?.parts ?? []) {
    drawing.parts.push({ strokeWidth, data: `M${centre.x} ${centre.y}${data}` });
  }
}

export function drawRule(
  drawing: RowDrawing,
  from: Point,
  dx: number,
  dy: number,
  isThick = false,
) {
  drawing.parts.push({
    strokeWidth: isThick ? THICK_RULE_WIDTH : THIN_RULE_WIDTH,
    data: `M${from.x} ${from.y}l${dx} ${dy}`,
  });
}

/** Draws one line whose capitals are vertically centred on `position`. */
export function drawLabel(
  drawing: RowDrawing,
  text: string,
  position: Point,
  { maxWidth, fontSize = CELL_FONT_SIZE, bold = false, anchor = 'middle' }: LabelOptions,
) {
  if (text === '') return;
  const fitted = fitText(text, maxWidth, fontSize, bold, Math.min(fontSize, MIN_FONT_SIZE));
  drawing.texts.push({
    kind: 'text',
    key: `${position.x},${position.y}`,
    text: fitted.text,
    fontSize: fitted.fontSize,
    x: position.x,
    y: position.y + (fitted.fontSize * CAP_HEIGHT_RATIO) / 2,
    fill: INK_BLACK,
    bold,
    anchor,
  });
}

/** Draws `text` centred in the `cellCount` cells whose top-left corner is `origin`. */
export function drawCellLabel(
  drawing: RowDrawing,
  text: string,
  origin: Point,
  cellCount: number,
  bold = false,
) {
  const width = cellCount * CELL_UNITS;
  const centre = { x: origin.x + width / 2, y: origin.y + CELL_UNITS / 2 };
  const padding = cellCount === 1 ? TEXT_PADDING / 2 : TEXT_PADDING;
  drawLabel(drawing, text, centre, { maxWidth: width - 2 * padding, bold });
}

/** Gives one path per paint for all `drawings`, followed by their text. */
export function mergeDrawings(drawings: readonly RowDrawing[]): Shape[] {
  const dataByStrokeWidth = new Map<number, string>();
  const texts: TextShape[] = [];
  for (const drawing of drawings) {
    for (const { strokeWidth, data } of drawing.parts) {
      dataByStrokeWidth.set(strokeWidth, (dataByStrokeWidth.get(strokeWidth) ?? '') + data);
    }
    texts.push(...drawing.texts);
  }
  const paths = [...dataByStrokeWidth].map(([strokeWidth, data]): PathShape => {
    const paint = strokeWidth === 0 ? { fill: INK_BLACK } : { stroke: INK_BLACK, strokeWidth };
    return { kind: 'path', key: `stroke-${strokeWidth}`, data, ...paint };
  });
  return [...paths, ...texts];
}

/** Converts `shapes` from glyph units to millimetres, with their origin at `origin`. */
export function scaleToPaper(shapes: Shape[], origin: Point, cellMm: number): GroupShape {
  const scale = cellMm / CELL_UNITS;
  return { kind: 'group', transform: [scale, 0, 0, scale, origin.x, origin.y], shapes };
}
