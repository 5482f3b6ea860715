import { EditorPanel } from '@/components/ui';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useTranslator } from '@/hooks/use-translator';

import { ControlDetailPanel } from './control-detail-panel';
import { ControlList } from './control-list';

export function ControlPanels() {
  const { t } = useTranslator();
  const isListOpen = useEditorStore(({ panel }) => panel?.kind === 'controlList');
  const setPanel = useEditorStore((state) => state.setPanel);
  return (
    <>
      <EditorPanel
        isOpen={isListOpen}
        onClose={() => setPanel(null)}
        title={t('control.list.title')}
        isScrollable={false}
      >
        <ControlList />
      </EditorPanel>
      <ControlDetailPanel />
    </>
  );
}
