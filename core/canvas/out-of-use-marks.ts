import { getDisplayCode } from '@/core/document/codes';
import { translatePoint } from '@/core/geometry/point';
import { INK_GREY } from '@/core/scene/colours';
import { formatCirclePath, formatPolylinePath } from '@/core/scene/path-data';
import type { CanvasModel } from '@/types/editor';
import type { Shape } from '@/types/scene';

import { getCircleRadius, getOutOfUseControls } from './canvas-model';

/** A struck-out grey circle with its code for each control that is out of use. */
export function buildOutOfUseShapes(model: CanvasModel): Shape[] {
  const radius = getCircleRadius(model);
  return getOutOfUseControls(model).flatMap((control): Shape[] => {
    const strike = [
      translatePoint(control, -radius, -radius),
      translatePoint(control, radius, radius),
    ];
    return [
      {
        kind: 'path',
        data: formatCirclePath(control, radius) + formatPolylinePath(strike),
        stroke: INK_GREY,
        strokeWidth: radius / 8,
      },
      {
        kind: 'text',
        ...translatePoint(control, radius, -radius / 2),
        text: getDisplayCode(control),
        fontSize: radius * 1.5,
        fill: INK_GREY,
        haloWidth: radius / 12,
      },
    ];
  });
}
