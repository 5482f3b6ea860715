import { findMinItem } from '@/core/collections';
import { doesCourseUseControl, findOverlay } from '@/core/document/queries';
import { addOffset, getDistance } from '@/core/geometry/point';
import { isPointInPolygon } from '@/core/geometry/polygon';
import type { DragPreview } from '@/types/canvas';
import type { CanvasModel, EditorViewState } from '@/types/editor';
import type { Point } from '@/types/geometry';
import type { PageItem } from '@/types/map-page';

import { getHandles, getNewVertexHandle, type Handle } from './handles';
import { findItemAt, TOUCH_RADIUS, type CanvasTouch } from './hit-test';
import { getItemMovable, type Movable } from './movables';
import { getDraftShape, isAreaTool } from './new-overlays';
import { createSelection, resolveNewArea, type EditorContext, type EditorOutcome } from './outcome';

interface EditorDrag {
  preview: DragPreview;
  resolveDrop: (offset: Point) => EditorOutcome;
}

/** The item at the touch point, with the selection that results from moving it. */
interface DragTarget {
  movable: Movable;
  view: Partial<EditorViewState>;
}

/** What a drag that starts at `touch` does. Null means that it pans. */
export function findEditorDrag(context: EditorContext, touch: CanvasTouch): EditorDrag | null {
  const target = context.model.document.locked ? null : findDragTarget(context, touch);
  if (target) {
    return {
      preview: target.movable.preview,
      resolveDrop: (offset) => ({
        document: target.movable.moveByOffset(offset),
        view: target.view,
      }),
    };
  }
  const shape = getDraftShape(context.view);
  if (!isAreaTool(context.view.tool) || shape === 'polygon') return null;
  const { point } = touch;
  return {
    preview: { point, box: { corner: point, shape }, isMagnified: true },
    resolveDrop: (offset) => resolveNewArea(context, [point, addOffset(point, offset)]),
  };
}

/** Explains why a drag that started on an item pans instead. */
export function resolvePanStart(context: EditorContext, touch: CanvasTouch): EditorOutcome {
  const isRefused = context.model.document.locked && findDragTarget(context, touch) !== null;
  return isRefused ? { noticeKey: 'editor.notices.locked' } : {};
}

export function findHandleAt(
  model: CanvasModel,
  selection: PageItem | null,
  { point, scale }: CanvasTouch,
): { handle: Handle; index: number } | null {
  if (!selection) return null;
  const handles = getHandles(model, selection);
  // The handles of a small shape would otherwise cover all of it, leaving nothing to move it by.
  const centre = getItemMovable(model, selection)?.preview.point;
  const maxDistance = Math.min(
    TOUCH_RADIUS / scale,
    centre ? getDistance(centre, point) : Infinity,
  );
  const handle = findMinItem(
    handles,
    ({ preview }) => getDistance(preview.point, point),
    maxDistance,
  );
  return handle && { handle, index: handles.indexOf(handle) };
}

function findDragTarget(context: EditorContext, touch: CanvasTouch): DragTarget | null {
  const { model, view } = context;
  const handleHit = findHandleAt(model, view.selection, touch);
  if (handleHit) return { movable: handleHit.handle, view: { handleIndex: handleHit.index } };

  // With an area tool or the frame, a drag must be able to start on top of other items.
  const isExclusive = isAreaTool(view.tool) || view.selection?.kind === 'frame';
  const item = isExclusive ? null : findItemAt(model, touch);
  const itemTarget = item && getItemDragTarget(context, item, touch.point);
  if (itemTarget) return itemTarget;

  const movable = view.selection && getItemMovable(model, view.selection);
  const isOnSelection = movable && isPointInPolygon(touch.point, movable.preview.outline ?? []);
  return isOnSelection ? { movable, view: { handleIndex: null } } : null;
}

function getItemDragTarget(
  { model, view }: EditorContext,
  item: PageItem,
  point: Point,
): DragTarget | null {
  if (item.kind === 'leg') {
    const isSelected = view.selection?.kind === 'leg' && view.selection.legIndex === item.legIndex;
    const handle = isSelected ? getNewVertexHandle(model, item, point) : null;
    return handle && { movable: handle, view: { handleIndex: null } };
  }
  const movable = isDraggableUnselected(model, item) ? getItemMovable(model, item) : null;
  return movable && { movable, view: createSelection(item) };
}

/** Areas are large, so dragging them unselected would leave nowhere to pan from. */
function isDraggableUnselected({ document, resolved }: CanvasModel, item: PageItem): boolean {
  if (item.kind === 'control') {
    return !resolved.course || doesCourseUseControl(resolved.course, item.controlId);
  }
  if (item.kind !== 'overlay') return true;
  const kind = findOverlay(document, item.overlayId)?.kind;
  return kind === 'text' || kind === 'symbol';
}
