import { createStore } from 'zustand/vanilla';

import type { EditorPanel, EditorTool, EditorViewState } from '@/types/editor';
import type { Point } from '@/types/geometry';
import type { PageItem } from '@/types/map-page';

export interface EditorState extends EditorViewState {
  showCourse: (courseId: string | null) => void;
  selectItem: (selection: PageItem | null) => void;
  /** Also closes the panel. */
  clearSelection: () => void;
  setPanel: (panel: EditorPanel | null) => void;
  setAddingVisits: (isAddingVisits: boolean) => void;
  setShowingTools: (isShowingTools: boolean) => void;
  /** Null disarms. Clears the selection and closes the panel. */
  armTool: (tool: EditorTool | null) => void;
  /** Ends the innermost of: panel, unfinished shape, selection, tool or adding mode. */
  cancelCurrentStep: () => void;
  focusOnPoint: (point: Point) => void;
  updateView: (changes: Partial<EditorViewState>) => void;
}

const DISARMED_STATE = { tool: null, draftPoints: [] };
const IDLE_STATE = {
  ...DISARMED_STATE,
  selection: null,
  handleIndex: null,
  panel: null,
  isAddingVisits: false,
};

export function createEditorStore() {
  return createStore<EditorState>((set, get) => ({
    ...IDLE_STATE,
    activeCourseId: null,
    isShowingTools: false,
    areaShape: 'rectangle',
    maskInvert: false,
    focusPoint: null,
    showCourse: (activeCourseId) => set({ ...IDLE_STATE, activeCourseId, isShowingTools: false }),
    selectItem: (selection) =>
      set(({ tool }) => ({ selection, handleIndex: null, tool: tool === 'move' ? null : tool })),
    clearSelection: () => {
      get().selectItem(null);
      set({ panel: null });
    },
    setPanel: (panel) => set({ panel }),
    setAddingVisits: (isAddingVisits) =>
      set({ ...DISARMED_STATE, isAddingVisits, isShowingTools: false }),
    setShowingTools: (isShowingTools) => set({ ...IDLE_STATE, isShowingTools }),
    armTool: (tool) => set({ ...IDLE_STATE, tool }),
    cancelCurrentStep: () =>
      set(({ panel, draftPoints, selection, tool }) => {
        if (panel) return { panel: null };
        if (draftPoints.length > 0) return { draftPoints: [] };
        if (tool === 'move') return DISARMED_STATE;
        return selection ? { selection: null, handleIndex: null } : IDLE_STATE;
      }),
    focusOnPoint: ({ x, y }) => set({ focusPoint: { x, y } }),
    updateView: (changes) => set(changes),
  }));
}
