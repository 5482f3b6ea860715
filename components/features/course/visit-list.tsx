import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { AppText } from '@/components/ui';
import { ToolButton } from '@/components/ui/tool-button';
import { SPACING } from '@/constants/metrics';
import { useVisitList } from '@/hooks/course/use-visit-list';
import { useTranslator } from '@/hooks/use-translator';
import type { Course } from '@/types/course';

import { ControlPicker } from './control-picker';
import { VisitListRow } from './visit-list-row';

export function VisitList({ course }: { course: Course }) {
  const { t, formatDistance } = useTranslator();
  const list = useVisitList(course);
  const { rows, selectedRow, finishLeg } = list;
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const [draggedKey, setDraggedKey] = useState<string | null>(null);
  const moveSelectedRow = (offset: number) => {
    const fromIndex = selectedRow?.listIndex ?? 0;
    if (rows[fromIndex + offset]) list.moveRow(fromIndex, fromIndex + offset);
  };

  return (
    <>
      <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        {rows.length === 0 && (
          <AppText tone="secondary" isCentred>
            {t('course.list.empty')}
          </AppText>
        )}
        <Sortable.Grid
          // The grid keeps its own order after a drop, so a refused move remounts it.
          key={list.refusedMoveCount}
          customHandle
          data={rows}
          keyExtractor={(row) => row.key}
          rowGap={SPACING.xs}
          dragActivationDelay={0}
          activeItemScale={1.02}
          overDrag="vertical"
          scrollableRef={scrollViewRef}
          // Once enabled, the grid runs a callback on every frame until a drag ends.
          autoScrollEnabled={draggedKey !== null}
          onDragStart={({ key }) => setDraggedKey(key)}
          onActiveItemDropped={({ key }) =>
            setDraggedKey((latest) => (latest === key ? null : latest))
          }
          onDragEnd={({ fromIndex, toIndex }) => list.moveRow(fromIndex, toIndex)}
          renderItem={({ item }) => (
            <VisitListRow
              row={item}
              isSelected={item === selectedRow}
              onPress={list.toggleRow}
              onRemove={list.removeRow}
            />
          )}
        />
        {finishLeg && finishLeg.lengthMetres !== null && rows.length > 0 && (
          <AppText variant="small" tone="secondary" isCentred>
            {t('common.finish')} · {formatDistance(finishLeg.lengthMetres)}
          </AppText>
        )}
      </Animated.ScrollView>
      <View style={styles.actions}>
        {selectedRow ? (
          <>
            <ToolButton
              icon="arrow-up"
              label={t('course.list.moveUp')}
              onPress={() => moveSelectedRow(-1)}
            />
            <ToolButton
              icon="arrow-down"
              label={t('course.list.moveDown')}
              onPress={() => moveSelectedRow(1)}
            />
            <ToolButton
              icon="pencil-outline"
              label={t('course.list.editControl')}
              onPress={() => list.editControl(selectedRow)}
            />
            <ToolButton
              icon="checkmark"
              label={t('common.done')}
              onPress={() => list.toggleRow(selectedRow)}
            />
          </>
        ) : (
          <>
            <ToolButton
              icon="list-outline"
              label={t('course.list.addFromList')}
              onPress={() => setPickerOpen(true)}
            />
            <ToolButton
              icon="map-outline"
              label={t('course.list.addOnMap')}
              onPress={list.startAddingOnMap}
            />
          </>
        )}
      </View>
      <ControlPicker course={course} isOpen={isPickerOpen} onClose={() => setPickerOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  actions: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
