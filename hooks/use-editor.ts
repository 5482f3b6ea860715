import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';

import { useStores } from './use-app-context';
import { useDocumentStore } from './use-document';
import { useEditorKeys } from './use-editor-keys';

/** Below this window height, a dock under the canvas would leave too little of the map. */
const MIN_STACKED_HEIGHT = 500;

/** The screen's parts subscribe for themselves, so an edit re-renders only what it changes. */
export function useEditor() {
  const { libraryStore } = useStores();
  useEditorKeys();
  useFocusEffect(useCallback(() => () => void libraryStore.getState().flushSave(), [libraryStore]));
  const { width, height } = useWindowDimensions();
  return {
    mapId: useDocumentStore(({ history }) => history?.present.id ?? null),
    isDockBeside: width > height && height < MIN_STACKED_HEIGHT,
  };
}
