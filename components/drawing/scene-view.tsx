import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAPER_WHITE } from '@/core/scene/colours';
import { useDecodedImage } from '@/hooks/canvas/use-decoded-image';
import type { DisplayImage } from '@/types/canvas';
import type { Scene } from '@/types/scene';

import { ScenePainter } from './scene-painter';

interface SceneViewProps {
  scene: Scene;
  image: DisplayImage | null;
  /** Points. The height follows from the scene's proportions. */
  width: number;
  /** Called when every image layer is on screen, or on mount when there is none to wait for. */
  onDisplay?: () => void;
}

/** A static page, clipped to the paper. It is decorative: the parent supplies any label. */
export function SceneView({ scene, image, width, onDisplay }: SceneViewProps) {
  const imageLayers = image ? scene.layers.filter((layer) => layer.kind === 'image') : [];
  const { decodedImage } = useDecodedImage(imageLayers.length > 0 ? image : null);
  const [displayedKeys, setDisplayedKeys] = useState<string[]>([]);
  const isDisplayed = imageLayers.every((layer) => displayedKeys.includes(layer.key));

  const reportDisplay = useEffectEvent(() => onDisplay?.());
  useEffect(() => {
    if (isDisplayed) reportDisplay();
  }, [isDisplayed]);

  const scale = width / scene.width;
  const size = { width, height: scene.height * scale };
  return (
    <View aria-hidden style={[styles.paper, size]}>
      {width > 0 && (
        <ScenePainter
          layers={scene.layers}
          image={decodedImage}
          frame={{ viewport: { x: 0, y: 0, scale }, size }}
          onImageDisplay={onDisplay && ((key) => setDisplayedKeys((keys) => [...keys, key]))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: PAPER_WHITE, overflow: 'hidden', pointerEvents: 'none' },
});
