import { useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

const REVEAL_MARGIN = 48;

/** For a horizontal ScrollView that fills the view in `viewportRef`. */
export function useScrollIntoView() {
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  const scrollIntoView = useCallback((item: View) => {
    viewportRef.current?.measureInWindow((viewportX, _viewportY, viewportWidth) => {
      item.measureInWindow((itemX, _itemY, itemWidth) => {
        const isVisible = itemX >= viewportX && itemX + itemWidth <= viewportX + viewportWidth;
        if (isVisible) return;
        const margin = Math.min(REVEAL_MARGIN, Math.max(0, viewportWidth - itemWidth));
        scrollViewRef.current?.scrollTo({
          x: scrollOffsetRef.current + itemX - viewportX - margin,
        });
      });
    });
  }, []);

  const recordScrollOffset = (offset: number) => {
    scrollOffsetRef.current = offset;
  };
  return { viewportRef, scrollViewRef, scrollIntoView, recordScrollOffset };
}
