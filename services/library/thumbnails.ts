import { getImageFormat } from '@/core/image/image-format';
import { doesFileExist } from '@/services/file-access';
import type { PlatformServices } from '@/services/ports';
import { createTaskQueue } from '@/services/task-queue';
import type { FilePath } from '@/types/files';

import { getImagePath, getThumbnailDirectory, type ImageReference } from './paths';

const THUMBNAIL_MAX_SIZE = { width: 640, height: 640 };
const THUMBNAIL_QUALITY = 0.8;

/** Returns a function that resolves to a thumbnail's URI, or null when the image is unreadable. */
export function createThumbnailLoader({
  files,
  images,
}: Pick<PlatformServices, 'files' | 'images'>) {
  // Each render decodes a whole map image, so concurrent renders could exhaust memory.
  const enqueueRender = createTaskQueue();

  async function renderThumbnail(image: ImageReference, path: FilePath, signal: AbortSignal) {
    // Fast scrolling would otherwise queue a render for every map that it passes.
    if (signal.aborted) throw new Error(`Request for ${path} was aborted`);
    // An earlier task in the queue may have rendered it.
    if (await doesFileExist(files, path)) return;
    const outputPath: FilePath = `${getThumbnailDirectory(image.id)}/pending-${image.imageUri}`;
    await files.deletePath(outputPath);
    await images.renderImage({
      sourcePath: getImagePath(image),
      outputPath,
      format: getImageFormat(path),
      quality: THUMBNAIL_QUALITY,
      maxSize: THUMBNAIL_MAX_SIZE,
      quarterTurns: 0,
      crop: null,
    });
    await files.renameFile(outputPath, path);
  }

  return async (image: ImageReference, signal: AbortSignal): Promise<string | null> => {
    const path: FilePath = `${getThumbnailDirectory(image.id)}/${image.imageUri}`;
    try {
      if (!(await doesFileExist(files, path)))
        await enqueueRender(() => renderThumbnail(image, path, signal));
      return await files.getDisplayUri(path);
    } catch {
      return null;
    }
  };
}
