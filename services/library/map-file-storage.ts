import {
  assertMapFileSize,
  isNewerVersionError,
  readMapFile,
  serialiseMapFile,
  type MapFileContent,
} from '@/core/document/map-file';
import { assignMapId } from '@/core/document/references';
import { UserFacingError } from '@/core/errors';
import { doesFileExist, readPossiblyInvalidText } from '@/services/file-access';
import type { FileStore } from '@/services/ports';
import type { MapDocument } from '@/types/document';
import type { FilePath } from '@/types/files';
import type { MapWarning } from '@/types/library';

import { getMapDirectory, getMapFilePath } from './paths';

export const DAMAGED_FILE_PREFIX = 'map.damaged-';

export interface StoredMap {
  document: MapDocument;
  warning: MapWarning | null;
}

function getSavePaths(mapId: string): Record<'current' | 'pending' | 'previous', FilePath> {
  const directory = getMapDirectory(mapId);
  return {
    current: getMapFilePath(mapId),
    pending: `${directory}/map.pending.json`,
    previous: `${directory}/map.previous.json`,
  };
}

/**
 * Devices have no atomic overwriting rename, so a save takes several steps. After each of them a
 * complete old or new file exists, and `loadMapFile` finds it. Calls must not overlap.
 */
export async function saveMapFile(files: FileStore, document: MapDocument): Promise<void> {
  const { current, pending, previous } = getSavePaths(document.id);
  const text = serialiseMapFile(document);
  const hasCurrentFile = await finishInterruptedSave(files, document.id);
  await files.writeText(pending, text);
  if ((await files.readText(pending)) !== text) {
    throw new Error(`Content read from ${pending} differs from the content written`);
  }
  if (hasCurrentFile) {
    await files.deletePath(previous);
    await files.renameFile(current, previous);
  }
  await files.renameFile(pending, current);
}

/** Falls back to the last good copy when the current file is damaged, but not when it is newer. */
export async function loadMapFile(files: FileStore, mapId: string): Promise<StoredMap> {
  const paths = getSavePaths(mapId);
  await finishInterruptedSave(files, mapId);
  const current = await readContent(files, paths.current);
  if (!(current instanceof UserFacingError)) {
    const warning = current.hadDanglingReferences ? 'danglingReferences' : null;
    return { document: assignMapId(current.document, mapId), warning };
  }
  if (isNewerVersionError(current)) throw current;
  const previous = await readContent(files, paths.previous);
  if (previous instanceof UserFacingError) throw current;
  return { document: assignMapId(previous.document, mapId), warning: 'recovered' };
}

/** Without this, the next save would make the damaged file the last good copy, then delete it. */
export async function quarantineDamagedFile(
  files: FileStore,
  mapId: string,
  uniqueSuffix: string,
): Promise<void> {
  const current = getMapFilePath(mapId);
  if (!(await doesFileExist(files, current))) return;
  const fileName = `${DAMAGED_FILE_PREFIX}${uniqueSuffix}.json`;
  await files.renameFile(current, `${getMapDirectory(mapId)}/${fileName}`);
}

/** Resolves to whether the map has a current file afterwards. */
async function finishInterruptedSave(files: FileStore, mapId: string): Promise<boolean> {
  const { current, pending } = getSavePaths(mapId);
  if (await doesFileExist(files, current)) return true;
  if ((await readContent(files, pending)) instanceof UserFacingError) return false;
  await files.renameFile(pending, current);
  return true;
}

/** Returns the error when the content is unusable. I/O errors reject: they may be transient. */
async function readContent(
  files: FileStore,
  path: FilePath,
): Promise<MapFileContent | UserFacingError> {
  const byteCount = await files.getFileSize(path);
  if (byteCount === null) return new UserFacingError('storage.errors.mapFileMissing');
  try {
    assertMapFileSize(byteCount);
    return readMapFile(await readPossiblyInvalidText(files, path));
  } catch (error) {
    if (error instanceof UserFacingError) return error;
    throw error;
  }
}
