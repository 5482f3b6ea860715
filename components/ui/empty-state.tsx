import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/metrics';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/use-palette';
import { useTranslator } from '@/hooks/use-translator';
import { useHasLargeText } from '@/hooks/window/use-has-large-text';
import { useIsCompactHeight } from '@/hooks/window/use-is-compact-height';
import type { IconName } from '@/types/ui';

import { AppText } from './app-text';
import { Icon } from './icon';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The action buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'accent', title, message, children }: EmptyStateProps) {
  const { foreground, background } = usePalette().tones[tone];
  const isCompactHeight = useIsCompactHeight();
  const hasLargeText = useHasLargeText();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {!isCompactHeight && !hasLargeText && (
        <View style={[styles.disc, { backgroundColor: background }]}>
          <Icon name={icon} size={64} colour={foreground} />
        </View>
      )}
      <View style={styles.column}>
        <AppText role="heading" variant="title" isCentred>
          {title}
        </AppText>
        {!!message && (
          <AppText tone="secondary" isCentred>
            {message}
          </AppText>
        )}
      </View>
      {!!children && <View style={styles.column}>{children}</View>}
    </ScrollView>
  );
}

export function LoadingState({ label }: { label?: string }) {
  const palette = usePalette();
  const { t } = useTranslator();
  return (
    <View aria-busy style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={palette.accentText} />
      <AppText tone="secondary" isCentred>
        {label ?? t('common.loading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  disc: {
    width: 120,
    height: 120,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  column: { width: '100%', maxWidth: 340, gap: SPACING.sm },
});
