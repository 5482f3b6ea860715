import type { MessageKey } from '@/locales/translator';
import type { Course } from '@/types/course';
import type { EditorViewState } from '@/types/editor';

import { getDraftShape, isAreaTool, MIN_POLYGON_VERTEX_COUNT } from './new-overlays';

export function getAddingHintKey(course: Course | null): MessageKey {
  if (course?.mode === 'score') return 'editor.hints.addScoreVisits';
  const hasLoops = course?.mode === 'line' && course.type === 'butterfly';
  return hasLoops ? 'editor.hints.addLoopVisits' : 'editor.hints.addVisits';
}

export function getToolHintKey(
  view: EditorViewState,
  addingHintKey: MessageKey,
): MessageKey | null {
  const { tool, draftPoints, selection } = view;
  if (view.isAddingVisits) {
    return selection?.kind === 'leg' ? 'editor.hints.insertVisit' : addingHintKey;
  }
  if (tool === null) return selection?.kind === 'frame' ? 'editor.hints.frame' : null;
  if (!isAreaTool(tool)) return `editor.hints.${tool}`;
  // The new shape's selection card is visible, and a hint would cover more of the map.
  if (selection) return null;
  if (getDraftShape(view) !== 'polygon') {
    return draftPoints.length > 0 ? 'editor.hints.secondCorner' : 'editor.hints.box';
  }
  const canClose = draftPoints.length >= MIN_POLYGON_VERTEX_COUNT;
  return canClose ? 'editor.hints.closePolygon' : 'editor.hints.polygon';
}
