import type { ByteSource } from '@/core/archive/byte-source';
import type { FilePath, PickedFile } from '@/types/files';

import type { FileStore } from './ports';
import { yieldToEventLoop } from './sliced-work';

/** Yields before each read: device reads are synchronous, so awaiting them lets nothing render. */
export function createFileSource(files: FileStore, path: FilePath, byteCount: number): ByteSource {
  return {
    byteCount,
    async readRange(offset, length) {
      await yieldToEventLoop();
      return files.readByteRange(path, offset, length);
    },
  };
}

export async function doesFileExist(files: FileStore, path: FilePath): Promise<boolean> {
  return (await files.getFileSize(path)) !== null;
}

export function readFileHeader(
  files: FileStore,
  { path, byteCount }: Pick<PickedFile, 'path' | 'byteCount'>,
  maxByteCount: number,
): Promise<Uint8Array> {
  return files.readByteRange(path, 0, Math.min(byteCount, maxByteCount));
}

/** iOS rejects `readText` for invalid UTF-8, as in a file truncated inside a character. */
export async function readPossiblyInvalidText(files: FileStore, path: FilePath): Promise<string> {
  try {
    return await files.readText(path);
  } catch {
    return new TextDecoder().decode(await files.readBytes(path));
  }
}

/** Detects a short write that the device did not report. */
export async function assertFileSize(
  files: FileStore,
  path: FilePath,
  expectedByteCount: number | null,
): Promise<void> {
  const byteCount = await files.getFileSize(path);
  if (byteCount !== expectedByteCount) {
    throw new Error(`${path} has ${byteCount} bytes, expected ${expectedByteCount}`);
  }
}

/** Leaves no partial copy behind. */
export async function copyFileCompletely(
  files: FileStore,
  source: FilePath,
  destination: FilePath,
): Promise<void> {
  try {
    await files.copyFile(source, destination);
    await assertFileSize(files, destination, await files.getFileSize(source));
  } catch (error) {
    await files.deletePath(destination);
    throw error;
  }
}

/** Compares base64 strings, because comparing bytes in JavaScript is slow without a JIT. */
export async function haveSameContent(
  files: FileStore,
  firstPath: FilePath,
  secondPath: FilePath,
): Promise<boolean> {
  if ((await files.getFileSize(firstPath)) !== (await files.getFileSize(secondPath))) return false;
  return (await files.readBase64(firstPath)) === (await files.readBase64(secondPath));
}
