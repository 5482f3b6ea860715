import { PAGE_FONT_FAMILIES } from '@/constants/typography';
import { formatElement } from '@/core/scene/markup';
import { BOLD_WOFF2_BASE64, REGULAR_WOFF2_BASE64 } from '@/generated/page-font-files';
import type { ViewCapturer } from '@/services/ports';

import { readAsDataUrl } from './data-url';
import { writeBlob } from './file-store';

const PAGE_FONT_RULES = [
  [PAGE_FONT_FAMILIES.regular, REGULAR_WOFF2_BASE64],
  [PAGE_FONT_FAMILIES.bold, BOLD_WOFF2_BASE64],
].map(
  ([family, base64]) =>
    `@font-face{font-family:${family};src:url(data:font/woff2;base64,${base64})}`,
);

/**
 * The browser itself paints the view, inside an SVG image. react-native-view-shot's web build uses
 * html2canvas, which clips transformed views wrongly and drops the fonts of SVG text.
 */
export const browserViewCapturer: ViewCapturer = {
  async capturePng(view, outputPath) {
    const element = view as unknown as HTMLElement;
    const { width, height } = element.getBoundingClientRect();
    const markup = await serialiseWithResources(element);
    const svg = formatElement(
      'svg',
      { xmlns: 'http://www.w3.org/2000/svg', width, height },
      formatElement('foreignObject', { width, height }, markup),
    );
    const image = new Image();
    image.src = await readAsDataUrl(new Blob([svg], { type: 'image/svg+xml' }));
    await image.decode();

    const canvas = new OffscreenCanvas(
      Math.round(width * devicePixelRatio),
      Math.round(height * devicePixelRatio),
    );
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    await writeBlob(outputPath, await canvas.convertToBlob({ type: 'image/png' }));
  },
};

/** An SVG image cannot load anything, so styles, fonts and images are inlined. */
async function serialiseWithResources(element: HTMLElement): Promise<string> {
  const clone = element.cloneNode(true) as HTMLElement;
  for (const image of clone.querySelectorAll('img')) {
    const response = await fetch(image.src);
    image.src = await readAsDataUrl(await response.blob());
  }
  const styleRules = [...document.styleSheets]
    .flatMap((styleSheet) => [...styleSheet.cssRules])
    .filter((rule) => rule instanceof CSSStyleRule);
  const style = document.createElement('style');
  style.textContent = [...PAGE_FONT_RULES, ...styleRules.map((rule) => rule.cssText)].join('');
  clone.append(style);
  return new XMLSerializer().serializeToString(clone);
}
