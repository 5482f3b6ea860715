import { createRectFromSize } from '@/core/geometry/rect';
import { ALL_EDGES, insetEdges, type Edge } from '@/core/geometry/rect-edges';
import { clampNumber, sumNumbers } from '@/core/numbers';
import { getPrintableArea, UNPRINTABLE_MARGIN_MM } from '@/core/page/paper';
import type { Rect, Size } from '@/types/geometry';

/** The IOF's minimum for a pin punch. */
export const MIN_PUNCH_BOX_MM = 18;
const PREFERRED_BOX_LENGTH_MM = 23;
const BOX_DEPTH_MM = 19;

/** From the paper's edge to the inner side of a row of boxes. */
export const EDGE_STRIP_MM = UNPRINTABLE_MARGIN_MM + BOX_DEPTH_MM;

/** The part of a card that boxes along `edges` leave free. It reaches the other edges. */
export function getInteriorRect(size: Size, edges: readonly Edge[]): Rect {
  return insetEdges(createRectFromSize(size), edges, EDGE_STRIP_MM);
}

export function getBoxCapacity(cardSize: Size, edges: readonly Edge[]): number {
  return sumNumbers(
    edges.map((edge) => countBoxes(getStrip(cardSize, edges, edge), edge, MIN_PUNCH_BOX_MM)),
  );
}

/**
 * Fills `edges` with at least `entryCount` boxes, up to `getBoxCapacity`. One or two edges run in
 * reading order; all four run clockwise.
 */
export function layOutEdgeBoxes(
  cardSize: Size,
  edges: readonly Edge[],
  entryCount: number,
): Rect[] {
  const isRing = edges.length === ALL_EDGES.length;
  return edges.flatMap((edge) => {
    const strip = getStrip(cardSize, edges, edge);
    const maxCount = countBoxes(strip, edge, MIN_PUNCH_BOX_MM);
    const minCount = isRing ? maxCount : countBoxes(strip, edge, PREFERRED_BOX_LENGTH_MM);
    const boxCount = clampNumber(Math.ceil(entryCount / edges.length), minCount, maxCount);
    const boxes = divideStrip(strip, edge, boxCount);
    return isRing && (edge === 'bottom' || edge === 'left') ? boxes.reverse() : boxes;
  });
}

function isHorizontal(edge: Edge): boolean {
  return edge === 'top' || edge === 'bottom';
}

/** The corners belong to the horizontal strips. */
function getStrip({ width, height }: Size, edges: readonly Edge[], edge: Edge): Rect {
  const printable = getPrintableArea({ width, height });
  if (isHorizontal(edge)) {
    const y = edge === 'top' ? printable.y : height - EDGE_STRIP_MM;
    return { ...printable, y, height: BOX_DEPTH_MM };
  }
  const x = edge === 'left' ? printable.x : width - EDGE_STRIP_MM;
  const betweenCorners = insetEdges(printable, edges.filter(isHorizontal), BOX_DEPTH_MM);
  return { ...betweenCorners, x, width: BOX_DEPTH_MM };
}

function countBoxes(strip: Rect, edge: Edge, boxLength: number): number {
  // The epsilon keeps a strip that was sized for n boxes from rounding down to n - 1.
  return Math.floor((isHorizontal(edge) ? strip.width : strip.height) / boxLength + 1e-9);
}

function divideStrip(strip: Rect, edge: Edge, boxCount: number): Rect[] {
  const width = strip.width / boxCount;
  const height = strip.height / boxCount;
  return Array.from({ length: boxCount }, (_, index) =>
    isHorizontal(edge)
      ? { ...strip, x: strip.x + index * width, width }
      : { ...strip, y: strip.y + index * height, height },
  );
}
