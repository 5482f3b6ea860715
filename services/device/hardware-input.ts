import { useKeyEventListener, type KeyEvent } from 'expo-key-event';
import { useEffect } from 'react';
import { TextInput } from 'react-native';

import type { HardwareInput, KeyPress } from '@/services/ports';

/** React Native has no app-wide event for a change of text focus. */
const FOCUS_POLL_INTERVAL_MS = 500;

const keyListeners = new Set<(keyPress: KeyPress) => void>();

function getKeyValue({ key, character }: KeyEvent): string {
  // On iOS `key` is the physical position, which is "KeyW" for Z on a French keyboard.
  const letter = character?.match(/^[a-z]$/i)?.[0] ?? key.match(/^Key([A-Z])$/)?.[1];
  return letter?.toLowerCase() ?? key;
}

function emitKeyPress(event: KeyEvent): void {
  const keyPress = {
    key: getKeyValue(event),
    shiftKey: Boolean(event.shiftKey),
    commandKey: Boolean(event.ctrlKey || event.metaKey),
  };
  keyListeners.forEach((listener) => listener(keyPress));
}

/**
 * Feeds `subscribeToKeys`; expo-key-event offers only hooks. Its native view takes the focus when it
 * starts and loses it to any text field, so it runs only while no text field is focused.
 */
export function useHardwareKeyboard(): void {
  const { startListening, stopListening } = useKeyEventListener(emitKeyPress, {
    listenOnMount: false,
    captureModifiers: true,
    preventReload: true,
  });

  useEffect(() => {
    let isListening = false;
    const interval = setInterval(() => {
      const shouldListen = keyListeners.size > 0 && !TextInput.State.currentlyFocusedInput();
      if (shouldListen === isListening) return;
      isListening = shouldListen;
      if (shouldListen) startListening();
      else stopListening();
    }, FOCUS_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [startListening, stopListening]);
}

export const deviceHardwareInput: HardwareInput = {
  // React Native reports no wheel events. The canvas has zoom buttons for mouse users.
  subscribeToWheel: () => () => {},
  subscribeToKeys(listener) {
    keyListeners.add(listener);
    return () => void keyListeners.delete(listener);
  },
};
