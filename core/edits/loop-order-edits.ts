import type { LoopOrder } from '@/core/course/loop-orders';
import { MAX_NAME_LENGTH } from '@/core/document/names';
import { truncateText } from '@/core/text';
import type { Course, CourseSet } from '@/types/course';
import type { IdGenerator, MapDocument } from '@/types/document';

import { duplicateCourse } from './course-edits';

/** Adds one copy of `course` per order, grouped as a set of variations. */
export function addLoopOrders(
  document: MapDocument,
  course: Course,
  orders: readonly LoopOrder[],
  generateId: IdGenerator,
): MapDocument {
  const courseSet: CourseSet = { id: generateId(), name: course.name, kind: 'variations' };
  let result = { ...document, courseSets: [...document.courseSets, courseSet] };
  for (const { letters, controlIds } of orders) {
    const name = `${truncateText(course.name, MAX_NAME_LENGTH - letters.length - 1)} ${letters}`;
    const changes = { id: generateId(), name, controlIds, setId: courseSet.id };
    result = duplicateCourse(result, course.id, changes, generateId);
  }
  return result;
}
