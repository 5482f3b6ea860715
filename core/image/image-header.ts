import { imageMeta } from 'image-meta';

import { UserFacingError } from '@/core/errors';
import type { Size } from '@/types/geometry';

type StoredImageFormat = 'jpeg' | 'png';

/** Slightly more than A3 at 300 dpi, and below the largest bitmap that Android draws. */
const MAX_STORED_PIXEL_COUNT = 18_000_000;
/** The texture size limit of older phones. */
const MAX_STORED_SIDE = 8192;
const MAX_SOURCE_MEGAPIXELS = 250;

/** By source type. Types that may be transparent are stored as PNG, since JPEG would turn black. */
const STORED_FORMATS: Record<string, StoredImageFormat> = {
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
  storedFormat: StoredImageFormat;
}

/** Identifies an image by the first bytes of its file. Throws a UserFacingError for other files. */
export function parseImageHeader(bytes: Uint8Array): ImageHeader {
  if (String.fromCharCode(...bytes.subarray(0, 4)) === '%PDF') {
    throw new UserFacingError('imageImport.errors.pdf');
  }
  const { type = '', width, height } = readMetadata(bytes);
  const storedFormat = STORED_FORMATS[type];
  if (!storedFormat) throw new UserFacingError('imageImport.errors.notAnImage');
  if (!width || !height) throw new UserFacingError('imageImport.errors.undecodable');
  if (width * height > MAX_SOURCE_MEGAPIXELS * 1e6) {
    throw new UserFacingError('imageImport.errors.tooManyPixels', { max: MAX_SOURCE_MEGAPIXELS });
  }
  return { size: { width, height }, storedFormat };
}

function readMetadata(bytes: Uint8Array) {
  try {
    return imageMeta(bytes);
  } catch (cause) {
    throw new UserFacingError('imageImport.errors.notAnImage', {}, { cause });
  }
}

/** The longer side of the stored copy. It does not depend on the image's orientation. */
export function getStoredLongSide({ width, height }: Size): number {
  const reduction = Math.min(1, Math.sqrt(MAX_STORED_PIXEL_COUNT / (width * height)));
  return Math.min(Math.floor(Math.max(width, height) * reduction), MAX_STORED_SIDE);
}
