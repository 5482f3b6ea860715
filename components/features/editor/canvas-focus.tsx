import { useEffect, useEffectEvent, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useCoveredHeight } from '@/components/ui';
import { getCourseViewRect } from '@/core/canvas/canvas-model';
import { getSelectedMovable } from '@/core/canvas/outcome';
import { getBoundingRect } from '@/core/geometry/rect';
import type { ViewportCommands } from '@/hooks/canvas/use-viewport';
import { useActiveCourseId } from '@/hooks/editor/use-active-course-id';
import { useEditorActions } from '@/hooks/editor/use-editor-actions';
import { useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';

/** Leaves some of the item's surroundings visible above the sheet. */
const SHEET_CLEARANCE = 24;

interface CanvasFocusProps {
  /** Changes when a side panel opens. */
  viewWidth: number;
  /** How much of the canvas the selection card covers. */
  cardHeight: number;
  viewRef: RefObject<View | null>;
  commandsRef: RefObject<ViewportCommands | null>;
}

/** Pans to a requested point, and keeps the selection clear of the sheet and the selection card. */
export function CanvasFocus({ viewWidth, cardHeight, viewRef, commandsRef }: CanvasFocusProps) {
  const { getContext } = useEditorActions();
  const selection = useEditorStore((state) => state.selection);
  const focusPoint = useEditorStore((state) => state.focusPoint);
  const updateView = useEditorStore((state) => state.updateView);
  const sheetHeight = useCoveredHeight();
  const windowHeight = useWindowDimensions().height;
  const sheetTop = sheetHeight > 0 ? windowHeight - sheetHeight - SHEET_CLEARANCE : Infinity;

  const revealFocusTarget = useEffectEvent((viewBottom: number) => {
    const coveredHeight = Math.max(viewBottom - sheetTop, cardHeight);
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
    viewRef.current?.measureInWindow((_x, y, _width, height) => revealFocusTarget(y + height));
  }, [selection, focusPoint, sheetTop, viewWidth, viewRef]);

  // These sheets edit the whole course, so all of it should stay in view while it redraws.
  const isCourseCovered = useEditorStore(
    ({ panel }) =>
      sheetHeight > 0 && (panel?.kind === 'courseControls' || panel?.kind === 'courseSettings'),
  );
  const courseId = useActiveCourseId();
  const courseRect = useDocumentValue(
    useShallow((document) => (isCourseCovered ? getCourseViewRect(document, courseId) : null)),
  );
  useEffect(() => {
    if (!courseRect) return;
    viewRef.current?.measureInWindow((_x, y, _width, height) => {
      const coveredHeight = Math.max(y + height + sheetHeight - windowHeight, 0);
      commandsRef.current?.previewRect(courseRect, coveredHeight);
    });
  }, [courseRect, windowHeight, sheetHeight, viewRef, commandsRef]);

  const refitContent = useEffectEvent(() => commandsRef.current?.refitContent());
  useEffect(() => {
    if (isCourseCovered) return () => refitContent();
  }, [isCourseCovered]);

  return null;
}
