import { clampNumber } from '@/core/numbers';
import type { Viewport } from '@/types/canvas';
import type { Matrix, Point, Rect, Size } from '@/types/geometry';

// Functions marked 'worklet' also run on the UI thread, so they call only other worklets.

export interface ViewportLimits {
  viewSize: Size;
  contentRect: Rect;
  minScale: number;
  maxScale: number;
}

const FIT_PADDING = 12;
/** Points of content that stay in view however far the user pans. */
const MIN_VISIBLE_LENGTH = 64;

export function convertToViewPoint({ x, y, scale }: Viewport, point: Point): Point {
  'worklet';
  return { x: point.x * scale + x, y: point.y * scale + y };
}

/** The view position of `point` after a drag by `offset`. Both are in content coordinates. */
export function getDraggedViewPoint(viewport: Viewport, point: Point, offset: Point): Point {
  'worklet';
  return convertToViewPoint(viewport, { x: point.x + offset.x, y: point.y + offset.y });
}

export function convertToContentPoint({ x, y, scale }: Viewport, point: Point): Point {
  'worklet';
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export function convertToViewRect(viewport: Viewport, rect: Rect): Rect {
  const { scale } = viewport;
  return {
    ...convertToViewPoint(viewport, rect),
    width: rect.width * scale,
    height: rect.height * scale,
  };
}

export function getViewportMatrix({ x, y, scale }: Viewport): Matrix {
  return [scale, 0, 0, scale, x, y];
}

export function fitViewport(rect: Rect, viewSize: Size): Viewport {
  const scale = Math.min(
    Math.max(viewSize.width - 2 * FIT_PADDING, 1) / rect.width,
    Math.max(viewSize.height - 2 * FIT_PADDING, 1) / rect.height,
  );
  return {
    scale,
    x: (viewSize.width - rect.width * scale) / 2 - rect.x * scale,
    y: (viewSize.height - rect.height * scale) / 2 - rect.y * scale,
  };
}

/** The shortest translation that puts `rect` inside `area`, or over it when it is too large. */
export function getRevealOffset(rect: Rect, area: Rect): Point {
  const getAxisOffset = (axis: 'x' | 'y', extent: 'width' | 'height') => {
    const toAlignStarts = area[axis] - rect[axis];
    const toAlignEnds = toAlignStarts + area[extent] - rect[extent];
    if (rect[extent] <= area[extent]) return clampNumber(0, toAlignStarts, toAlignEnds);
    const isOverlapping = toAlignStarts > -area[extent] && toAlignStarts < rect[extent];
    return isOverlapping ? 0 : clampNumber(0, toAlignEnds, toAlignStarts);
  };
  return { x: getAxisOffset('x', 'width'), y: getAxisOffset('y', 'height') };
}

function clampOffset(offset: number, start: number, length: number, viewLength: number): number {
  'worklet';
  const margin = Math.min(MIN_VISIBLE_LENGTH, length, viewLength);
  return Math.min(Math.max(offset, margin - start - length), viewLength - margin - start);
}

/** Zooms by `zoomFactor` and brings the content under view point `from` to view point `to`. */
export function moveViewport(
  viewport: Viewport,
  from: Point,
  to: Point,
  zoomFactor: number,
  { viewSize, contentRect, minScale, maxScale }: ViewportLimits,
): Viewport {
  'worklet';
  const scale = Math.min(Math.max(viewport.scale * zoomFactor, minScale), maxScale);
  const anchor = convertToContentPoint(viewport, from);
  const { x, y, width, height } = contentRect;
  return {
    scale,
    x: clampOffset(to.x - anchor.x * scale, x * scale, width * scale, viewSize.width),
    y: clampOffset(to.y - anchor.y * scale, y * scale, height * scale, viewSize.height),
  };
}

/** The midpoint of the first two touches and their distance, which is 0 for one touch. */
function measureTouches(touches: readonly Point[]): { centre: Point; span: number } {
  'worklet';
  const first = touches[0] ?? { x: 0, y: 0 };
  const second = touches[1] ?? first;
  return {
    centre: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    span: Math.hypot(second.x - first.x, second.y - first.y),
  };
}

/** Keeps the content under each touch. Both lists must hold the same pointers in order. */
export function followTouches(
  viewport: Viewport,
  previousTouches: readonly Point[],
  touches: readonly Point[],
  limits: ViewportLimits,
): Viewport {
  'worklet';
  const from = measureTouches(previousTouches);
  const to = measureTouches(touches);
  const zoomFactor = from.span > 0 && to.span > 0 ? to.span / from.span : 1;
  return moveViewport(viewport, from.centre, to.centre, zoomFactor, limits);
}
