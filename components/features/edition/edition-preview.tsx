import { PaperSheet } from '@/components/drawing/paper-sheet';
import { ScenePainter } from '@/components/drawing/scene-painter';
import { ZoomableView } from '@/components/drawing/zoomable-view';
import { convertToViewRect } from '@/core/canvas/viewport';
import { updateLayout } from '@/core/edits/layout-edits';
import { createRectFromSize } from '@/core/geometry/rect';
import { buildMapPage } from '@/core/page/map-page';
import { useDecodedImage } from '@/hooks/canvas/use-decoded-image';
import { useTranslator } from '@/hooks/use-translator';
import type { DisplayImage } from '@/types/canvas';
import type { MapDocument } from '@/types/document';

const MASK_OPACITY = 0.6;
const MIN_STROKE_WIDTHS = { course: 1.5 };

interface EditionPreviewProps {
  /** The document after the edition, whose image has not been stored yet. */
  document: MapDocument;
  image: DisplayImage;
}

export function EditionPreview({ document, image }: EditionPreviewProps) {
  const translator = useTranslator();
  const { decodedImage } = useDecodedImage(image);
  // The title and the panel would cover part of the image under review.
  const documentWithoutBlocks = updateLayout(document, null, {
    showTitle: false,
    showDescPanel: false,
  });
  const { scene } = buildMapPage(documentWithoutBlocks, null, {
    translator,
    date: null,
    audience: 'setter',
  });
  const pageRect = createRectFromSize(scene);

  return (
    <ZoomableView label={translator.t('edition.review.preview')} contentRect={pageRect}>
      {(frame) => (
        <>
          <PaperSheet rect={convertToViewRect(frame.viewport, pageRect)} />
          <ScenePainter
            layers={scene.layers}
            image={decodedImage}
            frame={frame}
            maskOpacity={MASK_OPACITY}
            minStrokeWidths={MIN_STROKE_WIDTHS}
          />
        </>
      )}
    </ZoomableView>
  );
}
