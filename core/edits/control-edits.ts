import { generateFreeCodes } from '@/core/document/codes';
import { createControl } from '@/core/document/defaults';
import { filterControlReferences, filterLegs } from '@/core/document/references';
import { applyChanges, mapPreservingIdentity, updateEntity } from '@/core/immutable';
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
  const [code = null] = kind === 'control' ? generateFreeCodes(document) : [];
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
  const isKept = (id: string) => id !== controlId;
  return {
    ...document,
    controls: document.controls.filter(({ id }) => isKept(id)),
    courses: document.courses.map((course) => filterControlReferences(course, isKept)),
    legStyles: filterLegs(document.legStyles, isKept),
  };
}

/** Removes every visit to the control, and its use as start or finish, from one course. */
export function removeControlFromCourse(
  document: MapDocument,
  courseId: string,
  controlId: string,
): MapDocument {
  const courses = document.courses.map((course) =>
    course.id === courseId ? filterControlReferences(course, (id) => id !== controlId) : course,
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
