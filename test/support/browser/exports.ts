import { catchDownload, tapButton } from './app';
import { readPdf } from './pdf';

export function openExportScreen(page) {
  return tapButton(page, 'Export');
}

/** `format` is "PDF" or "PNG", and must be the selected one. */
export function shareFile(page, format = 'PDF') {
  return catchDownload(page, () => tapButton(page, `Share ${format}`));
}

export async function exportPdf(page) {
  const { bytes } = await shareFile(page);
  return readPdf(bytes);
}
