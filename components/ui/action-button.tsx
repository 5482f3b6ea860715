import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { RADII, SPACING, SPRINGS } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { useStyles } from '@/hooks/use-styles';
import type { IconName } from '@/types/ui';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Tappable } from './tappable';

const EDGE_HEIGHT = 2;

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  kind?: 'primary' | 'secondary' | 'outline' | 'text' | 'destructive';
  size?: 'regular' | 'large';
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function ActionButton({
  label,
  onPress,
  kind = 'primary',
  size = 'regular',
  icon,
  disabled,
  isLoading,
  style,
  'aria-label': accessibleName,
}: ActionButtonProps) {
  const colours = useStyles(createKindColours)[kind];
  const faceOffset = useSharedValue(0);
  const faceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: faceOffset.get() }] }));

  return (
    <Tappable
      aria-label={accessibleName ?? label}
      aria-busy={isLoading}
      // Otherwise Android dims the face and the edge separately, and the edge shows through.
      needsOffscreenAlphaCompositing
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      onPressIn={() => faceOffset.set(withSpring(EDGE_HEIGHT, SPRINGS.press))}
      onPressOut={() => faceOffset.set(withSpring(0, SPRINGS.press))}
      style={[styles.button, style]}
      pressedStyle={kind === 'text' ? undefined : styles.pressed}
    >
      <View style={[styles.edge, { backgroundColor: colours.edge }]} />
      <Animated.View
        style={[
          styles.face,
          styles[size],
          { backgroundColor: colours.face },
          kind === 'outline' && { borderWidth: 1.5, borderColor: colours.edge },
          faceStyle,
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colours.label} />}
        {icon && !isLoading && <Icon name={icon} size={20} colour={colours.label} />}
        <AppText variant="button" isCentred style={[styles.label, { color: colours.label }]}>
          {label}
        </AppText>
      </Animated.View>
    </Tappable>
  );
}

/** Buttons share one line, and wrap when their labels need more width. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.rowCell}>{child}</View>)}
    </View>
  );
}

const createKindColours = (palette: Palette) => {
  const { error } = palette.tones;
  return {
    primary: { face: palette.accent, edge: palette.accentEdge, label: palette.onAccent },
    secondary: { face: palette.inset, edge: palette.hairline, label: palette.text },
    outline: { face: palette.card, edge: palette.accentText, label: palette.accentText },
    text: { face: 'transparent', edge: 'transparent', label: palette.accentText },
    destructive: { face: error.background, edge: error.foreground, label: error.foreground },
  };
};

const styles = StyleSheet.create({
  button: { paddingBottom: EDGE_HEIGHT, borderRadius: RADII.md },
  pressed: { opacity: 0.9 },
  edge: { ...StyleSheet.absoluteFill, top: EDGE_HEIGHT, borderRadius: RADII.md },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
  },
  regular: { minHeight: 48 - EDGE_HEIGHT },
  large: { minHeight: 56 - EDGE_HEIGHT },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  rowCell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
