import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { useStyles } from '@/hooks/use-styles';

export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

interface ScrollBodyProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The padded, scrolling column of a screen, panel or sheet. */
export function ScrollBody({ children, contentStyle }: ScrollBodyProps) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      // Lets a hardware keyboard scroll a body that contains no control.
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

/** Stays in view below a ScrollBody. Renders nothing without children. */
export function StickyFooter({ children }: { children: ReactNode }) {
  const styles = useStyles(createStyles);
  if (!children) return null;
  return (
    <View style={styles.footer}>
      <View style={styles.footerContent}>{children}</View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
    footer: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.hairline },
    footerContent: {
      ...CONTENT_COLUMN,
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
    },
  });
