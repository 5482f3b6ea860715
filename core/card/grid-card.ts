import { inflateRect } from '@/core/geometry/rect';
import { ALL_EDGES, type Edge } from '@/core/geometry/rect-edges';
import { UNPRINTABLE_MARGIN_MM } from '@/core/page/paper';
import { createShapeScene } from '@/core/scene/place-scene';
import type { SheetOptions } from '@/types/export';
import type { Size } from '@/types/geometry';
import type { Scene } from '@/types/scene';

import type { CardContent } from './card-content';
import { buildCardHeader, measureCardHeader } from './card-header';
import {
  EDGE_STRIP_MM,
  getBoxCapacity,
  getInteriorRect,
  layOutEdgeBoxes,
  MIN_PUNCH_BOX_MM,
} from './edge-boxes';
import { buildPunchBoxes } from './punch-boxes';

const SINGLE_ROW_EDGES: readonly Edge[] = ['bottom'];
const ROW_EDGES: readonly Edge[] = ['top', 'bottom'];

/**
 * Cards to cut out, as wide as the page and no taller than they need to be. A punch reaches only
 * boxes on an edge, so the header is in the middle and the boxes surround it.
 */
export function buildGridCards(content: CardContent, options: SheetOptions): Scene[] {
  const { pageSize, translator } = options;
  const entryCount = content.entries.length;
  const pageCount = Math.max(1, Math.ceil(entryCount / getBoxCapacity(pageSize, ALL_EDGES)));
  const entriesPerCard = Math.ceil(entryCount / pageCount);

  const sideBoxCount = Math.ceil((entriesPerCard - getBoxCapacity(pageSize, ROW_EDGES)) / 2);
  const edges = chooseEdges(pageSize, entriesPerCard);
  const getHeaderArea = (size: Size) =>
    inflateRect(getInteriorRect(size, edges), -UNPRINTABLE_MARGIN_MM);
  const interiorHeight = Math.max(
    measureCardHeader(content, getHeaderArea(pageSize).width) + 2 * UNPRINTABLE_MARGIN_MM,
    sideBoxCount * MIN_PUNCH_BOX_MM,
  );
  const rowCount = edges.filter((edge) => ROW_EDGES.includes(edge)).length;
  const cardSize = { width: pageSize.width, height: interiorHeight + rowCount * EDGE_STRIP_MM };
  const boxes = layOutEdgeBoxes(cardSize, edges, entriesPerCard);

  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const firstIndex = pageIndex * entriesPerCard;
    const entries = content.entries.slice(firstIndex, firstIndex + entriesPerCard);
    return createShapeScene(cardSize, [
      ...buildCardHeader(content, getHeaderArea(cardSize), { pageIndex, pageCount }, options),
      ...buildPunchBoxes(entries, boxes, translator),
    ]);
  });
}

/** A single row must leave at least one reserve box. */
function chooseEdges(pageSize: Size, entryCount: number): readonly Edge[] {
  const singleRow = layOutEdgeBoxes(pageSize, SINGLE_ROW_EDGES, entryCount);
  if (entryCount < singleRow.length) return SINGLE_ROW_EDGES;
  return entryCount <= getBoxCapacity(pageSize, ROW_EDGES) ? ROW_EDGES : ALL_EDGES;
}
