import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { RADII, SPACING } from '@/constants/metrics';
import { CANVAS_COLOURS } from '@/constants/palette';
import { getDraftShape, isAreaTool, MIN_POLYGON_VERTEX_COUNT } from '@/core/canvas/new-overlays';
import { findCourse } from '@/core/document/queries';
import { useActiveCourseId } from '@/hooks/use-active-course-id';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useTranslator } from '@/hooks/use-translator';
import type { MessageKey } from '@/locales/translator';
import type { Course } from '@/types/course';
import type { EditorViewState } from '@/types/editor';

/** Says what the next touch on the canvas will do. Touches pass through it. */
export function ToolHint() {
  const { t } = useTranslator();
  const courseId = useActiveCourseId();
  const isMasterMap = courseId === null;
  const addingHintKey = useDocumentValue((document) =>
    getAddingHintKey(findCourse(document, courseId)),
  );
  const toolHintKey = useEditorStore((view) => getToolHintKey(view, addingHintKey));
  const hintKey = useDocumentValue(({ controls }): MessageKey | null => {
    if (toolHintKey === null)
      return isMasterMap && controls.length === 0 ? 'editor.hints.emptyMap' : null;
    const isFurtherStart =
      toolHintKey === 'editor.hints.start' && controls.some(({ kind }) => kind === 'start');
    return isFurtherStart ? 'editor.hints.furtherStart' : toolHintKey;
  });
  const cancelCurrentStep = useEditorStore((state) => state.cancelCurrentStep);
  // Back ends what the hint announces before it leaves the screen.
  useAndroidBack(toolHintKey !== null, cancelCurrentStep);
  if (!hintKey) return null;
  return (
    <View style={styles.hint}>
      <AppText isCentred variant="captionStrong" aria-live="polite" style={styles.text}>
        {t(hintKey)}
      </AppText>
    </View>
  );
}

function getAddingHintKey(course: Course | null): MessageKey {
  if (course?.mode === 'score') return 'editor.hints.addScoreVisits';
  const hasLoops = course?.mode === 'line' && course.type === 'butterfly';
  return hasLoops ? 'editor.hints.addLoopVisits' : 'editor.hints.addVisits';
}

function getToolHintKey(view: EditorViewState, addingHintKey: MessageKey): MessageKey | null {
  const { tool, draftPoints, selection } = view;
  if (view.isAddingVisits) {
    return selection?.kind === 'leg' ? 'editor.hints.insertVisit' : addingHintKey;
  }
  if (tool === null) return selection?.kind === 'frame' ? 'editor.hints.frame' : null;
  if (!isAreaTool(tool)) return `editor.hints.${tool}`;
  // The selection card has just appeared for the new shape, and the two would crowd the map.
  if (selection) return null;
  if (getDraftShape(view) !== 'polygon') {
    return draftPoints.length > 0 ? 'editor.hints.secondCorner' : 'editor.hints.box';
  }
  const canClose = draftPoints.length >= MIN_POLYGON_VERTEX_COUNT;
  return canClose ? 'editor.hints.closePolygon' : 'editor.hints.polygon';
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.lg,
    backgroundColor: CANVAS_COLOURS.selection,
    borderWidth: 1,
    borderColor: CANVAS_COLOURS.casing,
    pointerEvents: 'none',
  },
  text: { color: CANVAS_COLOURS.casing },
});
