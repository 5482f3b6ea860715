import { FlashList } from '@shopify/flash-list';

import { Icon, ListRow, Sheet, Tag, AppText, RowContent } from '@/components/ui';
import { resolveCourse } from '@/core/course/resolve-course';
import { describeControl } from '@/core/descriptions/description-words';
import { getControlName } from '@/core/document/control-name';
import { insertVisit } from '@/core/edits/visit-edits';
import { useApplyEdit, useOpenDocument } from '@/hooks/use-document';
import { usePalette } from '@/hooks/use-palette';
import { useTranslator } from '@/hooks/use-translator';
import type { Control } from '@/types/control';
import type { Course } from '@/types/course';

interface ControlPickerProps {
  course: Course;
  isOpen: boolean;
  onClose: () => void;
}

export function ControlPicker({ course, ...sheetProps }: ControlPickerProps) {
  const { t } = useTranslator();
  const { route } = resolveCourse(useOpenDocument(), null);
  const controls = route.filter((control) =>
    course.mode === 'line' ? control.kind !== 'finish' : control.kind === 'control',
  );

  return (
    <Sheet {...sheetProps} title={t('course.list.pickerTitle')} size="half" isScrollable={false}>
      <FlashList
        data={controls}
        keyExtractor={(control) => control.id}
        renderItem={({ item }) => <ControlOption course={course} control={item} />}
        ListEmptyComponent={
          <RowContent>
            <AppText tone="secondary">{t('course.list.noControlsOnMap')}</AppText>
          </RowContent>
        }
      />
    </Sheet>
  );
}

function ControlOption({ course, control }: { course: Course; control: Control }) {
  const translator = useTranslator();
  const palette = usePalette();
  const document = useOpenDocument();
  const applyEdit = useApplyEdit();
  const name = getControlName(document, control, translator);
  const visits = resolveCourse(document, course.id).visits.filter(
    (visit) => visit.control.id === control.id,
  );
  const canAdd =
    course.mode === 'line'
      ? control.id !== (course.controlIds.at(-1) ?? course.startId)
      : visits.length === 0;
  const numbers = visits.map((visit) => visit.number).join('/');
  const action = translator.t('course.list.addControl', { name });
  const description = describeControl(control, translator);

  return (
    <ListRow
      label={name}
      aria-label={[action, description, numbers].filter(Boolean).join(', ')}
      description={description}
      disabled={!canAdd}
      onPress={() => applyEdit((current) => insertVisit(current, course.id, control.id))}
      trailing={
        <>
          {numbers !== '' && <Tag tone="accent" label={numbers} />}
          <Icon name={canAdd ? 'add-circle-outline' : 'checkmark'} colour={palette.accentText} />
        </>
      }
    />
  );
}
