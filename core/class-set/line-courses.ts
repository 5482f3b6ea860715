import { sumNumbers } from '@/core/numbers';
import type { RandomSource } from '@/core/random';

import { adjustCommonLength, chooseCommonLength } from './common-length';
import { COSTS, MAX_COURSES_PER_LEG, MAX_LOAD_DIFFERENCE } from './costs';
import { getStandardLength, type DraftCourse } from './draft-course';
import {
  getRouteLegs,
  getRouteLength,
  UNITS_PER_SITE_DIAGONAL,
  type GraphLeg,
  type GraphNode,
  type LegGraph,
} from './leg-graph';
import { hasRouteConflict } from './leg-pairs';
import { createRandomRoute } from './random-route';
import { TIER_FACTORS, type CoursePlan } from './request';
import { improveRoute, type LengthGoal } from './route-search';
import { findLineViolations } from './violations';

interface Planner {
  graph: LegGraph;
  random: RandomSource;
  /** The range of visit counts that is allowed for every control. */
  minLoad: number;
  maxLoad: number;
  /** The target length of a standard course, in graph units. Zero means unconstrained. */
  commonLength: number;
  lengthTolerance: number;
  /** The draft gives `commonLength` a low weight, to test whether it is reachable. */
  isDraft: boolean;
}

const LEG_CAPACITIES = { first: 1, inner: MAX_COURSES_PER_LEG, last: Infinity };

const FULL_PASS_COUNT = 2;
/** Repairs may take as much work as this many full passes. */
const REPAIR_PASS_COUNT = 9;
const MIN_REPAIR_COUNT = 125;
/** After this many passes, a course that misses the common length counts as an outlier. */
const PASSES_PER_OUTLIER_CHECK = 5;
/** A course that violates a constraint is often in a local minimum, which needs a restart. */
const RESTART_PROBABILITY = 0.6;
/** Rerouting any one course reduces a control's load, so a pass selects only some of them. */
const OVERLOAD_REPAIR_PROBABILITY = 0.6;
/** Fractions of the length tolerance, which applies to the mean and not to the common length. */
const GOAL_TOLERANCE_FRACTION = 0.5;
const REPAIR_TOLERANCE_FRACTION = 0.7;

/**
 * Reroutes one course at a time against the costs of all the others: once as a draft, then to a
 * common length, then while constraints are violated. Yields the progress from 0 to 1.
 */
export function* planLineCourses(
  graph: LegGraph,
  plans: CoursePlan[],
  requestedLength: number | null,
  lengthTolerance: number,
  random: RandomSource,
): Generator<number, DraftCourse[]> {
  const planner: Planner = {
    graph,
    random,
    ...getLoadRange(graph, plans),
    commonLength: requestedLength ?? 0,
    lengthTolerance,
    isDraft: true,
  };
  for (const node of graph.controls) node.cost = getVisitCost(planner, node);
  const repairCount = Math.max(MIN_REPAIR_COUNT, plans.length * REPAIR_PASS_COUNT);
  const maxRerouteCount = plans.length * (1 + FULL_PASS_COUNT) + repairCount;
  let rerouteCount = 0;

  const courses: DraftCourse[] = [];
  for (const { tier, controlCount } of plans) {
    const course = { tier, route: createRandomRoute(graph, controlCount, random), length: 0 };
    recordUse(planner, course.route, 1);
    rerouteCourse(planner, course, false);
    courses.push(course);
    yield ++rerouteCount / maxRerouteCount;
  }

  planner.commonLength = chooseCommonLength(graph, courses, requestedLength);
  planner.isDraft = false;
  for (let passNumber = 1; rerouteCount < maxRerouteCount; passNumber++) {
    const isRepair = passNumber > FULL_PASS_COUNT;
    if (isRepair && findLineViolations(graph, courses, lengthTolerance).length === 0) break;
    for (const course of isRepair ? selectCoursesToRepair(planner, courses) : courses) {
      rerouteCourse(planner, course, isRepair && random() < RESTART_PROBABILITY);
      yield Math.min(1, ++rerouteCount / maxRerouteCount);
    }
    const followsOutlier = passNumber % PASSES_PER_OUTLIER_CHECK === 0;
    planner.commonLength = adjustCommonLength(
      planner.commonLength,
      courses,
      lengthTolerance,
      followsOutlier,
    );
  }
  return courses;
}

function getLoadRange(graph: LegGraph, plans: CoursePlan[]) {
  const meanLoad = sumNumbers(plans.map((plan) => plan.controlCount)) / graph.controls.length;
  const minLoad = Math.max(0, Math.round(meanLoad - MAX_LOAD_DIFFERENCE / 2));
  return { minLoad, maxLoad: minLoad + MAX_LOAD_DIFFERENCE };
}

/** The courses that violate a constraint, and a random one that may release a leg they need. */
function selectCoursesToRepair(planner: Planner, courses: DraftCourse[]): DraftCourse[] {
  const { graph, random, maxLoad, commonLength, lengthTolerance } = planner;
  const maxLengthError = commonLength * lengthTolerance * REPAIR_TOLERANCE_FRACTION;
  const extraIndex = Math.floor(random() * courses.length);
  return courses.filter((course, index) => {
    const legs = getRouteLegs(course.route);
    return (
      index === extraIndex ||
      Math.abs(getStandardLength([course]) - commonLength) > maxLengthError ||
      (course.route.some(({ useCount }) => useCount > maxLoad) &&
        random() < OVERLOAD_REPAIR_PROBABILITY) ||
      legs.some((leg) => leg.isOutOfBounds || leg.useCount > LEG_CAPACITIES[leg.kind]) ||
      hasRouteConflict(graph, legs, 'dogLeg') ||
      hasRouteConflict(graph, legs, 'crossing')
    );
  });
}

function rerouteCourse(planner: Planner, course: DraftCourse, isRestart: boolean): void {
  const { graph, random } = planner;
  const currentRoute = course.route;
  recordUse(planner, currentRoute, -1);
  const initialRoute = isRestart
    ? createRandomRoute(graph, currentRoute.length - 2, random)
    : currentRoute;
  const goal = getLengthGoal(planner, course);
  course.route = improveRoute(graph, { initialRoute, currentRoute }, goal, random);
  course.length = getRouteLength(course.route);
  recordUse(planner, course.route, 1);
}

function getLengthGoal(planner: Planner, { tier }: DraftCourse): LengthGoal {
  const length = planner.commonLength * TIER_FACTORS[tier];
  const margin = length * planner.lengthTolerance * GOAL_TOLERANCE_FRACTION;
  const weight = planner.isDraft
    ? COSTS.offTargetPercent / UNITS_PER_SITE_DIAGONAL
    : COSTS.unequalPercent / length;
  return {
    minLength: Math.round(length - margin),
    maxLength: Math.round(length + margin),
    lengthWeight: length > 0 ? 100 * weight : 0,
  };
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
