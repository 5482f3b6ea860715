import { Image, type ImageRef } from 'expo-image';
import { useEffect, useState } from 'react';

import type { DisplayImage } from '@/types/canvas';
import type { Size } from '@/types/geometry';

/** One bitmap, shared by the map, its puzzle pieces and the magnifier, on every open screen. */
export interface DecodedImage extends Size {
  bitmap: ImageRef;
}

interface DecodeResult {
  uri: string;
  /** Null when decoding failed. */
  bitmap: ImageRef | null;
}

interface CacheEntry {
  bitmap: Promise<ImageRef | null>;
  referenceCount: number;
}

/** A decoded map takes up to 72 MB, and the editor, a preview and a PNG can show it at once. */
const entriesByUri = new Map<string, CacheEntry>();

function acquireEntry(uri: string): CacheEntry {
  const entry = entriesByUri.get(uri) ?? {
    bitmap: Image.loadAsync({ uri }).catch(() => null),
    referenceCount: 0,
  };
  entry.referenceCount++;
  entriesByUri.set(uri, entry);
  return entry;
}

/** Garbage collection frees a native bitmap too late. A view that still shows it retains it. */
function releaseEntry(uri: string, entry: CacheEntry): void {
  entry.referenceCount--;
  if (entry.referenceCount > 0) return;
  entriesByUri.delete(uri);
  void entry.bitmap.then((bitmap) => bitmap?.release());
}

/** expo-image's `useImage` accepts no null source and decodes once per component. */
export function useDecodedImage(image: DisplayImage | null) {
  const [result, setResult] = useState<DecodeResult | null>(null);
  const { uri, width, height } = image ?? { uri: null, width: 0, height: 0 };

  useEffect(() => {
    if (uri === null) return;
    let isCurrent = true;
    const entry = acquireEntry(uri);
    void entry.bitmap.then((bitmap) => {
      if (isCurrent) setResult({ uri, bitmap });
    });
    return () => {
      isCurrent = false;
      // A released bitmap must not be rendered if the same URI returns.
      setResult(null);
      releaseEntry(uri, entry);
    };
  }, [uri]);

  const bitmap = result?.uri === uri ? result.bitmap : undefined;
  const decodedImage: DecodedImage | null = bitmap ? { bitmap, width, height } : null;
  return { decodedImage, hasFailed: bitmap === null };
}
