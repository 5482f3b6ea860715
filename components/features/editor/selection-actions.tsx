import { ChoicePill, IconButton } from '@/components/ui';
import { getSelectionActions } from '@/core/canvas/selection-actions';
import { useDeleteOverlay } from '@/hooks/editor/use-delete-overlay';
import { useEditorActions } from '@/hooks/editor/use-editor-actions';
import { useTranslator } from '@/hooks/use-translator';
import type { CanvasModel } from '@/types/editor';
import type { PageItem } from '@/types/map-page';

interface SelectionActionsProps {
  model: CanvasModel;
  selection: PageItem;
  handleIndex: number | null;
}

export function SelectionActions({ model, selection, handleIndex }: SelectionActionsProps) {
  const { t } = useTranslator();
  const { applyOutcome } = useEditorActions();
  const deleteOverlay = useDeleteOverlay();
  return (
    <>
      {selection.kind === 'overlay' && (
        <IconButton
          icon="trash-outline"
          tone="error"
          label={t('common.delete')}
          onPress={() => deleteOverlay(selection.overlayId)}
        />
      )}
      {getSelectionActions(model, selection, handleIndex).map(
        ({ labelKey, isChecked, resolveOutcome }) => (
          <ChoicePill
            key={labelKey}
            role={isChecked === undefined ? 'button' : 'checkbox'}
            label={t(labelKey)}
            isSelected={isChecked ?? false}
            onPress={() => applyOutcome(resolveOutcome())}
          />
        ),
      )}
    </>
  );
}
