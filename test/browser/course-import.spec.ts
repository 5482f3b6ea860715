import { IOF2_XML } from '@/test/fixtures/course-files';
import {
  createImageFile,
  expect,
  openCourseFile,
  tapButton,
  tapImagePoint,
  test,
} from '@/test/support/browser';

test('a file with no extent becomes a new map after two controls are matched', async ({ page }) => {
  const courseFile = { name: 'CLUB.XML', mimeType: 'text/xml', buffer: Buffer.from(IOF2_XML) };
  await openCourseFile(page, courseFile, createImageFile());

  const image = page.getByRole('img', { name: /image$/ });
  await expect(page.getByText(/tap where 32 is/)).toBeVisible();
  await tapImagePoint(page, { x: 600, y: 600 }, image);
  await expect(page.getByText(/tap where Start is/)).toBeVisible();
  await tapImagePoint(page, { x: 300, y: 200 }, image);
  await tapButton(page, 'Next');
  await expect(page.getByRole('textbox', { name: 'Map name' })).toHaveValue('CLUB');
  await tapButton(page, 'Create map');

  await page.getByRole('tab', { name: 'Été' }).tap();
  await expect(page.getByText('3 legs · 1.0 km')).toBeVisible();
});
