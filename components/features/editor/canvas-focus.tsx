import { useEffect, useEffectEvent, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';

import { useCoveredHeight } from '@/components/ui';
import { getSelectedMovable } from '@/core/canvas/outcome';
import { getBoundingRect } from '@/core/geometry/rect';
import { useEditorActions } from '@/hooks/use-editor-actions';
import { useEditorStore } from '@/hooks/use-editor-store';
import type { ViewportCommands } from '@/hooks/use-viewport';

import { SELECTION_CARD_CLEARANCE } from './selection-card';

interface CanvasFocusProps {
  /** Changes when a side panel opens. */
  viewWidth: number;
  viewRef: RefObject<View | null>;
  commandsRef: RefObject<ViewportCommands | null>;
}

/** Pans to a requested point, and keeps the selection clear of the sheet and the selection card. */
export function CanvasFocus({ viewWidth, viewRef, commandsRef }: CanvasFocusProps) {
  const { getContext } = useEditorActions();
  const selection = useEditorStore((state) => state.selection);
  const focusPoint = useEditorStore((state) => state.focusPoint);
  const updateView = useEditorStore((state) => state.updateView);
  const sheetTop = useWindowDimensions().height - useCoveredHeight();

  const bringIntoView = useEffectEvent((viewBottom: number) => {
    const coveredHeight = Math.max(viewBottom - sheetTop, SELECTION_CARD_CLEARANCE);
    if (focusPoint) {
      commandsRef.current?.centreOnPoint(focusPoint, coveredHeight);
      updateView({ focusPoint: null });
      return;
    }
    const { model, view } = getContext();
    const preview = getSelectedMovable(model, view)?.preview;
    if (!preview) return;
    commandsRef.current?.revealRect(
      getBoundingRect(preview.outline ?? [preview.point]),
      coveredHeight,
    );
  });

  useEffect(() => {
    if (!selection && !focusPoint) return;
    viewRef.current?.measureInWindow((_x, y, _width, height) => bringIntoView(y + height));
  }, [selection, focusPoint, sheetTop, viewWidth, viewRef]);

  return null;
}
