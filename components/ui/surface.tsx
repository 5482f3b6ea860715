import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SHADOWS, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { useStyles } from '@/hooks/use-styles';

export function Surface({ style, ...viewProps }: ViewProps) {
  const styles = useStyles(createStyles);
  return <View {...viewProps} style={[styles.surface, style]} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    surface: {
      padding: SPACING.lg,
      borderRadius: RADII.xl,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
      boxShadow: SHADOWS.low,
    },
  });
