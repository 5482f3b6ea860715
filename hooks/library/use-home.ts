import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useImageSource } from '@/hooks/import/use-image-source';
import { useServices, useStores } from '@/hooks/use-app-context';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useLibraryStore } from '@/hooks/use-library-store';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';
import { createSamplePark } from '@/services/sample-park';
import { ignoreError } from '@/services/storage-errors';
import type { MapSummary } from '@/types/library';

import { useFileOpening } from './use-file-opening';
import { useMapActions, type MapActionName } from './use-map-actions';
import { useMapSharing } from './use-map-sharing';

export function useHome() {
  const navigation = useNavigation();
  const services = useServices();
  const { libraryStore } = useStores();
  const translator = useTranslator();
  const summaries = useLibraryStore((state) => state.summaries);
  const listStatus = useLibraryStore((state) => state.listStatus);
  const deletedMapCount = useLibraryStore((state) => state.deletedMaps.length);
  const { pickFromPhotos } = useImageSource();
  const { backUpAllMaps } = useMapSharing();
  const mapActions = useMapActions();
  const openFile = useFileOpening();
  const { showFailure } = useNotices();
  const runOpening = useExclusiveAction();
  // A separate lock, so that a picker promise that never settles cannot block opening a map.
  const runPicker = useExclusiveAction();
  const [isCreatingSample, setIsCreatingSample] = useState(false);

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

  async function openSample() {
    setIsCreatingSample(true);
    const { document, imagePath } = await createSamplePark(services, translator);
    await libraryStore.getState().createMap(document, imagePath);
    navigation.navigate('Editor');
  }

  return {
    summaries,
    listStatus,
    deletedMapCount,
    isCreatingSample,
    retryListing: () => libraryStore.getState().refreshListing(),
    createMap: () => runPicker(pickMapImage),
    openSample: () => runOpening(() => openSample().finally(() => setIsCreatingSample(false))),
    openFile: () => runPicker(openFile),
    backUpAllMaps,
    openMap: (summary: MapSummary) => runOpening(() => mapActions.openMap(summary)),
    runMapAction: (actionName: MapActionName, summary: MapSummary) =>
      mapActions[actionName](summary).catch(showFailure),
  };
}
