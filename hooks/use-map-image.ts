import type { MapImage } from '@/types/library';

import { useLibraryStore } from './use-library-store';

/** The open map's image. */
export function useMapImage(): MapImage {
  return useLibraryStore((state) => state.mapImage);
}
