import { getCardContent, type CardContent } from '@/core/card/card-content';
import { addMarginCard, listMarginCardLayouts } from '@/core/card/margin-card';
import { getMapPageSize } from '@/core/export/sheet-paper';
import { isLandscape, transposeSize } from '@/core/geometry/size';
import { listPageScenes } from '@/core/page/course-scenes';
import { drawMapPage } from '@/core/page/map-page';
import type { PageLayout } from '@/core/page/page-layout';
import { getPaperSizeMm } from '@/core/page/paper';
import type { MapsPerSheet, PackSettings, PrintContext } from '@/types/export';
import type { Size } from '@/types/geometry';
import type { PaperFormat } from '@/types/layout';
import type { Scene } from '@/types/scene';

import { createSlotPlanner } from './map-slot';

export const MAPS_PER_SHEET_OPTIONS: readonly MapsPerSheet[] = [1, 2, 4];

export type HandoutException = 'cutOff' | 'fewerPerSheet' | 'separateCard';

/** What one team gets for one course. */
export interface Handout {
  card: CardContent;
  /** Deferred, because the search for a scale needs only the layout. */
  drawMapScenes: () => Scene[];
  /** Less than requested when the course needs a larger part of the sheet. */
  mapsPerSheet: MapsPerSheet;
  hasCardOnMap: boolean;
  /** True when part of the course is lost even on a whole sheet. */
  isCutOff: boolean;
}

/** Keeps the scale and the whole course. Falls back to a larger slot, then to a separate card. */
export function planHandout(
  courseId: string,
  settings: PackSettings,
  { document, translator, date }: PrintContext,
): Handout {
  const card = getCardContent(document, courseId, false, translator);
  const mapOptions = { translator, date, copierMode: settings.copierMode };
  const { layOutSlot, findCompleteLayout } = createSlotPlanner(document, courseId, mapOptions);
  const prefersLandscape = isLandscape(getMapPageSize(document, courseId));

  const planMapWithCard = (slotSize: Size) => {
    for (const cardLayout of listMarginCardLayouts(card, slotSize)) {
      const layout = findCompleteLayout(cardLayout.mapArea);
      if (layout) return () => addMarginCard(drawScenes(layout), card, cardLayout, translator);
    }
    return null;
  };
  const planMap = (slotSize: Size) => {
    const layout = findCompleteLayout(slotSize);
    return layout && (() => drawScenes(layout));
  };

  const sheetDivisions = MAPS_PER_SHEET_OPTIONS.filter(
    (count) => count <= settings.mapsPerSheet,
  ).reverse();
  for (const hasCardOnMap of settings.cards === 'onMap' ? [true, false] : [false]) {
    for (const mapsPerSheet of sheetDivisions) {
      for (const size of getSlotSizes(settings.paperFormat, mapsPerSheet, prefersLandscape)) {
        const drawMapScenes = hasCardOnMap ? planMapWithCard(size) : planMap(size);
        if (!drawMapScenes) continue;
        return { card, drawMapScenes, mapsPerSheet, hasCardOnMap, isCutOff: false };
      }
    }
  }
  const [sheetSize] = getSlotSizes(settings.paperFormat, 1, prefersLandscape);
  const drawMapScenes = () => drawScenes(layOutSlot(sheetSize));
  return { card, drawMapScenes, mapsPerSheet: 1, hasCardOnMap: false, isCutOff: true };
}

function drawScenes(layout: PageLayout) {
  return listPageScenes(drawMapPage(layout));
}

/** How `handout` differs from what `settings` ask for. */
export function listHandoutExceptions(
  { isCutOff, mapsPerSheet, hasCardOnMap }: Handout,
  settings: PackSettings,
): HandoutException[] {
  if (isCutOff) return ['cutOff'];
  const exceptions: HandoutException[] = [];
  if (mapsPerSheet < settings.mapsPerSheet) exceptions.push('fewerPerSheet');
  if (settings.cards === 'onMap' && !hasCardOnMap) exceptions.push('separateCard');
  return exceptions;
}

/** A slot in both orientations, with the preferred one first. */
export function getSlotSizes(
  format: PaperFormat,
  slotCount: MapsPerSheet,
  prefersLandscape: boolean,
): [Size, Size] {
  const { width, height } = getPaperSizeMm(`${format}P`);
  const portrait = {
    1: { width, height },
    2: { width: height / 2, height: width },
    4: { width: width / 2, height: height / 2 },
  }[slotCount];
  const landscape = transposeSize(portrait);
  return prefersLandscape ? [landscape, portrait] : [portrait, landscape];
}
