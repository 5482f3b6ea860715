import { assignMapId } from '@/core/document/references';
import { isValidId } from '@/core/document/schema-values';
import { copyFileCompletely } from '@/services/file-access';
import type { PlatformServices } from '@/services/ports';
import { createStorageError, ignoreError } from '@/services/storage-errors';
import { createTaskQueue } from '@/services/task-queue';
import type { MapDocument } from '@/types/document';
import type { FilePath } from '@/types/files';
import type { DeletedMap, MapSummary } from '@/types/library';

import {
  loadMapFile,
  quarantineDamagedFile,
  saveMapFile,
  type StoredMap,
} from './map-file-storage';
import { deleteUnreferencedImages, storeImageFile } from './map-images';
import { sortSummaries } from './map-summary';
import { getMapDirectory, MAPS_DIRECTORY } from './paths';
import { createSummaryCache } from './summary-cache';
import {
  addTombstone,
  createMapDirectory,
  deleteMapFiles,
  findTombstone,
  getRemainingDayCount,
  listTombstones,
  purgeMapDirectory,
  removeTombstone,
} from './tombstones';

export interface LibraryListing {
  /** Most recently edited first. */
  summaries: MapSummary[];
  /** Most recently deleted first. */
  deletedMaps: DeletedMap[];
}

export type MapLibrary = ReturnType<typeof createMapLibrary>;

/** The maps on disk. Operations run one at a time and reject with a `UserFacingError`. */
export function createMapLibrary(
  services: Pick<PlatformServices, 'files' | 'keyValues' | 'generateId' | 'getCurrentDate'>,
) {
  const { files } = services;
  const enqueueTask = createTaskQueue();
  const summaryCache = createSummaryCache(services);

  function createOperation<Args extends unknown[], Result>(
    run: (...args: Args) => Promise<Result>,
  ) {
    return (...args: Args) =>
      enqueueTask(() => run(...args)).catch(async (error: unknown) => {
        throw await createStorageError(files, error);
      });
  }

  async function listDirectoryIds(): Promise<string[]> {
    return (await files.listDirectory(MAPS_DIRECTORY)).filter(isValidId);
  }

  async function listMaps(): Promise<LibraryListing> {
    const date = services.getCurrentDate();
    const tombstones = (await listTombstones(files)).sort((a, b) => b.deletedAtMs - a.deletedAtMs);
    for (const tombstone of tombstones) {
      if (getRemainingDayCount(tombstone, date) > 0) continue;
      await purgeMapDirectory(files, tombstone).catch(ignoreError);
    }
    const allSummaries = await summaryCache.getSummaries(await listDirectoryIds());
    const deletedIds = new Set(tombstones.map(({ mapId }) => mapId));
    return {
      summaries: sortSummaries(allSummaries.filter(({ id }) => !deletedIds.has(id))),
      deletedMaps: tombstones.flatMap((tombstone) => {
        const summary = allSummaries.find(({ id }) => id === tombstone.mapId);
        const remainingDayCount = getRemainingDayCount(tombstone, date);
        return summary && remainingDayCount > 0 ? [{ summary, remainingDayCount }] : [];
      }),
    };
  }

  async function readMap(mapId: string): Promise<StoredMap> {
    try {
      return await loadMapFile(files, mapId);
    } catch (error) {
      await summaryCache.rebuildSummary(mapId);
      throw error;
    }
  }

  async function readMapForEditing(mapId: string): Promise<StoredMap> {
    const storedMap = await readMap(mapId);
    if (storedMap.warning === 'recovered') {
      await quarantineDamagedFile(files, mapId, services.generateId());
    }
    return storedMap;
  }

  /** Call once `document` is open with an empty undo history. */
  async function recordOpenedMap(document: MapDocument): Promise<void> {
    await summaryCache.markOpened(document.id);
    await summaryCache.recordSavedMap(document);
    await deleteUnreferencedImages(files, document);
  }

  async function saveMap(document: MapDocument): Promise<void> {
    await summaryCache.markOpened(document.id);
    await saveMapFile(files, document);
    await summaryCache.recordSavedMap(document);
  }

  async function saveMapWithImage(document: MapDocument, imagePath: FilePath | null) {
    const imageUri = imagePath
      ? await storeImageFile(services, document.id, imagePath, document.imageUri)
      : document.imageUri;
    const storedDocument = { ...document, imageUri };
    await saveMap(storedDocument);
    return storedDocument;
  }

  /** Never overwrites: the map gets a new id when its own is taken. Resolves to the stored map. */
  async function addMap(document: MapDocument, imagePath: FilePath | null): Promise<MapDocument> {
    const isIdTaken =
      (await listDirectoryIds()).includes(document.id) ||
      (await findTombstone(files, document.id)) !== null;
    const mapId = isIdTaken ? services.generateId() : document.id;
    return createMapDirectory(files, mapId, () =>
      saveMapWithImage(assignMapId(document, mapId), imagePath),
    );
  }

  /** Keeps the map's current state restorable, as a deleted map with a new id. */
  async function createDeletedCopy(mapId: string): Promise<void> {
    const copyId = services.generateId();
    const copyFiles = async () => {
      const [source, destination] = [getMapDirectory(mapId), getMapDirectory(copyId)];
      for (const name of await files.listDirectory(source)) {
        await copyFileCompletely(files, `${source}/${name}`, `${destination}/${name}`);
      }
    };
    await createMapDirectory(files, copyId, copyFiles, services.getCurrentDate());
  }

  async function replaceMap(
    document: MapDocument,
    imagePath: FilePath | null,
  ): Promise<MapDocument> {
    await createDeletedCopy(document.id);
    const storedDocument = await saveMapWithImage(document, imagePath);
    await removeTombstone(files, document.id);
    return storedDocument;
  }

  async function purgeMap(mapId: string): Promise<void> {
    const tombstone = await findTombstone(files, mapId);
    if (tombstone) await purgeMapDirectory(files, tombstone);
  }

  return {
    listMaps: createOperation(listMaps),
    readMap: createOperation(readMap),
    /** Must precede `saveMap` for a map that was stored in an earlier launch. */
    readMapForEditing: createOperation(readMapForEditing),
    recordOpenedMap: createOperation(recordOpenedMap),
    saveMap: createOperation(saveMap),
    addMap: createOperation(addMap),
    replaceMap: createOperation(replaceMap),
    storeImage: createOperation((mapId: string, imagePath: FilePath) =>
      storeImageFile(services, mapId, imagePath),
    ),
    createDeletedCopy: createOperation(createDeletedCopy),
    deleteMap: createOperation((mapId: string) =>
      addTombstone(files, mapId, services.getCurrentDate()),
    ),
    restoreMap: createOperation((mapId: string) => removeTombstone(files, mapId)),
    purgeMap: createOperation(purgeMap),
    eraseMap: createOperation((mapId: string) => deleteMapFiles(files, mapId)),
  };
}
