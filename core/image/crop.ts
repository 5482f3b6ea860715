import type { Edge } from '@/core/geometry/rect-edges';
import type { Rect, Size } from '@/types/geometry';

export const CROP_EDGES = ['left', 'top', 'right', 'bottom'] as const;

/** The fraction of the rotated image that is removed at each edge. */
export type CropMargins = Record<Edge, number>;

export interface Crop {
  /** Clockwise, from 0 to 3. */
  quarterTurns: number;
  margins: CropMargins;
}

export const NO_CROP: Crop = { quarterTurns: 0, margins: { left: 0, top: 0, right: 0, bottom: 0 } };

const MIN_KEPT_FRACTION = 0.05;
const OPPOSITE_EDGES = { left: 'right', top: 'bottom', right: 'left', bottom: 'top' } as const;

export function hasMargins({ margins }: Crop): boolean {
  return CROP_EDGES.some((edge) => margins[edge] > 0);
}

export function doesCropChangeImage(crop: Crop): boolean {
  return crop.quarterTurns !== 0 || hasMargins(crop);
}

export function getRotatedSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** One quarter turn clockwise. The same part of the image stays selected. */
export function rotateCrop({ quarterTurns, margins }: Crop): Crop {
  const { left, top, right, bottom } = margins;
  return {
    quarterTurns: (quarterTurns + 1) % 4,
    margins: { left: bottom, top: left, right: top, bottom: right },
  };
}

export function getMaxMargin(margins: CropMargins, edge: Edge): number {
  'worklet';
  return 1 - MIN_KEPT_FRACTION - margins[OPPOSITE_EDGES[edge]];
}

/** Moves `edges` by `dx` and `dy`, which are fractions of the image's width and height. */
export function moveCropEdges(
  margins: CropMargins,
  edges: readonly Edge[],
  dx: number,
  dy: number,
): CropMargins {
  'worklet';
  // Moving all four edges must keep the size, so the offset stops at the image's border.
  const keepsSize = edges.length === 4;
  const x = keepsSize ? Math.min(Math.max(dx, -margins.left), margins.right) : dx;
  const y = keepsSize ? Math.min(Math.max(dy, -margins.top), margins.bottom) : dy;
  const growth = { left: x, top: y, right: -x, bottom: -y };
  const moved = { ...margins };
  for (const edge of edges) {
    const maxMargin = keepsSize ? 1 : getMaxMargin(margins, edge);
    moved[edge] = Math.max(Math.min(margins[edge] + growth[edge], maxMargin), 0);
  }
  return moved;
}

/** Whole pixels of the rotated image: at least one, and never outside the image. */
export function getCropRect({ quarterTurns, margins }: Crop, imageSize: Size): Rect {
  const { width, height } = getRotatedSize(imageSize, quarterTurns);
  const x = Math.min(Math.round(margins.left * width), width - 1);
  const y = Math.min(Math.round(margins.top * height), height - 1);
  return {
    x,
    y,
    width: Math.max(Math.round((1 - margins.right) * width) - x, 1),
    height: Math.max(Math.round((1 - margins.bottom) * height) - y, 1),
  };
}
