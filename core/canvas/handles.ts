import { findMinItem, getConsecutivePairs } from '@/core/collections';
import { findOverlay } from '@/core/document/queries';
import { updateLegStyle } from '@/core/edits/leg-edits';
import { setOverlayPoints, updatePuzzle } from '@/core/edits/overlay-edits';
import { addOffset, getDistance, interpolatePoint } from '@/core/geometry/point';
import { getBoxPoints, getPolygonEdges } from '@/core/geometry/polygon';
import { getDistanceToSegment } from '@/core/geometry/polyline';
import { getBoundingRect, getRectCentre, getRectCorners } from '@/core/geometry/rect';
import { clampNumber } from '@/core/numbers';
import type { MapDocument } from '@/types/document';
import type { CanvasModel } from '@/types/editor';
import type { Point, Rect } from '@/types/geometry';
import type { PageItem } from '@/types/map-page';
import type { PuzzleOverlay } from '@/types/overlay';

import type { Movable } from './movables';
import { clipToImage, hasUsableSize, MIN_POLYGON_VERTEX_COUNT } from './new-overlays';

export interface Handle extends Movable {
  /** Defined for a bend, and for a vertex of a polygon above the minimum vertex count. */
  removeVertex?: () => MapDocument;
}

/** The editable vertices of a polygon or a leg. */
interface VertexChain {
  vertices: Point[];
  /** A vertex inserted at index `i` splits `edges[i]`, which ends at the current `vertices[i]`. */
  edges: [Point, Point][];
  minVertexCount: number;
  setVertices: (vertices: Point[]) => MapDocument;
}

export function getHandles(model: CanvasModel, item: PageItem): Handle[] {
  const chain = getVertexChain(model, item);
  if (chain) return getVertexHandles(chain);
  const { document } = model;
  const overlay = item.kind === 'overlay' ? findOverlay(document, item.overlayId) : null;
  if (overlay?.kind === 'puzzle') return getPuzzleSourceHandles(document, overlay);
  if (overlay?.kind !== 'mask' && overlay?.kind !== 'outOfBounds') return [];
  const { shape, points } = overlay.geometry;
  return getCornerHandles(
    getBoundingRect(points),
    shape === 'ellipse' ? shape : 'rectangle',
    (rect) =>
      hasUsableSize(rect) ? setOverlayPoints(document, overlay.id, getBoxPoints(rect)) : document,
  );
}

/** Adds a bend or corner in the middle of the longest edge. Null when `item` has no vertices. */
export function splitLongestEdge(
  model: CanvasModel,
  item: PageItem,
): { document: MapDocument; handleIndex: number } | null {
  const chain = getVertexChain(model, item);
  const edge = chain && findMinItem(chain.edges, ([from, to]) => -getDistance(from, to));
  if (!chain || !edge) return null;
  const handleIndex = chain.edges.indexOf(edge);
  return {
    document: spliceVertices(chain, handleIndex, 0, interpolatePoint(...edge, 0.5)),
    handleIndex,
  };
}

/** A handle at `point` on the nearest edge, which becomes a vertex once it is moved. */
export function getNewVertexHandle(
  model: CanvasModel,
  item: PageItem,
  point: Point,
): Handle | null {
  const chain = getVertexChain(model, item);
  const edge = chain && findMinItem(chain.edges, (ends) => getDistanceToSegment(point, ...ends));
  if (!chain || !edge) return null;
  return {
    preview: { point, anchors: edge, isMagnified: true },
    moveByOffset: (offset) =>
      spliceVertices(chain, chain.edges.indexOf(edge), 0, addOffset(point, offset)),
  };
}

function getVertexChain({ document, resolved }: CanvasModel, item: PageItem): VertexChain | null {
  if (item.kind === 'leg') {
    const leg = resolved.legs[item.legIndex];
    // A line exercise replaces the bends with the route drawn on its own screen.
    if (!leg || resolved.course?.exercise?.kind === 'line') return null;
    return {
      vertices: leg.points.slice(1, -1),
      edges: getConsecutivePairs(leg.points),
      minVertexCount: 0,
      setVertices: (bends) => updateLegStyle(document, leg.from.id, leg.to.id, { bends }),
    };
  }
  const overlay = item.kind === 'overlay' ? findOverlay(document, item.overlayId) : null;
  if (overlay?.geometry.shape !== 'polygon' || overlay.kind === 'puzzle') return null;
  const edges = getPolygonEdges(overlay.geometry.points);
  return {
    vertices: overlay.geometry.points,
    edges: [...edges.slice(-1), ...edges.slice(0, -1)],
    minVertexCount: MIN_POLYGON_VERTEX_COUNT,
    setVertices: (points) => setOverlayPoints(document, overlay.id, points),
  };
}

function spliceVertices(
  chain: VertexChain,
  index: number,
  deleteCount: number,
  ...insertedVertices: Point[]
): MapDocument {
  const vertices = [...chain.vertices];
  vertices.splice(index, deleteCount, ...insertedVertices);
  return chain.setVertices(vertices);
}

function getVertexHandles(chain: VertexChain): Handle[] {
  const { vertices, edges, minVertexCount } = chain;
  return vertices.map((point, index) => {
    const previous = edges[index]?.[0] ?? point;
    const next = edges[(index + 1) % edges.length]?.[1] ?? point;
    return {
      preview: { point, anchors: [previous, next], isMagnified: true },
      moveByOffset: (offset) =>
        spliceVertices(chain, index, 1, { ...point, ...addOffset(point, offset) }),
      removeVertex:
        vertices.length > minVertexCount ? () => spliceVertices(chain, index, 1) : undefined,
    };
  });
}

function getCornerHandles(
  rect: Rect,
  shape: 'rectangle' | 'ellipse',
  setRect: (rect: Rect) => MapDocument,
): Handle[] {
  return getRectCorners(rect).map((point) => {
    const oppositeCorner = interpolatePoint(point, getRectCentre(rect), 2);
    return {
      preview: { point, box: { corner: oppositeCorner, shape }, isMagnified: true },
      moveByOffset: (offset) =>
        setRect(getBoundingRect([oppositeCorner, addOffset(point, offset)])),
    };
  });
}

/** The corners resize the source area, and a fifth handle at its centre moves it. */
function getPuzzleSourceHandles(document: MapDocument, { id, puzzle }: PuzzleOverlay): Handle[] {
  const { src } = puzzle;
  const setSource = (rect: Rect) => {
    const clippedRect = clipToImage(document, rect);
    return hasUsableSize(clippedRect) ? updatePuzzle(document, id, { src: clippedRect }) : document;
  };
  const centreHandle: Handle = {
    preview: { point: getRectCentre(src), outline: getRectCorners(src) },
    moveByOffset: (offset) =>
      setSource({
        ...src,
        x: clampNumber(src.x + offset.x, 0, document.imageWidth - src.width),
        y: clampNumber(src.y + offset.y, 0, document.imageHeight - src.height),
      }),
  };
  return [...getCornerHandles(src, 'rectangle', setSource), centreHandle];
}
