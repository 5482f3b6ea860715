import { getConsecutivePairs } from '@/core/collections';
import { memoizeByIdentity } from '@/core/memoize';
import type { Point, Rect } from '@/types/geometry';
import type { OverlayGeometry } from '@/types/overlay';

import { findCrossingFraction, getDistanceToPolyline } from './polyline';
import { getBoundingRect, getRectCentre, getRectCorners } from './rect';

const ELLIPSE_VERTEX_COUNT = 96;

/** The shape as a closed polygon, in the coordinates of `geometry`. */
export function getGeometryOutline({ shape, points }: OverlayGeometry): Point[] {
  if (shape === 'polygon' || shape === 'point') return points;
  const bounds = getBoundingRect(points);
  if (shape === 'rectangle') return getRectCorners(bounds);
  const centre = getRectCentre(bounds);
  return Array.from({ length: ELLIPSE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_VERTEX_COUNT;
    return {
      x: centre.x + (Math.cos(angle) * bounds.width) / 2,
      y: centre.y + (Math.sin(angle) * bounds.height) / 2,
    };
  });
}

export const getPolygonEdges = memoizeByIdentity((polygon: readonly Point[]) =>
  getConsecutivePairs([...polygon, ...polygon.slice(0, 1)]),
);

// The edge callbacks below index their tuples, because array destructuring is slow without a JIT.

/** Even-odd rule. */
export function isPointInPolygon(point: Point, polygon: readonly Point[]): boolean {
  const edgesToTheRight = getPolygonEdges(polygon).filter((edge) => {
    const from = edge[0];
    const to = edge[1];
    const spansPointY = from.y > point.y !== to.y > point.y;
    return (
      spansPointY && point.x < from.x + ((point.y - from.y) * (to.x - from.x)) / (to.y - from.y)
    );
  });
  return edgesToTheRight.length % 2 === 1;
}

export function doesPolylineEnterPolygon(
  polyline: readonly Point[],
  polygon: readonly Point[],
): boolean {
  if (polyline.some((point) => isPointInPolygon(point, polygon))) return true;
  const edges = getPolygonEdges(polygon);
  return getConsecutivePairs(polyline).some(([from, to]) =>
    edges.some((edge) => findCrossingFraction(from, to, edge[0], edge[1]) !== null),
  );
}

/** The `geometry.points` of a rectangle or ellipse that fills `rect`. */
export function getBoxPoints(rect: Rect): OverlayGeometry['points'] {
  const [topLeft, , bottomRight] = getRectCorners(rect);
  return [topLeft, bottomRight];
}

export function getDistanceToOutline(point: Point, polygon: readonly Point[]): number {
  return getDistanceToPolyline(point, polygon.concat(polygon.slice(0, 1)));
}
