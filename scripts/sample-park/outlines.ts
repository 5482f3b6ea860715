import { getPolarPoint, interpolatePoint } from '@/core/geometry/point';
import { getPolygonEdges } from '@/core/geometry/polygon';
import { getRectCorners } from '@/core/geometry/rect';
import { clampNumber } from '@/core/numbers';
import { createRandomSource } from '@/core/random';
import type { Point } from '@/types/geometry';

const STEPS_PER_SEGMENT = 10;

/** Parses SVG's points syntax, "x,y x,y". */
export function parsePoints(text: string): Point[] {
  return [...text.matchAll(/([-\d.]+),([-\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

export function createBox(x: number, y: number, width: number, height: number): Point[] {
  return getRectCorners({ x, y, width, height });
}

/** A Catmull-Rom spline through `points`. */
function interpolateSpline(points: Point[], isClosed: boolean): Point[] {
  const count = points.length;
  const getPoint = (index: number) =>
    points[isClosed ? (index + count) % count : clampNumber(index, 0, count - 1)] as Point;
  const stepCount = (isClosed ? count : count - 1) * STEPS_PER_SEGMENT;
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const index = Math.floor(step / STEPS_PER_SEGMENT);
    const t = step / STEPS_PER_SEGMENT - index;
    const weights = [
      -t * (1 - t) ** 2,
      2 - 5 * t ** 2 + 3 * t ** 3,
      t + 4 * t ** 2 - 3 * t ** 3,
      t ** 2 * (t - 1),
    ];
    const blendAxis = (axis: keyof Point) =>
      weights.reduce((sum, weight, offset) => sum + weight * getPoint(index + offset - 1)[axis], 0);
    return { x: blendAxis('x') / 2, y: blendAxis('y') / 2 };
  });
}

export function createCurve(text: string): Point[] {
  return interpolateSpline(parsePoints(text), false);
}

export function createLoop(text: string): Point[] {
  return interpolateSpline(parsePoints(text), true);
}

/** A closed curve with the irregular edge of vegetation. */
export function createRoughLoop(text: string): Point[] {
  const random = createRandomSource(text.length);
  const points = getPolygonEdges(parsePoints(text)).flatMap(([from, to]) => [
    from,
    getPolarPoint(interpolatePoint(from, to, 0.5), 2 * Math.PI * random(), 1.3),
  ]);
  return interpolateSpline(points, true);
}

/** An irregular ellipse that passes exactly through the ends of its axes. */
export function createPatch(x: number, y: number, radiusX: number, radiusY = radiusX): Point[] {
  const random = createRandomSource(Math.round(x * 1000 + y));
  const points = Array.from({ length: 12 }, (_, index) => {
    const factor = index % 3 === 0 ? 1 : 0.76 + 0.36 * random();
    const offset = getPolarPoint({ x: 0, y: 0 }, (index * Math.PI) / 6, factor);
    return { x: x + offset.x * radiusX, y: y + offset.y * radiusY };
  });
  return interpolateSpline(points, true);
}
