import { createStore } from 'zustand/vanilla';

import type { Point } from '@/types/geometry';
import type { PageItem } from '@/types/map-page';

/** What is open in the editor's sheet, or in its side panel on a wide screen. */
export type EditorPanel =
  | { kind: 'controlList' }
  | { kind: 'controlDetail'; controlId: string }
  | { kind: 'courseControls' }
  | { kind: 'courseSettings' };

/** View state of the editor. Nothing here is saved. */
export interface EditorState {
  /** Null shows the master map. The id may be stale after an undo, so read it with `findCourse`. */
  activeCourseId: string | null;
  selection: PageItem | null;
  panel: EditorPanel | null;
  /** In a course: the other controls show faintly, and tapping a control adds a visit. */
  isAddingVisits: boolean;
  /** Image pixels. The canvas centres on this point whenever it is set. */
  focusPoint: Point | null;
  showCourse: (courseId: string | null) => void;
  selectItem: (selection: PageItem | null) => void;
  setPanel: (panel: EditorPanel | null) => void;
  setAddingVisits: (isAddingVisits: boolean) => void;
  focusOnPoint: (point: Point) => void;
}

export function createEditorStore() {
  return createStore<EditorState>((set) => ({
    activeCourseId: null,
    selection: null,
    panel: null,
    isAddingVisits: false,
    focusPoint: null,
    showCourse: (activeCourseId) =>
      set({ activeCourseId, selection: null, panel: null, isAddingVisits: false }),
    selectItem: (selection) => set({ selection }),
    setPanel: (panel) => set({ panel }),
    setAddingVisits: (isAddingVisits) => set({ isAddingVisits }),
    focusOnPoint: ({ x, y }) => set({ focusPoint: { x, y } }),
  }));
}
