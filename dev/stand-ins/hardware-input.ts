import type { HardwareInput } from '@/services/ports';

/** Zoom exponent per pixel of `deltaY`. A trackpad pinch sets `ctrlKey` and sends smaller deltas. */
const WHEEL_ZOOM_RATE = 0.002;
const TRACKPAD_ZOOM_RATE = 0.01;

export const browserHardwareInput: HardwareInput = {
  subscribeToWheel(view, listener) {
    // A react-native-web ref is the DOM element.
    const element = view as unknown as HTMLElement;
    const handleWheel = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const zoomRate = event.ctrlKey ? TRACKPAD_ZOOM_RATE : WHEEL_ZOOM_RATE;
      const focalPoint = { x: event.clientX - left, y: event.clientY - top };
      listener(Math.exp(-event.deltaY * zoomRate), focalPoint);
    };
    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  },

  subscribeToKeys(listener) {
    const handleKeyDown = ({ target, key, shiftKey, ctrlKey, metaKey }: KeyboardEvent) => {
      if (target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement) return;
      // Shift is reported separately, so a letter is always lower case.
      const unshiftedKey = key.length === 1 ? key.toLowerCase() : key;
      listener({ key: unshiftedKey, shiftKey, commandKey: ctrlKey || metaKey });
    };
    addEventListener('keydown', handleKeyDown);
    return () => removeEventListener('keydown', handleKeyDown);
  },
};
