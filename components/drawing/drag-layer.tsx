import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { CANVAS_COLOURS } from '@/constants/palette';
import { getDraggedViewPoint, convertToViewPoint } from '@/core/canvas/viewport';
import { formatPolygonPath } from '@/core/scene/path-data';
import type { DecodedImage } from '@/hooks/canvas/use-decoded-image';
import type { DragPreview, ViewFrame, Viewport } from '@/types/canvas';
import type { Point } from '@/types/geometry';

import { CasedPath } from './cased-path';
import { Magnifier } from './magnifier';
import { ViewportSvg } from './scene-painter';
import { layerStyles, MARK_CASING_WIDTH, MARK_WIDTH } from './view-styles';

interface DragLayerProps {
  preview: DragPreview;
  frame: ViewFrame;
  /** Content coordinates. */
  offset: SharedValue<Point>;
  trail: SharedValue<Point[]>;
  magnifierImage: DecodedImage | null;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);
const LINE_LAYOUT_LENGTH = 100;

/** Moves plain views where it can, because any change to an Svg repaints its whole bitmap. */
export function DragLayer({ preview, frame, offset, trail, magnifierImage }: DragLayerProps) {
  const { viewport } = frame;
  const { point, outline, anchors, box } = preview;
  const dragProps = { viewport, point, offset };
  const outlineStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x * viewport.scale },
      { translateY: offset.get().y * viewport.scale },
    ],
  }));

  return (
    <View style={layerStyles.nonInteractive}>
      {anchors?.map((anchor, index) => (
        <RubberBandLine key={index} from={convertToViewPoint(viewport, anchor)} {...dragProps} />
      ))}
      {box && (
        <RubberBandBox
          from={convertToViewPoint(viewport, box.corner)}
          {...dragProps}
          isEllipse={box.shape === 'ellipse'}
        />
      )}
      {outline && (
        <Animated.View style={[layerStyles.nonInteractive, outlineStyle]}>
          <ViewportSvg frame={frame}>
            <CasedPath data={formatPolygonPath(outline)} scale={viewport.scale} />
          </ViewportSvg>
        </Animated.View>
      )}
      {preview.hasTrail && <Trail frame={frame} trail={trail} />}
      {preview.isMagnified && magnifierImage && (
        <Magnifier image={magnifierImage} frame={frame} point={point} offset={offset} />
      )}
    </View>
  );
}

interface RubberBandProps {
  /** The fixed end, in view points. */
  from: Point;
  viewport: Viewport;
  /** The moving end before the drag, in content coordinates. */
  point: Point;
  offset: SharedValue<Point>;
}

function RubberBandLine({ from, viewport, point, offset }: RubberBandProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const to = getDraggedViewPoint(viewport, point, offset.get());
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    return {
      transform: [
        { translateX: from.x + (dx - LINE_LAYOUT_LENGTH) / 2 },
        { translateY: from.y + (dy - MARK_CASING_WIDTH) / 2 },
        { rotate: `${Math.atan2(dy, dx).toFixed(5)}rad` },
        { scaleX: Math.max(Math.hypot(dx, dy), 1) / LINE_LAYOUT_LENGTH },
      ],
    };
  });
  return <Animated.View style={[styles.line, animatedStyle]} />;
}

function RubberBandBox({
  from,
  viewport,
  point,
  offset,
  isEllipse,
}: RubberBandProps & { isEllipse: boolean }) {
  const animatedStyle = useAnimatedStyle(() => {
    const to = getDraggedViewPoint(viewport, point, offset.get());
    return {
      left: Math.min(from.x, to.x),
      top: Math.min(from.y, to.y),
      width: Math.abs(to.x - from.x),
      height: Math.abs(to.y - from.y),
    };
  });
  return (
    <Animated.View style={[styles.boxCasing, isEllipse && styles.ellipse, animatedStyle]}>
      <View style={[styles.box, isEllipse && styles.ellipse]} />
    </Animated.View>
  );
}

/** Outside the component, where React Compiler would outline the callback as a plain function. */
function formatTrailPath(points: readonly Point[]): string {
  'worklet';
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(2)} ${y.toFixed(2)}`)
    .join('');
}

function Trail({ frame, trail }: Pick<DragLayerProps, 'frame' | 'trail'>) {
  const animatedProps = useAnimatedProps(() => ({ d: formatTrailPath(trail.get()) }));
  return (
    <ViewportSvg frame={frame}>
      <AnimatedPath
        animatedProps={animatedProps}
        fill="none"
        stroke={CANVAS_COLOURS.selection}
        strokeWidth={(MARK_WIDTH + 1) / frame.viewport.scale}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </ViewportSvg>
  );
}

const CASING_EDGE_WIDTH = (MARK_CASING_WIDTH - MARK_WIDTH) / 2;

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: LINE_LAYOUT_LENGTH,
    height: MARK_CASING_WIDTH,
    backgroundColor: CANVAS_COLOURS.selection,
    borderColor: CANVAS_COLOURS.casing,
    borderTopWidth: CASING_EDGE_WIDTH,
    borderBottomWidth: CASING_EDGE_WIDTH,
  },
  boxCasing: {
    position: 'absolute',
    borderColor: CANVAS_COLOURS.casing,
    borderWidth: CASING_EDGE_WIDTH,
  },
  box: { flex: 1, borderColor: CANVAS_COLOURS.selection, borderWidth: MARK_WIDTH },
  ellipse: { borderRadius: '50%' },
});
