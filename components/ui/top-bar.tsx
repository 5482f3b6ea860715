import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING, TOP_BAR_HEIGHT } from '@/constants/metrics';
import { useDialogs } from '@/hooks/use-dialogs';
import { useTranslator } from '@/hooks/use-translator';
import type { HelpKey } from '@/locales/translator';

import { AppText } from './app-text';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Tappable } from './tappable';

/** A title shares its line with buttons, so it grows less than other text. */
const TITLE_FONT_SCALE = 1.4;

interface TitleProps {
  title: string;
  subtitle?: string;
}

interface TopBarProps extends TitleProps {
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
  const heading = <BarTitle isCentred title={title} subtitle={subtitle} />;

  return (
    <View style={styles.bar}>
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.centre}>
        {onTitlePress ? (
          <Tappable
            aria-label={title}
            accessibilityHint={titleHint}
            onPress={() => onTitlePress()}
            style={styles.titleButton}
          >
            {heading}
            <Icon name="chevron-down" size={16} />
          </Tappable>
        ) : (
          heading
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
  const textProps = { isCentred, numberOfLines: 1, maxFontSizeMultiplier: TITLE_FONT_SCALE };
  return (
    <View style={styles.title}>
      <AppText {...textProps} role="heading" variant="heading" numberOfLines={isCentred ? 1 : 2}>
        {title}
      </AppText>
      {!!subtitle && (
        <AppText {...textProps} variant="caption" tone="secondary">
          {subtitle}
        </AppText>
      )}
    </View>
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
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
  actions: { minWidth: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
});
