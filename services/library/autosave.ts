import { createTaskQueue } from '@/services/task-queue';
import type { MapDocument } from '@/types/document';

/** Counted from the first unsaved edit, so that continuous editing cannot postpone the save. */
const SAVE_DELAY_MS = 400;

/**
 * Holds each edited document in memory until it is saved, even after another map is opened.
 * `onFlushed` receives the error of a failed save, or null when everything is saved.
 */
export function createAutosave(
  saveDocument: (document: MapDocument) => Promise<void>,
  onFlushed: (error: unknown) => void,
) {
  const unsavedDocuments = new Map<string, MapDocument>();
  const enqueueTask = createTaskQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function saveAllDocuments() {
    let lastError: unknown = null;
    for (const [mapId, document] of unsavedDocuments) {
      try {
        await saveDocument(document);
        if (unsavedDocuments.get(mapId) === document) unsavedDocuments.delete(mapId);
      } catch (error) {
        lastError = error;
      }
    }
    onFlushed(lastError);
  }

  function flushSaves(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    return enqueueTask(saveAllDocuments);
  }

  return {
    flushSaves,
    /** No autosave starts until `task` ends, so none can overwrite what it writes. */
    runExclusively: enqueueTask,
    scheduleSave(document: MapDocument): void {
      unsavedDocuments.set(document.id, document);
      timer ??= setTimeout(flushSaves, SAVE_DELAY_MS);
    },
    findUnsavedDocument: (mapId: string) => unsavedDocuments.get(mapId) ?? null,
    discardUnsavedDocument: (mapId: string) => void unsavedDocuments.delete(mapId),
  };
}
