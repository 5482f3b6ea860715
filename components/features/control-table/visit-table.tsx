import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { AppText, VirtualList } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import type { VisitTableRow } from '@/core/check/visit-table';
import { useTableMetrics } from '@/hooks/control/use-table-metrics';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';
import type { Control } from '@/types/control';
import type { Course } from '@/types/course';

import { PinnedCells } from './pinned-cells';
import { VisitRow } from './visit-row';

interface VisitTableProps {
  courses: readonly Course[];
  rows: VisitTableRow[];
  onOpenControl: (control: Control) => void;
}

/** Scrolls both ways, with the course names and the control column always in view. */
export function VisitTable({ courses, rows, onOpenControl }: VisitTableProps) {
  const { t } = useTranslator();
  const styles = useStyles(createStyles);
  const { pinnedWidth, columnWidth, headerHeight } = useTableMetrics();
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollX.set(contentOffset.x),
  );

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      onScroll={handleScroll}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.content, { width: pinnedWidth + courses.length * columnWidth }]}>
        <View style={styles.header}>
          <PinnedCells scrollX={scrollX}>
            <AppText variant="captionStrong" tone="secondary" style={styles.columnTitle}>
              {t('check.table.control')}
            </AppText>
            <AppText variant="captionStrong" tone="secondary" style={styles.columnTitle}>
              {t('check.table.visits')}
            </AppText>
          </PinnedCells>
          {courses.map(({ id, name }) => (
            <View
              key={id}
              style={[styles.courseCell, { width: columnWidth, height: headerHeight }]}
            >
              <View style={[styles.courseName, { width: headerHeight - SPACING.lg }]}>
                <AppText variant="captionStrong" numberOfLines={2}>
                  {name}
                </AppText>
              </View>
            </View>
          ))}
        </View>
        <VirtualList
          data={rows}
          keyExtractor={({ control }) => control.id}
          renderItem={({ item }) => (
            <VisitRow row={item} courses={courses} scrollX={scrollX} onPress={onOpenControl} />
          )}
        />
      </View>
    </Animated.ScrollView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    content: { flexGrow: 1 },
    header: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: palette.outline },
    columnTitle: { alignSelf: 'flex-end', marginBottom: SPACING.sm },
    courseCell: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRightWidth: StyleSheet.hairlineWidth,
      borderRightColor: palette.hairline,
    },
    courseName: { transform: [{ rotate: '-90deg' }] },
  });
