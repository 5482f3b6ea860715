import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { RADII, SPACING, SPRINGS } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';

import { AppText, BarTextScope } from './app-text';

/** `label` is the accessible name, and `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles(createStyles);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withSpring(fraction, SPRINGS.standard) }],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

interface StepIndicatorProps {
  /** Zero-based. */
  stepIndex: number;
  stepCount: number;
  title: string;
}

export function StepIndicator({ stepIndex, stepCount, title }: StepIndicatorProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslator();
  const position = t('common.stepPosition', { step: stepIndex + 1, total: stepCount });
  return (
    <View style={styles.steps}>
      <View aria-live="polite" style={styles.stepText}>
        <BarTextScope>
          <AppText role="heading" variant="bodyStrong" style={styles.stepTitle}>
            {title}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {position}
          </AppText>
        </BarTextScope>
      </View>
      <ProgressBar label={position} fraction={(stepIndex + 1) / stepCount} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      alignSelf: 'stretch',
      height: 6,
      borderRadius: RADII.pill,
      backgroundColor: palette.hairline,
      overflow: 'hidden',
    },
    fill: { flex: 1, backgroundColor: palette.accent, transformOrigin: 'left' },
    steps: { gap: SPACING.sm },
    stepText: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
    stepTitle: { flex: 1 },
  });
