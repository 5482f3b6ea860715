import { ImageLayerView } from '@/components/drawing/image-layer-view';
import { ScreenShapes } from '@/components/drawing/screen-shapes';
import { ZoomableView } from '@/components/drawing/zoomable-view';
import { ScaleBar } from '@/components/features/calibration/scale-bar';
import { getViewportMatrix } from '@/core/canvas/viewport';
import { buildControlSketch } from '@/core/course/course-sketch';
import { resolveCourse } from '@/core/course/resolve-course';
import { getImageBounds } from '@/core/document/image-extent';
import { useDecodedImage } from '@/hooks/canvas/use-decoded-image';
import { useTranslator } from '@/hooks/use-translator';
import type { DisplayImage } from '@/types/canvas';
import type { MapDocument } from '@/types/document';

interface PlacementPreviewProps {
  document: MapDocument;
  image: DisplayImage | null;
  metresPerPixel: number | null;
}

/** All controls as they will be after the import, with a scale bar to check against the image. */
export function PlacementPreview({ document, image, metresPerPixel }: PlacementPreviewProps) {
  const translator = useTranslator();
  const { decodedImage } = useDecodedImage(image);
  const allControls = resolveCourse(document, null);
  return (
    <ZoomableView
      label={translator.t('courseFile.review.preview')}
      contentRect={getImageBounds(document)}
    >
      {({ viewport, size }) => (
        <>
          {decodedImage && <ImageLayerView image={decodedImage} viewport={viewport} />}
          <ScreenShapes
            size={size}
            shapes={buildControlSketch(allControls, getViewportMatrix(viewport))}
          />
          {metresPerPixel !== null && <ScaleBar metresPerPoint={metresPerPixel / viewport.scale} />}
        </>
      )}
    </ZoomableView>
  );
}
