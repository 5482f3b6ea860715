import type { ByteSource } from '@/core/archive/byte-source';
import type { FileStore } from '@/services/ports';
import type { FilePath } from '@/types/files';

/** Yields before each read: device reads are synchronous, so awaiting them lets nothing render. */
export function createFileSource(files: FileStore, path: FilePath, byteCount: number): ByteSource {
  return {
    byteCount,
    async readRange(offset, length) {
      await new Promise((resolve) => setTimeout(resolve));
      return files.readByteRange(path, offset, length);
    },
  };
}
