import type { Rect } from '@/types/geometry';
import type { PathShape, TextShape } from '@/types/scene';

import { INK_BLACK } from './colours';
import { formatPolylinePath } from './path-data';
import {
  CAP_HEIGHT_RATIO,
  fitText,
  LINE_HEIGHT_RATIO,
  TEXT_ANCHOR_FRACTIONS,
  wrapText,
} from './text-metrics';

const THIN_RULE_MM = 0.18;
export const THICK_RULE_MM = 0.4;

const REDUCED_PARAGRAPH_SIZE_RATIO = 0.8;

type LabelStyle = Pick<TextShape, 'fontSize' | 'bold' | 'anchor'> & { fill?: string };

/** One line, fitted to the width of `box` and centred on its height. Empty text gives no shape. */
export function buildLabel(text: string, box: Rect, style: LabelStyle): TextShape[] {
  if (text === '') return [];
  const { anchor = 'start', bold, fill = INK_BLACK } = style;
  const fitted = fitText(text, box.width, style.fontSize, bold);
  const x = box.x + box.width * TEXT_ANCHOR_FRACTIONS[anchor];
  const y = box.y + (box.height + fitted.fontSize * CAP_HEIGHT_RATIO) / 2;
  return [{ kind: 'text', ...fitted, x, y, anchor, bold, fill }];
}

/** Left-aligned lines centred on the height of `box`. Long text is reduced, then truncated. */
export function buildParagraph(text: string, box: Rect, preferredFontSize: number): TextShape[] {
  const getLineCapacity = (size: number) =>
    Math.max(1, Math.floor(box.height / (size * LINE_HEIGHT_RATIO)));
  let fontSize = preferredFontSize;
  let lines = wrapText(text, box.width, fontSize);
  if (lines.length > getLineCapacity(fontSize)) {
    fontSize *= REDUCED_PARAGRAPH_SIZE_RATIO;
    lines = wrapText(text, box.width, fontSize);
    const overflow = lines.splice(getLineCapacity(fontSize) - 1);
    if (overflow.length > 0) {
      lines.push(fitText(overflow.join(' '), box.width, fontSize, false, fontSize).text);
    }
  }
  const height = fontSize * LINE_HEIGHT_RATIO;
  const top = box.y + (box.height - lines.length * height) / 2;
  return lines.flatMap((line, index) =>
    buildLabel(line, { ...box, y: top + index * height, height }, { fontSize }),
  );
}

/** Merges `subpaths` into one stroked shape. */
export function buildRules(subpaths: readonly string[], strokeWidth = THIN_RULE_MM): PathShape {
  return { kind: 'path', data: subpaths.join(''), stroke: INK_BLACK, strokeWidth };
}

export function formatRulePath(x: number, y: number, dx: number, dy: number): string {
  return formatPolylinePath([
    { x, y },
    { x: x + dx, y: y + dy },
  ]);
}
