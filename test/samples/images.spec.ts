import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  expect,
  exportPdf,
  importMap,
  pickMapImage,
  readImage,
  tapButton,
  test,
} from '@/test/support/browser';
import { getSamplePath } from '@/test/support/samples';

const CELLS_PER_SIDE = 8;
const SAMPLES_PER_CELL_SIDE = 16;
/** Of 255. An upside-down sample differs by more than 12. */
const MAX_MEAN_DIFFERENCE = 5;

function listImages(directory) {
  return readdirSync(getSamplePath(directory))
    .filter((name) => /\.(jpg|png|gif)$/i.test(name))
    .map((name) => getSamplePath(directory, name));
}

/** The centres of a `side` × `side` grid over the unit square. */
function listGridPoints(side) {
  return Array.from({ length: side * side }, (_, index) => ({
    x: ((index % side) + 0.5) / side,
    y: (Math.floor(index / side) + 0.5) / side,
  }));
}

function getMean(values) {
  return values.reduce((sum, value) => sum + value) / values.length;
}

/** The mean brightness of each grid cell. `getColour` takes a point of the unit square. */
function measureCells(getColour) {
  const offsets = listGridPoints(SAMPLES_PER_CELL_SIDE);
  return listGridPoints(CELLS_PER_SIDE).map((cell) =>
    getMean(
      offsets.flatMap(({ x, y }) =>
        getColour({
          x: cell.x + (x - 0.5) / CELLS_PER_SIDE,
          y: cell.y + (y - 0.5) / CELLS_PER_SIDE,
        }),
      ),
    ),
  );
}

async function printMasterMap(page) {
  await tapButton(page, 'Park');
  await tapButton(page, /^Export/);
  const { pages } = await exportPdf(page);
  return pages;
}

// Every EXIF sample shows the same picture once its orientation tag is applied.
const SAMPLES = [
  ...listImages('images').map((file) => ({ file, uprightFile: file })),
  ...listImages('exif').map((file) => ({
    file,
    uprightFile: getSamplePath('exif', 'Landscape_1.jpg'),
  })),
];

for (const { file, uprightFile } of SAMPLES) {
  test(`${path.basename(file)} imports upright and prints`, async ({ page }) => {
    await page.goto('/');
    await importMap(page, 'Park', file);
    await tapButton(page, 'Skip');
    const pdfPages = await printMasterMap(page);
    expect(pdfPages).toHaveLength(1);

    const upright = await readImage(readFileSync(uprightFile));
    const { width, height } = upright;
    const [printedImage] = (await pdfPages[0].readGeometry()).images;
    expect(printedImage).toMatchObject({ width, height });

    const raster = await pdfPages[0].renderRaster(3);
    const convertToPixels = ({ x, y }) => ({ x: x * width, y: y * height });
    const expected = measureCells((point) => upright.getColour(convertToPixels(point)));
    const actual = measureCells((point) =>
      raster.getColour(printedImage.locatePixel(convertToPixels(point))),
    );
    const differences = actual.map((brightness, index) => Math.abs(brightness - expected[index]));
    expect(getMean(differences)).toBeLessThan(MAX_MEAN_DIFFERENCE);
  });
}

test('a world file is refused as not an image', async ({ page }) => {
  await page.goto('/');
  await pickMapImage(page, getSamplePath('images', 'pwllddu.jgw'));
  await expect(page.getByText('It is not an image')).toBeVisible();
});
