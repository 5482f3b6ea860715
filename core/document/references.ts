import { removeConsecutiveRepeats } from '@/core/collections';
import {
  applyChanges,
  filterPreservingIdentity,
  mapPreservingIdentity,
  omitKeys,
} from '@/core/immutable';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';

import { findControl, findCourse, findPunch } from './queries';

type ControlFilter = (controlId: string) => boolean;

/** Returns `document` itself when every reference resolves. */
export function removeDanglingReferences(document: MapDocument): MapDocument {
  const hasControl = (controlId: string) => findControl(document, controlId) !== null;
  const repairCourse = (course: Course) =>
    applyChanges(filterControlReferences(course, hasControl), {
      setId: document.courseSets.some(({ id }) => id === course.setId) ? course.setId : null,
    });
  return applyChanges(document, {
    controls: mapPreservingIdentity(document.controls, (control) =>
      control.punchId === null || findPunch(document, control.punchId)
        ? control
        : { ...control, punchId: null },
    ),
    courses: mapPreservingIdentity(document.courses, repairCourse),
    legStyles: filterLegs(document.legStyles, hasControl),
    overlays: filterPreservingIdentity(
      document.overlays,
      ({ courseId }) => courseId === null || findCourse(document, courseId) !== null,
    ),
  });
}

/** Sets the id of the map and the `mapId` of everything in it. */
export function assignMapId(document: MapDocument, mapId: string): MapDocument {
  if (document.id === mapId) return document;
  const assignToEntities = <Entity>(entities: Entity[]) =>
    entities.map((entity) => ({ ...entity, mapId }));
  return {
    ...document,
    id: mapId,
    controls: assignToEntities(document.controls),
    punches: assignToEntities(document.punches),
    courses: assignToEntities(document.courses),
    overlays: assignToEntities(document.overlays),
  };
}

/** Returns `course` itself when every control that it refers to passes `isKept`. */
export function filterControlReferences(course: Course, isKept: ControlFilter): Course {
  const { controlIds, startId, finishId, manualNumberPos, exercise } = course;
  return applyChanges(course, {
    controlIds: controlIds.every(isKept)
      ? controlIds
      : removeConsecutiveRepeats(controlIds.filter(isKept)),
    startId: startId !== null && isKept(startId) ? startId : null,
    finishId: finishId !== null && isKept(finishId) ? finishId : null,
    manualNumberPos: omitKeys(
      manualNumberPos,
      Object.keys(manualNumberPos).filter((controlId) => !isKept(controlId)),
    ),
    exercise:
      exercise?.kind === 'line'
        ? applyChanges(exercise, { drawnLegs: filterLegs(exercise.drawnLegs, isKept) })
        : exercise,
  });
}

export function filterLegs<Leg extends { fromId: string; toId: string }>(
  legs: Leg[],
  isKept: ControlFilter,
): Leg[] {
  return filterPreservingIdentity(legs, ({ fromId, toId }) => isKept(fromId) && isKept(toId));
}
