import type { Size } from '@/types/geometry';

export function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

export function transposeSize({ width, height }: Size): Size {
  return { width: height, height: width };
}

export function scaleSize({ width, height }: Size, factor: number): Size {
  return { width: width * factor, height: height * factor };
}

/** The largest scale factor at which `size` fits in `maxSize`. */
export function getFitFactor(size: Size, maxSize: Size): number {
  return Math.min(maxSize.width / size.width, maxSize.height / size.height);
}
