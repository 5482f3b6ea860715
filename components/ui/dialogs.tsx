import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { validateName } from '@/core/input/name-input';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';
import type { ConfirmOptions, NamePromptOptions } from '@/store/dialog-store';

import { ActionButton, ButtonRow } from './action-button';
import { AppText } from './app-text';
import { FadeInView } from './fade-in-view';
import { UnobstructedArea } from './screen-frame';
import { ScrollBody } from './scroll-body';
import { DismissArea } from './sheet-surface';
import { Surface } from './surface';
import { FormTextField } from './text-field';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
  /** Form fields. A dialog that has them ignores taps outside it, so typed text is not lost. */
  children?: ReactNode;
}

/** Not a native Modal, because iOS cannot present a picker or share sheet while one is closing. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
  children,
}: ConfirmDialogProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslator();
  const cancelDialog = () => onAnswer(false);
  useAndroidBack(true, cancelDialog);

  return (
    <FadeInView
      aria-modal
      role="alertdialog"
      aria-label={title}
      onAccessibilityEscape={cancelDialog}
      style={styles.scrim}
    >
      {!children && <DismissArea onPress={cancelDialog} />}
      <UnobstructedArea>
        <View style={styles.centre}>
          <Surface style={styles.dialog}>
            <ScrollBody contentStyle={styles.content}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {!!message && <AppText tone="secondary">{message}</AppText>}
              {children}
              <View style={styles.buttons}>
                <ButtonRow>
                  {cancelLabel !== null && (
                    <ActionButton
                      kind="secondary"
                      label={cancelLabel ?? t('common.cancel')}
                      onPress={cancelDialog}
                    />
                  )}
                  <ActionButton
                    kind={isDestructive ? 'destructive' : 'primary'}
                    label={confirmLabel}
                    onPress={() => onAnswer(true)}
                  />
                </ButtonRow>
              </View>
            </ScrollBody>
          </Surface>
        </View>
      </UnobstructedArea>
    </FadeInView>
  );
}

interface NamePromptDialogProps extends NamePromptOptions {
  onAnswer: (name: string | null) => void;
}

export function NamePromptDialog({ title, initialValue, onAnswer }: NamePromptDialogProps) {
  const translator = useTranslator();
  const { control, handleSubmit } = useForm({
    defaultValues: { name: initialValue },
    mode: 'onChange',
  });
  const submitName = handleSubmit(({ name }) => onAnswer(name.trim()));

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={translator.t('common.save')}
      onAnswer={(isConfirmed) => (isConfirmed ? submitName() : onAnswer(null))}
    >
      <FormTextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="name"
        rules={{ validate: (name) => validateName(name, translator) }}
        label={translator.t('common.name')}
        onSubmitEditing={() => submitName()}
      />
    </ConfirmDialog>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
    centre: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.lg,
      pointerEvents: 'box-none',
    },
    dialog: { flexShrink: 1, width: '100%', maxWidth: 400, padding: 0 },
    content: { gap: SPACING.md, padding: 20 },
    buttons: { marginTop: SPACING.sm },
  });
