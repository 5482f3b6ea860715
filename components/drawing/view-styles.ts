import { StyleSheet, type ViewStyle } from 'react-native';

import type { Matrix, Rect } from '@/types/geometry';

/** View points: the dark line of a mark on the canvas, and its white casing. */
export const MARK_WIDTH = 2;
export const MARK_CASING_WIDTH = 5;

export function getRectStyle({ x, y, width, height }: Rect) {
  return { position: 'absolute', left: x, top: y, width, height } as const;
}

/** `matrix` must have no skew. Use with `layerStyles.origin`. */
export function getTransformStyle([a, b, c, d, e, f]: Matrix): ViewStyle {
  const scaleX = Math.hypot(a, b);
  return {
    transform: [
      { translateX: e },
      { translateY: f },
      { rotate: `${Math.atan2(b, a).toFixed(8)}rad` },
      { scaleX },
      { scaleY: (a * d - b * c) / scaleX },
    ],
  };
}

export const layerStyles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  clipped: { overflow: 'hidden' },
  nonInteractive: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
