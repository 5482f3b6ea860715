import { ExerciseCards } from '@/components/features/exercise/exercise-cards';
import { ExercisePreview } from '@/components/features/exercise/exercise-preview';
import { ExerciseSettings } from '@/components/features/exercise/exercise-settings';
import { RouteDrawing } from '@/components/features/exercise/route-drawing';
import {
  ActionButton,
  AppText,
  ButtonRow,
  EmptyState,
  ScreenFrame,
  SplitLayout,
  TopBar,
} from '@/components/ui';
import { useExercise } from '@/hooks/course/use-exercise';
import { useTranslator } from '@/hooks/use-translator';
import type { ScreenProps } from '@/types/navigation';

export function ExerciseScreen({ route }: ScreenProps<'Exercise'>) {
  const { courseId } = route.params;
  const { t } = useTranslator();
  const model = useExercise(courseId);
  const stopDrawing = () => model.setDrawingRoute(false);
  const topBar = (
    <TopBar
      title={t(model.isDrawingRoute ? 'exercise.route.draw' : 'exercise.title')}
      subtitle={model.courseName}
      helpKey="exercise.help"
      onBack={model.isDrawingRoute ? stopDrawing : undefined}
    />
  );

  if (!model.hasControls) {
    return (
      <ScreenFrame topBar={topBar}>
        <EmptyState
          icon="flag-outline"
          title={t('exercise.empty.title')}
          message={t('exercise.empty.message')}
        >
          <ActionButton label={t('exercise.empty.action')} onPress={model.addControls} />
        </EmptyState>
      </ScreenFrame>
    );
  }

  if (model.isDrawingRoute) {
    return (
      <ScreenFrame layout="fill" topBar={topBar}>
        <RouteDrawing
          courseId={courseId}
          routeLength={model.routeLength}
          canClear={model.hasDrawnRoute}
          onClear={model.clearRoute}
          onDone={stopDrawing}
        />
      </ScreenFrame>
    );
  }

  const footer = model.exercise && (
    <ButtonRow>
      <ActionButton
        kind="outline"
        label={t('exercise.remove')}
        aria-label={t('exercise.removeLabel')}
        onPress={model.removeExercise}
      />
      <ActionButton icon="share-outline" label={t('exercise.export')} onPress={model.openExport} />
    </ButtonRow>
  );

  return (
    <ScreenFrame layout="fill" topBar={topBar}>
      <SplitLayout preview={<ExercisePreview courseId={courseId} />} footer={footer}>
        <ExerciseCards selectedKind={model.exercise?.kind} onChoose={model.chooseKind} />
        {model.exercise ? (
          <ExerciseSettings
            exercise={model.exercise}
            sizeSetting={model.sizeSetting}
            routeLength={model.routeLength}
            isLineMode={model.isLineMode}
            onChange={model.changeSettings}
            onDrawRoute={() => model.setDrawingRoute(true)}
          />
        ) : (
          <AppText variant="small" tone="secondary" isCentred>
            {t('exercise.chooseHint')}
          </AppText>
        )}
      </SplitLayout>
    </ScreenFrame>
  );
}
