import { sumNumbers } from '@/core/numbers';
import type { RandomSource } from '@/core/random';

import { getLeg, getRouteLegs, type GraphLeg, type GraphNode, type LegGraph } from './leg-graph';
import { getConflictCost } from './leg-pairs';

// This is the generator's inner loop. It uses indexed loops, because without a JIT an iterator
// costs more than the loop body.

export interface LengthGoal {
  minLength: number;
  maxLength: number;
  /** The cost of each graph unit outside that range. */
  lengthWeight: number;
}

interface Search extends LengthGoal {
  graph: LegGraph;
  random: RandomSource;
  /** Start, controls, finish. */
  route: GraphNode[];
  /** The legs of `route`, in no particular order. */
  legs: GraphLeg[];
  length: number;
  /** Summed over the route's nodes and legs. */
  usageCost: number;
  /** Summed over all pairs of `legs`. */
  shapeCost: number;
}

const STEPS_PER_CONTROL = 50;
/** A step's work grows with the route, so this keeps the total linear in the control count. */
const MAX_STEP_COUNT = 500;
const INITIAL_TEMPERATURE = 300;
/** Length matters little at first, so that the route can move to another part of the site. */
const INITIAL_LENGTH_WEIGHT_FRACTION = 0.005;
const REVERSAL_PROBABILITY = 0.15;
const SAME_POSITION_PROBABILITY = 0.6;
const MAX_ATTEMPTS_PER_STEP = 2;
const MAX_CANDIDATES_PER_STEP = 40;

/**
 * Anneals `initialRoute` against the fixed costs of the other courses. Returns the best route,
 * or `currentRoute` when none is better. A move is accepted below a random threshold, because the
 * usual exponential differs between engines.
 */
export function improveRoute(
  graph: LegGraph,
  { initialRoute, currentRoute }: { initialRoute: GraphNode[]; currentRoute: GraphNode[] },
  goal: LengthGoal,
  random: RandomSource,
): GraphNode[] {
  const search = createSearch(graph, initialRoute, goal, random);

  const stepCount = Math.min(STEPS_PER_CONTROL * (initialRoute.length - 2), MAX_STEP_COUNT);
  const current = createSearch(graph, currentRoute, goal, random);
  let bestRoute = currentRoute;
  let bestCost = getTotalCost(current, goal.lengthWeight);

  for (let step = 0; step < stepCount; step++) {
    const progress = step / stepCount;
    const weightFraction = INITIAL_LENGTH_WEIGHT_FRACTION + progress * progress * progress;
    search.lengthWeight = goal.lengthWeight * weightFraction;
    const slack = INITIAL_TEMPERATURE * (1 - progress) * random();
    const threshold = Math.round(getTotalCost(search, search.lengthWeight) + slack);
    const tryMove = random() < REVERSAL_PROBABILITY ? tryReversal : tryExchange;
    if (!tryMove(search, threshold)) continue;
    const cost = getTotalCost(search, goal.lengthWeight);
    if (cost < bestCost) {
      bestCost = cost;
      bestRoute = [...search.route];
    }
  }
  return bestRoute;
}

function createSearch(
  graph: LegGraph,
  route: GraphNode[],
  goal: LengthGoal,
  random: RandomSource,
): Search {
  const legs = getRouteLegs(route);
  return {
    graph,
    random,
    route: [...route],
    legs,
    length: sumLengths(legs),
    usageCost: sumNumbers([...route, ...legs].map(({ cost }) => cost)),
    shapeCost: sumPairCosts(graph, legs, [], Infinity),
    ...goal,
  };
}

function getTotalCost(search: Search, lengthWeight: number): number {
  return search.usageCost + search.shapeCost + getLengthError(search, search.length) * lengthWeight;
}

function getLengthError(search: Search, length: number): number {
  if (length > search.maxLength) return length - search.maxLength;
  return length < search.minLength ? search.minLength - length : 0;
}

/** Reverses a run of controls, which undoes a crossing or changes the first control. */
function tryReversal(search: Search, threshold: number): boolean {
  const { route } = search;
  const indexA = pickControlIndex(search);
  const indexB = pickControlIndex(search);
  if (indexA === indexB) return false;
  const firstIndex = Math.min(indexA, indexB);
  const lastIndex = Math.max(indexA, indexB);
  const before = route[firstIndex - 1]!;
  const first = route[firstIndex]!;
  const last = route[lastIndex]!;
  const after = route[lastIndex + 1]!;
  const removedLegs = [getLeg(before, first), getLeg(last, after)];
  const addedLegs = [getLeg(before, last), getLeg(first, after)];
  if (!tryReplacingLegs(search, removedLegs, addedLegs, 0, threshold)) return false;
  const section = route.slice(firstIndex, lastIndex + 1).reverse();
  route.splice(firstIndex, section.length, ...section);
  return true;
}

/** Removes one control and inserts one, either in its position or into another leg. */
function tryExchange(search: Search, threshold: number): boolean {
  const { route, random, lengthWeight } = search;
  const { controls } = search.graph;
  const removalIndex = pickControlIndex(search);
  const removed = route.splice(removalIndex, 1)[0]!;
  const insertionIndex =
    random() < SAME_POSITION_PROBABILITY
      ? removalIndex
      : 1 + Math.floor(random() * (route.length - 1));
  const previous = route[removalIndex - 1]!;
  const next = route[removalIndex]!;
  const from = route[insertionIndex - 1]!;
  const to = route[insertionIndex]!;
  const isMoved = insertionIndex !== removalIndex;
  const removedLegs = [getLeg(previous, removed), getLeg(removed, next)];
  if (isMoved) removedLegs.push(getLeg(from, to));
  const shortcuts = isMoved ? [getLeg(previous, next)] : [];
  const baseLength = search.length + sumLengths(shortcuts) - sumLengths(removedLegs);
  const baseCost = search.usageCost - removed.cost + sumCosts(shortcuts) - sumCosts(removedLegs);

  const firstIndex = Math.floor(random() * controls.length);
  const endIndex = firstIndex + Math.min(controls.length, MAX_CANDIDATES_PER_STEP);
  let attemptCount = 0;
  for (let index = firstIndex; index < endIndex && attemptCount < MAX_ATTEMPTS_PER_STEP; index++) {
    const added = controls[index % controls.length]!;
    const arrival = from.legs[added.index]!;
    const departure = to.legs[added.index]!;
    // Most candidates fail on usage or length, before any geometry is needed.
    const budget = threshold - baseCost - added.cost - arrival.cost - departure.cost;
    if (budget < 0) continue;
    const length = baseLength + arrival.length + departure.length;
    if (getLengthError(search, length) * lengthWeight > budget) continue;
    if (route.includes(added) || (added === removed && !isMoved)) continue;
    attemptCount++;
    const addedLegs = shortcuts.concat(arrival, departure);
    if (tryReplacingLegs(search, removedLegs, addedLegs, added.cost - removed.cost, threshold)) {
      route.splice(insertionIndex, 0, added);
      return true;
    }
  }
  route.splice(removalIndex, 0, removed);
  return false;
}

/** When the total cost stays within `threshold`, updates all of `search` except its `route`. */
function tryReplacingLegs(
  search: Search,
  removedLegs: GraphLeg[],
  addedLegs: GraphLeg[],
  nodeCostChange: number,
  threshold: number,
): boolean {
  const length = search.length + sumLengths(addedLegs) - sumLengths(removedLegs);
  const usageCost = search.usageCost + nodeCostChange + sumCosts(addedLegs) - sumCosts(removedLegs);
  const shapeBudget = threshold - usageCost - getLengthError(search, length) * search.lengthWeight;
  if (shapeBudget < 0) return false;

  const keptLegs = search.legs.filter((leg) => !removedLegs.includes(leg));
  let { shapeCost } = search;
  if (shapeCost > 0) shapeCost -= sumPairCosts(search.graph, removedLegs, keptLegs, Infinity);
  shapeCost += sumPairCosts(search.graph, addedLegs, keptLegs, shapeBudget - shapeCost);
  if (shapeCost > shapeBudget) return false;

  search.legs = keptLegs.concat(addedLegs);
  search.length = length;
  search.usageCost = usageCost;
  search.shapeCost = shapeCost;
  return true;
}

/** Sums over the pairs that include one of `legs`. Stops as soon as the sum exceeds `limit`. */
function sumPairCosts(graph: LegGraph, legs: GraphLeg[], otherLegs: GraphLeg[], limit: number) {
  const allLegs = legs.concat(otherLegs);
  let sum = 0;
  for (let index = 0; index < legs.length && sum <= limit; index++) {
    sum += getConflictCost(graph, legs[index]!, allLegs, index + 1, limit - sum);
  }
  return sum;
}

function sumLengths(legs: GraphLeg[]): number {
  let sum = 0;
  for (let index = 0; index < legs.length; index++) sum += legs[index]!.length;
  return sum;
}

function sumCosts(legs: GraphLeg[]): number {
  let sum = 0;
  for (let index = 0; index < legs.length; index++) sum += legs[index]!.cost;
  return sum;
}

function pickControlIndex({ route, random }: Search): number {
  return 1 + Math.floor(random() * (route.length - 2));
}
