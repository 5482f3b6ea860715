import { resolveCourse } from '@/core/course/resolve-course';
import { getPunchedControls } from '@/core/document/queries';
import type { Control } from '@/types/control';
import type { MapDocument } from '@/types/document';

export interface VisitTableRow {
  control: Control;
  /** Visit counts by index in `MapDocument.courses`. Courses without a visit have no entry. */
  visitCounts: Map<number, number>;
  totalVisitCount: number;
}

/** One row per control, in code order. */
export function buildVisitTable(document: MapDocument): VisitTableRow[] {
  const rowsByControl = new Map<Control, VisitTableRow>();
  for (const control of getPunchedControls(document.controls)) {
    rowsByControl.set(control, { control, visitCounts: new Map(), totalVisitCount: 0 });
  }
  document.courses.forEach((course, courseIndex) => {
    for (const { control } of resolveCourse(document, course.id).visits) {
      const row = rowsByControl.get(control);
      if (!row) continue;
      row.visitCounts.set(courseIndex, (row.visitCounts.get(courseIndex) ?? 0) + 1);
      row.totalVisitCount++;
    }
  });
  return [...rowsByControl.values()];
}
