import { getDistance } from '@/core/geometry/point';
import {
  buildControl,
  buildCourse,
  buildDocument,
  buildDocumentWithCourse,
} from '@/test/fixtures/documents';
import { buildOverlay } from '@/test/fixtures/overlays';
import {
  createMapImage,
  expect,
  exportPdf,
  openExportScreen,
  openFirstCourse,
  readImage,
  readPdf,
  shareFile,
  tapButton,
  test,
} from '@/test/support/browser';

const PAPER_SIZES_MM = { A4P: [210, 297], A4L: [297, 210], A3P: [297, 420], A3L: [420, 297] };

const isRed = ([red, green, blue]) => red > 200 && green < 90 && blue < 90;

for (const [paper, [widthMm, heightMm]] of Object.entries(PAPER_SIZES_MM)) {
  test(`acceptance check 9: 100 m at 1:5000 is 20 mm in the PDF on ${paper}`, async ({ page }) => {
    const controls = [
      buildControl('A', 1700, 1300, { code: 31 }),
      buildControl('B', 1820, 1460, { code: 32 }),
    ];
    const document = buildDocument({
      paper,
      controls,
      imageWidth: 2000,
      imageHeight: 1600,
      metresPerPixel: 0.5,
      courses: [buildCourse('Blue', ['A', 'B'])],
    });
    const mark = { x: 1820, y: 1460, radius: 8 };
    await openFirstCourse(page, document, createMapImage(document, [mark]));
    await openExportScreen(page);
    const { pages } = await exportPdf(page);

    expect(pages.map(({ text }) => text)).toEqual([
      expect.stringContaining('1:5000'),
      expect.stringContaining('Punch'),
    ]);
    for (const pdfPage of pages) {
      expect(Math.abs(pdfPage.widthMm - widthMm)).toBeLessThan(0.4);
      expect(Math.abs(pdfPage.heightMm - heightMm)).toBeLessThan(0.4);
    }
    const { circles } = await pages[0].readGeometry();
    const [first, second] = circles
      .filter(({ colour }) => colour === '#A0289C')
      .map(({ centre }) => centre)
      .sort((a, b) => a.x - b.x);
    expect(Math.abs(getDistance(first, second) - 20)).toBeLessThan(0.1);
    const markCentre = (await pages[0].renderRaster()).findCentroid(isRed);
    expect(getDistance(markCentre, second)).toBeLessThan(0.2);
  });
}

test('acceptance check 8: a PNG shows the map only inside a window', async ({ page }) => {
  const corners = [
    [500, 300],
    [700, 450],
  ];
  const windowMask = buildOverlay('window', 'mask', 'rectangle', corners, { maskInvert: true });
  await openFirstCourse(page, buildDocumentWithCourse({}, { overlays: [windowMask] }));
  await openExportScreen(page);
  await page.getByRole('radio', { name: 'Map', exact: true }).tap();
  await page.getByRole('radio', { name: 'PNG' }).tap();
  const { width, height, data } = await readImage((await shareFile(page, 'PNG')).bytes);

  // The 200 × 160 mm image is centred on landscape A4.
  const expectedBounds = { left: 148.5, top: 85, right: 188.5, bottom: 115 };
  const pixelsPerMm = width / 297;
  const bounds = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  let mapPixelCount = 0;
  for (let index = 0; index < width * height; index++) {
    const isMapGreen = data[4 * index + 1] - data[4 * index + 2] > 10;
    if (!isMapGreen) continue;
    const x = (index % width) / pixelsPerMm;
    const y = Math.floor(index / width) / pixelsPerMm;
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
    mapPixelCount++;
  }
  expect(pixelsPerMm * 25.4).toBeGreaterThanOrEqual(200);
  for (const edge in bounds) expect(bounds[edge], edge).toBeCloseTo(expectedBounds[edge], 0);
  expect(mapPixelCount / pixelsPerMm ** 2 / (40 * 30)).toBeGreaterThan(0.98);
});

test('acceptance check 12: help on Export shows export tips', async ({ page }) => {
  await openFirstCourse(page, buildDocumentWithCourse());
  await openExportScreen(page);
  await expect(page.getByRole('heading', { name: 'Export' })).toBeVisible();
  await tapButton(page, 'Help');
  await expect(page.getByRole('dialog', { name: 'Export tips' })).toContainText('true scale');
});

test('a title with markup characters prints as typed and gives a usable file name', async ({
  page,
}) => {
  const titleText = 'Forêt <5e> & "Ł"/2';
  await openFirstCourse(page, buildDocumentWithCourse({}, { titleText }));
  await openExportScreen(page);
  const { name, bytes } = await shareFile(page);

  expect(name).toBe('Forêt 5e & Ł 2 - Blue.pdf');
  for (const { text } of (await readPdf(bytes)).pages) expect(text).toContain(titleText);
});
