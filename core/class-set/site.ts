import { resolveCourse } from '@/core/course/resolve-course';
import { findLegStyle } from '@/core/document/queries';
import { UserFacingError } from '@/core/errors';
import { getPolylineLength } from '@/core/geometry/polyline';
import { clampNumber } from '@/core/numbers';
import { shuffleItems, type RandomSource } from '@/core/random';
import type { ClassSetRequest } from '@/types/class-set';
import type { Control } from '@/types/control';
import type { MapDocument } from '@/types/document';
import type { Point } from '@/types/geometry';

import { isOutOfBounds } from './out-of-bounds';
import { MIN_CONTROLS_PER_COURSE, TIER_FACTORS } from './request';

/** The part of a map that one class set uses. */
export interface Site {
  start: Control | null;
  finish: Control | null;
  controls: Control[];
  targetPixels: number | null;
}

/** The leg table grows with the square of the control count, so a big map is sampled. */
const MIN_SAMPLE_SIZE = 60;
const MAX_SAMPLE_SIZE = 300;
/** The maximum round trip to one control, as a fraction of the target length. */
const MAX_ROUND_TRIP_FRACTION = 0.85;
/** With fewer controls than these ratios give, courses cannot differ enough. */
const MIN_CONTROLS_PER_TEAM = 1.5;
const MIN_CHOICES_PER_VISIT = 2.5;

/** The controls that a class set may use, in code order. */
export function listUsableControls(document: MapDocument): Control[] {
  return resolveCourse(document, null)
    .visits.map(({ control }) => control)
    .filter((control) => !isOutOfBounds(document, [control]));
}

export function listUsableStarts(document: MapDocument): Control[] {
  return resolveCourse(document, null).route.filter(({ kind }) => kind === 'start');
}

export function selectSite(
  document: MapDocument,
  request: ClassSetRequest,
  random: RandomSource,
): Site {
  const starts = listUsableStarts(document);
  const start = starts.find(({ id }) => id === request.startId) ?? starts[0] ?? null;
  if (!start && request.kind !== 'class') throw new UserFacingError('classSet.errors.noStart');
  const mapFinish = resolveCourse(document, null).route.find(({ kind }) => kind === 'finish');
  // With no finish on the map, teams still have to come back, so that leg counts in the length.
  const finish = request.kind === 'class' ? (mapFinish ?? start) : start;

  const excludedIds = new Set(request.excludedControlIds);
  const hasBlockedSpoke = (control: Control) =>
    request.kind === 'starRotation' &&
    isOutOfBounds(document, getLegPoints(document, start, control));
  const candidates = listUsableControls(document).filter(
    (control) => !excludedIds.has(control.id) && !hasBlockedSpoke(control),
  );
  if (candidates.length < MIN_CONTROLS_PER_COURSE) {
    throw new UserFacingError('classSet.errors.tooFewControls', { count: MIN_CONTROLS_PER_COURSE });
  }

  const { metresPerPixel } = document;
  const { targetLengthMetres } = request;
  const targetPixels =
    targetLengthMetres && metresPerPixel ? targetLengthMetres / metresPerPixel : null;
  const site = { start, finish, targetPixels, controls: shuffleItems(candidates, random) };
  return { ...site, controls: sampleControls(document, request, site) };
}

/** Short loops and short targets use the nearer controls only. */
function sampleControls(document: MapDocument, request: ClassSetRequest, site: Site): Control[] {
  const { courseCount, controlsPerCourse } = request;
  const entries = site.controls.map((control, index) => ({
    control,
    index,
    roundTrip:
      getPolylineLength(getLegPoints(document, site.start, control)) +
      getPolylineLength(getLegPoints(document, control, site.finish)),
  }));
  const maxRoundTrip = getMaxRoundTrip(request, site.targetPixels);
  const reachableCount = entries.filter(({ roundTrip }) => roundTrip <= maxRoundTrip).length;
  const minCount = Math.ceil(
    Math.max(MIN_CONTROLS_PER_TEAM * courseCount, MIN_CHOICES_PER_VISIT * controlsPerCourse),
  );
  const maxCount = clampNumber(courseCount * controlsPerCourse, MIN_SAMPLE_SIZE, MAX_SAMPLE_SIZE);
  const getExcess = ({ roundTrip }: { roundTrip: number }) => Math.max(0, roundTrip - maxRoundTrip);
  return entries
    .sort((a, b) => getExcess(a) - getExcess(b) || a.index - b.index)
    .slice(0, clampNumber(reachableCount, minCount, maxCount))
    .sort((a, b) => a.index - b.index)
    .map(({ control }) => control);
}

/** The longest round trip to one control that suits the request, in pixels. */
function getMaxRoundTrip(request: ClassSetRequest, targetPixels: number | null): number {
  if (targetPixels === null) return request.kind === 'loops' ? 0 : Infinity;
  // Spokes spread evenly over a disc average two thirds of its radius.
  if (request.kind === 'starRotation') return (1.5 * targetPixels) / request.controlsPerCourse;
  return (
    targetPixels * MAX_ROUND_TRIP_FRACTION * (request.harderCount > 0 ? TIER_FACTORS.harder : 1)
  );
}

/** Empty when the map has no start or finish for this leg. */
export function getLegPoints(
  document: MapDocument,
  from: Control | null,
  to: Control | null,
): Point[] {
  return from && to ? [from, ...(findLegStyle(document, from.id, to.id)?.bends ?? []), to] : [];
}
