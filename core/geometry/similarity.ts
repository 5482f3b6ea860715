import type { Matrix, Point } from '@/types/geometry';

import { convertToDegrees } from './angle';

/** The same position in two coordinate systems. In both, y grows downward. */
export interface PointPair {
  source: Point;
  target: Point;
}

/** The translation, rotation and uniform scaling that maps both sources onto their targets. */
export function solveSimilarity(first: PointPair, second: PointPair): Matrix {
  const sourceX = second.source.x - first.source.x;
  const sourceY = second.source.y - first.source.y;
  const targetX = second.target.x - first.target.x;
  const targetY = second.target.y - first.target.y;
  // As complex numbers, a + bi is the target vector divided by the source vector.
  const squaredLength = sourceX * sourceX + sourceY * sourceY;
  const a = (targetX * sourceX + targetY * sourceY) / squaredLength;
  const b = (targetY * sourceX - targetX * sourceY) / squaredLength;
  const { source, target } = first;
  return [
    a,
    b,
    -b,
    a,
    target.x - a * source.x + b * source.y,
    target.y - b * source.x - a * source.y,
  ];
}

export function getSimilarityScale([a, b]: Matrix): number {
  return Math.sqrt(a * a + b * b);
}

/** Degrees clockwise, from -180 to 180. */
export function getSimilarityRotation([a, b]: Matrix): number {
  return convertToDegrees(Math.atan2(b, a));
}
