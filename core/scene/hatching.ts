import { appendToGroup, splitIntoChunks } from '@/core/collections';
import { createRotation, transformPoint, transformPoints } from '@/core/geometry/matrix';
import { getPolygonEdges } from '@/core/geometry/polygon';
import type { PolygonSet } from '@/core/geometry/polygon-set';

import { formatPolylinePath } from './path-data';

/**
 * Parallel lines that fill `polygons`, at `angleDegrees` clockwise from vertical. The lines are
 * clipped here because SVG patterns and clip paths render differently on each platform.
 */
export function formatHatchPath(polygons: PolygonSet, angleDegrees: number, pitch: number): string {
  const toHatchSpace = createRotation(-angleDegrees);
  const toPageSpace = createRotation(angleDegrees);
  const edges = polygons.flatMap((polygon) =>
    getPolygonEdges(transformPoints(toHatchSpace, polygon)),
  );

  // In hatch space, line n is the vertical x = n × pitch.
  const crossingsByLine = new Map<number, number[]>();
  for (const [from, to] of edges) {
    const endLine = Math.ceil(Math.max(from.x, to.x) / pitch);
    for (let line = Math.ceil(Math.min(from.x, to.x) / pitch); line < endLine; line++) {
      const y = from.y + ((line * pitch - from.x) * (to.y - from.y)) / (to.x - from.x);
      appendToGroup(crossingsByLine, line, y);
    }
  }

  return [...crossingsByLine]
    .flatMap(([line, crossings]) => {
      const points = crossings
        .sort((a, b) => a - b)
        .map((y) => transformPoint(toPageSpace, { x: line * pitch, y }));
      return splitIntoChunks(points, 2).map(formatPolylinePath);
    })
    .join('');
}
