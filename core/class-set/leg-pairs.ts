import { isDogLeg, isTurnSharperThan } from '@/core/course/dog-leg';
import { findCrossingFraction, getDistanceToSegment } from '@/core/geometry/polyline';
import { doRectsOverlap } from '@/core/geometry/rect';
import type { Point } from '@/types/geometry';

import { COSTS } from './costs';
import type { GraphLeg, LegGraph } from './leg-graph';

type PairFlaw = 'dogLeg' | 'crossing' | 'sharpTurn' | 'nearMiss';

/** cos²(50°). */
const SHARP_TURN_SQUARED_COSINE = 0.413;

/** The cost of having both legs in one course. */
export function getPairCost(graph: LegGraph, a: GraphLeg, b: GraphLeg): number {
  const cachedCost = a.pairCosts?.get(b);
  if (cachedCost !== undefined) return cachedCost;
  if (!doRectsOverlap(a.bounds, b.bounds)) return 0;
  const flaw = findPairFlaw(graph, a, b);
  const cost = flaw ? COSTS[flaw] : 0;
  (a.pairCosts ??= new Map()).set(b, cost);
  (b.pairCosts ??= new Map()).set(a, cost);
  return cost;
}

export function hasRouteFlaw(graph: LegGraph, legs: GraphLeg[], flaw: PairFlaw): boolean {
  return legs.some((a, index) =>
    legs
      .slice(index + 1)
      .some((b) => getPairCost(graph, a, b) > 0 && findPairFlaw(graph, a, b) === flaw),
  );
}

/** The worst flaw that two legs of one course have together. */
function findPairFlaw(graph: LegGraph, a: GraphLeg, b: GraphLeg): PairFlaw | null {
  const turn = findTurn(graph, a, b);
  if (turn && isDogLeg(...turn)) return 'dogLeg';
  if (doLegsCross(a, b)) return 'crossing';
  if (turn && isTurnSharperThan(SHARP_TURN_SQUARED_COSINE, ...turn)) return 'sharpTurn';
  return passesNearEnd(graph, a, b) || passesNearEnd(graph, b, a) ? 'nearMiss' : null;
}

/** The corner at the control that the legs share. Leaving and regaining the start is no turn. */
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
