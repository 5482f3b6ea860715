import { createInitialMatches } from '@/core/alignment/point-matching';
import { getImageBounds } from '@/core/document/image-extent';
import {
  composeMatrices,
  createScaling,
  createTranslation,
  transformPoint,
} from '@/core/geometry/matrix';
import { getBoundingRect, isPointInRect } from '@/core/geometry/rect';
import { solveSimilarity } from '@/core/geometry/similarity';
import type { CourseEvent } from '@/types/course-event';
import type { MapDocument } from '@/types/document';
import type { Matrix } from '@/types/geometry';

import { createCodeLookup, isSameSite } from './code-clashes';

export interface Placement {
  basis: 'sharedControls' | 'extent' | 'resolution' | 'matchedControls' | 'singlePoint';
  eventToImage: Matrix;
}

const MAX_ASPECT_RATIO_ERROR = 0.01;
/** Any two controls can be made to agree, so a third is the first evidence. */
const MIN_AGREEING_CONTROL_COUNT = 3;
const MIN_AGREEING_FRACTION = 0.6;

/**
 * The transform onto the document's image that the file's data implies, or null when the user has
 * to match controls. `originalWidth` is the image's width in pixels before it was reduced.
 */
export function proposePlacement(
  event: CourseEvent,
  document: MapDocument,
  originalWidth = document.imageWidth,
): Placement | null {
  const sharedTransform = fitSharedControls(event, document);
  if (sharedTransform) return { basis: 'sharedControls', eventToImage: sharedTransform };
  const candidates: [Placement['basis'], Matrix | null][] = [
    ['extent', fitExtent(event, document)],
    ['resolution', fitResolution(event, document, originalWidth)],
    ['singlePoint', centreSinglePoint(event, document)],
  ];
  for (const [basis, eventToImage] of candidates) {
    if (eventToImage && countControlsOutside(event, document, eventToImage) === 0) {
      return { basis, eventToImage };
    }
  }
  return null;
}

export function countControlsOutside(
  { controls }: CourseEvent,
  document: MapDocument,
  eventToImage: Matrix,
): number {
  const bounds = getImageBounds(document);
  return controls.filter(
    ({ position }) => !isPointInRect(transformPoint(eventToImage, position), bounds),
  ).length;
}

function fitExtent({ extent }: CourseEvent, document: MapDocument): Matrix | null {
  if (!extent) return null;
  const scale = document.imageWidth / extent.width;
  const aspectRatioError = Math.abs((extent.height * scale) / document.imageHeight - 1);
  if (aspectRatioError > MAX_ASPECT_RATIO_ERROR) return null;
  return composeMatrices(createTranslation(-extent.x, -extent.y), createScaling(scale));
}

/** A crop moves the image's corner away from the file's origin. */
function fitResolution(event: CourseEvent, document: MapDocument, originalWidth: number) {
  if (event.pixelsPerUnit === null || document.uncroppedImageSize) return null;
  const scale = (event.pixelsPerUnit * document.imageWidth) / originalWidth;
  return composeMatrices(createScaling(scale), createTranslation(0, document.imageHeight));
}

/** Matching needs two distinct positions. */
function centreSinglePoint({ controls }: CourseEvent, document: MapDocument): Matrix | null {
  const { x, y, width, height } = getBoundingRect(controls.map(({ position }) => position));
  if (width > 0 || height > 0) return null;
  return createTranslation(document.imageWidth / 2 - x, document.imageHeight / 2 - y);
}

/** Aligns on codes that the map has too, provided that most of them then coincide. */
function fitSharedControls(event: CourseEvent, document: MapDocument): Matrix | null {
  const findByCode = createCodeLookup(document);
  const pairs = event.controls.flatMap(({ kind, code, position }) => {
    const target = kind === 'control' && findByCode(code);
    return target ? { source: { ...position, name: code }, target } : [];
  });
  const anchors = createInitialMatches(pairs.map(({ source }) => source)).map((match) =>
    pairs.find(({ source }) => source === match.source),
  );
  const minCount = Math.max(MIN_AGREEING_CONTROL_COUNT, pairs.length * MIN_AGREEING_FRACTION);
  // Every pair of the three anchors is tried, in case one of them has been moved.
  for (const [index, first] of anchors.entries()) {
    const second = anchors[(index + 1) % anchors.length];
    if (!first || !second || isSameSite(document, first.target, second.target)) continue;
    const transform = solveSimilarity(first, second);
    const agreeingPairs = pairs.filter(({ source, target }) =>
      isSameSite(document, transformPoint(transform, source), target),
    );
    if (agreeingPairs.length >= minCount) return transform;
  }
  return null;
}
