import {
  calibrateByPoints,
  calibrateByScale,
  createImageFile,
  dragFinger,
  expect,
  getButton,
  getCalibrationCanvas,
  getCanvas,
  getMapCard,
  importMap,
  locateImagePoint,
  nameMap,
  pickMapImage,
  readImage,
  tapButton,
  tapImagePoint,
  test,
} from '@/test/support/browser';

test('acceptance check 1: a first import is calibrated and then listed on Home', async ({
  page,
  tapCounter,
}) => {
  await page.goto('/');
  await importMap(page, 'Park');
  await expect(page.getByRole('heading', { name: 'Calibration' })).toBeVisible();
  await calibrateByPoints(page, { x: 100, y: 600 }, { x: 700, y: 600 }, 300);

  await expect(getCanvas(page)).toBeVisible();
  // The tap in the system's picker makes one more.
  expect(await tapCounter.getCount()).toBe(7);
  await tapButton(page, 'Back');
  await expect(getMapCard(page, 'Park')).toBeVisible();
});

test('acceptance check 10: a refused photo permission offers Open Settings', async ({ page }) => {
  await page.goto('/?photosDenied');
  await tapButton(page, 'Import an image');

  const dialog = page.getByRole('dialog', { name: 'No access to your photos' });
  await expect(dialog.getByText('Access to the photo library was refused')).toBeVisible();
  await expect(dialog.getByRole('button', { name: 'Open Settings' })).toBeInViewport();
});

test('the stored image is the rotated part inside the dragged crop frame', async ({ page }) => {
  await page.goto('/');
  // A quarter turn clockwise brings this bottom-left mark to the top left.
  await pickMapImage(
    page,
    createImageFile({ width: 800, height: 800 }, [{ x: 200, y: 600, radius: 40 }]),
  );
  await tapButton(page, 'Turn');
  const { x, y, width, height } = await page
    .getByRole('img', { name: 'crop frame' })
    .locator('img')
    .boundingBox();
  await dragFinger(page, { x: x + width, y: y + height }, { x: x + width / 2, y: y + height / 2 });
  await nameMap(page, 'Park');

  const storedImage = getCalibrationCanvas(page).locator('img');
  await expect(storedImage).toHaveJSProperty('naturalWidth', 400);
  const raster = await readImage(await storedImage.screenshot());
  const [red, green] = raster.getColour({ x: raster.width / 2, y: raster.height / 2 });
  expect(red - green).toBeGreaterThan(200);
});

test('dragging a calibration point changes the ground size', async ({ page }) => {
  await page.goto('/');
  await importMap(page, 'Park');
  const canvas = getCalibrationCanvas(page);
  await tapImagePoint(page, { x: 100, y: 600 }, canvas);
  await tapImagePoint(page, { x: 350, y: 600 }, canvas);
  await page.getByRole('textbox', { name: 'Real distance' }).fill('12,5');
  await expect(page.getByText('50 m × 40 m on the ground')).toBeVisible();

  const from = await locateImagePoint(page, { x: 350, y: 600 }, canvas);
  await dragFinger(page, from, await locateImagePoint(page, { x: 600, y: 600 }, canvas));
  await expect(page.getByText('25 m × 20 m on the ground')).toBeVisible();
});

test('a calibration by scale is shown again from the map menu', async ({ page }) => {
  await page.goto('/');
  await importMap(page, 'Park');
  await calibrateByScale(page, '1:4000', 200);
  await tapButton(page, 'Park');
  await tapButton(page, 'Calibrate');

  await expect(page.getByText('0.8 m per pixel')).toBeVisible();
});

test('sheets open and close when the system asks for reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  await tapButton(page, 'Menu');
  await expect(getButton(page, 'About')).toBeInViewport();
  await tapButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
});
