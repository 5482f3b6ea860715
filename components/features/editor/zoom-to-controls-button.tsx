import type { RefObject } from 'react';

import { IconButton } from '@/components/ui';
import { getCourseViewRect } from '@/core/canvas/canvas-model';
import type { ViewportCommands } from '@/hooks/canvas/use-viewport';
import { useEditorActions } from '@/hooks/editor/use-editor-actions';
import { useDocumentValue } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';

interface ZoomToControlsButtonProps {
  commandsRef: RefObject<ViewportCommands | null>;
}

/** A whole page on a phone is too small for its numbers to be read or its controls tapped. */
export function ZoomToControlsButton({ commandsRef }: ZoomToControlsButtonProps) {
  const { t } = useTranslator();
  const { getContext } = useEditorActions();
  const hasControls = useDocumentValue(({ controls }) => controls.length > 0);
  if (!hasControls) return null;

  const zoomToControls = () => {
    const { model, view } = getContext();
    // While adding, any control of the map may be the next one.
    const courseId = view.isAddingVisits ? null : model.courseId;
    commandsRef.current?.fitRect(getCourseViewRect(model.document, courseId));
  };

  return (
    <IconButton
      kind="floating"
      icon="locate-outline"
      label={t('editor.zoomToControls')}
      onPress={zoomToControls}
    />
  );
}
