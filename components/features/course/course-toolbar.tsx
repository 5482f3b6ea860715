import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, Tappable } from '@/components/ui';
import { ToolButton } from '@/components/ui/tool-button';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/metrics';
import { formatCourseSummary } from '@/core/course/course-summary';
import { useActiveCourseId } from '@/hooks/editor/use-active-course-id';
import { useStores } from '@/hooks/use-app-context';
import { useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useTranslator } from '@/hooks/use-translator';

export function CourseToolbar({ onShowTools }: { onShowTools: () => void }) {
  const { t } = useTranslator();
  const { navigate } = useNavigation();
  const { editorStore } = useStores();
  const { setPanel, setAddingVisits } = editorStore.getState();
  const isAddingVisits = useEditorStore((state) => state.isAddingVisits);

  return (
    <View style={styles.toolbar}>
      <CourseTotals />
      <View style={styles.buttons}>
        <ToolButton
          icon={isAddingVisits ? 'checkmark-circle' : 'add-circle-outline'}
          label={t(isAddingVisits ? 'common.done' : 'course.toolbar.add')}
          aria-label={t(
            isAddingVisits ? 'course.toolbar.stopAdding' : 'course.toolbar.addControls',
          )}
          isSelected={isAddingVisits}
          onPress={() => setAddingVisits(!isAddingVisits)}
        />
        <ToolButton
          icon="swap-vertical-outline"
          label={t('course.toolbar.order')}
          aria-label={t('course.list.title')}
          onPress={() => setPanel({ kind: 'courseControls' })}
        />
        <ToolButton
          icon="options-outline"
          label={t('course.toolbar.settings')}
          aria-label={t('course.settings.title')}
          onPress={() => setPanel({ kind: 'courseSettings' })}
        />
        <ToolButton icon="shapes-outline" label={t('course.toolbar.tools')} onPress={onShowTools} />
        <ActionButton
          label={t('course.toolbar.export')}
          onPress={() => navigate('Export', { courseId: editorStore.getState().activeCourseId })}
        />
      </View>
    </View>
  );
}

function CourseTotals() {
  const translator = useTranslator();
  const { navigate } = useNavigation();
  const courseId = useActiveCourseId();
  // The toolbar is hidden on the master map, where no edit should render it.
  const document = useDocumentValue((openDocument) => (courseId === null ? null : openDocument));
  if (courseId === null || !document) return null;

  return (
    <View style={styles.totals}>
      <AppText variant="labelStrong" aria-live="polite">
        {formatCourseSummary(document, courseId, translator)}
      </AppText>
      {document.metresPerPixel === null && (
        <Tappable style={styles.calibrateLink} onPress={() => navigate('Calibration')}>
          <AppText variant="labelStrong" tone="accent">
            {translator.t('course.calibrateMap')}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The two halves share one line from a width of about 640.
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  totals: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 280,
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  calibrateLink: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  buttons: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 340,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
