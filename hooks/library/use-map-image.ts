import { useDocumentStore } from '@/hooks/use-document';
import { useLibraryStore } from '@/hooks/use-library-store';
import type { DisplayImage } from '@/types/canvas';

/** The open map's image. `image` is null until it is loaded, and when it is missing. */
export function useMapImage() {
  const { status, uri } = useLibraryStore((state) => state.mapImage);
  const width = useDocumentStore(({ history }) => history?.present.imageWidth);
  const height = useDocumentStore(({ history }) => history?.present.imageHeight);
  const image: DisplayImage | null = uri && width && height ? { uri, width, height } : null;
  return { image, isMissing: status === 'missing' };
}
