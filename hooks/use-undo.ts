import { useStores } from './use-app-context';
import { useNotices } from './use-notices';
import { useTranslator } from './use-translator';

/** Returns the editor's undo. It announces an undone calibration, which the canvas hardly shows. */
export function useUndo() {
  const { documentStore } = useStores();
  const { showWarning } = useNotices();
  const { t } = useTranslator();
  const getDocument = () => documentStore.getState().history?.present;

  return () => {
    const before = getDocument();
    documentStore.getState().undo();
    const after = getDocument();
    // Undoing a new edition changes `metresPerPixel` too, but not the ground size.
    if (before?.imageUri === after?.imageUri && before?.metresPerPixel !== after?.metresPerPixel) {
      showWarning(t('calibration.undone'));
    }
  };
}
