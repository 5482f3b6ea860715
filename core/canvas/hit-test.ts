import { findMinItem } from '@/core/collections';
import { findOverlay } from '@/core/document/queries';
import { transformPoint } from '@/core/geometry/matrix';
import { getDistance } from '@/core/geometry/point';
import { getDistanceToOutline, isPointInPolygon } from '@/core/geometry/polygon';
import { getDistanceToPolyline } from '@/core/geometry/polyline';
import { getBoundingRect, getDistanceToRect } from '@/core/geometry/rect';
import type { CanvasModel } from '@/types/editor';
import type { Point, Rect } from '@/types/geometry';
import type { PageItem } from '@/types/map-page';
import type { Overlay } from '@/types/overlay';

import { getOutOfUseControls } from './canvas-model';

export interface CanvasTouch {
  /** Image pixels. */
  point: Point;
  /** View points per image pixel. */
  scale: number;
}

/** View points: half of the minimum touch target. */
export const TOUCH_RADIUS = 22;
/** View points. Smaller than `TOUCH_RADIUS`, so that a control can be placed beside another. */
export const PRECISE_TOUCH_RADIUS = 10;

/** The control whose symbol contains the touch, or whose centre is within `touchRadius` points. */
export function findControlAt(
  model: CanvasModel,
  touch: CanvasTouch,
  touchRadius: number,
): Extract<PageItem, { kind: 'control' }> | null {
  const { point, tolerance } = convertToPaperTouch(model, touch, touchRadius);
  const outOfUseRegions = getOutOfUseControls(model).map((control) => ({
    controlId: control.id,
    centre: transformPoint(model.page.frame.imageToPaper, control),
    radius: model.resolved.layout.circleMm / 2,
  }));
  const regions = [...outOfUseRegions, ...model.page.regions.controls].filter(
    ({ centre, radius }) => getDistance(point, centre) <= Math.max(radius, tolerance),
  );
  const region = findMinItem(regions, ({ centre }) => getDistance(point, centre));
  return region && { kind: 'control', controlId: region.controlId };
}

export function findLegAt(model: CanvasModel, touch: CanvasTouch): PageItem | null {
  const { point, tolerance } = convertToPaperTouch(model, touch, PRECISE_TOUCH_RADIUS);
  const region = findMinItem(
    model.page.regions.legs,
    ({ points }) => getDistanceToPolyline(point, points),
    tolerance,
  );
  return region && { kind: 'leg', legIndex: region.legIndex };
}

/** Direct hits take precedence over hits within tolerance, and small items over areas. */
export function findItemAt(model: CanvasModel, touch: CanvasTouch): PageItem | null {
  return (
    findControlAt(model, touch, 0) ??
    findLabelAt(model, touch, 0) ??
    findControlAt(model, touch, TOUCH_RADIUS) ??
    findLegAt(model, touch) ??
    findLabelAt(model, touch, PRECISE_TOUCH_RADIUS) ??
    findAreaAt(model, touch, ['puzzle']) ??
    findAreaAt(model, touch, ['outOfBounds', 'mask'])
  );
}

/** Numbers, text boxes, point symbols, the title and the description panel. */
function findLabelAt(model: CanvasModel, touch: CanvasTouch, touchRadius: number): PageItem | null {
  const { point, tolerance } = convertToPaperTouch(model, touch, touchRadius);
  const { numbers, title, descriptionPanel } = model.page.regions;
  const labels: { item: PageItem; bounds: Rect }[] = [];
  for (const { overlayId, outline } of getOverlayRegions(model, ['text', 'symbol'])) {
    labels.push({ item: { kind: 'overlay', overlayId }, bounds: getBoundingRect(outline) });
  }
  const getLabelDistance = ({ bounds }: { bounds: Rect }) => getDistanceToRect(point, bounds);
  const number = findMinItem(numbers, getLabelDistance, tolerance);
  if (number) {
    labels.push({ item: { kind: 'number', controlId: number.controlId }, bounds: number.bounds });
  }
  if (title) labels.push({ item: { kind: 'title' }, bounds: title });
  if (descriptionPanel)
    labels.push({ item: { kind: 'descriptionPanel' }, bounds: descriptionPanel });
  return findMinItem(labels, getLabelDistance, tolerance)?.item ?? null;
}

/** Of several areas under the touch, the smallest: it could not be reached otherwise. */
function findAreaAt(
  model: CanvasModel,
  touch: CanvasTouch,
  kinds: Overlay['kind'][],
): PageItem | null {
  const { point, tolerance } = convertToPaperTouch(model, touch, PRECISE_TOUCH_RADIUS);
  const regions = getOverlayRegions(model, kinds).filter(
    ({ outline }) =>
      isPointInPolygon(point, outline) || getDistanceToOutline(point, outline) <= tolerance,
  );
  const region = findMinItem(regions, ({ outline }) => {
    const { width, height } = getBoundingRect(outline);
    return width * height;
  });
  return region && { kind: 'overlay', overlayId: region.overlayId };
}

function getOverlayRegions({ document, page }: CanvasModel, kinds: Overlay['kind'][]) {
  return page.regions.overlays.filter(({ overlayId }) => {
    const overlay = findOverlay(document, overlayId);
    return overlay !== null && kinds.includes(overlay.kind);
  });
}

/** Page regions are in paper millimetres. */
function convertToPaperTouch(
  { page: { frame } }: CanvasModel,
  touch: CanvasTouch,
  touchRadius: number,
) {
  return {
    point: transformPoint(frame.imageToPaper, touch.point),
    tolerance: (touchRadius / touch.scale) * frame.mmPerPixel,
  };
}
