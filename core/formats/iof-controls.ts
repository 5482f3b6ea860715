import { resolveCourse } from '@/core/course/resolve-course';
import { getDisplayCode } from '@/core/document/codes';
import type { Control, ControlKind } from '@/types/control';
import type { MapDocument } from '@/types/document';
import type { ResolvedCourse } from '@/types/resolved-course';

export interface ExportedControl {
  /** Unique within the file. */
  id: string;
  /** Differs from `control.kind` for a start that also serves as a finish. */
  kind: ControlKind;
  control: Control;
}

const ID_PREFIXES: Record<ControlKind, string> = {
  control: 'CTL',
  start: 'STA',
  finish: 'FIN',
  crossing: 'CROSS',
};

/** A star with no finish ends at its start. */
export function getExportedFinish({ mode, start, finish }: ResolvedCourse): Control | null {
  return finish ?? (mode === 'star' ? start : null);
}

export function createExportKey(control: Control, kind: ControlKind): string {
  return `${kind}/${control.id}`;
}

/**
 * The controls in use, by `createExportKey`. Timing software expects a Finish, so a start at which
 * one of `courses` ends is listed a second time as one.
 */
export function listExportedControls(
  document: MapDocument,
  courses: ResolvedCourse[],
): Map<string, ExportedControl> {
  const controls = resolveCourse(document, null).route;
  const takenIds = new Set(controls.map(getDisplayCode));
  const counters = { control: 0, start: 0, finish: 0, crossing: 0 };
  const generateId = (kind: ControlKind): string => {
    const id = `${ID_PREFIXES[kind]}${++counters[kind]}`;
    return takenIds.has(id) ? generateId(kind) : id;
  };

  const exported = new Map<string, ExportedControl>();
  const addControl = (control: Control, kind: ControlKind) => {
    const key = createExportKey(control, kind);
    if (exported.has(key)) return;
    const code = kind === 'control' ? getDisplayCode(control) : '';
    exported.set(key, { id: code || generateId(kind), kind, control });
  };
  for (const control of controls) addControl(control, control.kind);
  for (const finish of courses.map(getExportedFinish)) if (finish) addControl(finish, 'finish');
  return exported;
}
