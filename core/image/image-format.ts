import type { ImageFormat } from '@/types/files';

export const IMAGE_EXTENSIONS: Record<ImageFormat, string> = { jpeg: '.jpg', png: '.png' };

/** The format of a stored image, from the extension of its `path`. */
export function getImageFormat(path: string): ImageFormat {
  return path.toLowerCase().endsWith(IMAGE_EXTENSIONS.png) ? 'png' : 'jpeg';
}
