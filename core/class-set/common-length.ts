import { getMean } from '@/core/numbers';

import { getStandardLength, type DraftCourse } from './draft-course';
import { getRouteLength, type LegGraph } from './leg-graph';

/** A course to the farthest control needs this much more than the trip there and back. */
const DETOUR_FACTOR = 1.08;
/** Leaves room for the courses that came out longer than the mean. */
const HEADROOM_FACTOR = 1.08;
/** A requested length is in reach when a weak pull brings the mean this close to it. */
const MAX_REACHABLE_DEVIATION = 0.04;

/** The length that all standard courses will aim for, judged from a first draft of `courses`. */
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
 * Equal lengths matter more than any one length, so `commonLength` follows courses that cannot reach
 * it: their mean or, with `followsOutlier`, the one that is furthest off.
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
