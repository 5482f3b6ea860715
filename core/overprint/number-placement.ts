import { appendToGroup } from '@/core/collections';
import { getDirection, translatePoint } from '@/core/geometry/point';
import { createCentredRect } from '@/core/geometry/rect';
import { createSpatialIndex, type SpatialIndex } from '@/core/geometry/spatial-index';
import { memoizePerOwner } from '@/core/memoize';
import { CAP_HEIGHT_RATIO, measureText } from '@/core/scene/text-metrics';
import type { Rect, Size } from '@/types/geometry';

import type { CourseGeometry, PlacedSymbol } from './course-geometry';
import { getSegmentClearance, type Segment } from './leg-paths';
import { reuseUnaffectedNumbers } from './number-reuse';
import { findNumberBounds, getSearchArea } from './number-search';

export interface PlacedNumber {
  symbol: PlacedSymbol;
  /** From the baseline to the top of the digits. */
  bounds: Rect;
  /** Only obstacles that overlap this area affect `bounds`. */
  searchArea: Rect;
  nearbySegments: Segment[];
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

const findCachedNumberBounds = memoizePerOwner(findNumberBounds);

/** Dragged numbers are placed first, so the automatic ones avoid them. */
export function placeNumbers(
  geometry: CourseGeometry,
  fontSize: number,
  { pageSize, area, blockedAreas, symbolIndex, segmentIndex }: NumberSurroundings,
): PlacedNumber[] {
  const labelled = geometry.symbols.filter((symbol) => symbol.label !== '');
  const rectIndex = createSpatialIndex<Rect>(pageSize, labelled.length, 2 * fontSize);
  blockedAreas.forEach((rect) => rectIndex.insertItem(rect, rect));
  const legAngles = getLegAngles(geometry);

  const placeNumber = (symbol: PlacedSymbol): PlacedNumber => {
    const { centre, label, manualOffset } = symbol;
    const size = { width: measureText(label, fontSize), height: fontSize * CAP_HEIGHT_RATIO };
    if (manualOffset) {
      const bounds = createCentredRect(
        translatePoint(centre, manualOffset.dx, manualOffset.dy),
        size,
      );
      return { symbol, bounds, searchArea: bounds, nearbySegments: segmentIndex.findItems(bounds) };
    }
    const searchArea = getSearchArea(symbol, size, fontSize);
    const nearbySegments = segmentIndex
      .findItems(searchArea)
      .filter((segment) => getSegmentClearance(segment, searchArea) < 0);
    const bounds = findCachedNumberBounds(symbol, {
      symbol,
      size,
      fontSize,
      area,
      legAngles: legAngles.get(symbol.key) ?? [],
      symbols: symbolIndex.findItems(searchArea),
      segments: nearbySegments,
      rects: rectIndex.findItems(searchArea),
    });
    return { symbol, bounds, searchArea, nearbySegments };
  };
  // The pages with hundreds of numbers, the master map and score courses, have no legs.
  const pageInput = {
    symbols: geometry.symbols,
    blockedAreas,
    settings: { fontSize, pageSize, area },
  };
  const getNumber =
    geometry.legs.length === 0 ? reuseUnaffectedNumbers(pageInput, placeNumber) : placeNumber;

  return [
    ...labelled.filter((symbol) => symbol.manualOffset),
    ...labelled.filter((symbol) => !symbol.manualOffset),
  ].map((symbol) => {
    const number = getNumber(symbol);
    rectIndex.insertItem(number.bounds, number.bounds);
    return number;
  });
}

/** The directions in which legs leave each control, keyed by control id. */
function getLegAngles({ legs }: CourseGeometry): Map<string, number[]> {
  const angles = new Map<string, number[]>();
  for (const { leg } of legs) {
    appendToGroup(angles, leg.from.id, getDirection(leg.from, leg.points[1] ?? leg.to));
    appendToGroup(angles, leg.to.id, getDirection(leg.to, leg.points.at(-2) ?? leg.from));
  }
  return angles;
}
