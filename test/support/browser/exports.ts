import { catchDownload, openMap } from './app';

/** Opens the map and shows its first course, which must not be in a set. */
export async function openFirstCourse(page, document, image = undefined) {
  await openMap(page, document, image);
  await page.getByRole('tab', { name: document.courses[0].name }).tap();
}

export function openExportScreen(page) {
  return page.getByRole('button', { name: 'Export', exact: true }).tap();
}

/** `format` is "PDF" or "PNG", and must be the selected one. */
export function shareFile(page, format = 'PDF') {
  return catchDownload(page, () => page.getByRole('button', { name: `Share ${format}` }).tap());
}
