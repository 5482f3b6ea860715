import type { MapDocument } from '@/types/document';

export const MIN_CONTROL_CODE = 31;
export const MAX_CONTROL_CODE = 999;

/** The lowest unused code, or null when all of them are taken. */
export function findNextFreeCode(document: MapDocument): number | null {
  const usedCodes = new Set(document.controls.map((control) => control.code));
  for (let code = MIN_CONTROL_CODE; code <= MAX_CONTROL_CODE; code++) {
    if (!usedCodes.has(code)) return code;
  }
  return null;
}
