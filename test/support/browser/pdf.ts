import { createCanvas } from '@napi-rs/canvas';

import { createRaster } from './images';
import { extractGeometry } from './pdf-geometry';

// Not imported from core/, so that an error in the app's constant cannot cancel out.
const MM_PER_POINT = 25.4 / 72;

async function readPage(OPS, page) {
  const { width, height, transform } = page.getViewport({ scale: MM_PER_POINT });
  const { items } = await page.getTextContent();
  return {
    widthMm: width,
    heightMm: height,
    text: items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''),
    readGeometry: async () => extractGeometry(OPS, await page.getOperatorList(), transform),
    async renderRaster(pixelsPerMm = 6) {
      const viewport = page.getViewport({ scale: MM_PER_POINT * pixelsPerMm });
      const canvas = createCanvas(Math.round(viewport.width), Math.round(viewport.height));
      await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
      return createRaster(canvas, pixelsPerMm);
    },
  };
}

/** All coordinates are millimetres from the page's top-left corner. */
export async function readPdf(bytes) {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) =>
      readPage(OPS, await pdf.getPage(index + 1)),
    ),
  );
  const imageObjects = bytes.toString('latin1').match(/\/Subtype\s*\/Image/g) ?? [];
  return { pages, storedImageCount: imageObjects.length };
}
