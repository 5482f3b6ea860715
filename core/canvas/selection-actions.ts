import { updateCourse } from '@/core/edits/course-edits';
import { updateLayout, updatePageSetup } from '@/core/edits/layout-edits';
import { updateLegStyle } from '@/core/edits/leg-edits';
import { omitKeys } from '@/core/immutable';
import { UNPRINTABLE_MARGIN_MM } from '@/core/page/paper';
import type { MessageKey } from '@/locales/translator';
import type { MapDocument } from '@/types/document';
import type { CanvasModel, EditorPanel } from '@/types/editor';
import type { PageItem } from '@/types/map-page';

import { getHandles, splitLongestEdge } from './handles';
import { createSelection, type EditorOutcome } from './outcome';

interface SelectionAction {
  labelKey: MessageKey;
  /** Present on a toggle. */
  isChecked?: boolean;
  resolveOutcome: () => EditorOutcome;
}

/** What the selection card offers for `item`, besides moving and deleting it. */
export function getSelectionActions(
  model: CanvasModel,
  item: PageItem,
  handleIndex: number | null,
): SelectionAction[] {
  const { document, courseId } = model;
  const { course, layout } = model.resolved;
  switch (item.kind) {
    case 'control':
      return [createPanelAction({ kind: 'controlDetail', controlId: item.controlId })];
    case 'title':
    case 'descriptionPanel':
      return [createPanelAction(item)];
    case 'overlay':
      return [createPanelAction(item), ...getVertexActions(model, item, handleIndex)];
    case 'leg':
      return getLegActions(model, item.legIndex, handleIndex);
    case 'number': {
      if (!course?.manualNumberPos[item.controlId] || layout.autoNumbers) return [];
      const manualNumberPos = omitKeys(course.manualNumberPos, [item.controlId]);
      return [createResetAction(() => updateCourse(document, course.id, { manualNumberPos }))];
    }
    case 'frame':
      if (!(course ?? document).frameCentre) return [];
      return [createResetAction(() => updatePageSetup(document, courseId, { frameCentre: null }))];
  }
}

/** The Title and Descriptions tools: make the block visible, select it and open its settings. */
export function resolveBlockTool(
  { document, courseId, resolved, page }: CanvasModel,
  kind: 'title' | 'descriptionPanel',
): EditorOutcome {
  const view = { ...createSelection({ kind }), panel: { kind } };
  if (page.regions[kind]) return { view };
  if (kind === 'title')
    return { view, document: updateLayout(document, courseId, { showTitle: true }) };
  // A page omits an automatic panel that finds no free space, but never a placed one.
  const topRightCorner = { x: page.scene.width, y: UNPRINTABLE_MARGIN_MM };
  const needsPosition = resolved.visits.length > 0;
  const descPanelPos = resolved.layout.descPanelPos ?? (needsPosition ? topRightCorner : null);
  return {
    view,
    document: updateLayout(document, courseId, { showDescPanel: true, descPanelPos }),
  };
}

function createPanelAction(panel: EditorPanel): SelectionAction {
  return { labelKey: 'editor.selection.edit', resolveOutcome: () => ({ view: { panel } }) };
}

function createResetAction(resetPosition: () => MapDocument): SelectionAction {
  return {
    labelKey: 'editor.selection.automatic',
    resolveOutcome: () => ({ document: resetPosition() }),
  };
}

function getLegActions(
  model: CanvasModel,
  legIndex: number,
  handleIndex: number | null,
): SelectionAction[] {
  const leg = model.resolved.legs[legIndex];
  const vertexActions = getVertexActions(model, { kind: 'leg', legIndex }, handleIndex);
  if (!leg) return [];
  const legActions: SelectionAction[] = [
    {
      labelKey: 'editor.selection.insertControl',
      resolveOutcome: () => ({ view: { isAddingVisits: true, isShowingTools: false, tool: null } }),
    },
    {
      labelKey: 'editor.selection.marked',
      isChecked: leg.marked,
      resolveOutcome: () => ({
        document: updateLegStyle(model.document, leg.from.id, leg.to.id, { marked: !leg.marked }),
      }),
    },
  ];
  return [...vertexActions, ...legActions];
}

function getVertexActions(
  model: CanvasModel,
  item: PageItem,
  handleIndex: number | null,
): SelectionAction[] {
  const split = splitLongestEdge(model, item);
  if (!split) return [];
  const noun = item.kind === 'leg' ? 'Bend' : 'Corner';
  const addAction: SelectionAction = {
    labelKey: `editor.selection.add${noun}`,
    resolveOutcome: () => ({ document: split.document, view: { handleIndex: split.handleIndex } }),
  };
  const handle = handleIndex === null ? undefined : getHandles(model, item)[handleIndex];
  const removeVertex = handle?.removeVertex;
  if (!removeVertex) return [addAction];
  const removeAction: SelectionAction = {
    labelKey: `editor.selection.remove${noun}`,
    resolveOutcome: () => ({ document: removeVertex(), view: { handleIndex: null } }),
  };
  return [removeAction, addAction];
}
