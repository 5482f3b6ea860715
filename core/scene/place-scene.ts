import { composeMatrices, createTranslation, transformPoints } from '@/core/geometry/matrix';
import {
  createRectFromSize,
  getBoundingRect,
  getRectCentre,
  getRectCorners,
  intersectRects,
} from '@/core/geometry/rect';
import type { Matrix, Rect, Size } from '@/types/geometry';
import type { Scene, SceneLayer, Shape } from '@/types/scene';

/** Anticlockwise, so the top of a rotated scene is at the sheet's left edge. */
const QUARTER_TURN: Matrix = [0, -1, 1, 0, 0, 0];

/** The scene is centred in `slot` and clipped to it. It is never scaled. */
export interface ScenePlacement {
  scene: Scene;
  slot: Rect;
  isRotated?: boolean;
}

export function createShapeScene({ width, height }: Size, shapes: readonly Shape[]): Scene {
  return { width, height, layers: [{ kind: 'shapes', key: 'shapes', shapes }] };
}

export function composeScenes(
  { width, height }: Size,
  placements: readonly ScenePlacement[],
): Scene {
  return { width, height, layers: placements.flatMap(placeLayers) };
}

function placeLayers({ scene, slot, isRotated }: ScenePlacement, index: number): SceneLayer[] {
  const slotCentre = getRectCentre(slot);
  const transform = composeMatrices(
    createTranslation(-scene.width / 2, -scene.height / 2),
    ...(isRotated ? [QUARTER_TURN] : []),
    createTranslation(slotCentre.x, slotCentre.y),
  );
  const sceneRect = createRectFromSize(scene);
  const clip = intersectRects(slot, transformRect(transform, sceneRect));
  return scene.layers.map((layer) => {
    const key = `${index}/${layer.key}`;
    if (layer.kind === 'shapes') {
      return { ...layer, key, shapes: [{ kind: 'group', shapes: layer.shapes, transform, clip }] };
    }
    return {
      ...layer,
      key,
      transform: composeMatrices(layer.transform, transform),
      clip: layer.clip ? intersectRects(clip, transformRect(transform, layer.clip)) : clip,
    };
  });
}

function transformRect(matrix: Matrix, rect: Rect): Rect {
  return getBoundingRect(transformPoints(matrix, getRectCorners(rect)));
}
