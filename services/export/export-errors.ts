import { UserFacingError } from '@/core/errors';
import type { FileStore } from '@/services/ports';
import { createStorageError, isDeviceFullError } from '@/services/storage-errors';

/** Names a full device when that is the likely cause. */
export async function createExportError(
  files: FileStore,
  cause: unknown,
): Promise<UserFacingError> {
  if (cause instanceof UserFacingError) return cause;
  const isFull = isDeviceFullError(await createStorageError(files, cause));
  const messageKey = isFull ? 'exporting.errors.deviceFull' : 'exporting.errors.failed';
  return new UserFacingError(messageKey, {}, { cause });
}
