import { readSavedMap } from '@/dev/automation/library';
import { buildDocument, buildDocumentWithCourse, MAP_ID } from '@/test/fixtures/documents';
import {
  catchDownload,
  chooseFile,
  expect,
  getButton,
  getMapCard,
  openMap,
  placeItems,
  seedMap,
  simulateConditions,
  tapButton,
  test,
} from '@/test/support/browser';

/** The fixture's highest code is 33, so this places control 34. */
async function placeControl(page) {
  await placeItems(page, 'Control', [{ x: 650, y: 400 }]);
}

async function readSavedCodes(page) {
  return (await readSavedMap(page, MAP_ID))?.controls.map(({ code }) => code) ?? [];
}

test('an autosaved edit persists after a reload', async ({ page }) => {
  await openMap(page, buildDocumentWithCourse());
  await placeControl(page);
  await expect.poll(() => readSavedCodes(page)).toContain(34);

  await page.reload();
  await getMapCard(page, 'Park').tap();

  await expect(page.getByRole('tab', { name: 'Blue' })).toBeVisible();
  await tapButton(page, 'Control list');
  await expect(getButton(page, /^34/)).toBeAttached();
});

test('a failed save stays visible across screens and recovers', async ({ page }) => {
  const banner = page.getByRole('alert').filter({ hasText: 'Your changes are not saved' });
  await openMap(page, buildDocumentWithCourse());
  await simulateConditions(page, 'diskFull');
  await placeControl(page);
  await expect(banner).toContainText('This device is full');

  await tapButton(page, 'Back');
  await tapButton(page, 'Save again');
  await expect(banner).toBeVisible();
  expect(await readSavedCodes(page)).toEqual([null, 31, 32, 33, null]);

  await simulateConditions(page);
  await getMapCard(page, 'Park').tap();
  await expect(banner).toBeHidden();
  expect(await readSavedCodes(page)).toContain(34);
});

test('all maps move to a new phone in at most 6 taps', async ({ page, tapCounter }) => {
  const documents = [buildDocumentWithCourse(), buildDocument({ id: 'school', name: 'School' })];
  for (const document of documents) await seedMap(page, document);
  await page.goto('/');

  await tapButton(page, 'Menu');
  const { name, bytes } = await catchDownload(page, () => tapButton(page, /^Back up all maps/));

  // Clearing the origin's data also resets the counter.
  const backupTapCount = await tapCounter.getCount();
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await page.goto('/');
  await expect(page.getByText('No maps yet')).toBeVisible();

  const backupFile = { name, mimeType: 'application/octet-stream', buffer: bytes };
  await chooseFile(page, backupFile, () => tapButton(page, 'Open a file'));

  for (const document of documents) {
    await expect(getMapCard(page, document.name).locator('img')).toBeVisible();
    expect(await readSavedMap(page, document.id)).toEqual(document);
  }
  // This leaves three of the six for the system's share sheet and file picker.
  expect(backupTapCount + (await tapCounter.getCount())).toBe(3);
});
