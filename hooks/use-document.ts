import { useStore } from 'zustand';

import { getOpenDocument, type DocumentState } from '@/store/document-store';
import type { MapDocument } from '@/types/document';

import { useStores } from './use-app-context';

export function useDocumentStore<Selected>(selector: (state: DocumentState) => Selected): Selected {
  return useStore(useStores().documentStore, selector);
}

/** Re-renders only when the selected value changes, so `selector` must not create objects. */
export function useDocumentValue<Selected>(
  selector: (document: MapDocument) => Selected,
): Selected {
  return useDocumentStore((state) => selector(getOpenDocument(state)));
}

/** Re-renders after every edit. */
export function useOpenDocument(): MapDocument {
  return useDocumentValue((document) => document);
}

export function useApplyEdit(): DocumentState['applyEdit'] {
  return useDocumentStore((state) => state.applyEdit);
}
