import { Image } from 'expo-image';
import { View } from 'react-native';

import { getViewportMatrix, convertToViewRect } from '@/core/canvas/viewport';
import { composeMatrices, createTranslation, IDENTITY_MATRIX } from '@/core/geometry/matrix';
import { createRectFromSize } from '@/core/geometry/rect';
import type { DecodedImage } from '@/hooks/canvas/use-decoded-image';
import type { Viewport } from '@/types/canvas';
import type { ImageLayer } from '@/types/scene';

import { getRectStyle, getTransformStyle, layerStyles } from './view-styles';

interface ImageLayerViewProps {
  image: DecodedImage;
  viewport: Viewport;
  /** When omitted, the whole image is drawn and the content coordinates are its pixels. */
  layer?: ImageLayer;
  onDisplay?: () => void;
}

/** react-native-svg's Image is downsampled on Android and decoded once per copy on iOS. */
export function ImageLayerView({ image, viewport, layer, onDisplay }: ImageLayerViewProps) {
  const source = layer?.source ?? createRectFromSize(image);
  const clip = layer?.clip && convertToViewRect(viewport, layer.clip);
  const sourceToParent = composeMatrices(
    createTranslation(source.x, source.y),
    layer?.transform ?? IDENTITY_MATRIX,
    getViewportMatrix(viewport),
    clip ? createTranslation(-clip.x, -clip.y) : IDENTITY_MATRIX,
  );
  const piece = (
    <View
      style={[
        layerStyles.origin,
        layerStyles.clipped,
        { width: source.width, height: source.height, opacity: layer?.opacity },
        getTransformStyle(sourceToParent),
      ]}
    >
      <FullSizeImage image={image} left={-source.x} top={-source.y} onDisplay={onDisplay} />
    </View>
  );
  return clip ? <View style={[getRectStyle(clip), layerStyles.clipped]}>{piece}</View> : piece;
}

interface FullSizeImageProps {
  image: DecodedImage;
  left: number;
  top: number;
  onDisplay?: () => void;
}

/** One point per pixel. Only ancestors' transforms change, so the bitmap is never resampled. */
export function FullSizeImage({ image, left, top, onDisplay }: FullSizeImageProps) {
  return (
    <Image
      source={image.bitmap}
      style={{ position: 'absolute', left, top, width: image.width, height: image.height }}
      contentFit="fill"
      allowDownscaling={false}
      loading="eager"
      accessibilityLabel=""
      onDisplay={onDisplay}
    />
  );
}
