import { sumNumbers } from '@/core/numbers';
import type { RandomSource } from '@/core/random';

import { getDraftControls, getStandardLength, type DraftCourse } from './draft-course';
import { getLeg, type GraphNode, type LegGraph } from './leg-graph';
import { TIER_FACTORS, type CoursePlan } from './request';

const PASS_COUNT = 40;
const STEPS_PER_VISIT = 25;
const STEPS_PER_YIELD = 2000;
/** Costs here are in squared percent of length. */
const INITIAL_TEMPERATURE = 40;
const COOLING_FACTOR = 0.85;
const LOAD_WEIGHT = 0.5;

/**
 * Gives each team one control per round. The initial state is a Latin rectangle, in which no two
 * teams share a control in a round. Every move preserves that invariant and equalises the lengths.
 */
export function* planStarRotation(
  graph: LegGraph,
  plans: CoursePlan[],
  requestedLength: number | null,
  random: RandomSource,
): Generator<number, DraftCourse[]> {
  const courses = plans.map((plan, index) =>
    createRotatedCourse(graph, plan, Math.floor((index * graph.controls.length) / plans.length)),
  );
  for (const node of courses.flatMap(getDraftControls)) node.useCount++;
  const visitors = indexVisitors(courses);
  const stepCount = STEPS_PER_VISIT * sumNumbers(plans.map(({ controlCount }) => controlCount));
  const pickItem = <Item>(items: Item[]) => items[Math.floor(random() * items.length)]!;

  let temperature = INITIAL_TEMPERATURE;
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    // The later passes only equalise, in case `requestedLength` is unreachable.
    const standardLength =
      requestedLength && pass < PASS_COUNT / 3 ? requestedLength : getStandardLength(courses);
    for (let step = 0; step < stepCount; step++) {
      const course = pickItem(courses);
      const round = 1 + Math.floor(random() * (course.route.length - 2));
      const node = pickItem(graph.controls);
      const assignment = { course, round, node, visitorsByNode: visitors[round]! };
      tryAssignment(graph, assignment, standardLength, temperature * random());
      if (step % STEPS_PER_YIELD === 0) yield (pass + step / stepCount) / PASS_COUNT;
    }
    temperature *= COOLING_FACTOR;
  }
  return courses;
}

function createRotatedCourse(graph: LegGraph, plan: CoursePlan, offset: number): DraftCourse {
  const nodes = [...graph.controls, ...graph.controls].slice(offset, offset + plan.controlCount);
  return {
    tier: plan.tier,
    route: [graph.start, ...nodes, graph.finish],
    length: sumNumbers(nodes.map((node) => getOutAndBackLength(graph, node))),
  };
}

/** The courses at each control, by round and node index. */
function indexVisitors(courses: DraftCourse[]): DraftCourse[][][] {
  const visitors: DraftCourse[][][] = [];
  for (const course of courses) {
    course.route.forEach(({ index }, round) => {
      const visitorsByNode = (visitors[round] ??= []);
      (visitorsByNode[index] ??= []).push(course);
    });
  }
  return visitors;
}

function getOutAndBackLength(graph: LegGraph, node: GraphNode): number {
  return 2 * getLeg(graph.start, node).length;
}

/** Assigns `node` to `course` in `round`. If another course has it, the two swap controls. */
interface Assignment {
  course: DraftCourse;
  round: number;
  node: GraphNode;
  visitorsByNode: DraftCourse[][];
}

function tryAssignment(
  graph: LegGraph,
  { course, round, node, visitorsByNode }: Assignment,
  standardLength: number,
  maxCostIncrease: number,
): void {
  const previousNode = course.route[round]!;
  const otherCourse = visitorsByNode[node.index]?.[0];
  if (course.route.includes(node) || otherCourse?.route.includes(previousNode)) return;
  const lengthChange = getOutAndBackLength(graph, node) - getOutAndBackLength(graph, previousNode);
  const sideEffectCost = otherCourse
    ? getLengthCostChange(otherCourse, -lengthChange, standardLength)
    : LOAD_WEIGHT * (node.useCount + 1 - previousNode.useCount);
  const costChange = getLengthCostChange(course, lengthChange, standardLength) + sideEffectCost;
  if (costChange > maxCostIncrease) return;

  const previousVisitors = visitorsByNode[previousNode.index]!;
  const nodeVisitors = (visitorsByNode[node.index] ??= []);
  previousVisitors.splice(previousVisitors.indexOf(course), 1);
  nodeVisitors[0] = course;
  course.route[round] = node;
  course.length += lengthChange;
  if (otherCourse) {
    previousVisitors.push(otherCourse);
    otherCourse.route[round] = previousNode;
    otherCourse.length -= lengthChange;
  } else {
    node.useCount++;
    previousNode.useCount--;
  }
}

function getLengthCostChange(course: DraftCourse, change: number, standardLength: number): number {
  const target = Math.max(1, standardLength * TIER_FACTORS[course.tier]);
  const percentBefore = (100 * (course.length - target)) / target;
  const percentAfter = percentBefore + (100 * change) / target;
  return percentAfter * percentAfter - percentBefore * percentBefore;
}
