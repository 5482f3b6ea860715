import { useShallow } from 'zustand/react/shallow';

import { CasedPath } from '@/components/drawing/cased-path';
import { ViewportSvg } from '@/components/drawing/scene-painter';
import { ShapeList } from '@/components/drawing/shape-painter';
import { CANVAS_COLOURS } from '@/constants/palette';
import { buildOutOfUseShapes } from '@/core/canvas/out-of-use-marks';
import { buildSelectionMarks } from '@/core/canvas/selection-marks';
import { useCanvasModel } from '@/hooks/editor/use-canvas-model';
import { useEditorStore } from '@/hooks/use-editor-store';
import type { ViewFrame } from '@/types/canvas';

/** What the editor shows but never prints. It has its own Svg, so selecting repaints no course. */
export function CanvasMarks({ frame }: { frame: ViewFrame }) {
  const model = useCanvasModel();
  const view = useEditorStore(
    useShallow(({ selection, handleIndex, draftPoints }) => ({
      selection,
      handleIndex,
      draftPoints,
    })),
  );
  const outOfUseShapes = buildOutOfUseShapes(model);
  if (!view.selection && view.draftPoints.length === 0 && outOfUseShapes.length === 0) return null;

  const { scale } = frame.viewport;
  const marks = buildSelectionMarks(model, view, scale);
  return (
    <ViewportSvg frame={frame}>
      <ShapeList shapes={outOfUseShapes} minStrokeWidth={1 / scale} />
      <CasedPath isDashed data={marks.guides} scale={scale} />
      <CasedPath data={marks.outline} scale={scale} />
      <CasedPath data={marks.handles} scale={scale} fill={CANVAS_COLOURS.casing} />
      <CasedPath data={marks.selectedHandle} scale={scale} fill={CANVAS_COLOURS.selection} />
    </ViewportSvg>
  );
}
