import type { PageContext } from '@/core/page/page-context';
import { getPrintFrame } from '@/core/page/print-frame';
import type { MapDocument } from '@/types/document';

/** Exercise sizes are stored in metres. An uncalibrated page converts them at this scale. */
const NOMINAL_SCALE_DENOMINATOR = 5000;
const MIN_PIECE_TO_CIRCLE_RATIO = 1.5;

export function getMetresPerPaperMm(document: MapDocument, courseId: string | null): number {
  return (getPrintFrame(document, courseId).scaleDenominator ?? NOMINAL_SCALE_DENOMINATOR) / 1000;
}

export function convertMetresToPixels({ document, resolved }: PageContext, metres: number): number {
  const courseId = resolved.course?.id ?? null;
  const paperMm = metres / getMetresPerPaperMm(document, courseId);
  return paperMm / getPrintFrame(document, courseId).mmPerPixel;
}

/** In image pixels. A piece stays larger than its circle, also after a change of scale. */
export function getPuzzlePieceSide(context: PageContext, sizeMetres: number): number {
  const minSideMm = context.resolved.layout.circleMm * MIN_PIECE_TO_CIRCLE_RATIO;
  return Math.max(convertMetresToPixels(context, sizeMetres), minSideMm / context.frame.mmPerPixel);
}
