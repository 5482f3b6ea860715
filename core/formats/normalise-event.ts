import { getConsecutivePairs } from '@/core/collections';
import { getDistance } from '@/core/geometry/point';
import type {
  CourseEvent,
  EventControl,
  EventCourse,
  EventLeg,
  Omission,
} from '@/types/course-event';

/**
 * Establishes what a map requires and a file does not guarantee: unique controls, references that
 * resolve, one score per control and one shape per leg. Whatever that drops is reported.
 */
export function normaliseEvent(event: CourseEvent): CourseEvent {
  const omissions = [...event.omissions];
  const controls = indexControls(event.controls, omissions);
  const courses = event.courses.map((course) => removeUnknownVisits(course, controls, omissions));
  reportDuplicateCodes(controls, omissions);
  reportConflictingPoints(courses, controls, omissions);
  const legs = selectLegs(event.legs, courses, controls, omissions);
  return { ...event, controls: [...controls.values()], courses, legs, omissions };
}

type ControlIndex = ReadonlyMap<string, EventControl>;

function indexControls(controls: EventControl[], omissions: Omission[]): ControlIndex {
  const index = new Map<string, EventControl>();
  for (const control of controls) {
    const earlier = index.get(control.key);
    if (!earlier) index.set(control.key, control);
    else if (getDistance(earlier.position, control.position) > 0) {
      omissions.push({ kind: 'secondPosition', subject: control.code });
    }
  }
  return index;
}

function removeUnknownVisits(
  course: EventCourse,
  controls: ControlIndex,
  omissions: Omission[],
): EventCourse {
  const visits = course.visits.filter(({ controlKey }) => {
    if (controls.has(controlKey)) return true;
    omissions.push({
      kind: 'unknownVisit',
      subject: `${course.family || course.name} (${controlKey})`,
    });
    return false;
  });
  return { ...course, visits };
}

function reportDuplicateCodes(controls: ControlIndex, omissions: Omission[]): void {
  const codes = new Set<string>();
  for (const { kind, code } of controls.values()) {
    if (kind !== 'control' || !code) continue;
    if (codes.has(code)) omissions.push({ kind: 'duplicateCode', subject: code });
    codes.add(code);
  }
}

/** The first score that any course gives each control, by control key. */
export function getControlPoints(courses: EventCourse[]): Map<string, number> {
  const pointsByKey = new Map<string, number>();
  for (const { controlKey, points } of courses.flatMap((course) => course.visits)) {
    if (points && !pointsByKey.has(controlKey)) pointsByKey.set(controlKey, points);
  }
  return pointsByKey;
}

function reportConflictingPoints(
  courses: EventCourse[],
  controls: ControlIndex,
  omissions: Omission[],
): void {
  const pointsByKey = getControlPoints(courses);
  for (const { controlKey, points } of courses.flatMap((course) => course.visits)) {
    if (points && points !== pointsByKey.get(controlKey)) {
      omissions.push({ kind: 'differingPoints', subject: controls.get(controlKey)?.code });
    }
  }
}

/** A file shapes a leg per direction; a map has one shape for both. Legs in use take precedence. */
function selectLegs(
  legs: EventLeg[],
  courses: EventCourse[],
  controls: ControlIndex,
  omissions: Omission[],
): EventLeg[] {
  if (legs.length === 0) return [];
  const createLegKey = (fromKey: string, toKey: string) => `${fromKey}\n${toKey}`;
  const legsByKey = new Map(legs.map((leg) => [createLegKey(leg.fromKey, leg.toKey), leg]));
  const usedKeys = new Set(
    courses
      .filter(({ mode }) => mode !== 'score')
      .flatMap(({ visits }) => getConsecutivePairs(visits))
      .map(([from, to]) => createLegKey(from.controlKey, to.controlKey)),
  );

  const selected = new Map<string, EventLeg>();
  for (const [key, leg] of legsByKey) {
    const reverseKey = createLegKey(leg.toKey, leg.fromKey);
    if (!usedKeys.has(key) || selected.has(reverseKey)) continue;
    selected.set(key, leg);
    if (usedKeys.has(reverseKey) && !isReverseOf(leg, legsByKey.get(reverseKey))) {
      const codes = [leg.fromKey, leg.toKey].map((controlKey) => controls.get(controlKey)?.code);
      omissions.push({ kind: 'oneWayLeg', subject: codes.filter(Boolean).join('–') });
    }
  }
  return [...selected.values()];
}

function isReverseOf(leg: EventLeg, other: EventLeg | undefined): boolean {
  return (
    other?.marked === leg.marked &&
    JSON.stringify([...other.bends].reverse()) === JSON.stringify(leg.bends)
  );
}
