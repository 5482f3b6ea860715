import { UserFacingError } from '@/core/errors';

const BYTES_PER_MEGABYTE = 1_000_000;

export const COURSE_FILE_LIMITS = {
  megabytes: 5,
  controls: 2000,
  /** Each variation of a forked or looped course counts as one. */
  courses: 1000,
  /** Summed over all courses. */
  visits: 50_000,
  /** An overlay that is limited to some courses counts once for each. */
  overlays: 5000,
  forkDepth: 20,
};

export function assertWithinLimit(name: keyof typeof COURSE_FILE_LIMITS, value: number): void {
  const limit = COURSE_FILE_LIMITS[name];
  if (value > limit) throw new UserFacingError(`courseFile.limits.${name}`, { limit });
}

export function assertCourseFileSize(byteCount: number): void {
  assertWithinLimit('megabytes', byteCount / BYTES_PER_MEGABYTE);
}
