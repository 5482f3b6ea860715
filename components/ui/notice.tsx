import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MIN_TOUCH_TARGET, RADII, SHADOWS, SPACING, TOP_BAR_HEIGHT } from '@/constants/metrics';
import { useStores } from '@/hooks/use-app-context';
import { usePalette } from '@/hooks/use-palette';
import type { NoticeContent } from '@/store/notice-store';

import { AppText } from './app-text';
import { FadeInView } from './fade-in-view';
import { Icon, TONE_ICONS } from './icon';
import { Surface } from './surface';
import { Tappable } from './tappable';

const MIN_DURATION_MS = 3000;
const READING_MS_PER_CHARACTER = 60;
const ACTION_EXTRA_MS = 4000;

function getDurationMs({ message, action }: NoticeContent): number {
  const readingMs = Math.max(MIN_DURATION_MS, message.length * READING_MS_PER_CHARACTER);
  return readingMs + (action ? ACTION_EXTRA_MS : 0);
}

/** The app's one toast. It lies below the top bar, and only its action receives touches. */
export function Notice() {
  const { notice, dismissNotice } = useStore(useStores().noticeStore);
  const { card, tones } = usePalette();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(dismissNotice, getDurationMs(notice));
    return () => clearTimeout(timer);
  }, [notice, dismissNotice]);

  if (!notice) return null;
  const { tone, message, action } = notice;
  return (
    <FadeInView
      key={message}
      offsetY={-SPACING.md}
      style={[styles.position, { top: insets.top + TOP_BAR_HEIGHT }]}
    >
      <Surface role={tone === 'error' ? 'alert' : 'status'} style={styles.notice}>
        <View style={[styles.stripe, { backgroundColor: tones[tone].foreground }]} />
        <View style={styles.content}>
          <Icon name={TONE_ICONS[tone]} size={20} colour={tones[tone].foreground} />
          <AppText variant="label" style={styles.message}>
            {message}
          </AppText>
        </View>
        {action && (
          <Tappable
            // On Android only a background keeps the touch from also reaching a canvas below.
            style={[styles.action, { backgroundColor: card }]}
            onPress={() => {
              dismissNotice();
              action.onPress();
            }}
          >
            <AppText variant="labelStrong" tone="accent" isCentred>
              {action.label}
            </AppText>
          </Tappable>
        )}
      </Surface>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  notice: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    padding: 0,
    borderRadius: RADII.lg,
    boxShadow: SHADOWS.raised,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  stripe: { width: 4 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    padding: SPACING.md,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '35%',
    justifyContent: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
});
