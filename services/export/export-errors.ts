import { UserFacingError } from '@/core/errors';
import type { FileStore } from '@/services/ports';
import { createStorageError, isDeviceFullError } from '@/services/storage-errors';

/** The message reports a full device when the free space is low. */
export async function createExportError(
  files: FileStore,
  cause: unknown,
): Promise<UserFacingError> {
  if (cause instanceof UserFacingError) return cause;
  const isFull = isDeviceFullError(await createStorageError(files, cause));
  const messageKey = isFull ? 'exporting.errors.deviceFull' : 'exporting.errors.failed';
  return new UserFacingError(messageKey, {}, { cause });
}
