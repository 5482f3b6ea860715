import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  ChoicePill,
  ChoiceRow,
  RowGroup,
  Section,
  Sheet,
  StepperRow,
} from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { getTierCounts } from '@/core/class-set/request';
import { listUsableStarts } from '@/core/class-set/site';
import { getControlName } from '@/core/document/control-name';
import type { ClassSetForm } from '@/hooks/course/use-class-set';
import { useTranslator } from '@/hooks/use-translator';

import { TargetRows } from './target-rows';

interface SetOptionsSheetProps {
  form: ClassSetForm;
  isOpen: boolean;
  onClose: () => void;
}

export function SetOptionsSheet({ form, isOpen, onClose }: SetOptionsSheetProps) {
  const { t } = useTranslator();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('classSet.options')}
      size="full"
      footer={<ActionButton label={t('common.done')} onPress={onClose} />}
    >
      <TargetRows form={form} />
      <TierRows form={form} />
      <StartRow form={form} />
      <ControlToggles form={form} />
    </Sheet>
  );
}

function TierRows({ form: { settings, changeSettings } }: { form: ClassSetForm }) {
  const { t } = useTranslator();
  const { courseCount } = settings;
  const { easierCount, harderCount } = getTierCounts(settings);
  return (
    <RowGroup title={t('classSet.tiers.title')} note={t('classSet.tiers.note')}>
      <StepperRow
        label={t('classSet.tiers.easier')}
        value={easierCount}
        min={0}
        max={courseCount - harderCount}
        onChange={(count) => changeSettings({ easierCount: count, harderCount })}
      />
      <StepperRow
        label={t('classSet.tiers.harder')}
        value={harderCount}
        min={0}
        max={courseCount - easierCount}
        onChange={(count) => changeSettings({ harderCount: count })}
      />
    </RowGroup>
  );
}

function StartRow({ form: { document, settings, changeSettings } }: { form: ClassSetForm }) {
  const translator = useTranslator();
  const options = listUsableStarts(document).map((start) => ({
    value: start.id,
    label: getControlName(document, start, translator),
  }));
  const [firstOption] = options;
  if (!firstOption || options.length === 1) return null;
  return (
    <RowGroup>
      <ChoiceRow
        label={translator.t('common.start')}
        value={settings.startId ?? firstOption.value}
        options={options}
        onChange={(startId) => changeSettings({ startId })}
      />
    </RowGroup>
  );
}

function ControlToggles({ form }: { form: ClassSetForm }) {
  const translator = useTranslator();
  const { t } = translator;
  return (
    <Section title={t('classSet.controls.title')} note={t('classSet.controls.note')}>
      <View style={styles.toggles}>
        {form.usableControls.map((control) => {
          const isUsed = !form.settings.excludedControlIds.includes(control.id);
          return (
            <ChoicePill
              key={control.id}
              role="checkbox"
              icon={isUsed ? 'checkmark' : 'close'}
              label={getControlName(form.document, control, translator)}
              isSelected={isUsed}
              onPress={() => form.toggleControl(control.id)}
            />
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
