import {
  ChoiceRow,
  ColourSwatches,
  NavigationRow,
  PillGroup,
  PillRow,
  RowContent,
  RowGroup,
  StepperRow,
  SwitchRow,
} from '@/components/ui';
import {
  COURSE_DIFFICULTIES,
  COURSE_LEVELS,
  COURSE_MODES,
  COURSE_TYPES,
} from '@/core/course/course-options';
import { getControlName } from '@/core/document/control-name';
import { setCourseStart, setCourseType, updateCourse } from '@/core/edits/course-edits';
import { getSettingMergeKey } from '@/core/edits/history';
import { useCourseActions } from '@/hooks/course/use-course-actions';
import { useApplyEdit, useDocumentValue } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';
import type { ControlKind } from '@/types/control';
import type { Course } from '@/types/course';

interface SettingsGroupProps {
  course: Course;
  onChange: (changes: Partial<Course>) => void;
}

export function CourseSettings({ course }: { course: Course }) {
  const { t } = useTranslator();
  const { renameCourse } = useCourseActions();
  const applyEdit = useApplyEdit();
  const changeCourse = (changes: Partial<Course>) =>
    applyEdit(
      (document) => updateCourse(document, course.id, changes),
      getSettingMergeKey(course.id, changes),
    );

  return (
    <>
      <PillGroup
        label={t('course.settings.mode')}
        value={course.mode}
        options={COURSE_MODES.map((value) => ({ value, label: t(`course.modes.${value}`) }))}
        onChange={(mode) => changeCourse({ mode })}
      />
      <RowGroup>
        <NavigationRow
          label={t('common.name')}
          value={course.name}
          onPress={() => renameCourse(course)}
        />
        <ChoiceRow
          label={t('course.settings.type')}
          value={course.type}
          options={COURSE_TYPES.map((value) => ({
            value,
            label: t(`course.types.${value}`),
            description: t(`course.typeHints.${value}`),
          }))}
          onChange={(type) => applyEdit((document) => setCourseType(document, course.id, type))}
        />
      </RowGroup>
      <RowGroup title={t('course.settings.timeEstimate')}>
        <PillRow
          label={t('course.settings.level')}
          value={course.level}
          options={COURSE_LEVELS.map((value) => ({ value, label: t(`course.levels.${value}`) }))}
          onChange={(level) => changeCourse({ level })}
        />
        <PillRow
          label={t('course.settings.difficulty')}
          value={course.difficulty}
          options={COURSE_DIFFICULTIES.map((value) => ({
            value,
            label: t(`course.difficulties.${value}`),
          }))}
          onChange={(difficulty) => changeCourse({ difficulty })}
        />
      </RowGroup>
      {course.mode === 'score' && <ScoringSettings course={course} onChange={changeCourse} />}
      <RouteSettings course={course} onChange={changeCourse} />
      <RowGroup title={t('course.settings.printing')}>
        <SwitchRow
          label={t('course.settings.hideCodes')}
          description={t('course.settings.hideCodesHint')}
          value={course.hideCodes}
          onChange={(hideCodes) => changeCourse({ hideCodes })}
        />
        <RowContent>
          <ColourSwatches
            label={t('course.settings.legColour')}
            value={course.colour}
            onChange={(colour) => changeCourse({ colour })}
          />
        </RowContent>
      </RowGroup>
    </>
  );
}

function RouteSettings({ course, onChange }: SettingsGroupProps) {
  const translator = useTranslator();
  const { t } = translator;
  const applyEdit = useApplyEdit();
  const controls = useDocumentValue((document) => document.controls);
  const listOptions = (kind: ControlKind) => [
    ...controls
      .filter((control) => control.kind === kind)
      .map((control) => ({
        value: control.id,
        label: getControlName({ controls }, control, translator),
      })),
    { value: null, label: t('course.settings.none') },
  ];

  const startAsFinishOptions =
    course.startId === null
      ? []
      : [{ value: course.startId, label: t('course.settings.finishAtStart') }];

  return (
    <RowGroup title={t('course.settings.route')}>
      <PillRow
        label={t('common.start')}
        value={course.startId}
        options={listOptions('start')}
        onChange={(startId) =>
          applyEdit((document) => setCourseStart(document, course.id, startId))
        }
      />
      <PillRow
        label={t('common.finish')}
        value={course.finishId}
        options={[...startAsFinishOptions, ...listOptions('finish')]}
        onChange={(finishId) => onChange({ finishId })}
      />
      <StepperRow
        label={t('course.settings.climb')}
        unit="m"
        min={0}
        max={5000}
        step={5}
        emptyLabel="–"
        value={course.climbMetres}
        onChange={(climbMetres) => onChange({ climbMetres })}
        onClear={() => onChange({ climbMetres: null })}
      />
    </RowGroup>
  );
}

function ScoringSettings({ course, onChange }: SettingsGroupProps) {
  const { t } = useTranslator();
  return (
    <RowGroup title={t('course.settings.scoring')}>
      <StepperRow
        label={t('course.settings.timeLimit')}
        unit="min"
        min={5}
        max={1440}
        step={5}
        emptyLabel="–"
        value={course.timeLimitMinutes}
        onChange={(timeLimitMinutes) => onChange({ timeLimitMinutes })}
        onClear={() => onChange({ timeLimitMinutes: null })}
      />
      <StepperRow
        label={t('course.settings.penalty')}
        min={1}
        max={1000}
        emptyLabel="–"
        value={course.penaltyPointsPerMinute}
        onChange={(penaltyPointsPerMinute) => onChange({ penaltyPointsPerMinute })}
        onClear={() => onChange({ penaltyPointsPerMinute: null })}
      />
    </RowGroup>
  );
}
