import type { Locator, Page } from '@playwright/test';

import { FILE_DATABASE } from '@/dev/stand-ins/file-database';
import { getImagePath, getMapFilePath } from '@/services/library/paths';
import type { MapDocument } from '@/types/document';
import type { FilePath } from '@/types/files';

const SEED_URL = '/seed';

/** Writes into the browser's file store. The page leaves the app, so load it again afterwards. */
export async function seedFiles(page: Page, files: [FilePath, Buffer | string][]): Promise<void> {
  await page.route(`**${SEED_URL}*`, (route) => {
    const fileIndex = new URL(route.request().url()).searchParams.get('index');
    const body = fileIndex === null ? '' : files[Number(fileIndex)]?.[1];
    return route.fulfill({ body, contentType: 'text/plain' });
  });
  await page.goto(SEED_URL);
  await page.evaluate(
    async ({ name, storeName, paths }) => {
      const request = indexedDB.open(name);
      request.addEventListener('upgradeneeded', () => request.result.createObjectStore(storeName));
      await new Promise((resolve) => (request.onsuccess = resolve));
      for (const [index, path] of paths.entries()) {
        const blob = new Blob([await (await fetch(`?index=${index}`)).arrayBuffer()]);
        const transaction = request.result.transaction(storeName, 'readwrite');
        transaction.objectStore(storeName).put(blob, path);
        await new Promise((resolve) => (transaction.oncomplete = resolve));
      }
    },
    { ...FILE_DATABASE, paths: files.map(([path]) => path) },
  );
  await page.unroute(`**${SEED_URL}*`);
}

export function listMapFiles(document: MapDocument, image: Buffer): [FilePath, Buffer | string][] {
  return [
    [getMapFilePath(document.id), JSON.stringify(document)],
    [getImagePath(document), image],
  ];
}

/** The map's card on Home, whose label starts with the name. */
export function getMapCard(page: Page, mapName: string): Locator {
  return page
    .getByRole('button')
    .and(page.locator(`[aria-label^=${JSON.stringify(`${mapName}, `)}]`));
}
