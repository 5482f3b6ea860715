import { VisitTable } from '@/components/features/control-table/visit-table';
import { EmptyState, IconButton, ScreenFrame, TopBar } from '@/components/ui';
import { useControlTable } from '@/hooks/control/use-control-table';
import { useTranslator } from '@/hooks/use-translator';
import type { ScreenProps } from '@/types/navigation';

export function ControlTableScreen(props: ScreenProps<'ControlTable'>) {
  const { t } = useTranslator();
  const { courses, rows, isSortedByVisits, toggleSortOrder, openControl } = useControlTable(props);
  const isEmpty = rows.length === 0 || courses.length === 0;

  return (
    <ScreenFrame
      layout="fill"
      topBar={
        <TopBar
          title={t('check.table.title')}
          helpKey="check.table.help"
          actions={
            !isEmpty && (
              <IconButton
                icon="swap-vertical"
                label={t(isSortedByVisits ? 'check.table.sortByCode' : 'check.table.sortByVisits')}
                isSelected={isSortedByVisits}
                onPress={toggleSortOrder}
              />
            )
          }
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          icon="grid-outline"
          title={t('check.table.emptyTitle')}
          message={t('check.table.emptyMessage')}
        />
      ) : (
        <VisitTable courses={courses} rows={rows} onOpenControl={openControl} />
      )}
    </ScreenFrame>
  );
}
