import type { Control } from '@/types/control';
import type { MapDocument } from '@/types/document';

export const MIN_CONTROL_CODE = 31;
export const MAX_CONTROL_CODE = 999;

/** The codes that no control has as its code or as its label, in ascending order. */
export function* generateFreeCodes({ controls }: MapDocument): Generator<number> {
  const usedCodes = new Set(controls.map(({ code }) => code));
  for (const { label } of controls) {
    if (label !== null) usedCodes.add(Number(label));
  }
  for (let code = MIN_CONTROL_CODE; code <= MAX_CONTROL_CODE; code++) {
    if (!usedCodes.has(code)) yield code;
  }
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
