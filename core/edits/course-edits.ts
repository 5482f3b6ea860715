import { createCourse } from '@/core/document/defaults';
import { createUniqueName } from '@/core/document/names';
import { findCourse } from '@/core/document/queries';
import { applyChanges, updateEntity } from '@/core/immutable';
import type { ControlKind } from '@/types/control';
import type { Course, CourseMode, CourseSet, CourseType } from '@/types/course';
import type { IdGenerator, MapDocument } from '@/types/document';

export type NewCourseFields = Pick<Course, 'id' | 'name'> & Partial<Course>;

const PRESET_MODES: Record<CourseType, CourseMode> = {
  discovery: 'line',
  competition: 'line',
  score: 'score',
  star: 'star',
  butterfly: 'line',
  exercise: 'line',
};

/** The course takes the map's first start and finish unless `fields` names others. */
export function addCourse(document: MapDocument, fields: NewCourseFields): MapDocument {
  const course = createCourse({
    mapId: document.id,
    mode: PRESET_MODES[fields.type ?? 'discovery'],
    startId: findFirstControlId(document, 'start'),
    finishId: findFirstControlId(document, 'finish'),
    ...fields,
    name: createUniqueName(
      fields.name,
      document.courses.map((other) => other.name),
    ),
  });
  return { ...document, courses: [...document.courses, course] };
}

export function addCourseSet(
  document: MapDocument,
  courseSet: CourseSet,
  courses: readonly NewCourseFields[],
): MapDocument {
  return courses.reduce((result, fields) => addCourse(result, { ...fields, setId: courseSet.id }), {
    ...document,
    courseSets: [...document.courseSets, courseSet],
  });
}

export function updateCourse(
  document: MapDocument,
  courseId: string,
  changes: Partial<Course>,
): MapDocument {
  return applyChanges(document, { courses: updateEntity(document.courses, courseId, changes) });
}

/** A course that finishes at its start still does so. */
export function setCourseStart(
  document: MapDocument,
  courseId: string,
  startId: string | null,
): MapDocument {
  const course = findCourse(document, courseId);
  if (!course) return document;
  const finishesAtStart = course.finishId !== null && course.finishId === course.startId;
  return updateCourse(document, courseId, {
    startId,
    finishId: finishesAtStart ? startId : course.finishId,
  });
}

export function setCourseType(
  document: MapDocument,
  courseId: string,
  type: CourseType,
): MapDocument {
  return updateCourse(document, courseId, { type, mode: PRESET_MODES[type] });
}

/** Copies the course with its own overlays. `changes` holds at least the copy's id and name. */
export function duplicateCourse(
  document: MapDocument,
  courseId: string,
  changes: NewCourseFields,
  generateId: IdGenerator,
): MapDocument {
  const course = findCourse(document, courseId);
  if (!course) return document;
  const overlayCopies = document.overlays
    .filter((overlay) => overlay.courseId === courseId)
    .map((overlay) => ({ ...overlay, id: generateId(), courseId: changes.id }));
  const overlays = [...document.overlays, ...overlayCopies];
  return addCourse({ ...document, overlays }, { ...course, setId: null, ...changes });
}

export function renameCourseSet(document: MapDocument, setId: string, name: string): MapDocument {
  return applyChanges(document, { courseSets: updateEntity(document.courseSets, setId, { name }) });
}

export function reverseCourse(document: MapDocument, courseId: string): MapDocument {
  const course = findCourse(document, courseId);
  if (!course) return document;
  const controlIds = [...course.controlIds].reverse();
  if (course.exercise?.kind !== 'line') return updateCourse(document, courseId, { controlIds });
  const drawnLegs = course.exercise.drawnLegs.map((leg) => ({
    ...leg,
    fromId: leg.toId,
    toId: leg.fromId,
    points: [...leg.points].reverse(),
  }));
  return updateCourse(document, courseId, {
    controlIds,
    exercise: { ...course.exercise, drawnLegs },
  });
}

/** Also deletes the courses' overlays, and any set that becomes empty. */
export function deleteCourses(document: MapDocument, courseIds: readonly string[]): MapDocument {
  const deletedIds = new Set<string | null>(courseIds);
  const courses = document.courses.filter((course) => !deletedIds.has(course.id));
  return {
    ...document,
    courses,
    courseSets: document.courseSets.filter(({ id }) => courses.some(({ setId }) => setId === id)),
    overlays: document.overlays.filter((overlay) => !deletedIds.has(overlay.courseId)),
  };
}

function findFirstControlId(document: MapDocument, kind: ControlKind): string | null {
  const control = document.controls.find(
    (candidate) => candidate.kind === kind && candidate.postState !== 'outOfUse',
  );
  return control?.id ?? null;
}
