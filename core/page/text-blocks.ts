import { getCourseTotals, roundMinutes } from '@/core/course/course-totals';
import { formatSheetDistance } from '@/core/descriptions/sheet-header';
import { getMapTitle } from '@/core/document/queries';
import { createRectFromSize, doRectsOverlap } from '@/core/geometry/rect';
import { createDependencyCache, createLatestValueCache } from '@/core/memoize';
import { getAnchorOnPaper } from '@/core/overprint/map-symbols';
import { wrapText } from '@/core/scene/text-metrics';
import { DETAIL_SEPARATOR } from '@/core/text';

import {
  BLOCK_PADDING_MM,
  createTextBlock,
  placeBlockAt,
  type Block,
  type PlacedBlock,
  type TextLine,
} from './blocks';
import type { PageContext } from './page-context';
import { MM_PER_POINT } from './paper';

const MAX_SLOT_TITLE_PT = 12;
const SUBTITLE_SIZE_RATIO = 0.65;
const MIN_SUBTITLE_SIZE_MM = 3.2;
/** In multiples of the font size: about 45 characters. */
const MAX_LINE_LENGTH_EM = 22;

const getCachedTitleBlock = createLatestValueCache<Block>();

/** The map's title over the course's name, length and time. */
export function createTitleBlock(context: PageContext): Block {
  const { document, resolved, pageSize } = context;
  const { titlePt } = resolved.layout;
  const titleSize = (pageSize ? Math.min(titlePt, MAX_SLOT_TITLE_PT) : titlePt) * MM_PER_POINT;
  const subtitleSize = Math.max(titleSize * SUBTITLE_SIZE_RATIO, MIN_SUBTITLE_SIZE_MM);
  const maxWidth = getMaxLineWidth(context, titleSize);
  const title = getMapTitle(document);
  const subtitle = listCourseDetails(context).join(DETAIL_SEPARATOR);
  return getCachedTitleBlock([title, subtitle, titleSize, maxWidth], () =>
    createTextBlock('title', [
      ...wrapLines(title, maxWidth, titleSize, true),
      ...wrapLines(subtitle, maxWidth, subtitleSize, false),
    ]),
  );
}

const getCachedTextBlock = createDependencyCache<Block>();

/** A text that touches the page is moved wholly onto it. Each block's key is its overlay's id. */
export function placeTextOverlays(context: PageContext): PlacedBlock[] {
  const { overlays, frame, size, printableArea } = context;
  return overlays
    .filter((overlay) => overlay.kind === 'text')
    .map((overlay) => {
      const { id, text, fontPt, geometry } = overlay;
      const fontSize = fontPt * MM_PER_POINT;
      const maxWidth = getMaxLineWidth(context, fontSize);
      const block = getCachedTextBlock(overlay, [maxWidth], () =>
        createTextBlock(id, wrapLines(text, maxWidth, fontSize, false)),
      );
      const bounds = { ...getAnchorOnPaper(geometry, frame.imageToPaper), ...block.size };
      const isOnPage = doRectsOverlap(bounds, createRectFromSize(size));
      return isOnPage ? placeBlockAt(block, bounds, printableArea) : { block, bounds };
    });
}

function listCourseDetails(context: PageContext): string[] {
  const { document, resolved, translator, showSolution, exercise } = context;
  const { t } = translator;
  if (!resolved.course) return [t('page.allControls')];
  const details = [resolved.course.name];
  const { lengthMetres, minutes, isApproximate } = getCourseTotals(document, resolved);
  const formatTotal = (value: string) => (isApproximate ? t('page.approximate', { value }) : value);
  if (lengthMetres) details.push(formatTotal(formatSheetDistance(lengthMetres, translator)));
  if (minutes && resolved.layout.showTime) {
    details.push(formatTotal(t('common.minutes', { value: roundMinutes(minutes) })));
  }
  const { timeLimitMinutes } = resolved.course;
  if (resolved.mode === 'score' && timeLimitMinutes !== null) {
    details.push(t('page.timeLimit', { value: timeLimitMinutes }));
  }
  if (showSolution && exercise) details.push(t('page.solution'));
  return details;
}

function getMaxLineWidth({ printableArea }: PageContext, fontSize: number): number {
  return Math.min(fontSize * MAX_LINE_LENGTH_EM, printableArea.width - 2 * BLOCK_PADDING_MM);
}

function wrapLines(text: string, maxWidth: number, fontSize: number, bold: boolean): TextLine[] {
  return wrapText(text, maxWidth, fontSize, bold).map((line) => ({ text: line, fontSize, bold }));
}
