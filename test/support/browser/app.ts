import { readFile } from 'node:fs/promises';

import { getMapCard, listMapFiles, seedFiles } from '@/dev/automation/library';
import type { SimulatedCondition } from '@/dev/stand-ins/simulated-conditions';
import { getMapFilePath } from '@/services/library/paths';

import { createMapImage } from './images';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function tapButton(page, name) {
  return getButton(page, name).tap();
}

/** Stores the map without loading the app. */
export function seedMap(page, document, image = createMapImage(document)) {
  return seedFiles(page, listMapFiles(document, image));
}

/** Stores the map, loads the app and opens the map from Home. */
export async function openMap(page, document, image = createMapImage(document)) {
  await seedMap(page, document, image);
  await page.goto('/');
  const card = getMapCard(page, document.name);
  await card.tap();
  await card.waitFor({ state: 'hidden' });
}

export async function openMapWithoutImage(page, document) {
  await seedFiles(page, [[getMapFilePath(document.id), JSON.stringify(document)]]);
  await page.goto('/');
  await getMapCard(page, document.name).tap();
}

/** Replaces the simulated conditions without reloading the app. */
export function simulateConditions(page, ...conditions: SimulatedCondition[]) {
  return page.evaluate(
    (query) => history.replaceState(null, '', query),
    `?${conditions.join('&')}`,
  );
}

/** `file` is a path, or Playwright's `{ name, mimeType, buffer }`. */
export async function chooseFile(page, file, openPicker) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(file);
}

/** Sharing, mailing, printing and saving to the photo library all download in the browser. */
export async function catchDownload(page, startDownload) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    startDownload(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
