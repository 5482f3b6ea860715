import { applyChanges, mapPreservingIdentity, updateEntity } from '@/core/immutable';
import type { Punch } from '@/types/control';
import type { MapDocument } from '@/types/document';

/** The user's own punches come before the presets. */
export function addPunch(document: MapDocument, fields: Omit<Punch, 'mapId'>): MapDocument {
  return { ...document, punches: [{ ...fields, mapId: document.id }, ...document.punches] };
}

export function updatePunch(
  document: MapDocument,
  punchId: string,
  changes: Partial<Punch>,
): MapDocument {
  return applyChanges(document, { punches: updateEntity(document.punches, punchId, changes) });
}

/** The controls that used the punch are left without one. */
export function deletePunch(document: MapDocument, punchId: string): MapDocument {
  return {
    ...document,
    punches: document.punches.filter((punch) => punch.id !== punchId),
    controls: mapPreservingIdentity(document.controls, (control) =>
      control.punchId === punchId ? { ...control, punchId: null } : control,
    ),
  };
}
