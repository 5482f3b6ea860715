import { getCourseViewRect } from '@/core/canvas/canvas-model';
import { resolveCourse } from '@/core/course/resolve-course';
import { mergeDrawnLegs, splitTrailIntoLegs } from '@/core/exercise/drawn-route';
import { setExercise } from '@/core/exercise/exercise-settings';
import { invertMatrix, transformPoint } from '@/core/geometry/matrix';
import { getBoundingRect, getRectCorners } from '@/core/geometry/rect';
import { buildMapPage } from '@/core/page/map-page';
import { useServices } from '@/hooks/use-app-context';
import { useApplyEdit, useOpenDocument } from '@/hooks/use-document';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';
import type { Drag } from '@/types/canvas';
import type { Point } from '@/types/geometry';

/** The maximum distance from the trail to a control that it visits, in view points. */
const TOUCH_TOLERANCE = 32;

export function useRouteDrawing(courseId: string) {
  const translator = useTranslator();
  const notices = useNotices();
  const { haptics } = useServices();
  const applyEdit = useApplyEdit();
  const document = useOpenDocument();
  const { scene, frame } = buildMapPage(document, courseId, {
    translator,
    date: null,
    isEditing: true,
  });

  /** `trail` is in paper millimetres; `viewScale` is view points per millimetre. */
  const addTrail = (trail: Point[], viewScale: number) => {
    const { course, route, layout } = resolveCourse(document, courseId);
    const exercise = course?.exercise;
    if (exercise?.kind !== 'line') return;
    const paperToImage = invertMatrix(frame.imageToPaper);
    const newLegs = splitTrailIntoLegs(
      trail.map((point) => transformPoint(paperToImage, point)),
      route,
      Math.max(TOUCH_TOLERANCE / viewScale, layout.circleMm) / frame.mmPerPixel,
    );
    if (newLegs.length === 0) {
      notices.showWarning(translator.t('exercise.route.notRecognised'));
      return;
    }
    const drawnLegs = mergeDrawnLegs(exercise.drawnLegs, newLegs);
    applyEdit((current) => setExercise(current, courseId, { ...exercise, drawnLegs }));
    haptics.playFeedback('place');
  };

  const findDrag = (point: Point, viewScale: number): Drag => ({
    preview: { point, hasTrail: true },
    onDrop: (_offset, trail) => addTrail(trail, viewScale),
  });

  const courseCorners = getRectCorners(getCourseViewRect(document, courseId));
  const courseRect = getBoundingRect(
    courseCorners.map((corner) => transformPoint(frame.imageToPaper, corner)),
  );

  return { scene, courseRect, findDrag };
}
