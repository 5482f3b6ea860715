import { getConsecutivePairs } from '@/core/collections';
import { interpolatePoint } from '@/core/geometry/point';
import { getPolygonEdges } from '@/core/geometry/polygon';
import { getDistanceToSegment } from '@/core/geometry/polyline';
import { sumNumbers } from '@/core/numbers';
import { SAMPLE_SHEET } from '@/core/sample/sample-sites';
import { formatPolylinePath } from '@/core/scene/path-data';
import type { Point } from '@/types/geometry';

import { createBox } from './outlines';
import { strokePath } from './painter';
import { MAP_COLOURS } from './symbols';

export const CONTOUR_INTERVAL_METRES = 2;
const INDEX_CONTOUR_PERIOD = 5;
const CELL_MM = 0.5;

/** Gaussian hills. Negative heights cut re-entrants. */
const HILLS = [
  { x: 38, y: 58, radiusX: 27, radiusY: 30, metres: 20 },
  { x: 113, y: 52, radiusX: 24, radiusY: 24, metres: 15 },
  { x: 46, y: 98, radiusX: 11, radiusY: 17, metres: 6 },
  { x: 134, y: 74, radiusX: 13, radiusY: 11, metres: 4 },
  { x: 104, y: 88, radiusX: 8, radiusY: 16, metres: 4 },
  { x: 176, y: 156, radiusX: 22, radiusY: 14, metres: 8 },
  { x: 140, y: 124, radiusX: 12, radiusY: 12, metres: 4 },
  { x: 50, y: 172, radiusX: 20, radiusY: 8, metres: 3.6 },
  { x: 31, y: 86, radiusX: 5, radiusY: 13, metres: -3 },
  { x: 114, y: 72, radiusX: 4, radiusY: 12, metres: -2.5 },
  { x: 56, y: 60, radiusX: 11, radiusY: 4, metres: -3 },
];

function getHeightMetres(point: Point, shoreSegments: [Point, Point][]): number {
  // Warping the plane makes the hills irregular.
  const x = point.x + 2.2 * Math.sin(point.y / 6.3) + 0.7 * Math.sin(point.y / 2.3 + point.x / 5);
  const y = point.y + 2.2 * Math.sin(point.x / 5.7) + 0.7 * Math.sin(point.x / 2.1 - point.y / 6);
  const hillHeights = HILLS.map(
    (hill) =>
      hill.metres *
      Math.exp(-(((x - hill.x) / hill.radiusX) ** 2 + ((y - hill.y) / hill.radiusY) ** 2)),
  );
  const waterDistance = Math.min(
    ...shoreSegments.map(([from, to]) => getDistanceToSegment(point, from, to)),
  );
  const valleyFloor = Math.max(0, 116 - point.y) / 15;
  return (
    valleyFloor + (1 + sumNumbers(hillHeights)) * (1 - Math.exp(-((waterDistance / 7) ** 1.6)))
  );
}

/** Marching squares over a terrain that slopes down to each of `shorelines`. */
export function drawContours(shorelines: Point[][]): void {
  const shoreSegments = shorelines.flatMap((points) =>
    getConsecutivePairs(points.filter((_, index) => index % 5 === 0)),
  );
  const levelCache: Record<string, number> = {};
  const getLevel = (point: Point) =>
    (levelCache[`${point.x},${point.y}`] ??=
      getHeightMetres(point, shoreSegments) / CONTOUR_INTERVAL_METRES);

  const pathsByLevel = new Map<number, string>();
  for (let y = 0; y < SAMPLE_SHEET.heightMm; y += CELL_MM) {
    for (let x = 0; x < SAMPLE_SHEET.widthMm; x += CELL_MM) {
      const corners = createBox(x, y, CELL_MM, CELL_MM);
      const level = Math.floor(Math.max(...corners.map(getLevel)));
      const crossings = getPolygonEdges(corners).flatMap(([from, to]) => {
        const fraction = (level - getLevel(from)) / (getLevel(to) - getLevel(from));
        return fraction >= 0 && fraction < 1 ? [interpolatePoint(from, to, fraction)] : [];
      });
      pathsByLevel.set(level, (pathsByLevel.get(level) ?? 'M0 0') + formatPolylinePath(crossings));
    }
  }
  for (const [level, pathData] of pathsByLevel) {
    strokePath(pathData, MAP_COLOURS.brown, level % INDEX_CONTOUR_PERIOD === 0 ? 0.36 : 0.2);
  }
}
