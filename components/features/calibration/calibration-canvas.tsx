import { CasedPath } from '@/components/drawing/cased-path';
import { ViewportSvg } from '@/components/drawing/scene-painter';
import { MarkingCanvas } from '@/components/features/alignment/marking-canvas';
import { getImageBounds } from '@/core/document/image-extent';
import { formatPolylinePath } from '@/core/scene/path-data';
import { useDecodedMapImage } from '@/hooks/canvas/use-decoded-map-image';
import type { Calibration } from '@/hooks/import/use-calibration';
import { useTranslator } from '@/hooks/use-translator';

import { ScaleBar } from './scale-bar';

export function CalibrationCanvas({ calibration }: { calibration: Calibration }) {
  const { document, input, result, markPoint, movePoint } = calibration;
  const { t } = useTranslator();
  const { decodedImage } = useDecodedMapImage();
  const isMarking = input.method === 'points';
  const points = isMarking ? input.points : [];

  return (
    <MarkingCanvas
      label={t('calibration.canvas')}
      image={decodedImage}
      bounds={getImageBounds(document)}
      markers={points}
      onTap={isMarking ? markPoint : undefined}
      onMoveMarker={movePoint}
    >
      {(frame) => (
        <>
          {points.length === 2 && (
            <ViewportSvg frame={frame}>
              <CasedPath isDashed data={formatPolylinePath(points)} scale={frame.viewport.scale} />
            </ViewportSvg>
          )}
          {result.metresPerPixel !== null && (
            <ScaleBar metresPerPoint={result.metresPerPixel / frame.viewport.scale} />
          )}
        </>
      )}
    </MarkingCanvas>
  );
}
