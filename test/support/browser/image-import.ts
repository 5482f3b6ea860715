import { expect } from '@playwright/test';

import { tapImagePoint } from '@/dev/automation/canvas';

import { chooseFile, tapButton } from './app';
import { createMapImage } from './images';

/** A generated JPEG for a file chooser. See `createMapImage` for `marks`. */
export function createImageFile({ width = 1000, height = 800 } = {}, marks = []) {
  const buffer = createMapImage({ imageWidth: width, imageHeight: height }, marks);
  return { name: 'map.jpg', mimeType: 'image/jpeg', buffer };
}

export function getCalibrationCanvas(page) {
  return page.getByRole('img', { name: 'Map to calibrate' });
}

/** From Home to the crop step. */
export function pickMapImage(page, file = createImageFile()) {
  return chooseFile(page, file, () => tapButton(page, 'New map'));
}

/** From the crop step to Calibration. */
export async function nameMap(page, name) {
  await enterText(page, 'Map name', name);
  await tapButton(page, 'Continue');
  await expect(getCalibrationCanvas(page)).toBeVisible();
}

/** From Home to Calibration. */
export async function importMap(page, name, file = createImageFile()) {
  await pickMapImage(page, file);
  await nameMap(page, name);
}

/** From Calibration to the Editor. `from` and `to` are image pixels. */
export async function calibrateByPoints(page, from, to, distanceMetres) {
  await tapImagePoint(page, from, getCalibrationCanvas(page));
  await tapImagePoint(page, to, getCalibrationCanvas(page));
  await enterText(page, 'Real distance from A to B', distanceMetres);
  await saveCalibration(page);
}

/** From Calibration to the Editor. The result is exact, since no tap position enters it. */
export async function calibrateByScale(page, scale, printedWidthMm) {
  await page.getByRole('radio', { name: 'Known scale' }).tap();
  await enterText(page, 'Map scale', scale);
  await enterText(page, 'Width of this picture on paper', printedWidthMm);
  await saveCalibration(page);
}

/** Taps the field first, so that it counts as one tap. */
async function enterText(page, fieldName, value) {
  const field = page.getByRole('textbox', { name: fieldName });
  await field.tap();
  await field.fill(String(value));
}

async function saveCalibration(page) {
  await tapButton(page, 'Save');
  await expect(getCalibrationCanvas(page)).toBeHidden();
}
