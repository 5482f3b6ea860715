import { useState } from 'react';

import { NavigationRow, PillGroup, RowGroup, StepperRow } from '@/components/ui';
import {
  getTierCounts,
  MAX_CONTROLS_PER_COURSE,
  MAX_COURSE_COUNT,
  MIN_CONTROLS_PER_COURSE,
  MIN_COURSE_COUNT,
} from '@/core/class-set/request';
import { DETAIL_SEPARATOR } from '@/core/text';
import type { ClassSetForm } from '@/hooks/course/use-class-set';
import { useTranslator } from '@/hooks/use-translator';
import type { ClassSetKind } from '@/types/class-set';

import { SetOptionsSheet } from './set-options-sheet';

const KINDS: ClassSetKind[] = ['class', 'starRotation', 'loops'];

export function SetSettings({ form }: { form: ClassSetForm }) {
  const { t, formatDistance } = useTranslator();
  const { settings, changeSettings } = form;
  const { target, excludedControlIds } = settings;
  const { easierCount, harderCount } = getTierCounts(settings);
  const [areOptionsOpen, setOptionsOpen] = useState(false);
  const activeOptions = [
    target?.unit === 'metres' && formatDistance(target.value),
    target?.unit === 'minutes' && t('common.minutes', { value: target.value }),
    easierCount > 0 && t('classSet.summary.easier', { count: easierCount }),
    harderCount > 0 && t('classSet.summary.harder', { count: harderCount }),
    excludedControlIds.length > 0 &&
      t('classSet.summary.excluded', { count: excludedControlIds.length }),
  ].filter(Boolean);

  return (
    <>
      <PillGroup
        isLabelHidden
        label={t('classSet.kind')}
        value={settings.kind}
        options={KINDS.map((value) => ({ value, label: t(`classSet.kinds.${value}`) }))}
        onChange={form.selectKind}
      />
      <RowGroup>
        <StepperRow
          label={t(`classSet.courseCounts.${settings.kind}`)}
          value={settings.courseCount}
          min={MIN_COURSE_COUNT}
          max={MAX_COURSE_COUNT}
          onChange={(courseCount) => changeSettings({ courseCount })}
        />
        <StepperRow
          label={t('classSet.controlsPerCourse')}
          value={settings.controlsPerCourse}
          min={MIN_CONTROLS_PER_COURSE}
          max={Math.min(MAX_CONTROLS_PER_COURSE, form.usableControls.length)}
          onChange={(controlsPerCourse) => changeSettings({ controlsPerCourse })}
        />
        <NavigationRow
          label={t('classSet.options')}
          description={activeOptions.join(DETAIL_SEPARATOR) || t('classSet.optionsHint')}
          onPress={() => setOptionsOpen(true)}
        />
      </RowGroup>
      <SetOptionsSheet form={form} isOpen={areOptionsOpen} onClose={() => setOptionsOpen(false)} />
    </>
  );
}
