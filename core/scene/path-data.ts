import { getRectCorners } from '@/core/geometry/rect';
import type { Point, Rect } from '@/types/geometry';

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

export function formatCirclePath({ x, y }: Point, radius: number): string {
  const left = formatPoint({ x: x - radius, y });
  const right = formatPoint({ x: x + radius, y });
  // A radius just short of half the chord is scaled up to an exact semicircle; a longer one is not.
  const arcRadius = roundCoordinate(radius - 0.001);
  const arc = `A${arcRadius} ${arcRadius} 0 0 1 `;
  return `M${left}${arc}${right}${arc}${left}Z`;
}
