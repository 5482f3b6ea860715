import { buildSite } from '@/test/fixtures/sites';
import {
  catchDownload,
  expect,
  openMap,
  readPdf,
  tapImagePoint,
  test,
} from '@/test/support/browser';

import { calibrateByPoints, importMap } from './steps/import';

const SYSTEM_PICKER_TAP_COUNT = 1;

/** A staggered 5 × 4 grid on the 1000 × 800 image. */
const CONTROL_POSITIONS = Array.from({ length: 20 }, (_, index) => ({
  x: 110 + (index % 5) * 160 + (index % 3) * 15,
  y: 150 + Math.floor(index / 5) * 170 + (index % 2) * 30,
}));

test('a teacher gets from an empty app to a ten-course lesson pack in at most 45 taps', async ({
  page,
  tapCounter,
}) => {
  const tapButton = (name) => page.getByRole('button', { name, exact: true }).tap();
  await page.goto('/');
  await importMap(page, 'School');
  await calibrateByPoints(page, { x: 100, y: 600 }, { x: 850, y: 600 }, 300);

  await tapButton('Start');
  await tapImagePoint(page, { x: 530, y: 420 });
  await tapButton('Control');
  for (const position of CONTROL_POSITIONS) await tapImagePoint(page, position);

  await tapButton('New course');
  await tapButton(/^Class set/);
  await expect(page.getByText('Equal within 1%')).toBeVisible();
  await tapButton('Add 10 courses');
  await tapButton('Lesson pack');
  const { bytes } = await catchDownload(page, () => tapButton('Share PDF'));

  expect(tapCounter.count + SYSTEM_PICKER_TAP_COUNT).toBeLessThanOrEqual(45);
  const text = (await readPdf(bytes)).pages.map((pdfPage) => pdfPage.text).join(' ');
  for (let number = 1; number <= 10; number++) expect(text).toMatch(new RegExp(`\\bA${number}\\b`));
  for (let code = 31; code <= 50; code++) expect(text).toContain(String(code));
});

test('a long generation shows progress and can be cancelled', async ({ page }) => {
  await openMap(page, buildSite({ controlCount: 100 }));
  await page.getByRole('button', { name: 'New course' }).tap();
  await page.getByRole('button', { name: /^Class set/ }).tap();
  await page.getByRole('textbox', { name: 'Controls each' }).fill('30');
  await page.getByRole('textbox', { name: 'Courses' }).fill('80');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('progressbar', { name: 'Setting the courses…' })).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).tap();
  await expect(page.getByText('Stopped')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add 80 courses' })).toBeDisabled();
});
