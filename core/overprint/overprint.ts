import { appendToGroup } from '@/core/collections';
import { getCircleBounds, inflateRect } from '@/core/geometry/rect';
import { createSpatialIndex, type SpatialIndex } from '@/core/geometry/spatial-index';
import { createDependencyCache } from '@/core/memoize';
import { sumNumbers } from '@/core/numbers';
import type { PageContext } from '@/core/page/page-context';
import { MM_PER_POINT } from '@/core/page/paper';
import type { Rect, Size } from '@/types/geometry';
import type { Shape, TextShape } from '@/types/scene';

import type { CourseGeometry, PlacedSymbol } from './course-geometry';
import {
  formatLegPath,
  getLegSegments,
  getSegmentClearance,
  removeRepeatedLegs,
  type Segment,
} from './leg-paths';
import { placeNumbers, type PlacedNumber } from './number-placement';
import { buildStrokeShapes, getInkColour, getEdgeWidth, type Stroke } from './overprint-paint';
import { buildSymbolStrokes } from './symbol-strokes';

const MARKED_LEG_DASH_MM = [2, 0.75];
const NUMBER_TO_LEG_GAP_MM = 0.5;
/** A digit needs a wider white edge than a line to be read over trees in a photo. */
const MIN_NUMBER_EDGE_MM = 0.25;

interface SegmentedLeg {
  isMarked: boolean;
  segments: Segment[];
}

interface Overprint {
  shapes: Shape[];
  numbers: PlacedNumber[];
}

/** Draws legs, symbols and numbers. Numbers stay inside `area` and avoid `blockedAreas`. */
export function buildOverprint(
  context: PageContext,
  geometry: CourseGeometry,
  area: Rect,
  blockedAreas: readonly Rect[] = [],
): Overprint {
  const { size: pageSize, resolved } = context;
  const { symbols } = geometry;
  const minCellSize = 2 * resolved.layout.circleMm;
  const symbolIndex = createSpatialIndex<PlacedSymbol>(pageSize, symbols.length, minCellSize);
  symbols.forEach((symbol) => symbolIndex.insertItem(symbol, getCircleBounds(symbol)));

  const legs = removeRepeatedLegs(geometry.legs).map((placed) => ({
    isMarked: placed.leg.marked,
    segments: getLegSegments(placed),
  }));
  const segmentIndex = createSegmentIndex(pageSize, legs);
  legs.forEach((leg) => insertLeg(segmentIndex, leg));

  const fontSize = resolved.layout.numberPt * MM_PER_POINT;
  const surroundings = { pageSize, area, blockedAreas, symbolIndex, segmentIndex };
  const numbers = placeNumbers(geometry, fontSize, surroundings);
  const coveringNumbers = findCoveringNumbers(numbers);
  const legStrokes = buildLegStrokes(context, legs, symbolIndex, coveringNumbers);
  const [firstBatch = [], ...otherBatches] = buildSymbolStrokes(context, symbols, symbolIndex);
  return {
    shapes: [
      ...buildStrokeShapes(context, [...legStrokes, ...firstBatch], ...otherBatches),
      ...buildNumberShapes(context, numbers, fontSize),
    ],
    numbers,
  };
}

/** An empty index whose cells suit the segments of `legs`. */
function createSegmentIndex(pageSize: Size, legs: readonly SegmentedLeg[]): SpatialIndex<Segment> {
  const segments = legs.flatMap((leg) => leg.segments);
  const totalLength = sumNumbers(segments.map((segment) => segment.length));
  const meanLength = totalLength / Math.max(segments.length, 1);
  return createSpatialIndex<Segment>(pageSize, segments.length, meanLength);
}

function insertLeg(index: SpatialIndex<Segment>, { segments }: SegmentedLeg): void {
  segments.forEach((segment) => index.insertItem(segment, segment.bounds));
}

/** A dragged number may lie on a leg, and so may that of a butterfly's hub, which has no free side. */
function findCoveringNumbers(numbers: readonly PlacedNumber[]): Map<Segment, Rect[]> {
  const rectsBySegment = new Map<Segment, Rect[]>();
  for (const { bounds, nearbySegments } of numbers) {
    nearbySegments.forEach((segment) => {
      if (getSegmentClearance(segment, bounds) >= 0) return;
      appendToGroup(rectsBySegment, segment, inflateRect(bounds, NUMBER_TO_LEG_GAP_MM));
    });
  }
  return rectsBySegment;
}

function buildLegStrokes(
  context: PageContext,
  legs: readonly SegmentedLeg[],
  symbolIndex: SpatialIndex<PlacedSymbol>,
  coveringNumbers: ReadonlyMap<Segment, Rect[]>,
): Stroke[] {
  const earlierSegments = createSegmentIndex(context.size, legs);
  const obstacles = { symbolIndex, earlierSegments, coveringNumbers };
  let solidData = '';
  let markedData = '';
  for (const leg of legs) {
    const data = formatLegPath(leg.segments, context.resolved.layout, obstacles);
    if (leg.isMarked) markedData += data;
    else solidData += data;
    insertLeg(earlierSegments, leg);
  }
  const colour = getInkColour(context);
  return [
    { key: 'legs', data: solidData, colour },
    { key: 'marked-legs', data: markedData, colour, dash: MARKED_LEG_DASH_MM },
  ];
}

const getCachedNumberShape = createDependencyCache<TextShape>();

function buildNumberShapes(
  context: PageContext,
  numbers: readonly PlacedNumber[],
  fontSize: number,
): TextShape[] {
  const haloWidth = Math.max(getEdgeWidth(context), MIN_NUMBER_EDGE_MM);
  return numbers.map((number) => {
    const fill = getInkColour(context, number.symbol.control.colour);
    return getCachedNumberShape(number, [fill, haloWidth], () => ({
      kind: 'text',
      key: number.symbol.key,
      text: number.symbol.label,
      x: number.bounds.x + number.bounds.width / 2,
      y: number.bounds.y + number.bounds.height,
      anchor: 'middle',
      fontSize,
      fill,
      haloWidth,
    }));
  });
}
