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
    if (!documentStore.getState().applyEdit(edit)) return showSuccess(message);
    const snapshot = getLatestSnapshot();
    // The notice can outlive the edit's turn as the latest one, and must not undo a later edit.
    const undoIfLatest = () => {
      if (getLatestSnapshot() === snapshot) documentStore.getState().undo();
    };
    showSuccess(message, { label: t('common.undo'), onPress: undoIfLatest });
  };
}
