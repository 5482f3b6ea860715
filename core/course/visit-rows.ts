import { findControl } from '@/core/document/queries';
import type { Control } from '@/types/control';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';

import { resolveCourse } from './resolve-course';

/** One entry of `Course.controlIds`, as the course's control list shows it. */
export interface VisitRow {
  /** Stays the same when other rows are added, removed or reordered. */
  key: string;
  listIndex: number;
  control: Control;
  number: number | null;
  /** The length of the leg that leads here. */
  legMetres: number | null;
  /** True when the entry is left off the pages: out of use, or a repeat that the mode ignores. */
  isSkipped: boolean;
}

export function buildVisitRows(document: MapDocument, course: Course): VisitRow[] {
  const { visits, legs } = resolveCourse(document, course.id);
  const visitsByIndex = new Map(visits.map((visit) => [visit.listIndex, visit]));
  const legsByIndex = new Map(legs.map((leg) => [leg.insertionIndex, leg]));
  const occurrenceCounts = new Map<string, number>();

  return course.controlIds.flatMap((controlId, listIndex) => {
    const control = findControl(document, controlId);
    if (!control) return [];
    const occurrence = (occurrenceCounts.get(controlId) ?? 0) + 1;
    occurrenceCounts.set(controlId, occurrence);
    const visit = visitsByIndex.get(listIndex);
    const leg = legsByIndex.get(listIndex);
    return {
      key: `${controlId}/${occurrence}`,
      listIndex,
      control,
      number: visit?.number ?? null,
      legMetres: leg?.lengthMetres ?? null,
      isSkipped: !visit && !leg,
    };
  });
}
