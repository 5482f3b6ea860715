import type { ReactNode } from 'react';
import type { Control as FormControl } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { describeControl } from '@/core/descriptions/description-words';
import type { ControlInput } from '@/core/input/control-input';
import { useTranslator } from '@/hooks/use-translator';
import { useHasLargeText } from '@/hooks/window/use-has-large-text';
import type { Control } from '@/types/control';

interface ControlTextFieldsProps {
  control: Control;
  formControl: FormControl<ControlInput>;
  /** The symbol columns, which belong with the description's text. */
  children: ReactNode;
}

export function ControlTextFields({ control, formControl, children }: ControlTextFieldsProps) {
  const translator = useTranslator();
  const { t } = translator;
  const hasLargeText = useHasLargeText();
  const rowStyle = hasLargeText ? styles.stack : styles.row;
  const columnStyle = !hasLargeText && styles.column;
  const symbolWording = describeControl({ text: '', description: control.description }, translator);
  const descriptionFields = (
    <>
      {children}
      <FormTextField
        control={formControl}
        name="text"
        label={t('control.text')}
        placeholder={symbolWording}
      />
    </>
  );
  if (control.kind === 'start') return descriptionFields;

  return (
    <>
      <View style={rowStyle}>
        <View style={columnStyle}>
          <FormTextField
            control={formControl}
            name="code"
            rules={{ deps: 'label' }}
            label={t('control.code')}
            hint={control.code === null ? t('control.noCodeHint') : undefined}
            inputMode="numeric"
            selectTextOnFocus
          />
        </View>
        <View style={columnStyle}>
          <FormTextField
            control={formControl}
            name="label"
            rules={{ deps: 'code' }}
            label={t('control.label')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
      </View>
      {descriptionFields}
      <View style={rowStyle}>
        <View style={columnStyle}>
          <FormTextField
            control={formControl}
            name="points"
            label={t('control.points')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </View>
        <View style={columnStyle}>
          <FormTextField control={formControl} name="answer" label={t('control.answer')} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  stack: { gap: SPACING.lg },
  column: { flex: 1 },
});
