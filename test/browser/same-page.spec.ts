import { getPrintFrame } from '@/core/page/print-frame';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import {
  createMapImage,
  expect,
  exportPdf,
  locateImagePoint,
  openExportScreen,
  openFirstCourse,
  readImage,
  shareFile,
  tapButton,
  test,
} from '@/test/support/browser';
import { buildOverlay } from '@/test/fixtures/overlays';

/** Two pixels per millimetre of landscape A4. */
const COMPARISON_SIZE = { width: 594, height: 420 };
/** Also admits the editor's translucent masks. */
const CHANNEL_TOLERANCE = 35;
/** A thin course line with its white edge changes the hue much more than the brightness. */
const PURPLE_TOLERANCE = 20;
const MAX_MISMATCH_RATIO = 0.02;

const WINDOW_FIELDS = { courseId: 'Blue', maskInvert: true };
const OVERLAYS = [
  buildOverlay(
    'box',
    'mask',
    'rectangle',
    [
      [50, 100],
      [500, 300],
    ],
    WINDOW_FIELDS,
  ),
  buildOverlay(
    'oval',
    'mask',
    'ellipse',
    [
      [250, 250],
      [520, 700],
    ],
    WINDOW_FIELDS,
  ),
  buildOverlay('note', 'text', 'point', [[600, 700]], { text: 'Mind the road', fontPt: 20 }),
  buildOverlay('piece', 'puzzle', 'point', [[0, 0]], {
    puzzle: {
      src: { x: 300, y: 120, width: 180, height: 140 },
      dest: { x: 750, y: 420 },
      rotation: 30,
      mirrorH: true,
      mirrorV: false,
      zoom: 1.5,
      hideSource: false,
    },
  }),
];
/** Asymmetric, so that a wrong mirror or rotation moves them. */
const MARKS = [
  { x: 330, y: 150, radius: 22, colour: '#FF0000' },
  { x: 450, y: 150, radius: 22, colour: '#0000FF' },
];

/** The mean of 3 × 3 pixels hardly depends on how a renderer spreads a thin line over them. */
function getLocalMean({ data, width }, index) {
  let sum = 0;
  for (const dy of [-1, 0, 1]) {
    for (const dx of [-1, 0, 1]) sum += data[index + 4 * (dy * width + dx)] ?? 255;
  }
  return sum / 9;
}

/** Differing pixels as a fraction of the dark pixels of `expected`. */
function getMismatchRatio(expected, actual) {
  const isDifferent = (channels) => {
    const differences = channels.map(
      (index) => getLocalMean(expected, index) - getLocalMean(actual, index),
    );
    const [red, green, blue] = differences;
    return (
      differences.some((difference) => Math.abs(difference) > CHANNEL_TOLERANCE) ||
      Math.abs((red + blue) / 2 - green) > PURPLE_TOLERANCE
    );
  };
  let darkCount = 0;
  let mismatchCount = 0;
  for (let offset = 0; offset < expected.data.length; offset += 4) {
    const channels = [offset, offset + 1, offset + 2];
    if (channels.some((index) => expected.data[index] < 150)) darkCount++;
    if (isDifferent(channels)) mismatchCount++;
  }
  return mismatchCount / darkCount;
}

// Large enough that the editor does not thicken any stroke.
test.use({ viewport: { width: 1800, height: 1200 }, deviceScaleFactor: 1 });

test('editor, PNG and PDF show the same page', async ({ page }) => {
  const document = buildDocumentWithCourse({}, { overlays: OVERLAYS, titleText: 'Spring Cup' });
  await openFirstCourse(page, document, createMapImage(document, MARKS));
  await openExportScreen(page);
  await page.getByRole('radio', { name: 'Map', exact: true }).tap();
  const [pdfPage] = (await exportPdf(page)).pages;
  const pdf = await readImage((await pdfPage.renderRaster(12)).encodePng(), COMPARISON_SIZE);

  await page.getByRole('radio', { name: 'PNG' }).tap();
  const png = await readImage((await shareFile(page, 'PNG')).bytes, COMPARISON_SIZE);
  expect(getMismatchRatio(pdf, png)).toBeLessThan(MAX_MISMATCH_RATIO);

  await tapButton(page, 'Back');
  const { x, y, width, height } = getPrintFrame(document, 'Blue').imageRect;
  const compareEditor = async () => {
    const topLeft = await locateImagePoint(page, { x, y });
    const bottomRight = await locateImagePoint(page, { x: x + width, y: y + height });
    const clip = {
      ...topLeft,
      width: bottomRight.x - topLeft.x,
      height: bottomRight.y - topLeft.y,
    };
    return getMismatchRatio(pdf, await readImage(await page.screenshot({ clip }), COMPARISON_SIZE));
  };
  await expect.poll(compareEditor).toBeLessThan(MAX_MISMATCH_RATIO);
});
