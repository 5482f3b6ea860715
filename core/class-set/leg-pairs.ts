import { isDogLeg, isTurnSharperThan } from '@/core/course/dog-leg';
import { findCrossingFraction, getDistanceToSegment } from '@/core/geometry/polyline';
import type { Point } from '@/types/geometry';

import { COSTS } from './costs';
import type { GraphLeg, LegGraph } from './leg-graph';

type LegConflict = 'dogLeg' | 'crossing' | 'sharpTurn' | 'nearMiss';

/** cos²(50°). */
const SHARP_TURN_SQUARED_COSINE = 0.413;

/**
 * The cost of having `leg` in one course with the `legs` from `firstIndex` on. Stops as soon as the
 * sum exceeds `limit`.
 */
export function getConflictCost(
  graph: LegGraph,
  leg: GraphLeg,
  legs: GraphLeg[],
  firstIndex: number,
  limit: number,
): number {
  const { left, top, right, bottom } = leg.bounds;
  let sum = 0;
  for (let index = firstIndex; index < legs.length && sum <= limit; index++) {
    const other = legs[index]!;
    const { bounds } = other;
    // Most pairs are far apart, and without a JIT a function call would cost more than this test.
    if (bounds.left > right || bounds.right < left || bounds.top > bottom || bounds.bottom < top)
      continue;
    sum += leg.pairCosts?.get(other) ?? computePairCost(graph, leg, other);
  }
  return sum;
}

function computePairCost(graph: LegGraph, a: GraphLeg, b: GraphLeg): number {
  const conflict = findLegConflict(graph, a, b);
  const cost = conflict ? COSTS[conflict] : 0;
  (a.pairCosts ??= new Map()).set(b, cost);
  (b.pairCosts ??= new Map()).set(a, cost);
  return cost;
}

export function hasRouteConflict(
  graph: LegGraph,
  legs: GraphLeg[],
  conflict: LegConflict,
): boolean {
  return legs.some(
    (a, index) =>
      getConflictCost(graph, a, legs, index + 1, Infinity) >= COSTS[conflict] &&
      legs.slice(index + 1).some((b) => findLegConflict(graph, a, b) === conflict),
  );
}

/** The most costly conflict between two legs of one course. */
function findLegConflict(graph: LegGraph, a: GraphLeg, b: GraphLeg): LegConflict | null {
  const turn = findTurn(graph, a, b);
  if (turn && isDogLeg(...turn)) return 'dogLeg';
  if (doLegsCross(a, b)) return 'crossing';
  if (turn && isTurnSharperThan(SHARP_TURN_SQUARED_COSINE, ...turn)) return 'sharpTurn';
  return passesNearEnd(graph, a, b) || passesNearEnd(graph, b, a) ? 'nearMiss' : null;
}

/** The corner at the control that `a` and `b` share. Null when they share only the start. */
function findTurn(graph: LegGraph, a: GraphLeg, b: GraphLeg): [Point, Point, Point] | null {
  for (const endA of a.ends) {
    for (const endB of b.ends) {
      if (endA.point === endB.point && endA.point !== graph.start.control) {
        return [endA.nextPoint, endA.point, endB.nextPoint];
      }
    }
  }
  return null;
}

function doLegsCross(a: GraphLeg, b: GraphLeg): boolean {
  return a.segments.some((first) =>
    b.segments.some(
      (second) => findCrossingFraction(first[0], first[1], second[0], second[1]) !== null,
    ),
  );
}

function passesNearEnd(graph: LegGraph, leg: GraphLeg, other: GraphLeg): boolean {
  return other.ends.some(({ point }) =>
    leg.segments.some(
      (segment) =>
        !segment.includes(point) &&
        getDistanceToSegment(point, segment[0], segment[1]) < graph.clearancePixels,
    ),
  );
}
