import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { useStyles } from '@/hooks/use-styles';
import { useKeyboardHeight } from '@/hooks/window/use-keyboard-height';
import { useScrollToFocusedInput } from '@/hooks/window/use-scroll-to-focused-input';

export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

/** With less height above the keyboard, as in landscape, the focused field needs all of it. */
const MIN_HEIGHT_FOR_FOOTER = 260;

interface ScrollBodyProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The padded, scrolling column of a screen, panel or sheet. */
export function ScrollBody({ children, contentStyle }: ScrollBodyProps) {
  const styles = useStyles(createStyles);
  const { scrollRef, contentRef, handleLayout } = useScrollToFocusedInput();
  return (
    <ScrollView
      ref={scrollRef}
      onLayout={handleLayout}

      // Lets a hardware keyboard scroll a body that contains no control.
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        {children}
      </View>
    </ScrollView>
  );
}

/** Stays in view below a ScrollBody. Renders nothing without children. */
export function StickyFooter({ children }: { children: ReactNode }) {
  const styles = useStyles(createStyles);
  const availableHeight = useWindowDimensions().height - useKeyboardHeight();
  if (!children || availableHeight < MIN_HEIGHT_FOR_FOOTER) return null;
  return (
    <View style={styles.footer}>
      <View style={styles.footerContent}>{children}</View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { flexGrow: 1 },
    content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
    footer: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.hairline },
    footerContent: {
      ...CONTENT_COLUMN,
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
    },
  });
