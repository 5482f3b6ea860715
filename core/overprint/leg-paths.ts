import { getConsecutivePairs } from '@/core/collections';
import { getDistance, interpolatePoint } from '@/core/geometry/point';
import { findCrossingFraction } from '@/core/geometry/polyline';
import { getBoundingRect, getRectClearance, inflateRect } from '@/core/geometry/rect';
import type { SpatialIndex } from '@/core/geometry/spatial-index';
import { memoizePerOwner } from '@/core/memoize';
import { formatPolylinePath } from '@/core/scene/path-data';
import type { Point, Rect } from '@/types/geometry';
import type { LayoutSettings } from '@/types/layout';

import { REFERENCE_CIRCLE_MM } from './control-symbols';
import type { PlacedLeg, PlacedSymbol } from './course-geometry';
import { subtractGaps, type Span } from './spans';

const CROSSING_GAP_MM = 3.5;

export interface Segment {
  from: Point;
  to: Point;
  /** Greater than zero. */
  length: number;
  /** The distance along the leg at which the segment starts. */
  offset: number;
  bounds: Rect;
}

const getCachedSegments = memoizePerOwner(splitIntoSegments);

export function getLegSegments({ leg, points }: PlacedLeg): Segment[] {
  return getCachedSegments(leg.to, points);
}

function splitIntoSegments(points: readonly Point[]): Segment[] {
  const segments: Segment[] = [];
  let offset = 0;
  for (const [from, to] of getConsecutivePairs(points)) {
    const length = getDistance(from, to);
    if (length > 0)
      segments.push({ from, to, length, offset, bounds: getBoundingRect([from, to]) });
    offset += length;
  }
  return segments;
}

/** The widest gap on any separating axis: at most the true distance, and negative on overlap. */
export function getSegmentClearance({ from, to, length, bounds }: Segment, rect: Rect): number {
  const normalX = (from.y - to.y) / length;
  const normalY = (to.x - from.x) / length;
  const halfWidth = rect.width / 2;
  const halfHeight = rect.height / 2;
  const centreDistance =
    (rect.x + halfWidth - from.x) * normalX + (rect.y + halfHeight - from.y) * normalY;
  return Math.max(
    Math.abs(centreDistance) - halfWidth * Math.abs(normalX) - halfHeight * Math.abs(normalY),
    getRectClearance(bounds, rect),
  );
}

/** Drops a leg that repeats an earlier one in either direction, since it would fill its gaps. */
export function removeRepeatedLegs(legs: readonly PlacedLeg[]): PlacedLeg[] {
  const seenPaths = new Set<string>();
  return legs.filter(({ leg, points }) => {
    const bends = points.slice(1, -1);
    const path =
      leg.from.id < leg.to.id
        ? `${leg.from.id}/${formatPolylinePath(bends)}/${leg.to.id}`
        : `${leg.to.id}/${formatPolylinePath(bends.reverse())}/${leg.from.id}`;
    const isRepeat = seenPaths.has(path);
    seenPaths.add(path);
    return !isRepeat;
  });
}

interface LegObstacles {
  symbolIndex: SpatialIndex<PlacedSymbol>;
  /** The segments of the legs before this one. */
  earlierSegments: SpatialIndex<Segment>;
  /** The bounds of the numbers that lie on each segment. */
  coveringNumbers: ReadonlyMap<Segment, Rect[]>;
}

/** Path data of one leg, with gaps at symbols, under numbers and where it crosses an earlier leg. */
export function formatLegPath(
  segments: readonly Segment[],
  layout: LayoutSettings,
  { symbolIndex, earlierSegments, coveringNumbers }: LegObstacles,
): string {
  const halfGap = (CROSSING_GAP_MM * layout.circleMm) / REFERENCE_CIRCLE_MM / 2;
  const gaps: Span[] = [];
  let legLength = 0;
  for (const segment of segments) {
    for (const symbol of symbolIndex.findItems(inflateRect(segment.bounds, layout.gapMm))) {
      if (symbol.control.kind === 'crossing') continue;
      const gap = findSpanInsideCircle(segment, symbol.centre, symbol.radius + layout.gapMm);
      if (gap) gaps.push(gap);
    }
    for (const earlier of earlierSegments.findItems(segment.bounds)) {
      const fraction = findCrossingFraction(segment.from, segment.to, earlier.from, earlier.to);
      if (fraction === null) continue;
      const distance = segment.offset + fraction * segment.length;
      gaps.push({ start: distance - halfGap, end: distance + halfGap });
    }
    coveringNumbers.get(segment)?.forEach((rect) => gaps.push(getSpanInsideRect(segment, rect)));
    legLength += segment.length;
  }
  return subtractGaps(legLength, gaps)
    .map((span) => formatPolylinePath(getSpanPoints(segments, span)))
    .join('');
}

function findSpanInsideCircle(segment: Segment, centre: Point, radius: number): Span | null {
  const { from, to, length, offset } = segment;
  const dx = centre.x - from.x;
  const dy = centre.y - from.y;
  const along = (dx * (to.x - from.x) + dy * (to.y - from.y)) / length;
  const squaredHalfChord = radius * radius - (dx * dx + dy * dy - along * along);
  if (squaredHalfChord <= 0) return null;
  const halfChord = Math.sqrt(squaredHalfChord);
  const start = Math.max(along - halfChord, 0);
  const end = Math.min(along + halfChord, length);
  return start < end ? { start: offset + start, end: offset + end } : null;
}

/** `segment` must pass through `rect`. */
function getSpanInsideRect({ from, to, length, offset }: Segment, rect: Rect): Span {
  const xFractions = [rect.x, rect.x + rect.width].map((x) => (x - from.x) / (to.x - from.x));
  const yFractions = [rect.y, rect.y + rect.height].map((y) => (y - from.y) / (to.y - from.y));
  const entry = Math.max(0, Math.min(...xFractions), Math.min(...yFractions));
  const exit = Math.min(1, Math.max(...xFractions), Math.max(...yFractions));
  return { start: offset + entry * length, end: offset + exit * length };
}

function getSpanPoints(segments: readonly Segment[], { start, end }: Span): Point[] {
  const points: Point[] = [];
  for (const { from, to, length, offset } of segments) {
    if (offset + length <= start || offset >= end) continue;
    if (points.length === 0) points.push(interpolatePoint(from, to, (start - offset) / length));
    points.push(interpolatePoint(from, to, Math.min((end - offset) / length, 1)));
  }
  return points;
}
