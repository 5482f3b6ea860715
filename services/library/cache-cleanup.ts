import type { FileStore } from '@/services/ports';
import type { FilePath } from '@/types/files';

import { SUMMARIES_PATH, THUMBNAILS_DIRECTORY } from './paths';

/** Picked and exported files wait for the next launch, because a receiving app may read them late. */
export async function deleteTemporaryFiles(files: FileStore): Promise<void> {
  for (const name of await files.listDirectory('cache/')) {
    const path: FilePath = `cache/${name}`;
    if (path !== SUMMARIES_PATH && path !== THUMBNAILS_DIRECTORY) await files.deletePath(path);
  }
}
