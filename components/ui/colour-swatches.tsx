import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, RADII } from '@/constants/metrics';
import { CANVAS_COLOURS, SWATCH_COLOURS, type Palette } from '@/constants/palette';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Tappable } from './tappable';

interface ColourSwatchesProps {
  label: string;
  /** `#RRGGBB`. A colour that is not one of the swatches is shown as an extra swatch. */
  value: string;
  onChange: (colour: string) => void;
}

export function ColourSwatches({ label, value, onChange }: ColourSwatchesProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslator();
  const selectedHex = value.toUpperCase();
  const swatches = SWATCH_COLOURS.some(({ hex }) => hex === selectedHex)
    ? SWATCH_COLOURS
    : [...SWATCH_COLOURS, { name: 'other', hex: selectedHex } as const];

  return (
    <View style={styles.group}>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {swatches.map(({ name, hex }) => (
          <Tappable
            key={name}
            role="radio"
            aria-label={t(`common.colours.${name}`)}
            aria-checked={hex === selectedHex}
            onPress={() => onChange(hex)}
            style={[styles.ring, hex === selectedHex && styles.selectedRing]}
          >
            <View style={[styles.swatch, { backgroundColor: hex }]}>
              {hex === selectedHex && (
                <Icon name="checkmark" size={18} colour={CANVAS_COLOURS.paper} />
              )}
            </View>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    group: { gap: 6 },
    swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
    ring: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      padding: 3,
      borderRadius: RADII.pill,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    selectedRing: { borderColor: palette.text },
    swatch: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      borderWidth: palette.isDark ? 1 : 0,
      borderColor: palette.outline,
    },
  });
