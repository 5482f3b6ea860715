import { StyleSheet } from 'react-native';

import { DeletedMapRow } from '@/components/features/trash/deleted-map-row';
import {
  ActionButton,
  AppText,
  EmptyState,
  ScreenFrame,
  TopBar,
  VirtualList,
} from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { useRecentlyDeleted } from '@/hooks/library/use-recently-deleted';
import { useTranslator } from '@/hooks/use-translator';

export function RecentlyDeletedScreen() {
  const { t } = useTranslator();
  const { deletedMaps, restoreMap, purgeMap, purgeAllMaps } = useRecentlyDeleted();

  return (
    <ScreenFrame
      layout="list"
      topBar={<TopBar title={t('trash.title')} helpKey="trash.help" />}
      footer={
        deletedMaps.length > 1 && (
          <ActionButton kind="outline" label={t('trash.purgeAll')} onPress={purgeAllMaps} />
        )
      }
    >
      {deletedMaps.length === 0 ? (
        <EmptyState icon="trash-outline" title={t('trash.empty')} message={t('trash.retention')} />
      ) : (
        <VirtualList
          data={deletedMaps}
          keyExtractor={({ summary }) => summary.id}
          renderItem={({ item }) => (
            <DeletedMapRow {...item} onRestore={restoreMap} onPurge={purgeMap} />
          )}
          ListHeaderComponent={
            <AppText variant="small" tone="secondary">
              {t('trash.retention')}
            </AppText>
          }
          contentContainerStyle={styles.list}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.lg },
});
