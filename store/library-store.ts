import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createUniqueName } from '@/core/document/names';
import { UserFacingError } from '@/core/errors';
import {
  writeBackupArchive,
  writeMapArchive,
  type WrittenArchive,
} from '@/services/library/archive-export';
import { importMapsFromFile } from '@/services/library/archive-import';
import { deleteTemporaryFiles } from '@/services/library/cache-cleanup';
import type { StoredMap } from '@/services/library/map-file-storage';
import { findImagePath } from '@/services/library/map-images';
import { createMapImporter } from '@/services/library/map-importer';
import {
  createMapLibrary,
  type LibraryListing,
  type MapLibrary,
} from '@/services/library/map-library';
import type { ImageReference } from '@/services/library/paths';
import { createThumbnailLoader } from '@/services/library/thumbnails';
import type { DeliveryOutcome, PlatformServices } from '@/services/ports';
import { createStorageError, ignoreError } from '@/services/storage-errors';
import type { MapDocument } from '@/types/document';
import type { FilePath, PickedFile } from '@/types/files';
import type {
  ConflictResolver,
  ImportResult,
  MapWarning,
  ProblemConfirmer,
  TransferProgress,
} from '@/types/library';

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
  /** Both resolve to null when `confirmProblems` declines. */
  shareMap: (mapId: string, confirmProblems: ProblemConfirmer) => Promise<DeliveryOutcome | null>;
  backUpAllMaps: (confirmProblems: ProblemConfirmer) => Promise<DeliveryOutcome | null>;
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

    async function shareArchive(
      { file, problems }: WrittenArchive,
      confirmProblems: ProblemConfirmer,
    ) {
      const shouldSend = problems.length === 0 || (await confirmProblems(problems));
      return shouldSend ? shareSheet.shareFile(file) : null;
    }

    async function deletePermanently(mapIds: string[], deleteMap: MapLibrary['purgeMap']) {
      mapIds.forEach(session.discardUnsavedDocument);
      await Promise.all(mapIds.map((mapId) => deleteMap(mapId))).finally(refreshListing);
      // The freed space may be what a failed save needs.
      await session.flushSaves();
    }

    return {
      ...INITIAL_SESSION_STATE,
      summaries: [],
      deletedMaps: [],
      listStatus: 'loading',
      transfer: null,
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
        editorStore.setState(editorStore.getInitialState());
        await session.openStoredMap(storedMap);
        return storedMap.warning;
      },

      async createMap(newDocument, imagePath) {
        const document = await library.addMap(newDocument, imagePath).finally(refreshListing);
        editorStore.setState(editorStore.getInitialState());
        await session.openStoredMap({ document, warning: null });
      },

      async prepareNewEdition(imagePath) {
        const { history } = documentStore.getState();
        if (!history) throw new Error('prepareNewEdition requires an open document');
        await session.flushSaves();
        const imageUri = await library.storeImage(history.present.id, imagePath);
        await library.createDeletedCopy(history.present.id);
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
      purgeMaps: (mapIds) => deletePermanently(mapIds, library.purgeMap),
      eraseMap: (mapId) => deletePermanently([mapId], library.eraseMap),

      importFile: (file, resolveConflict) =>
        runTransfer('import', async (onProgress) => {
          await session.flushSaves();
          try {
            const destination = { ...library, replaceMap: session.replaceMap };
            const importMap = await createMapImporter(files, destination, resolveConflict);
            return await importMapsFromFile(files, file, importMap, onProgress);
          } catch (error) {
            const errors = [await createStorageError(files, error)];
            return { importedMaps: [], skippedCount: 0, errors };
          } finally {
            await refreshListing();
          }
        }),

      async shareMap(mapId, confirmProblems) {
        const archive = await runTransfer('export', async (onProgress) =>
          writeMapArchive(services, await session.readMap(mapId), onProgress),
        );
        return shareArchive(archive, confirmProblems);
      },

      async backUpAllMaps(confirmProblems) {
        const archive = await runTransfer('export', async (onProgress) => {
          const mapIds = (await library.listMaps()).summaries.map(({ id }) => id);
          if (mapIds.length === 0) throw new UserFacingError('archive.errors.nothingToBackUp');
          return writeBackupArchive(services, mapIds, session.readMap, onProgress);
        });
        return shareArchive(archive, confirmProblems);
      },
    };
  });
}
