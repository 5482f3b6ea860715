import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/metrics';
import { CANVAS_COLOURS } from '@/constants/palette';
import { getFitFactor, scaleSize } from '@/core/geometry/size';
import { getRotatedSize, type Crop } from '@/core/image/crop';
import { useTranslator } from '@/hooks/use-translator';
import { useLayoutSize } from '@/hooks/window/use-layout-size';
import type { DisplayImage } from '@/types/canvas';
import type { Size } from '@/types/geometry';

import { CropFrame, HANDLE_OVERHANG } from './crop-frame';

export interface CropProps {
  crop: Crop;
  onChange: (crop: Crop) => void;
}

interface CropViewProps extends CropProps {
  image: DisplayImage;
}

/** Fills its parent with the rotated image under a draggable crop frame. */
export function CropView(props: CropViewProps) {
  const { t } = useTranslator();
  const [viewSize, handleLayout] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label={t('imageImport.crop.preview')}
      onLayout={handleLayout}
      style={[styles.centred, styles.view]}
    >
      {viewSize && <FittedImage {...props} viewSize={viewSize} />}
    </View>
  );
}

function FittedImage({ image, crop, onChange, viewSize }: CropViewProps & { viewSize: Size }) {
  const overhang = 2 * HANDLE_OVERHANG;
  const rotated = getRotatedSize(image, crop.quarterTurns);
  const maxSize = {
    width: Math.max(viewSize.width - overhang, 1),
    height: Math.max(viewSize.height - overhang, 1),
  };
  const size = scaleSize(rotated, getFitFactor(rotated, maxSize));

  return (
    <View
      style={[styles.centred, { width: size.width + overhang, height: size.height + overhang }]}
    >
      <Image
        source={{ uri: image.uri }}
        cachePolicy="none"
        accessibilityLabel=""
        style={[
          styles.image,
          getRotatedSize(size, crop.quarterTurns),
          { transform: [{ rotate: `${crop.quarterTurns * 90}deg` }] },
        ]}
      />
      <CropFrame
        imageSize={size}
        margins={crop.margins}
        onChange={(margins) => onChange({ ...crop, margins })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  // The margin keeps the handles out of the edge zones of Android's back gesture.
  view: { flex: 1, marginHorizontal: SPACING.md },
  image: { backgroundColor: CANVAS_COLOURS.paper },
});
