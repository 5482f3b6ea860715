import { useNavigation } from '@react-navigation/native';

import { ChoiceRow, NavigationRow, PillRow, RowGroup, StepperRow } from '@/components/ui';
import { TARGET_RANGES } from '@/core/class-set/settings';
import { COURSE_LEVELS } from '@/core/course/course-options';
import type { ClassSetForm } from '@/hooks/course/use-class-set';
import { useTranslator } from '@/hooks/use-translator';

const TARGET_CHOICES = ['automatic', 'metres', 'minutes'] as const;
const UNIT_SYMBOLS = { metres: 'm', minutes: 'min' };

export function TargetRows({ form }: { form: ClassSetForm }) {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { settings, changeSettings } = form;
  const { target } = settings;

  if (form.document.metresPerPixel === null) {
    return (
      <RowGroup>
        <NavigationRow
          icon="resize"
          label={t('classSet.target.calibrate')}
          description={t('classSet.target.uncalibrated')}
          onPress={() => navigation.navigate('Calibration')}
        />
      </RowGroup>
    );
  }

  return (
    <RowGroup>
      <PillRow<(typeof TARGET_CHOICES)[number]>
        label={t('classSet.target.label')}
        value={target?.unit ?? 'automatic'}
        options={TARGET_CHOICES.map((value) => ({ value, label: t(`classSet.target.${value}`) }))}
        onChange={(choice) => form.selectTargetUnit(choice === 'automatic' ? null : choice)}
      />
      {target && (
        <StepperRow
          key={target.unit}
          label={t(`classSet.target.${target.unit}`)}
          value={target.value}
          unit={UNIT_SYMBOLS[target.unit]}
          {...TARGET_RANGES[target.unit]}
          onChange={(value) => changeSettings({ target: { ...target, value } })}
        />
      )}
      <ChoiceRow
        label={t('classSet.target.level')}
        description={t('classSet.target.levelHint')}
        value={settings.level}
        options={COURSE_LEVELS.map((value) => ({ value, label: t(`course.levels.${value}`) }))}
        onChange={(level) => changeSettings({ level })}
      />
    </RowGroup>
  );
}
