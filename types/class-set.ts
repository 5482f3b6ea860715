import type { Catalogue } from '@/locales/en';

import type { CourseSet } from './course';

export type ClassSetKind = Exclude<CourseSet['kind'], 'variations'>;

export type Tier = 'easier' | 'standard' | 'harder';

export interface ClassSetRequest {
  kind: ClassSetKind;
  /** Includes the easier and harder courses. */
  courseCount: number;
  /** Of a standard course. */
  controlsPerCourse: number;
  /** Of a standard course. Null, or an uncalibrated map, selects a length that suits the site. */
  targetLengthMetres: number | null;
  easierCount: number;
  harderCount: number;
  excludedControlIds: readonly string[];
  /** Null selects the map's first start. */
  startId: string | null;
  seed: number;
}

/** A constraint that the result violates. `count` is the parameter of its message. */
export interface Violation {
  kind: keyof Catalogue['classSet']['violations'];
  count: number;
}

export interface GeneratedCourse {
  tier: Tier;
  controlIds: string[];
}

export interface GeneratedSet {
  kind: ClassSetKind;
  startId: string | null;
  finishId: string | null;
  courses: GeneratedCourse[];
  violations: Violation[];
}
