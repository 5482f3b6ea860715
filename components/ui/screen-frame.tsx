import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/metrics';

import { CONTENT_COLUMN, ScrollBody, StickyFooter } from './scroll-body';

interface ScreenFrameProps {
  topBar?: ReactNode;
  footer?: ReactNode;
  /** `scroll` is a padded column, `list` a column that scrolls itself, `fill` the whole area. */
  layout?: 'scroll' | 'list' | 'fill';
  children: ReactNode;
}

export function ScreenFrame({ topBar, footer, layout = 'scroll', children }: ScreenFrameProps) {
  return (
    <UnobstructedArea>
      {topBar}
      {layout === 'scroll' ? (
        <ScrollBody contentStyle={styles.sections}>{children}</ScrollBody>
      ) : (
        <View style={styles[layout]}>{children}</View>
      )}
      <StickyFooter>{footer}</StickyFooter>
    </UnobstructedArea>
  );
}

/** The part of the window not covered by system bars, cut-outs or the keyboard. */
export function UnobstructedArea({ children }: { children: ReactNode }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left };
  // Edge-to-edge Android does not resize the window for the keyboard, so it needs padding too.
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.area, insets]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'box-none' },
  sections: { gap: SPACING.xl },
  list: { ...CONTENT_COLUMN, flex: 1 },
  fill: { flex: 1 },
});
