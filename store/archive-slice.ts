import { UserFacingError } from '@/core/errors';
import {
  writeBackupArchive,
  writeMapArchive,
  type WrittenArchive,
} from '@/services/library/archive-export';
import { importMapsFromFile } from '@/services/library/archive-import';
import { createMapImporter } from '@/services/library/map-importer';
import type { MapLibrary } from '@/services/library/map-library';
import { createStorageError } from '@/services/storage-errors';
import type { DeliveryOutcome, PlatformServices } from '@/services/ports';
import type { PickedFile } from '@/types/files';
import type {
  ConflictResolver,
  ImportResult,
  ProblemConfirmer,
  TransferProgress,
} from '@/types/library';

import type { MapSession } from './map-session';

export interface ArchiveState {
  /** Non-null while an archive is written or read. */
  transfer: TransferProgress | null;
  /** Both resolve to null when `confirmProblems` declines. */
  shareMap: (mapId: string, confirmProblems: ProblemConfirmer) => Promise<DeliveryOutcome | null>;
  backUpAllMaps: (confirmProblems: ProblemConfirmer) => Promise<DeliveryOutcome | null>;
  /** `file` is a `.pinpunch` archive or a bare map file. Never rejects; see `errors`. */
  importFile: (file: PickedFile, resolveConflict: ConflictResolver) => Promise<ImportResult>;
}

interface ArchiveSliceOptions {
  services: PlatformServices;
  library: MapLibrary;
  session: MapSession;
  refreshListing: () => Promise<void>;
  setState: (changes: Pick<ArchiveState, 'transfer'>) => void;
}

/** The part of the library store that imports and shares `.pinpunch` archives. */
export function createArchiveSlice({
  services,
  library,
  session,
  refreshListing,
  setState,
}: ArchiveSliceOptions): ArchiveState {
  const { files, shareSheet } = services;

  function runTransfer<Result>(
    direction: TransferProgress['direction'],
    transfer: (onProgress: (fraction: number) => void) => Promise<Result>,
  ) {
    const onProgress = (fraction: number) => setState({ transfer: { direction, fraction } });
    onProgress(0);
    return transfer(onProgress).finally(() => setState({ transfer: null }));
  }

  async function shareArchive(
    { file, problems }: WrittenArchive,
    confirmProblems: ProblemConfirmer,
  ) {
    const shouldSend = problems.length === 0 || (await confirmProblems(problems));
    return shouldSend ? shareSheet.shareFile(file) : null;
  }

  return {
    transfer: null,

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
}
