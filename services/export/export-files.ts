import type { View } from 'react-native';

import { UserFacingError } from '@/core/errors';
import { doPagesShowImage } from '@/core/export/export-pages';
import { findPageLimitError } from '@/core/export/page-limits';
import { layOutPng, type PngLayout } from '@/core/export/png-layout';
import { createSafeFileName } from '@/core/file-name';
import { buildIofXml } from '@/core/formats/iof-export';
import { buildPrintHtml, getPageSizePt } from '@/core/scene/print-html';
import type { OutgoingFile, PlatformServices } from '@/services/ports';
import type { MapDocument } from '@/types/document';
import type { ExportFormat } from '@/types/export';
import type { FilePath } from '@/types/files';
import type { Scene } from '@/types/scene';

import { loadPrintImage, requireImagePath } from './print-image';

/** Android's WebView loads at most 20 MiB of base64, which is 15.7 million bytes of HTML. */
const MAX_HTML_LENGTH = 15e6;

interface PageFileRequest {
  document: MapDocument;
  pages: readonly Scene[];
  format: ExportFormat;
  title: string;
  /** Called when the image is ready and the printer starts. */
  onPrintStart: () => void;
  /** Mounts a view of the layout and resolves once it can be captured. */
  mountPngView: (layout: PngLayout) => Promise<View>;
}

export async function writePageFile(
  services: PlatformServices,
  request: PageFileRequest,
): Promise<OutgoingFile> {
  const limitError = findPageLimitError(request.format, request.pages.length);
  if (limitError) throw limitError;
  return request.format === 'pdf' ? writePdf(services, request) : writePng(services, request);
}

export async function writeIofFile(
  services: PlatformServices,
  document: MapDocument,
  title: string,
): Promise<OutgoingFile> {
  const path = createOutputPath(services, title, 'xml');
  const xml = buildIofXml(document, services.getCurrentDate());
  await services.files.writeText(path, xml);
  return { path, mimeType: 'application/xml' };
}

async function writePdf(
  services: PlatformServices,
  { document, pages, title, onPrintStart }: PageFileRequest,
): Promise<OutgoingFile> {
  const [firstPage] = pages;
  if (!firstPage) throw new Error('writePdf requires at least one page');
  const image = doPagesShowImage(pages) ? await loadPrintImage(services, document) : null;
  const html = buildPrintHtml(pages, image, title);
  if (html.length > MAX_HTML_LENGTH) throw new UserFacingError('exporting.errors.tooLarge');
  const path = createOutputPath(services, title, 'pdf');
  onPrintStart();
  await services.printer.printToPdf({ html, pageSizePt: getPageSizePt(firstPage) }, path);
  return { path, mimeType: 'application/pdf' };
}

async function writePng(
  services: PlatformServices,
  { document, pages, title, mountPngView }: PageFileRequest,
): Promise<OutgoingFile> {
  if (doPagesShowImage(pages)) await requireImagePath(services.files, document);
  const view = await mountPngView(layOutPng(pages));
  const path = createOutputPath(services, title, 'png');
  await services.viewCapturer.capturePng(view, path);
  return { path, mimeType: 'image/png' };
}

/** Each file has its own directory, since another app may still be reading one of the same name. */
function createOutputPath(services: PlatformServices, title: string, extension: string): FilePath {
  return `cache/exports/${services.generateId()}/${createSafeFileName(title, extension)}`;
}
