import { clampNumber } from '@/core/numbers';
import type { Point } from '@/types/geometry';

import { getDistance, interpolatePoint } from './point';

export function getPolylineLength(points: readonly Point[]): number {
  let length = 0;
  for (let index = 1; index < points.length; index++) {
    length += getDistance(points[index - 1] as Point, points[index] as Point);
  }
  return length;
}

export function getDistanceToSegment(point: Point, from: Point, to: Point): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const squaredLength = dx * dx + dy * dy;
  if (squaredLength === 0) return getDistance(point, from);
  const fraction = ((point.x - from.x) * dx + (point.y - from.y) * dy) / squaredLength;
  return getDistance(point, interpolatePoint(from, to, clampNumber(fraction, 0, 1)));
}

export function getDistanceToPolyline(point: Point, polyline: readonly Point[]): number {
  let minDistance = Infinity;
  for (let index = 1; index < polyline.length; index++) {
    const distance = getDistanceToSegment(
      point,
      polyline[index - 1] as Point,
      polyline[index] as Point,
    );
    if (distance < minDistance) minDistance = distance;
  }
  return minDistance;
}

/** The fraction along a→b at which it crosses c→d, or null. Touching endpoints do not cross. */
export function findCrossingFraction(a: Point, b: Point, c: Point, d: Point): number | null {
  const denominator = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
  if (denominator === 0) return null;
  const fractionAB = ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / denominator;
  const fractionCD = ((c.x - a.x) * (b.y - a.y) - (c.y - a.y) * (b.x - a.x)) / denominator;
  return isInteriorFraction(fractionAB) && isInteriorFraction(fractionCD) ? fractionAB : null;
}

const ENDPOINT_TOLERANCE = 1e-9;

function isInteriorFraction(fraction: number): boolean {
  return fraction > ENDPOINT_TOLERANCE && fraction < 1 - ENDPOINT_TOLERANCE;
}
