import { UserFacingError } from '@/core/errors';
import { isLandscape } from '@/core/geometry/size';
import {
  doesCropChangeImage,
  getCropRect,
  getRotatedSize,
  hasMargins,
  type Crop,
} from '@/core/image/crop';
import { IMAGE_EXTENSIONS } from '@/core/image/image-format';
import {
  getStoredLongSide,
  IMAGE_HEADER_BYTE_COUNT,
  parseImageHeader,
} from '@/core/image/image-header';
import type { FilePath, PickedFile } from '@/types/files';
import type { Size } from '@/types/geometry';

import { readFileHeader } from './file-access';
import type { ImageRenderRequest, PlatformServices } from './ports';

type ImageServices = Pick<PlatformServices, 'files' | 'images' | 'generateId'>;
type RenderSettings = Omit<ImageRenderRequest, 'outputPath'>;

const MEGABYTE = 1024 * 1024;
const MAX_FILE_MEGABYTES = 200;
const JPEG_QUALITY = 0.9;

/** An upright, size-capped copy of a picked image, without metadata, in the cache directory. */
export interface PreparedImage {
  path: FilePath;
  size: Size;
  /** Upright size of the picked file. */
  originalSize: Size;
  wasReduced: boolean;
  renderSettings: RenderSettings;
}

export interface CroppedImage {
  path: FilePath;
  size: Size;
  /** Null when no margin was removed. */
  uncroppedSize: Size | null;
}

/** Rejects with a UserFacingError when `file` is not a usable image. It never deletes `file`. */
export async function prepareImage(
  services: ImageServices,
  file: PickedFile,
): Promise<PreparedImage> {
  if (file.byteCount > MAX_FILE_MEGABYTES * MEGABYTE) {
    throw new UserFacingError('imageImport.errors.fileTooLarge', { max: MAX_FILE_MEGABYTES });
  }
  const header = parseImageHeader(
    await readFileHeader(services.files, file, IMAGE_HEADER_BYTE_COUNT),
  );
  const longSide = getStoredLongSide(header.size);
  const renderSettings: RenderSettings = {
    sourcePath: file.path,
    format: header.storedFormat,
    quality: JPEG_QUALITY,
    maxSize: { width: longSide, height: longSide },
    quarterTurns: 0,
    crop: null,
  };
  const { path, size } = await renderToCache(services, renderSettings);
  const wasRotated = isLandscape(size) !== isLandscape(header.size);
  const originalSize = getRotatedSize(header.size, wasRotated ? 1 : 0);
  const wasReduced = longSide < Math.max(originalSize.width, originalSize.height);
  return { path, size, originalSize, wasReduced, renderSettings };
}

/**
 * Renders from the picked file again, so a JPEG is compressed only once. Returns the path of `image`
 * itself when `crop` changes nothing.
 */
export async function cropImage(
  services: ImageServices,
  image: PreparedImage,
  crop: Crop,
): Promise<CroppedImage> {
  if (!doesCropChangeImage(crop))
    return { path: image.path, size: image.size, uncroppedSize: null };
  const { quarterTurns } = crop;
  const rect = hasMargins(crop) ? getCropRect(crop, image.size) : null;
  const rendered = await renderToCache(services, {
    ...image.renderSettings,
    quarterTurns,
    crop: rect,
  });
  return { ...rendered, uncroppedSize: rect && getRotatedSize(image.size, quarterTurns) };
}

/** Never rejects: the system clears whatever remains in the cache directory. */
export async function deleteCachedFiles(
  { files }: Pick<PlatformServices, 'files'>,
  paths: readonly FilePath[],
): Promise<void> {
  await Promise.allSettled(paths.map((path) => files.deletePath(path)));
}

async function renderToCache(services: ImageServices, settings: RenderSettings) {
  const extension = IMAGE_EXTENSIONS[settings.format];
  const path: FilePath = `cache/imports/${services.generateId()}${extension}`;
  try {
    return { path, size: await services.images.renderImage({ ...settings, outputPath: path }) };
  } catch (cause) {
    await deleteCachedFiles(services, [path]);
    throw new UserFacingError('imageImport.errors.undecodable', {}, { cause });
  }
}
