import { createStore, get, promisifyRequest, set } from 'idb-keyval';

import type { FileStore } from '@/services/ports';
import type { FilePath } from '@/types/files';

import { readAsDataUrl } from './data-url';
import { FILE_DATABASE } from './file-database';
import { isSimulated } from './simulated-conditions';

const FREE_BYTE_COUNT = 8e9;

const database = createStore(FILE_DATABASE.name, FILE_DATABASE.storeName);

/** Like a device's image cache, a URI keeps showing the content that it had when first requested. */
const displayUris = new Map<FilePath, string>();

function getDescendantRange(directory: FilePath): IDBKeyRange {
  const prefix = directory.endsWith('/') ? directory : `${directory}/`;
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

function findBlob(path: FilePath): Promise<Blob | undefined> {
  return get<Blob>(path, database);
}

export async function readBlob(path: FilePath): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) throw new Error(`File does not exist: ${path}`);
  return blob;
}

export async function writeBlob(path: FilePath, blob: Blob): Promise<void> {
  if (isSimulated('diskFull')) throw new Error(`Unable to write file: ${path}`);
  await set(path, blob, database);
}

async function copyFile(source: FilePath, destination: FilePath): Promise<void> {
  if (await findBlob(destination)) throw new Error(`Destination already exists: ${destination}`);
  await writeBlob(destination, await readBlob(source));
}

function renameFile(source: FilePath, destination: FilePath): Promise<void> {
  return database('readwrite', async (store) => {
    const blob = await promisifyRequest<Blob | undefined>(store.get(source));
    if (!blob) throw new Error(`File does not exist: ${source}`);
    // `add` aborts the transaction when `destination` exists.
    store.add(blob, destination);
    store.delete(source);
    await promisifyRequest(store.transaction);
  });
}

function deletePath(path: FilePath): Promise<void> {
  return database('readwrite', (store) => {
    store.delete(path);
    store.delete(getDescendantRange(path));
    return promisifyRequest(store.transaction);
  });
}

async function listDirectory(path: FilePath): Promise<string[]> {
  const range = getDescendantRange(path);
  const keys = await database('readonly', (store) => promisifyRequest(store.getAllKeys(range)));
  const relativePaths = keys.map((key) => String(key).slice(range.lower.length));
  return [...new Set(relativePaths.map((relativePath) => relativePath.replace(/\/.*/, '')))];
}

async function readBase64(path: FilePath): Promise<string> {
  const dataUrl = await readAsDataUrl(await readBlob(path));
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

async function getDisplayUri(path: FilePath): Promise<string> {
  const blob = await readBlob(path);
  const uri = displayUris.get(path) ?? URL.createObjectURL(blob);
  displayUris.set(path, uri);
  return uri;
}

const readBlobBytes = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());
const createBlob = (bytes: Uint8Array) => new Blob([bytes as Uint8Array<ArrayBuffer>]);

export const browserFileStore: FileStore = {
  readText: async (path) => (await readBlob(path)).text(),
  readBytes: async (path) => readBlobBytes(await readBlob(path)),
  readByteRange: async (path, offset, length) =>
    readBlobBytes((await readBlob(path)).slice(offset, offset + length)),
  readBase64,
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  writeBytes: (path, bytes) => writeBlob(path, createBlob(bytes)),
  appendBytes: async (path, bytes) =>
    writeBlob(path, new Blob([(await findBlob(path)) ?? '', createBlob(bytes)])),
  copyFile,
  renameFile,
  deletePath,
  listDirectory,
  getFileSize: async (path) => (await findBlob(path))?.size ?? null,
  getFreeByteCount: async () => (isSimulated('diskFull') ? 0 : FREE_BYTE_COUNT),
  getDisplayUri,
};
