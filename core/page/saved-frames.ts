import { listChangedItems } from '@/core/collections';
import { resolveCourse } from '@/core/course/resolve-course';
import { doesCourseUseControl, findControl, findCourse } from '@/core/document/queries';
import { updateCourse } from '@/core/edits/course-edits';
import { getRectCentre } from '@/core/geometry/rect';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';
import type { Point } from '@/types/geometry';

import { getPrintFrame, isCourseInFrame } from './print-frame';

/** The map's fields that can take any course out of its frame. */
const SHARED_FIELDS = ['legStyles', 'paper', 'scaleDenominator', 'metresPerPixel'] as const;

/**
 * Completes the edit from `previous` to `edited`, so that a course's print frame is fixed while the
 * course is inside it, and is centred again once the course leaves it.
 */
export function updateSavedFrames(previous: MapDocument, edited: MapDocument): MapDocument {
  // A new image has other pixel coordinates, so the frames cannot be compared.
  if (edited.imageUri !== previous.imageUri) return edited;
  return listAffectedCourses(previous, edited).reduce(
    (document, course) =>
      updateCourse(document, course.id, { frameCentre: chooseCentre(previous, edited, course) }),
    edited,
  );
}

/** Leaves out a new course, and one whose frame the edit itself has set. */
function listAffectedCourses(previous: MapDocument, edited: MapDocument): Course[] {
  const affectsAll = SHARED_FIELDS.some((field) => edited[field] !== previous[field]);
  const changedControls = listChangedItems(previous.controls, edited.controls).filter(
    ({ id }) => findControl(previous, id) !== findControl(edited, id),
  );
  return edited.courses.filter((course) => {
    const previousCourse = findCourse(previous, course.id);
    if (previousCourse?.frameCentre !== course.frameCentre) return false;
    return (
      affectsAll ||
      course !== previousCourse ||
      changedControls.some(({ id }) => doesCourseUseControl(course, id))
    );
  });
}

/** Null leaves the frame centred on the course. */
function chooseCentre(previous: MapDocument, edited: MapDocument, course: Course): Point | null {
  const frame = getPrintFrame(edited, course.id);
  if (frame.imageFits) return course.frameCentre;
  const previousFrame = getPrintFrame(previous, course.id);
  const resolved = resolveCourse(edited, course.id);

  if (course.frameCentre) {
    const hasLeftFrame =
      !isCourseInFrame(resolved, frame) &&
      isCourseInFrame(resolveCourse(previous, course.id), previousFrame);
    if (!hasLeftFrame) return course.frameCentre;
    const centred = updateCourse(edited, course.id, { frameCentre: null });
    return isCourseInFrame(resolved, getPrintFrame(centred, course.id)) ? null : course.frameCentre;
  }

  const [rect, previousRect] = [frame.imageRect, previousFrame.imageRect];
  const hasSameSize = rect.width === previousRect.width && rect.height === previousRect.height;
  const hasMoved = rect.x !== previousRect.x || rect.y !== previousRect.y;
  const keepsPreviousFrame = hasSameSize && hasMoved && isCourseInFrame(resolved, previousFrame);
  return keepsPreviousFrame ? getRectCentre(previousRect) : null;
}
