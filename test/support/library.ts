import { readFileSync } from 'node:fs';
import path from 'node:path';

import { zipSync } from 'fflate';
import { PNG } from 'pngjs';

import { describeError } from '@/core/errors';
import { createRandomSource } from '@/core/random';
import { createTranslator } from '@/locales/translator';
import { getImagePath, getMapFilePath } from '@/services/library/paths';
import { createDocumentStore } from '@/store/document-store';
import { createEditorStore } from '@/store/editor-store';
import { createLibraryStore } from '@/store/library-store';

import { createTestServices, storePickedFile } from './test-services';

const translator = createTranslator('en');

export function describeInEnglish(error) {
  return describeError(error, translator);
}

export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures/files', fileName));
}

/** Adds `unknownField`, holding the object's path, to every object that is not keyed by ids. */
export function addUnknownFields(value, objectPath = 'map') {
  if (typeof value !== 'object' || value === null) return value;
  const extendChild = (child, key) => addUnknownFields(child, `${objectPath}.${key}`);
  if (Array.isArray(value)) return value.map(extendChild);
  const entries = Object.entries(value).map(([key, child]) => [key, extendChild(child, key)]);
  const isKeyedById = /(manualNumberPos|exportedPageHashes)$/.test(objectPath);
  return Object.fromEntries(isKeyedById ? entries : [...entries, ['unknownField', objectPath]]);
}

/** A small valid PNG whose pixels depend on `seed`. */
export function createPng(seed = 1) {
  const random = createRandomSource(seed);
  const png = new PNG({ width: 4, height: 4 });
  png.data = png.data.map(() => random() * 256);
  return new Uint8Array(PNG.sync.write(png));
}

/** `entries` maps each name to bytes, text, or a value to store as JSON. */
export function createZip(entries, options = {}) {
  const encodeEntry = (content) =>
    typeof content === 'string' || content instanceof Uint8Array
      ? content
      : JSON.stringify(content);
  const encodedEntries = Object.entries(entries).map(([name, content]) => [
    name,
    new Uint8Array(Buffer.from(encodeEntry(content))),
  ]);
  return zipSync(Object.fromEntries(encodedEntries), { mtime: '2027-01-01', ...options });
}

/** Services whose library holds `documents`, each with a different image. */
export function createServicesWithMaps(...documents) {
  const services = createTestServices();
  documents.forEach((document, index) => {
    services.files.contents.set(getMapFilePath(document.id), Buffer.from(JSON.stringify(document)));
    services.files.contents.set(getImagePath(document), createPng(index + 1));
  });
  return services;
}

/** Starts the stores as a launch of the app does. Call it again with `services` to relaunch. */
export async function launchLibrary(services = createTestServices()) {
  const documentStore = createDocumentStore(services);
  const editorStore = createEditorStore();
  const libraryStore = createLibraryStore(services, documentStore, editorStore);
  const library = libraryStore.getState();
  await library.refreshListing();

  const editMap = (changes) =>
    documentStore.getState().applyEdit((document) => ({ ...document, ...changes }));
  const readSharedFile = () =>
    services.files.readBytes(services.shareSheet.shareFile.mock.lastCall[0].path);

  return {
    services,
    library,
    documentStore,
    editorStore,
    editMap,
    getState: libraryStore.getState,
    getDocument: () => documentStore.getState().history?.present,
    getMapNames: () => libraryStore.getState().summaries.map(({ name }) => name),
    async saveEdit(changes) {
      editMap(changes);
      await library.flushSave();
    },
    exportMap: (mapId) => library.shareMap(mapId, async () => true).then(readSharedFile),
    exportBackup: () => library.backUpAllMaps(async () => true).then(readSharedFile),
    async importContent(content, choice = 'keepBoth') {
      const file = await storePickedFile(services, 'picked file', content);
      return library.importFile(file, async () => choice);
    },
  };
}
