import { classifySpacing, type PointSpacing } from '@/core/alignment/point-matching';
import { getGroundSize } from '@/core/document/image-extent';
import { getDistance } from '@/core/geometry/point';
import { parseDecimal } from '@/core/input/number-input';
import { checkRange, checkScale, type CheckedNumber } from '@/core/input/range-input';
import { getPaperSizeMm, splitPaper } from '@/core/page/paper';
import { findLargestFittingScale } from '@/core/page/round-scale';
import type { Translator } from '@/locales/translator';
import type { MapDocument } from '@/types/document';
import type { Point, Size } from '@/types/geometry';
import type { Paper } from '@/types/layout';

const DISTANCE_RANGE_METRES = { min: 0.1, max: 100_000 };
const PRINTED_WIDTH_RANGE_MM = { min: 5, max: 5000 };

/** What the user has entered. A null value is still the one that the app proposes. */
export interface CalibrationInput {
  method: 'points' | 'scale';
  /** Up to two points, in image pixels. */
  points: readonly Point[];
  distance: string;
  printScale: string | null;
  mapScale: string;
  printedWidth: string | null;
  paper: Paper | null;
}

export const EMPTY_CALIBRATION_INPUT: CalibrationInput = {
  method: 'points',
  points: [],
  distance: '',
  printScale: null,
  mapScale: '',
  printedWidth: null,
  paper: null,
};

export type CalibrationField = 'distance' | 'printScale' | 'mapScale' | 'printedWidth';

interface CalibrationResult extends Pick<
  MapDocument,
  'metresPerPixel' | 'scaleDenominator' | 'paper'
> {
  /** Null until two points are marked. */
  spacing: PointSpacing | null;
  /** The fields that the result depends on, with proposals filled in. */
  fields: Partial<Record<CalibrationField, CheckedNumber & { text: string }>>;
}

/** The result can be saved once `metresPerPixel` and `scaleDenominator` are both non-null. */
export function evaluateCalibration(
  document: MapDocument,
  input: CalibrationInput,
  translator: Translator,
): CalibrationResult {
  const evaluateMethod = input.method === 'points' ? evaluatePoints : evaluateMapScale;
  return evaluateMethod(document, input, translator);
}

function evaluatePoints(
  document: MapDocument,
  input: CalibrationInput,
  translator: Translator,
): CalibrationResult {
  const [first, second] = input.points;
  const imageSize = { width: document.imageWidth, height: document.imageHeight };
  const spacing = first && second ? classifySpacing(first, second, imageSize) : null;
  const fields: CalibrationResult['fields'] = {};

  // Until a new measurement begins, a calibrated map keeps its ground size, paper and scale.
  let { metresPerPixel, paper, scaleDenominator: proposedScale } = document;
  if (metresPerPixel === null || first || input.distance.trim() !== '') {
    const distance = checkRange(
      parseDecimal(input.distance, 'm'),
      DISTANCE_RANGE_METRES,
      translator,
    );
    fields.distance = { text: input.distance, ...distance };
    const isMeasured = first && second && spacing !== 'coincident' && distance.value !== null;
    metresPerPixel = isMeasured ? distance.value / getDistance(first, second) : null;
    paper = orientPaper(paper, imageSize);
    proposedScale = null;
  }
  paper = input.paper ?? paper;
  if (metresPerPixel === null) {
    return { metresPerPixel, scaleDenominator: null, paper, spacing, fields };
  }

  const groundSize = getGroundSize(document, metresPerPixel);
  proposedScale ??= findLargestFittingScale(groundSize, getPaperSizeMm(paper));
  const text = input.printScale ?? String(Math.round(proposedScale));
  fields.printScale = { text, ...checkScale(text, translator) };
  return { metresPerPixel, scaleDenominator: fields.printScale.value, paper, spacing, fields };
}

/** A scale relates paper to ground, so the image's width on paper is needed too. */
function evaluateMapScale(
  document: MapDocument,
  input: CalibrationInput,
  translator: Translator,
): CalibrationResult {
  const { imageWidth, imageHeight } = document;
  const uncroppedSize = document.uncroppedImageSize ?? { width: imageWidth, height: imageHeight };
  const paper = input.paper ?? orientPaper(document.paper, uncroppedSize);
  const sheet = getPaperSizeMm(paper);
  // Rounding gives the sheet's nominal size, which getPaperSizeMm approximates in whole points.
  const mmPerPixel = Math.min(
    Math.round(sheet.width) / uncroppedSize.width,
    Math.round(sheet.height) / uncroppedSize.height,
  );
  const widthText = input.printedWidth ?? translator.formatNumber(imageWidth * mmPerPixel, 1);
  const width = checkRange(parseDecimal(widthText, 'mm'), PRINTED_WIDTH_RANGE_MM, translator);
  const scale = checkScale(input.mapScale, translator);
  const isValid = scale.value !== null && width.value !== null;

  return {
    metresPerPixel: isValid ? ((scale.value / 1000) * width.value) / imageWidth : null,
    scaleDenominator: scale.value,
    paper,
    spacing: null,
    fields: {
      mapScale: { text: input.mapScale, ...scale },
      printedWidth: { text: widthText, ...width },
    },
  };
}

function orientPaper(paper: Paper, { width, height }: Size): Paper {
  return `${splitPaper(paper).format}${width > height ? 'L' : 'P'}`;
}
