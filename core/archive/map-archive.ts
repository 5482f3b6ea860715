import { strFromU8 } from 'fflate';

import { assertMapFileSize, readMapFile, type MapFileContent } from '@/core/document/map-file';
import { UserFacingError } from '@/core/errors';

import { assertImageSize } from './archive-limits';
import type { ByteSource } from './byte-source';
import { extractZipEntry, listZipEntries, type ZipEntry } from './zip-reader';

export const ARCHIVE_EXTENSION = 'pinpunch';

/** Excludes dot files, such as the "._map.json" that macOS adds when it repacks a zip. */
const MAP_ENTRY_NAME = /(^|\/)[^./][^/]*\.json$/i;

interface ArchivedMap extends MapFileContent {
  /** Null when the archive lacks the map's image. */
  imageEntry: ZipEntry | null;
}

interface MapArchive {
  /** At least one. */
  mapEntries: ZipEntry[];
  readMap(mapEntry: ZipEntry): Promise<ArchivedMap>;
}

/** A `.pinpunch` file: a zip in which each JSON entry is a map, with its image beside it. */
export async function openMapArchive(source: ByteSource): Promise<MapArchive> {
  const entries = await listZipEntries(source);
  const mapEntries = entries.filter(({ name }) => MAP_ENTRY_NAME.test(name));
  if (mapEntries.length === 0) throw new UserFacingError('archive.errors.noMaps');
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  async function readMap(mapEntry: ZipEntry): Promise<ArchivedMap> {
    assertMapFileSize(mapEntry.byteCount);
    const content = readMapFile(await readEntryText(source, mapEntry));
    const directory = mapEntry.name.slice(0, mapEntry.name.lastIndexOf('/') + 1);
    const imageName = directory + content.document.imageUri.normalize('NFC');
    const imageEntry = entriesByName.get(imageName) ?? null;
    if (imageEntry) assertImageSize(imageEntry.byteCount);
    return { ...content, imageEntry };
  }

  return { mapEntries, readMap };
}

async function readEntryText(source: ByteSource, entry: ZipEntry): Promise<string> {
  const bytes = new Uint8Array(entry.byteCount);
  let offset = 0;
  await extractZipEntry(source, entry, (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  return strFromU8(bytes);
}
