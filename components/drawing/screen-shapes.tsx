import type { Size } from '@/types/geometry';
import type { Shape } from '@/types/scene';

import { ViewportSvg } from './scene-painter';
import { ShapeList } from './shape-painter';

/** Paints shapes whose coordinates are view points, so they keep their size at every zoom. */
export function ScreenShapes({ shapes, size }: { shapes: readonly Shape[]; size: Size }) {
  return (
    <ViewportSvg frame={{ size, viewport: { x: 0, y: 0, scale: 1 } }}>
      <ShapeList shapes={shapes} minStrokeWidth={0} />
    </ViewportSvg>
  );
}
