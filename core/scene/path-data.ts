import type { PolygonSet } from '@/core/geometry/polygon-set';
import { getRectCorners } from '@/core/geometry/rect';
import type { Point, Rect } from '@/types/geometry';

/** A cubic Bézier curve with handles of this length is within 0.03% of a quarter circle. */
const CIRCLE_HANDLE_RATIO = 0.5523;

/** Rounds millimetres to micrometres, which keeps path data short. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 1000) / 1000;
}

export function formatPoint({ x, y }: Point): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

export function formatPolylinePath(points: readonly Point[]): string {
  return points.length === 0 ? '' : `M${points.map(formatPoint).join('L')}`;
}

export function formatPolygonPath(points: readonly Point[]): string {
  return points.length === 0 ? '' : `${formatPolylinePath(points)}Z`;
}

export function formatRectPath(rect: Rect): string {
  return formatPolygonPath(getRectCorners(rect));
}

/** Four Bézier curves, because Chromium writes a circle of arcs to a PDF as sixteen. */
export function formatCirclePath({ x, y }: Point, radius: number): string {
  const r = roundCoordinate(radius);
  const handle = roundCoordinate(radius * CIRCLE_HANDLE_RATIO);
  const inset = roundCoordinate(r - handle);
  return (
    `M${formatPoint({ x: x - radius, y })}c0 -${handle} ${inset} -${r} ${r} -${r}` +
    `s${r} ${inset} ${r} ${r}s-${inset} ${r} -${r} ${r}s-${r} -${inset} -${r} -${r}Z`
  );
}

export function formatPolygonSetPath(polygons: PolygonSet): string {
  return polygons.map(formatPolygonPath).join('');
}
