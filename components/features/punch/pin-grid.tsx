import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/ui';
import { MIN_TOUCH_TARGET, RADII } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { splitIntoChunks } from '@/core/collections';
import { PUNCH_GRID_SIZE } from '@/core/punch/pins';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';

const BORDER_WIDTH = 1;

interface PinGridProps {
  pins: readonly boolean[];
  onToggle: (pinIndex: number) => void;
}

export function PinGrid({ pins, onToggle }: PinGridProps) {
  const { t } = useTranslator();
  const styles = useStyles(createStyles);
  return (
    <View role="group" aria-label={t('punch.editor.pins')} style={styles.grid}>
      {splitIntoChunks(pins, PUNCH_GRID_SIZE).map((rowPins, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowPins.map((isSet, columnIndex) => (
            <Tappable
              key={columnIndex}
              role="checkbox"
              aria-checked={isSet}
              aria-label={t('punch.editor.pin', { row: rowIndex + 1, column: columnIndex + 1 })}
              onPress={() => onToggle(rowIndex * PUNCH_GRID_SIZE + columnIndex)}
              style={styles.cell}
            >
              <View style={[styles.socket, isSet && styles.pin]} />
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    // On the narrowest phones the grid extends into the screen's padding to keep its touch targets.
    grid: {
      width: '100%',
      minWidth: PUNCH_GRID_SIZE * MIN_TOUCH_TARGET + 2 * BORDER_WIDTH,
      maxWidth: 360,
      alignSelf: 'center',
      borderRadius: RADII.xl,
      borderWidth: BORDER_WIDTH,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
    row: { flexDirection: 'row' },
    cell: { flex: 1, aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
    socket: {
      width: 12,
      height: 12,
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: palette.outline,
    },
    pin: { width: 30, height: 30, borderColor: palette.text, backgroundColor: palette.text },
  });
