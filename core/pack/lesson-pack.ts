import { buildGridCards } from '@/core/card/grid-card';
import { buildTableCard } from '@/core/card/table-card';
import { resolveCourse } from '@/core/course/resolve-course';
import { areMostLandscape, getMapPageSize } from '@/core/export/sheet-paper';
import { isLandscape, transposeSize } from '@/core/geometry/size';
import { createDependencyCache } from '@/core/memoize';
import { buildSolutionScene } from '@/core/page/course-scenes';
import { getPaperSizeMm } from '@/core/page/paper';
import { imposeScenes, repeatScenes } from '@/core/scene/imposition';
import type { MapDocument } from '@/types/document';
import type { PackSettings, PrintContext, SheetOptions } from '@/types/export';
import type { Scene } from '@/types/scene';

import { buildCompactKey } from './compact-key';
import { buildControlMarkers } from './control-markers';
import { buildFlagList, buildFlagMap } from './flag-pages';
import {
  getSlotSizes,
  listHandoutExceptions,
  planHandout,
  type Handout,
  type HandoutException,
} from './handout';
import { applyPackSettings } from './pack-document';
import { buildTeamGrid } from './team-grid';

export interface LessonPack {
  pages: Scene[];
  /** Names of the courses that could not be laid out as requested, by what happened instead. */
  exceptions: Record<HandoutException, string[]>;
}

interface DrawnHandout extends Handout {
  mapScenes: Scene[];
  cardScenes: Scene[];
}

/** Keyed by the screen's `PrintContext`, so the pages are released when the screen closes. */
const getCachedHandouts = createDependencyCache<Map<string, DrawnHandout>>();

/** The participants' sheets, then the teacher's. Yields after each course and each section. */
export function* buildLessonPack(
  settings: PackSettings,
  printContext: PrintContext,
): Generator<void, LessonPack, undefined> {
  const { document, translator, date } = printContext;
  const context = { document: applyPackSettings(document, settings), translator, date };
  const handoutsById = getCachedHandouts(
    printContext,
    listHandoutSettings(settings),
    () => new Map(),
  );
  const handouts: DrawnHandout[] = [];
  for (const courseId of settings.courseIds) {
    const handout = handoutsById.get(courseId) ?? drawHandout(courseId, settings, context);
    handoutsById.set(courseId, handout);
    handouts.push(handout);
    yield;
  }
  const exceptions = listExceptions(handouts, settings);
  if (handouts.length === 0) return { pages: [], exceptions };

  const pageSize = chooseSheetSize(handouts, settings);
  const maps = handouts.flatMap(({ mapScenes }) => repeatScenes(mapScenes, settings.copyCount));
  const cards = handouts.flatMap(({ cardScenes }) => repeatScenes(cardScenes, settings.copyCount));
  const teacherSections = yield* buildTeacherSections(handouts, settings, { ...context, pageSize });
  const sections = [maps, cards, ...teacherSections];
  return { pages: sections.flatMap((scenes) => imposeScenes(pageSize, scenes)), exceptions };
}

/** The values of all settings but those that cannot change a course's handout. */
function listHandoutSettings(settings: PackSettings): unknown[] {
  const { includeAnswerKey, includeFlagList, includeTeamGrid, includeMarkers, ...rest } = settings;
  const { courseIds, copyCount, teamCount, ...handoutSettings } = rest;
  return Object.values(handoutSettings);
}

function drawHandout(
  courseId: string,
  settings: PackSettings,
  context: PrintContext,
): DrawnHandout {
  const handout = planHandout(courseId, settings, context);
  const cardScenes = buildSeparateCard(handout, settings, context);
  return { ...handout, mapScenes: handout.drawMapScenes(), cardScenes };
}

/** The orientation that leaves most maps upright. Halving a sheet swaps its orientation. */
function chooseSheetSize(handouts: readonly DrawnHandout[], { paperFormat }: PackSettings) {
  const sheetShapes = handouts.flatMap(({ mapScenes, mapsPerSheet }) =>
    mapsPerSheet === 2 ? mapScenes.map(transposeSize) : mapScenes,
  );
  return getPaperSizeMm(`${paperFormat}${areMostLandscape(sheetShapes) ? 'L' : 'P'}`);
}

function buildSeparateCard(
  { card, hasCardOnMap }: Handout,
  { cards, paperFormat }: PackSettings,
  context: PrintContext,
): Scene[] {
  if (cards === 'none' || hasCardOnMap) return [];
  const wholeSheet = { ...context, pageSize: getPaperSizeMm(`${paperFormat}P`) };
  if (cards !== 'table') return buildGridCards(card, wholeSheet);
  const [halfSheetSize] = getSlotSizes(paperFormat, 2, false);
  const halfSheets = buildTableCard(card, { ...context, pageSize: halfSheetSize });
  return halfSheets.length === 1 ? halfSheets : buildTableCard(card, wholeSheet);
}

function* buildTeacherSections(
  handouts: readonly Handout[],
  settings: PackSettings,
  options: SheetOptions,
) {
  const { courseIds, copierMode, paperFormat } = settings;
  const { document, translator, date } = options;
  const flagOptions = { ...options, document: keepUsedControls(document, courseIds) };
  const sections: Scene[][] = [];
  if (settings.includeAnswerKey) {
    sections.push(yield* buildCompactKey(courseIds, options));
    for (const courseId of courseIds) {
      const prefersLandscape = isLandscape(getMapPageSize(document, courseId));
      const [pageSize] = getSlotSizes(paperFormat, 1, prefersLandscape);
      const mapOptions = { translator, date, copierMode, pageSize };
      const solution = buildSolutionScene(document, courseId, mapOptions);
      if (solution) sections.push([solution]);
      yield;
    }
  }
  if (settings.includeFlagList) {
    sections.push([buildFlagMap(settings, flagOptions)]);
    yield;
    sections.push(buildFlagList(flagOptions));
    yield;
  }
  if (settings.includeTeamGrid) {
    const courseNames = handouts.map(({ card }) => card.title);
    sections.push(buildTeamGrid(courseNames, settings.teamCount, options));
    yield;
  }
  if (settings.includeMarkers) {
    const [markerSize] = getSlotSizes(paperFormat, paperFormat === 'A5' ? 2 : 4, false);
    sections.push(buildControlMarkers(markerSize, copierMode, flagOptions));
  }
  return sections;
}

/** Only the flags that the pack's courses visit need to be hung. */
function keepUsedControls(document: MapDocument, courseIds: readonly string[]): MapDocument {
  const usedControls = new Set(courseIds.flatMap((id) => resolveCourse(document, id).route));
  return {
    ...document,
    controls: document.controls.filter((control) => usedControls.has(control)),
  };
}

function listExceptions(handouts: readonly Handout[], settings: PackSettings) {
  const listNames = (exception: HandoutException) =>
    handouts
      .filter((handout) => listHandoutExceptions(handout, settings).includes(exception))
      .map(({ card }) => card.title);
  return {
    cutOff: listNames('cutOff'),
    fewerPerSheet: listNames('fewerPerSheet'),
    separateCard: listNames('separateCard'),
  };
}
