import { getImageFormat, IMAGE_EXTENSIONS } from '@/core/image/image-format';
import { copyFileCompletely, doesFileExist, haveSameContent } from '@/services/file-access';
import type { FileStore, PlatformServices } from '@/services/ports';
import type { FilePath } from '@/types/files';
import type { MapImage } from '@/types/library';

import { DAMAGED_FILE_PREFIX } from './map-file-storage';
import { getImagePath, getMapDirectory, type ImageReference } from './paths';

const GENERATED_IMAGE_NAME = /^image-[\w-]+\.(jpg|png)$/;

export function isGeneratedImageName(fileName: string): boolean {
  return GENERATED_IMAGE_NAME.test(fileName);
}

/**
 * Copies an image into a map's directory and resolves to its file name. `preferredName` is kept
 * only if the app could have generated it and no different image has it.
 */
export async function storeImageFile(
  { files, generateId }: Pick<PlatformServices, 'files' | 'generateId'>,
  mapId: string,
  sourcePath: FilePath,
  preferredName = '',
): Promise<string> {
  const extension = IMAGE_EXTENSIONS[getImageFormat(sourcePath)];
  let imageUri = `image-${generateId()}${extension}`;
  if (isGeneratedImageName(preferredName) && preferredName.endsWith(extension)) {
    const preferredPath = getImagePath({ id: mapId, imageUri: preferredName });
    if (!(await doesFileExist(files, preferredPath))) imageUri = preferredName;
    else if (await haveSameContent(files, sourcePath, preferredPath)) return preferredName;
  }
  // A map file may already refer to the final name, so a partial copy must never have it.
  const pendingPath: FilePath = `${getMapDirectory(mapId)}/image.pending`;
  await files.deletePath(pendingPath);
  await copyFileCompletely(files, sourcePath, pendingPath);
  await files.renameFile(pendingPath, getImagePath({ id: mapId, imageUri }));
  return imageUri;
}

/** Null when the image file is missing. */
export async function findImagePath(
  files: FileStore,
  image: ImageReference,
): Promise<FilePath | null> {
  const path = getImagePath(image);
  return (await files.getFileSize(path)) ? path : null;
}

/** An unreadable image counts as missing, so that the map still opens. */
export async function resolveMapImage(files: FileStore, image: ImageReference): Promise<MapImage> {
  const uri = await findImagePath(files, image)
    .then((path) => path && files.getDisplayUri(path))
    .catch(() => null);
  return uri === null ? { status: 'missing', uri } : { status: 'ready', uri };
}

/**
 * Call only while `openMap` has no undo history, which may refer to a replaced image. Its own image
 * is always kept: after a failed save, no file names it yet.
 */
export async function deleteUnreferencedImages(
  files: FileStore,
  openMap: ImageReference,
): Promise<void> {
  const directory = getMapDirectory(openMap.id);
  const fileNames = await files.listDirectory(directory);
  const imageNames = fileNames.filter(
    (name) => isGeneratedImageName(name) && name !== openMap.imageUri,
  );
  // A damaged file may have lost the name of its image.
  const hasDamagedFile = fileNames.some((name) => name.startsWith(DAMAGED_FILE_PREFIX));
  if (imageNames.length === 0 || hasDamagedFile || !fileNames.includes(openMap.imageUri)) return;
  const mapFileTexts = await Promise.all(
    fileNames
      .filter((name) => name.endsWith('.json'))
      .map((name) => files.readText(`${directory}/${name}`)),
  );
  for (const imageName of imageNames) {
    const isReferenced = mapFileTexts.some((text) => text.includes(imageName));
    if (!isReferenced) await files.deletePath(`${directory}/${imageName}`);
  }
}
