import { strToU8 } from 'fflate';

import { createByteSource } from '@/core/archive/byte-source';
import { ARCHIVE_EXTENSION } from '@/core/archive/map-archive';
import { writeZip, type ZipInput } from '@/core/archive/zip-writer';
import { serialiseMapFile } from '@/core/document/map-file';
import { createSafeFileName } from '@/core/file-name';
import { sumNumbers } from '@/core/numbers';
import { assertFileSize, createFileSource } from '@/services/file-access';
import type { FileStore, OutgoingFile, PlatformServices } from '@/services/ports';
import { createStorageError, ignoreError } from '@/services/storage-errors';
import type { FilePath } from '@/types/files';
import type { ArchiveProblem, ProgressListener } from '@/types/library';

import type { StoredMap } from './map-file-storage';
import { getMapDirectory, MAP_FILE_NAME } from './paths';

type ExportServices = Pick<PlatformServices, 'files' | 'getCurrentDate'>;

/** With a zip's own type, some receivers append ".zip" or unpack the file. */
const ARCHIVE_MIME_TYPE = 'application/octet-stream';

export interface WrittenArchive {
  file: OutgoingFile;
  problems: ArchiveProblem[];
}

interface MapContents {
  inputs: ZipInput[];
  problems: ArchiveProblem[];
}

export async function writeMapArchive(
  services: ExportServices,
  storedMap: StoredMap,
  onProgress: ProgressListener,
): Promise<WrittenArchive> {
  const { inputs, problems } = await listMapContents(services.files, storedMap);
  const file = await writeArchive(services, storedMap.document.name, inputs, onProgress);
  return { file, problems };
}

/** An unreadable map's files are archived as they are, since a newer app may read them. */
export async function writeBackupArchive(
  services: ExportServices,
  mapIds: string[],
  readMap: (mapId: string) => Promise<StoredMap>,
  onProgress: ProgressListener,
): Promise<WrittenArchive> {
  const inputs: ZipInput[] = [];
  const problems: ArchiveProblem[] = [];
  for (const mapId of mapIds) {
    const contents = await readMap(mapId).then(
      (storedMap) => listMapContents(services.files, storedMap),
      () => listUnreadableMapContents(services.files, mapId),
    );
    inputs.push(...contents.inputs.map((input) => ({ ...input, name: `${mapId}/${input.name}` })));
    problems.push(...contents.problems);
  }
  const title = `Pinpunch ${formatLocalIsoDate(services.getCurrentDate())}`;
  return { file: await writeArchive(services, title, inputs, onProgress), problems };
}

async function listMapContents(
  files: FileStore,
  { document, warning }: StoredMap,
): Promise<MapContents> {
  const mapId = document.id;
  const source = createByteSource(strToU8(serialiseMapFile(document)));
  const imageInputs = await listFileInputs(files, mapId, [document.imageUri]);
  const problems: ArchiveProblem[] = [];
  if (warning === 'recovered') problems.push({ mapId, kind: 'recovered' });
  if (imageInputs.length === 0) problems.push({ mapId, kind: 'missingImage' });
  return { inputs: [{ name: MAP_FILE_NAME, source }, ...imageInputs], problems };
}

async function listUnreadableMapContents(files: FileStore, mapId: string): Promise<MapContents> {
  const fileNames = await files.listDirectory(getMapDirectory(mapId));
  // Any other JSON entry would be opened as a further map.
  const archivedNames = fileNames.filter(
    (name) => name === MAP_FILE_NAME || !name.endsWith('.json'),
  );
  const inputs = await listFileInputs(files, mapId, archivedNames);
  return { inputs, problems: [{ mapId, kind: 'unreadable' }] };
}

/** Omits missing files. */
async function listFileInputs(files: FileStore, mapId: string, fileNames: string[]) {
  const inputs: ZipInput[] = [];
  for (const name of fileNames) {
    const path: FilePath = `${getMapDirectory(mapId)}/${name}`;
    const byteCount = await files.getFileSize(path);
    if (byteCount) inputs.push({ name, source: createFileSource(files, path, byteCount) });
  }
  return inputs;
}

async function writeArchive(
  services: ExportServices,
  title: string,
  inputs: ZipInput[],
  onProgress: ProgressListener,
): Promise<OutgoingFile> {
  const { files } = services;
  const path: FilePath = `cache/archives/${createSafeFileName(title, ARCHIVE_EXTENSION)}`;
  const inputByteCount = sumNumbers(inputs.map(({ source }) => source.byteCount));
  let writtenByteCount = 0;
  try {
    await files.deletePath(path);
    await writeZip(inputs, services.getCurrentDate(), async (chunk) => {
      await files.appendBytes(path, chunk);
      writtenByteCount += chunk.length;
      onProgress(Math.min(1, writtenByteCount / inputByteCount));
    });
    await assertFileSize(files, path, writtenByteCount);
    return { path, mimeType: ARCHIVE_MIME_TYPE };
  } catch (cause) {
    // The free space is read first, because deleting the partial archive would hide a full disk.
    const error = await createStorageError(files, cause);
    await files.deletePath(path).catch(ignoreError);
    throw error;
  }
}

function formatLocalIsoDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}
