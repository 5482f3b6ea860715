import type { ReactNode } from 'react';

import { ImageLayerView } from '@/components/drawing/image-layer-view';
import { PaperSheet } from '@/components/drawing/paper-sheet';
import { ZoomableView } from '@/components/drawing/zoomable-view';
import { convertToViewPoint, convertToViewRect } from '@/core/canvas/viewport';
import { getDistance, translatePoint } from '@/core/geometry/point';
import { clampNumber } from '@/core/numbers';
import { formatLetterIndex } from '@/core/text';
import type { DecodedImage } from '@/hooks/canvas/use-decoded-image';
import { useServices } from '@/hooks/use-app-context';
import type { Drag, ViewFrame } from '@/types/canvas';
import type { Point, Rect } from '@/types/geometry';

import { MARKER_RADIUS, PointMarker } from './point-marker';

interface MarkingCanvasProps {
  label: string;
  image: DecodedImage | null;
  /** The area that can be marked. Points outside it are moved to its border. */
  bounds: Rect;
  /** Lettered A, B, … by index. Null entries are not drawn. */
  markers: readonly (Point | null)[];
  onTap?: (point: Point) => void;
  onMoveMarker: (index: number, point: Point) => void;
  /** Drawn between the image and the markers. */
  children?: (frame: ViewFrame) => ReactNode;
}

/** A zoomable image on which points are marked by tapping and adjusted under a magnifier. */
export function MarkingCanvas({
  label,
  image,
  bounds,
  markers,
  onTap,
  onMoveMarker,
  children,
}: MarkingCanvasProps) {
  const { haptics } = useServices();

  const clampToBounds = ({ x, y }: Point) => ({
    x: clampNumber(x, bounds.x, bounds.x + bounds.width),
    y: clampNumber(y, bounds.y, bounds.y + bounds.height),
  });

  const handleTap = (point: Point) => {
    if (!onTap) return;
    haptics.playFeedback('place');
    onTap(clampToBounds(point));
  };

  const findDrag = (touch: Point, scale: number): Drag | null => {
    const distances = markers.map((marker) => (marker ? getDistance(marker, touch) : Infinity));
    const index = distances.indexOf(Math.min(...distances));
    const point = markers[index];
    if (!point || getDistance(point, touch) * scale > MARKER_RADIUS) return null;
    return {
      preview: { point, anchors: [point], isMagnified: true },
      onDrop: ({ x, y }) => onMoveMarker(index, clampToBounds(translatePoint(point, x, y))),
    };
  };

  return (
    <ZoomableView
      label={label}
      contentRect={bounds}
      magnifierImage={image}
      onTap={handleTap}
      findDrag={findDrag}
    >
      {(frame) => (
        <>
          <PaperSheet rect={convertToViewRect(frame.viewport, bounds)} />
          {image && <ImageLayerView image={image} viewport={frame.viewport} />}
          {children?.(frame)}
          {markers.map(
            (marker, index) =>
              marker && (
                <PointMarker
                  key={index}
                  centre={convertToViewPoint(frame.viewport, marker)}
                  letter={formatLetterIndex(index)}
                />
              ),
          )}
        </>
      )}
    </ZoomableView>
  );
}
