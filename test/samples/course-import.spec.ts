import { readFileSync } from 'node:fs';

import { getDistance } from '@/core/geometry/point';
import {
  expect,
  exportPdf,
  getPlacementPreview,
  openCourseFile,
  openExportScreen,
  tapButton,
  test,
} from '@/test/support/browser';
import { getSamplePath } from '@/test/support/samples';

const PIXELS_PER_MM = 150 / 25.4;
const IMAGE_HEIGHT = 1091;

test('the pwllddu pair imports with no matching step and prints its circles in place', async ({
  page,
}) => {
  const xmlPath = getSamplePath('iof3/purplepen3-pwllddu.xml');
  await openCourseFile(page, xmlPath, getSamplePath('images/pwllddu.jpg'));
  await expect(getPlacementPreview(page)).toBeVisible();
  const scaleField = page.getByRole('textbox', { name: 'Map scale' });
  await expect(scaleField).toHaveValue('15000');
  await scaleField.fill('10000');
  await tapButton(page, 'Create map');

  await page.getByRole('tab', { name: '1', exact: true }).tap();
  await expect(page.getByText('6 legs · 2.18 km')).toBeVisible();
  await openExportScreen(page);
  const { pages } = await exportPdf(page);
  const { circles, images } = await pages[0].readGeometry();

  const xml = readFileSync(xmlPath, 'utf8');
  for (const code of [101, 102, 103, 104, 105]) {
    const [, x, y] = new RegExp(`<Id>${code}</Id>\\s*<MapPosition x="(.+?)" y="(.+?)"`)
      .exec(xml)
      .map(Number);
    const expected = images[0].locatePixel({
      x: x * PIXELS_PER_MM,
      y: IMAGE_HEIGHT - y * PIXELS_PER_MM,
    });
    expect(Math.min(...circles.map(({ centre }) => getDistance(centre, expected)))).toBeLessThan(
      0.1,
    );
  }
});
