import type { PageContext } from '@/core/page/page-context';
import { getPrintFrame } from '@/core/page/print-frame';
import type { MapDocument } from '@/types/document';

/** Exercise sizes are stored in metres. An uncalibrated page counts as this scale to convert them. */
const NOMINAL_SCALE_DENOMINATOR = 5000;

export function getMetresPerPaperMm(document: MapDocument, courseId: string | null): number {
  return (getPrintFrame(document, courseId).scaleDenominator ?? NOMINAL_SCALE_DENOMINATOR) / 1000;
}

export function convertMetresToPixels({ document, resolved }: PageContext, metres: number): number {
  const courseId = resolved.course?.id ?? null;
  const paperMm = metres / getMetresPerPaperMm(document, courseId);
  return paperMm / getPrintFrame(document, courseId).mmPerPixel;
}
