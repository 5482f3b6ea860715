import { getRectCentre } from '@/core/geometry/rect';
import {
  dragFinger,
  expect,
  exportPdf,
  getButton,
  openBlueCourse,
  openExportScreen,
  openFirstCourse,
  pollSavedMap,
  tapButton,
  test,
} from '@/test/support/browser';
import { buildDocumentFromPositions } from '@/test/support/map-page';

async function locateDragHandle(page, code) {
  const handle = page.getByRole('img', { name: `Drag ${code}` });
  // A trial tap waits until the sheet has stopped moving.
  await handle.tap({ trial: true });
  return getRectCentre(await handle.boundingBox());
}

async function exportPages(page, content) {
  await tapButton(page, 'Close');
  await openExportScreen(page);
  await page.getByRole('radio', { name: content, exact: true }).tap();
  const { pages } = await exportPdf(page);
  return pages;
}

test('acceptance check 2: dragging C to first renumbers the course and its answer card', async ({
  page,
}) => {
  await openBlueCourse(page);
  await tapButton(page, 'Control order');
  const firstRow = await locateDragHandle(page, 31);
  await dragFinger(
    page,
    await locateDragHandle(page, 33),
    { x: firstRow.x, y: firstRow.y - 10 },
    {
      holdMs: 200,
      stepCount: 20,
    },
  );

  for (const name of [/^1, 33/, /^2, 31/, /^3, 32/]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  const [card] = await exportPages(page, 'Card');
  expect(card.text).toMatch(/1\s+33\s+2\s+31\s+3\s+32/);
});

test('a row held at the end of the control order scrolls the list', async ({ page }) => {
  const positions = Array.from({ length: 16 }, (_, index) => [100 + 50 * index, 300]);
  await openFirstCourse(page, buildDocumentFromPositions(positions));
  await tapButton(page, 'Control order');
  const firstRow = await locateDragHandle(page, 31);
  const actions = await page.getByRole('button', { name: 'Add from list' }).boundingBox();

  await dragFinger(
    page,
    firstRow,
    { x: firstRow.x, y: actions.y - 10 },
    {
      holdMs: 400,
      beforeLift: () => expect(page.getByRole('img', { name: 'Drag 46' })).toBeInViewport(),
    },
  );

  await pollSavedMap(page, ({ courses }) => courses[0].controlIds.indexOf('c0')).toBeGreaterThan(
    11,
  );
});

test('acceptance check 5: score mode draws no legs and shows codes', async ({ page }) => {
  await openBlueCourse(page, { layout: { showDescPanel: false } });
  await tapButton(page, 'Course settings');
  await page.getByRole('radio', { name: 'Score' }).tap();

  const [map] = await exportPages(page, 'Map');
  expect(map.text).toMatch(/31.*32.*33/s);
  const { paths } = await map.readGeometry();
  const longLines = paths.filter(
    ({ paint, isCurved, bounds }) => paint === 'stroke' && !isCurved && bounds.height > 20,
  );
  expect(longLines).toEqual([]);
});

test('acceptance check 6: 2.0 km at intermediate level and medium difficulty takes 22 min', async ({
  page,
}) => {
  await openBlueCourse(page, { finishId: null }, { metresPerPixel: 2, scaleDenominator: 10000 });
  await tapButton(page, 'Course settings');
  await page.getByRole('radio', { name: 'Intermediate' }).tap();
  await page.getByRole('radio', { name: 'Medium' }).tap();
  await tapButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();

  await expect(page.getByText('3 legs · 2.0 km · 22 min')).toBeVisible();
});

test('acceptance check 7: a course on an uncalibrated map shows "Calibrate map"', async ({
  page,
}) => {
  await openBlueCourse(page, {}, { metresPerPixel: null, scaleDenominator: null });

  await expect(getButton(page, 'Calibrate map')).toBeVisible();
});
