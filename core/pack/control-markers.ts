import { getCardContent, type CardEntry } from '@/core/card/card-content';
import { getSheetContentRect } from '@/core/card/sheet-heading';
import {
  createCentredRect,
  getRectCentre,
  getRectCorners,
  inflateRect,
} from '@/core/geometry/rect';
import { insetEdges } from '@/core/geometry/rect-edges';
import { buildPunchShape } from '@/core/punch/punch-shape';
import { INK_BLACK, INK_GREY, PAPER_WHITE } from '@/core/scene/colours';
import { buildLabel, buildParagraph, buildRules, THICK_RULE_MM } from '@/core/scene/form-shapes';
import { formatPolygonPath, formatRectPath } from '@/core/scene/path-data';
import { createShapeScene } from '@/core/scene/place-scene';
import { measureText } from '@/core/scene/text-metrics';
import type { Translator } from '@/locales/translator';
import type { PrintContext } from '@/types/export';
import type { Rect, Size } from '@/types/geometry';
import type { Scene, Shape } from '@/types/scene';

const FLAG_ORANGE = '#F47B20';

/** One marker of `size`, which must be portrait, for each control. Its parts scale with the width. */
export function buildControlMarkers(
  size: Size,
  copierMode: boolean,
  { document, translator }: PrintContext,
): Scene[] {
  const area = getSheetContentRect(size);
  const unit = area.width / 100;
  const flag = { ...area, height: Math.min(area.width, area.height * 0.68) };
  const notice = insetEdges(area, ['top'], area.height - 5 * unit);
  const detailsTop = flag.y + flag.height + 4 * unit;
  const details = { ...area, y: detailsTop, height: notice.y - 3 * unit - detailsTop };
  const noticeStyle = { fontSize: 3.6 * unit, anchor: 'middle', fill: INK_GREY } as const;

  return getCardContent(document, null, true, translator).entries.map((entry) =>
    createShapeScene(size, [
      ...buildFlag(entry.code, flag, copierMode ? INK_BLACK : FLAG_ORANGE),
      ...buildDetails(entry, details, translator),
      ...buildLabel(translator.t('lessonPack.markerNotice'), notice, noticeStyle),
    ]),
  );
}

function buildFlag(code: string, flag: Rect, colour: string): Shape[] {
  const [, ...lowerTriangle] = getRectCorners(flag);
  const plateSize = { width: flag.width * 0.74, height: flag.height * 0.5 };
  const plate = createCentredRect(getRectCentre(flag), plateSize);
  const textBox = inflateRect(plate, -plate.width * 0.06);
  const fontSize = Math.min(plate.height, textBox.width / measureText(code, 1, true));
  return [
    { kind: 'path', data: formatPolygonPath(lowerTriangle), fill: colour },
    buildRules([formatRectPath(flag)], THICK_RULE_MM),
    { ...buildRules([formatRectPath(plate)], THICK_RULE_MM), fill: PAPER_WHITE },
    ...buildLabel(code, textBox, { fontSize, bold: true, anchor: 'middle' }),
  ];
}

function buildDetails({ pins, answer }: CardEntry, area: Rect, { t }: Translator): Shape[] {
  const side = area.height;
  const patternX = answer === '' ? area.x + (area.width - side) / 2 : area.x;
  const patternBox = { ...area, x: patternX, width: side };
  const pattern = pins
    ? [buildRules([formatRectPath(patternBox)], THICK_RULE_MM), buildPunchShape(pins, patternBox)]
    : [];
  if (answer === '') return pattern;

  const indent = pins ? side * 1.15 : 0;
  const textArea = { ...area, x: area.x + indent, width: area.width - indent };
  const captionBox = { ...textArea, height: side * 0.18 };
  const answerBox = insetEdges(textArea, ['top'], captionBox.height);
  const oneLineSize = Math.min(side * 0.7, answerBox.width / measureText(answer, 1, true));
  const paragraphSize = side * 0.16;
  return [
    ...pattern,
    ...buildLabel(t('card.columns.answer'), captionBox, { fontSize: side * 0.13, fill: INK_GREY }),
    ...(oneLineSize > paragraphSize
      ? buildLabel(answer, answerBox, { fontSize: oneLineSize, bold: true })
      : buildParagraph(answer, answerBox, paragraphSize)),
  ];
}
