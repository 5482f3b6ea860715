import { buildSite } from '@/test/fixtures/sites';
import {
  calibrateByPoints,
  expect,
  exportPdf,
  getButton,
  importMap,
  openMap,
  placeItems,
  SYSTEM_PICKER_TAP_COUNT,
  tapButton,
  test,
} from '@/test/support/browser';

/** A staggered 5 × 4 grid on the 1000 × 800 image. */
const CONTROL_POSITIONS = Array.from({ length: 20 }, (_, index) => ({
  x: 110 + (index % 5) * 160 + (index % 3) * 15,
  y: 150 + Math.floor(index / 5) * 170 + (index % 2) * 30,
}));

test('a teacher gets from an empty app to a ten-course lesson pack in at most 45 taps', async ({
  page,
  tapCounter,
}) => {
  await page.goto('/');
  await importMap(page, 'School');
  await calibrateByPoints(page, { x: 100, y: 600 }, { x: 850, y: 600 }, 300);

  await placeItems(page, 'Start', [{ x: 530, y: 420 }]);
  await placeItems(page, 'Control', CONTROL_POSITIONS);

  await tapButton(page, 'New course');
  await tapButton(page, /^Class set/);
  await expect(page.getByText('Equal within 1%')).toBeVisible();
  await tapButton(page, 'Add 10 courses');
  await tapButton(page, 'Lesson pack');
  const { pages } = await exportPdf(page);

  expect((await tapCounter.getCount()) + SYSTEM_PICKER_TAP_COUNT).toBeLessThanOrEqual(45);
  const text = pages.map((pdfPage) => pdfPage.text).join(' ');
  for (let number = 1; number <= 10; number++) expect(text).toMatch(new RegExp(`\\bA${number}\\b`));
  for (let code = 31; code <= 50; code++) expect(text).toContain(String(code));
});

test('a long generation shows progress and can be cancelled', async ({ page }) => {
  await openMap(page, buildSite({ controlCount: 100 }));
  await tapButton(page, 'New course');
  await tapButton(page, /^Class set/);
  await page.getByRole('textbox', { name: 'Controls each' }).fill('30');
  await page.getByRole('textbox', { name: 'Courses' }).fill('80');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('progressbar', { name: 'Setting the courses…' })).toBeVisible();
  await tapButton(page, 'Cancel');
  await expect(page.getByText('Stopped')).toBeVisible();
  await expect(getButton(page, 'Add 80 courses')).toBeDisabled();
});
