import { ActionButton, Banner, ListRow, RowGroup } from '@/components/ui';
import { ScrollBody, StickyFooter } from '@/components/ui/scroll-body';
import { countEventContents, groupOmissions, type ContentKind } from '@/core/formats/event-summary';
import { formatNameList } from '@/core/name-list';
import { DETAIL_SEPARATOR } from '@/core/text';
import { useTranslator } from '@/hooks/use-translator';
import type { CourseEvent } from '@/types/course-event';

interface EventContentsProps {
  event: CourseEvent;
  onConfirm: () => void;
}

export function EventContents({ event, onConfirm }: EventContentsProps) {
  const translator = useTranslator();
  const { t } = translator;
  const counts = countEventContents(event);
  const formatCounts = (kinds: ContentKind[]) =>
    kinds
      .filter((kind) => counts[kind] > 0)
      .map((kind) => t(`courseFile.contents.${kind}`, { count: counts[kind] }))
      .join(DETAIL_SEPARATOR);
  const details = formatCounts([
    'descriptions',
    'punches',
    'scores',
    'shapedLegs',
    'placedNumbers',
    'overlays',
  ]);
  const controlCount = event.controls.filter(({ kind }) => kind === 'control').length;
  const courseNames = event.courses.map(({ name }) => name || t('courseFile.unnamedCourse'));
  const omissions = groupOmissions(event, translator);

  return (
    <>
      <ScrollBody>
        <RowGroup title={t('courseFile.included')} note={t(`courseFile.formats.${event.format}`)}>
          <ListRow
            icon="flag-outline"
            label={t('common.controlCount', { count: controlCount })}
            description={formatCounts(['starts', 'finishes', 'crossings']) || undefined}
          />
          <ListRow
            icon="analytics-outline"
            label={t('common.courseCount', { count: courseNames.length })}
            description={formatNameList(courseNames, translator) || undefined}
          />
          {details !== '' && (
            <ListRow icon="grid-outline" label={t('courseFile.details')} description={details} />
          )}
        </RowGroup>
        {omissions.length === 0 ? (
          <Banner tone="success" message={t('courseFile.nothingOmitted')} />
        ) : (
          <RowGroup title={t('courseFile.omitted')}>
            {omissions.map(({ kind, label, subjects }) => (
              <ListRow
                key={kind}
                icon="remove-circle-outline"
                tone="warning"
                label={label}
                description={subjects || undefined}
              />
            ))}
          </RowGroup>
        )}
      </ScrollBody>
      <StickyFooter>
        <ActionButton label={t('common.next')} onPress={onConfirm} />
      </StickyFooter>
    </>
  );
}
