import { StyleSheet, View } from 'react-native';

import { AppText, Banner, Icon } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { describeSet, type SetPreview } from '@/core/class-set/set-preview';
import { useReturnWithTool } from '@/hooks/editor/use-return-with-tool';
import { usePalette } from '@/hooks/use-palette';
import { useTranslator } from '@/hooks/use-translator';

/** Shows that the set meets its constraints, or else which ones it violates. */
export function SetSummary({ preview }: { preview: SetPreview }) {
  const translator = useTranslator();
  const { t } = translator;
  const palette = usePalette();
  const returnWithTool = useReturnWithTool();
  const { kind, violations, startId } = preview.generatedSet;
  const messages = violations.map(({ kind, count }) => t(`classSet.violations.${kind}`, { count }));
  const isFair = messages.length === 0 && startId !== null;

  return (
    <View aria-live="polite" style={styles.container}>
      <View style={styles.summary}>
        {isFair && <Icon name="checkmark-circle" colour={palette.tones.success.foreground} />}
        <View style={styles.text}>
          <AppText variant="labelStrong">{describeSet(preview, translator)}</AppText>
          {isFair && (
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
          message={[...messages, t('classSet.violationAdvice')].join('\n')}
        />
      )}
      {startId === null && (
        <Banner
          tone="warning"
          message={t('classSet.noStart')}
          actions={[{ label: t('classSet.placeStart'), onPress: () => returnWithTool('start') }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
