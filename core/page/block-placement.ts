import { getDistance } from '@/core/geometry/point';
import {
  doRectsOverlap,
  getRectClearance,
  inflateRect,
  intersectRects,
} from '@/core/geometry/rect';
import { ANCHOR_FRACTIONS, type RectAnchor } from '@/core/geometry/rect-anchors';
import { getSegmentClearance, type Segment } from '@/core/overprint/leg-paths';
import type { Rect, Size } from '@/types/geometry';

/** The cost of each kind of item that a block would cover. */
export const PLACEMENT_COSTS = {
  block: 100_000,
  /** Outweighs all the lesser costs of a position together. */
  control: 10_000,
  leg: 10,
  controlSurroundings: 4,
  detail: 2,
  /** Times the fraction of the block that lies on the image. */
  image: 1,
  notInCorner: 0.15,
  /** Times the distance from the preferred corner, in page widths and heights. */
  distance: 0.05,
};

/** Margins around a circle, including its number, and beside a leg that blocks should not cover. */
const CONTROL_SURROUNDINGS_MM = 8;
const LEG_SURROUNDINGS_MM = 3;
const BLOCK_SPACING_MM = 1;

const EDGE_FRACTIONS = [0, 1 / 6, 2 / 6, 3 / 6, 4 / 6, 5 / 6, 1];

/** Positions along the edge of the page, as fractions of the space that a block leaves free. */
const ANCHORS = EDGE_FRACTIONS.flatMap((y) => EDGE_FRACTIONS.map((x) => ({ x, y }))).filter(
  ({ x, y }) => Number.isInteger(x) || Number.isInteger(y),
);

/** What is on the page so far, in paper millimetres. */
export interface PageContent {
  printableArea: Rect;
  imageArea: Rect;
  /** Blocks and puzzle pieces. */
  blocks: Rect[];
  controls: Rect[];
  segments: Segment[];
  /** Windows, out-of-bounds areas and symbols. */
  details: Rect[];
}

interface BlockPlacement {
  bounds: Rect;
  cost: number;
}

/**
 * The cheapest of a fixed set of positions along the page's edge. Costs count what is covered and
 * ignore how far away the rest is, so a block moves only when the course reaches it. When no
 * position costs less than `costLimit`, the result has that cost and its bounds are arbitrary.
 */
export function findPlacement(
  size: Size,
  preferredCorner: RectAnchor,
  content: PageContent,
  costLimit = Infinity,
): BlockPlacement {
  const { printableArea: area } = content;
  const { width, height } = size;
  const candidates = ANCHORS.map((anchor) => {
    const x = area.x + anchor.x * (area.width - width);
    const bounds = { x, y: area.y + anchor.y * (area.height - height), width, height };
    const isCorner = Number.isInteger(anchor.x) && Number.isInteger(anchor.y);
    const cost =
      PLACEMENT_COSTS.image * getImageCoverage(bounds, content) +
      PLACEMENT_COSTS.distance * getDistance(anchor, ANCHOR_FRACTIONS[preferredCorner]) +
      (isCorner ? 0 : PLACEMENT_COSTS.notInCorner);
    return { bounds, cost };
  }).sort((a, b) => a.cost - b.cost);

  let best: BlockPlacement = { bounds: { ...area, width, height }, cost: costLimit };
  for (const { bounds, cost: baseCost } of candidates) {
    if (baseCost >= best.cost) break;
    const cost = baseCost + getOverlapCost(bounds, content, best.cost - baseCost);
    if (cost < best.cost) best = { bounds, cost };
  }
  return best;
}

/** The fraction of `bounds` that lies on the image. */
export function getImageCoverage(bounds: Rect, { imageArea }: PageContent): number {
  const overlap = intersectRects(bounds, imageArea);
  return (overlap.width * overlap.height) / (bounds.width * bounds.height);
}

/** Zero when `bounds` covers nothing but the image. Stops adding once the sum reaches `limit`. */
function getOverlapCost(bounds: Rect, content: PageContent, limit: number): number {
  let cost = 0;
  for (const block of content.blocks) {
    if (getRectClearance(bounds, block) < BLOCK_SPACING_MM) cost += PLACEMENT_COSTS.block;
  }
  for (const detail of content.details) {
    if (doRectsOverlap(bounds, detail)) cost += PLACEMENT_COSTS.detail;
  }
  const { x: left, y: top, width, height } = inflateRect(bounds, CONTROL_SURROUNDINGS_MM);
  const { controls } = content;
  // Most controls are far from `bounds`, and without a JIT comparisons cost less than calls.
  for (let index = 0; index < controls.length; index++) {
    const control = controls[index] as Rect;
    if (control.y >= top + height || top >= control.y + control.height) continue;
    if (control.x >= left + width || left >= control.x + control.width) continue;
    const isCovered = getRectClearance(bounds, control) < BLOCK_SPACING_MM;
    cost += isCovered ? PLACEMENT_COSTS.control : PLACEMENT_COSTS.controlSurroundings;
    if (cost >= limit) return cost;
  }
  const legZone = inflateRect(bounds, LEG_SURROUNDINGS_MM);
  for (const segment of content.segments) {
    if (!doRectsOverlap(legZone, segment.bounds)) continue;
    if (getSegmentClearance(segment, legZone) < 0) cost += PLACEMENT_COSTS.leg;
    if (cost >= limit) return cost;
  }
  return cost;
}
