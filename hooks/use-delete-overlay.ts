import { getOverlayNameKey } from '@/core/canvas/item-names';
import { createSelection } from '@/core/canvas/outcome';
import { findOverlay } from '@/core/document/queries';
import { deleteOverlay } from '@/core/edits/overlay-edits';

import { useStores } from './use-app-context';
import { useTranslator } from './use-translator';
import { useUndoableEdit } from './use-undoable-edit';

/** Asks for no confirmation, because the notice offers Undo. */
export function useDeleteOverlay() {
  const { documentStore, editorStore } = useStores();
  const { t } = useTranslator();
  const applyUndoableEdit = useUndoableEdit();

  return (overlayId: string) => {
    const { history } = documentStore.getState();
    const overlay = history && findOverlay(history.present, overlayId);
    if (!overlay) return;
    editorStore.getState().updateView({ ...createSelection(null), panel: null });
    applyUndoableEdit(
      (document) => deleteOverlay(document, overlayId),
      t('overlay.deleted', { name: t(getOverlayNameKey(overlay)) }),
    );
  };
}
