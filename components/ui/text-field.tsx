import { useState, type Ref } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';

import { RADII, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { useStyles } from '@/hooks/use-styles';
import type { IconName } from '@/types/ui';

import { AppText } from './app-text';
import { Icon } from './icon';
import { AppTextInput } from './text-input';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} size={18} />}
        {!!prefix && <AppText tone="secondary">{prefix}</AppText>}
        <AppTextInput
          aria-label={label}
          aria-invalid={!!error}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {!!suffix && <AppText tone="secondary">{suffix}</AppText>}
      </View>
      {!!error && <FieldError message={error} />}
      {!!hint && !error && (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <AppText role="alert" aria-live="polite" variant="caption" tone="error">
      {message}
    </AppText>
  );
}

type FormTextFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = Pick<
  UseControllerProps<Values, Name>,
  'control' | 'name' | 'rules'
> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error'>;

/** A TextField bound to a string field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  ...fieldProps
}: FormTextFieldProps<Values, Name>) {
  const { field, fieldState } = useController({ control, name, rules });
  const { value, onChange, onBlur } = field;
  return (
    <TextField
      {...fieldProps}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      borderRadius: RADII.md,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.card,
    },
    focused: { borderColor: palette.accentText, boxShadow: `0 0 0 1px ${palette.accentText}` },
    invalid: {
      borderColor: palette.tones.error.foreground,
      boxShadow: `0 0 0 1px ${palette.tones.error.foreground}`,
    },
    input: { flex: 1, minHeight: 46 },
    multiline: { minHeight: 76, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  });
