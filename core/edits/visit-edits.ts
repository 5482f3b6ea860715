import { removeConsecutiveRepeats } from '@/core/collections';
import { findCourse } from '@/core/document/queries';
import type { MapDocument } from '@/types/document';

import { updateCourse } from './course-edits';

function hasConsecutiveRepeat(controlIds: readonly string[]): boolean {
  return removeConsecutiveRepeats(controlIds).length < controlIds.length;
}

/** Changes nothing when `controlIds` would visit a control twice in a row. */
export function setVisitOrder(
  document: MapDocument,
  courseId: string,
  controlIds: string[],
): MapDocument {
  return hasConsecutiveRepeat(controlIds)
    ? document
    : updateCourse(document, courseId, { controlIds });
}

/** Appends when `index` is omitted. */
export function insertVisit(
  document: MapDocument,
  courseId: string,
  controlId: string,
  index?: number,
): MapDocument {
  const controlIds = getControlIds(document, courseId);
  controlIds.splice(index ?? controlIds.length, 0, controlId);
  return setVisitOrder(document, courseId, controlIds);
}

export function moveVisit(
  document: MapDocument,
  courseId: string,
  fromIndex: number,
  toIndex: number,
): MapDocument {
  if (fromIndex === toIndex) return document;
  const controlIds = getControlIds(document, courseId);
  controlIds.splice(toIndex, 0, ...controlIds.splice(fromIndex, 1));
  return setVisitOrder(document, courseId, controlIds);
}

/** Removing B from A-B-A leaves one A. */
export function removeVisit(document: MapDocument, courseId: string, index: number): MapDocument {
  const controlIds = getControlIds(document, courseId);
  controlIds.splice(index, 1);
  return setVisitOrder(document, courseId, removeConsecutiveRepeats(controlIds));
}

/** A mutable copy. */
function getControlIds(document: MapDocument, courseId: string): string[] {
  return [...(findCourse(document, courseId)?.controlIds ?? [])];
}
