import { ramerDouglasPeuckerD } from 'clipper2-ts';

import { getConsecutivePairs } from '@/core/collections';
import { getDistance } from '@/core/geometry/point';
import { getDistanceToSegment } from '@/core/geometry/polyline';
import type { Control } from '@/types/control';
import type { DrawnLeg } from '@/types/exercise';
import type { Point } from '@/types/geometry';

/** Fractions of the tolerance. Within the snap radius, the route runs straight to the control. */
const SNAP_RADIUS_RATIO = 1 / 3;
const SIMPLIFICATION_RATIO = 1 / 50;

interface Passages {
  /** For each control, the trail segment that passes it. The indices never decrease. */
  segmentIndices: number[];
  distanceSum: number;
}

/** One interpretation of a trail as the route through `controls`. */
interface Match {
  trail: Point[];
  controls: Control[];
  /** For each of `controls`, the index of the first trail point after it. */
  pointIndices: number[];
  score: number;
}

/**
 * Splits a finger's `trail` into the legs of `route` that it follows, in either direction. The trail
 * must start and end within `tolerance` of a control and pass that near to those in between;
 * otherwise the result is empty. All lengths are image pixels.
 */
export function splitTrailIntoLegs(
  trail: Point[],
  route: Control[],
  tolerance: number,
): DrawnLeg[] {
  const [match] = [trail, [...trail].reverse()]
    .flatMap((points) => listMatches(points, route, tolerance))
    .sort((a, b) => b.score - a.score);
  if (!match) return [];

  const snapRadius = tolerance * SNAP_RADIUS_RATIO;
  return getConsecutivePairs(match.controls).flatMap(([from, to], index) => {
    const points = match.trail
      .slice(match.pointIndices[index], match.pointIndices[index + 1])
      .filter((point) => Math.min(getDistance(point, from), getDistance(point, to)) > snapRadius);
    if (points.length === 0) return [];
    const simplified = ramerDouglasPeuckerD(
      [from, ...points, to],
      tolerance * SIMPLIFICATION_RATIO,
    );
    return [{ fromId: from.id, toId: to.id, points: simplified.slice(1, -1) }];
  });
}

/** Each of `newLegs` replaces the drawing of the same leg. */
export function mergeDrawnLegs(
  legs: readonly DrawnLeg[],
  newLegs: readonly DrawnLeg[],
): DrawnLeg[] {
  const legsByKey = new Map([...legs, ...newLegs].map((leg) => [`${leg.fromId}/${leg.toId}`, leg]));
  return [...legsByKey.values()];
}

/** Repeated visits and a finish beside the start allow several matches for one trail. */
function listMatches(trail: Point[], route: Control[], tolerance: number): Match[] {
  const matches: Match[] = [];
  for (const first of findNearbyControls(trail[0], route, tolerance)) {
    for (const last of findNearbyControls(trail.at(-1), route, tolerance)) {
      const controls = route.slice(first.index, last.index + 1);
      const passages =
        controls.length >= 2 && findPassages(trail, controls.slice(1, -1), tolerance);
      if (!passages) continue;
      const distanceSum = first.distance + passages.distanceSum + last.distance;
      matches.push({
        trail,
        controls,
        pointIndices: [0, ...passages.segmentIndices.map((index) => index + 1), trail.length],
        // Each control that the trail passes closely raises the score.
        score: controls.length * tolerance * SNAP_RADIUS_RATIO - distanceSum,
      });
    }
  }
  return matches;
}

function findNearbyControls(point: Point | undefined, route: Control[], tolerance: number) {
  if (!point) return [];
  return route
    .map((control, index) => ({ index, distance: getDistance(point, control) }))
    .filter(({ distance }) => distance <= tolerance);
}

/** Dynamic programming: `best[n]` passes the controls so far most closely within segments 0…n. */
function findPassages(trail: Point[], controls: Control[], tolerance: number): Passages | null {
  const segments = getConsecutivePairs(trail);
  let best = segments.map((): Passages | null => ({ segmentIndices: [], distanceSum: 0 }));
  for (const control of controls) {
    let bestSoFar: Passages | null = null;
    best = segments.map(([from, to], index) => {
      const earlier = best[index];
      const distance = getDistanceToSegment(control, from, to);
      if (!earlier || distance > tolerance) return bestSoFar;
      const distanceSum = earlier.distanceSum + distance;
      if (!bestSoFar || distanceSum < bestSoFar.distanceSum) {
        bestSoFar = { segmentIndices: [...earlier.segmentIndices, index], distanceSum };
      }
      return bestSoFar;
    });
  }
  return best.at(-1) ?? null;
}
