import { getOverlayNameKey } from '@/core/canvas/item-names';
import { createSelection } from '@/core/canvas/outcome';
import { deleteOverlay, findOverlay } from '@/core/edits/overlay-edits';

import { useStores } from './use-app-context';
import { useNotices } from './use-notices';
import { useTranslator } from './use-translator';

/** Asks for no confirmation, because Undo is one tap away in the top bar. */
export function useDeleteOverlay() {
  const { documentStore, editorStore } = useStores();
  const { t } = useTranslator();
  const { showInfo } = useNotices();

  return (overlayId: string) => {
    const { history, applyEdit } = documentStore.getState();
    const overlay = history && findOverlay(history.present, overlayId);
    if (!overlay) return;
    applyEdit((document) => deleteOverlay(document, overlayId));
    editorStore.getState().updateView({ ...createSelection(null), panel: null });
    showInfo(t('overlay.deleted', { name: t(getOverlayNameKey(overlay)) }));
  };
}
