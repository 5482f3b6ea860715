import { getImageBounds } from '@/core/document/image-extent';
import { doesCourseUseControl, findControl, findOverlay } from '@/core/document/queries';
import { addControl } from '@/core/edits/control-edits';
import { getDistance } from '@/core/geometry/point';
import { isPointInRect } from '@/core/geometry/rect';
import type { ControlKind } from '@/types/control';
import type { Point } from '@/types/geometry';

import { isControlTool } from './canvas-model';
import { findHandleAt } from './drags';
import {
  findControlAt,
  findItemAt,
  findLegAt,
  PRECISE_TOUCH_RADIUS,
  TOUCH_RADIUS,
  type CanvasTouch,
} from './hit-test';
import { getItemMovable, type Movable } from './movables';
import {
  createSymbolOverlay,
  createTextOverlay,
  getDraftShape,
  isAreaTool,
  MIN_POLYGON_VERTEX_COUNT,
} from './new-overlays';
import {
  createSelection,
  getSelectedMovable,
  resolveMove,
  resolveNewArea,
  resolveNewOverlay,
  type EditorContext,
  type EditorOutcome,
} from './outcome';
import { resolveVisitTap } from './visit-taps';

export function resolveTap(context: EditorContext, touch: CanvasTouch): EditorOutcome {
  const { model, view, translator, generateId } = context;
  const { tool } = view;
  if (tool === null) {
    return view.isAddingVisits && model.courseId !== null
      ? resolveAddingTap(context, touch)
      : resolveSelectingTap(context, touch);
  }
  if (isControlTool(tool)) return resolveControlToolTap(context, tool, touch);
  if (isAreaTool(tool)) return resolveAreaToolTap(context, touch);
  if (tool === 'move')
    return resolveMoveToPoint(context, getSelectedMovable(model, view), touch.point);
  if (tool === 'title' || tool === 'descriptionPanel') {
    const control = findControlAt(model, touch, PRECISE_TOUCH_RADIUS);
    if (control) return { view: { ...openControlDetail(control.controlId).view, tool: null } };
    return resolveMoveToPoint(context, getItemMovable(model, { kind: tool }), touch.point);
  }

  const item = findItemAt(model, touch);
  const tappedKind = item?.kind === 'overlay' && findOverlay(model.document, item.overlayId)?.kind;
  if (tappedKind === 'text' || tappedKind === 'symbol') return resolveSelectingTap(context, touch);
  return resolveNewOverlay(
    model,
    tool === 'text'
      ? createTextOverlay(model, generateId(), touch.point, translator.t('overlay.defaultText'))
      : createSymbolOverlay(model, generateId(), touch.point, tool),
  );
}

function openControlDetail(controlId: string): EditorOutcome {
  return {
    view: {
      ...createSelection({ kind: 'control', controlId }),
      panel: { kind: 'controlDetail', controlId },
    },
  };
}

function resolveSelectingTap({ model, view }: EditorContext, touch: CanvasTouch): EditorOutcome {
  const handleHit = findHandleAt(model, view.selection, touch);
  if (handleHit) return { view: { handleIndex: handleHit.index } };
  const item = findItemAt(model, touch);
  // Codes on the master map cannot be moved, so a hit selects their control.
  if (item?.kind === 'control' || (item?.kind === 'number' && model.courseId === null)) {
    return openControlDetail(item.controlId);
  }
  // A list stays open beside the canvas; a panel that edits the previous selection closes.
  const isListOpen = view.panel?.kind === 'controlList' || view.panel?.kind === 'courseControls';
  return { view: { ...createSelection(item), panel: isListOpen ? view.panel : null } };
}

function resolveAddingTap(context: EditorContext, touch: CanvasTouch): EditorOutcome {
  const { model } = context;
  const { course } = model.resolved;
  const hit = findControlAt(model, touch, TOUCH_RADIUS);
  const control = findControl(model.document, hit?.controlId ?? null);
  if (course && control) return resolveVisitTap(context, model.document, course, control);
  return { view: createSelection(findLegAt(model, touch)) };
}

function resolveControlToolTap(
  context: EditorContext,
  kind: ControlKind,
  touch: CanvasTouch,
): EditorOutcome {
  const { document, resolved } = context.model;
  const hit = findControlAt(context.model, touch, PRECISE_TOUCH_RADIUS);
  const control = findControl(document, hit?.controlId ?? null);
  if (!control) return resolveNewControl(context, kind, touch.point);
  return resolved.course && !doesCourseUseControl(resolved.course, control.id)
    ? resolveVisitTap(context, document, resolved.course, control)
    : openControlDetail(control.id);
}

function resolveNewControl(context: EditorContext, kind: ControlKind, point: Point): EditorOutcome {
  const { document, resolved } = context.model;
  if (!isPointInRect(point, getImageBounds(document)))
    return { noticeKey: 'editor.notices.outsideImage' };
  const controlId = context.generateId();
  const edited = addControl(document, controlId, kind, point);
  const control = findControl(edited, controlId);
  const outcome =
    resolved.course && control
      ? resolveVisitTap(context, edited, resolved.course, control)
      : { document: edited };
  const hasNoCode = kind === 'control' && control?.code === null;
  return hasNoCode ? { ...outcome, noticeKey: 'editor.notices.noFreeCode' } : outcome;
}

/** Two taps give a box. A polygon takes one tap per corner and closes on its first corner. */
function resolveAreaToolTap(context: EditorContext, { point, scale }: CanvasTouch): EditorOutcome {
  const { draftPoints } = context.view;
  const [firstPoint] = draftPoints;
  if (!firstPoint) return { view: { ...createSelection(null), panel: null, draftPoints: [point] } };
  const isOnFirstPoint = getDistance(firstPoint, point) * scale <= PRECISE_TOUCH_RADIUS;
  if (getDraftShape(context.view) !== 'polygon') {
    return isOnFirstPoint
      ? { view: { draftPoints: [] } }
      : resolveNewArea(context, [firstPoint, point]);
  }
  const canClose = draftPoints.length >= MIN_POLYGON_VERTEX_COUNT;
  if (canClose && getDistance(firstPoint, point) * scale <= TOUCH_RADIUS) {
    return resolveNewArea(context, draftPoints);
  }
  return isOnFirstPoint ? {} : { view: { draftPoints: [...draftPoints, point] } };
}

function resolveMoveToPoint(
  { model }: EditorContext,
  movable: Movable | null,
  destination: Point,
): EditorOutcome {
  if (!movable) return { view: { tool: null } };
  const { x, y } = movable.preview.point;
  const outcome = resolveMove(model, movable, { x: destination.x - x, y: destination.y - y });
  return { ...outcome, view: { tool: null } };
}
