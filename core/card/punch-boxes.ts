import { inflateRect } from '@/core/geometry/rect';
import { insetEdges } from '@/core/geometry/rect-edges';
import { buildPunchShape } from '@/core/punch/punch-shape';
import { INK_GREY } from '@/core/scene/colours';
import { buildLabel, buildRules, THICK_RULE_MM } from '@/core/scene/form-shapes';
import { formatRectPath } from '@/core/scene/path-data';
import { measureText } from '@/core/scene/text-metrics';
import type { Translator } from '@/locales/translator';
import type { Rect } from '@/types/geometry';
import type { Shape } from '@/types/scene';

import type { CardEntry } from './card-content';

const RESERVE_BOX_COUNT = 3;
const PADDING_MM = 1;
const TEXT_ROW_HEIGHT_MM = 3;
const NUMBER_FONT_SIZE = 3.8;
const DETAIL_FONT_SIZE = 2.8;

/** `entries[i]` goes in `boxes[i]`. The first spare boxes are reserves, for a mistaken punch. */
export function buildPunchBoxes(
  entries: readonly CardEntry[],
  boxes: readonly Rect[],
  translator: Translator,
): Shape[] {
  const contents = boxes.slice(0, entries.length + RESERVE_BOX_COUNT).flatMap((box, index) => {
    const area = inflateRect(box, -PADDING_MM);
    const entry = entries[index];
    if (entry) return buildBoxContent(entry, area, translator);
    const label = translator.t('card.reserveBox', { number: index - entries.length + 1 });
    const labelBox = { ...area, height: TEXT_ROW_HEIGHT_MM };
    return buildLabel(label, labelBox, { fontSize: DETAIL_FONT_SIZE, fill: INK_GREY });
  });
  return [...contents, buildRules(boxes.map(formatRectPath), THICK_RULE_MM)];
}

/** The width at which no text of `entry` is reduced. */
export function measurePunchBoxWidth(entry: CardEntry, translator: Translator): number {
  const topWidth = measureText(entry.number + entry.code, NUMBER_FONT_SIZE, true);
  const bottomWidth = measureText(formatPoints(entry, translator) + entry.answer, DETAIL_FONT_SIZE);
  return Math.max(topWidth, bottomWidth) + 3 * PADDING_MM;
}

function formatPoints({ points }: CardEntry, { t }: Translator): string {
  return points && t('card.shortPoints', { count: Number(points) });
}

function buildBoxContent(entry: CardEntry, area: Rect, translator: Translator): Shape[] {
  const topRow = { ...area, height: TEXT_ROW_HEIGHT_MM };
  const bottomRow = { ...topRow, y: area.y + area.height - TEXT_ROW_HEIGHT_MM };
  const [name, code] = entry.number === '' ? [entry.code, ''] : [entry.number, entry.code];
  const points = formatPoints(entry, translator);
  const hasBottomRow = points !== '' || entry.answer !== '';
  const patternBox = insetEdges(area, hasBottomRow ? ['top', 'bottom'] : ['top'], topRow.height);
  return [
    ...buildLabel(name, topRow, { fontSize: NUMBER_FONT_SIZE, bold: true }),
    ...buildTrailingLabel(code, topRow, measureText(name, NUMBER_FONT_SIZE, true)),
    ...buildLabel(points, bottomRow, { fontSize: DETAIL_FONT_SIZE, fill: INK_GREY }),
    ...buildTrailingLabel(entry.answer, bottomRow, measureText(points, DETAIL_FONT_SIZE)),
    ...(entry.pins ? [buildPunchShape(entry.pins, patternBox)] : []),
  ];
}

/** Right-aligned in the part of `row` that a leading label of `leadingWidth` leaves free. */
function buildTrailingLabel(text: string, row: Rect, leadingWidth: number): Shape[] {
  const box = insetEdges(row, ['left'], leadingWidth > 0 ? leadingWidth + PADDING_MM : 0);
  return buildLabel(text, box, { fontSize: DETAIL_FONT_SIZE, anchor: 'end' });
}
