import { getImageBounds } from '@/core/document/image-extent';
import { buildCutOutLayers, buildCutOutSheets } from '@/core/exercise/cut-outs';
import { applyExerciseToCourse } from '@/core/exercise/exercise-course';
import { buildExerciseOutline, getExerciseMasks } from '@/core/exercise/exercise-masks';
import { createMemoryCards } from '@/core/exercise/memory-cards';
import { createPuzzleCutOuts, placeBesideCourse } from '@/core/exercise/puzzle';
import { doRectsOverlap, inflateRect } from '@/core/geometry/rect';
import { placeCourse } from '@/core/overprint/course-geometry';
import { buildMapSymbolShapes, getOverlaySymbolBounds } from '@/core/overprint/map-symbols';
import { buildOtherControlShapes, placeOtherControls } from '@/core/overprint/other-controls';
import { buildOverprint } from '@/core/overprint/overprint';
import { buildImageLayer } from '@/core/overprint/overprint-paint';
import { reuseEqualParts } from '@/core/structural-sharing';
import type { MapDocument } from '@/types/document';
import type { MapPage, MapPageOptions, PageRegions } from '@/types/map-page';
import type { SceneLayer, Shape } from '@/types/scene';

import { buildBlockShape } from './blocks';
import { buildMaskShapes, getHiddenArea } from './masks';
import { buildNorthLines } from './north';
import type { PageContext } from './page-context';
import { layOutPage, type PageLayout } from './page-layout';
import { buildPageRegions } from './page-regions';
import { buildOverflowPanelScenes } from './panel-placement';
import { buildPieceLayers, repeatSymbolsOnPiece } from './pieces';

/** How far past the page the editor draws. It bounds the hatching of a miscalibrated map. */
const OFF_PAGE_RANGE_MM = 500;

const NO_REGIONS: PageRegions = {
  controls: [],
  numbers: [],
  legs: [],
  overlays: [],
  title: null,
  descriptionPanel: null,
};

/** Affects only the identity of the next editor page's parts, never their values. */
let previousEditorPage: MapPage | null = null;

/** The page that the editor, the PNG and the PDF all show. A null `courseId` shows all controls. */
export function buildMapPage(
  document: MapDocument,
  courseId: string | null,
  options: MapPageOptions,
): MapPage {
  const page = drawMapPage(layOutPage(document, courseId, options));
  if (!options.isEditing) return page;
  previousEditorPage = {
    ...page,
    scene: reuseEqualParts(previousEditorPage?.scene, page.scene),
    frame: reuseEqualParts(previousEditorPage?.frame, page.frame),
  };
  return previousEditorPage;
}

/** The regions that `drawMapPage` gives, except the numbers, at a fraction of its cost. */
export function getLayoutRegions(layout: PageLayout): PageRegions {
  const { context } = layout;
  if (listMemoryCards(context).length > 0) return NO_REGIONS;
  return buildPageRegions(layout, placeCourse(context), []);
}

export function drawMapPage(layout: PageLayout): MapPage {
  const { context, content } = layout;
  const { exercise, frame, isEditing, showSolution } = context;
  const memoryCards = listMemoryCards(context);
  if (memoryCards.length > 0) {
    const [scene, ...extraScenes] = buildCutOutSheets(context, memoryCards);
    if (scene) return { scene, extraScenes, frame, regions: NO_REGIONS };
  }
  if (exercise?.kind === 'puzzle' && !showSolution) {
    const cutOuts = createPuzzleCutOuts(context, exercise);
    const placedCutOuts = placeBesideCourse(context, exercise, cutOuts, content);
    if (placedCutOuts) return drawPage(layout, buildCutOutLayers(context, placedCutOuts));
    const page = drawPage(layout);
    const pieceScenes = isEditing ? [] : buildCutOutSheets(context, cutOuts);
    return { ...page, extraScenes: [...pieceScenes, ...page.extraScenes] };
  }
  return drawPage(layout);
}

/** The cards that a participant gets instead of the map, if any. */
function listMemoryCards(context: PageContext) {
  const { exercise, showSolution, isEditing } = context;
  const replacesMap = exercise?.kind === 'memory' && !showSolution && !isEditing;
  return replacesMap ? createMemoryCards(context, exercise) : [];
}

function drawPage(layout: PageLayout, cutOutLayers: readonly SceneLayer[] = []): MapPage {
  const { context, pieces, blocks } = layout;
  const course = placeCourse(context);
  const { symbols, legs } = applyExerciseToCourse(context, course);
  const pieceSymbols = pieces.flatMap((piece) => repeatSymbolsOnPiece(context, piece, symbols));
  const overlaySymbolBounds = context.overlays
    .filter((overlay) => overlay.kind === 'symbol')
    .map((overlay) => getOverlaySymbolBounds(context, overlay));
  const overprint = buildOverprint(
    context,
    { symbols: [...symbols, ...pieceSymbols], legs },
    context.printableArea,
    [...blocks.map((block) => block.bounds), ...overlaySymbolBounds],
  );
  const blockShapes = blocks.map((block) =>
    buildBlockShape(block, doRectsOverlap(block.bounds, context.imageArea)),
  );
  const otherSymbols = context.showOtherControls ? placeOtherControls(context) : [];

  const layers = [
    ...buildMapLayers(context),
    ...buildPieceLayers(context, 'pieces', pieces),
    ...cutOutLayers,
    createShapeLayer('blocks', blockShapes),
    createShapeLayer('other-controls', buildOtherControlShapes(context, otherSymbols)),
    createShapeLayer('course', overprint.shapes),
  ].filter((layer) => layer.kind === 'image' || layer.shapes.length > 0);

  const selectable = { symbols: [...course.symbols, ...otherSymbols], legs: course.legs };
  return {
    scene: { ...context.size, layers },
    extraScenes: layout.descriptionPanel ? [] : buildOverflowPanelScenes(context),
    frame: context.frame,
    regions: buildPageRegions(layout, selectable, overprint.numbers),
  };
}

function buildMapLayers(context: PageContext): SceneLayer[] {
  const { document, resolved, showSolution, printableArea } = context;
  const { imageToPaper } = context.frame;
  const hiddenArea = showSolution
    ? getHiddenArea(document, null)
    : getHiddenArea(document, resolved.course?.id ?? null, getExerciseMasks(context));
  return [
    buildImageLayer(context, 'map', getImageBounds(document), imageToPaper),
    {
      ...createShapeLayer('masks', buildMaskShapes('mask', hiddenArea, imageToPaper)),
      isMask: true,
    },
    createShapeLayer('map-symbols', [
      ...buildNorthLines(context),
      ...buildExerciseOutline(context),
      ...buildMapSymbolShapes(context, imageToPaper, inflateRect(printableArea, OFF_PAGE_RANGE_MM)),
    ]),
  ];
}

function createShapeLayer(key: string, shapes: readonly Shape[]) {
  return { kind: 'shapes', key, shapes } as const;
}
