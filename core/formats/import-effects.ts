import { resolveCourse } from '@/core/course/resolve-course';
import { findLegStyle } from '@/core/document/queries';
import { formatNameList } from '@/core/name-list';
import type { Translator } from '@/locales/translator';
import type { MapDocument } from '@/types/document';
import type { Leg } from '@/types/resolved-course';

/** How the import changes the courses of `original`, which share its leg shapes and overlays. */
export function describeImportEffects(
  original: MapDocument,
  merged: MapDocument,
  translator: Translator,
): string[] {
  const { t } = translator;
  const effects: string[] = [];

  const isNewlyShaped = ({ from, to }: Leg) =>
    !findLegStyle(original, from.id, to.id) && findLegStyle(merged, from.id, to.id);
  const reshapedNames = original.courses
    .filter(({ id }) => resolveCourse(original, id).legs.some(isNewlyShaped))
    .map(({ name }) => name);
  if (reshapedNames.length > 0) {
    const courses = formatNameList(reshapedNames, translator);
    effects.push(t('courseFile.review.reshapesLegs', { courses }));
  }

  const count = countSharedOverlays(merged) - countSharedOverlays(original);
  if (count > 0) effects.push(t('courseFile.review.addsOverlays', { count }));
  return effects;
}

function countSharedOverlays({ overlays }: MapDocument): number {
  return overlays.filter(({ courseId }) => courseId === null).length;
}
