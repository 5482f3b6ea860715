import { findOverlay } from '@/core/document/queries';
import { applyChanges, mergeChanges, updateEntity } from '@/core/immutable';
import type { MapDocument } from '@/types/document';
import type { Overlay, OverlayGeometry, PuzzleSettings } from '@/types/overlay';

export function addOverlay(document: MapDocument, overlay: Overlay): MapDocument {
  return { ...document, overlays: [...document.overlays, overlay] };
}

export function updateOverlay(
  document: MapDocument,
  overlayId: string,
  changes: Partial<Overlay>,
): MapDocument {
  return applyChanges(document, { overlays: updateEntity(document.overlays, overlayId, changes) });
}

export function updatePuzzle(
  document: MapDocument,
  overlayId: string,
  changes: Partial<PuzzleSettings>,
): MapDocument {
  const overlay = findOverlay(document, overlayId);
  if (overlay?.kind !== 'puzzle') return document;
  return updateOverlay(document, overlayId, { puzzle: mergeChanges(overlay.puzzle, changes) });
}

export function setOverlayPoints(
  document: MapDocument,
  overlayId: string,
  points: OverlayGeometry['points'],
): MapDocument {
  const overlay = findOverlay(document, overlayId);
  if (!overlay) return document;
  const { geometry } = overlay;
  // A moved point keeps its unknown fields. Indexes correspond only while the count is the same.
  const mergedPoints =
    points.length === geometry.points.length
      ? points.map((point, index) => ({ ...geometry.points[index], ...point }))
      : points;
  return updateOverlay(document, overlayId, { geometry: { ...geometry, points: mergedPoints } });
}

export function deleteOverlay(document: MapDocument, overlayId: string): MapDocument {
  if (!findOverlay(document, overlayId)) return document;
  return { ...document, overlays: document.overlays.filter(({ id }) => id !== overlayId) };
}
