import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useStepper, type StepperOptions } from '@/hooks/use-stepper';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { ListRow, type RowProps } from './list-row';
import { FieldError } from './text-field';
import { AppTextInput } from './text-input';

const VALUE_BOX_WIDTH = 76;
const BUTTONS_WIDTH = 2 * (MIN_TOUCH_TARGET + SPACING.xs);
const MIN_LABEL_WIDTH = 112;
const ICON_COLUMN_WIDTH = 44;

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
  const { fontScale } = useWindowDimensions();
  const width = BUTTONS_WIDTH + VALUE_BOX_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View style={[styles.stepper, { width }]}>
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
            placeholder={emptyLabel}
            value={stepper.text}
            onChangeText={stepper.changeText}
            onBlur={stepper.finishTyping}
            style={styles.input}
          />
          {!!unit && stepper.text !== '' && (
            <AppText variant="caption" tone="secondary" style={styles.unit}>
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
  ...stepperProps
}: Pick<RowProps, 'description' | 'icon'> & StepperProps) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const labelWidth = MIN_LABEL_WIDTH * fontScale + (icon ? ICON_COLUMN_WIDTH : 0);
  return (
    <View style={styles.row}>
      <View style={[styles.rowLabel, { flexBasis: labelWidth }]}>
        <ListRow label={stepperProps.label} description={description} icon={icon} />
      </View>
      <View style={styles.rowStepper}>
        <Stepper {...stepperProps} />
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    stepper: { gap: SPACING.xs },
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
    rowLabel: { flexGrow: 1, maxWidth: '100%', marginRight: -10 },
    rowStepper: { marginLeft: 'auto', paddingVertical: 6, paddingRight: SPACING.md },
  });
