import type { Point } from '@/types/geometry';

export function getDistance(from: Point, to: Point): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  // Math.sqrt is correctly rounded on every engine; Math.hypot is not.
  return Math.sqrt(dx * dx + dy * dy);
}

export function translatePoint(point: Point, dx: number, dy: number): Point {
  return { x: point.x + dx, y: point.y + dy };
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Radians clockwise from the positive x axis, because y grows downward. */
export function getDirection(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function getPolarPoint(origin: Point, direction: number, distance: number): Point {
  return translatePoint(origin, Math.cos(direction) * distance, Math.sin(direction) * distance);
}

export function addOffset(point: Point, offset: Point): Point {
  return translatePoint(point, offset.x, offset.y);
}
