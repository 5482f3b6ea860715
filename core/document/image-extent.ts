import { scaleSize } from '@/core/geometry/size';
import type { MapDocument } from '@/types/document';
import type { Rect, Size } from '@/types/geometry';

export function getGroundSize(document: MapDocument, metresPerPixel: number): Size {
  return scaleSize(getImageBounds(document), metresPerPixel);
}

export function getImageBounds({ imageWidth, imageHeight }: MapDocument): Rect {
  return { x: 0, y: 0, width: imageWidth, height: imageHeight };
}
