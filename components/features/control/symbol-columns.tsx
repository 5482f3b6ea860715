import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Tappable } from '@/components/ui';
import { MIN_TOUCH_TARGET, RADII } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { localiseFeatureSize } from '@/core/descriptions/feature-size';
import { getSymbolName } from '@/core/descriptions/symbol-search';
import { DESCRIPTION_COLUMNS, findCellSymbol } from '@/core/descriptions/symbols';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';
import type { ControlDescription, DescriptionColumn } from '@/types/control';

import { SymbolGlyph } from './symbol-glyph';
import { SymbolPicker } from './symbol-picker';

interface SymbolColumnsProps {
  description: ControlDescription;
  onChange: (description: ControlDescription) => void;
}

/** Cells C to H as they appear on the description sheet. Each opens the picker for its column. */
export function SymbolColumns({ description, onChange }: SymbolColumnsProps) {
  const translator = useTranslator();
  const { t } = translator;
  const styles = useStyles(createStyles);
  const [pickerColumn, setPickerColumn] = useState<DescriptionColumn | null>(null);

  return (
    <View style={styles.field}>
      <AppText variant="label">{t('control.symbols.title')}</AppText>
      <View style={styles.cells}>
        {DESCRIPTION_COLUMNS.map((column, index) => {
          const value = description[column];
          const symbol = findCellSymbol(column, value);
          const valueName = symbol
            ? getSymbolName(symbol, translator)
            : value && localiseFeatureSize(value, translator);
          return (
            <Tappable
              key={column}
              aria-label={[t(`control.symbols.columns.${column}`), valueName]
                .filter(Boolean)
                .join(', ')}
              onPress={() => setPickerColumn(column)}
              style={[styles.cell, index > 0 && styles.divided]}
            >
              {symbol ? (
                <SymbolGlyph symbol={symbol} />
              ) : (
                <AppText
                  variant={value ? 'captionStrong' : 'label'}
                  tone={value ? 'primary' : 'secondary'}
                  isCentred
                >
                  {valueName ?? column.toUpperCase()}
                </AppText>
              )}
            </Tappable>
          );
        })}
      </View>
      <SymbolPicker
        column={pickerColumn}
        description={description}
        onChange={onChange}
        onClose={() => setPickerColumn(null)}
      />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    field: { gap: 6 },
    cells: {
      flexDirection: 'row',
      borderRadius: RADII.md,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.card,
    },
    cell: {
      flex: 1,
      minWidth: MIN_TOUCH_TARGET,
      minHeight: 52,
      alignItems: 'center',
      justifyContent: 'center',
    },
    divided: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: palette.outline },
  });
