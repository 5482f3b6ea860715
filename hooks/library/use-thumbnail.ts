import { useEffect, useState } from 'react';

import { useStores } from '@/hooks/use-app-context';
import type { MapImage, MapSummary } from '@/types/library';

export function useThumbnail({ id, imageUri }: Pick<MapSummary, 'id' | 'imageUri'>): MapImage {
  const { libraryStore } = useStores();
  const [result, setResult] = useState<{ imageKey: string; uri: string | null } | null>(null);
  const imageKey = `${id}/${imageUri}`;

  useEffect(() => {
    if (imageUri === null) return;
    const controller = new AbortController();
    void libraryStore
      .getState()
      .getThumbnailUri({ id, imageUri }, controller.signal)
      .then((uri) => {
        if (!controller.signal.aborted) setResult({ imageKey, uri });
      });
    return () => controller.abort();
  }, [libraryStore, id, imageUri, imageKey]);

  if (imageUri === null) return { status: 'missing', uri: null };
  // A recycled list cell still holds the result of its previous map.
  if (result?.imageKey !== imageKey) return { status: 'loading', uri: null };
  return result.uri ? { status: 'ready', uri: result.uri } : { status: 'missing', uri: null };
}
