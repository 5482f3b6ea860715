import type { Control } from '@/types/control';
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

/** The label, or else the code, or else an empty string. */
export function getDisplayCode(control: Control): string {
  return control.label ?? (control.code === null ? '' : String(control.code));
}

/** Ascending, with the controls that have no code last. */
export function compareControlCodes(a: Control, b: Control): number {
  return (a.code ?? Number.MAX_SAFE_INTEGER) - (b.code ?? Number.MAX_SAFE_INTEGER);
}

/** The printed label or code, normalised so that "a" and "A" compare equal. */
export function getComparableCode(control: Control): string {
  return getDisplayCode(control).normalize().toUpperCase();
}
