import { addOverlay } from '@/core/edits/overlay-edits';
import type { MessageKey, Translator } from '@/locales/translator';
import type { IdGenerator, MapDocument } from '@/types/document';
import type { CanvasModel, EditorViewState } from '@/types/editor';
import type { Point } from '@/types/geometry';
import type { PageItem } from '@/types/map-page';
import type { Overlay } from '@/types/overlay';

import { getHandles } from './handles';
import { getItemMovable, type Movable } from './movables';
import { createAreaOverlay } from './new-overlays';

/** Everything that the editor's rules read. */
export interface EditorContext {
  model: CanvasModel;
  view: EditorViewState;
  translator: Translator;
  generateId: IdGenerator;
}

/** What an input does. An omitted part stays as it is. */
export interface EditorOutcome {
  document?: MapDocument;
  view?: Partial<EditorViewState>;
  noticeKey?: MessageKey;
}

export function createSelection(selection: PageItem | null): Partial<EditorViewState> {
  return { selection, handleIndex: null };
}

/** The selected handle, or else the selected item. */
export function getSelectedMovable(
  model: CanvasModel,
  { selection, handleIndex }: Pick<EditorViewState, 'selection' | 'handleIndex'>,
): Movable | null {
  if (!selection) return null;
  const handle = handleIndex === null ? null : getHandles(model, selection)[handleIndex];
  return handle ?? getItemMovable(model, selection);
}

export function resolveMove(model: CanvasModel, movable: Movable, offset: Point): EditorOutcome {
  if (model.document.locked) return { noticeKey: 'editor.notices.locked' };
  return { document: movable.moveByOffset(offset) };
}

export function resolveNudge({ model, view }: EditorContext, offset: Point): EditorOutcome {
  const movable = getSelectedMovable(model, view);
  return movable ? resolveMove(model, movable, offset) : {};
}

export function resolveNewOverlay(model: CanvasModel, overlay: Overlay): EditorOutcome {
  const item = { kind: 'overlay', overlayId: overlay.id } as const;
  return {
    document: addOverlay(model.document, overlay),
    view: {
      ...createSelection(item),
      draftPoints: [],
      panel: overlay.kind === 'text' ? item : null,
    },
  };
}

export function resolveNewArea(context: EditorContext, points: readonly Point[]): EditorOutcome {
  const overlay = createAreaOverlay(context.model, context.view, context.generateId(), points);
  if (!overlay) return { view: { draftPoints: [] }, noticeKey: 'editor.notices.areaTooSmall' };
  return resolveNewOverlay(context.model, overlay);
}
