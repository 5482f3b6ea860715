import { getMean } from '@/core/numbers';

import { getStandardLength, type DraftCourse } from './draft-course';
import { getRouteLength, type LegGraph } from './leg-graph';

/** The minimum course length, as a multiple of the round trip to the farthest control. */
const DETOUR_FACTOR = 1.08;
/** Multiplies the mean draft length, to allow for courses that are longer than the mean. */
const HEADROOM_FACTOR = 1.08;
/** `requestedLength` is reachable when the mean draft length is within this fraction of it. */
const MAX_REACHABLE_DEVIATION = 0.04;

/** The target length of all standard courses, estimated from the draft `courses`. */
export function chooseCommonLength(
  { start, finish, controls }: LegGraph,
  courses: DraftCourse[],
  requestedLength: number | null,
): number {
  const meanLength = getStandardLength(courses);
  if (requestedLength !== null) {
    const isReachable = Math.abs(meanLength / requestedLength - 1) <= MAX_REACHABLE_DEVIATION;
    return isReachable ? requestedLength : meanLength;
  }
  // A control that the whole draft avoids, such as one that forces a dog-leg, sets no minimum.
  const usedControls = controls.filter(({ useCount }) => useCount > 0);
  const longestRoundTrip = Math.max(
    ...usedControls.map((node) => getRouteLength([start, node, finish])),
  );
  return Math.max(meanLength * HEADROOM_FACTOR, longestRoundTrip * DETOUR_FACTOR);
}

/**
 * Equal lengths take priority over the target. When `courses` are outside `lengthTolerance`,
 * `commonLength` moves to their mean or, with `followsOutlier`, to the most distant length.
 */
export function adjustCommonLength(
  commonLength: number,
  courses: DraftCourse[],
  lengthTolerance: number,
  followsOutlier: boolean,
): number {
  const errors = courses.map((course) => getStandardLength([course]) - commonLength);
  const shift = followsOutlier
    ? errors.reduce((a, b) => (Math.abs(b) > Math.abs(a) ? b : a))
    : getMean(errors);
  return Math.abs(shift) > commonLength * lengthTolerance ? commonLength + shift : commonLength;
}
