import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { SPACING } from '@/constants/metrics';
import type { Palette, Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/use-palette';
import { useStyles } from '@/hooks/use-styles';
import { useHasLargeText } from '@/hooks/window/use-has-large-text';
import type { IconName } from '@/types/ui';

import { AppText } from './app-text';
import { Icon, IconTile } from './icon';
import { Tappable } from './tappable';

export interface RowProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  disabled?: boolean;
}

interface ListRowProps
  extends RowProps, Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  value?: string;
  trailing?: ReactNode;
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  icon,
  tone,
  leading,
  value,
  trailing,
  isSelected,
  isDestructive,
  onPress,
  ...tappableProps
}: ListRowProps) {
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const rowStyle = [styles.row, isSelected && styles.selected];
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : tone} />}
      <View style={styles.text}>
        <AppText variant="bodyMedium" tone={isDestructive ? 'error' : 'primary'}>
          {label}
        </AppText>
        {!!value && hasLargeText && <AppText tone="secondary">{value}</AppText>}
        {!!description && (
          <AppText variant="small" tone="secondary">
            {description}
          </AppText>
        )}
      </View>
      {!!value && !hasLargeText && (
        <AppText tone="secondary" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Tappable
      {...tappableProps}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={rowStyle}
      pressedStyle={styles.pressed}
    >
      {content}
    </Tappable>
  );
}

export function NavigationRow({ trailing, ...rowProps }: ListRowProps & { onPress: () => void }) {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <>
          {trailing}
          <Icon name="chevron-forward" size={18} colour={palette.outline} />
        </>
      }
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
    },
    selected: { backgroundColor: palette.tones.accent.background },
    pressed: { backgroundColor: palette.pressed },
    text: { flex: 1, paddingVertical: 2 },
    value: { maxWidth: '45%', textAlign: 'right' },
  });
