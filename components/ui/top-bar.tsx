import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING, TOP_BAR_HEIGHT } from '@/constants/metrics';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useDialogs } from '@/hooks/use-dialogs';
import { useTranslator } from '@/hooks/use-translator';
import type { HelpKey } from '@/locales/translator';

import { AppText } from './app-text';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Tappable } from './tappable';

interface TitleProps {
  title: string;
  subtitle?: string;
}

export interface TopBarProps extends TitleProps {
  /** Makes the title a button with a chevron. */
  onTitlePress?: () => void;
  /** Tells screen readers what pressing the title does. */
  titleHint?: string;
  actions?: ReactNode;
  helpKey?: HelpKey;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

export function TopBar({
  title,
  subtitle,
  onTitlePress,
  titleHint,
  actions,
  helpKey,
  onBack,
}: TopBarProps) {
  const navigation = useNavigation();
  const { t } = useTranslator();

  return (
    <View style={styles.bar}>
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.centre}>
        {onTitlePress ? (
          <View style={styles.title}>
            <Tappable
              aria-label={title}
              accessibilityHint={titleHint}
              onPress={() => onTitlePress()}
              style={[styles.titleButton, !!subtitle && styles.aboveSubtitle]}
            >
              <BarTitle isCentred title={title} />
              <Icon name="chevron-down" size={16} />
            </Tappable>
            {!!subtitle && (
              <View style={styles.overlaidSubtitle}>
                <BarSubtitle isCentred subtitle={subtitle} />
              </View>
            )}
          </View>
        ) : (
          <BarTitle isCentred title={title} subtitle={subtitle} />
        )}
      </View>
      <View style={styles.actions}>
        {actions}
        {helpKey && <HelpButton helpKey={helpKey} />}
      </View>
    </View>
  );
}

export function BarTitle({ title, subtitle, isCentred }: TitleProps & { isCentred?: boolean }) {
  return (
    <View style={styles.title}>
      <AppText
        isCentred={isCentred}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        role="heading"
        variant="heading"
        numberOfLines={isCentred ? 1 : 2}
      >
        {title}
      </AppText>
      {!!subtitle && <BarSubtitle isCentred={isCentred} subtitle={subtitle} />}
    </View>
  );
}

function BarSubtitle({ subtitle, isCentred }: { subtitle: string; isCentred?: boolean }) {
  return (
    <AppText
      isCentred={isCentred}
      variant="caption"
      tone="secondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {subtitle}
    </AppText>
  );
}

export function HelpButton({ helpKey }: { helpKey: HelpKey }) {
  const { t } = useTranslator();
  const { showHelp } = useDialogs();
  return (
    <IconButton
      icon="help-circle-outline"
      label={t('common.help')}
      onPress={() => showHelp(helpKey)}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  centre: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  titleButton: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
  // Inside the button, screen readers would skip the subtitle. It lies over the padding instead.
  aboveSubtitle: { paddingBottom: SPACING.lg },
  overlaidSubtitle: { marginTop: -SPACING.lg - 2, pointerEvents: 'none' },
  actions: { minWidth: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
});
