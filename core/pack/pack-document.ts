import { resolveCourse } from '@/core/course/resolve-course';
import { hasDescription } from '@/core/descriptions/symbols';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';
import type { PackSettings } from '@/types/export';

/** A copy of `document` whose courses carry the pack's overrides. It is never saved. */
export function applyPackSettings(document: MapDocument, settings: PackSettings): MapDocument {
  const courseIds = new Set(settings.courseIds);
  const overrideCourse = (course: Course): Course => {
    const hideCodes = settings.hideCodes || course.hideCodes;
    const panelNeedsCodes = !hideCodes && settings.cards !== 'onMap';
    const isPanelUseful =
      panelNeedsCodes || resolveCourse(document, course.id).route.some(hasDescription);
    return {
      ...course,
      hideCodes,
      scaleDenominator: settings.scaleDenominator ?? course.scaleDenominator,
      layout: isPanelUseful ? course.layout : { ...course.layout, showDescPanel: false },
    };
  };
  const courses = document.courses.map((course) =>
    courseIds.has(course.id) ? overrideCourse(course) : course,
  );
  return { ...document, courses };
}
