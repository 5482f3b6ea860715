import type { Point, Rect, Size } from '@/types/geometry';

export const RECT_ANCHORS = [
  'topLeft',
  'topCentre',
  'topRight',
  'bottomLeft',
  'bottomRight',
] as const;
export type RectAnchor = (typeof RECT_ANCHORS)[number];

export const ANCHOR_FRACTIONS: Record<RectAnchor, Point> = {
  topLeft: { x: 0, y: 0 },
  topCentre: { x: 0.5, y: 0 },
  topRight: { x: 1, y: 0 },
  bottomLeft: { x: 0, y: 1 },
  bottomRight: { x: 1, y: 1 },
};

/** The top-left corner of a box of `size` that is aligned to `anchor` inside `area`. */
export function getAnchoredPosition(anchor: RectAnchor, size: Size, area: Rect): Point {
  const fraction = ANCHOR_FRACTIONS[anchor];
  return {
    x: area.x + (area.width - size.width) * fraction.x,
    y: area.y + (area.height - size.height) * fraction.y,
  };
}
