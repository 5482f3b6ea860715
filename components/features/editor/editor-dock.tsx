import { ScrollView, StyleSheet, View } from 'react-native';

import { CourseStrip } from '@/components/features/course/course-strip';
import { CourseToolbar } from '@/components/features/course/course-toolbar';
import { SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { findControl, findOverlay } from '@/core/document/queries';
import { useActiveCourseId } from '@/hooks/editor/use-active-course-id';
import { useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useStyles } from '@/hooks/use-styles';
import { useIsWideLayout } from '@/hooks/window/use-is-wide-layout';

import { AreaOptions } from './area-options';
import { SelectionCard } from './selection-card';
import { ToolGrid } from './tool-grid';
import { ToolHint } from './tool-hint';

export function BottomDock() {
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

/** For a phone in landscape. It also holds the prompts, and is hidden by a side panel. */
export function SideDock() {
  const styles = useStyles(createStyles);
  const hasPanel = useIsPanelVisible();
  return (
    <View style={[styles.sideDock, hasPanel && styles.hidden]}>
      <View style={styles.toolbar}>
        <ActiveToolbar />
      </View>
      <ScrollView contentContainerStyle={styles.prompts}>
        <SelectionCard />
        <ToolHint />
      </ScrollView>
      <View style={styles.strip}>
        <CourseStrip />
      </View>
    </View>
  );
}

/** An undo can remove the item that the open panel edits, and the panel then shows nothing. */
function useIsPanelVisible(): boolean {
  const panel = useEditorStore((state) => state.panel);
  const courseId = useActiveCourseId();
  return useDocumentValue((document) => {
    if (panel?.kind === 'controlDetail') return findControl(document, panel.controlId) !== null;
    if (panel?.kind === 'overlay') return findOverlay(document, panel.overlayId) !== null;
    if (panel?.kind === 'courseControls' || panel?.kind === 'courseSettings')
      return courseId !== null;
    return panel !== null;
  });
}

/** Both toolbars stay mounted, because mounting one costs as much as drawing a course. */
function ActiveToolbar() {
  const styles = useStyles(createStyles);
  const isCourse = useActiveCourseId() !== null;
  const isShowingTools = useEditorStore((state) => state.isShowingTools);
  const setShowingTools = useEditorStore((state) => state.setShowingTools);
  const hasAreaOptions = useEditorStore(({ tool }) => tool === 'mask' || tool === 'outOfBounds');
  const hasCourseToolbar = isCourse && !isShowingTools;

  return (
    <>
      {hasAreaOptions && <AreaOptions />}
      <View style={(hasAreaOptions || hasCourseToolbar) && styles.hidden}>
        <ToolGrid canClose={isCourse && isShowingTools} />
      </View>
      <View style={(hasAreaOptions || !hasCourseToolbar) && styles.hidden}>
        <CourseToolbar onShowTools={() => setShowingTools(true)} />
      </View>
    </>
  );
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
    sideDock: { width: 352, maxWidth: '56%', borderLeftWidth: 1, borderColor: palette.hairline },
    hidden: { display: 'none' },
    prompts: { gap: SPACING.xs, padding: SPACING.xs },
  });
