import { PagePreview } from '@/components/drawing/page-preview';
import { ActionButton, AppText, ButtonRow, SplitLayout } from '@/components/ui';
import { useRouteDrawing } from '@/hooks/course/use-route-drawing';
import { useTranslator } from '@/hooks/use-translator';

interface RouteDrawingProps {
  courseId: string;
  /** Undefined when the map is uncalibrated. */
  routeLength: string | undefined;
  canClear: boolean;
  onClear: () => void;
  onDone: () => void;
}

export function RouteDrawing({
  courseId,
  routeLength,
  canClear,
  onClear,
  onDone,
}: RouteDrawingProps) {
  const { t } = useTranslator();
  const { scene, courseRect, findDrag } = useRouteDrawing(courseId);
  return (
    <SplitLayout
      preview={<PagePreview scenes={[scene]} focusRect={courseRect} findDrag={findDrag} />}
      footer={
        <ButtonRow>
          <ActionButton
            kind="outline"
            label={t('exercise.route.clear')}
            disabled={!canClear}
            onPress={onClear}
          />
          <ActionButton label={t('common.done')} onPress={onDone} />
        </ButtonRow>
      }
    >
      <AppText variant="small" tone="secondary">
        {t('exercise.route.hint')}
      </AppText>
      {routeLength !== undefined && (
        <AppText variant="bodyStrong" aria-live="polite">
          {t('exercise.route.length', { length: routeLength })}
        </AppText>
      )}
    </SplitLayout>
  );
}
