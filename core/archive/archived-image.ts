import { UserFacingError } from '@/core/errors';
import { readImageMetadata } from '@/core/image/image-header';

/** Above what the app stores, and below the largest bitmap that Android draws. */
const MAX_MEGAPIXELS = 25;

/** Takes the image's type from `header`, because its name in the archive is untrusted. */
export function parseArchivedImageType(header: Uint8Array, mapName: string): 'jpg' | 'png' {
  const { type, width = 0, height = 0 } = readImageMetadata(header);
  if (type !== 'jpg' && type !== 'png') {
    throw new UserFacingError('archive.errors.notAnImage', { name: mapName });
  }
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new UserFacingError('archive.errors.tooManyPixels', {
      name: mapName,
      limit: MAX_MEGAPIXELS,
    });
  }
  return type;
}
