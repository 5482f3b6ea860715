import { UserFacingError } from '@/core/errors';

/** Packed or unpacked. Offsets stay within the signed 32-bit integers of native file APIs. */
const MAX_ARCHIVE_GIGABYTES = 2;
const MAX_IMAGE_MEGABYTES = 100;
const MAX_ENTRY_COUNT = 10_000;

export function assertArchiveSize(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_GIGABYTES * 1e9) {
    throw new UserFacingError('archive.errors.tooLarge', { limit: MAX_ARCHIVE_GIGABYTES });
  }
}

export function assertImageSize(byteCount: number): void {
  if (byteCount > MAX_IMAGE_MEGABYTES * 1e6) {
    throw new UserFacingError('archive.errors.imageTooLarge', { limit: MAX_IMAGE_MEGABYTES });
  }
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new UserFacingError('archive.errors.tooManyEntries', { limit: MAX_ENTRY_COUNT });
  }
}
