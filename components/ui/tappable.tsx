import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY } from '@/constants/metrics';
import { useServices } from '@/hooks/use-app-context';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, visible press feedback and a light haptic. */
export function Tappable({ style, pressedStyle, onPress, ...pressableProps }: TappableProps) {
  const { haptics } = useServices();
  const { disabled } = pressableProps;

  const handlePress = (event: GestureResponderEvent) => {
    haptics.playFeedback('press');
    onPress?.(event);
  };

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && (pressedStyle ?? styles.pressed),
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: DISABLED_OPACITY },
});
