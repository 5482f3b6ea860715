import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { useStyles } from '@/hooks/use-styles';
import type { ChoiceOption, IconName } from '@/types/ui';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Tappable } from './tappable';

interface ChoicePillProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  icon?: IconName;
  trailing?: ReactNode;
  disabled?: boolean;
  role?: 'radio' | 'checkbox' | 'tab' | 'button';
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function ChoicePill({
  label,
  isSelected,
  onPress,
  icon,
  trailing,
  role = 'radio',
  style,
  ...tappableProps
}: ChoicePillProps) {
  const styles = useStyles(createStyles);
  return (
    <Tappable
      {...tappableProps}
      role={role}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={() => onPress()}
      style={[styles.pill, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={18} />}
      <AppText variant="labelStrong" numberOfLines={role === 'tab' ? 1 : 2} style={styles.label}>
        {label}
      </AppText>
      {trailing}
    </Tappable>
  );
}

export interface ChoiceProps<Value> {
  value: Value;
  options: readonly ChoiceOption<Value>[];
  onChange: (value: Value) => void;
}

interface PillGroupProps<Value> extends ChoiceProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  disabled?: boolean;
}

export function PillGroup<Value>({
  label,
  isLabelHidden,
  disabled,
  value,
  options,
  onChange,
}: PillGroupProps<Value>) {
  const styles = useStyles(createStyles);
  // Three or more pills rarely fit at their usual padding, so they share the line.
  const isCompact = options.length > 2;
  return (
    <View style={styles.group}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.pills, isCompact && styles.compactPills]}
      >
        {options.map((option, index) => (
          <ChoicePill
            key={index}
            label={option.label}
            icon={option.icon}
            disabled={disabled || option.disabled}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={isCompact && styles.compactPill}
          />
        ))}
      </View>
    </View>
  );
}

/** Places PillGroups side by side, and wraps them when they do not fit. */
export function PillGroupRow({ children }: { children: ReactNode }) {
  const styles = useStyles(createStyles);
  return <View style={styles.groupRow}>{children}</View>;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    pill: {
      minHeight: MIN_TOUCH_TARGET,
      minWidth: MIN_TOUCH_TARGET,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 14,
      borderRadius: RADII.pill,
      borderWidth: 1.5,
      borderColor: palette.hairline,
      backgroundColor: palette.isDark ? palette.inset : palette.card,
    },
    selected: { borderColor: palette.accentText, backgroundColor: palette.accentSelected },
    label: { flexShrink: 1 },
    group: { gap: 6 },
    groupRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      gap: SPACING.md,
    },
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    compactPills: { gap: SPACING.xs },
    compactPill: { flexGrow: 1, paddingHorizontal: 5 },
  });
