import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIDE_PANEL_SIZE } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { useStyles } from '@/hooks/use-styles';
import { useIsCompactHeight } from '@/hooks/window/use-is-compact-height';
import { useIsWideLayout } from '@/hooks/window/use-is-wide-layout';
import { useKeyboardHeight } from '@/hooks/window/use-keyboard-height';

import { ScrollBody, StickyFooter } from './scroll-body';

/** With less height above the keyboard, the stacked settings cover the preview. */
const MIN_HEIGHT_FOR_PREVIEW = 480;

interface SplitLayoutProps {
  preview: ReactNode;
  /** The settings. */
  children: ReactNode;
  footer?: ReactNode;
  /** Keeps the stacked settings at one height, for content that changes, such as tabs. */
  hasFixedSplit?: boolean;
}

/** A preview with its settings: stacked on a phone, side by side in the wide layout. */
export function SplitLayout({ preview, children, footer, hasFixedSplit }: SplitLayoutProps) {
  const styles = useStyles(createStyles);
  const isWide = useIsWideLayout();
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const isPreviewCovered = keyboardHeight > 0 && height - keyboardHeight < MIN_HEIGHT_FOR_PREVIEW;
  const belowStyle = useIsCompactHeight() ? styles.compactSettingsBelow : styles.settingsBelow;
  const stackedStyle = [
    isPreviewCovered ? styles.settingsOverPreview : belowStyle,
    hasFixedSplit && styles.fullHeight,
  ];

  return (
    <View style={[styles.container, isWide && styles.sideBySide]}>
      <View style={styles.preview}>{preview}</View>
      <View style={isWide ? styles.settingsBeside : stackedStyle}>
        <ScrollBody>{children}</ScrollBody>
        <StickyFooter>{footer}</StickyFooter>
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { flex: 1 },
    sideBySide: { flexDirection: 'row' },
    preview: { flex: 1, backgroundColor: palette.inset, overflow: 'hidden' },
    settingsBelow: { maxHeight: '60%' },
    // The preview's own button rows have a fixed height, so it needs a larger share here.
    compactSettingsBelow: { maxHeight: '48%' },
    settingsOverPreview: { ...StyleSheet.absoluteFill, backgroundColor: palette.page },
    fullHeight: { height: '100%' },
    settingsBeside: SIDE_PANEL_SIZE,
  });
