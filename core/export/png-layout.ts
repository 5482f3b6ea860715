import { isLandscape } from '@/core/geometry/size';
import { MM_PER_INCH } from '@/core/page/paper';
import { imposeScenes } from '@/core/scene/imposition';
import type { Scene } from '@/types/scene';

const MAX_DPI = 300;
/** Slightly above 200, because paper sizes are rounded to whole points. */
const MIN_DPI = 201;
/** The captured view and each of its layers is a bitmap of this size. */
const PREFERRED_PIXEL_COUNT = 9e6;
/** Enough for three A4 pages at `MIN_DPI`. Larger paper gets a lower resolution. */
const MAX_PIXEL_COUNT = 12e6;

export interface PngLayout {
  scene: Scene;
  pixelWidth: number;
}

/** Joins equally sized `pages` along their long sides. */
export function layOutPng(pages: readonly Scene[]): PngLayout {
  const [page] = pages;
  if (!page) throw new Error('layOutPng requires at least one page');
  const size = isLandscape(page)
    ? { width: page.width, height: page.height * pages.length }
    : { width: page.width * pages.length, height: page.height };
  const getDpi = (pixelCount: number) =>
    Math.sqrt(pixelCount / (size.width * size.height)) * MM_PER_INCH;
  const preferredDpi = Math.max(getDpi(PREFERRED_PIXEL_COUNT), MIN_DPI);
  const dpi = Math.min(preferredDpi, MAX_DPI, getDpi(MAX_PIXEL_COUNT));
  const [scene = page] = imposeScenes(size, pages);
  return { scene, pixelWidth: Math.floor((size.width / MM_PER_INCH) * dpi) };
}
