import type { Shortfall } from '@/types/class-set';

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
import { hasRouteFlaw } from './leg-pairs';

/** Unmet requirements of line courses. The graph's use counts must include all `courses`. */
export function findLineShortfalls(
  graph: LegGraph,
  courses: DraftCourse[],
  lengthTolerance: number,
): Shortfall[] {
  const routes = courses.map(({ route }) => getRouteLegs(route));
  const innerLegs = routes.flat().filter(({ kind }) => kind === 'inner');
  const firstControls = new Set(courses.map(({ route }) => route[1]));
  const blockedRoutes = routes.filter((legs) => legs.some((leg) => leg.isOutOfBounds));
  const dogLegRoutes = routes.filter((legs) => hasRouteFlaw(graph, legs, 'dogLeg'));
  const crossingRoutes = routes.filter((legs) => hasRouteFlaw(graph, legs, 'crossing'));
  const maxLegUseCount = Math.max(...innerLegs.map(({ useCount }) => useCount));
  return [
    ...reportExcess('outOfBounds', blockedRoutes.length),
    ...findFairnessShortfalls(graph, courses, lengthTolerance),
    ...reportExcess('sharedFirstControls', courses.length - firstControls.size),
    ...reportExcess('sharedLegs', maxLegUseCount, MAX_COURSES_PER_LEG),
    ...reportExcess('dogLegs', dogLegRoutes.length),
    ...reportExcess('crossings', crossingRoutes.length, courses.length * MAX_CROSSING_FRACTION),
  ];
}

export function findStarShortfalls(
  graph: LegGraph,
  courses: DraftCourse[],
  lengthTolerance: number,
): Shortfall[] {
  return [
    ...findFairnessShortfalls(graph, courses, lengthTolerance),
    ...reportExcess('sharedRounds', Math.ceil(courses.length / graph.controls.length), 1),
  ];
}

export function findTargetShortfalls(courses: DraftCourse[], target: number | null): Shortfall[] {
  if (target === null) return [];
  const excessPercent = Math.round((getStandardLength(courses) / target - 1) * 100);
  return [
    ...reportExcess('longerThanTarget', excessPercent, MAX_TARGET_DEVIATION * 100),
    ...reportExcess('shorterThanTarget', -excessPercent, MAX_TARGET_DEVIATION * 100),
  ];
}

export function findDuplicateShortfalls(courses: DraftCourse[]): Shortfall[] {
  const orders = courses.map((course) => getDraftControls(course).map(({ index }) => index));
  return reportExcess('duplicates', courses.length - new Set(orders.map(String)).size);
}

function findFairnessShortfalls(
  graph: LegGraph,
  courses: DraftCourse[],
  lengthTolerance: number,
): Shortfall[] {
  const deviation = Math.max(...courses.map((course) => getLengthDeviation(course, courses)));
  const visitCounts = graph.controls.map(({ useCount }) => useCount);
  const loadDifference = Math.max(...visitCounts) - Math.min(...visitCounts);
  return [
    ...reportExcess('unequalLengths', Math.ceil(deviation * 100), lengthTolerance * 100),
    ...reportExcess('unevenLoad', loadDifference, MAX_LOAD_DIFFERENCE),
  ];
}

function reportExcess(kind: Shortfall['kind'], count: number, limit = 0): Shortfall[] {
  return count > limit ? [{ kind, count }] : [];
}
