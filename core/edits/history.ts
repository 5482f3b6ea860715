import { applyChanges } from '@/core/immutable';
import type { MapDocument } from '@/types/document';

/** Bounds memory use. Snapshots share all unchanged objects, so each one is small. */
const MAX_UNDO_STEP_COUNT = 200;

export interface EditHistory {
  past: MapDocument[];
  present: MapDocument;
  future: MapDocument[];
  /** The `mergeKey` of the latest edit. */
  mergeKey: string | null;
}

export function createHistory(present: MapDocument): EditHistory {
  return { past: [], present, future: [], mergeKey: null };
}

/** Consecutive edits with the same non-null `mergeKey` form one undo step. */
export function recordEdit(
  history: EditHistory,
  present: MapDocument,
  mergeKey: string | null = null,
): EditHistory {
  const isMerged = mergeKey !== null && mergeKey === history.mergeKey;
  const past = isMerged
    ? history.past
    : [...history.past, createSnapshot(history.present)].slice(-MAX_UNDO_STEP_COUNT);
  return { past, present, future: [], mergeKey };
}

/** Repeated steps of one numeric setting share a merge key; any other change has none. */
export function getSettingMergeKey(ownerId: string, changes: object): string | undefined {
  const [key, ...otherKeys] = Object.keys(changes);
  const isNumericStep = otherKeys.length === 0 && typeof Object.values(changes)[0] === 'number';
  return isNumericStep ? `${ownerId}/${key}` : undefined;
}

export function undoEdit(history: EditHistory): EditHistory {
  const { past, present, future } = history;
  const snapshot = past.at(-1);
  if (!snapshot) return history;
  return {
    past: past.slice(0, -1),
    present: restoreSnapshot(snapshot, present),
    future: [createSnapshot(present), ...future],
    mergeKey: null,
  };
}

export function redoEdit(history: EditHistory): EditHistory {
  const { past, present } = history;
  const [snapshot, ...future] = history.future;
  if (!snapshot) return history;
  return {
    past: [...past, createSnapshot(present)],
    present: restoreSnapshot(snapshot, present),
    future,
    mergeKey: null,
  };
}

/** Derived values are cached by a document's identity, and the history must not retain them. */
function createSnapshot(document: MapDocument): MapDocument {
  return { ...document };
}

/** An export cannot be undone, so its record is carried over. */
function restoreSnapshot(snapshot: MapDocument, { exportedPageHashes }: MapDocument): MapDocument {
  return applyChanges(snapshot, { exportedPageHashes });
}
