import { findShortTour } from '@/core/geometry/short-tour';
import { shuffleItems, type RandomSource } from '@/core/random';

import { COSTS } from './costs';
import { getLeg, type GraphLeg, type GraphNode, type LegGraph } from './leg-graph';
import { getConflictCost } from './leg-pairs';

/** Bounds the backtracking, which is exponential when no conflict-free route exists. */
const MAX_LEG_TEST_COUNT = 1000;

/** A starting point for `improveRoute`. Its first control is one that the fewest courses begin with. */
export function createRandomRoute(
  graph: LegGraph,
  controlCount: number,
  random: RandomSource,
): GraphNode[] {
  const shuffled = shuffleItems(graph.controls, random);
  const getRank = (node: GraphNode) => {
    const leg = getLeg(graph.start, node);
    return leg.isOutOfBounds ? Infinity : leg.useCount;
  };
  const first = shuffled.reduce((a, b) => (getRank(b) < getRank(a) ? b : a));
  const others = shuffled.filter((node) => node !== first);
  const remainder =
    findConflictFreeRemainder(graph, first, others, controlCount - 1) ??
    sortAsShortTour(graph, first, others.slice(0, controlCount - 1));
  return [graph.start, first, ...remainder, graph.finish];
}

/** Backtracks from the finish to `first` for `count` controls with no crossing or dog-leg. */
function findConflictFreeRemainder(
  graph: LegGraph,
  first: GraphNode,
  candidates: GraphNode[],
  count: number,
): GraphNode[] | null {
  let testCount = 0;
  const canAddLeg = (leg: GraphLeg, legs: GraphLeg[]) =>
    !leg.isOutOfBounds && getConflictCost(graph, leg, legs, 0, COSTS.crossing - 1) < COSTS.crossing;

  const extendBackward = (nodes: GraphNode[], legs: GraphLeg[]): GraphNode[] | null => {
    const head = nodes[0] ?? graph.finish;
    if (nodes.length === count) return canAddLeg(getLeg(first, head), legs) ? nodes : null;
    for (const node of candidates) {
      if (++testCount > MAX_LEG_TEST_COUNT) break;
      const leg = getLeg(node, head);
      if (nodes.includes(node) || !canAddLeg(leg, legs)) continue;
      const remainder = extendBackward([node].concat(nodes), [leg].concat(legs));
      if (remainder) return remainder;
    }
    return null;
  };
  return extendBackward([], [getLeg(graph.start, first)]);
}

function sortAsShortTour(graph: LegGraph, first: GraphNode, nodes: GraphNode[]): GraphNode[] {
  const points = nodes.flatMap(({ control }) => control ?? []);
  const tour = findShortTour(first.control, points, graph.finish.control);
  return tour.flatMap((point) => nodes[points.indexOf(point)] ?? []);
}
