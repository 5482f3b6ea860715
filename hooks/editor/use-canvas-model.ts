import { buildCanvasModel, shouldShowOtherControls } from '@/core/canvas/canvas-model';
import { createLatestValueCache } from '@/core/memoize';
import { useServices } from '@/hooks/use-app-context';
import { useOpenDocument } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useTranslator } from '@/hooks/use-translator';
import type { MapDocument } from '@/types/document';
import type { CanvasModel } from '@/types/editor';

/** Shared by components and handlers. */
const getCachedModel = createLatestValueCache<CanvasModel>();

export function useCanvasModelGetter() {
  const translator = useTranslator();
  const services = useServices();
  return (document: MapDocument, courseId: string | null, showOtherControls: boolean) =>
    getCachedModel([document, courseId, showOtherControls, translator], () =>
      buildCanvasModel(document, courseId, {
        translator,
        showOtherControls,
        date: services.getCurrentDate(),
      }),
    );
}

/** Re-renders after every edit. */
export function useCanvasModel(): CanvasModel {
  const getModel = useCanvasModelGetter();
  const document = useOpenDocument();
  const courseId = useEditorStore((state) => state.activeCourseId);
  const showOtherControls = useEditorStore(shouldShowOtherControls);
  return getModel(document, courseId, showOtherControls);
}
