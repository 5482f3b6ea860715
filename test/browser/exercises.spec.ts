import { getConsecutivePairs } from '@/core/collections';
import { interpolatePoint } from '@/core/geometry/point';
import {
  connectTouchscreen,
  dragFinger,
  expect,
  exportPdf,
  locateImagePoint,
  openBlueCourse,
  openExportScreen,
  tapButton,
  test,
} from '@/test/support/browser';

const EXERCISE_NAMES = [
  'Corridor',
  'Windows',
  'Blind circles',
  'Memory cards',
  'Line orienteering',
  'Puzzle',
];

async function openExerciseScreen(page) {
  await tapButton(page, 'Blue');
  await tapButton(page, /^Exercise/);
}

function getPreview(page) {
  return page.getByRole('img', { name: 'Page preview' });
}

async function readPreviewPaths(page) {
  const paths = getPreview(page).locator('path');
  await paths.first().waitFor({ state: 'attached' });
  return paths.evaluateAll((elements) => elements.map((element) => element.getAttribute('d')));
}

for (const name of EXERCISE_NAMES) {
  test(`${name} takes three taps and follows a moved control`, async ({ page, tapCounter }) => {
    await openBlueCourse(page);
    await tapCounter.resetCount();
    await openExerciseScreen(page);
    const plainPaths = await readPreviewPaths(page);
    await page.getByRole('radio', { name }).tap();
    await expect.poll(() => readPreviewPaths(page)).not.toEqual(plainPaths);
    expect(await tapCounter.getCount()).toBe(3);
    const exercisePaths = await readPreviewPaths(page);

    await tapButton(page, 'Back');
    await dragFinger(
      page,
      await locateImagePoint(page, { x: 400, y: 600 }),
      await locateImagePoint(page, { x: 700, y: 500 }),
    );
    await openExerciseScreen(page);
    await expect(page.getByRole('radio', { name })).toBeChecked();
    expect(await readPreviewPaths(page)).not.toEqual(exercisePaths);
  });
}

test('a 20 m corridor is 4 mm wide in a 1:5000 PDF and has no hole at a crossing', async ({
  page,
}) => {
  // S–B and A–C cross at (250, 400). B–A runs due north at x = 400.
  await openBlueCourse(page, {
    controlIds: ['B', 'A', 'C'],
    exercise: { kind: 'corridor', widthMetres: 20 },
  });
  await openExerciseScreen(page);
  await openExportScreen(page);
  const { pages } = await exportPdf(page);

  const [mapPage] = pages;
  const [image] = (await mapPage.readGeometry()).images;
  const raster = await mapPage.renderRaster(20);
  const showsMap = (point) => {
    const [red, green] = raster.getColour(point);
    return green - red > 15;
  };
  const { x, y } = image.locatePixel({ x: 400, y: 450 });
  expect([-2.1, -1.9, 1.9, 2.1].map((offset) => showsMap({ x: x + offset, y }))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(showsMap(image.locatePixel({ x: 256, y: 400 }))).toBe(true);
});

test('a route drawn by finger sets the length', async ({ page }) => {
  await openBlueCourse(page, { exercise: { kind: 'line', drawnLegs: [] } });
  await openExerciseScreen(page);
  await tapButton(page, /^Draw the route/);
  await expect(page.getByText('Length: 1.2 km')).toBeVisible();

  // The detour replaces the 400 m leg A–B with 500 + 300 m.
  const locatePreviewPoint = (x, y) => locateImagePoint(page, { x, y }, getPreview(page));
  const corners = [
    await locatePreviewPoint(400, 200),
    await locatePreviewPoint(700, 600),
    await locatePreviewPoint(400, 600),
  ];
  const touchscreen = await connectTouchscreen(page);
  await touchscreen.pressFingers([corners[0]]);
  for (const [from, to] of getConsecutivePairs(corners)) {
    for (let step = 1; step <= 8; step++) {
      await touchscreen.moveFingers([interpolatePoint(from, to, step / 8)]);
    }
  }
  await touchscreen.liftFingers();

  await expect(page.getByText('Length: 1.6 km')).toBeVisible();
});
