import { StyleSheet, View } from 'react-native';

import { CourseStrip } from '@/components/features/course/course-strip';
import { CourseToolbar } from '@/components/features/course/course-toolbar';
import type { Palette } from '@/constants/palette';
import { findCourse } from '@/core/document/queries';
import { useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { useStyles } from '@/hooks/use-styles';

import { AreaOptions } from './area-options';
import { ToolGrid } from './tool-grid';

export function EditorDock() {
  const styles = useStyles(createStyles);
  const isWide = useIsWideLayout();
  return (
    <View style={[styles.dock, isWide && styles.wideDock]}>
      <View style={[styles.toolbar, isWide && styles.wideToolbar]}>
        <ActiveToolbar />
      </View>
      <View style={isWide ? styles.wideStrip : styles.strip}>
        <CourseStrip />
      </View>
    </View>
  );
}

function ActiveToolbar() {
  const courseId = useEditorStore((state) => state.activeCourseId);
  const isCourse = useDocumentValue((document) => findCourse(document, courseId) !== null);
  const isShowingTools = useEditorStore((state) => state.isShowingTools);
  const setShowingTools = useEditorStore((state) => state.setShowingTools);
  const hasAreaOptions = useEditorStore(({ tool }) => tool === 'mask' || tool === 'outOfBounds');

  if (hasAreaOptions) return <AreaOptions />;
  if (!isCourse) return <ToolGrid />;
  if (isShowingTools) return <ToolGrid onClose={() => setShowingTools(false)} />;
  return <CourseToolbar onShowTools={() => setShowingTools(true)} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    dock: { borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.page },
    wideDock: { flexDirection: 'row', alignItems: 'center' },
    // Every toolbar gets the same height, so that swapping them does not resize the canvas.
    toolbar: { minHeight: 104, justifyContent: 'center' },
    wideToolbar: {
      width: 400,
      maxWidth: '60%',
      borderRightWidth: 1,
      borderColor: palette.hairline,
    },
    strip: { borderTopWidth: 1, borderColor: palette.hairline },
    wideStrip: { flex: 1 },
  });
