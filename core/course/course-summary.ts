import { DETAIL_SEPARATOR } from '@/core/text';
import type { Translator } from '@/locales/translator';
import type { MapDocument } from '@/types/document';

import { getCourseTotals, roundMinutes } from './course-totals';
import { resolveCourse } from './resolve-course';

/** For example "4 legs · 1.2 km · 14 min". An uncalibrated map gives the counts only. */
export function formatCourseSummary(
  document: MapDocument,
  courseId: string,
  { t, formatDistance }: Translator,
): string {
  const resolved = resolveCourse(document, courseId);
  const { legCount, pointTotal, lengthMetres, minutes, isApproximate } = getCourseTotals(
    document,
    resolved,
  );
  const parts =
    resolved.mode === 'score'
      ? [
          t('common.controlCount', { count: resolved.visits.length }),
          t('course.pointCount', { count: pointTotal }),
        ]
      : [t('course.legCount', { count: legCount })];
  if (lengthMetres !== null && minutes !== null && lengthMetres > 0) {
    const prefix = isApproximate ? '≈ ' : '';
    parts.push(
      prefix + formatDistance(lengthMetres),
      prefix + t('common.minutes', { value: roundMinutes(minutes) }),
    );
  }
  return parts.join(DETAIL_SEPARATOR);
}
