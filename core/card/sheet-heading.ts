import { getMapTitle } from '@/core/document/queries';
import { createRectFromSize, inflateRect } from '@/core/geometry/rect';
import { INK_BLACK, INK_GREY, PAPER_WHITE } from '@/core/scene/colours';
import { buildLabel } from '@/core/scene/form-shapes';
import { formatRectPath } from '@/core/scene/path-data';
import { measureText } from '@/core/scene/text-metrics';
import { DETAIL_SEPARATOR } from '@/core/text';
import type { SheetOptions } from '@/types/export';
import type { Rect, Size } from '@/types/geometry';
import type { Shape } from '@/types/scene';

export interface PagePosition {
  pageIndex: number;
  pageCount: number;
}

export interface SheetHeading {
  title: string;
  facts: readonly string[];
  /** Printed white on black, to distinguish a setter's page from a participant's. */
  badge?: string;
}

export const HEADING_HEIGHT_MM = 15;

/** Just clear of the unprintable border, so that a punch reaches the outermost column. */
const SHEET_MARGIN_MM = 6;
const TITLE_HEIGHT_MM = 8;
const TITLE_FONT_SIZE = 6.4;
const FACTS_HEIGHT_MM = 5;
const FACTS_FONT_SIZE = 3.3;
const BADGE_HEIGHT_MM = 5.6;
const BADGE_FONT_SIZE = 3;
const BADGE_PADDING_MM = 2.2;
const GAP_MM = 3;

export function getSheetContentRect(size: Size): Rect {
  return inflateRect(createRectFromSize(size), -SHEET_MARGIN_MM);
}

/** Occupies the top `HEADING_HEIGHT_MM` of `area`. */
export function buildSheetHeading(
  { title, facts, badge, pageIndex, pageCount }: SheetHeading & PagePosition,
  area: Rect,
  { document, translator, date }: SheetOptions,
): Shape[] {
  const badgeWidth = badge ? measureText(badge, BADGE_FONT_SIZE, true) + 2 * BADGE_PADDING_MM : 0;
  const badgeBox = {
    x: area.x + area.width - badgeWidth,
    y: area.y + (TITLE_HEIGHT_MM - BADGE_HEIGHT_MM) / 2,
    width: badgeWidth,
    height: BADGE_HEIGHT_MM,
  };
  const titleBox = { ...area, width: area.width - badgeWidth - GAP_MM, height: TITLE_HEIGHT_MM };

  const dateAndPageNumber = [
    ...(date ? [translator.formatDate(date)] : []),
    ...(pageCount > 1 ? [`${pageIndex + 1}/${pageCount}`] : []),
  ].join(DETAIL_SEPARATOR);
  const factsRow = { ...area, y: area.y + TITLE_HEIGHT_MM, height: FACTS_HEIGHT_MM };
  const factsWidth = area.width - measureText(dateAndPageNumber, FACTS_FONT_SIZE) - GAP_MM;
  const factsText = [getMapTitle(document), ...facts].join(DETAIL_SEPARATOR);
  const factsStyle = { fontSize: FACTS_FONT_SIZE, fill: INK_GREY };

  return [
    ...buildLabel(title, titleBox, { fontSize: TITLE_FONT_SIZE, bold: true }),
    ...(badge ? buildBadge(badge, badgeBox) : []),
    ...buildLabel(factsText, { ...factsRow, width: factsWidth }, factsStyle),
    ...buildLabel(dateAndPageNumber, factsRow, { ...factsStyle, anchor: 'end' }),
  ];
}

function buildBadge(text: string, box: Rect): Shape[] {
  return [
    { kind: 'path', data: formatRectPath(box), fill: INK_BLACK },
    ...buildLabel(text, box, {
      fontSize: BADGE_FONT_SIZE,
      bold: true,
      anchor: 'middle',
      fill: PAPER_WHITE,
    }),
  ];
}
