import type { Control } from '@/types/control';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';

import { resolveCourse } from './resolve-course';

/** Only a line course can also pass through a start or a crossing point. */
export function listAddableControls(document: MapDocument, { mode }: Course): Control[] {
  const { route } = resolveCourse(document, null);
  return route.filter(({ kind }) => (mode === 'line' ? kind !== 'finish' : kind === 'control'));
}

/** A line course may repeat a control, but not consecutively. Other modes visit each one once. */
export function canAppendVisit({ mode, controlIds, startId }: Course, controlId: string): boolean {
  if (mode !== 'line') return !controlIds.includes(controlId);
  return controlId !== (controlIds.at(-1) ?? startId);
}
