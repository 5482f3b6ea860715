import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useStyles } from '@/hooks/use-styles';
import type { IconName } from '@/types/ui';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Tappable } from './tappable';

interface ToolButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** A custom drawing in place of `icon`. */
  glyph?: ReactNode;
  isSelected?: boolean;
  disabled?: boolean;
  role?: 'button' | 'radio';
  'aria-label'?: string;
}

export function ToolButton({
  label,
  onPress,
  icon,
  glyph,
  isSelected,
  disabled,
  role = 'button',
  'aria-label': accessibleName,
}: ToolButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <Tappable
      aria-label={accessibleName ?? label}
      accessibilityState={{ selected: isSelected }}
      role={role}
      aria-pressed={role === 'button' ? isSelected : undefined}
      aria-checked={role === 'radio' ? isSelected : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, isSelected && styles.selected]}
    >
      {icon ? <Icon name={icon} /> : glyph}
      <AppText
        adjustsFontSizeToFit
        variant="captionStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: MIN_TOUCH_TARGET,
      minHeight: 48,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 2,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.md,
    },
    selected: { backgroundColor: palette.accentSelected },
  });
