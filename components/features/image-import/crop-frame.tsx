import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TOUCH_TARGET, RADII } from '@/constants/metrics';
import { CANVAS_COLOURS } from '@/constants/palette';
import type { Edge } from '@/core/geometry/rect-edges';
import { CROP_EDGES, moveCropEdges, type CropMargins } from '@/core/image/crop';
import type { Size } from '@/types/geometry';

/** How far a handle's touch target extends beyond the image. */
export const HANDLE_OVERHANG = MIN_TOUCH_TARGET / 2;

/** Corners come last, so they are on top where the handles of a small frame overlap. */
const HANDLE_EDGES: Edge[][] = [
  ...CROP_EDGES.map((edge) => [edge]),
  ['left', 'top'],
  ['right', 'top'],
  ['right', 'bottom'],
  ['left', 'bottom'],
];

interface CropFrameProps {
  /** The displayed size of the image, in points. */
  imageSize: Size;
  margins: CropMargins;
  onChange: (margins: CropMargins) => void;
}

/** Fills a parent that is `HANDLE_OVERHANG` larger than the image on every side. */
export function CropFrame({ imageSize, margins, onChange }: CropFrameProps) {
  const liveMargins = useSharedValue(margins);
  useEffect(() => liveMargins.set(margins), [liveMargins, margins]);
  const { width, height } = imageSize;

  const frameStyle = useAnimatedStyle(() => {
    const { left, top, right, bottom } = liveMargins.get();
    return { left: left * width, top: top * height, right: right * width, bottom: bottom * height };
  });
  const dimmingStyle = useAnimatedStyle(() => {
    const { left, top, right, bottom } = liveMargins.get();
    return {
      borderLeftWidth: left * width,
      borderTopWidth: top * height,
      borderRightWidth: right * width,
      borderBottomWidth: bottom * height,
    };
  });
  const dragProps = { imageSize, margins, liveMargins, onChange };

  return (
    <>
      <Animated.View style={[styles.dimming, dimmingStyle]} />
      <Animated.View style={[styles.frame, frameStyle]}>
        <DragArea {...dragProps} edges={CROP_EDGES} style={styles.outline} />
        {HANDLE_EDGES.map((edges) => (
          <View key={edges.join()} style={[styles.handleSlot, getHandleAlignment(edges)]}>
            <DragArea {...dragProps} edges={edges} style={styles.handle}>
              <View style={[styles.knob, edges.length === 1 && styles.sideKnob]} />
            </DragArea>
          </View>
        ))}
      </Animated.View>
    </>
  );
}

interface DragAreaProps extends CropFrameProps {
  edges: readonly Edge[];
  liveMargins: SharedValue<CropMargins>;
  style: ViewStyle;
  children?: ReactNode;
}

function DragArea({
  edges,
  imageSize,
  margins,
  liveMargins,
  onChange,
  ...viewProps
}: DragAreaProps) {
  // A gesture's translation omits the movement before it activates, so the touch-down is recorded.
  const touchDown = useSharedValue({ x: 0, y: 0 });
  const gesture = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      'worklet';
      touchDown.set({ x: absoluteX, y: absoluteY });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      const dx = (absoluteX - touchDown.get().x) / imageSize.width;
      const dy = (absoluteY - touchDown.get().y) / imageSize.height;
      liveMargins.set(moveCropEdges(margins, edges, dx, dy));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onChange, liveMargins.get());
    });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}

function getHandleAlignment(edges: Edge[]): ViewStyle {
  const getAxisAlignment = (startEdge: Edge, endEdge: Edge) => {
    if (edges.includes(startEdge)) return 'flex-start';
    return edges.includes(endEdge) ? 'flex-end' : 'center';
  };
  return {
    alignItems: getAxisAlignment('left', 'right'),
    justifyContent: getAxisAlignment('top', 'bottom'),
  };
}

const styles = StyleSheet.create({
  dimming: { ...StyleSheet.absoluteFill, margin: HANDLE_OVERHANG, borderColor: CANVAS_COLOURS.dim },
  frame: { position: 'absolute' },
  outline: {
    flex: 1,
    margin: HANDLE_OVERHANG,
    borderWidth: 1.5,
    borderColor: CANVAS_COLOURS.selection,
    boxShadow: `0 0 0 1.5px ${CANVAS_COLOURS.casing}`,
  },
  handleSlot: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  handle: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 20,
    height: 20,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: CANVAS_COLOURS.selection,
    backgroundColor: CANVAS_COLOURS.casing,
  },
  sideKnob: { width: 14, height: 14 },
});
