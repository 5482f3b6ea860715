import { StyleSheet, View } from 'react-native';

import { PinGrid } from '@/components/features/punch/pin-grid';
import {
  ActionButton,
  AppText,
  Banner,
  ButtonRow,
  FormTextField,
  IconButton,
  ScreenFrame,
  TopBar,
} from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { validateName } from '@/core/input/name-input';
import { usePunchEditor } from '@/hooks/control/use-punch-editor';
import { useTranslator } from '@/hooks/use-translator';
import { useIsWideLayout } from '@/hooks/window/use-is-wide-layout';
import type { ScreenProps } from '@/types/navigation';

export function PunchEditorScreen(props: ScreenProps<'PunchEditor'>) {
  const translator = useTranslator();
  const { t } = translator;
  const isWide = useIsWideLayout();
  const editor = usePunchEditor(props);
  const { isNew, pinCount, usage, lookAlikeUsage } = editor;

  const nameField = (
    <FormTextField
      control={editor.formControl}
      name="name"
      rules={{ validate: (name) => validateName(name, translator) }}
      label={t('common.name')}
      selectTextOnFocus
    />
  );
  const buttons = (
    <ButtonRow>
      <ActionButton
        kind="secondary"
        label={t('punch.editor.clear')}
        disabled={pinCount === 0}
        onPress={editor.clearPins}
      />
      <ActionButton
        label={t('common.save')}
        disabled={!editor.canSave}
        onPress={editor.savePunch}
      />
    </ButtonRow>
  );

  return (
    <ScreenFrame
      topBar={
        <TopBar
          title={t(isNew ? 'punch.editor.newTitle' : 'punch.editor.editTitle')}
          helpKey="punch.help"
          actions={
            !isNew && (
              <IconButton
                icon="trash-outline"
                label={t('punch.editor.delete')}
                onPress={editor.confirmDelete}
              />
            )
          }
        />
      }
      footer={!isWide && buttons}
    >
      <View style={[styles.stack, isWide && styles.columns]}>
        {!isWide && nameField}
        <View style={isWide && styles.column}>
          <PinGrid pins={editor.pins} onToggle={editor.togglePin} />
        </View>
        <View style={[styles.stack, isWide && styles.column]}>
          {isWide && nameField}
          <AppText aria-live="polite" variant="small" tone="secondary" isCentred={!isWide}>
            {pinCount > 0
              ? t('punch.editor.pinCount', { count: pinCount })
              : t('punch.editor.noPins')}
          </AppText>
          {lookAlikeUsage.count > 0 && (
            <Banner tone="warning" message={t('punch.editor.lookAlike', lookAlikeUsage)} />
          )}
          {usage.count > 0 && <Banner message={t('punch.editor.shared', usage)} />}
          {isWide && buttons}
        </View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.xl },
  column: { flex: 1 },
});
