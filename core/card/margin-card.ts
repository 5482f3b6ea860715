import { ALL_EDGES, insetEdges, type Edge } from '@/core/geometry/rect-edges';
import { UNPRINTABLE_MARGIN_MM } from '@/core/page/paper';
import { composeScenes } from '@/core/scene/place-scene';
import type { Translator } from '@/locales/translator';
import type { Rect, Size } from '@/types/geometry';
import type { Scene } from '@/types/scene';

import type { CardContent } from './card-content';
import { buildCardFields, measureCardFields } from './card-header';
import { getBoxCapacity, getInteriorRect, layOutEdgeBoxes } from './edge-boxes';
import { buildPunchBoxes } from './punch-boxes';

/** A card in the margin of its map: the boxes follow the sheet's edges. */
interface MarginCardLayout {
  size: Size;
  edges: readonly Edge[];
  fieldsArea: Rect;
  mapArea: Rect;
}

const EDGE_SETS: readonly (readonly Edge[])[] = [
  ['bottom'],
  ['right'],
  ['top', 'bottom'],
  ['left', 'right'],
  ALL_EDGES,
];
const BOX_GAP_MM = 2;
const MAP_GAP_MM = 1;
const MIN_MAP_SIDE_MM = 50;

/** Every layout of `size` that has a box for each entry, with the largest map area first. */
export function listMarginCardLayouts(content: CardContent, size: Size): MarginCardLayout[] {
  const getArea = ({ mapArea }: MarginCardLayout) => mapArea.width * mapArea.height;
  return EDGE_SETS.filter((edges) => getBoxCapacity(size, edges) >= content.entries.length)
    .map((edges) => layOutMarginCard(content, size, edges))
    .filter(({ mapArea }) => Math.min(mapArea.width, mapArea.height) >= MIN_MAP_SIDE_MM)
    .sort((a, b) => getArea(b) - getArea(a));
}

/** Adds the card to the first of the scenes, which must all have the size of `layout.mapArea`. */
export function addMarginCard(
  [mapScene, ...extraScenes]: [Scene, ...Scene[]],
  content: CardContent,
  { size, edges, fieldsArea, mapArea }: MarginCardLayout,
  translator: Translator,
): Scene[] {
  const { entries } = content;
  const shapes = [
    ...buildCardFields(content, fieldsArea, translator),
    ...buildPunchBoxes(entries, layOutEdgeBoxes(size, edges, entries.length), translator),
  ];
  const placeInMapArea = (scene: Scene) => composeScenes(size, [{ scene, slot: mapArea }]);
  const firstScene = placeInMapArea(mapScene);
  return [
    { ...firstScene, layers: [...firstScene.layers, { kind: 'shapes', key: 'card', shapes }] },
    ...extraScenes.map(placeInMapArea),
  ];
}

function layOutMarginCard(
  content: CardContent,
  size: Size,
  edges: readonly Edge[],
): MarginCardLayout {
  const interior = insetEdges(getInteriorRect(size, edges), edges, BOX_GAP_MM);
  const freeEdges = ALL_EDGES.filter((edge) => !edges.includes(edge));
  const printable = insetEdges(interior, freeEdges, UNPRINTABLE_MARGIN_MM);
  const height = measureCardFields(content, printable.width);
  const fieldsArea = { ...printable, y: printable.y + printable.height - height, height };
  const mapArea = { ...interior, height: fieldsArea.y - MAP_GAP_MM - interior.y };
  return { size, edges, fieldsArea, mapArea };
}
