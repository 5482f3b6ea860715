import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { SPACING } from '@/constants/metrics';
import { getViewportMatrix } from '@/core/canvas/viewport';
import { invertMatrix } from '@/core/geometry/matrix';
import { useCanvasGesture, type CanvasHandlers } from '@/hooks/canvas/use-canvas-gesture';
import type { DecodedImage } from '@/hooks/canvas/use-decoded-image';
import { useViewport, type ViewportCommands } from '@/hooks/canvas/use-viewport';
import type { ViewFrame, Viewport } from '@/types/canvas';
import type { Rect, Size } from '@/types/geometry';

import { DragLayer } from './drag-layer';
import { getTransformStyle, layerStyles } from './view-styles';
import { ZoomButtons } from './zoom-buttons';

interface ZoomableViewProps extends CanvasHandlers {
  ref?: Ref<ViewportCommands>;
  label: string;
  /** Fitted on first layout. Changing it later does not move the viewport. */
  contentRect: Rect;
  /** Shown in the magnifier. Requires the content coordinates to be this image's pixels. */
  magnifierImage?: DecodedImage | null;
  /** False when the parent places ZoomButtons itself. */
  hasZoomButtons?: boolean;
  /** Shown in the top left corner, in the same direction as the zoom buttons. */
  leadingButtons?: ReactNode;
  /** Draws the content in view points, typically with ImageLayerView and ViewportSvg. */
  children: (frame: ViewFrame) => ReactNode;
}

/** Fills its parent with a surface that pans, pinches, wheel-zooms, taps and drags. */
export function ZoomableView(props: ZoomableViewProps) {
  const {
    ref,
    label,
    contentRect,
    magnifierImage = null,
    hasZoomButtons = true,
    leadingButtons,
    children,
    ...handlers
  } = props;
  const viewRef = useRef<View>(null);
  const { frame, liveViewport, limits, commands, commitViewport, resizeView } = useViewport(
    contentRect,
    viewRef,
  );
  const { gesture, dragPreview, dragOffset, dragTrail } = useCanvasGesture({
    handlers,
    liveViewport,
    limits,
    commitViewport,
  });
  // `commands` changes with every commit; a ref keeps the buttons from rendering each time.
  const commandsRef = useRef<ViewportCommands>(null);
  useImperativeHandle(commandsRef, () => commands, [commands]);
  useImperativeHandle(ref, () => commands, [commands]);
  const buttonDirection = frame && isLetterboxed(contentRect, frame.size) && styles.buttonRow;

  return (
    <View style={styles.surface}>
      <View
        ref={viewRef}
        accessible
        role="img"
        aria-label={label}
        style={styles.surface}
        onLayout={({ nativeEvent: { layout } }) =>
          resizeView({ width: layout.width, height: layout.height })
        }
      >
        {frame && (
          <LiveTransform frame={frame} liveViewport={liveViewport}>
            {children(frame)}
          </LiveTransform>
        )}
        {frame && dragPreview && (
          <DragLayer
            preview={dragPreview}
            frame={frame}
            offset={dragOffset}
            trail={dragTrail}
            magnifierImage={magnifierImage}
          />
        )}
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
      </View>
      {frame && hasZoomButtons && (
        <View style={[styles.buttons, styles.trailing, buttonDirection]}>
          <ZoomButtons kind="floating" commandsRef={commandsRef} />
        </View>
      )}
      {leadingButtons && (
        <View style={[styles.buttons, styles.leading, buttonDirection]}>{leadingButtons}</View>
      )}
    </View>
  );
}

/** Whether the fitted content leaves its free space above and below, rather than at the sides. */
function isLetterboxed(content: Size, view: Size): boolean {
  return content.width / content.height > view.width / view.height;
}

interface LiveTransformProps {
  frame: ViewFrame;
  liveViewport: SharedValue<Viewport>;
  children: ReactNode;
}

/**
 * The UI thread applies the live viewport, and React undoes the committed one in the same commit
 * that redraws `children` for it. Neither waits for the other, so a commit cannot cause a jump.
 */
function LiveTransform({ frame, liveViewport, children }: LiveTransformProps) {
  const liveStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveViewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const inverseStyle = getTransformStyle(invertMatrix(getViewportMatrix(frame.viewport)));
  return (
    <Animated.View style={[layerStyles.origin, styles.content, liveStyle]}>
      <View style={[layerStyles.origin, styles.content, inverseStyle]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  content: { width: '100%', height: '100%', pointerEvents: 'none' },
  buttons: { position: 'absolute', top: SPACING.sm, gap: SPACING.xs },
  leading: { left: SPACING.sm },
  trailing: { right: SPACING.sm },
  buttonRow: { flexDirection: 'row' },
});
