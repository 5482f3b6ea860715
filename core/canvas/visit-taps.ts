import { findMinItem } from '@/core/collections';
import { setCourseStart, updateCourse } from '@/core/edits/course-edits';
import { insertVisit } from '@/core/edits/visit-edits';
import { getDistanceToPolyline } from '@/core/geometry/polyline';
import type { Control } from '@/types/control';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';

import { createSelection, type EditorContext, type EditorOutcome } from './outcome';

/** Adds `control` to `course`. `document` differs from the model's when the control is new. */
export function resolveVisitTap(
  { model, view: { selection, tool } }: EditorContext,
  document: MapDocument,
  course: Course,
  control: Control,
): EditorOutcome {
  const { legs } = model.resolved;
  const selectedLeg = selection?.kind === 'leg' ? legs[selection.legIndex] : undefined;
  // The crossing tool routes an existing leg, whereas other taps extend the course.
  const leg =
    tool === 'crossing' && control.kind === 'crossing'
      ? findMinItem(legs, ({ points }) => getDistanceToPolyline(control, points))
      : selectedLeg;
  const index = leg?.insertionIndex ?? course.controlIds.length;

  if (control.kind === 'finish') {
    return {
      document: updateCourse(document, course.id, { finishId: control.id }),
      noticeKey: 'editor.notices.finishesHere',
    };
  }
  const isReturnToStart = control.id === course.startId && course.mode === 'line' && index > 0;
  if (control.kind === 'start' && !isReturnToStart) {
    return {
      document: setCourseStart(document, course.id, control.id),
      noticeKey: 'editor.notices.startsHere',
    };
  }
  if (course.mode !== 'line' && control.kind === 'crossing') {
    return { document, noticeKey: 'editor.notices.crossingNeedsLine' };
  }
  if (course.mode !== 'line' && course.controlIds.includes(control.id)) {
    return { noticeKey: 'editor.notices.alreadyInCourse' };
  }

  const edited = insertVisit(document, course.id, control.id, index);
  if (edited === document) return { noticeKey: 'editor.notices.consecutiveRepeat' };
  // Selecting the leg after the new control makes successive taps insert in order.
  const view =
    selectedLeg && createSelection({ kind: 'leg', legIndex: legs.indexOf(selectedLeg) + 1 });
  return { document: edited, view };
}
