import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { PAPER_WHITE } from '@/core/scene/colours';
import type { DisplayImage } from '@/types/canvas';
import type { Scene } from '@/types/scene';

import { SceneView } from './scene-view';

interface PngStageProps {
  scene: Scene;
  image: DisplayImage | null;
  /** Width of the PNG in physical pixels. */
  pixelWidth: number;
  /** Called once, when `view` is laid out and shows all of its images. */
  onReady: (view: View) => void;
  onError: (error: Error) => void;
}

const DISPLAY_TIMEOUT_MS = 20_000;

/**
 * The view that `viewCapturer.capturePng` captures. Mount one per PNG, behind an opaque progress
 * screen: a transparent or unmounted view captures blank.
 */
export function PngStage({ scene, image, pixelWidth, onReady, onError }: PngStageProps) {
  const viewRef = useRef<View>(null);
  const [isLaidOut, setLaidOut] = useState(false);
  const [isDisplayed, setDisplayed] = useState(false);
  const isReady = isLaidOut && isDisplayed;

  const reportReady = useEffectEvent(() => viewRef.current && onReady(viewRef.current));
  const reportTimeout = useEffectEvent(() =>
    onError(new Error(`PngStage was not displayed within ${DISPLAY_TIMEOUT_MS} ms`)),
  );

  useEffect(() => {
    if (isReady) {
      const frameRequest = requestAnimationFrame(() => reportReady());
      return () => cancelAnimationFrame(frameRequest);
    }
    const timeout = setTimeout(() => reportTimeout(), DISPLAY_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isReady]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.stage} onLayout={() => setLaidOut(true)}>
      <SceneView
        scene={scene}
        image={image}
        width={pixelWidth / PixelRatio.get()}
        onDisplay={() => setDisplayed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    left: 0,
    top: 0,
    backgroundColor: PAPER_WHITE,
    pointerEvents: 'none',
  },
});
