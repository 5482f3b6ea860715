import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useStores } from './use-app-context';
import { useDocumentStore } from './use-document';
import { useEditorKeys } from './use-editor-keys';
import { useIsCompactHeight } from './use-is-compact-height';
import { useIsWideLayout } from './use-is-wide-layout';

/** The screen's parts subscribe for themselves, so an edit re-renders only what it changes. */
export function useEditor() {
  const { libraryStore } = useStores();
  useEditorKeys();
  useFocusEffect(useCallback(() => () => void libraryStore.getState().flushSave(), [libraryStore]));
  const isWide = useIsWideLayout();
  const isCompactHeight = useIsCompactHeight();
  return {
    mapId: useDocumentStore(({ history }) => history?.present.id ?? null),
    isDockBeside: isWide && isCompactHeight,
  };
}
