import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createUniqueName } from '@/core/document/names';
import { UserFacingError } from '@/core/errors';
import { writeBackupArchive, writeMapArchive } from '@/services/library/archive-export';
import { importMapsFromFile } from '@/services/library/archive-import';
import { deleteTemporaryFiles } from '@/services/library/cache-cleanup';
import { findImagePath } from '@/services/library/map-images';
import { createMapImporter } from '@/services/library/map-importer';
import { createMapLibrary, type LibraryListing } from '@/services/library/map-library';
import type { ImageReference } from '@/services/library/paths';
import { createStorageError, ignoreError } from '@/services/library/storage-errors';
import { createThumbnailLoader } from '@/services/library/thumbnails';
import type { DeliveryOutcome, PlatformServices } from '@/services/ports';
import type { MapDocument } from '@/types/document';
import type { FilePath, PickedFile } from '@/types/files';
import type { ConflictResolver, ImportResult, MapWarning, TransferProgress } from '@/types/library';

import type { DocumentState } from './document-store';
import type { EditorState } from './editor-store';
import { createMapSession, INITIAL_SESSION_STATE, type MapSessionState } from './map-session';

/** Actions reject with a `UserFacingError` unless noted. */
export interface LibraryState extends LibraryListing, MapSessionState {
  listStatus: 'loading' | 'ready' | 'failed';
  /** Non-null while an archive is written or read. */
  transfer: TransferProgress | null;
  /** Runs once per launch. Resolves to a photo picked while Android destroyed the activity. */
  finishPreviousLaunch: () => Promise<PickedFile | null>;
  /** Never rejects; see `listStatus`. */
  refreshListing: () => Promise<void>;
  /** Never rejects; see `saveError`. */
  flushSave: () => Promise<void>;
  openMap: (mapId: string) => Promise<MapWarning | null>;
  /** Stores and opens the map. `imagePath` ends in .png or .jpg; `imageUri` is assigned here. */
  createMap: (document: MapDocument, imagePath: FilePath) => Promise<void>;
  /** Stores a further image for the open map and resolves to its `imageUri`. */
  storeImage: (imagePath: FilePath) => Promise<string>;
  readMap: (mapId: string) => Promise<MapDocument>;
  renameMap: (mapId: string, name: string) => Promise<MapWarning | null>;
  duplicateMap: (mapId: string) => Promise<MapDocument>;
  /** Moves the map to Recently deleted. */
  deleteMap: (mapId: string) => Promise<void>;
  restoreMap: (mapId: string) => Promise<void>;
  purgeMaps: (mapIds: string[]) => Promise<void>;
  shareMap: (mapId: string) => Promise<DeliveryOutcome>;
  backUpAllMaps: () => Promise<DeliveryOutcome>;
  /** `file` is a `.pinpunch` archive or a bare map file. Never rejects; see `errors`. */
  importFile: (file: PickedFile, resolveConflict: ConflictResolver) => Promise<ImportResult>;
  getThumbnailUri: (image: ImageReference, signal: AbortSignal) => Promise<string | null>;
}

export function createLibraryStore(
  services: PlatformServices,
  documentStore: StoreApi<DocumentState>,
  editorStore: StoreApi<EditorState>,
) {
  const { files, shareSheet } = services;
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

    function runTransfer<Result>(
      direction: TransferProgress['direction'],
      transfer: (onProgress: (fraction: number) => void) => Promise<Result>,
    ) {
      const onProgress = (fraction: number) => set({ transfer: { direction, fraction } });
      onProgress(0);
      return transfer(onProgress).finally(() => set({ transfer: null }));
    }

    return {
      ...INITIAL_SESSION_STATE,
      summaries: [],
      deletedMaps: [],
      listStatus: 'loading',
      transfer: null,
      refreshListing,
      flushSave: session.flushSaves,
      readMap: session.readDocument,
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
        editorStore.setState(editorStore.getInitialState());
        await session.openStoredMap(storedMap);
        return storedMap.warning;
      },

      async createMap(newDocument, imagePath) {
        const document = await library.addMap(newDocument, imagePath).finally(refreshListing);
        editorStore.setState(editorStore.getInitialState());
        await session.openStoredMap({ document, warning: null });
      },

      async storeImage(imagePath) {
        const { history } = documentStore.getState();
        if (!history) throw new Error('storeImage requires an open document');
        return library.storeImage(history.present.id, imagePath);
      },

      async renameMap(mapId, name) {
        await session.flushSaves();
        const { document, warning } = await session.readMapForEditing(mapId);
        const renamed = { ...document, name, updatedAt: getTimestamp() };
        await library.saveMap(renamed);
        session.adoptSavedDocument(renamed);
        await refreshListing();
        return warning;
      },

      async duplicateMap(mapId) {
        const original = await session.readDocument(mapId);
        const takenNames = get().summaries.map(({ name }) => name);
        const copy = {
          ...original,
          name: createUniqueName(original.name, [original.name, ...takenNames]),
          createdAt: getTimestamp(),
          updatedAt: getTimestamp(),
          exportedPageHashes: {},
        };
        return library.addMap(copy, await findImagePath(files, original)).finally(refreshListing);
      },

      deleteMap: (mapId) => library.deleteMap(mapId).finally(refreshListing),
      restoreMap: (mapId) => library.restoreMap(mapId).finally(refreshListing),

      async purgeMaps(mapIds) {
        mapIds.forEach(session.discardUnsavedDocument);
        await Promise.all(mapIds.map((mapId) => library.purgeMap(mapId))).finally(refreshListing);
        // The freed space may be what a failed save needs.
        await session.flushSaves();
      },

      importFile: (file, resolveConflict) =>
        runTransfer('import', async (onProgress) => {
          await session.flushSaves();
          try {
            const onStored = session.adoptSavedDocument;
            const importMap = await createMapImporter(files, library, resolveConflict, onStored);
            return await importMapsFromFile(files, file, importMap, onProgress);
          } catch (error) {
            return { importedMaps: [], errors: [await createStorageError(files, error)] };
          } finally {
            await refreshListing();
          }
        }),

      async shareMap(mapId) {
        const file = await runTransfer('export', async (onProgress) =>
          writeMapArchive(services, await session.readDocument(mapId), onProgress),
        );
        return shareSheet.shareFile(file);
      },

      async backUpAllMaps() {
        const file = await runTransfer('export', async (onProgress) => {
          const mapIds = (await library.listMaps()).summaries.map(({ id }) => id);
          if (mapIds.length === 0) throw new UserFacingError('archive.errors.nothingToBackUp');
          return writeBackupArchive(services, mapIds, session.readDocument, onProgress);
        });
        return shareSheet.shareFile(file);
      },
    };
  });
}
