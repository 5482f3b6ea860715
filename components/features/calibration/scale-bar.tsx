import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { RADII, SPACING } from '@/constants/metrics';
import { CANVAS_COLOURS } from '@/constants/palette';
import { roundUpToSeries } from '@/core/page/round-scale';
import { useTranslator } from '@/hooks/use-translator';

const MIN_BAR_WIDTH = 64;
const LENGTH_MANTISSAS = [1, 2, 5];

/** Shows a rounded ground distance in the bottom-left corner of its parent. */
export function ScaleBar({ metresPerPoint }: { metresPerPoint: number }) {
  const { t, formatNumber } = useTranslator();
  const metres = roundUpToSeries(MIN_BAR_WIDTH * metresPerPoint, LENGTH_MANTISSAS);
  return (
    <View style={styles.container}>
      <AppText variant="captionStrong" isCentred style={styles.label}>
        {t('common.metres', { value: formatNumber(metres, 3) })}
      </AppText>
      <View style={[styles.bar, { width: metres / metresPerPoint }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    bottom: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sm,
    backgroundColor: CANVAS_COLOURS.casing,
    opacity: 0.92,
  },
  label: { color: CANVAS_COLOURS.selection },
  bar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: CANVAS_COLOURS.selection },
});
