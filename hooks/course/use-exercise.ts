import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getCourseTotals } from '@/core/course/course-totals';
import { resolveCourse } from '@/core/course/resolve-course';
import { updateCourse } from '@/core/edits/course-edits';
import { createExercise, getSizeSetting, setExercise } from '@/core/exercise/exercise-settings';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useStores } from '@/hooks/use-app-context';
import { useApplyEdit, useOpenDocument } from '@/hooks/use-document';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';
import type { Exercise, ExerciseKind } from '@/types/exercise';

export function useExercise(courseId: string) {
  const { t, formatDistance } = useTranslator();
  const navigation = useNavigation();
  const notices = useNotices();
  const { editorStore } = useStores();
  const applyEdit = useApplyEdit();
  const document = useOpenDocument();
  const [isDrawingRoute, setDrawingRoute] = useState(false);
  useAndroidBack(isDrawingRoute, () => setDrawingRoute(false));

  const resolved = resolveCourse(document, courseId);
  const exercise = resolved.course?.exercise ?? null;
  const mode = resolved.course?.mode ?? 'line';
  const hasDrawnRoute = exercise?.kind === 'line' && exercise.drawnLegs.length > 0;
  const { lengthMetres } = getCourseTotals(document, resolved);

  const changeExercise = (next: Exercise | null, mergeKey?: string) =>
    applyEdit((current) => setExercise(current, courseId, next), mergeKey);

  const offerUndo = (message: string) =>
    notices.showInfo(message, {
      label: t('common.undo'),
      onPress: () => applyEdit((current) => updateCourse(current, courseId, { exercise, mode })),
    });

  return {
    courseName: resolved.course?.name,
    hasControls: resolved.course !== null && resolved.visits.length > 0,
    exercise,
    sizeSetting:
      exercise && exercise.kind !== 'line' ? getSizeSetting(document, courseId, exercise) : null,
    routeLength: lengthMetres === null ? undefined : formatDistance(lengthMetres),
    isLineMode: mode === 'line',
    hasDrawnRoute,
    isDrawingRoute,
    setDrawingRoute,
    /** Consecutive changes of the settings form one undo step. */
    changeSettings: (next: Exercise) => changeExercise(next, `exercise/${courseId}`),
    chooseKind: (kind: ExerciseKind) => {
      if (kind === exercise?.kind) return;
      changeExercise(createExercise(document, courseId, kind));
      if (hasDrawnRoute) offerUndo(t('exercise.route.cleared'));
      if (kind === 'line' && mode !== 'line') offerUndo(t('exercise.route.modeChanged'));
    },
    clearRoute: () => {
      changeExercise(createExercise(document, courseId, 'line'));
      offerUndo(t('exercise.route.cleared'));
    },
    removeExercise: () => {
      changeExercise(null);
      offerUndo(t('exercise.removed'));
    },
    openExport: () => navigation.navigate('Export', { courseId }),
    addControls: () => {
      editorStore.getState().setAddingVisits(true);
      navigation.goBack();
    },
  };
}
