import { Image, type ImageRef } from 'expo-image';
import { useEffect, useState } from 'react';

import type { DisplayImage } from '@/types/canvas';
import type { Size } from '@/types/geometry';

/** One bitmap, shared by the map, its puzzle pieces and the magnifier. */
export interface DecodedImage extends Size {
  bitmap: ImageRef;
}

interface DecodeResult {
  uri: string;
  /** Null when decoding failed. */
  bitmap: ImageRef | null;
}

/** expo-image's `useImage` accepts no null source and keeps the old bitmap after a URI change. */
export function useDecodedImage(image: DisplayImage | null) {
  const [result, setResult] = useState<DecodeResult | null>(null);
  const { uri, width, height } = image ?? { uri: null, width: 0, height: 0 };

  useEffect(() => {
    if (uri === null) return;
    let isCurrent = true;
    void Image.loadAsync({ uri })
      .catch(() => null)
      .then((bitmap) => {
        if (isCurrent) setResult({ uri, bitmap });
      });
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  const bitmap = result?.uri === uri ? result.bitmap : undefined;
  const decodedImage: DecodedImage | null = bitmap ? { bitmap, width, height } : null;
  return { decodedImage, hasFailed: bitmap === null };
}
