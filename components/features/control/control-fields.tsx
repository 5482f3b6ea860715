import type { Control as FormControl } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField, PillGroup, Section } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { describeControl } from '@/core/descriptions/description-words';
import type { ControlInput } from '@/core/input/control-input';
import { useTranslator } from '@/hooks/use-translator';
import type { Control, PostState } from '@/types/control';

const POST_STATES: PostState[] = ['inPlace', 'needsRepair', 'outOfUse'];

interface FieldsProps {
  control: Control;
  formControl: FormControl<ControlInput>;
}

/** A start has only a description. A finish or crossing point has no row for one on the sheet. */
export function ControlTextFields({ control, formControl }: FieldsProps) {
  const translator = useTranslator();
  const { t } = translator;
  const symbolWording = describeControl({ text: '', description: control.description }, translator);
  const descriptionField = (
    <FormTextField
      control={formControl}
      name="text"
      label={t('control.text')}
      placeholder={symbolWording || t('control.textPlaceholder')}
    />
  );
  if (control.kind !== 'control') return control.kind === 'start' && descriptionField;

  return (
    <>
      <View style={styles.row}>
        <View style={styles.column}>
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
        <View style={styles.column}>
          <FormTextField
            control={formControl}
            name="label"
            rules={{ deps: 'code' }}
            label={t('control.label')}
            placeholder={t('control.labelPlaceholder')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
      </View>
      {descriptionField}
      <View style={styles.row}>
        <View style={styles.column}>
          <FormTextField
            control={formControl}
            name="points"
            label={t('control.points')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </View>
        <View style={styles.column}>
          <FormTextField
            control={formControl}
            name="answer"
            label={t('control.answer')}
            placeholder={t('control.answerPlaceholder')}
          />
        </View>
      </View>
    </>
  );
}

export function PostFields({
  control,
  formControl,
  onChange,
}: FieldsProps & { onChange: (postState: PostState) => void }) {
  const { t } = useTranslator();
  return (
    <>
      <Section note={control.postState === 'outOfUse' ? t('control.outOfUseNote') : undefined}>
        <PillGroup
          label={t('control.postState')}
          value={control.postState}
          options={POST_STATES.map((value) => ({ value, label: t(`control.postStates.${value}`) }))}
          onChange={onChange}
        />
      </Section>
      <FormTextField control={formControl} name="postNote" label={t('control.postNote')} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
});
