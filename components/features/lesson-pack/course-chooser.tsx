import { useState } from 'react';

import { ActionButton, CheckboxRow, NavigationRow, RowGroup, Sheet } from '@/components/ui';
import { useDocumentValue } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';
import type { Course } from '@/types/course';

interface CourseChooserProps {
  courses: readonly Course[];
  selectedIds: readonly string[];
  /** `courseIds` are in the order of `courses`. */
  onChange: (courseIds: string[]) => void;
}

/** A row that opens the list of courses in a sheet. */
export function CourseChooserRow(props: CourseChooserProps) {
  const { t } = useTranslator();
  const [isOpen, setOpen] = useState(false);
  const counts = { chosen: props.selectedIds.length, total: props.courses.length };
  return (
    <>
      <NavigationRow
        icon="flag-outline"
        label={t('lessonPack.courses')}
        value={t('lessonPack.chosenCount', counts)}
        onPress={() => setOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('lessonPack.courses')}
        subtitle={t('lessonPack.chosenCount', counts)}
        footer={<ActionButton label={t('common.done')} onPress={() => setOpen(false)} />}
        onClose={() => setOpen(false)}
      >
        <CourseChecklist {...props} />
      </Sheet>
    </>
  );
}

function CourseChecklist({ courses, selectedIds, onChange }: CourseChooserProps) {
  const { t } = useTranslator();
  const sets = useDocumentValue((document) => document.courseSets);
  const isSelected = (course: Course) => selectedIds.includes(course.id);

  const renderRow = (key: string, label: string, members: readonly Course[]) => (
    <CheckboxRow
      key={key}
      label={label}
      value={members.every(isSelected)}
      onChange={(isChecked) =>
        onChange(
          courses
            .filter((course) => (members.includes(course) ? isChecked : isSelected(course)))
            .map(({ id }) => id),
        )
      }
    />
  );

  return (
    <>
      <RowGroup>{renderRow('all', t('lessonPack.allCourses'), courses)}</RowGroup>
      {[null, ...sets].map((set) => {
        const members = courses.filter((course) => course.setId === (set?.id ?? null));
        if (members.length === 0) return null;
        return (
          <RowGroup key={set?.id ?? 'no-set'} title={set?.name}>
            {set && renderRow(set.id, t('lessonPack.wholeSet', { name: set.name }), members)}
            {members.map((course) => renderRow(course.id, course.name, [course]))}
          </RowGroup>
        );
      })}
    </>
  );
}
