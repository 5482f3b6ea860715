import { MenuSheet, type MenuItem } from '@/components/ui';
import { getPrintFrame } from '@/core/page/print-frame';
import { useStores } from '@/hooks/use-app-context';
import { useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useTranslator } from '@/hooks/use-translator';
import type { EditorViewState } from '@/types/editor';

import { ToolGlyph } from './tool-glyph';

type MenuEntry =
  'outOfBounds' | 'crossing' | 'optionalCrossing' | 'firstAid' | 'water' | 'north' | 'frame';

export function MoreToolsMenu({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslator();
  const { editorStore } = useStores();
  const courseId = useEditorStore((state) => state.activeCourseId);
  const imageFits = useDocumentValue((document) => getPrintFrame(document, courseId).imageFits);

  const createItem = (entry: MenuEntry, view: Partial<EditorViewState>): MenuItem => ({
    label: t(`editor.tools.${entry}`),
    leading: <ToolGlyph name={entry} />,
    onPress: () => {
      const { armTool, updateView } = editorStore.getState();
      armTool(null);
      updateView(view);
    },
  });

  const symbolItems = [
    createItem('outOfBounds', { tool: 'outOfBounds' }),
    {
      ...createItem('crossing', { tool: 'crossing' }),
      description: t('editor.tools.crossingDescription'),
    },
    {
      ...createItem('optionalCrossing', { tool: 'optionalCrossing' }),
      description: t('editor.tools.optionalCrossingDescription'),
    },
    createItem('firstAid', { tool: 'firstAid' }),
    createItem('water', { tool: 'water' }),
  ];
  const pageItems = [
    createItem('north', { panel: { kind: 'north' } }),
    {
      ...createItem('frame', { selection: { kind: 'frame' } }),
      description: imageFits ? t('editor.tools.frameFits') : undefined,
      disabled: imageFits,
    },
  ];

  return (
    <MenuSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('editor.tools.moreTitle')}
      sections={[{ items: symbolItems }, { items: pageItems }]}
    />
  );
}
