import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/metrics';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/use-palette';
import type { LabelledAction } from '@/types/ui';

import { AppText } from './app-text';
import { ChoicePill } from './choice-pill';
import { Icon, TONE_ICONS } from './icon';

interface BannerProps {
  tone?: Tone;
  title?: string;
  message: string;
  actions?: readonly LabelledAction[];
}

export function Banner({ tone = 'info', title, message, actions }: BannerProps) {
  const { foreground, background } = usePalette().tones[tone];
  const isProblem = tone === 'error' || tone === 'warning';
  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <View accessible role={isProblem ? 'alert' : undefined} aria-live="polite" style={styles.row}>
        <Icon name={TONE_ICONS[tone]} size={20} colour={foreground} />
        <View style={styles.text}>
          {!!title && <AppText variant="labelStrong">{title}</AppText>}
          <AppText variant="small">{message}</AppText>
        </View>
      </View>
      {!!actions?.length && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <ChoicePill key={action.label} role="button" isSelected={false} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.lg },
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
