import { transposeSize } from '@/core/geometry/size';
import type { Size } from '@/types/geometry';
import type { Scene, ShapeLayer } from '@/types/scene';

import { buildRules, formatRulePath } from './form-shapes';
import { composeScenes, type ScenePlacement } from './place-scene';

/** Paper sizes are whole points, so two A5 pages exceed an A4 sheet by a third of a millimetre. */
const FIT_TOLERANCE_MM = 1;
/** Upright pieces are easier to check, so rotation has to raise a sheet's capacity by this factor. */
const MIN_ROTATION_GAIN = 1.25;
const CUT_LINE_DASH_MM = [2, 1.5];

/** How many pieces of `pieceSize` go on one sheet, in the orientation that `imposeScenes` uses. */
export function getSheetCapacity(sheetSize: Size, pieceSize: Size): number {
  const isRotated = shouldRotate(sheetSize, pieceSize);
  return countUprightPieces(sheetSize, isRotated ? transposeSize(pieceSize) : pieceSize);
}

/** Arranges `scenes` in rows on sheets, in order and unscaled, with cut lines between them. */
export function imposeScenes(sheetSize: Size, scenes: readonly Scene[]): Scene[] {
  const sheets: ScenePlacement[][] = [];
  let placements: ScenePlacement[] = [];
  let x = 0;
  let y = 0;
  let rowHeight = 0;
  for (const scene of scenes) {
    const isRotated = shouldRotate(sheetSize, scene);
    const { width, height } = isRotated ? transposeSize(scene) : scene;
    if (x + width > sheetSize.width + FIT_TOLERANCE_MM) {
      y += rowHeight;
      x = 0;
      rowHeight = 0;
    }
    if (sheets.length === 0 || y + height > sheetSize.height + FIT_TOLERANCE_MM) {
      placements = [];
      sheets.push(placements);
      x = 0;
      y = 0;
      rowHeight = 0;
    }
    placements.push({ scene, slot: { x, y, width, height }, isRotated });
    x += width;
    rowHeight = Math.max(rowHeight, height);
  }
  return sheets.map((sheetPlacements) => buildSheet(sheetSize, sheetPlacements));
}

/** Imposes as many copies of `scenes` as fit on one sheet, and at least one. */
export function fillSheetWithCopies(sheetSize: Size, scenes: readonly Scene[]): Scene[] {
  if (scenes.length === 0) return [];
  const capacity = Math.min(...scenes.map((scene) => getSheetCapacity(sheetSize, scene)));
  const copyCount = Math.max(1, Math.floor(capacity / scenes.length));
  return imposeScenes(sheetSize, repeatScenes(scenes, copyCount));
}

export function repeatScenes(scenes: readonly Scene[], copyCount: number): Scene[] {
  return Array.from({ length: copyCount }, () => scenes).flat();
}

function countUprightPieces(sheetSize: Size, { width, height }: Size): number {
  const columnCount = Math.floor((sheetSize.width + FIT_TOLERANCE_MM) / width);
  return columnCount * Math.floor((sheetSize.height + FIT_TOLERANCE_MM) / height);
}

function shouldRotate(sheetSize: Size, pieceSize: Size): boolean {
  const rotatedCount = countUprightPieces(sheetSize, transposeSize(pieceSize));
  return rotatedCount > MIN_ROTATION_GAIN * countUprightPieces(sheetSize, pieceSize);
}

function buildSheet(sheetSize: Size, placements: readonly ScenePlacement[]): Scene {
  const cutLines = placements.flatMap(({ slot: { x, y, width, height } }) => [
    ...(x + width < sheetSize.width - FIT_TOLERANCE_MM
      ? [formatRulePath(x + width, y, 0, height)]
      : []),
    ...(y + height < sheetSize.height - FIT_TOLERANCE_MM
      ? [formatRulePath(x, y + height, width, 0)]
      : []),
  ]);
  const [first] = placements;
  if (first && !first.isRotated && cutLines.length === 0)
    return { ...first.scene, width: sheetSize.width, height: sheetSize.height };
  const sheet = composeScenes(sheetSize, placements);
  if (cutLines.length === 0) return sheet;
  const cutLayer: ShapeLayer = {
    kind: 'shapes',
    key: 'cut-lines',
    shapes: [{ ...buildRules(cutLines), dash: CUT_LINE_DASH_MM }],
  };
  return { ...sheet, layers: [...sheet.layers, cutLayer] };
}
