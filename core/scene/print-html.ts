import { MM_PER_POINT } from '@/core/page/paper';
import { BOLD_WOFF2_BASE64, REGULAR_WOFF2_BASE64 } from '@/generated/page-font-files';
import type { Size } from '@/types/geometry';
import type { Scene } from '@/types/scene';

import { escapeMarkup, formatElement } from './markup';
import { roundCoordinate } from './path-data';
import { MAP_IMAGE_ID, paintScene } from './svg-painter';

/** `width` and `height` are the document's image size, even when `base64` holds a smaller copy. */
export interface PrintImage extends Size {
  mimeType: 'image/jpeg' | 'image/png';
  base64: string;
}

/** An SVG as tall as the paper overflows through rounding and adds a blank page. */
const PAGE_HEIGHT_REDUCTION_MM = 2;

// No absolute CSS length appears here: iOS scales the layout width to the paper, so only
// `width:100%` with a viewBox in millimetres prints at true scale on both systems.
const STYLE_SHEET = [
  formatFontFace('normal', REGULAR_WOFF2_BASE64),
  formatFontFace('bold', BOLD_WOFF2_BASE64),
  '@page{margin:0}',
  'html,body{margin:0;padding:0;-webkit-text-size-adjust:none}',
  'svg{display:block;width:100%;break-inside:avoid}',
  'svg+svg{break-before:page}',
  'text{font-family:Arimo,Arial,Helvetica,sans-serif;font-variant-ligatures:none;' +
    'text-rendering:geometricPrecision;white-space:pre}',
].join('');

/** One page per scene. All `scenes` must have the same size, because a print job has one paper. */
export function buildPrintHtml(
  scenes: readonly Scene[],
  image: PrintImage | null,
  title = '',
): string {
  const pages = scenes.map((scene, pageIndex) => {
    const width = roundCoordinate(scene.width);
    const height = roundCoordinate(scene.height - PAGE_HEIGHT_REDUCTION_MM);
    const definitions = pageIndex === 0 && image ? formatImageDefinition(image) : '';
    const content = definitions + paintScene(scene, `page-${pageIndex}`);
    return formatElement('svg', { viewBox: `0 0 ${width} ${height}` }, content);
  });
  return (
    `<!DOCTYPE html><html><head><meta charset="utf-8"><title>${escapeMarkup(title)}</title>` +
    `<style>${STYLE_SHEET}</style></head><body>${pages.join('')}</body></html>`
  );
}

export function getPageSizePt({ width, height }: Size): Size {
  return { width: Math.round(width / MM_PER_POINT), height: Math.round(height / MM_PER_POINT) };
}

/** Neither system waits for fonts before printing; `swap` prints the fallback instead of nothing. */
function formatFontFace(weight: 'normal' | 'bold', woff2Base64: string): string {
  return (
    `@font-face{font-family:Arimo;font-weight:${weight};font-display:swap;` +
    `src:url(data:font/woff2;base64,${woff2Base64})}`
  );
}

/** Bypasses `formatElement`: base64 has no markup characters, and scanning megabytes is slow. */
function formatImageDefinition({ width, height, mimeType, base64 }: PrintImage): string {
  return (
    `<defs><image id="${MAP_IMAGE_ID}" preserveAspectRatio="none" ` +
    `width="${Math.round(width)}" height="${Math.round(height)}" ` +
    `href="data:${mimeType};base64,${base64}"></image></defs>`
  );
}
