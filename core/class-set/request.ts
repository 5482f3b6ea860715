import { clampNumber } from '@/core/numbers';
import type { ClassSetKind, ClassSetRequest, Tier } from '@/types/class-set';

export const MIN_COURSE_COUNT = 1;
export const MAX_COURSE_COUNT = 80;
export const MIN_CONTROLS_PER_COURSE = 2;
export const MAX_CONTROLS_PER_COURSE = 30;

/** Scales both the length and the control count of a standard course. */
export const TIER_FACTORS: Record<Tier, number> = { easier: 0.75, standard: 1, harder: 1.25 };

export const DEFAULT_REQUEST: ClassSetRequest = {
  kind: 'class',
  courseCount: 10,
  controlsPerCourse: 6,
  targetLengthMetres: null,
  easierCount: 0,
  harderCount: 0,
  excludedControlIds: [],
  startId: null,
  seed: 1,
};

const CONTROLS_PER_LOOP = 3;

export interface CoursePlan {
  tier: Tier;
  controlCount: number;
}

/** On a small map the courses stay short enough to differ from each other. */
export function suggestControlsPerCourse(kind: ClassSetKind, usableControlCount: number): number {
  const usualCount = kind === 'loops' ? CONTROLS_PER_LOOP : DEFAULT_REQUEST.controlsPerCourse;
  return clampNumber(Math.floor(usableControlCount / 2), MIN_CONTROLS_PER_COURSE, usualCount);
}

/** Easier courses first, harder ones last. */
export function planCourses(request: ClassSetRequest, usableControlCount: number): CoursePlan[] {
  return Array.from({ length: request.courseCount }, (_, index) => {
    const tier = getTier(request, index);
    const extraCount = Math.round(request.controlsPerCourse * Math.abs(TIER_FACTORS[tier] - 1));
    const count = request.controlsPerCourse + (tier === 'easier' ? -extraCount : extraCount);
    return { tier, controlCount: clampNumber(count, MIN_CONTROLS_PER_COURSE, usableControlCount) };
  });
}

/** The easier and harder counts, reduced to fit the course count. */
export function getTierCounts(
  request: Pick<ClassSetRequest, 'courseCount' | 'easierCount' | 'harderCount'>,
) {
  const easierCount = Math.min(request.easierCount, request.courseCount);
  return {
    easierCount,
    harderCount: Math.min(request.harderCount, request.courseCount - easierCount),
  };
}

function getTier(request: ClassSetRequest, index: number): Tier {
  const { easierCount, harderCount } = getTierCounts(request);
  if (index < easierCount) return 'easier';
  return index >= request.courseCount - harderCount ? 'harder' : 'standard';
}
