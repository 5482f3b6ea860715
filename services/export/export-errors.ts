import { UserFacingError } from '@/core/errors';
import type { FileStore } from '@/services/ports';
import { createStorageError } from '@/services/storage-errors';

/** Names a full device when that is the likely cause. */
export async function explainExportError(
  files: FileStore,
  cause: unknown,
): Promise<UserFacingError> {
  if (cause instanceof UserFacingError) return cause;
  const storageError = await createStorageError(files, cause);
  const isFull = storageError.messageKey === 'storage.errors.deviceFull';
  const messageKey = isFull ? 'exporting.errors.deviceFull' : 'exporting.errors.failed';
  return new UserFacingError(messageKey, {}, { cause });
}
