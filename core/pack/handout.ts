import { getCardContent, type CardContent } from '@/core/card/card-content';
import { addMarginCard, listMarginCardLayouts } from '@/core/card/margin-card';
import { getMapPageSize } from '@/core/export/sheet-paper';
import { isLandscape, transposeSize } from '@/core/geometry/size';
import { getPaperSizeMm } from '@/core/page/paper';
import type { MapsPerSheet, PackSettings, PrintContext } from '@/types/export';
import type { Size } from '@/types/geometry';
import type { PaperFormat } from '@/types/layout';
import type { Scene } from '@/types/scene';

import { createSlotBuilder } from './map-slot';

export const MAPS_PER_SHEET_OPTIONS: readonly MapsPerSheet[] = [1, 2, 4];

export type HandoutException = 'cutOff' | 'fewerPerSheet' | 'separateCard';

/** What one team gets for one course. */
export interface Handout {
  card: CardContent;
  mapScenes: Scene[];
  /** Less than requested when the course needs a larger part of the sheet. */
  mapsPerSheet: MapsPerSheet;
  hasCardOnMap: boolean;
  /** True when part of the course is lost even on a whole sheet. */
  isCutOff: boolean;
}

/** Keeps the scale and the whole course. Falls back to a larger slot, then to a separate card. */
export function buildHandout(
  courseId: string,
  settings: PackSettings,
  { document, translator, date }: PrintContext,
): Handout {
  const card = getCardContent(document, courseId, false, translator);
  const mapOptions = { translator, date, copierMode: settings.copierMode };
  const { buildScenes, buildCompleteScenes } = createSlotBuilder(document, courseId, mapOptions);
  const prefersLandscape = isLandscape(getMapPageSize(document, courseId));

  const buildScenesWithCard = (slotSize: Size) => {
    for (const layout of listMarginCardLayouts(card, slotSize)) {
      const scenes = buildCompleteScenes(layout.mapArea);
      if (scenes) return addMarginCard(scenes, card, layout, translator);
    }
    return null;
  };

  const sheetDivisions = MAPS_PER_SHEET_OPTIONS.filter(
    (count) => count <= settings.mapsPerSheet,
  ).reverse();
  for (const hasCardOnMap of settings.cards === 'onMap' ? [true, false] : [false]) {
    for (const mapsPerSheet of sheetDivisions) {
      for (const size of getSlotSizes(settings.paperFormat, mapsPerSheet, prefersLandscape)) {
        const mapScenes = hasCardOnMap ? buildScenesWithCard(size) : buildCompleteScenes(size);
        if (mapScenes) return { card, mapScenes, mapsPerSheet, hasCardOnMap, isCutOff: false };
      }
    }
  }
  const [sheetSize] = getSlotSizes(settings.paperFormat, 1, prefersLandscape);
  const mapScenes = buildScenes(sheetSize);
  return { card, mapScenes, mapsPerSheet: 1, hasCardOnMap: false, isCutOff: true };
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
