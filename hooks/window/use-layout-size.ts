import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/types/geometry';

/** Returns a view's last non-empty size, null until it is measured, and its `onLayout` handler. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) return;
    setSize((current) =>
      current?.width === width && current.height === height ? current : { width, height },
    );
  };
  return [size, handleLayout];
}
