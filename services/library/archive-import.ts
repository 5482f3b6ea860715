import { parseArchivedImageType } from '@/core/archive/archived-image';
import type { ByteSource } from '@/core/archive/byte-source';
import { openMapArchive } from '@/core/archive/map-archive';
import { extractZipEntry, type ZipEntry } from '@/core/archive/zip-reader';
import { assertMapFileSize, readMapFile, type MapFileContent } from '@/core/document/map-file';
import { detectFileKind, FILE_HEADER_BYTE_COUNT, type FileKind } from '@/core/file-kind';
import { IMAGE_HEADER_BYTE_COUNT } from '@/core/image/image-header';
import {
  assertFileSize,
  createFileSource,
  readFileHeader,
  readPossiblyInvalidText,
} from '@/services/file-access';
import type { FileStore } from '@/services/ports';
import { createStorageError, ignoreError } from '@/services/storage-errors';
import type { FilePath, PickedFile } from '@/types/files';
import type { ImportedMap, ImportResult, ProgressListener } from '@/types/library';

const EXTRACTION_DIRECTORY: FilePath = 'cache/extracted';

interface IncomingMap extends MapFileContent {
  imagePath: FilePath | null;
  /** The file holds other maps too. */
  isBackup: boolean;
}

/** Resolves to null when the user skips the map. */
export type MapImporter = (incomingMap: IncomingMap) => Promise<ImportedMap | null>;

export async function readFileKind(files: FileStore, file: PickedFile): Promise<FileKind | null> {
  return detectFileKind(await readFileHeader(files, file, FILE_HEADER_BYTE_COUNT));
}

/** Imports an archive or a bare map file. One bad map in an archive does not stop the others. */
export async function importMapsFromFile(
  files: FileStore,
  file: PickedFile,
  importMap: MapImporter,
  onProgress: ProgressListener,
): Promise<ImportResult> {
  if ((await readFileKind(files, file)) === 'archive') {
    const source = createFileSource(files, file.path, file.byteCount);
    return importArchive(files, trackReadProgress(source, onProgress), importMap);
  }
  assertMapFileSize(file.byteCount);
  const content = readMapFile(await readPossiblyInvalidText(files, file.path));
  const importedMap = await importMap({ ...content, imagePath: null, isBackup: false });
  return importedMap
    ? { importedMaps: [importedMap], skippedCount: 0, errors: [] }
    : { importedMaps: [], skippedCount: 1, errors: [] };
}

async function importArchive(files: FileStore, source: ByteSource, importMap: MapImporter) {
  const archive = await openMapArchive(source);
  const isBackup = archive.mapEntries.length > 1;
  const result: ImportResult = { importedMaps: [], skippedCount: 0, errors: [] };
  for (const mapEntry of archive.mapEntries) {
    try {
      const { imageEntry, ...content } = await archive.readMap(mapEntry);
      const imagePath =
        imageEntry && (await extractImage(files, source, imageEntry, content.document.name));
      const importedMap = await importMap({ ...content, imagePath, isBackup });
      if (importedMap) result.importedMaps.push(importedMap);
      else result.skippedCount++;
    } catch (error) {
      result.errors.push(await createStorageError(files, error));
    }
  }
  await files.deletePath(EXTRACTION_DIRECTORY).catch(ignoreError);
  return result;
}

/** The output path is fixed: no name in the archive decides where a file is written. */
async function extractImage(
  files: FileStore,
  source: ByteSource,
  entry: ZipEntry,
  mapName: string,
): Promise<FilePath> {
  const path: FilePath = `${EXTRACTION_DIRECTORY}/image`;
  await files.deletePath(EXTRACTION_DIRECTORY);
  await files.writeText(path, '');
  await extractZipEntry(source, entry, (chunk) => files.appendBytes(path, chunk));
  await assertFileSize(files, path, entry.byteCount);
  const { byteCount } = entry;
  const header = await readFileHeader(files, { path, byteCount }, IMAGE_HEADER_BYTE_COUNT);
  const type = parseArchivedImageType(header, mapName);
  await files.renameFile(path, `${path}.${type}`);
  return `${path}.${type}`;
}

function trackReadProgress(source: ByteSource, onProgress: ProgressListener): ByteSource {
  let readByteCount = 0;
  return {
    byteCount: source.byteCount,
    readRange(offset, length) {
      readByteCount += length;
      onProgress(Math.min(1, readByteCount / source.byteCount));
      return source.readRange(offset, length);
    },
  };
}
