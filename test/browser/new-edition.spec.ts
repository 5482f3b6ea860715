import {
  composeMatrices,
  createRotation,
  createScaling,
  createTranslation,
  transformPoint,
} from '@/core/geometry/matrix';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import {
  chooseFile,
  createImageFile,
  expect,
  getCanvas,
  openMap,
  openMapWithoutImage,
  SYSTEM_PICKER_TAP_COUNT,
  tapButton,
  tapImagePoint,
  test,
} from '@/test/support/browser';

const DOCUMENT = buildDocumentWithCourse();
const NEW_IMAGE_SIZE = { width: 2000, height: 1800 };
const OLD_TO_NEW = composeMatrices(
  createRotation(20),
  createScaling(1.5),
  createTranslation(480, 60),
);

async function pickNewImage(page) {
  await tapButton(page, 'Replace image');
  await chooseFile(page, createImageFile(NEW_IMAGE_SIZE), () => tapButton(page, 'Choose a photo'));
}

function tapOnNewImage(page, oldPoint) {
  const canvas = page.getByRole('img', { name: /New image|Map image/ });
  return tapImagePoint(page, transformPoint(OLD_TO_NEW, oldPoint), canvas);
}

async function finishWizard(page) {
  await tapButton(page, 'Next');
  await expect(page.getByText('Turned by 20°')).toBeVisible();
  await tapButton(page, 'Replace image');
  await expect(getCanvas(page).locator('img')).toHaveJSProperty(
    'naturalWidth',
    NEW_IMAGE_SIZE.width,
  );
}

async function expectControlOnNewImage(page, code) {
  const control = DOCUMENT.controls.find((candidate) => candidate.code === code);
  await tapImagePoint(page, transformPoint(OLD_TO_NEW, control));
  await expect(page.getByRole('dialog', { name: `Control ${code}` })).toBeVisible();
}

test('a new edition takes at most 12 taps from Home', async ({ page, tapCounter }) => {
  await openMap(page, DOCUMENT);
  await tapButton(page, 'Park');
  await pickNewImage(page);
  for (const landmark of [
    { x: 100, y: 700 },
    { x: 900, y: 100 },
  ]) {
    await tapImagePoint(page, landmark, page.getByRole('img', { name: 'Current image' }));
    await tapOnNewImage(page, landmark);
  }
  await finishWizard(page);

  expect((await tapCounter.getCount()) + SYSTEM_PICKER_TAP_COUNT).toBeLessThanOrEqual(12);
  await expectControlOnNewImage(page, 32);
});

test('a missing image is replaced by matching two controls', async ({ page }) => {
  await openMapWithoutImage(page, DOCUMENT);
  await pickNewImage(page);

  await expect(page.getByText('tap where 32 is')).toBeVisible();
  await tapOnNewImage(page, { x: 400, y: 600 });
  await expect(page.getByText('tap where Start is')).toBeVisible();
  await tapOnNewImage(page, { x: 100, y: 200 });
  await finishWizard(page);

  await expectControlOnNewImage(page, 33);
});
