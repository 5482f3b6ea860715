import { useEffect, useRef } from 'react';
import { TextInput, type ScrollView, type View } from 'react-native';

import { useKeyboardHeight } from './use-keyboard-height';
import { useLayoutSize } from './use-layout-size';

/** Centres the focused input when the keyboard shrinks a ScrollView, so its label and error show. */
export function useScrollToFocusedInput() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const keyboardHeight = useKeyboardHeight();
  const [viewSize, handleLayout] = useLayoutSize();

  useEffect(() => {
    if (keyboardHeight === 0 || !viewSize || !contentRef.current) return;
    // The callback is not called for an input outside the content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) =>
        scrollRef.current?.scrollTo({ y: top + (height - viewSize.height) / 2 }),
    );
  }, [keyboardHeight, viewSize]);

  return { scrollRef, contentRef, handleLayout };
}
