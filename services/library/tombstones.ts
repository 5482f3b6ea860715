import type { FileStore } from '@/services/ports';
import type { FilePath } from '@/types/files';

import { getMapDirectory, getThumbnailDirectory } from './paths';

const RETENTION_DAY_COUNT = 30;

const TOMBSTONES_DIRECTORY: FilePath = 'documents/deleted';
const TOMBSTONE_NAME = /^([\w-]+)\.(\d+)$/;
const MS_PER_DAY = 24 * 60 * 60 * 1000;
const EXPIRED_TIME_MS = 0;

/**
 * Marks a map directory as deleted. It is an empty file whose name holds both values, so creating,
 * renaming and deleting it are atomic, which no operation on the directory is.
 */
interface Tombstone {
  mapId: string;
  deletedAtMs: number;
}

function getTombstonePath({ mapId, deletedAtMs }: Tombstone): FilePath {
  return `${TOMBSTONES_DIRECTORY}/${mapId}.${deletedAtMs}`;
}

export async function listTombstones(files: FileStore): Promise<Tombstone[]> {
  const fileNames = await files.listDirectory(TOMBSTONES_DIRECTORY);
  return fileNames.flatMap((fileName) => {
    const [, mapId, deletedAt] = TOMBSTONE_NAME.exec(fileName) ?? [];
    return mapId ? [{ mapId, deletedAtMs: Number(deletedAt) }] : [];
  });
}

export async function findTombstone(files: FileStore, mapId: string): Promise<Tombstone | null> {
  return (await listTombstones(files)).find((tombstone) => tombstone.mapId === mapId) ?? null;
}

export async function addTombstone(files: FileStore, mapId: string, date: Date): Promise<void> {
  if (await findTombstone(files, mapId)) return;
  await files.writeText(getTombstonePath({ mapId, deletedAtMs: date.getTime() }), '');
}

export async function removeTombstone(files: FileStore, mapId: string): Promise<void> {
  const tombstone = await findTombstone(files, mapId);
  if (tombstone) await files.deletePath(getTombstonePath(tombstone));
}

/** Zero or less once the tombstone has expired. */
export function getRemainingDayCount({ deletedAtMs }: Tombstone, date: Date): number {
  const elapsedDayCount = Math.max(0, date.getTime() - deletedAtMs) / MS_PER_DAY;
  return Math.ceil(RETENTION_DAY_COUNT - elapsedDayCount);
}

export async function deleteMapFiles(files: FileStore, mapId: string): Promise<void> {
  await files.deletePath(getMapDirectory(mapId));
  await files.deletePath(getThumbnailDirectory(mapId));
}

/** Expires the tombstone first, so that a partly deleted directory can never be restored. */
export async function purgeMapDirectory(files: FileStore, tombstone: Tombstone): Promise<void> {
  const { mapId, deletedAtMs } = tombstone;
  const expiredPath = getTombstonePath({ mapId, deletedAtMs: EXPIRED_TIME_MS });
  if (deletedAtMs !== EXPIRED_TIME_MS) {
    await files.renameFile(getTombstonePath(tombstone), expiredPath);
  }
  await deleteMapFiles(files, mapId);
  await files.deletePath(expiredPath);
}

/**
 * Runs `writeFiles` under an expired tombstone: the new directory is hidden until it is complete,
 * and purged if it never is. With `deletionDate` it is created as a deleted map.
 */
export async function createMapDirectory<Result>(
  files: FileStore,
  mapId: string,
  writeFiles: () => Promise<Result>,
  deletionDate?: Date,
): Promise<Result> {
  const tombstone = { mapId, deletedAtMs: EXPIRED_TIME_MS };
  const tombstonePath = getTombstonePath(tombstone);
  await files.writeText(tombstonePath, '');
  const result = await writeFiles().catch(async (error: unknown) => {
    await purgeMapDirectory(files, tombstone);
    throw error;
  });
  if (deletionDate) {
    const deletedAtMs = deletionDate.getTime();
    await files.renameFile(tombstonePath, getTombstonePath({ mapId, deletedAtMs }));
  } else {
    await files.deletePath(tombstonePath);
  }
  return result;
}
