import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useStores } from '@/hooks/use-app-context';
import { useDocumentStore } from '@/hooks/use-document';
import { useIsCompactHeight } from '@/hooks/window/use-is-compact-height';
import { useIsWideLayout } from '@/hooks/window/use-is-wide-layout';

import { useEditorKeys } from './use-editor-keys';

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
