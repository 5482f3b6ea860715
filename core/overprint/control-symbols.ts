import { getDirection, getDistance, getPolarPoint } from '@/core/geometry/point';
import { clampNumber } from '@/core/numbers';
import {
  formatCirclePath,
  formatPoint,
  formatPolygonPath,
  roundCoordinate,
} from '@/core/scene/path-data';
import type { ControlKind } from '@/types/control';
import type { Circle, Point } from '@/types/geometry';

import { subtractGaps, type Span } from './spans';

/** Radians; y grows downward. */
export const UP_DIRECTION = -Math.PI / 2;

/** Symbol sizes in this directory are stated for this circle diameter, and grow with it. */
export const REFERENCE_CIRCLE_MM = 6;

/** The `)(` symbol: half of its length, and half of its width at the ends and at the waist. */
const CROSSING_MM = { halfLength: 1.5, endOffset: 1.25, waistOffset: 0.75 };

/** Circles closer than this fraction of the radius stay whole, or they would read as one. */
const MIN_CUT_DISTANCE_RATIO = 0.5;

/** The radius of the circle through the symbol's outermost points, to the middle of the stroke. */
export function getSymbolRadius(kind: ControlKind, circleMm: number): number {
  switch (kind) {
    case 'control':
      return circleMm / 2;
    case 'finish':
      return (circleMm + getSizeStep(circleMm)) / 2;
    case 'start':
      return (circleMm + getSizeStep(circleMm)) / Math.sqrt(3);
    case 'crossing':
      return circleMm / 3;
  }
}

/**
 * Path data to be stroked. `direction` aims a start and aligns a crossing point. Arcs that lie
 * inside one of `overlappingCircles` are left out.
 */
export function formatSymbolPath(
  kind: ControlKind,
  centre: Point,
  circleMm: number,
  direction = UP_DIRECTION,
  overlappingCircles: readonly Circle[] = [],
): string {
  const radius = getSymbolRadius(kind, circleMm);
  switch (kind) {
    case 'control':
      return formatCutCirclePath(centre, radius, overlappingCircles);
    case 'finish':
      return (
        formatCutCirclePath(centre, radius, overlappingCircles) +
        formatCutCirclePath(centre, radius - getSizeStep(circleMm), overlappingCircles)
      );
    case 'start':
      return formatPolygonPath(
        [0, 1, 2].map((index) =>
          getPolarPoint(centre, direction + (index * 2 * Math.PI) / 3, radius),
        ),
      );
    case 'crossing':
      return formatCrossingPath(centre, direction, circleMm / REFERENCE_CIRCLE_MM);
  }
}

/** Start side and finish diameters differ from the circle by 1 mm in both ISOM and ISSprOM. */
function getSizeStep(circleMm: number): number {
  return clampNumber(1, circleMm / 6, circleMm / 5);
}

function formatCrossingPath(centre: Point, direction: number, scale: number): string {
  const { halfLength, endOffset, waistOffset } = CROSSING_MM;
  const formatOffset = (along: number, across: number) => {
    const axisPoint = getPolarPoint(centre, direction, along * scale);
    return formatPoint(getPolarPoint(axisPoint, direction + Math.PI / 2, across * scale));
  };
  // A quadratic curve passes halfway between its chord and its control point.
  const controlOffset = 2 * waistOffset - endOffset;
  const formatSide = (sign: number) =>
    `M${formatOffset(-halfLength, sign * endOffset)}` +
    `Q${formatOffset(0, sign * controlOffset)} ${formatOffset(halfLength, sign * endOffset)}`;
  return formatSide(1) + formatSide(-1);
}

function formatCutCirclePath(centre: Point, radius: number, others: readonly Circle[]): string {
  const gaps = others.flatMap((other) => findCoveredArcs(centre, radius, other));
  if (gaps.length === 0) return formatCirclePath(centre, radius);
  const arc = `A${roundCoordinate(radius)} ${roundCoordinate(radius)} 0`;
  const formatPointAt = (distance: number) =>
    formatPoint(getPolarPoint(centre, distance / radius, radius));
  return subtractGaps(2 * Math.PI * radius, gaps)
    .map(({ start, end }) => {
      const largeArcFlag = end - start > Math.PI * radius ? 1 : 0;
      return `M${formatPointAt(start)}${arc} ${largeArcFlag} 1 ${formatPointAt(end)}`;
    })
    .join('');
}

/** Distances run clockwise from the east. An arc across that origin is returned at both ends. */
function findCoveredArcs(centre: Point, radius: number, other: Circle): Span[] {
  const distance = getDistance(centre, other.centre);
  if (distance < radius * MIN_CUT_DISTANCE_RATIO) return [];
  const cosine = (distance ** 2 + radius ** 2 - other.radius ** 2) / (2 * distance * radius);
  if (Math.abs(cosine) >= 1) return [];
  const halfLength = Math.acos(cosine) * radius;
  const start = getDirection(centre, other.centre) * radius - halfLength;
  const starts = start < 0 ? [start, start + 2 * Math.PI * radius] : [start];
  return starts.map((arcStart) => ({ start: arcStart, end: arcStart + 2 * halfLength }));
}
