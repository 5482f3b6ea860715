import { normaliseDegrees } from '@/core/geometry/angle';
import { transformPoint } from '@/core/geometry/matrix';
import { getGeometryOutline } from '@/core/geometry/polygon';
import { getBoundingRect, getRectCorners } from '@/core/geometry/rect';
import { getSimilarityRotation } from '@/core/geometry/similarity';
import type { Matrix, Point } from '@/types/geometry';
import type { Overlay, OverlayGeometry, PuzzleSettings } from '@/types/overlay';

/** A rectangle or ellipse keeps its shape when a rotation displaces no corner by more than this. */
const MAX_SKEW_PIXELS = 1;

/** Like `transformPoint`, but keeps every other field of `item`. */
export function transformPosition<Item extends Point>(item: Item, transform: Matrix): Item {
  return { ...item, ...transformPoint(transform, item) };
}

export function transformPositions<Item extends Point>(items: Item[], transform: Matrix): Item[] {
  return items.map((item) => transformPosition(item, transform));
}

/** `transform` is a similarity. */
export function transformOverlay(overlay: Overlay, transform: Matrix): Overlay {
  const geometry = transformGeometry(overlay.geometry, transform);
  if (overlay.kind === 'puzzle') {
    return { ...overlay, geometry, puzzle: transformPuzzle(overlay.puzzle, transform) };
  }
  // A crossing is aligned with the ground; text and the other symbols stay upright on the page.
  if (overlay.kind === 'symbol' && overlay.symbol === 'optionalCrossing') {
    const rotation = normaliseDegrees(overlay.rotation + getSimilarityRotation(transform));
    return { ...overlay, geometry, rotation };
  }
  return { ...overlay, geometry };
}

/** Rectangles and ellipses are axis-aligned, so an oblique rotation makes them polygons. */
function transformGeometry(geometry: OverlayGeometry, transform: Matrix): OverlayGeometry {
  const isAxisAligned = geometry.shape === 'rectangle' || geometry.shape === 'ellipse';
  const { width, height } = getBoundingRect(geometry.points);
  // At every multiple of 90°, one of these two coefficients is zero.
  const [a, b] = transform;
  const skewPixels = Math.min(Math.abs(a), Math.abs(b)) * Math.max(width, height);
  if (isAxisAligned && skewPixels > MAX_SKEW_PIXELS) {
    const points = transformPositions(getGeometryOutline(geometry), transform);
    return { ...geometry, shape: 'polygon', points };
  }
  return { ...geometry, points: transformPositions(geometry.points, transform) };
}

function transformPuzzle(puzzle: PuzzleSettings, transform: Matrix): PuzzleSettings {
  // `src` cannot be a polygon, so it grows to contain all the ground that it showed before.
  const sourceBounds = getBoundingRect(transformPositions(getRectCorners(puzzle.src), transform));
  // A single mirror reverses the image's rotation inside the piece, which twice the angle corrects.
  const isMirrored = puzzle.mirrorH !== puzzle.mirrorV;
  const correction = isMirrored ? 2 * getSimilarityRotation(transform) : 0;
  return {
    ...puzzle,
    src: { ...puzzle.src, ...sourceBounds },
    dest: transformPosition(puzzle.dest, transform),
    rotation: normaliseDegrees(puzzle.rotation + correction),
  };
}
