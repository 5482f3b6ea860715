import { getDistance } from '@/core/geometry/point';
import { hashCourses } from '@/core/reprint/page-hash';
import { buildLessonDocument } from '@/test/fixtures/lessons';
import {
  createMapImage,
  dragFinger,
  expect,
  exportPdf,
  locateImagePoint,
  openExportScreen,
  openMap,
  readPdf,
  shareFile,
  tapButton,
  test,
} from '@/test/support/browser';
import { runToCompletion } from '@/test/support/printed-pages';

async function openCourseOfSet(page, document) {
  await openMap(page, document);
  await page.getByRole('tab', { name: /^Year 5/ }).tap();
}

async function openLessonPack(page) {
  await openExportScreen(page);
  await tapButton(page, /^Lesson pack/);
  await expect(page.getByRole('heading', { name: 'Lesson pack' })).toBeVisible();
}

test('a 30-page pack of the active set takes 3 taps and stores the image once', async ({
  page,
  tapCounter,
}) => {
  const document = buildLessonDocument({ courseCount: 22 });
  await openCourseOfSet(page, document);
  await tapCounter.resetCount();
  await openLessonPack(page);
  const { bytes } = await shareFile(page);
  const { pages, storedImageCount } = await readPdf(bytes);

  expect(await tapCounter.getCount()).toBe(3);
  expect(pages.length).toBeGreaterThanOrEqual(30);
  expect(pages.filter(({ text }) => text === '')).toEqual([]);
  expect(storedImageCount).toBe(1);
  expect(bytes.length).toBeLessThan(createMapImage(document).length + 1e6);
});

for (const mapsPerSheet of [2, 4]) {
  test(`the scale holds with ${mapsPerSheet} maps per sheet`, async ({ page }) => {
    // Adjacent corners of a hexagon with a radius of 100 m are 100 m apart.
    const document = buildLessonDocument({ controlCount: 6, controlsPerCourse: 2 });
    await openCourseOfSet(page, document);
    await openLessonPack(page);
    await page.getByRole('radio', { name: String(mapsPerSheet) }).tap();
    const [sheet] = (await exportPdf(page)).pages;
    const { circles, images } = await sheet.readGeometry();
    const centres = circles
      .filter(({ colour }) => colour === '#A0289C')
      .map(({ centre }) => centre);

    expect(images).toHaveLength(mapsPerSheet);
    images.forEach((image, index) => {
      const [first, second] = centres.slice(2 * index);
      const firstControl = document.controls.find(({ id }) => id === `C${index}`);
      expect(Math.abs(getDistance(first, second) - 20)).toBeLessThan(0.1);
      expect(getDistance(image.locatePixel(firstControl), first)).toBeLessThan(0.1);
    });
  });
}

test('moving a post and reprinting its courses takes at most 12 taps', async ({
  page,
  tapCounter,
}) => {
  const document = buildLessonDocument({
    radiusMetres: 300,
    courseFields: { setId: null },
    documentFields: { courseSets: [] },
  });
  const exportedPageHashes = runToCompletion(hashCourses(document, document.courses));
  await openMap(page, { ...document, exportedPageHashes });

  const post = document.controls.find(({ id }) => id === 'C1');
  const from = await locateImagePoint(page, post);
  await dragFinger(page, from, { x: from.x + 25, y: from.y + 25 });
  await expect(page.getByRole('tab', { name: /reprint/ })).toHaveText([/Course 1/, /Course 2/]);

  await tapButton(page, 'Park');
  await tapButton(page, /^Reprint/);
  const { pages } = await exportPdf(page);

  expect(pages.map(({ text }) => text.match(/Course \d/)[0])).toEqual([
    'Course 1',
    'Course 1',
    'Course 2',
    'Course 2',
  ]);
  expect(await tapCounter.getCount()).toBeLessThanOrEqual(12);
  await expect(page.getByText('Everything is up to date')).toBeVisible();
});
