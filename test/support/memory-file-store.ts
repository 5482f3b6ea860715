import type { FileStore } from '@/services/ports';

export interface MemoryFileStore extends FileStore {
  /** File contents by path. */
  contents: Map<string, Uint8Array>;
  /** Simulates a full disk: a write stores half of its bytes in place and then rejects. */
  shouldFailWrites: boolean;
}

/** Pass the `contents` of an earlier store to simulate a relaunch. */
export function createMemoryFileStore(contents = new Map<string, Uint8Array>()): MemoryFileStore {
  const readFile = (path) => {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`File does not exist: ${path}`);
    return Buffer.from(bytes);
  };
  const writeFile = (path, bytes, existingBytes = new Uint8Array()) => {
    const writtenBytes = store.shouldFailWrites ? bytes.subarray(0, bytes.length / 2) : bytes;
    contents.set(path, new Uint8Array(Buffer.concat([existingBytes, writtenBytes])));
    // Devices report a full disk with a generic error.
    if (store.shouldFailWrites) throw new Error(`Unable to write file: ${path}`);
  };
  const assertMissing = (path) => {
    if (contents.has(path)) throw new Error(`Destination already exists: ${path}`);
  };
  const listDescendants = (directory) => {
    const prefix = directory.endsWith('/') ? directory : `${directory}/`;
    return [...contents.keys()]
      .filter((path) => path.startsWith(prefix))
      .map((path) => ({ path, childName: path.slice(prefix.length).split('/')[0] }));
  };

  const store: MemoryFileStore = {
    contents,
    shouldFailWrites: false,
    readText: async (path) => readFile(path).toString('utf8'),
    readBytes: async (path) => new Uint8Array(readFile(path)),
    readByteRange: async (path, offset, length) =>
      new Uint8Array(readFile(path).subarray(offset, offset + length)),
    readBase64: async (path) => readFile(path).toString('base64'),
    writeText: async (path, text) => writeFile(path, Buffer.from(text)),
    writeBytes: async (path, bytes) => writeFile(path, bytes),
    appendBytes: async (path, bytes) => writeFile(path, bytes, contents.get(path)),
    async copyFile(source, destination) {
      assertMissing(destination);
      writeFile(destination, readFile(source));
    },
    async renameFile(source, destination) {
      assertMissing(destination);
      contents.set(destination, new Uint8Array(readFile(source)));
      contents.delete(source);
    },
    async deletePath(path) {
      contents.delete(path);
      for (const descendant of listDescendants(path)) contents.delete(descendant.path);
    },
    listDirectory: async (path) => [
      ...new Set(listDescendants(path).map(({ childName }) => childName)),
    ],
    getFileSize: async (path) => contents.get(path)?.length ?? null,
    getFreeByteCount: async () => (store.shouldFailWrites ? 0 : 8e9),
    getDisplayUri: async (path) => `file:///${path}`,
  };
  return store;
}
