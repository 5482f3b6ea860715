import { AppText, Icon, ListRow, RowContent, Sheet, Tag, VirtualList } from '@/components/ui';
import { canAppendVisit, listAddableControls } from '@/core/course/addable-controls';
import { resolveCourse } from '@/core/course/resolve-course';
import { describeControl } from '@/core/descriptions/description-words';
import { getControlName } from '@/core/document/control-name';
import { insertVisit } from '@/core/edits/visit-edits';
import { useApplyEdit, useOpenDocument } from '@/hooks/use-document';
import { usePalette } from '@/hooks/use-palette';
import { useTranslator } from '@/hooks/use-translator';
import { useIsWideLayout } from '@/hooks/window/use-is-wide-layout';
import type { Control } from '@/types/control';
import type { Course } from '@/types/course';

interface ControlPickerProps {
  course: Course;
  isOpen: boolean;
  onClose: () => void;
}

export function ControlPicker({ course, ...sheetProps }: ControlPickerProps) {
  const { t } = useTranslator();
  const isWide = useIsWideLayout();
  const controls = listAddableControls(useOpenDocument(), course);

  return (
    <Sheet
      {...sheetProps}
      title={t('course.list.pickerTitle')}
      size={isWide ? 'full' : 'half'}
      isScrollable={false}
    >
      <VirtualList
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
  const canAdd = canAppendVisit(course, control.id);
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
