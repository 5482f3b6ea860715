import { appendToGroup } from '@/core/collections';
import { getDistance } from '@/core/geometry/point';
import type { Control } from '@/types/control';
import type { MapDocument } from '@/types/document';
import type { Finding } from '@/types/finding';
import type { ResolvedCourse } from '@/types/resolved-course';

const MIN_SEPARATION_METRES = 30;
const SAME_FEATURE_FACTOR = 2;
/** The separations are halved at this scale and larger ones. */
const SPRINT_SCALE_DENOMINATOR = 4000;

type CourseIds = Finding['courseIds'];

/** Competition courses share the terrain on the day, so they are also checked against each other. */
export function checkCompetition(document: MapDocument, allCourses: ResolvedCourse[]): Finding[] {
  const courses = allCourses.filter(({ course }) => course?.type === 'competition');
  const isSprint = ({ course }: ResolvedCourse) =>
    (course?.scaleDenominator ?? document.scaleDenominator ?? Infinity) <= SPRINT_SCALE_DENOMINATOR;
  const forestCourses = courses.filter((resolved) => !isSprint(resolved));
  return [
    ...checkOpposingLegs(courses),
    ...checkSeparation(document, forestCourses, MIN_SEPARATION_METRES),
    ...checkSeparation(document, courses.filter(isSprint), MIN_SEPARATION_METRES / 2),
  ];
}

function checkOpposingLegs(courses: ResolvedCourse[]): Finding[] {
  const courseIdsByLeg = new Map<Control, Map<Control, CourseIds>>();
  const findings: Finding[] = [];
  for (const { course, legs } of courses) {
    if (course?.mode !== 'line') continue;
    for (const { from, to } of legs) {
      const destinations = courseIdsByLeg.get(from) ?? new Map<Control, CourseIds>();
      courseIdsByLeg.set(from, destinations);
      appendToGroup(destinations, to, course.id);
      const opposingIds = courseIdsByLeg.get(to)?.get(from);
      if (!opposingIds) continue;
      findings.push({
        kind: 'opposingLegs',
        controlIds: [to.id, from.id],
        courseIds: [...opposingIds, course.id],
      });
    }
  }
  return findings;
}

/** Sweeps from west to east, so each control is compared only with those near it in x. */
function checkSeparation(
  { metresPerPixel }: MapDocument,
  courses: ResolvedCourse[],
  minMetres: number,
): Finding[] {
  if (metresPerPixel === null) return [];
  const courseIdsByControl = new Map<Control, CourseIds>();
  for (const { course, visits } of courses) {
    for (const { control } of visits)
      appendToGroup(courseIdsByControl, control, course?.id ?? null);
  }

  const sweepWidth = (SAME_FEATURE_FACTOR * minMetres) / metresPerPixel;
  const findings: Finding[] = [];
  let neighbours: Control[] = [];
  for (const control of [...courseIdsByControl.keys()].sort((a, b) => a.x - b.x)) {
    neighbours = neighbours.filter(({ x }) => control.x - x < sweepWidth);
    for (const neighbour of neighbours) {
      if (Math.abs(control.y - neighbour.y) >= sweepWidth) continue;
      const feature = control.description.d;
      const isSameFeature = feature !== null && feature === neighbour.description.d;
      const limit = isSameFeature ? SAME_FEATURE_FACTOR * minMetres : minMetres;
      const value = getDistance(control, neighbour) * metresPerPixel;
      if (value >= limit) continue;
      findings.push({
        kind: isSameFeature ? 'tooCloseOnSameFeature' : 'tooClose',
        controlIds: [neighbour.id, control.id],
        courseIds: [neighbour, control].flatMap((member) => courseIdsByControl.get(member) ?? []),
        measurement: { value, limit },
      });
    }
    neighbours.push(control);
  }
  return findings;
}
