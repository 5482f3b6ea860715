import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, RADII, SHADOWS } from '@/constants/metrics';
import type { Palette, Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/use-palette';
import { useStyles } from '@/hooks/use-styles';
import type { IconName } from '@/types/ui';

import { Icon } from './icon';
import { Tappable } from './tappable';

const REPEAT_INTERVAL_MS = 80;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` is for buttons over a canvas. */
  kind?: 'plain' | 'filled' | 'floating';
  tone?: Tone;
  disabled?: boolean;
  isSelected?: boolean;
  /** Calls `onPress` repeatedly during a long press. */
  repeatsOnHold?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  kind = 'plain',
  tone,
  disabled,
  isSelected,
  repeatsOnHold,
}: IconButtonProps) {
  const styles = useStyles(createStyles);
  const { tones } = usePalette();
  const [isHeld, setIsHeld] = useState(false);
  // A button that becomes disabled during a press may never receive `onPressOut`.
  if (isHeld && disabled) setIsHeld(false);

  return (
    <Tappable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      disabled={disabled}
      onPress={() => onPress()}
      onLongPress={repeatsOnHold ? () => setIsHeld(true) : undefined}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, styles[kind], isSelected && styles.selected]}
      pressedStyle={styles.selected}
    >
      <Icon name={icon} colour={tone && tones[tone].foreground} />
      {isHeld && <RepeatTimer onTick={onPress} />}
    </Tappable>
  );
}

/** A component, so that idle buttons run no effect. */
function RepeatTimer({ onTick }: { onTick: () => void }) {
  const handleTick = useEffectEvent(onTick);
  useEffect(() => {
    const timer = setInterval(() => handleTick(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return null;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      borderRadius: RADII.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    plain: {},
    filled: { backgroundColor: palette.inset },
    floating: {
      backgroundColor: palette.card,
      borderWidth: 1,
      borderColor: palette.hairline,
      boxShadow: SHADOWS.raised,
    },
    selected: { backgroundColor: palette.accentSelected },
  });
