import { getConsecutivePairs } from '@/core/collections';
import type { Control } from '@/types/control';
import type { Point } from '@/types/geometry';
import type { ResolvedCourse } from '@/types/resolved-course';

/** cos²(30°). */
const DOG_LEG_SQUARED_COSINE = 0.75;

/** True when the segments `previous`–`corner` and `corner`–`next` meet at under 30°. */
export function isDogLeg(previous: Point, corner: Point, next: Point): boolean {
  return isTurnSharperThan(DOG_LEG_SQUARED_COSINE, previous, corner, next);
}

/** Takes cos² of an acute angle, to avoid trigonometry, whose rounding differs between engines. */
export function isTurnSharperThan(
  squaredCosine: number,
  previous: Point,
  corner: Point,
  next: Point,
): boolean {
  const backX = previous.x - corner.x;
  const backY = previous.y - corner.y;
  const forwardX = next.x - corner.x;
  const forwardY = next.y - corner.y;
  const dotProduct = backX * forwardX + backY * forwardY;
  const squaredLengthProduct =
    (backX * backX + backY * backY) * (forwardX * forwardX + forwardY * forwardY);
  return dotProduct > 0 && dotProduct * dotProduct > squaredCosine * squaredLengthProduct;
}

/** The controls at which a line course doubles back, in course order. Bends count. */
export function findDogLegControls({ mode, legs }: ResolvedCourse): Control[] {
  if (mode !== 'line') return [];
  return getConsecutivePairs(legs)
    .filter(([arrival, departure]) => {
      const previous = arrival.points.at(-2) ?? arrival.from;
      const next = departure.points[1] ?? departure.to;
      return arrival.to.kind === 'control' && isDogLeg(previous, arrival.to, next);
    })
    .map(([arrival]) => arrival.to);
}
