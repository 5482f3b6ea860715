import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { RADII, SPACING } from '@/constants/metrics';
import { CANVAS_COLOURS } from '@/constants/palette';
import { getAddingHintKey, getToolHintKey } from '@/core/canvas/tool-hints';
import { findCourse } from '@/core/document/queries';
import { useActiveCourseId } from '@/hooks/editor/use-active-course-id';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useTranslator } from '@/hooks/use-translator';
import type { MessageKey } from '@/locales/translator';

/** Describes what the next touch on the canvas will do. Touches pass through it. */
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
  // While a tool or mode is active, Back cancels it instead of leaving the screen.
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
