import type { Locator, Page } from '@playwright/test';

import type { Point } from '@/types/geometry';

export function getCanvas(page: Page): Locator {
  return page.getByRole('img', { name: 'Map canvas' });
}

/** Converts image pixels to page coordinates at the current zoom of `canvas`. */
export function locateImagePoint(
  page: Page,
  point: Point,
  canvas = getCanvas(page),
): Promise<Point> {
  return canvas
    .locator('img')
    .first()
    .evaluate(async (image: HTMLImageElement, { x, y }) => {
      await image.decode();
      const { left, top, width } = image.getBoundingClientRect();
      const scale = width / image.naturalWidth;
      return { x: left + x * scale, y: top + y * scale };
    }, point);
}

export async function tapImagePoint(page: Page, point: Point, canvas?: Locator): Promise<void> {
  // A closing sheet intercepts touches until it has left the screen.
  await page.locator('[role=dialog][aria-hidden=true]').first().waitFor({ state: 'hidden' });
  const { x, y } = await locateImagePoint(page, point, canvas);
  await page.touchscreen.tap(x, y);
}
