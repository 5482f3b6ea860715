import { getDirection, toRadians, translatePoint } from '@/core/geometry/point';
import { createCentredRect, getDistanceToRect, isPointInRect } from '@/core/geometry/rect';
import { getRectClearance } from '@/core/geometry/rect-overlap';
import { CAP_HEIGHT_RATIO, measureText } from '@/core/scene/text-metrics';
import type { Point, Rect, Size } from '@/types/geometry';

import type { CourseGeometry, PlacedSymbol } from './course-geometry';
import { getSegmentClearance, type Segment } from './leg-paths';
import { createSpatialIndex, type SpatialIndex } from './spatial-index';

const DIRECTION_COUNT = 24;
const PREFERRED_DIRECTION_DEGREES = -30;

/** Gaps as fractions of the font size. A number is nearer to its own circle than to any other. */
const OWN_CIRCLE_GAP = 0.15;
const OTHER_CIRCLE_GAP = 0.25;
const LEG_GAP = 0.15;
/** Wide enough that "1" beside "2" does not read as "12". */
const NUMBER_GAP = 0.3;

/** Touching an obstacle outweighs any number of narrow gaps. */
const CONTACT_PENALTY = 10;

/** Unit vectors, alternating to both sides of the preferred direction. */
const DIRECTIONS: Point[] = Array.from({ length: DIRECTION_COUNT }, (_, index) => {
  const stepCount = Math.ceil(index / 2) * (index % 2 === 0 ? 1 : -1);
  const angle = toRadians(PREFERRED_DIRECTION_DEGREES + (stepCount * 360) / DIRECTION_COUNT);
  return { x: Math.cos(angle), y: Math.sin(angle) };
});

export interface PlacedNumber {
  symbol: PlacedSymbol;
  /** From the baseline to the top of the digits. */
  bounds: Rect;
}

interface NumberSurroundings {
  pageSize: Size;
  /** Numbers stay inside this area when their control does. */
  area: Rect;
  /** The title, the panel and other boxes. */
  blockedAreas: readonly Rect[];
  symbolIndex: SpatialIndex<PlacedSymbol>;
  segmentIndex: SpatialIndex<Segment>;
}

interface Obstacles {
  area: Rect | null;
  symbols: PlacedSymbol[];
  segments: Segment[];
  rects: Rect[];
}

/** Dragged numbers are placed first, so the automatic ones avoid them. */
export function placeNumbers(
  geometry: CourseGeometry,
  fontSize: number,
  { pageSize, area, blockedAreas, symbolIndex, segmentIndex }: NumberSurroundings,
): PlacedNumber[] {
  const labelled = geometry.symbols.filter((symbol) => symbol.label !== '');
  const rectIndex = createSpatialIndex<Rect>(pageSize, labelled.length, 5 * fontSize);
  blockedAreas.forEach((rect) => rectIndex.insertItem(rect, rect));
  const legAngles = getLegAngles(geometry);

  const findBounds = (symbol: PlacedSymbol): Rect => {
    const { centre, manualOffset } = symbol;
    const size = {
      width: measureText(symbol.label, fontSize),
      height: fontSize * CAP_HEIGHT_RATIO,
    };
    if (manualOffset) {
      return createCentredRect(translatePoint(centre, manualOffset.dx, manualOffset.dy), size);
    }
    const reach = symbol.radius + (OWN_CIRCLE_GAP + NUMBER_GAP) * fontSize;
    const vicinity = createCentredRect(centre, {
      width: 2 * (reach + size.width),
      height: 2 * (reach + size.height),
    });
    return findBestBounds(symbol, size, fontSize, sortDirections(legAngles.get(symbol.key)), {
      area: isPointInRect(centre, area) && getOverflow(vicinity, area) > 0 ? area : null,
      symbols: symbolIndex.findItems(vicinity).filter((other) => other !== symbol),
      segments: segmentIndex
        .findItems(vicinity)
        .filter((segment) => getSegmentClearance(segment, vicinity) < 0),
      rects: rectIndex.findItems(vicinity),
    });
  };

  return [
    ...labelled.filter((symbol) => symbol.manualOffset),
    ...labelled.filter((symbol) => !symbol.manualOffset),
  ].map((symbol) => {
    const bounds = findBounds(symbol);
    rectIndex.insertItem(bounds, bounds);
    return { symbol, bounds };
  });
}

/** The directions in which legs leave each control, keyed by control id. */
function getLegAngles({ legs }: CourseGeometry): Map<string, number[]> {
  const angles = new Map<string, number[]>();
  const addAngle = (controlId: string, angle: number) =>
    angles.set(controlId, [...(angles.get(controlId) ?? []), angle]);
  for (const { leg } of legs) {
    addAngle(leg.from.id, getDirection(leg.from, leg.points[1] ?? leg.to));
    addAngle(leg.to.id, getDirection(leg.to, leg.points.at(-2) ?? leg.from));
  }
  return angles;
}

/** Furthest from any leg first. Ties keep the order of `DIRECTIONS`. */
function sortDirections(legAngles: readonly number[] | undefined): Point[] {
  if (!legAngles) return DIRECTIONS;
  const ranked = DIRECTIONS.map((direction) => ({ direction, alignment: -1 }));
  for (const angle of legAngles) {
    const legX = Math.cos(angle);
    const legY = Math.sin(angle);
    ranked.forEach((entry) => {
      const cosine = entry.direction.x * legX + entry.direction.y * legY;
      if (cosine > entry.alignment) entry.alignment = cosine;
    });
  }
  return ranked.sort((a, b) => a.alignment - b.alignment).map((entry) => entry.direction);
}

/** The first of `directions` that is free, or else the least obstructed. */
function findBestBounds(
  symbol: PlacedSymbol,
  size: Size,
  fontSize: number,
  directions: readonly Point[],
  obstacles: Obstacles,
): Rect {
  const clearRadius = symbol.radius + OWN_CIRCLE_GAP * fontSize;
  let bestBounds = createCentredRect(symbol.centre, size);
  let bestPenalty = Infinity;
  for (const direction of directions) {
    const bounds = getTangentRect(symbol.centre, clearRadius, direction, size);
    const penalty = getPenalty(bounds, obstacles, fontSize, bestPenalty);
    if (penalty === 0) return bounds;
    if (penalty < bestPenalty) {
      bestBounds = bounds;
      bestPenalty = penalty;
    }
  }
  return bestBounds;
}

/** The rectangle whose centre lies in `direction` from `centre` and whose edge is `radius` away. */
function getTangentRect(centre: Point, radius: number, direction: Point, size: Size): Rect {
  const { width, height } = size;
  const halfWidth = width / 2;
  const halfHeight = height / 2;
  const unitX = Math.abs(direction.x);
  const unitY = Math.abs(direction.y);
  let distance: number;
  if ((halfWidth + radius) * unitY <= halfHeight * unitX) {
    distance = (halfWidth + radius) / unitX;
  } else if ((halfHeight + radius) * unitX <= halfWidth * unitY) {
    distance = (halfHeight + radius) / unitY;
  } else {
    // A corner touches the circle.
    const across = halfWidth * unitY - halfHeight * unitX;
    distance =
      halfWidth * unitX + halfHeight * unitY + Math.sqrt(radius * radius - across * across);
  }
  const x = centre.x + direction.x * distance - halfWidth;
  return { x, y: centre.y + direction.y * distance - halfHeight, width, height };
}

/** Stops adding once the sum reaches `limit`, since the caller then rejects `bounds`. */
function getPenalty(bounds: Rect, obstacles: Obstacles, fontSize: number, limit: number): number {
  let penalty = obstacles.area ? getGapPenalty(-getOverflow(bounds, obstacles.area), 0) : 0;
  for (const rect of obstacles.rects) {
    penalty += getGapPenalty(getRectClearance(rect, bounds), NUMBER_GAP * fontSize);
    if (penalty >= limit) return penalty;
  }
  for (const { centre, radius } of obstacles.symbols) {
    const gap = getDistanceToRect(centre, bounds) - radius;
    penalty += getGapPenalty(gap, OTHER_CIRCLE_GAP * fontSize);
    if (penalty >= limit) return penalty;
  }
  for (const segment of obstacles.segments) {
    penalty += getGapPenalty(getSegmentClearance(segment, bounds), LEG_GAP * fontSize);
    if (penalty >= limit) return penalty;
  }
  return penalty;
}

function getGapPenalty(gap: number, requiredGap: number): number {
  if (gap >= requiredGap) return 0;
  return requiredGap - gap + (gap < requiredGap / 4 ? CONTACT_PENALTY : 0);
}

/** How far `rect` extends past `area`; negative when it is inside. */
function getOverflow(rect: Rect, area: Rect): number {
  return Math.max(
    area.x - rect.x,
    area.y - rect.y,
    rect.x + rect.width - area.x - area.width,
    rect.y + rect.height - area.y - area.height,
  );
}
