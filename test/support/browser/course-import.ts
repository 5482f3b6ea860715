import { chooseFile, tapButton } from './app';

/** From an empty Home, past the summary, to the step that follows the choice of image. */
export async function openCourseFile(page, courseFile, imageFile) {
  await page.goto('/');
  await chooseFile(page, courseFile, () => tapButton(page, 'Open a file'));
  await tapButton(page, 'Next');
  await chooseFile(page, imageFile, () => tapButton(page, 'Choose a photo'));
}

export function getPlacementPreview(page) {
  return page.getByRole('img', { name: 'The controls on the map image' });
}
