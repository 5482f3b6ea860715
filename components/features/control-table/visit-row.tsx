import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText, Tappable } from '@/components/ui';
import { RADII } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import type { VisitTableRow } from '@/core/check/visit-table';
import { getControlName } from '@/core/document/control-name';
import { formatNameList } from '@/core/name-list';
import { useTableMetrics } from '@/hooks/control/use-table-metrics';
import { useDocumentValue } from '@/hooks/use-document';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';
import type { Control } from '@/types/control';
import type { Course } from '@/types/course';

import { PinnedCells } from './pinned-cells';

const CELL_INSET = 6;

interface VisitRowProps {
  row: VisitTableRow;
  courses: readonly Course[];
  scrollX: SharedValue<number>;
  onPress: (control: Control) => void;
}

/** Only the cells that have a visit are rendered, which is a small part of a wide table. */
export function VisitRow({ row, courses, scrollX, onPress }: VisitRowProps) {
  const { control, visitCounts, totalVisitCount } = row;
  const translator = useTranslator();
  const styles = useStyles(createStyles);
  const { pinnedWidth, columnWidth, rowHeight } = useTableMetrics();
  const name = useDocumentValue((document) => getControlName(document, control, translator));
  const courseNames = [...visitCounts.keys()].flatMap((index) => courses[index]?.name ?? []);
  const summary = translator.t('check.table.rowLabel', { name, count: totalVisitCount });

  return (
    <View>
      <View aria-hidden style={[styles.row, { height: rowHeight }]}>
        <PinnedCells scrollX={scrollX}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="labelStrong" tone={totalVisitCount === 0 ? 'warning' : 'secondary'}>
            {totalVisitCount}
          </AppText>
        </PinnedCells>
        {[...visitCounts].map(([courseIndex, visitCount], cellIndex) => (
          <View
            key={cellIndex}
            style={[
              styles.cell,
              {
                left: pinnedWidth + courseIndex * columnWidth + CELL_INSET,
                width: columnWidth - 2 * CELL_INSET,
              },
            ]}
          >
            <AppText variant="labelStrong">{visitCount}</AppText>
          </View>
        ))}
      </View>
      {/* Screen readers get one sentence for the row instead of its bare numbers. */}
      <Tappable
        aria-label={`${summary} ${formatNameList(courseNames, translator)}`.trim()}
        onPress={() => onPress(control)}
        style={styles.button}
        pressedStyle={styles.pressed}
      />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: palette.hairline,
      backgroundColor: palette.card,
    },
    button: { ...StyleSheet.absoluteFill, zIndex: 2 },
    pressed: { backgroundColor: palette.pressed },
    name: { flexShrink: 1 },
    cell: {
      position: 'absolute',
      top: CELL_INSET,
      bottom: CELL_INSET,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.sm,
      backgroundColor: palette.accentSelected,
    },
  });
