import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { VirtualList } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { fitViewport } from '@/core/canvas/viewport';
import type { SetPreview } from '@/core/class-set/set-preview';
import { clampNumber } from '@/core/numbers';
import { useThumbnail } from '@/hooks/library/use-thumbnail';
import { useLayoutSize } from '@/hooks/window/use-layout-size';

import { CoursePageSheet } from './course-page-sheet';
import { CourseThumbnail } from './course-thumbnail';
import { SetSummary } from './set-summary';

const GRID_PADDING = SPACING.md;
const CELL_PADDING = SPACING.xs;
const MIN_COLUMN_COUNT = 3;
const WIDE_CELL_MIN_WIDTH = 150;
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 1.8;

export function ThumbnailGrid({ preview }: { preview: SetPreview }) {
  const { document, courses, bounds } = preview;
  const { uri: imageUri } = useThumbnail(document);
  const [gridSize, onLayout] = useLayoutSize();
  const [openCourseId, setOpenCourseId] = useState<string | null>(null);

  const gridWidth = gridSize?.width ?? 0;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / WIDE_CELL_MIN_WIDTH));
  const width = (gridWidth - 2 * GRID_PADDING) / columnCount - 2 * CELL_PADDING;
  const aspectRatio = clampNumber(bounds.width / bounds.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  const size = { width, height: width / aspectRatio };
  const frame = { size, viewport: fitViewport(bounds, size) };

  return (
    <View style={styles.grid} onLayout={onLayout}>
      {gridWidth > 0 && (
        <VirtualList
          data={courses}
          numColumns={columnCount}
          contentContainerStyle={styles.content}
          ListHeaderComponent={<SetSummary preview={preview} />}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              <CourseThumbnail
                document={document}
                course={item}
                imageUri={imageUri}
                frame={frame}
                onPress={() => setOpenCourseId(item.id)}
              />
            </View>
          )}
        />
      )}
      <CoursePageSheet
        document={document}
        courseId={openCourseId}
        onClose={() => setOpenCourseId(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { padding: GRID_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
