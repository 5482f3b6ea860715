import { findControl, findOverlay } from '@/core/document/queries';
import { moveControl } from '@/core/edits/control-edits';
import { updateCourse } from '@/core/edits/course-edits';
import { updateLayout, updatePageSetup } from '@/core/edits/layout-edits';
import { setOverlayPoints, updatePuzzle } from '@/core/edits/overlay-edits';
import { addOffset, translatePoint } from '@/core/geometry/point';
import { getGeometryOutline } from '@/core/geometry/polygon';
import { getBoundingRect, getRectCentre, getRectCorners, inflateRect } from '@/core/geometry/rect';
import type { DragPreview } from '@/types/canvas';
import type { MapDocument } from '@/types/document';
import type { CanvasModel } from '@/types/editor';
import type { Point, Rect } from '@/types/geometry';
import type { PageItem } from '@/types/map-page';

import { getCircleRadius, convertToImagePoint } from './canvas-model';

/** Anything that a drag, a nudge or the move tool can move. All coordinates are image pixels. */
export interface Movable {
  preview: DragPreview;
  /** Returns the model's document with the move applied. */
  moveByOffset: (offset: Point) => MapDocument;
}

/** Clears the start triangle, whose corners reach 1.35 radii. */
const CONTROL_OUTLINE_RADII = 1.6;
const LABEL_OUTLINE_MARGIN_MM = 1;

/** Null when `item` is no longer on the page, or is a leg, which moves only through its handles. */
export function getItemMovable(model: CanvasModel, item: PageItem): Movable | null {
  const { regions } = model.page;
  switch (item.kind) {
    case 'control':
      return getControlMovable(model, item.controlId);
    case 'number':
      return getNumberMovable(model, item.controlId);
    case 'overlay':
      return getOverlayMovable(model, item.overlayId);
    case 'title':
      return regions.title && getLayoutMovable(model, regions.title, 'titlePos');
    case 'descriptionPanel':
      return (
        regions.descriptionPanel &&
        getLayoutMovable(model, regions.descriptionPanel, 'descPanelPos')
      );
    case 'frame':
      return getFrameMovable(model);
    case 'leg':
      return null;
  }
}

function getControlMovable(model: CanvasModel, controlId: string): Movable | null {
  const control = findControl(model.document, controlId);
  if (!control) return null;
  const point = { x: control.x, y: control.y };
  const radius = getCircleRadius(model) * CONTROL_OUTLINE_RADII;
  const corners = [translatePoint(point, -radius, -radius), translatePoint(point, radius, radius)];
  const anchors = model.resolved.legs.flatMap(({ from, to, points }) => {
    if (from.id === controlId) return points.slice(1, 2);
    return to.id === controlId ? points.slice(-2, -1) : [];
  });
  return {
    preview: {
      point,
      anchors,
      outline: getGeometryOutline({ shape: 'ellipse', points: corners }),
      isMagnified: true,
    },
    moveByOffset: (offset) => moveControl(model.document, controlId, addOffset(point, offset)),
  };
}

function getNumberMovable(model: CanvasModel, controlId: string): Movable | null {
  const { document, page } = model;
  const { course, layout } = model.resolved;
  const control = findControl(document, controlId);
  const region = page.regions.numbers.find((number) => number.controlId === controlId);
  if (!course || !control || !region) return null;
  const preview = getLabelPreview(model, region.bounds);
  // Positions left over from an earlier manual layout would make other numbers jump.
  const otherPositions = layout.autoNumbers ? {} : course.manualNumberPos;
  return {
    preview,
    moveByOffset: (offset) => {
      const dx = (preview.point.x + offset.x - control.x) * page.frame.mmPerPixel;
      const dy = (preview.point.y + offset.y - control.y) * page.frame.mmPerPixel;
      return updateCourse(updateLayout(document, course.id, { autoNumbers: false }), course.id, {
        manualNumberPos: {
          ...otherPositions,
          [controlId]: { ...course.manualNumberPos[controlId], dx, dy },
        },
      });
    },
  };
}

function getOverlayMovable(model: CanvasModel, overlayId: string): Movable | null {
  const { document, page } = model;
  const overlay = findOverlay(document, overlayId);
  const region = page.regions.overlays.find((candidate) => candidate.overlayId === overlayId);
  if (!overlay || !region) return null;
  const outline = region.outline.map((point) => convertToImagePoint(model, point));
  return {
    preview: {
      point: getRectCentre(getBoundingRect(outline)),
      outline,
      isMagnified: overlay.kind === 'symbol',
    },
    moveByOffset: (offset) => {
      if (overlay.kind === 'puzzle') {
        return updatePuzzle(document, overlayId, { dest: addOffset(overlay.puzzle.dest, offset) });
      }
      const points = overlay.geometry.points.map((point) => addOffset(point, offset));
      return setOverlayPoints(document, overlayId, points);
    },
  };
}

function getLayoutMovable(
  model: CanvasModel,
  paperBounds: Rect,
  field: 'titlePos' | 'descPanelPos',
): Movable {
  const { mmPerPixel } = model.page.frame;
  return {
    preview: getLabelPreview(model, paperBounds),
    moveByOffset: ({ x, y }) =>
      updateLayout(model.document, model.courseId, {
        [field]: translatePoint(paperBounds, x * mmPerPixel, y * mmPerPixel),
      }),
  };
}

function getFrameMovable({ document, courseId, page }: CanvasModel): Movable {
  const point = getRectCentre(page.frame.imageRect);
  return {
    preview: { point, outline: getRectCorners(page.frame.imageRect) },
    moveByOffset: (offset) =>
      updatePageSetup(document, courseId, { frameCentre: addOffset(point, offset) }),
  };
}

function getLabelPreview(model: CanvasModel, paperBounds: Rect): DragPreview {
  const corners = getRectCorners(inflateRect(paperBounds, LABEL_OUTLINE_MARGIN_MM));
  return {
    point: convertToImagePoint(model, getRectCentre(paperBounds)),
    outline: corners.map((corner) => convertToImagePoint(model, corner)),
  };
}
