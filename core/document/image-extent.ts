import type { MapDocument } from '@/types/document';
import type { Size } from '@/types/geometry';

export function getGroundSize(document: MapDocument, metresPerPixel: number): Size {
  return {
    width: document.imageWidth * metresPerPixel,
    height: document.imageHeight * metresPerPixel,
  };
}
