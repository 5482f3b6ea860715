import { createStore } from 'zustand/vanilla';

import { assertValidDocument } from '@/core/document/validation';
import {
  createHistory,
  recordEdit,
  redoEdit,
  undoEdit,
  type EditHistory,
} from '@/core/edits/history';
import { updateSavedFrames } from '@/core/page/saved-frames';
import type { PlatformServices } from '@/services/ports';
import type { DocumentEdit, MapDocument } from '@/types/document';

export interface DocumentState {
  /** Null until a map is opened. `history.present` is the open document. */
  history: EditHistory | null;
  /** The validation error of the latest rejected edit; initially null. */
  editError: unknown;
  /** Replaces the open document and clears the undo history. */
  loadDocument: (document: MapDocument | null) => void;
  /**
   * Returns whether the document changed. Consecutive edits with the same `mergeKey`, such as the
   * nudges of one control, form one undo step. An edit that fails the file's schema is rejected,
   * because it would block every later save.
   */
  applyEdit: (edit: DocumentEdit, mergeKey?: string) => boolean;
  /** Stores page hashes by course id, without an undo step or a new edit date. */
  recordExport: (pageHashes: Record<string, string>) => void;
  undoLastEdit: () => void;
  redoLastEdit: () => void;
}

export function getOpenDocument({ history }: DocumentState): MapDocument {
  if (!history) throw new Error('No document is open: history is null');
  return history.present;
}

export function createDocumentStore(services: Pick<PlatformServices, 'getCurrentDate'>) {
  return createStore<DocumentState>((set, get) => {
    const updateHistory = (transform: (history: EditHistory) => EditHistory) => {
      const { history } = get();
      const next = history && transform(history);
      if (!next || next === history) return false;
      const updatedAt = services.getCurrentDate().toISOString();
      set({ history: { ...next, present: { ...next.present, updatedAt } } });
      return true;
    };

    return {
      history: null,
      editError: null,
      loadDocument: (document) => set({ history: document && createHistory(document) }),
      applyEdit: (edit, mergeKey) =>
        updateHistory((history) => {
          const edited = edit(history.present);
          if (edited === history.present) return history;
          try {
            assertValidDocument(edited);
          } catch (editError) {
            set({ editError });
            return history;
          }
          return recordEdit(history, updateSavedFrames(history.present, edited), mergeKey);
        }),
      recordExport: (pageHashes) => {
        const { history } = get();
        if (!history) return;
        const exportedPageHashes = { ...history.present.exportedPageHashes, ...pageHashes };
        set({ history: { ...history, present: { ...history.present, exportedPageHashes } } });
      },
      undoLastEdit: () => updateHistory(undoEdit),
      redoLastEdit: () => updateHistory(redoEdit),
    };
  });
}
