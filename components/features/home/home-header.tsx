import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { RADII, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';

interface HomeHeaderProps {
  mapCount: number;
  /** The buttons on the right. */
  children: ReactNode;
}

export function HomeHeader({ mapCount, children }: HomeHeaderProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslator();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="display"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {t('home.title')}
        </AppText>
        {mapCount > 0 && (
          <View
            accessible
            role="status"
            aria-label={t('home.mapCount', { count: mapCount })}
            style={styles.pill}
          >
            <AppText variant="labelStrong" tone="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {mapCount}
            </AppText>
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      padding: SPACING.sm,
      paddingTop: SPACING.md,
      paddingLeft: SPACING.lg,
    },
    titleRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    title: { flexShrink: 1 },
    pill: {
      minWidth: 32,
      alignItems: 'center',
      paddingHorizontal: SPACING.sm,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.pill,
      backgroundColor: palette.tones.accent.background,
    },
  });
