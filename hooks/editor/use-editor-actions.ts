import { shouldShowOtherControls } from '@/core/canvas/canvas-model';
import { findEditorDrag, resolvePanStart } from '@/core/canvas/drags';
import { resolveNudge, type EditorContext, type EditorOutcome } from '@/core/canvas/outcome';
import { resolveTap } from '@/core/canvas/taps';
import type { CanvasHandlers } from '@/hooks/canvas/use-canvas-gesture';
import { useServices, useStores } from '@/hooks/use-app-context';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';
import { getOpenDocument } from '@/store/document-store';
import type { Point } from '@/types/geometry';

import { useCanvasModelGetter } from './use-canvas-model';

/** Applies the rules in core/canvas to the stores. It subscribes to neither of them. */
export function useEditorActions() {
  const { documentStore, editorStore } = useStores();
  const { haptics, generateId } = useServices();
  const translator = useTranslator();
  const notices = useNotices();
  const getModel = useCanvasModelGetter();

  const getDocument = () => getOpenDocument(documentStore.getState());

  const getContext = (): EditorContext => {
    const view = editorStore.getState();
    const model = getModel(getDocument(), view.activeCourseId, shouldShowOtherControls(view));
    return { model, view, translator, generateId };
  };

  const unlockAction = {
    label: translator.t('editor.unlock'),
    onPress: () =>
      documentStore.getState().applyEdit((document) => ({ ...document, locked: false })),
  };

  const applyOutcome = ({ document, view, noticeKey }: EditorOutcome, mergeKey?: string) => {
    const hasChanged = document && documentStore.getState().applyEdit(() => document, mergeKey);
    // Merged edits repeat quickly, and their button already gives feedback.
    if (hasChanged && mergeKey === undefined) haptics.playFeedback('place');
    if (view) editorStore.getState().updateView(view);
    if (noticeKey) {
      const action = noticeKey === 'editor.notices.locked' ? unlockAction : undefined;
      notices.showInfo(translator.t(noticeKey), action);
    }
  };

  /** Shows a notice for an undone calibration, which is barely visible on the canvas. */
  const undoLastEdit = () => {
    const before = getDocument();
    documentStore.getState().undoLastEdit();
    const after = getDocument();
    // Undoing a new edition changes `metresPerPixel` too, but not the ground size.
    if (before.imageUri === after.imageUri && before.metresPerPixel !== after.metresPerPixel) {
      notices.showWarning(translator.t('calibration.undone'));
    }
  };

  const canvasHandlers: CanvasHandlers = {
    onTap: (point, scale) => applyOutcome(resolveTap(getContext(), { point, scale })),
    onPanStart: (point, scale) => applyOutcome(resolvePanStart(getContext(), { point, scale })),
    findDrag: (point, scale) => {
      const context = getContext();
      const drag = findEditorDrag(context, { point, scale });
      if (!drag) return null;
      const onDrop = (offset: Point) => {
        // The outcome derives from the document at touch-down, so it would revert a later undo.
        const isCurrent = documentStore.getState().history?.present === context.model.document;
        if (isCurrent) applyOutcome(drag.resolveDrop(offset));
      };
      return { preview: drag.preview, onDrop };
    },
  };

  return {
    canvasHandlers,
    getContext,
    applyOutcome,
    undoLastEdit,
    /** `offset` is in image pixels. Successive nudges of one item form one undo step. */
    nudgeSelection: (offset: Point) => {
      const context = getContext();
      const { activeCourseId, selection, handleIndex } = context.view;
      const mergeKey = `nudge ${JSON.stringify([activeCourseId, selection, handleIndex])}`;
      applyOutcome(resolveNudge(context, offset), mergeKey);
    },
  };
}
