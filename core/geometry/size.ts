import type { Size } from '@/types/geometry';

export function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

export function transposeSize({ width, height }: Size): Size {
  return { width: height, height: width };
}
