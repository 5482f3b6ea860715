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

/** Returns `document` itself when every reference resolves. */
export function removeDanglingReferences(document: MapDocument): MapDocument {
  return applyChanges(document, {
    controls: mapPreservingIdentity(document.controls, (control) =>
      control.punchId === null || findPunch(document, control.punchId)
        ? control
        : { ...control, punchId: null },
    ),
    courses: mapPreservingIdentity(document.courses, (course) => repairCourse(document, course)),
    legStyles: removeDanglingLegs(document, document.legStyles),
    overlays: filterPreservingIdentity(
      document.overlays,
      ({ courseId }) => courseId === null || findCourse(document, courseId) !== null,
    ),
  });
}

/** Sets the id of the map and the `mapId` of everything in it. */
export function assignMapId(document: MapDocument, mapId: string): MapDocument {
  if (document.id === mapId) return document;
  const assignToAll = <Entity>(entities: Entity[]) =>
    entities.map((entity) => ({ ...entity, mapId }));
  return {
    ...document,
    id: mapId,
    controls: assignToAll(document.controls),
    punches: assignToAll(document.punches),
    courses: assignToAll(document.courses),
    overlays: assignToAll(document.overlays),
  };
}

function repairCourse(document: MapDocument, course: Course): Course {
  const { controlIds, manualNumberPos, exercise, setId } = course;
  const hasControl = (controlId: string | null) => findControl(document, controlId) !== null;
  return applyChanges(course, {
    controlIds: controlIds.every(hasControl)
      ? controlIds
      : removeConsecutiveRepeats(controlIds.filter(hasControl)),
    startId: hasControl(course.startId) ? course.startId : null,
    finishId: hasControl(course.finishId) ? course.finishId : null,
    manualNumberPos: omitKeys(
      manualNumberPos,
      Object.keys(manualNumberPos).filter((controlId) => !hasControl(controlId)),
    ),
    setId: document.courseSets.some(({ id }) => id === setId) ? setId : null,
    exercise:
      exercise?.kind === 'line'
        ? applyChanges(exercise, { drawnLegs: removeDanglingLegs(document, exercise.drawnLegs) })
        : exercise,
  });
}

function removeDanglingLegs<Leg extends { fromId: string; toId: string }>(
  document: MapDocument,
  legs: Leg[],
): Leg[] {
  return filterPreservingIdentity(
    legs,
    ({ fromId, toId }) =>
      findControl(document, fromId) !== null && findControl(document, toId) !== null,
  );
}
