import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { CANVAS_COLOURS } from '@/constants/palette';
import { getDraggedViewPoint } from '@/core/canvas/viewport';
import { PAPER_WHITE } from '@/core/scene/colours';
import type { DecodedImage } from '@/hooks/canvas/use-decoded-image';
import type { ViewFrame } from '@/types/canvas';
import type { Point } from '@/types/geometry';

import { CasedPath } from './cased-path';
import { FullSizeImage } from './image-layer-view';
import { layerStyles, MARK_WIDTH } from './view-styles';

interface MagnifierProps {
  image: DecodedImage;
  frame: ViewFrame;
  /** Image pixels. The lens shows `point` moved by `offset`. */
  point: Point;
  offset: SharedValue<Point>;
}

const RADIUS = 56;
const MAGNIFICATION = 3;
/** From the dragged point to the lens's centre, which keeps the lens clear of the finger. */
const LENS_DISTANCE = RADIUS + 48;
const CROSSHAIR_PATH = `M${RADIUS - 16} ${RADIUS}h11m10 0h11M${RADIUS} ${RADIUS - 16}v11m0 10v11`;

export function Magnifier({ image, frame: { viewport, size }, point, offset }: MagnifierProps) {
  const scale = viewport.scale * MAGNIFICATION;

  const lensStyle = useAnimatedStyle(() => {
    const { x, y } = getDraggedViewPoint(viewport, point, offset.get());
    // Near the top edge the lens rotates around the touch point, towards the centre of the view.
    const offsetY = Math.max(Math.min(y - RADIUS, LENS_DISTANCE), 0);
    const offsetX = Math.sqrt(LENS_DISTANCE ** 2 - offsetY ** 2) * (x > size.width / 2 ? -1 : 1);
    return {
      transform: [
        { translateX: Math.min(Math.max(x + offsetX - RADIUS, 0), size.width - 2 * RADIUS) },
        { translateY: Math.max(y - offsetY - RADIUS, 0) },
      ],
    };
  });
  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: RADIUS - (point.x + offset.get().x) * scale },
      { translateY: RADIUS - (point.y + offset.get().y) * scale },
      { scale },
    ],
  }));

  return (
    <Animated.View style={[styles.lens, lensStyle]}>
      <Animated.View style={[layerStyles.origin, imageStyle]}>
        <FullSizeImage image={image} left={0} top={0} />
      </Animated.View>
      <Svg width={2 * RADIUS} height={2 * RADIUS} style={layerStyles.nonInteractive}>
        <CasedPath data={CROSSHAIR_PATH} scale={1.5} />
      </Svg>
      <View style={styles.rim} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    backgroundColor: PAPER_WHITE,
    overflow: 'hidden',
  },
  rim: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS,
    borderWidth: MARK_WIDTH,
    borderColor: CANVAS_COLOURS.selection,
  },
});
