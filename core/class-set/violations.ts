import type { Violation } from '@/types/class-set';

import {
  MAX_COURSES_PER_LEG,
  MAX_CROSSING_FRACTION,
  MAX_LOAD_DIFFERENCE,
  MAX_TARGET_DEVIATION,
} from './costs';
import {
  getDraftControls,
  getLengthDeviation,
  getStandardLength,
  type DraftCourse,
} from './draft-course';
import { getRouteLegs, type LegGraph } from './leg-graph';
import { hasRouteConflict } from './leg-pairs';

/** Unmet requirements of line courses. The graph's use counts must include all `courses`. */
export function findLineViolations(
  graph: LegGraph,
  courses: DraftCourse[],
  lengthTolerance: number,
): Violation[] {
  const routes = courses.map(({ route }) => getRouteLegs(route));
  const innerLegs = routes.flat().filter(({ kind }) => kind === 'inner');
  const firstControls = new Set(courses.map(({ route }) => route[1]));
  const blockedRoutes = routes.filter((legs) => legs.some((leg) => leg.isOutOfBounds));
  const dogLegRoutes = routes.filter((legs) => hasRouteConflict(graph, legs, 'dogLeg'));
  const crossingRoutes = routes.filter((legs) => hasRouteConflict(graph, legs, 'crossing'));
  const maxLegUseCount = Math.max(...innerLegs.map(({ useCount }) => useCount));
  return [
    ...checkLimit('outOfBounds', blockedRoutes.length),
    ...findFairnessViolations(graph, courses, lengthTolerance),
    ...checkLimit('sharedFirstControls', courses.length - firstControls.size),
    ...checkLimit('sharedLegs', maxLegUseCount, MAX_COURSES_PER_LEG),
    ...checkLimit('dogLegs', dogLegRoutes.length),
    ...checkLimit('crossings', crossingRoutes.length, courses.length * MAX_CROSSING_FRACTION),
  ];
}

export function findStarViolations(
  graph: LegGraph,
  courses: DraftCourse[],
  lengthTolerance: number,
): Violation[] {
  return [
    ...findFairnessViolations(graph, courses, lengthTolerance),
    ...checkLimit('sharedRounds', Math.ceil(courses.length / graph.controls.length), 1),
  ];
}

export function findTargetViolations(courses: DraftCourse[], target: number | null): Violation[] {
  if (target === null) return [];
  const excessPercent = Math.round((getStandardLength(courses) / target - 1) * 100);
  return [
    ...checkLimit('longerThanTarget', excessPercent, MAX_TARGET_DEVIATION * 100),
    ...checkLimit('shorterThanTarget', -excessPercent, MAX_TARGET_DEVIATION * 100),
  ];
}

export function findDuplicateViolations(courses: DraftCourse[]): Violation[] {
  const orders = courses.map((course) => getDraftControls(course).map(({ index }) => index));
  return checkLimit('duplicates', courses.length - new Set(orders.map(String)).size);
}

function findFairnessViolations(
  graph: LegGraph,
  courses: DraftCourse[],
  lengthTolerance: number,
): Violation[] {
  const deviation = Math.max(...courses.map((course) => getLengthDeviation(course, courses)));
  const visitCounts = graph.controls.map(({ useCount }) => useCount);
  const loadDifference = Math.max(...visitCounts) - Math.min(...visitCounts);
  return [
    ...checkLimit('unequalLengths', Math.ceil(deviation * 100), lengthTolerance * 100),
    ...checkLimit('unevenLoad', loadDifference, MAX_LOAD_DIFFERENCE),
  ];
}

function checkLimit(kind: Violation['kind'], count: number, limit = 0): Violation[] {
  return count > limit ? [{ kind, count }] : [];
}
