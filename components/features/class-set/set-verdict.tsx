import { StyleSheet, View } from 'react-native';

import { AppText, Banner, Icon } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { describeSet, type SetPreview } from '@/core/class-set/set-preview';
import { usePalette } from '@/hooks/use-palette';
import { useTranslator } from '@/hooks/use-translator';

/** Says that the set is fair, or else what fell short. */
export function SetVerdict({ preview }: { preview: SetPreview }) {
  const translator = useTranslator();
  const { t } = translator;
  const palette = usePalette();
  const { kind, shortfalls, startId } = preview.generatedSet;
  const messages = shortfalls.map(({ kind, count }) => t(`classSet.shortfalls.${kind}`, { count }));

  return (
    <View aria-live="polite" style={styles.verdict}>
      <View style={styles.summary}>
        {messages.length === 0 && (
          <Icon name="checkmark-circle" colour={palette.tones.success.foreground} />
        )}
        <View style={styles.text}>
          <AppText variant="labelStrong">{describeSet(preview, translator)}</AppText>
          {messages.length === 0 && (
            <AppText variant="caption" tone="secondary">
              {t(`classSet.qualities.${kind}`)}
            </AppText>
          )}
        </View>
      </View>
      {messages.length > 0 && (
        <Banner
          tone="warning"
          title={t('classSet.nearestResult')}
          message={[...messages, t('classSet.shortfallAdvice')].join(' ')}
        />
      )}
      {startId === null && <Banner message={t('classSet.noStart')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
