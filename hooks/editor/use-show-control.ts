import { useStores } from '@/hooks/use-app-context';
import type { Control } from '@/types/control';

/** Selects a control in the editor and centres the canvas on it. */
export function useShowControl() {
  const { editorStore } = useStores();
  return (control: Control, { opensDetail }: { opensDetail: boolean }) => {
    const { selectItem, setPanel, focusOnPoint } = editorStore.getState();
    selectItem({ kind: 'control', controlId: control.id });
    setPanel(opensDetail ? { kind: 'controlDetail', controlId: control.id } : null);
    focusOnPoint(control);
  };
}
