import { ListRow, RowGroup } from '@/components/ui';
import { useControlCourses } from '@/hooks/control/use-control-courses';
import { useTranslator } from '@/hooks/use-translator';
import type { Control } from '@/types/control';

export function ControlCourses({ control }: { control: Control }) {
  const { t } = useTranslator();
  const { courseCount, courseNames, activeCourse, removeFromCourse, deleteFromMap } =
    useControlCourses(control);
  return (
    <RowGroup title={t('control.courses')}>
      <ListRow
        icon="analytics-outline"
        tone="neutral"
        label={courseCount > 0 ? t('control.usedIn', { count: courseCount }) : t('control.unused')}
        description={courseNames}
      />
      {activeCourse && (
        <ListRow
          icon="remove-circle-outline"
          label={t('control.removeFromCourse')}
          description={activeCourse.name}
          onPress={removeFromCourse}
        />
      )}
      <ListRow
        icon="trash-outline"
        label={t('control.deleteFromMap')}
        isDestructive
        onPress={deleteFromMap}
      />
    </RowGroup>
  );
}
