import { CopierModeRow } from '@/components/features/export/export-options';
import { ChoiceRow, PillRow, RowGroup, StepperRow, SwitchRow } from '@/components/ui';
import { MAPS_PER_SHEET_OPTIONS } from '@/core/pack/handout';
import { MAX_COPY_COUNT, MAX_TEAM_COUNT } from '@/core/pack/pack-settings';
import { PAPER_FORMATS } from '@/core/page/paper';
import { useDocumentValue } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';
import type { Course } from '@/types/course';
import type { PackSettings } from '@/types/export';

import { CourseChooserRow } from './course-chooser';

const CARD_OPTIONS: readonly PackSettings['cards'][] = ['onMap', 'table', 'grid', 'none'];

export interface PackOptionsProps {
  settings: PackSettings;
  onChange: (changes: Partial<PackSettings>) => void;
}

export function QuantityOptions({
  courses,
  settings,
  onChange,
}: PackOptionsProps & { courses: readonly Course[] }) {
  const { t } = useTranslator();
  return (
    <RowGroup>
      <CourseChooserRow
        courses={courses}
        selectedIds={settings.courseIds}
        onChange={(courseIds) => onChange({ courseIds })}
      />
      <StepperRow
        icon="copy-outline"
        label={t('lessonPack.copies')}
        value={settings.copyCount}
        min={1}
        max={MAX_COPY_COUNT}
        onChange={(copyCount) => onChange({ copyCount })}
      />
      <PillRow
        icon="cut-outline"
        label={t('lessonPack.mapsPerSheet')}
        value={settings.mapsPerSheet}
        options={MAPS_PER_SHEET_OPTIONS.map((value) => ({ value, label: String(value) }))}
        onChange={(mapsPerSheet) => onChange({ mapsPerSheet })}
      />
    </RowGroup>
  );
}

export function HandoutOptions({ settings, onChange }: PackOptionsProps) {
  const { t } = useTranslator();
  const isCalibrated = useDocumentValue((document) => document.metresPerPixel !== null);
  return (
    <RowGroup note={isCalibrated ? t('exporting.trueScale') : undefined}>
      <ChoiceRow
        icon="document-outline"
        label={t('layout.paper')}
        value={settings.paperFormat}
        options={PAPER_FORMATS.map((value) => ({ value, label: value }))}
        onChange={(paperFormat) => onChange({ paperFormat })}
      />
      <ChoiceRow
        icon="grid-outline"
        label={t('lessonPack.cards')}
        value={settings.cards}
        options={CARD_OPTIONS.map((value) => ({
          value,
          label: t(`lessonPack.cardOptions.${value}`),
          description: t(`lessonPack.cardHints.${value}`),
        }))}
        onChange={(cards) => onChange({ cards })}
      />
      <SwitchRow
        icon="eye-off-outline"
        label={t('lessonPack.hideCodes')}
        description={t('lessonPack.hideCodesHint')}
        value={settings.hideCodes}
        onChange={(hideCodes) => onChange({ hideCodes })}
      />
      <CopierModeRow
        value={settings.copierMode}
        onChange={(copierMode) => onChange({ copierMode })}
      />
    </RowGroup>
  );
}

export function TeacherPageOptions({ settings, onChange }: PackOptionsProps) {
  const { t } = useTranslator();
  return (
    <RowGroup title={t('lessonPack.teacherPages')}>
      <SwitchRow
        icon="key-outline"
        label={t('lessonPack.answerKey')}
        description={t('lessonPack.answerKeyHint')}
        value={settings.includeAnswerKey}
        onChange={(includeAnswerKey) => onChange({ includeAnswerKey })}
      />
      <SwitchRow
        icon="map-outline"
        label={t('lessonPack.flagList')}
        description={t('lessonPack.flagListHint')}
        value={settings.includeFlagList}
        onChange={(includeFlagList) => onChange({ includeFlagList })}
      />
      <SwitchRow
        icon="time-outline"
        label={t('lessonPack.teamGrid')}
        description={t('lessonPack.teamGridHint')}
        value={settings.includeTeamGrid}
        onChange={(includeTeamGrid) => onChange({ includeTeamGrid })}
      />
      {settings.includeTeamGrid && (
        <StepperRow
          icon="people-outline"
          label={t('lessonPack.teams')}
          value={settings.teamCount}
          min={1}
          max={MAX_TEAM_COUNT}
          onChange={(teamCount) => onChange({ teamCount })}
        />
      )}
      <SwitchRow
        icon="pricetag-outline"
        label={t('lessonPack.markers')}
        description={t('lessonPack.markersHint')}
        value={settings.includeMarkers}
        onChange={(includeMarkers) => onChange({ includeMarkers })}
      />
    </RowGroup>
  );
}
