import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { ignoreError } from '@/services/library/storage-errors';
import type { MapSummary } from '@/types/library';

import { useStores } from './use-app-context';
import { useExclusiveAction } from './use-exclusive-action';
import { useFileOpening } from './use-file-opening';
import { useImageSource } from './use-image-source';
import { useLibraryStore } from './use-library-store';
import { useMapActions, type MapActionName } from './use-map-actions';
import { useMapSharing } from './use-map-sharing';

export function useHome() {
  const navigation = useNavigation();
  const { libraryStore } = useStores();
  const summaries = useLibraryStore((state) => state.summaries);
  const listStatus = useLibraryStore((state) => state.listStatus);
  const deletedMapCount = useLibraryStore((state) => state.deletedMaps.length);
  const { pickFromPhotos } = useImageSource();
  const { backUpAllMaps } = useMapSharing();
  const mapActions = useMapActions();
  const openFile = useFileOpening();
  const runAction = useExclusiveAction();

  useFocusEffect(
    useCallback(() => {
      const { flushSave, refreshListing, finishPreviousLaunch } = libraryStore.getState();
      void flushSave().then(refreshListing);
      finishPreviousLaunch().then((file) => {
        if (file) navigation.navigate('ImageImport', { file });
      }, ignoreError);
    }, [libraryStore, navigation]),
  );

  async function pickMapImage() {
    const file = await pickFromPhotos();
    if (file) navigation.navigate('ImageImport', { file });
  }

  return {
    summaries,
    listStatus,
    deletedMapCount,
    retryListing: () => runAction(libraryStore.getState().refreshListing),
    createMap: () => runAction(pickMapImage),
    openFile: () => runAction(openFile),
    backUpAllMaps: () => runAction(backUpAllMaps),
    runMapAction: (actionName: MapActionName, summary: MapSummary) =>
      runAction(() => mapActions[actionName](summary)),
  };
}
