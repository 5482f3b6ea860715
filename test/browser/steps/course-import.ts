import { chooseFile } from '@/test/support/browser';

/** From an empty Home, past the summary, to the step that follows the choice of image. */
export async function openCourseFile(page, courseFile, imageFile) {
  await page.goto('/');
  await chooseFile(page, courseFile, () => page.getByRole('button', { name: 'Open a file' }).tap());
  await page.getByRole('button', { name: 'Next' }).tap();
  await chooseFile(page, imageFile, () =>
    page.getByRole('button', { name: 'Choose a photo' }).tap(),
  );
}

export function getPlacementPreview(page) {
  return page.getByRole('img', { name: 'The controls on the map image' });
}
