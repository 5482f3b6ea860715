import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { parseArchivedImageType } from '@/core/archive/archived-image';
import { createByteSource } from '@/core/archive/byte-source';
import { openMapArchive } from '@/core/archive/map-archive';
import { extractZipEntry } from '@/core/archive/zip-reader';
import { readMapFile, type MapFileContent } from '@/core/document/map-file';
import { detectFileKind } from '@/core/file-kind';
import { groupOmissions } from '@/core/formats/event-summary';
import { readCourseFile } from '@/core/formats/read-course-file';
import type { Translator } from '@/locales/translator';
import type { MapDocument } from '@/types/document';

import { importOntoBlankMap } from './blank-map';

export interface OpenedMap {
  document: MapDocument;
  /** Null when the file comes without its image. */
  imageBytes: Buffer | null;
  /** The warnings that the app shows when it opens the file. */
  warnings: string[];
}

/** A backup holds several maps; every other file gives one. */
export async function openFile(path: string, translator: Translator): Promise<OpenedMap[]> {
  const bytes = await readFile(path);
  const kind = detectFileKind(bytes);
  if (kind === 'archive') return openArchive(bytes, translator);
  if (kind === 'json') {
    const content = readMapFile(bytes.toString());
    const imageBytes = await readFile(join(dirname(path), content.document.imageUri)).catch(
      () => null,
    );
    return [createOpenedMap(content, imageBytes, translator)];
  }
  const event = readCourseFile(bytes);
  const warnings = groupOmissions(event, translator).map(({ label, subjects }) =>
    [translator.t('courseFile.omitted'), label, subjects].filter(Boolean).join(': '),
  );
  return [{ document: importOntoBlankMap(event, translator), imageBytes: null, warnings }];
}

async function openArchive(bytes: Buffer, translator: Translator): Promise<OpenedMap[]> {
  const source = createByteSource(bytes);
  const archive = await openMapArchive(source);
  const maps: OpenedMap[] = [];
  for (const mapEntry of archive.mapEntries) {
    const { imageEntry, ...content } = await archive.readMap(mapEntry);
    const chunks: Buffer[] = [];
    if (imageEntry)
      await extractZipEntry(source, imageEntry, (chunk) => void chunks.push(Buffer.from(chunk)));
    const imageBytes = imageEntry && Buffer.concat(chunks);
    if (imageBytes) parseArchivedImageType(imageBytes, content.document.name);
    maps.push(createOpenedMap(content, imageBytes, translator));
  }
  return maps;
}

function createOpenedMap(
  { document, hadDanglingReferences }: MapFileContent,
  imageBytes: Buffer | null,
  { t }: Translator,
): OpenedMap {
  const warnings = hadDanglingReferences ? [t('storage.danglingReferences')] : [];
  return { document, imageBytes, warnings };
}
