import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import type { FileStore } from '@/services/ports';
import type { FilePath } from '@/types/files';

export function getFileUri(path: FilePath): string {
  const [rootName, ...segments] = path.split('/').filter(Boolean);
  // The app clears its own cache directory, so libraries' files must lie outside it.
  const rootUri = rootName === 'cache' ? Paths.join(Paths.cache, 'pinpunch') : Paths.document.uri;
  // Paths.join leaves "[", "]" and "^" unescaped, and Android's URI parser rejects them.
  return [rootUri.replace(/\/$/, ''), ...segments.map(encodeURIComponent)].join('/');
}

/** `move` repoints a File, so every operation gets a new one. */
function getFile(path: FilePath): File {
  return new File(getFileUri(path));
}

/** Creates the parent directory of `path`. */
function prepareDestination(path: FilePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Moves a file that a library wrote to the system's cache to `destination`. */
export function moveTemporaryFile(uri: string, destination: FilePath): Promise<void> {
  return new File(uri).move(prepareDestination(destination), { overwrite: true });
}

function runWithFileHandle<Result>(
  file: File,
  mode: FileMode,
  action: (handle: FileHandle) => Result,
) {
  const handle = file.open(mode);
  try {
    return action(handle);
  } finally {
    handle.close();
  }
}

export const deviceFileStore: FileStore = {
  readText: async (path) => getFile(path).text(),
  readBytes: async (path) => getFile(path).bytes(),
  readByteRange: async (path, offset, length) =>
    runWithFileHandle(getFile(path), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),
  readBase64: async (path) => getFile(path).base64(),
  writeText: async (path, text) => prepareDestination(path).write(text),
  writeBytes: async (path, bytes) => prepareDestination(path).write(bytes),
  async appendBytes(path, bytes) {
    const file = prepareDestination(path);
    if (!file.exists) file.create();
    // On iOS, `write` with `append` uses an API that raises an uncatchable error on a full disk.
    runWithFileHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  },
  copyFile: async (source, destination) => getFile(source).copy(prepareDestination(destination)),
  renameFile: async (source, destination) => getFile(source).move(prepareDestination(destination)),
  async deletePath(path) {
    const directory = new Directory(getFileUri(path));
    const entry = directory.exists ? directory : getFile(path);
    if (entry.exists) entry.delete();
  },
  async listDirectory(path) {
    const directory = new Directory(getFileUri(path));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  getFreeByteCount: async () => Paths.availableDiskSpace ?? null,
  getDisplayUri: async (path) => getFileUri(path),
};
