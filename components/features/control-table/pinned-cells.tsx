import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { useTableMetrics } from '@/hooks/control/use-table-metrics';
import { useStyles } from '@/hooks/use-styles';

/** The leading cells of a row. They offset the horizontal scroll, and so stay in view. */
export function PinnedCells({
  scrollX,
  children,
}: {
  scrollX: SharedValue<number>;
  children: ReactNode;
}) {
  const styles = useStyles(createStyles);
  const { pinnedWidth } = useTableMetrics();
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return (
    <Animated.View style={[styles.cells, { width: pinnedWidth }, offsetStyle]}>
      {children}
    </Animated.View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    cells: {
      zIndex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.md,
      borderRightWidth: 1,
      borderRightColor: palette.hairline,
      backgroundColor: palette.page,
    },
  });
