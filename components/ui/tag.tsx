import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/metrics';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/use-palette';
import type { IconName } from '@/types/ui';

import { AppText } from './app-text';
import { Icon } from './icon';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { foreground, background } = usePalette().tones[tone];
  // The outer row keeps the tag at its own width in a column, and centred in a row.
  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.tag, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={13} colour={foreground} />}
        <AppText variant="captionStrong" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  tag: {
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
  },
  label: { flexShrink: 1 },
});
