import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useFormState, type Resolver } from 'react-hook-form';

import { findControl } from '@/core/document/queries';
import { updateControl } from '@/core/edits/control-edits';
import {
  formatControlInput,
  parseControlInput,
  validateControlInput,
  type ControlInput,
} from '@/core/input/control-input';
import type { DocumentEdit } from '@/types/document';

import { useStores } from './use-app-context';
import { useDialogs } from './use-dialogs';
import { useDiscardGuard } from './use-discard-guard';
import { useDocumentValue } from './use-document';
import { useEditorStore } from './use-editor-store';
import { useTranslator } from './use-translator';
import { useUndoableEdit } from './use-undoable-edit';

/**
 * The control that Control Detail shows, and the form for its typed fields. Before the panel closes
 * or shows another control, valid input is saved, and invalid input is discarded only on request.
 */
export function useControlForm() {
  const { documentStore, editorStore } = useStores();
  const navigation = useNavigation();
  const translator = useTranslator();
  const { confirmDiscard } = useDialogs();
  const applyUndoableEdit = useUndoableEdit();

  const requestedId = useEditorStore(({ panel }) =>
    panel?.kind === 'controlDetail' ? panel.controlId : null,
  );
  const [shownId, setShownId] = useState(requestedId);
  const control = useDocumentValue((document) => findControl(document, shownId));

  const getErrorEntries = (input: ControlInput) => {
    const allControls = documentStore.getState().history?.present.controls ?? [];
    return Object.entries(
      control ? validateControlInput(input, control, allControls, translator) : {},
    );
  };
  const resolver: Resolver<ControlInput> = (values) => {
    const entries = getErrorEntries(values).map(([field, message]) => [
      field,
      { type: 'validate', message },
    ]);
    return entries.length === 0
      ? { values, errors: {} }
      : { values: {}, errors: Object.fromEntries(entries) };
  };
  const form = useForm({
    mode: 'onChange',
    resolver,
    values: formatControlInput(control),
    // An undo can change the control while a field is being edited.
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { dirtyFields, errors } = useFormState({ control: form.control });
  const isDirty = Object.keys(dirtyFields).length > 0;
  const hasErrors = Object.keys(errors).length > 0;
  const isLeaving = requestedId !== shownId;
  if (isLeaving && !isDirty) setShownId(requestedId);

  const resetInput = (input: ControlInput) =>
    form.reset(input, { keepDirtyValues: false, keepErrors: false, keepFieldsRef: true });

  /** Returns false, and changes nothing, when the input is invalid. */
  const saveInput = (noticeMessage?: string): boolean => {
    const input = form.getValues();
    if (getErrorEntries(input).length > 0) return false;
    if (!isDirty) return true;
    const changes = parseControlInput(input);
    const edit: DocumentEdit = (document) => updateControl(document, input.id, changes);
    if (noticeMessage) applyUndoableEdit(edit, noticeMessage);
    else documentStore.getState().applyEdit(edit);
    resetInput(formatControlInput(control && { ...control, ...changes }));
    return true;
  };

  const handleLeave = useEffectEvent(async () => {
    if (saveInput(translator.t('control.saved')) || !control) return;
    if (await confirmDiscard()) return resetInput(formatControlInput(control));
    const { selectItem, setPanel } = editorStore.getState();
    selectItem({ kind: 'control', controlId: control.id });
    setPanel({ kind: 'controlDetail', controlId: control.id });
  });
  useEffect(() => {
    if (isLeaving) void handleLeave();
  }, [isLeaving]);

  const handleNavigation = useEffectEvent(() => saveInput());
  useEffect(() => navigation.addListener('blur', () => handleNavigation()), [navigation]);
  useEffect(() => navigation.addListener('beforeRemove', () => handleNavigation()), [navigation]);
  useDiscardGuard(hasErrors);

  const closePanel = () => editorStore.getState().setPanel(null);
  const saveAndClose = () => {
    if (saveInput()) closePanel();
  };

  return { control, formControl: form.control, hasErrors, saveAndClose, closePanel };
}
