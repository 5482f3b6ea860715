import { findCourse } from '@/core/document/queries';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';
import type { LayoutSettings } from '@/types/layout';

import { updateCourse } from './course-edits';
import { applyChanges } from './entity-list';

export type PageSetup = Pick<MapDocument, 'paper' | 'scaleDenominator' | 'frameCentre'>;

/** Changes a course's overrides, or the map's defaults when `courseId` is null. */
export function updateLayout(
  document: MapDocument,
  courseId: string | null,
  changes: Partial<LayoutSettings>,
): MapDocument {
  const course = findCourse(document, courseId);
  if (course)
    return updateCourse(document, course.id, { layout: applyChanges(course.layout, changes) });
  const { titlePos = document.titlePos, ...layoutChanges } = changes;
  return applyChanges(document, { titlePos, layout: applyChanges(document.layout, layoutChanges) });
}

/** Changes a course's overrides, or the map's defaults when `courseId` is null. */
export function updatePageSetup(
  document: MapDocument,
  courseId: string | null,
  changes: Partial<PageSetup>,
): MapDocument {
  return courseId === null
    ? applyChanges<MapDocument>(document, changes)
    : updateCourse(document, courseId, changes);
}

export function clearLayoutOverrides(document: MapDocument, courseId: string): MapDocument {
  return updateCourse(document, courseId, {
    layout: {},
    paper: null,
    scaleDenominator: null,
    frameCentre: null,
  });
}

export function hasLayoutOverrides({
  layout,
  paper,
  scaleDenominator,
  frameCentre,
}: Course): boolean {
  const hasPageSetup = [paper, scaleDenominator, frameCentre].some((value) => value !== null);
  return hasPageSetup || Object.keys(layout).length > 0;
}
