import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAndroidBack } from '@/hooks/use-android-back';

import { SheetPortal } from './sheet-host';
import { SheetSurface, type SheetProps } from './sheet-surface';

const CLOSE_DURATION_MS = 160;

/** May be rendered anywhere in a screen. `children` are mounted only while `isOpen`. */
export function Sheet(props: SheetProps) {
  const [phase, setPhase] = useState<'open' | 'closing' | 'closed'>('closed');
  // Each opening gets a new instance, which no event of the previous closing can reach.
  const [openCount, setOpenCount] = useState(0);
  if (props.isOpen && phase !== 'open') {
    setPhase('open');
    setOpenCount(openCount + 1);
  }
  if (!props.isOpen && phase === 'open') setPhase('closing');

  if (phase === 'closed') return null;
  return <MountedSheet key={openCount} {...props} onClosed={() => setPhase('closed')} />;
}

function MountedSheet({ onClosed, ...props }: SheetProps & { onClosed: () => void }) {
  const { isOpen, onClose, isModal = true } = props;
  const openCoverage = isModal ? 'modal' : 'panel';
  const sheetRef = useRef<BottomSheet>(null);
  const requestClose = useRef<(() => void) | null>(null);
  const [swipeCount, setSwipeCount] = useState(0);
  const handleClosed = useEffectEvent(onClosed);
  useAndroidBack(isOpen, onClose);

  // A sheet avoids only the keyboard of its own fields, and would open behind any other.
  useEffect(() => Keyboard.dismiss(), []);

  // Runs after each swipe too, which reopens the sheet if `isOpen` is still true.
  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.snapToIndex(0);
      return;
    }
    sheetRef.current?.close({ duration: CLOSE_DURATION_MS });
    const timer = setTimeout(() => handleClosed(), CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, swipeCount]);

  // The library reports every closing, ours too, to the callback from when its animation began.
  useEffect(() => {
    requestClose.current = isOpen ? onClose : null;
  });
  const handleSwipeDown = () => {
    if (!requestClose.current) return;
    requestClose.current();
    setSwipeCount((count) => count + 1);
  };

  return (
    <SheetPortal coverage={isOpen ? openCoverage : 'none'}>
      <SheetSurface {...props} sheetRef={sheetRef} onSwipeDown={handleSwipeDown} />
    </SheetPortal>
  );
}
