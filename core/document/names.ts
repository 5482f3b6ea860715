import { truncateText } from '@/core/text';

/** Applies to the names of maps, courses, course sets and punches. */
export const MAX_NAME_LENGTH = 60;

/** Returns `name`, with " 2", " 3", … appended when `takenNames` already contains it. */
export function createUniqueName(name: string, takenNames: readonly string[]): string {
  let candidate = truncateText(name, MAX_NAME_LENGTH);
  for (let count = 2; takenNames.includes(candidate); count++) {
    const suffix = ` ${count}`;
    candidate = truncateText(name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
