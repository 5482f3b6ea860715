import { DEFAULT_LAYOUT } from '@/core/document/defaults';
import { findCourse } from '@/core/document/queries';
import { mergeChanges, omitKeys } from '@/core/immutable';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';
import type { LayoutSettings } from '@/types/layout';

import { updateCourse } from './course-edits';

const LAYOUT_KEYS = [...Object.keys(DEFAULT_LAYOUT), 'titlePos'];

export type PageSetup = Pick<MapDocument, 'paper' | 'scaleDenominator' | 'frameCentre'>;

/** Changes a course's overrides, or the map's defaults when `courseId` is null. */
export function updateLayout(
  document: MapDocument,
  courseId: string | null,
  changes: Partial<LayoutSettings>,
): MapDocument {
  const course = findCourse(document, courseId);
  if (course)
    return updateCourse(document, course.id, { layout: mergeChanges(course.layout, changes) });
  const { titlePos = document.titlePos, ...layoutChanges } = changes;
  return mergeChanges(document, { titlePos, layout: mergeChanges(document.layout, layoutChanges) });
}

/** Changes a course's overrides, or the map's defaults when `courseId` is null. */
export function updatePageSetup(
  document: MapDocument,
  courseId: string | null,
  changes: Partial<PageSetup>,
): MapDocument {
  if (courseId === null) return mergeChanges<MapDocument>(document, changes);
  const course = findCourse(document, courseId);
  return course
    ? updateCourse(document, courseId, mergeChanges<Course>(course, changes))
    : document;
}

export function clearLayoutOverrides(document: MapDocument, courseId: string): MapDocument {
  const course = findCourse(document, courseId);
  if (!course) return document;
  return updateCourse(document, courseId, {
    layout: omitKeys(course.layout, LAYOUT_KEYS),
    paper: null,
    scaleDenominator: null,
    frameCentre: null,
  });
}

/** The frame does not count, because ordinary edits save it too. */
export function hasLayoutOverrides({ layout, paper, scaleDenominator }: Course): boolean {
  return paper !== null || scaleDenominator !== null || LAYOUT_KEYS.some((key) => key in layout);
}
