import { StyleSheet, View } from 'react-native';

import { IconButton, type IconName } from '@/components/ui';
import { useEditorActions } from '@/hooks/editor/use-editor-actions';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useTranslator } from '@/hooks/use-translator';
import type { MessageKey } from '@/locales/translator';

/** Moves the selection without dragging: one image pixel per press, or to the next tap. */
export function NudgePad() {
  const { t } = useTranslator();
  const { nudgeSelection } = useEditorActions();
  const isMoving = useEditorStore((state) => state.tool === 'move');
  const updateView = useEditorStore((state) => state.updateView);

  const renderArrow = (icon: IconName, labelKey: MessageKey, x: number, y: number) => (
    <IconButton
      repeatsOnHold
      kind="filled"
      icon={icon}
      label={t(labelKey)}
      onPress={() => nudgeSelection({ x, y })}
    />
  );

  return (
    <View style={styles.pad}>
      <View style={styles.row}>
        {renderArrow('caret-up', 'editor.selection.nudgeUp', 0, -1)}
        <IconButton
          icon="move"
          label={t('editor.selection.moveByTap')}
          isSelected={isMoving}
          onPress={() => updateView({ tool: isMoving ? null : 'move', isAddingVisits: false })}
        />
      </View>
      <View style={styles.row}>
        {renderArrow('caret-back', 'editor.selection.nudgeLeft', -1, 0)}
        {renderArrow('caret-down', 'editor.selection.nudgeDown', 0, 1)}
        {renderArrow('caret-forward', 'editor.selection.nudgeRight', 1, 0)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: 2, alignItems: 'flex-end' },
  row: { gap: 2, flexDirection: 'row' },
});
