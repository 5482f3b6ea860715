import { UserFacingError } from '@/core/errors';

import type { FileStore } from './ports';

/** Systems refuse writes before free space reaches zero, and a failed copy frees its bytes. */
const LOW_SPACE_BYTE_COUNT = 100e6;

/** Devices have no dedicated error for a full disk, so the free space selects the message. */
export async function createStorageError(
  files: FileStore,
  cause: unknown,
): Promise<UserFacingError> {
  if (cause instanceof UserFacingError) return cause;
  const freeByteCount = await files.getFreeByteCount().catch(() => null);
  const isFull = freeByteCount !== null && freeByteCount < LOW_SPACE_BYTE_COUNT;
  const messageKey = isFull ? 'storage.errors.deviceFull' : 'storage.errors.storageFailed';
  return new UserFacingError(messageKey, {}, { cause });
}

export function isDeviceFullError(error: unknown): boolean {
  return error instanceof UserFacingError && error.messageKey === 'storage.errors.deviceFull';
}

/** A rejection handler for work that a later launch repeats, such as cleanup and caching. */
export function ignoreError(): void {}
