import {
  calibrateByPoints,
  expect,
  exportPdf,
  getMapCard,
  importMap,
  openExportScreen,
  placeItems,
  tapButton,
  tapImagePoint,
  test,
} from '@/test/support/browser';

/** At 0.5 m per pixel, the three legs are 150 m, 100 m and 150 m long. */
const START = { x: 200, y: 300 };
const CONTROLS = [
  { x: 500, y: 300 },
  { x: 500, y: 500 },
];
const FINISH = { x: 800, y: 500 };

test('a course set on an imported photo prints with its card after a reload', async ({ page }) => {
  await page.goto('/');
  await importMap(page, 'Park');
  await calibrateByPoints(page, { x: 100, y: 600 }, { x: 700, y: 600 }, 300);
  await placeItems(page, 'Start', [START]);
  await placeItems(page, 'Control', CONTROLS);
  await placeItems(page, 'Finish', [FINISH]);
  await tapButton(page, 'New course');
  await tapButton(page, /^Discovery/);
  await expect(page.getByText('One course')).toBeHidden();
  for (const position of CONTROLS) await tapImagePoint(page, position);
  await tapButton(page, 'Back');
  await expect(getMapCard(page, 'Park')).toContainText('1 course');

  await page.reload();
  await getMapCard(page, 'Park').tap();
  await page.getByRole('tab', { name: 'Course 1' }).tap();
  await openExportScreen(page);
  const [map, card] = (await exportPdf(page)).pages;

  expect(map.text).toMatch(/Course 1 · 400\sm/);
  expect(card.text).toMatch(/1\s+31\s+2\s+32/);
});
