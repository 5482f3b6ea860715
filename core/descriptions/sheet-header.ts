import { getCourseTotals, sumPoints } from '@/core/course/course-totals';
import { roundToStep } from '@/core/numbers';
import type { Translator } from '@/locales/translator';
import type { MapDocument } from '@/types/document';
import type { ResolvedCourse } from '@/types/resolved-course';

const CLIMB_STEP_METRES = 5;

/** Name, length and climb. A score course has its control count and its points instead. */
export function getHeaderTexts(
  document: MapDocument,
  resolved: ResolvedCourse,
  translator: Translator,
): string[] {
  const { t } = translator;
  const { course, visits } = resolved;
  const formatControlCount = () => t('common.controlCount', { count: visits.length });
  if (!course) return [t('descriptions.allControls'), formatControlCount()];

  if (course.mode === 'score') {
    const pointTotal = sumPoints(visits);
    const texts = [course.name, formatControlCount()];
    return pointTotal > 0 ? [...texts, t('descriptions.pointTotal', { count: pointTotal })] : texts;
  }

  const { lengthMetres } = getCourseTotals(document, resolved);
  const length = lengthMetres
    ? formatSheetDistance(lengthMetres, translator)
    : formatControlCount();
  if (course.climbMetres === null) return [course.name, length];
  const climb = t('common.metres', { value: roundToStep(course.climbMetres, CLIMB_STEP_METRES) });
  return [course.name, length, climb];
}

/** To 0.1 km as the IOF sheet has it, and to 10 or 5 m for the short distances of a school site. */
export function formatSheetDistance(metres: number, { formatDistance }: Translator): string {
  if (metres >= 1000) return formatDistance(roundToStep(metres, 100));
  return formatDistance(roundToStep(metres, metres >= 100 ? 10 : 5));
}
