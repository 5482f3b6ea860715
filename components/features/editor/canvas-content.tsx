import { StyleSheet, View } from 'react-native';

import { PaperSheet, PaperSurround } from '@/components/drawing/paper-sheet';
import { ScenePainter } from '@/components/drawing/scene-painter';
import { getRectStyle } from '@/components/drawing/view-styles';
import { Icon } from '@/components/ui';
import { LIGHT_PALETTE } from '@/constants/palette';
import { convertToViewRect } from '@/core/canvas/viewport';
import { getImageBounds } from '@/core/document/image-extent';
import type { DecodedImage } from '@/hooks/canvas/use-decoded-image';
import { useCanvasModel } from '@/hooks/editor/use-canvas-model';
import { usePalette } from '@/hooks/use-palette';
import type { ViewFrame } from '@/types/canvas';
import type { PrintFrame } from '@/types/map-page';

interface CanvasContentProps {
  /** Its viewport maps image pixels, so the map stays still when the print frame moves. */
  frame: ViewFrame;
  image: DecodedImage | null;
  isImageMissing: boolean;
}

const MASK_OPACITY = 0.72;
const MIN_STROKE_WIDTHS = { course: 1.5, 'other-controls': 1.5 };

export function CanvasContent({ frame, image, isImageMissing }: CanvasContentProps) {
  const palette = usePalette();
  const { document, page } = useCanvasModel();
  const { paperRect, paperFrame } = placePaper(frame, page.frame);

  return (
    <>
      <PaperSheet rect={paperRect} />
      {isImageMissing && (
        <View
          style={[
            styles.placeholder,
            getRectStyle(convertToViewRect(frame.viewport, getImageBounds(document))),
          ]}
        >
          <Icon name="image-outline" size={64} colour={LIGHT_PALETTE.outline} />
        </View>
      )}
      <ScenePainter
        layers={page.scene.layers}
        image={image}
        frame={paperFrame}
        maskOpacity={MASK_OPACITY}
        minStrokeWidths={MIN_STROKE_WIDTHS}
      />
      <PaperSurround rect={paperRect} viewSize={frame.size} colour={palette.insetTranslucent} />
    </>
  );
}

/** The page in view points, and the frame whose viewport maps paper millimetres. */
function placePaper({ size, viewport }: ViewFrame, { imageRect, mmPerPixel }: PrintFrame) {
  const paperRect = convertToViewRect(viewport, imageRect);
  const paperViewport = { x: paperRect.x, y: paperRect.y, scale: viewport.scale / mmPerPixel };
  return { paperRect, paperFrame: { size, viewport: paperViewport } };
}

const styles = StyleSheet.create({
  // It lies on the paper, which is white in both colour schemes.
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: LIGHT_PALETTE.hairline,
  },
});
