import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createUniqueName } from '@/core/document/names';
import { deleteTemporaryFiles } from '@/services/library/cache-cleanup';
import type { StoredMap } from '@/services/library/map-file-storage';
import { findImagePath } from '@/services/library/map-images';
import {
  createMapLibrary,
  type LibraryListing,
  type MapLibrary,
} from '@/services/library/map-library';
import type { ImageReference } from '@/services/library/paths';
import { ignoreError } from '@/services/storage-errors';
import { createThumbnailLoader } from '@/services/library/thumbnails';
import type { PlatformServices } from '@/services/ports';
import type { MapDocument } from '@/types/document';
import type { FilePath, PickedFile } from '@/types/files';
import type { MapWarning } from '@/types/library';

import { createArchiveSlice, type ArchiveState } from './archive-slice';
import { getOpenDocument, type DocumentState } from './document-store';
import type { EditorState } from './editor-store';
import { createMapSession, INITIAL_SESSION_STATE, type MapSessionState } from './map-session';

/** Actions reject with a `UserFacingError` unless noted. */
export interface LibraryState extends LibraryListing, MapSessionState, ArchiveState {
  listStatus: 'loading' | 'ready' | 'failed';

  /** Runs once per launch. Resolves to a photo picked while Android destroyed the activity. */
  finishPreviousLaunch: () => Promise<PickedFile | null>;
  /** Never rejects; see `listStatus`. */
  refreshListing: () => Promise<void>;
  /** Never rejects; see `saveError`. */
  flushSave: () => Promise<void>;
  openMap: (mapId: string) => Promise<MapWarning | null>;
  /** Stores and opens the map. `imagePath` ends in .png or .jpg; `imageUri` is assigned here. */
  createMap: (document: MapDocument, imagePath: FilePath) => Promise<void>;
  /**
   * Stores a further image for the open map and resolves to its `imageUri`. The current edition is
   * copied to Recently deleted, because the undo history ends when the map is closed.
   */
  prepareNewEdition: (imagePath: FilePath) => Promise<string>;
  readMap: (mapId: string) => Promise<MapDocument>;
  renameMap: (mapId: string, name: string) => Promise<MapWarning | null>;
  duplicateMap: (mapId: string) => Promise<StoredMap>;
  /** Moves the map to Recently deleted. */
  deleteMap: (mapId: string) => Promise<void>;
  restoreMap: (mapId: string) => Promise<void>;
  purgeMaps: (mapIds: string[]) => Promise<void>;
  /** Deletes a map permanently without writing anything, for a device too full for `deleteMap`. */
  eraseMap: (mapId: string) => Promise<void>;

  getThumbnailUri: (image: ImageReference, signal: AbortSignal) => Promise<string | null>;
}

export function createLibraryStore(
  services: PlatformServices,
  documentStore: StoreApi<DocumentState>,
  editorStore: StoreApi<EditorState>,
) {
  const { files } = services;
  const library = createMapLibrary(services);

  return createStore<LibraryState>((set, get) => {
    const session = createMapSession(files, library, documentStore, set);
    const getTimestamp = () => services.getCurrentDate().toISOString();
    let isPreviousLaunchFinished = false;

    async function refreshListing() {
      try {
        const { summaries, deletedMaps } = await library.listMaps();
        set((state) => ({
          listStatus: 'ready',
          summaries: shallow(summaries, state.summaries) ? state.summaries : summaries,
          deletedMaps,
        }));
      } catch {
        set({ listStatus: 'failed' });
      }
    }

    function openMapInEditor(storedMap: StoredMap) {
      editorStore.setState(editorStore.getInitialState());
      return session.openStoredMap(storedMap);
    }

    async function deleteMapsPermanently(mapIds: string[], deleteMap: MapLibrary['purgeMap']) {
      mapIds.forEach(session.discardUnsavedDocument);
      await Promise.all(mapIds.map((mapId) => deleteMap(mapId))).finally(refreshListing);
      // Retries a save that failed for lack of disk space.
      await session.flushSaves();
    }

    return {
      ...INITIAL_SESSION_STATE,
      ...createArchiveSlice({ services, library, session, refreshListing, setState: set }),
      summaries: [],
      deletedMaps: [],
      listStatus: 'loading',
      refreshListing,
      flushSave: session.flushSaves,
      readMap: async (mapId) => (await session.readMap(mapId)).document,
      getThumbnailUri: createThumbnailLoader(services),

      async finishPreviousLaunch() {
        if (isPreviousLaunchFinished) return null;
        isPreviousLaunchFinished = true;
        const pendingPhoto = await services.photoPicker.getPendingPhoto();
        if (!pendingPhoto) await deleteTemporaryFiles(files).catch(ignoreError);
        return pendingPhoto;
      },

      async openMap(mapId) {
        const storedMap = await session.readMapForEditing(mapId).catch(async (error: unknown) => {
          // The listing now shows the map as unreadable.
          await refreshListing();
          throw error;
        });
        await openMapInEditor(storedMap);
        return storedMap.warning;
      },

      async createMap(newDocument, imagePath) {
        const document = await library.addMap(newDocument, imagePath).finally(refreshListing);
        await openMapInEditor({ document, warning: null });
      },

      async prepareNewEdition(imagePath) {
        const mapId = getOpenDocument(documentStore.getState()).id;
        await session.flushSaves();
        const imageUri = await library.storeImage(mapId, imagePath);
        await library.createDeletedCopy(mapId);
        return imageUri;
      },

      async renameMap(mapId, name) {
        const warning = await session.updateStoredMap(mapId, { name, updatedAt: getTimestamp() });
        await refreshListing();
        return warning;
      },

      async duplicateMap(mapId) {
        const { document: original, warning } = await session.readMap(mapId);
        const takenNames = get().summaries.map(({ name }) => name);
        const copy = {
          ...original,
          name: createUniqueName(original.name, [original.name, ...takenNames]),
          createdAt: getTimestamp(),
          updatedAt: getTimestamp(),
          exportedPageHashes: {},
        };
        const imagePath = await findImagePath(files, original);
        return { document: await library.addMap(copy, imagePath).finally(refreshListing), warning };
      },

      deleteMap: (mapId) => library.deleteMap(mapId).finally(refreshListing),
      restoreMap: (mapId) => library.restoreMap(mapId).finally(refreshListing),
      purgeMaps: (mapIds) => deleteMapsPermanently(mapIds, library.purgeMap),
      eraseMap: (mapId) => deleteMapsPermanently([mapId], library.eraseMap),
    };
  });
}
