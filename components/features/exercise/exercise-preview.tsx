import { StyleSheet, View } from 'react-native';

import { PagePreview } from '@/components/drawing/page-preview';
import { PillGroup } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { useExercisePreview } from '@/hooks/course/use-exercise-preview';
import { useTranslator } from '@/hooks/use-translator';

const VIEWS = ['participant', 'solution'] as const;

export function ExercisePreview({ courseId }: { courseId: string }) {
  const { t } = useTranslator();
  const { scenes, hasExercise, view, setView } = useExercisePreview(courseId);
  return (
    <>
      {hasExercise && (
        <View style={styles.viewSwitch}>
          <PillGroup
            isLabelHidden
            label={t('exercise.view.label')}
            value={view}
            options={VIEWS.map((value) => ({ value, label: t(`exercise.view.${value}`) }))}
            onChange={setView}
          />
        </View>
      )}
      <PagePreview scenes={scenes} />
    </>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { alignItems: 'center', paddingTop: SPACING.xs },
});
