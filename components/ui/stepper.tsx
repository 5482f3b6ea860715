import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { useStepper, type StepperOptions } from '@/hooks/use-stepper';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { ListRow, type RowProps } from './list-row';
import { FieldError } from './text-field';
import { AppTextInput } from './text-input';

/** The value box has a fixed width, so its text grows less than other text. */
const VALUE_FONT_SCALE = 1.3;
const MIN_LABEL_WIDTH = 130;

interface StepperProps extends StepperOptions {
  /** The accessible name. It is not displayed. */
  label: string;
  unit?: string;
  emptyLabel?: string;
  disabled?: boolean;
}

export function Stepper({ label, unit, emptyLabel, disabled, ...options }: StepperProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslator();
  const stepper = useStepper(options);

  return (
    <View style={styles.stepper}>
      <View style={styles.controls}>
        <IconButton
          repeatsOnHold
          kind="filled"
          icon="remove"
          label={t('common.decrease', { label })}
          disabled={disabled || !stepper.canDecrease}
          onPress={stepper.decreaseValue}
        />
        <View style={[styles.box, !!stepper.error && styles.invalid, disabled && styles.disabled]}>
          <AppTextInput
            selectTextOnFocus
            aria-label={label}
            aria-disabled={disabled}
            readOnly={disabled}
            // Decimal pads have no minus sign.
            keyboardType={options.min < 0 ? 'numbers-and-punctuation' : 'decimal-pad'}
            returnKeyType="done"
            maxFontSizeMultiplier={VALUE_FONT_SCALE}
            placeholder={emptyLabel}
            value={stepper.text}
            onChangeText={stepper.changeText}
            onBlur={stepper.finishTyping}
            style={styles.input}
          />
          {!!unit && stepper.text !== '' && (
            <AppText
              variant="caption"
              tone="secondary"
              maxFontSizeMultiplier={VALUE_FONT_SCALE}
              style={styles.unit}
            >
              {unit}
            </AppText>
          )}
        </View>
        <IconButton
          repeatsOnHold
          kind="filled"
          icon="add"
          label={t('common.increase', { label })}
          disabled={disabled || !stepper.canIncrease}
          onPress={stepper.increaseValue}
        />
      </View>
      {!!stepper.error && <FieldError message={stepper.error} />}
    </View>
  );
}

/** The stepper moves below the label when the row is too narrow for both. */
export function StepperRow({
  description,
  icon,
  tone,
  leading,
  ...stepperProps
}: RowProps & StepperProps) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={{ flexGrow: 1, flexBasis: MIN_LABEL_WIDTH * fontScale, maxWidth: '100%' }}>
        <ListRow {...{ description, icon, tone, leading }} label={stepperProps.label} />
      </View>
      <View style={styles.rowStepper}>
        <Stepper {...stepperProps} />
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    stepper: { width: 172, gap: SPACING.xs },
    controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    box: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADII.md,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
    invalid: { borderColor: palette.tones.error.foreground },
    disabled: { opacity: DISABLED_OPACITY },
    input: { flex: 1, minHeight: MIN_TOUCH_TARGET, textAlign: 'center' },
    unit: { paddingRight: 6 },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    rowStepper: { marginLeft: 'auto', paddingVertical: 6, paddingRight: SPACING.md },
  });
