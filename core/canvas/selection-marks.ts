import { findOverlay } from '@/core/document/queries';
import { getBoundingRect, getRectCentre, getRectCorners } from '@/core/geometry/rect';
import { formatCirclePath, formatPolygonPath, formatPolylinePath } from '@/core/scene/path-data';
import type { CanvasModel, EditorViewState } from '@/types/editor';
import type { Point } from '@/types/geometry';
import type { PageItem } from '@/types/map-page';

import { getHandles } from './handles';
import { getItemMovable } from './movables';

// Everything in this file is in image pixels.

/** View points. */
const HANDLE_RADIUS = 6;
const MIN_RING_RADIUS = 12;

/** Path data for each kind of mark. `scale` is view points per image pixel. */
export function buildSelectionMarks(
  model: CanvasModel,
  view: Pick<EditorViewState, 'selection' | 'handleIndex' | 'draftPoints'>,
  scale: number,
) {
  const { selection, handleIndex, draftPoints } = view;
  const handles = selection ? getHandles(model, selection) : [];
  const handlePoints = handles.map(({ preview }) => preview.point);
  const formatHandles = (points: readonly Point[]) =>
    points.map((point) => formatCirclePath(point, HANDLE_RADIUS / scale)).join('');
  return {
    outline:
      formatPolylinePath(draftPoints) + (selection ? formatOutline(model, selection, scale) : ''),
    guides: selection ? formatPuzzleSource(model, selection) : '',
    handles: formatHandles([...draftPoints, ...handlePoints]),
    selectedHandle: formatHandles(handlePoints.filter((_, index) => index === handleIndex)),
  };
}

function formatOutline(model: CanvasModel, item: PageItem, scale: number): string {
  if (item.kind === 'leg')
    return formatPolylinePath(model.resolved.legs[item.legIndex]?.points ?? []);
  const preview = getItemMovable(model, item)?.preview;
  if (!preview?.outline) return '';
  // When zoomed out, a ring that fits the control would cover it.
  const minRadius = MIN_RING_RADIUS / scale;
  const isBelowMinRadius =
    item.kind === 'control' && getBoundingRect(preview.outline).width < 2 * minRadius;
  return isBelowMinRadius
    ? formatCirclePath(preview.point, minRadius)
    : formatPolygonPath(preview.outline);
}

function formatPuzzleSource({ document }: CanvasModel, item: PageItem): string {
  const overlay = item.kind === 'overlay' ? findOverlay(document, item.overlayId) : null;
  if (overlay?.kind !== 'puzzle') return '';
  const { src, dest } = overlay.puzzle;
  return formatPolygonPath(getRectCorners(src)) + formatPolylinePath([getRectCentre(src), dest]);
}
