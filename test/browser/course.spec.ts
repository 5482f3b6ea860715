import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { catchDownload, dragFinger, expect, openMap, readPdf, test } from '@/test/support/browser';

async function openCourse(page, courseFields = {}, documentFields = {}) {
  await openMap(page, buildDocumentWithCourse(courseFields, documentFields));
  await page.getByRole('tab', { name: 'Blue' }).tap();
}

async function locateDragHandle(page, code) {
  const handle = page.getByRole('img', { name: `Drag ${code}` });
  // A trial tap waits until the sheet has stopped moving.
  await handle.tap({ trial: true });
  const { x, y, width, height } = await handle.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function exportPages(page, content) {
  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Export' }).tap();
  await page.getByRole('radio', { name: content, exact: true }).tap();
  const { bytes } = await catchDownload(page, () =>
    page.getByRole('button', { name: /^Share/ }).tap(),
  );
  return (await readPdf(bytes)).pages;
}

test('acceptance 2: dragging C to first renumbers the course and its answer card', async ({
  page,
}) => {
  await openCourse(page);
  await page.getByRole('button', { name: 'Control order' }).tap();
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

test('acceptance 5: score mode draws no legs and shows codes', async ({ page }) => {
  await openCourse(page, { layout: { showDescPanel: false } });
  await page.getByRole('button', { name: 'Course settings' }).tap();
  await page.getByRole('radio', { name: 'Score' }).tap();

  const [map] = await exportPages(page, 'Map');
  expect(map.text).toMatch(/31.*32.*33/s);
  const { paths } = await map.readGeometry();
  const longLines = paths.filter(
    ({ paint, isCurved, bounds }) => paint === 'stroke' && !isCurved && bounds.height > 20,
  );
  expect(longLines).toEqual([]);
});

test('acceptance 6: 2.0 km at intermediate level and medium difficulty takes 22 min', async ({
  page,
}) => {
  await openCourse(page, { finishId: null }, { metresPerPixel: 2, scaleDenominator: 10000 });
  await page.getByRole('button', { name: 'Course settings' }).tap();
  await page.getByRole('radio', { name: 'Intermediate' }).tap();
  await page.getByRole('radio', { name: 'Medium' }).tap();
  await page.getByRole('button', { name: 'Close' }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();

  await expect(page.getByText('3 legs · 2.0 km · 22 min')).toBeVisible();
});

test('acceptance 7: a course on an uncalibrated map shows "Calibrate map"', async ({ page }) => {
  await openCourse(page, {}, { metresPerPixel: null, scaleDenominator: null });

  await expect(page.getByRole('button', { name: 'Calibrate map' })).toBeVisible();
});
