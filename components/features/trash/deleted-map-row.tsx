import { StyleSheet, View } from 'react-native';

import { MapThumbnail } from '@/components/features/home/map-thumbnail';
import { ActionButton, AppText, IconButton, Surface, Tag } from '@/components/ui';
import { RADII, SPACING } from '@/constants/metrics';
import { describeMapContents, getMapName } from '@/core/document/summary-text';
import { useTranslator } from '@/hooks/use-translator';
import type { DeletedMap, MapSummary } from '@/types/library';

const WARNING_DAY_COUNT = 3;

interface DeletedMapRowProps extends DeletedMap {
  onRestore: (summary: MapSummary) => void;
  onPurge: (summary: MapSummary) => void;
}

export function DeletedMapRow({
  summary,
  remainingDayCount,
  onRestore,
  onPurge,
}: DeletedMapRowProps) {
  const translator = useTranslator();
  const { t } = translator;
  const name = getMapName(summary, translator);

  return (
    <Surface style={styles.card}>
      <View style={styles.row}>
        <MapThumbnail summary={summary} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="small" tone="secondary">
            {describeMapContents(summary, translator)}
          </AppText>
          {summary.updatedAt && (
            <AppText variant="small" tone="secondary">
              {t('trash.editedOn', { date: translator.formatDate(new Date(summary.updatedAt)) })}
            </AppText>
          )}
          <Tag
            icon="time-outline"
            label={t('trash.remainingDays', { count: remainingDayCount })}
            tone={remainingDayCount <= WARNING_DAY_COUNT ? 'warning' : 'neutral'}
          />
        </View>
      </View>
      <View style={styles.row}>
        <ActionButton
          kind="secondary"
          icon="arrow-undo-outline"
          label={t('trash.restore')}
          aria-label={t('trash.restoreNamed', { name })}
          onPress={() => onRestore(summary)}
          style={styles.restoreButton}
        />
        <IconButton
          icon="trash-outline"
          tone="error"
          label={t('trash.purgeNamed', { name })}
          onPress={() => onPurge(summary)}
        />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginTop: SPACING.md, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: 76, height: 76, borderRadius: RADII.md },
  text: { flex: 1, gap: SPACING.xs },
  restoreButton: { flex: 1 },
});
