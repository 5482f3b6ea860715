import { createUniqueName } from '@/core/document/names';
import type { FileStore } from '@/services/ports';
import type { MapDocument } from '@/types/document';
import type { FilePath } from '@/types/files';
import type { ConflictChoice, ConflictResolver, MapSummary } from '@/types/library';

import type { MapImporter } from './archive-import';
import { findImagePath } from './map-images';
import type { MapLibrary } from './map-library';
import { summariseMap } from './map-summary';

/** For the maps of one file. `resolveConflict` is called at most once. */
export async function createMapImporter(
  files: FileStore,
  library: Pick<MapLibrary, 'listMaps' | 'addMap' | 'replaceMap'>,
  resolveConflict: ConflictResolver,
): Promise<MapImporter> {
  const { summaries, deletedMaps } = await library.listMaps();
  const takenNames = summaries.map(({ name }) => name);
  let choice: ConflictChoice | undefined;

  async function storeMap(document: MapDocument, imagePath: FilePath | null, isBackup: boolean) {
    // The map keeps its id, so that opening the file again is recognised as a conflict.
    if (deletedMaps.some(({ summary }) => summary.id === document.id)) {
      return library.replaceMap(document, imagePath);
    }
    const existing = summaries.find(({ id }) => id === document.id);
    if (!existing) return library.addMap(document, imagePath);

    choice ??= await resolveConflict({ existing, incoming: summariseMap(document), isBackup });
    if (choice === 'skip') return null;
    if (choice === 'keepLater' && !isLaterVersion(document, existing)) return null;
    if (choice !== 'keepBoth') return library.replaceMap(document, imagePath);
    const copy = { ...document, name: createUniqueName(document.name, takenNames) };
    return library.addMap(copy, imagePath ?? (await findImagePath(files, document)));
  }

  return async ({ document, hadDanglingReferences, imagePath, isBackup }) => {
    const storedDocument = await storeMap(document, imagePath, isBackup);
    if (!storedDocument) return null;
    takenNames.push(storedDocument.name);
    const isImageMissing = (await findImagePath(files, storedDocument)) === null;
    return { name: storedDocument.name, isImageMissing, hadDanglingReferences };
  };
}

/** An unreadable map has no date: a damaged one counts as earlier, a newer app's as later. */
function isLaterVersion(incoming: MapDocument, existing: MapSummary): boolean {
  if (existing.updatedAt === null) return existing.status === 'damaged';
  return Date.parse(incoming.updatedAt) > Date.parse(existing.updatedAt);
}
