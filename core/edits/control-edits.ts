import { removeConsecutiveRepeats } from '@/core/collections';
import { findNextFreeCode } from '@/core/document/codes';
import { createControl } from '@/core/document/defaults';
import { doesCourseUseControl } from '@/core/document/queries';
import { applyChanges, mapPreservingIdentity, omitKeys, updateEntity } from '@/core/immutable';
import { clampNumber } from '@/core/numbers';
import type { Control, ControlKind } from '@/types/control';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';
import type { Point } from '@/types/geometry';

export function addControl(
  document: MapDocument,
  id: string,
  kind: ControlKind,
  position: Point,
): MapDocument {
  const code = kind === 'control' ? findNextFreeCode(document) : null;
  const control = createControl({
    id,
    mapId: document.id,
    kind,
    code,
    ...clampToImage(document, position),
  });
  const isFirstOfKind = !document.controls.some((other) => other.kind === kind);
  return {
    ...document,
    controls: [...document.controls, control],
    courses: isFirstOfKind
      ? mapPreservingIdentity(document.courses, (course) => assignMissingEndpoint(course, control))
      : document.courses,
  };
}

export function updateControl(
  document: MapDocument,
  controlId: string,
  changes: Partial<Control>,
): MapDocument {
  return applyChanges(document, { controls: updateEntity(document.controls, controlId, changes) });
}

export function moveControl(
  document: MapDocument,
  controlId: string,
  position: Point,
): MapDocument {
  return updateControl(document, controlId, clampToImage(document, position));
}

export function deleteControl(document: MapDocument, controlId: string): MapDocument {
  return {
    ...document,
    controls: document.controls.filter((control) => control.id !== controlId),
    courses: document.courses.map((course) => removeControlReferences(course, controlId)),
    legStyles: removeLegsOfControl(document.legStyles, controlId),
  };
}

/** Removes every visit to the control, and its use as start or finish, from one course. */
export function removeControlFromCourse(
  document: MapDocument,
  courseId: string,
  controlId: string,
): MapDocument {
  const courses = document.courses.map((course) =>
    course.id === courseId ? removeControlReferences(course, controlId) : course,
  );
  return { ...document, courses };
}

function clampToImage(document: MapDocument, { x, y }: Point): Point {
  return { x: clampNumber(x, 0, document.imageWidth), y: clampNumber(y, 0, document.imageHeight) };
}

/** Courses that were created before the map had a start or finish take the first one. */
function assignMissingEndpoint(course: Course, { id, kind }: Control): Course {
  if (kind === 'start' && course.startId === null) return { ...course, startId: id };
  if (kind === 'finish' && course.finishId === null) return { ...course, finishId: id };
  return course;
}

function removeControlReferences(course: Course, controlId: string): Course {
  const { exercise } = course;
  return applyChanges(course, {
    controlIds: doesCourseUseControl(course, controlId)
      ? removeConsecutiveRepeats(course.controlIds.filter((id) => id !== controlId))
      : course.controlIds,
    startId: course.startId === controlId ? null : course.startId,
    finishId: course.finishId === controlId ? null : course.finishId,
    manualNumberPos: omitKeys(course.manualNumberPos, [controlId]),
    exercise:
      exercise?.kind === 'line'
        ? { ...exercise, drawnLegs: removeLegsOfControl(exercise.drawnLegs, controlId) }
        : exercise,
  });
}

function removeLegsOfControl<Leg extends { fromId: string; toId: string }>(
  legs: Leg[],
  controlId: string,
): Leg[] {
  return legs.filter((leg) => leg.fromId !== controlId && leg.toId !== controlId);
}

export function updateControls(
  document: MapDocument,
  changesById: ReadonlyMap<string, Partial<Control>>,
): MapDocument {
  return applyChanges(document, {
    controls: mapPreservingIdentity(document.controls, (control) =>
      applyChanges(control, changesById.get(control.id) ?? {}),
    ),
  });
}
