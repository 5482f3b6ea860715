import { MAX_CONTROL_CODE, MIN_CONTROL_CODE } from '@/core/document/codes';
import { transformPoint } from '@/core/geometry/matrix';
import { getDistance } from '@/core/geometry/point';
import type { Control } from '@/types/control';
import type { CourseEvent } from '@/types/course-event';
import type { MapDocument } from '@/types/document';
import type { Matrix, Point } from '@/types/geometry';

/**
 * `keepExisting`: the file's courses use the map's control, unchanged.
 * `replace`: the map's control takes the file's position and details.
 * `keepBoth`: the file's control is added under a free code.
 */
export type ClashResolution = 'keepExisting' | 'replace' | 'keepBoth';

export interface CodeClash {
  /** The key of the file's control. */
  key: string;
  code: string;
  existingControl: Control;
  distancePixels: number;
  /** Never `replace`, so by default no existing course changes. */
  defaultResolution: ClashResolution;
}

/** About 1.5 mm on an A4 print, which is well within a control circle. */
const SAME_SITE_IMAGE_FRACTION = 0.005;

export function isSameSite(document: MapDocument, a: Point, b: Point): boolean {
  const imageSide = Math.max(document.imageWidth, document.imageHeight);
  return getDistance(a, b) <= imageSide * SAME_SITE_IMAGE_FRACTION;
}

/** Null when `text` must become a label to be exported unchanged, as "A", "7" and "045" must. */
export function parseNumericCode(text: string): number | null {
  const code = Number(text);
  const isInRange = Number.isInteger(code) && code >= MIN_CONTROL_CODE && code <= MAX_CONTROL_CODE;
  return isInRange && String(code) === text ? code : null;
}

/** Labels ignore case, and take precedence over another control's code. */
export function createCodeLookup(document: MapDocument): (code: string) => Control | undefined {
  const controls = document.controls.filter(({ kind }) => kind === 'control');
  const index = new Map<string, Control>();
  for (const control of controls) if (control.code) index.set(String(control.code), control);
  for (const control of controls)
    if (control.label) index.set(control.label.toUpperCase(), control);
  return (code) => index.get(code.toUpperCase());
}

export function findCodeClashes(
  document: MapDocument,
  event: CourseEvent,
  eventToImage: Matrix,
): CodeClash[] {
  const findByCode = createCodeLookup(document);
  return event.controls.flatMap(({ key, kind, code, position }) => {
    const existingControl = kind === 'control' && findByCode(code);
    if (!existingControl) return [];
    const imagePosition = transformPoint(eventToImage, position);
    const isSameControl = isSameSite(document, existingControl, imagePosition);
    return {
      key,
      code,
      existingControl,
      distancePixels: getDistance(existingControl, imagePosition),
      defaultResolution: isSameControl ? 'keepExisting' : 'keepBoth',
    };
  });
}
