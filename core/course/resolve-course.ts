import { getConsecutivePairs } from '@/core/collections';
import { compareControlCodes, getDisplayCode } from '@/core/document/codes';
import {
  findControl,
  findCourse,
  findLegStyle,
  findPunch,
  getControlIndex,
} from '@/core/document/queries';
import { getPolylineLength } from '@/core/geometry/polyline';
import { createDependencyCache, memoizeByIdentity } from '@/core/memoize';
import { formatLetterIndex } from '@/core/text';
import type { Control } from '@/types/control';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';
import type { Leg, ResolvedCourse, Visit } from '@/types/resolved-course';

/** A route node with its index in `Course.controlIds`: -1 for the start, the length for the finish. */
interface RouteEntry {
  control: Control;
  listIndex: number;
}

const getResolvedCourseCache = memoizeByIdentity(
  (_document: MapDocument) => new Map<string | null, ResolvedCourse>(),
);

const getCachedCourse = createDependencyCache<ResolvedCourse>();

/**
 * A null or unknown `courseId` resolves the master map, as the course of all controls. The result
 * for a course keeps its identity across edits of other courses and of controls that it does not use.
 */
export function resolveCourse(document: MapDocument, courseId: string | null): ResolvedCourse {
  const cache = getResolvedCourseCache(document);
  let resolved = cache.get(courseId);
  if (!resolved) {
    const course = findCourse(document, courseId);
    const buildCourse = () => buildResolvedCourse(document, course);
    resolved = course
      ? getCachedCourse(course, listDependencies(document, course), buildCourse)
      : buildCourse();
    cache.set(courseId, resolved);
  }
  return resolved;
}

/** Everything that `buildResolvedCourse` reads from `document`. */
function listDependencies(document: MapDocument, course: Course): unknown[] {
  const { layout, titlePos, metresPerPixel, punches, legStyles } = document;
  const start = findControl(document, course.startId);
  const finish = findControl(document, course.finishId);
  const controlsById = getControlIndex(document.controls);
  const controls = course.controlIds.map((controlId) => controlsById.get(controlId));
  return [...controls, start, finish, layout, titlePos, metresPerPixel, punches, legStyles];
}

function buildResolvedCourse(document: MapDocument, course: Course | null): ResolvedCourse {
  const start = findActiveControl(document, course?.startId ?? null);
  const finish = findActiveControl(document, course?.finishId ?? null);
  const entries = course
    ? getCourseEntries(document, course, start)
    : getAllControlEntries(document);
  const route = [...entries];
  if (start) route.unshift({ control: start, listIndex: -1 });
  if (course && finish && route.at(-1)?.control !== finish) {
    route.push({ control: finish, listIndex: course.controlIds.length });
  }
  return {
    course,
    mode: course?.mode ?? 'allControls',
    layout: { ...document.layout, titlePos: document.titlePos, ...course?.layout },
    start,
    finish,
    route: route.map((entry) => entry.control),
    visits: buildVisits(document, course, entries),
    legs: course ? buildLegs(document, course, route) : [],
  };
}

function findActiveControl(document: MapDocument, controlId: string | null): Control | null {
  const control = findControl(document, controlId);
  return control?.postState === 'outOfUse' ? null : control;
}

function getAllControlEntries(document: MapDocument): RouteEntry[] {
  return document.controls
    .map((control, listIndex) => ({ control, listIndex }))
    .filter(({ control }) => control.postState !== 'outOfUse')
    .sort((a, b) => compareControlCodes(a.control, b.control));
}

function getCourseEntries(
  document: MapDocument,
  course: Course,
  start: Control | null,
): RouteEntry[] {
  const entries: RouteEntry[] = [];
  const visitedControls = new Set<Control>();
  let previousControl = start;
  course.controlIds.forEach((controlId, listIndex) => {
    const control = findActiveControl(document, controlId);
    if (!control || control === previousControl) return;
    if (course.mode !== 'line' && (control.kind !== 'control' || visitedControls.has(control)))
      return;
    entries.push({ control, listIndex });
    visitedControls.add(control);
    previousControl = control;
  });
  return entries;
}

function buildVisits(document: MapDocument, course: Course | null, entries: RouteEntry[]): Visit[] {
  const isNumbered = course !== null && course.mode !== 'score';
  return entries
    .filter(({ control }) => control.kind === 'control')
    .map(({ control, listIndex }, visitIndex) => {
      const code = getDisplayCode(control);
      const neutralCode = isNumbered ? '' : formatLetterIndex(visitIndex);
      return {
        control,
        listIndex,
        number: isNumbered ? visitIndex + 1 : null,
        code,
        participantCode: course?.hideCodes ? neutralCode : code,
        punch: findPunch(document, control.punchId),
      };
    });
}

function buildLegs(document: MapDocument, course: Course, route: RouteEntry[]): Leg[] {
  if (course.mode === 'line') {
    return getConsecutivePairs(route).map(([from, to]) =>
      buildLeg(document, course, from.control, to),
    );
  }
  const hub = route[0]?.control;
  if (course.mode === 'score' || hub?.kind !== 'start') return [];
  return route
    .filter(({ control }) => control.kind === 'control')
    .map((entry) => buildLeg(document, course, hub, entry));
}

function buildLeg(
  document: MapDocument,
  course: Course,
  from: Control,
  destination: RouteEntry,
): Leg {
  const to = destination.control;
  const style = findLegStyle(document, from.id, to.id);
  const drawnLegs = course.exercise?.kind === 'line' ? course.exercise.drawnLegs : [];
  const drawnLeg = drawnLegs.find((leg) => leg.fromId === from.id && leg.toId === to.id);
  const points = [from, ...(drawnLeg?.points ?? style?.bends ?? []), to];
  const { metresPerPixel } = document;
  return {
    from,
    to,
    points,
    marked: style?.marked ?? false,
    lengthMetres: metresPerPixel === null ? null : getPolylineLength(points) * metresPerPixel,
    insertionIndex: destination.listIndex,
  };
}
