import { useDecodedImage } from './use-decoded-image';
import { useDocumentValue } from './use-document';
import { useMapImage } from './use-map-image';

/** The open map's image. A file that cannot be decoded counts as missing. */
export function useDecodedMapImage() {
  const { status, uri } = useMapImage();
  const width = useDocumentValue((document) => document.imageWidth);
  const height = useDocumentValue((document) => document.imageHeight);
  const { decodedImage, hasFailed } = useDecodedImage(uri ? { uri, width, height } : null);
  return { decodedImage, isMissing: status === 'missing' || hasFailed };
}
