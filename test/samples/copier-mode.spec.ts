import { readFile } from 'node:fs/promises';

import { getPolarPoint } from '@/core/geometry/point';
import { sumNumbers } from '@/core/numbers';
import { expect, exportPdf, openExportScreen, openFirstCourse, test } from '@/test/support/browser';
import { buildDocumentFromPositions, buildPage } from '@/test/support/map-page';
import { getSamplePath } from '@/test/support/samples';

/** In dark trees, in shadow, on asphalt and on sunlit grass. */
const POSITIONS = [
  [500, 600],
  [1150, 1700],
  [2000, 750],
  [2700, 1600],
  [3300, 1100],
];
const SAMPLE_FRACTIONS = Array.from({ length: 24 }, (_, index) => (index + 0.5) / 24);

function sampleRing(centre, radius) {
  return SAMPLE_FRACTIONS.map((fraction) => getPolarPoint(centre, 2 * Math.PI * fraction, radius));
}

function sampleRect({ x, y, width, height }) {
  return SAMPLE_FRACTIONS.flatMap((row) =>
    SAMPLE_FRACTIONS.map((column) => ({ x: x + column * width, y: y + row * height })),
  );
}

test('copier mode keeps circles and numbers distinct on a drone photo in pure black and white', async ({
  page,
}) => {
  const document = buildDocumentFromPositions(
    POSITIONS,
    { mode: 'score' },
    { imageWidth: 4000, imageHeight: 2250, metresPerPixel: 0.07, scaleDenominator: 1000 },
  );
  const photo = await readFile(getSamplePath('images/brighton-drone.JPG'));
  await openFirstCourse(page, document, photo);
  await openExportScreen(page);
  await page.getByRole('switch', { name: /^Copier mode/ }).tap();
  const { pages } = await exportPdf(page);

  const raster = await pages[0].renderRaster(12);
  const getBlackFraction = (points) =>
    points.filter((point) => sumNumbers(raster.getColour(point)) / 3 < 128).length / points.length;
  const { controls, numbers } = buildPage(document, { copierMode: true }).regions;
  for (const { centre } of controls) {
    expect([2.45, 3, 3.55].map((radius) => getBlackFraction(sampleRing(centre, radius)))).toEqual([
      0, 1, 0,
    ]);
  }
  for (const { bounds } of numbers) {
    // The digits alone cover about a third of their bounds.
    expect(getBlackFraction(sampleRect(bounds))).toBeGreaterThan(0.2);
    expect(getBlackFraction(sampleRect(bounds))).toBeLessThan(0.4);
  }
});
