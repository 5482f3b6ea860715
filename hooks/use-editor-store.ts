import { useStore } from 'zustand';

import type { EditorState } from '@/store/editor-store';

import { useStores } from './use-app-context';

export function useEditorStore<Selected>(selector: (state: EditorState) => Selected): Selected {
  return useStore(useStores().editorStore, selector);
}
