import { getCourseTotals, roundMinutes } from '@/core/course/course-totals';
import { resolveCourse } from '@/core/course/resolve-course';
import { getBoundingRect, inflateRect } from '@/core/geometry/rect';
import { getMean, roundToStep } from '@/core/numbers';
import type { Translator } from '@/locales/translator';
import type { GeneratedSet, Tier } from '@/types/class-set';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';
import type { Rect } from '@/types/geometry';

import { addGeneratedSet, type AddSetOptions } from './add-generated-set';

export interface SetPreview {
  generatedSet: GeneratedSet;
  /** The map as it will be once the set is accepted. */
  document: MapDocument;
  courses: Course[];
  /** Of all `courses`, in image pixels. Never empty. */
  bounds: Rect;
}

const TIERS: Tier[] = ['easier', 'standard', 'harder'];

export function createSetPreview(
  original: MapDocument,
  generatedSet: GeneratedSet,
  options: AddSetOptions,
): SetPreview {
  const document = addGeneratedSet(original, generatedSet, options);
  const courses = document.courses.slice(original.courses.length);
  const legs = courses.flatMap(({ id }) => resolveCourse(document, id).legs);
  const bounds = inflateRect(getBoundingRect(legs.flatMap(({ points }) => points)), 1);
  return { generatedSet, document, courses, bounds };
}

/** Null when the map is uncalibrated or the set has no course of `tier`. */
export function getMeanTotals({ generatedSet, document, courses }: SetPreview, tier: Tier) {
  const totals = courses
    .filter((_, index) => generatedSet.courses[index]?.tier === tier)
    .map(({ id }) => getCourseTotals(document, resolveCourse(document, id)));
  if (totals.length === 0 || document.metresPerPixel === null) return null;
  return {
    metres: getMean(totals.map(({ lengthMetres }) => lengthMetres ?? 0)),
    minutes: getMean(totals.map(({ minutes }) => minutes ?? 0)),
  };
}

/** For example "About 840 m and 10 min each", or one length per tier. */
export function describeSet(preview: SetPreview, { t, formatDistance }: Translator): string {
  const means = TIERS.flatMap((tier) => getMeanTotals(preview, tier) ?? []);
  if (means.length === 0) return t('common.courseCount', { count: preview.courses.length });
  return t(means.length === 1 ? 'classSet.summary.oneTier' : 'classSet.summary.severalTiers', {
    length: means.map(({ metres }) => formatDistance(roundToStep(metres, 10))).join(' / '),
    time: t('common.minutes', {
      value: means.map(({ minutes }) => roundMinutes(minutes)).join(' / '),
    }),
  });
}
