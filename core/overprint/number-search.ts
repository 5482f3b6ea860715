import { convertToRadians } from '@/core/geometry/angle';
import {
  createCentredRect,
  getDistanceToRect,
  getRectClearance,
  isPointInRect,
} from '@/core/geometry/rect';
import type { Point, Rect, Size } from '@/types/geometry';

import type { PlacedSymbol } from './course-geometry';
import { getSegmentClearance, type Segment } from './leg-paths';

const PREFERRED_DIRECTION_DEGREES = -30;

/** Gaps as fractions of the font size. A number is nearer to its own circle than to any other. */
const OWN_CIRCLE_GAP = 0.15;
const OTHER_CIRCLE_GAP = 0.4;
const LEG_GAP = 0.15;
const NUMBER_GAP = 0.25;
/** Added to the left and right, so that "1" beside "2" does not read as "12". */
const NUMBER_SIDE_GAP = 0.4;
const MAX_GAP = Math.max(OTHER_CIRCLE_GAP, LEG_GAP, NUMBER_GAP);

/** Touching an obstacle outweighs any number of narrow gaps. */
const CONTACT_PENALTY = 10;

/** Trigonometry differs between JavaScript engines in the last bits, which must not decide a tie. */
const TIE_TOLERANCE = 1e-9;

/** Among more circles than this no position is likely to be free, so a coarse search is enough. */
const MAX_UNCROWDED_SYMBOL_COUNT = 16;

const FINE_DIRECTIONS = listDirections(24);
const COARSE_DIRECTIONS = listDirections(6);

/** One number and what lies near it, in paper millimetres. */
interface NumberSearch {
  symbol: PlacedSymbol;
  size: Size;
  fontSize: number;
  /** The directions in which legs leave `symbol`. */
  legAngles: readonly number[];
  /** The number stays inside this area when its control does. */
  area: Rect;
  symbols: readonly PlacedSymbol[];
  segments: readonly Segment[];
  rects: readonly Rect[];
}

/** Only obstacles that overlap this area can affect the number. */
export function getSearchArea(symbol: PlacedSymbol, size: Size, fontSize: number): Rect {
  const extent = symbol.radius + 2 * symbol.numberMargin + (OWN_CIRCLE_GAP + MAX_GAP) * fontSize;
  return createCentredRect(symbol.centre, {
    width: 2 * (extent + size.width + NUMBER_SIDE_GAP * fontSize),
    height: 2 * (extent + size.height),
  });
}

/** The free position furthest from the legs, or else the least obstructed one. */
export function findNumberBounds(search: NumberSearch): Rect {
  const { symbol, size, fontSize, area } = search;
  const clearRadius = symbol.radius + symbol.numberMargin + OWN_CIRCLE_GAP * fontSize;
  const canLeaveArea =
    isPointInRect(symbol.centre, area) &&
    getOverflow(getSearchArea(symbol, size, fontSize), area) > 0;
  let bestBounds = createCentredRect(symbol.centre, size);
  let bestPenalty = Infinity;
  const isCrowded = search.symbols.length > MAX_UNCROWDED_SYMBOL_COUNT;
  const directions = isCrowded ? COARSE_DIRECTIONS : FINE_DIRECTIONS;
  for (const direction of sortDirections(directions, search.legAngles)) {
    const bounds = getTangentRect(symbol.centre, clearRadius, direction, size);
    const areaPenalty = canLeaveArea ? getGapPenalty(-getOverflow(bounds, area), 0) : 0;
    const penalty = areaPenalty + getObstaclePenalty(bounds, search, bestPenalty - areaPenalty);
    if (penalty === 0) return bounds;
    if (penalty < bestPenalty - TIE_TOLERANCE) {
      bestBounds = bounds;
      bestPenalty = penalty;
    }
  }
  return bestBounds;
}

/** Unit vectors, alternating to both sides of the preferred direction. */
function listDirections(directionCount: number): Point[] {
  return Array.from({ length: directionCount }, (_, index) => {
    const stepCount = Math.ceil(index / 2) * (index % 2 === 0 ? 1 : -1);
    const angle = convertToRadians(
      PREFERRED_DIRECTION_DEGREES + (stepCount * 360) / directionCount,
    );
    return { x: Math.cos(angle), y: Math.sin(angle) };
  });
}

/** Furthest from any leg first. Ties keep the order of `directions`. */
function sortDirections(directions: Point[], legAngles: readonly number[]): Point[] {
  if (legAngles.length === 0) return directions;
  const ranked = directions.map((direction, index) => ({ direction, index, alignment: -1 }));
  for (const angle of legAngles) {
    const legX = Math.cos(angle);
    const legY = Math.sin(angle);
    ranked.forEach((entry) => {
      const cosine = entry.direction.x * legX + entry.direction.y * legY;
      if (cosine > entry.alignment) entry.alignment = cosine;
    });
  }
  return ranked
    .sort((a, b) => a.alignment - b.alignment + (a.index - b.index) * TIE_TOLERANCE)
    .map((entry) => entry.direction);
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
function getObstaclePenalty(bounds: Rect, search: NumberSearch, limit: number): number {
  const { symbol, fontSize, symbols, rects } = search;
  const { x: left, y: top } = bounds;
  const right = left + bounds.width;
  const bottom = top + bounds.height;
  let penalty = 0;
  // Most obstacles are far from this position, and without a JIT comparisons cost less than calls.
  const circleGap = OTHER_CIRCLE_GAP * fontSize;
  for (let index = 0; index < symbols.length; index++) {
    const other = symbols[index] as PlacedSymbol;
    const { x, y } = other.centre;
    const extent = other.radius + symbol.numberMargin + circleGap;
    if (y + extent < top || y - extent > bottom || x + extent < left || x - extent > right)
      continue;
    if (other === symbol) continue;
    const gap = getDistanceToRect(other.centre, bounds) - other.radius - symbol.numberMargin;
    penalty += getGapPenalty(gap, circleGap);
    if (penalty >= limit) return penalty;
  }
  const numberGap = NUMBER_GAP * fontSize;
  const sameLineGap = numberGap + NUMBER_SIDE_GAP * fontSize;
  for (let index = 0; index < rects.length; index++) {
    const rect = rects[index] as Rect;
    if (rect.x - right > sameLineGap || left - rect.x - rect.width > sameLineGap) continue;
    if (rect.y - bottom > sameLineGap || top - rect.y - rect.height > sameLineGap) continue;
    const isOnSameLine = Math.abs(rect.y - top) < bounds.height / 2;
    penalty += getGapPenalty(
      getRectClearance(rect, bounds),
      isOnSameLine ? sameLineGap : numberGap,
    );
    if (penalty >= limit) return penalty;
  }
  for (const segment of search.segments) {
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
