import { transformPoint } from '@/core/geometry/matrix';
import { getDistance } from '@/core/geometry/point';
import { getSimilarityScale, solveSimilarity, type PointPair } from '@/core/geometry/similarity';
import type { Matrix, Point, Size } from '@/types/geometry';

/** A point with a known name, usually a control. */
export interface NamedPoint extends Point {
  name: string;
  /** The control's description in words. */
  feature?: string;
}

export interface PointMatch {
  source: Point | null;
  target: Point | null;
}

/** The first two matches define the transform, and the third only checks it. */
export type PointMatches = readonly [PointMatch, PointMatch, PointMatch];

export type PointSpacing = 'coincident' | 'close' | 'sufficient';

interface MatchEvaluation {
  /** Source to target. Null until the first two matches are complete and distinct. */
  transform: Matrix | null;
  spacing: PointSpacing | null;
  /** Null until the third match is complete. */
  check: { errorPixels: number; errorSourceUnits: number; isAccurate: boolean } | null;
}

const MIN_SPACING_PIXELS = 5;
/** Fractions of the image's longer side. */
const SUFFICIENT_SPACING_FRACTION = 0.1;
const MAX_CHECK_ERROR_FRACTION = 0.01;

/** The closer two marked points are, the more an error in either one is magnified. */
export function classifySpacing(first: Point, second: Point, imageSize: Size): PointSpacing {
  const distance = getDistance(first, second);
  if (distance < MIN_SPACING_PIXELS) return 'coincident';
  const longSide = Math.max(imageSize.width, imageSize.height);
  return distance < SUFFICIENT_SPACING_FRACTION * longSide ? 'close' : 'sufficient';
}

export function isMatchComplete(match: PointMatch): match is PointPair {
  return match.source !== null && match.target !== null;
}

/** Returns -1 when `points` is empty. */
export function findNearestIndex(points: readonly Point[], origin: Point): number {
  const distances = points.map((point) => getDistance(point, origin));
  return distances.indexOf(Math.min(...distances));
}

function findFarthestPoint(points: readonly NamedPoint[], origins: readonly Point[]) {
  const distances = points.map((point) =>
    Math.min(...origins.map((origin) => getDistance(point, origin))),
  );
  const maxDistance = Math.max(...distances);
  return maxDistance > 0 ? (points[distances.indexOf(maxDistance)] ?? null) : null;
}

/** Proposes three of `knownPoints` that are far apart as the sources. */
export function createInitialMatches(knownPoints: readonly NamedPoint[]): PointMatches {
  const first = findFarthestPoint(knownPoints, knownPoints.slice(0, 1));
  const second = first && findFarthestPoint(knownPoints, [first]);
  const third = first && second && findFarthestPoint(knownPoints, [first, second]);
  return [
    { source: first, target: null },
    { source: second, target: null },
    { source: third, target: null },
  ];
}

export function evaluateMatches(
  [first, second, third]: PointMatches,
  targetSize: Size,
  sourceImageSize: Size | null,
): MatchEvaluation {
  if (!isMatchComplete(first) || !isMatchComplete(second)) {
    return { transform: null, spacing: null, check: null };
  }
  const spacing = classifySpacing(first.target, second.target, targetSize);
  // Without a source image the source units are arbitrary, so only equal points coincide.
  const doSourcesCoincide = sourceImageSize
    ? classifySpacing(first.source, second.source, sourceImageSize) === 'coincident'
    : getDistance(first.source, second.source) === 0;
  if (spacing === 'coincident' || doSourcesCoincide) {
    return { transform: null, spacing: 'coincident', check: null };
  }

  const transform = solveSimilarity(first, second);
  if (!isMatchComplete(third)) return { transform, spacing, check: null };
  const errorPixels = getDistance(transformPoint(transform, third.source), third.target);
  const maxError = MAX_CHECK_ERROR_FRACTION * Math.max(targetSize.width, targetSize.height);
  const errorSourceUnits = errorPixels / getSimilarityScale(transform);
  return {
    transform,
    spacing,
    check: { errorPixels, errorSourceUnits, isAccurate: errorPixels <= maxError },
  };
}
