import type { Point } from '@/types/geometry';

import { getDistance } from './point';

/** Bounds the 2-opt search, which keeps a 969-control course interactive without a JIT. */
const MAX_COMPARISON_COUNT = 20_000;
const MIN_IMPROVEMENT = 1e-9;

/** A short path through all `points`: nearest neighbour, improved by 2-opt. Not always optimal. */
export function findShortTour<Node extends Point>(
  start: Node | null,
  points: readonly Node[],
  finish: Node | null,
): Node[] {
  const remaining = [...new Set(points)];
  const tour = start ? [start] : [];
  while (remaining.length > 0) {
    tour.push(...remaining.splice(findNearestIndex(tour.at(-1) ?? { x: 0, y: 0 }, remaining), 1));
  }
  const lastMovableIndex = tour.length - 1;
  if (finish) tour.push(finish);

  const passCount = Math.floor(MAX_COMPARISON_COUNT / (tour.length ** 2 / 2 + 1));
  for (let pass = 0; pass < passCount; pass++) {
    if (!runTwoOptPass(tour, lastMovableIndex)) break;
  }
  return tour;
}

/** Runs once per pair of points, so it avoids a call and an iterator. */
function findNearestIndex({ x, y }: Point, candidates: readonly Point[]): number {
  let nearestIndex = 0;
  let minSquaredDistance = Infinity;
  for (let index = 0; index < candidates.length; index++) {
    const candidate = candidates[index] as Point;
    const dx = candidate.x - x;
    const dy = candidate.y - y;
    const squaredDistance = dx * dx + dy * dy;
    if (squaredDistance <= minSquaredDistance) {
      nearestIndex = index;
      minSquaredDistance = squaredDistance;
    }
  }
  return nearestIndex;
}

/** Mutates `tour`, and returns whether it became shorter. */
function runTwoOptPass(tour: Point[], lastMovableIndex: number): boolean {
  const getEdgeLength = (fromIndex: number, toIndex: number) => {
    const from = tour[fromIndex];
    const to = tour[toIndex];
    return from && to ? getDistance(from, to) : 0;
  };
  let isImproved = false;
  for (let first = 1; first < lastMovableIndex; first++) {
    for (let last = first + 1; last <= lastMovableIndex; last++) {
      const currentLength = getEdgeLength(first - 1, first) + getEdgeLength(last, last + 1);
      const reversedLength = getEdgeLength(first - 1, last) + getEdgeLength(first, last + 1);
      if (currentLength - reversedLength > MIN_IMPROVEMENT) {
        const section = tour.slice(first, last + 1).reverse();
        tour.splice(first, section.length, ...section);
        isImproved = true;
      }
    }
  }
  return isImproved;
}
