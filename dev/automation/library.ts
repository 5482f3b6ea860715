import type { Locator, Page } from '@playwright/test';

import { FILE_DATABASE } from '@/dev/stand-ins/file-database';
import { getImagePath, getMapFilePath } from '@/services/library/paths';
import type { MapDocument } from '@/types/document';
import type { FilePath } from '@/types/files';

const SEED_URL = '/seed';

/** Writes into the browser's file store. It navigates away, so reload the app afterwards. */
export async function seedFiles(page: Page, files: [FilePath, Buffer | string][]): Promise<void> {
  // Files that share a Buffer are transferred once.
  const contents = [...new Set(files.map(([, content]) => content))];
  const entries = files.map(([path, content]) => ({ path, index: contents.indexOf(content) }));
  await page.route(`**${SEED_URL}*`, (route) => {
    const index = new URL(route.request().url()).searchParams.get('index');
    const body = index === null ? '' : contents[Number(index)];
    return route.fulfill({ body, contentType: 'text/plain' });
  });
  await page.goto(SEED_URL);
  await page.evaluate(
    async ({ name, storeName, entries }) => {
      const request = indexedDB.open(name);
      request.addEventListener('upgradeneeded', () => request.result.createObjectStore(storeName));
      await new Promise((resolve) => (request.onsuccess = resolve));
      const blobs: Blob[] = [];
      for (const { path, index } of entries) {
        blobs[index] ??= new Blob([await (await fetch(`?index=${index}`)).arrayBuffer()]);
        const transaction = request.result.transaction(storeName, 'readwrite');
        transaction.objectStore(storeName).put(blobs[index], path);
        await new Promise((resolve) => (transaction.oncomplete = resolve));
      }
    },
    { ...FILE_DATABASE, entries },
  );
  await page.unroute(`**${SEED_URL}*`);
}

export function listMapFiles(document: MapDocument, image: Buffer): [FilePath, Buffer | string][] {
  return [
    [getMapFilePath(document.id), JSON.stringify(document)],
    [getImagePath(document), image],
  ];
}

/** Null while the file is missing, as it is for a moment during a save. */
export function readSavedMap(page: Page, mapId: string): Promise<MapDocument | null> {
  return page.evaluate(
    async ({ name, storeName, path }) => {
      const openRequest = indexedDB.open(name);
      await new Promise((resolve) => (openRequest.onsuccess = resolve));
      const readRequest = openRequest.result
        .transaction(storeName)
        .objectStore(storeName)
        .get(path);
      await new Promise((resolve) => (readRequest.onsuccess = resolve));
      openRequest.result.close();
      return readRequest.result ? JSON.parse(await readRequest.result.text()) : null;
    },
    { ...FILE_DATABASE, path: getMapFilePath(mapId) },
  );
}

/** The map's card on Home, whose label starts with the name. */
export function getMapCard(page: Page, mapName: string): Locator {
  return page
    .getByRole('button')
    .and(page.locator(`[aria-label^=${JSON.stringify(`${mapName}, `)}]`));
}
