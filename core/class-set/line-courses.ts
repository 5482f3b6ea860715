import { sumNumbers } from '@/core/numbers';
import type { RandomSource } from '@/core/random';

import { COSTS, MAX_COURSES_PER_LEG, MAX_LENGTH_DEVIATION, MAX_LOAD_DIFFERENCE } from './costs';
import { getLengthDeviation, getStandardLength, type DraftCourse } from './draft-course';
import {
  getRouteLegs,
  getRouteLength,
  type GraphLeg,
  type GraphNode,
  type LegGraph,
} from './leg-graph';
import { hasRouteFlaw } from './leg-pairs';
import { createRandomRoute } from './random-route';
import { TIER_FACTORS, type CoursePlan } from './request';
import { improveRoute } from './route-search';
import { findLineShortfalls } from './shortfalls';

interface Planner {
  graph: LegGraph;
  random: RandomSource;
  /** The range of visit counts that is allowed for every control. */
  minLoad: number;
  maxLoad: number;
}

const FULL_PASS_COUNT = 2;
/** Repairs may take as much work as this many full passes. */
const REPAIR_PASS_COUNT = 4;
const MIN_REPAIR_COUNT = 80;
/** A flawed course is often in a local minimum that only a fresh route escapes. */
const RESTART_PROBABILITY = 0.6;
/** A course to the farthest control needs this much more than the trip there and back. */
const DETOUR_FACTOR = 1.05;
/** Leaves room for the courses that came out longer than the mean. */
const LENGTH_HEADROOM_FACTOR = 1.03;

/**
 * Takes one course at a time out of the set and reroutes it against costs that reflect all the
 * others. Yields its progress from 0 to 1.
 */
export function* planLineCourses(
  graph: LegGraph,
  plans: CoursePlan[],
  requestedLength: number | null,
  random: RandomSource,
): Generator<number, DraftCourse[]> {
  const planner = createPlanner(graph, plans, random);
  const repairCount = Math.max(MIN_REPAIR_COUNT, plans.length * REPAIR_PASS_COUNT);
  const maxRerouteCount = plans.length * (1 + FULL_PASS_COUNT) + repairCount;
  let rerouteCount = 0;

  const courses: DraftCourse[] = [];
  for (const { tier, controlCount } of plans) {
    const course = { tier, route: createRandomRoute(graph, controlCount, random), length: 0 };
    recordUse(planner, course.route, 1);
    rerouteCourse(planner, course, requestedLength, false);
    courses.push(course);
    yield ++rerouteCount / maxRerouteCount;
  }

  let standardLength = requestedLength ?? chooseStandardLength(graph, courses);
  for (let pass = 0; rerouteCount < maxRerouteCount; pass++) {
    const isRepair = pass >= FULL_PASS_COUNT;
    if (isRepair && findLineShortfalls(graph, courses).length === 0) break;
    for (const course of isRepair ? selectCoursesToRepair(planner, courses) : courses) {
      rerouteCourse(planner, course, standardLength, isRepair && random() < RESTART_PROBABILITY);
      yield Math.min(1, ++rerouteCount / maxRerouteCount);
    }
    // Equal lengths matter more than the target, so an unreachable target follows the courses.
    const meanLength = getStandardLength(courses);
    if (Math.abs(meanLength - standardLength) > standardLength * MAX_LENGTH_DEVIATION) {
      standardLength = meanLength;
    }
  }
  return courses;
}

function createPlanner(graph: LegGraph, plans: CoursePlan[], random: RandomSource): Planner {
  const meanLoad =
    sumNumbers(plans.map(({ controlCount }) => controlCount)) / graph.controls.length;
  const minLoad = Math.max(0, Math.round(meanLoad - MAX_LOAD_DIFFERENCE / 2));
  const planner = { graph, random, minLoad, maxLoad: minLoad + MAX_LOAD_DIFFERENCE };
  for (const node of graph.controls) node.cost = getVisitCost(planner, node);
  return planner;
}

function chooseStandardLength({ start, finish, controls }: LegGraph, courses: DraftCourse[]) {
  const longestRoundTrip = Math.max(
    ...controls.map((node) => getRouteLength([start, node, finish])),
  );
  return Math.max(
    getStandardLength(courses) * LENGTH_HEADROOM_FACTOR,
    longestRoundTrip * DETOUR_FACTOR,
  );
}

/** The courses with a flaw, and one other, since a flaw may only go when another course gives way. */
function selectCoursesToRepair(planner: Planner, courses: DraftCourse[]): DraftCourse[] {
  const { graph, random, maxLoad } = planner;
  const extraIndex = Math.floor(random() * courses.length);
  return courses.filter((course, index) => {
    const legs = getRouteLegs(course.route);
    return (
      index === extraIndex ||
      getLengthDeviation(course, courses) > MAX_LENGTH_DEVIATION ||
      course.route.some(({ useCount }) => useCount > maxLoad) ||
      legs.some((leg) => leg.isOutOfBounds || leg.useCount > LEG_CAPACITIES[leg.kind]) ||
      hasRouteFlaw(graph, legs, 'dogLeg') ||
      hasRouteFlaw(graph, legs, 'crossing')
    );
  });
}

const LEG_CAPACITIES = { first: 1, inner: MAX_COURSES_PER_LEG, last: Infinity };

function rerouteCourse(
  planner: Planner,
  course: DraftCourse,
  standardLength: number | null,
  isRestart: boolean,
): void {
  const { graph, random } = planner;
  const targetLength = standardLength && standardLength * TIER_FACTORS[course.tier];
  recordUse(planner, course.route, -1);
  const currentRoute = course.route;
  const initialRoute = isRestart
    ? createRandomRoute(graph, currentRoute.length - 2, random)
    : currentRoute;
  course.route = improveRoute(graph, { initialRoute, currentRoute }, targetLength, random);
  course.length = getRouteLength(course.route);
  recordUse(planner, course.route, 1);
}

function recordUse(planner: Planner, route: GraphNode[], change: 1 | -1): void {
  for (const node of route.slice(1, -1)) {
    node.useCount += change;
    node.cost = getVisitCost(planner, node);
  }
  for (const leg of getRouteLegs(route)) {
    leg.useCount += change;
    leg.cost = leg.baseCost + getSharingCost(leg);
  }
}

function getVisitCost({ minLoad, maxLoad }: Planner, { useCount }: GraphNode): number {
  const cost = COSTS.visit * useCount;
  if (useCount < minLoad) return cost - COSTS.unevenLoad;
  return useCount >= maxLoad ? cost + COSTS.unevenLoad : cost;
}

function getSharingCost({ kind, useCount }: GraphLeg): number {
  if (kind === 'first') return COSTS.sharedFirstControl * useCount;
  return COSTS.sharedLeg * useCount + (useCount >= LEG_CAPACITIES[kind] ? COSTS.overusedLeg : 0);
}
