import { getMean } from '@/core/numbers';
import type { Tier } from '@/types/class-set';

import type { GraphNode } from './leg-graph';
import { TIER_FACTORS } from './request';

/** A course during the search, which mutates it. */
export interface DraftCourse {
  tier: Tier;
  /** Start, controls, finish. */
  route: GraphNode[];
  /** Graph units. */
  length: number;
}

export function getDraftControls({ route }: DraftCourse): GraphNode[] {
  return route.slice(1, -1);
}

/** The mean length, with easier and harder courses scaled to the standard tier. */
export function getStandardLength(courses: DraftCourse[]): number {
  return getMean(courses.map(({ length, tier }) => length / TIER_FACTORS[tier]));
}

/** How far `course` is from the mean length of its tier, as a fraction of that mean. */
export function getLengthDeviation(course: DraftCourse, courses: DraftCourse[]): number {
  const tierCourses = courses.filter(({ tier }) => tier === course.tier);
  const meanLength = getStandardLength(tierCourses) * TIER_FACTORS[course.tier];
  return meanLength > 0 ? Math.abs(course.length / meanLength - 1) : 0;
}
