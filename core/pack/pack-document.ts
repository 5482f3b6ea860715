import { resolveCourse } from '@/core/course/resolve-course';
import { hasSymbols } from '@/core/descriptions/symbols';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';
import type { PackSettings } from '@/types/export';

/** A copy of `document` whose courses carry the pack's overrides. It is never saved. */
export function applyPackSettings(document: MapDocument, settings: PackSettings): MapDocument {
  const courseIds = new Set(settings.courseIds);
  const overrideCourse = (course: Course): Course => {
    const hidePanel = settings.cards === 'onMap' && isPanelRedundant(document, course);
    return {
      ...course,
      hideCodes: settings.hideCodes || course.hideCodes,
      scaleDenominator: settings.scaleDenominator ?? course.scaleDenominator,
      layout: hidePanel ? { ...course.layout, showDescPanel: false } : course.layout,
    };
  };
  const courses = document.courses.map((course) =>
    courseIds.has(course.id) ? overrideCourse(course) : course,
  );
  return { ...document, courses };
}

/** Without descriptions, the panel covers part of the map only to repeat the card's codes. */
function isPanelRedundant(document: MapDocument, course: Course): boolean {
  return resolveCourse(document, course.id).route.every(
    ({ text, description }) => text.trim() === '' && !hasSymbols(description),
  );
}
