import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/metrics';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/use-palette';
import type { IconName } from '@/types/ui';

export const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'bulb',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
  info: 'information-circle',
};

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

/** Decorative: the control that contains it carries the accessible name. */
export function Icon({ name, size = 22, colour }: IconProps) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={colour ?? palette.text} />;
}

export function IconTile({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }) {
  const { foreground, background } = usePalette().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon name={icon} size={18} colour={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 32,
    height: 32,
    borderRadius: RADII.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
