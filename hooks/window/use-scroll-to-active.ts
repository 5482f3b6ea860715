import { useEffect, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

const REVEAL_MARGIN = 48;

/** Keeps the view in `activeItemRef` inside a horizontal ScrollView whenever `activeKey` changes. */
export function useScrollToActive(activeKey: string | null) {
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const activeItemRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    viewportRef.current?.measureInWindow((viewportX, _viewportY, viewportWidth) => {
      activeItemRef.current?.measureInWindow((itemX, _itemY, itemWidth) => {
        const isVisible = itemX >= viewportX && itemX + itemWidth <= viewportX + viewportWidth;
        if (isVisible) return;
        const margin = Math.min(REVEAL_MARGIN, Math.max(0, viewportWidth - itemWidth));
        scrollViewRef.current?.scrollTo({
          x: scrollOffsetRef.current + itemX - viewportX - margin,
        });
      });
    });
  }, [activeKey]);

  const recordScrollOffset = (offset: number) => {
    scrollOffsetRef.current = offset;
  };
  return { viewportRef, scrollViewRef, activeItemRef, recordScrollOffset };
}
