import { useStore } from 'zustand';

import type { LibraryState } from '@/store/library-store';

import { useStores } from './use-app-context';

export function useLibraryStore<Selected>(selector: (state: LibraryState) => Selected): Selected {
  return useStore(useStores().libraryStore, selector);
}
