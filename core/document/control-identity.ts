import type { Control } from '@/types/control';

import { getDisplayCode } from './queries';

/** The printed label or code, normalised so that "a" and "A" compare equal. */
export function getComparableCode(control: Control): string {
  return getDisplayCode(control).normalize().toUpperCase();
}
