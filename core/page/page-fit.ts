import { resolveCourse } from '@/core/course/resolve-course';
import { getImageBounds } from '@/core/document/image-extent';
import { updatePageSetup, type PageSetup } from '@/core/edits/layout-edits';
import { transformPoint } from '@/core/geometry/matrix';
import { inflateRect, isPointInRect } from '@/core/geometry/rect';
import { scaleSize } from '@/core/geometry/size';
import { getSymbolRadius } from '@/core/overprint/control-symbols';
import type { Control } from '@/types/control';
import type { MapDocument } from '@/types/document';
import type { Size } from '@/types/geometry';
import type { Paper } from '@/types/layout';

import { getPaperSizeMm, getPrintableArea, turnPaper } from './paper';
import { getCourseBounds, getPrintFrame } from './print-frame';
import { findLargestFittingScale } from './round-scale';

/** In order of preference. */
const LARGER_PAPERS: Record<Paper, Paper[]> = {
  A5P: ['A4P', 'A4L', 'A3P', 'A3L'],
  A5L: ['A4L', 'A4P', 'A3L', 'A3P'],
  A4P: ['A3P', 'A3L'],
  A4L: ['A3L', 'A3P'],
  LetterP: ['A3P', 'A3L'],
  LetterL: ['A3L', 'A3P'],
  A3P: [],
  A3L: [],
};

interface FitFix {
  kind: 'centreFrame' | 'turnPaper' | 'largerPaper' | 'smallerScale';
  /** The argument for `updatePageSetup`. */
  changes: Partial<PageSetup>;
}

interface PageFit {
  imageFits: boolean;
  cutOffControls: Control[];
  /**
   * At most one of each kind. With `cutOffControls`, each fix brings all of them onto the page;
   * otherwise each one makes the whole image fit.
   */
  fixes: FitFix[];
}

/** Controls whose symbol is not wholly inside the printable area. */
export function findCutOffControls(
  document: MapDocument,
  courseId: string | null,
  slotSize?: Size,
): Control[] {
  const { route, layout } = resolveCourse(document, courseId);
  const { paper, imageToPaper } = getPrintFrame(document, courseId, slotSize);
  const printableArea = getPrintableArea(slotSize ?? getPaperSizeMm(paper));
  return [...new Set(route)].filter((control) => {
    const usableArea = inflateRect(printableArea, -getSymbolRadius(control.kind, layout.circleMm));
    return !isPointInRect(transformPoint(imageToPaper, control), usableArea);
  });
}

export function getPageFit(document: MapDocument, courseId: string | null): PageFit {
  const { imageFits } = getPrintFrame(document, courseId);
  const cutOffControls = findCutOffControls(document, courseId);
  const fixes: FitFix[] = [];
  if (imageFits && cutOffControls.length === 0) return { imageFits, cutOffControls, fixes };

  for (const candidate of listCandidateFixes(document, courseId)) {
    if (fixes.some((fix) => fix.kind === candidate.kind)) continue;
    const changed = updatePageSetup(document, courseId, candidate.changes);
    const isEffective =
      findCutOffControls(changed, courseId).length === 0 &&
      (cutOffControls.length > 0 || getPrintFrame(changed, courseId).imageFits);
    if (isEffective) fixes.push(candidate);
  }
  return { imageFits, cutOffControls, fixes };
}

function listCandidateFixes(document: MapDocument, courseId: string | null): FitFix[] {
  const { paper } = getPrintFrame(document, courseId);
  const createFix = (kind: FitFix['kind'], changes: Partial<PageSetup>) => ({
    kind,
    changes: { ...changes, frameCentre: null },
  });
  return [
    createFix('centreFrame', {}),
    createFix('turnPaper', { paper: turnPaper(paper) }),
    ...LARGER_PAPERS[paper].map((larger) => createFix('largerPaper', { paper: larger })),
    ...listSmallerScales(document, courseId).map((scaleDenominator) =>
      createFix('smallerScale', { scaleDenominator }),
    ),
  ];
}

/** The scales that fit the course, the image, and the image with a margin, largest scale first. */
function listSmallerScales(document: MapDocument, courseId: string | null): number[] {
  const { metresPerPixel } = document;
  const { paper, scaleDenominator } = getPrintFrame(document, courseId);
  if (metresPerPixel === null || scaleDenominator === null) return [];
  const resolved = resolveCourse(document, courseId);
  const paperSize = getPaperSizeMm(paper);
  const usableArea = inflateRect(getPrintableArea(paperSize), -resolved.layout.circleMm);
  const image = getImageBounds(document);
  const findScale = (size: Size, area: Size) =>
    findLargestFittingScale(scaleSize(size, metresPerPixel), area);
  return [
    findScale(getCourseBounds(resolved) ?? image, usableArea),
    findScale(image, paperSize),
    findScale(image, usableArea),
  ]
    .filter((denominator) => denominator > scaleDenominator)
    .sort((a, b) => a - b);
}
