import { getGroundSize } from '@/core/document/image-extent';
import { getSimilarityScale } from '@/core/geometry/similarity';
import { parseDecimal } from '@/core/input/number-input';
import { checkRange, checkScale } from '@/core/input/range-input';
import { getPageFit } from '@/core/page/page-fit';
import { getPaperSizeMm } from '@/core/page/paper';
import { findLargestFittingScale } from '@/core/page/round-scale';
import type { Translator } from '@/locales/translator';
import type { CourseEvent } from '@/types/course-event';
import type { MapDocument } from '@/types/document';

import type { Placement } from './placement';

interface ImportScale {
  /** What the user can correct: the file's map scale, or else the image's width on the ground. */
  field: 'mapScale' | 'groundWidth';
  text: string;
  error: string | null;
  metresPerPixel: number | null;
  /** The value of a `mapScale` field. */
  scaleDenominator: number | null;
  /** The text that the file's own figures give, when they disagree with `metresPerPixel`. */
  differingFileText: string | null;
}

const GROUND_WIDTH_RANGE_METRES = { min: 1, max: 1_000_000 };
const MAX_SCALE_DISAGREEMENT = 0.02;

/** With a null `enteredText`, a calibrated map keeps its calibration and any other takes the file's. */
export function evaluateImportScale(
  document: MapDocument,
  event: CourseEvent,
  { basis, eventToImage }: Placement,
  enteredText: string | null,
  translator: Translator,
): ImportScale {
  const pixelsPerUnit = getSimilarityScale(eventToImage);
  const metresPerUnit = basis === 'singlePoint' ? null : event.metresPerUnit;
  const hasMapScale = metresPerUnit !== null && event.scaleDenominator !== null;
  /** The field's value at 1 m/px. */
  const valueFactor = hasMapScale ? 1000 * pixelsPerUnit : document.imageWidth;
  const formatField = (metresPerPixel: number) => String(Math.round(metresPerPixel * valueFactor));
  const checkField = (text: string) =>
    hasMapScale
      ? checkScale(text, translator)
      : checkRange(parseDecimal(text, 'm'), GROUND_WIDTH_RANGE_METRES, translator);

  const fileMetresPerPixel = metresPerUnit && metresPerUnit / pixelsPerUnit;
  const entry = enteredText === null ? null : checkField(enteredText);
  const metresPerPixel = entry
    ? entry.value && entry.value / valueFactor
    : (document.metresPerPixel ?? fileMetresPerPixel);
  const doesFileDiffer =
    fileMetresPerPixel &&
    metresPerPixel &&
    Math.abs(fileMetresPerPixel / metresPerPixel - 1) > MAX_SCALE_DISAGREEMENT;
  return {
    field: hasMapScale ? 'mapScale' : 'groundWidth',
    text: enteredText ?? (metresPerPixel ? formatField(metresPerPixel) : ''),
    error: entry?.error ?? null,
    metresPerPixel,
    scaleDenominator:
      hasMapScale && metresPerPixel ? Math.round(metresPerPixel * valueFactor) : null,
    differingFileText: doesFileDiffer ? formatField(fileMetresPerPixel) : null,
  };
}

/** A map that is calibrated for the first time also gets a print scale, and a paper that fits it. */
export function applyImportScale(
  document: MapDocument,
  { metresPerPixel, scaleDenominator }: Pick<ImportScale, 'metresPerPixel' | 'scaleDenominator'>,
): MapDocument {
  if (metresPerPixel === null) return document;
  if (document.metresPerPixel !== null) return { ...document, metresPerPixel };
  const calibrated = {
    ...document,
    metresPerPixel,
    scaleDenominator:
      scaleDenominator ??
      findLargestFittingScale(
        getGroundSize(document, metresPerPixel),
        getPaperSizeMm(document.paper),
      ),
  };
  const paperFix = getPageFit(calibrated, null).fixes.find(({ changes }) => changes.paper);
  return { ...calibrated, ...paperFix?.changes };
}
