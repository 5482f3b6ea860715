import type { DocumentEdit } from '@/types/document';

import { useStores } from './use-app-context';
import { useNotices } from './use-notices';
import { useTranslator } from './use-translator';

/** Returns a function that applies an edit and announces it with an Undo action. */
export function useUndoableEdit() {
  const { documentStore } = useStores();
  const { showSuccess } = useNotices();
  const { t } = useTranslator();
  const getLatestSnapshot = () => documentStore.getState().history?.past.at(-1);

  return (edit: DocumentEdit, message: string) => {
    const { applyEdit, editError: previousError } = documentStore.getState();
    const hasChanged = applyEdit(edit);
    const isRejected = documentStore.getState().editError !== previousError;
    if (isRejected) return;
    if (!hasChanged) return showSuccess(message);

    const snapshot = getLatestSnapshot();
    // The notice can still be visible after a later edit, which it must not undo.
    const undoEditIfLatest = () => {
      if (getLatestSnapshot() === snapshot) documentStore.getState().undoLastEdit();
    };
    showSuccess(message, { label: t('common.undo'), onPress: undoEditIfLatest });
  };
}
