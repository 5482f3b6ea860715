import { createUniqueName } from '@/core/document/names';
import type { FileStore } from '@/services/ports';
import type { MapDocument } from '@/types/document';
import type { FilePath } from '@/types/files';
import type { ConflictChoice, ConflictResolver } from '@/types/library';

import type { MapImporter } from './archive-import';
import { findImagePath } from './map-images';
import type { MapLibrary } from './map-library';
import { summariseMap } from './map-summary';

/** For the maps of one file. `resolveConflict` is called at most once. */
export async function createMapImporter(
  files: FileStore,
  library: MapLibrary,
  resolveConflict: ConflictResolver,
  onStored: (document: MapDocument) => void,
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
    if (choice === 'replace') return library.replaceMap(document, imagePath);
    const copy = { ...document, name: createUniqueName(document.name, takenNames) };
    return library.addMap(copy, imagePath ?? (await findImagePath(files, document)));
  }

  return async ({ document, hadDanglingReferences, imagePath, isBackup }) => {
    const storedDocument = await storeMap(document, imagePath, isBackup);
    if (!storedDocument) return null;
    onStored(storedDocument);
    takenNames.push(storedDocument.name);
    const isImageMissing = (await findImagePath(files, storedDocument)) === null;
    return { name: storedDocument.name, isImageMissing, hadDanglingReferences };
  };
}
