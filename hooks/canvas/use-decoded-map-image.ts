import { useMapImage } from '@/hooks/library/use-map-image';

import { useDecodedImage } from './use-decoded-image';

/** The open map's image. A file that cannot be decoded counts as missing. */
export function useDecodedMapImage() {
  const { image, isMissing } = useMapImage();
  const { decodedImage, hasFailed } = useDecodedImage(image);
  return { decodedImage, isMissing: isMissing || hasFailed };
}
