import { imageMeta, type ImageMeta } from 'image-meta';

import { UserFacingError } from '@/core/errors';
import { decodeFileHeader } from '@/core/file-kind';
import type { ImageFormat } from '@/types/files';
import type { Size } from '@/types/geometry';

/** Phone cameras put megabytes of metadata before a JPEG's dimensions. */
export const IMAGE_HEADER_BYTE_COUNT = 4 * 1024 * 1024;

/** Slightly more than A3 at 300 dpi, and below the largest bitmap that Android draws. */
const MAX_STORED_PIXEL_COUNT = 18_000_000;
/** The texture size limit of older phones. */
const MAX_STORED_SIDE = 8192;
const MAX_SOURCE_MEGAPIXELS = 250;

/** By source type. Types that may be transparent are stored as PNG, since JPEG would turn black. */
const STORED_FORMATS: Record<string, ImageFormat> = {
  jpg: 'jpeg',
  heic: 'jpeg',
  bmp: 'png',
  png: 'png',
  gif: 'png',
  webp: 'png',
  avif: 'png',
  tiff: 'png',
};

interface ImageHeader {
  /** As encoded, before any orientation tag is applied. */
  size: Size;
  storedFormat: ImageFormat;
}

/** Identifies an image by the first bytes of its file. Throws a UserFacingError for other files. */
export function parseImageHeader(bytes: Uint8Array): ImageHeader {
  if (decodeFileHeader(bytes).startsWith('%PDF')) {
    throw new UserFacingError('imageImport.errors.pdf');
  }
  const { type = '', width, height } = readImageMetadata(bytes);
  const storedFormat = STORED_FORMATS[type];
  if (!storedFormat) throw new UserFacingError('imageImport.errors.notAnImage');
  if (!width || !height) throw new UserFacingError('imageImport.errors.undecodable');
  if (width * height > MAX_SOURCE_MEGAPIXELS * 1e6) {
    throw new UserFacingError('imageImport.errors.tooManyPixels', { max: MAX_SOURCE_MEGAPIXELS });
  }
  return { size: { width, height }, storedFormat };
}

/** Empty when `bytes` is not the start of a known image type. */
export function readImageMetadata(bytes: Uint8Array): Partial<ImageMeta> {
  try {
    return imageMeta(bytes);
  } catch {
    return {};
  }
}

/** The longer side of the stored copy. It does not depend on the image's orientation. */
export function getStoredLongSide({ width, height }: Size): number {
  const reduction = Math.min(1, Math.sqrt(MAX_STORED_PIXEL_COUNT / (width * height)));
  return Math.min(Math.floor(Math.max(width, height) * reduction), MAX_STORED_SIDE);
}
