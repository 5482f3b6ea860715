import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 160;

/** Fades its children in on mount, while they move into place from `offsetY`. */
export function FadeInView({ offsetY = 0, style, ...viewProps }: ViewProps & { offsetY?: number }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
