import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { RADII, SPRINGS } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { usePalette } from '@/hooks/use-palette';
import { useStyles } from '@/hooks/use-styles';

import { Icon } from './icon';
import { ListRow, type RowProps } from './list-row';

const THUMB_TRAVEL = 20;

interface ToggleRowProps extends Omit<RowProps, 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size touch target and one accessible name. */
export function SwitchRow({ value, onChange, ...rowProps }: ToggleRowProps) {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRINGS.standard) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
        </View>
      }
    />
  );
}

export function CheckboxRow({
  value,
  onChange,
  ...rowProps
}: ToggleRowProps & { trailing?: ReactNode }) {
  const { accentText, outline } = usePalette();
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={24}
          colour={value ? accentText : outline}
        />
      }
    />
  );
}

export function RadioRow({
  isSelected,
  ...rowProps
}: RowProps & { isSelected: boolean; onPress: () => void }) {
  const { accentText, outline } = usePalette();
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          colour={isSelected ? accentText : outline}
        />
      }
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      width: 30 + THUMB_TRAVEL,
      padding: 3,
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.inset,
    },
    trackOn: { borderColor: palette.accentEdge, backgroundColor: palette.accent },
    thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: palette.outline },
    thumbOn: { backgroundColor: palette.card },
  });
