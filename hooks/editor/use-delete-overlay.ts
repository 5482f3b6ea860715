import { getOverlayNameKey } from '@/core/canvas/item-names';
import { findOverlay } from '@/core/document/queries';
import { deleteOverlay } from '@/core/edits/overlay-edits';
import { useStores } from '@/hooks/use-app-context';
import { useTranslator } from '@/hooks/use-translator';
import { useUndoableEdit } from '@/hooks/use-undoable-edit';
import { getOpenDocument } from '@/store/document-store';

/** Asks for no confirmation, because the notice offers Undo. */
export function useDeleteOverlay() {
  const { documentStore, editorStore } = useStores();
  const { t } = useTranslator();
  const applyUndoableEdit = useUndoableEdit();

  return (overlayId: string) => {
    const overlay = findOverlay(getOpenDocument(documentStore.getState()), overlayId);
    if (!overlay) return;
    editorStore.getState().clearSelection();
    applyUndoableEdit(
      (document) => deleteOverlay(document, overlayId),
      t('overlay.deleted', { name: t(getOverlayNameKey(overlay)) }),
    );
  };
}
