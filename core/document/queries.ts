import { memoizeByIdentity } from '@/core/memoize';
import type { Control, Punch } from '@/types/control';
import type { Course, LegStyle } from '@/types/course';
import type { MapDocument } from '@/types/document';
import type { Overlay } from '@/types/overlay';

import { compareControlCodes } from './codes';

function indexById<Entity extends { id: string }>(entities: Entity[]): Map<string, Entity> {
  const index = new Map<string, Entity>();
  for (const entity of entities) index.set(entity.id, entity);
  return index;
}

export const getControlIndex = memoizeByIdentity(indexById<Control>);
const getPunchIndex = memoizeByIdentity(indexById<Punch>);
const getCourseIndex = memoizeByIdentity(indexById<Course>);

export function findControl(document: MapDocument, controlId: string | null): Control | null {
  return controlId === null ? null : (getControlIndex(document.controls).get(controlId) ?? null);
}

export function findPunch(document: MapDocument, punchId: string | null): Punch | null {
  return punchId === null ? null : (getPunchIndex(document.punches).get(punchId) ?? null);
}

export function findCourse(document: MapDocument, courseId: string | null): Course | null {
  return courseId === null ? null : (getCourseIndex(document.courses).get(courseId) ?? null);
}

export function doesCourseUseControl(course: Course, controlId: string): boolean {
  return (
    course.startId === controlId ||
    course.finishId === controlId ||
    course.controlIds.includes(controlId)
  );
}

export function getCoursesUsingControl(document: MapDocument, controlId: string): Course[] {
  return document.courses.filter((course) => doesCourseUseControl(course, controlId));
}

export function getSetCourseIds(courses: readonly Course[], setId: string): string[] {
  return courses.filter((course) => course.setId === setId).map(({ id }) => id);
}

const getLegStyleIndex = memoizeByIdentity((legStyles: LegStyle[]) => {
  const index = new Map<string, LegStyle>();
  for (const style of legStyles) {
    const { fromId, toId, bends } = style;
    index.set(`${fromId}/${toId}`, style);
    index.set(`${toId}/${fromId}`, {
      ...style,
      fromId: toId,
      toId: fromId,
      bends: [...bends].reverse(),
    });
  }
  return index;
});

/** The bends of the result run from `fromId` to `toId`, whichever direction is stored. */
export function findLegStyle(document: MapDocument, fromId: string, toId: string): LegStyle | null {
  if (document.legStyles.length === 0) return null;
  return getLegStyleIndex(document.legStyles).get(`${fromId}/${toId}`) ?? null;
}

export function findOverlay(document: MapDocument, overlayId: string): Overlay | null {
  return document.overlays.find((overlay) => overlay.id === overlayId) ?? null;
}

/** The controls that have a flag and a punch, by ascending code. */
export function getPunchedControls(controls: readonly Control[]): Control[] {
  return controls.filter(({ kind }) => kind === 'control').sort(compareControlCodes);
}

/** The master map's overlays and those of `courseId`. */
export function listCourseOverlays(document: MapDocument, courseId: string | null): Overlay[] {
  return document.overlays.filter(
    (overlay) => overlay.courseId === null || overlay.courseId === courseId,
  );
}

/** The printed title: `titleText`, or `name` when that is blank. */
export function getMapTitle({ titleText, name }: MapDocument): string {
  return titleText.trim() || name;
}
