import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch, type Resolver } from 'react-hook-form';
import { shallow } from 'zustand/shallow';

import { findControl } from '@/core/document/queries';
import { updateControl } from '@/core/edits/control-edits';
import {
  formatControlInput,
  parseControlInput,
  validateControlInput,
  type ControlInput,
} from '@/core/input/control-input';
import { useStores } from '@/hooks/use-app-context';
import { useDialogs } from '@/hooks/use-dialogs';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useTranslator } from '@/hooks/use-translator';
import { useUndoableEdit } from '@/hooks/use-undoable-edit';
import type { DocumentEdit } from '@/types/document';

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
  const allControls = useDocumentValue((document) => control && document.controls);

  const getErrorEntries = (values: ControlInput) =>
    control && allControls
      ? Object.entries(validateControlInput(values, control, allControls, translator))
      : [];
  const validateForm: Resolver<ControlInput> = (values) => {
    const entries = getErrorEntries(values).map(([field, message]) => [
      field,
      { type: 'validate', message },
    ]);
    return { values, errors: Object.fromEntries(entries) };
  };
  const storedInput = formatControlInput(control);
  const form = useForm({
    mode: 'onChange',
    resolver: validateForm,
    values: storedInput,
    // Unsaved input survives an undo that changes the control, but not the control's deletion.
    resetOptions: { keepDirtyValues: control !== null, keepErrors: control !== null },
  });
  // The form follows `storedInput` in an effect, so for one render it can hold the previous control.
  const hasChanges = (values: ControlInput) =>
    values.id === storedInput.id && !shallow(values, storedInput);
  const input = useWatch({
    control: form.control,
    compute: (values: ControlInput) => ({ ...values }),
  });
  const hasErrors = hasChanges(input) && getErrorEntries(input).length > 0;
  const isLeaving = requestedId !== shownId;
  if (isLeaving && !hasChanges(input)) setShownId(requestedId);

  const resetInput = (values: ControlInput) =>
    form.reset(values, { keepDirtyValues: false, keepErrors: false, keepFieldsRef: true });

  /** Returns false, and changes nothing, when the input is invalid. */
  const saveInput = (noticeMessage?: string): boolean => {
    const values = form.getValues();
    if (!control || !hasChanges(values)) return true;
    if (getErrorEntries(values).length > 0) return false;
    const changes = parseControlInput(values);
    const applyInput: DocumentEdit = (document) => updateControl(document, control.id, changes);
    if (noticeMessage) applyUndoableEdit(applyInput, noticeMessage);
    else documentStore.getState().applyEdit(applyInput);
    resetInput(formatControlInput({ ...control, ...changes }));
    return true;
  };

  const handleLeave = useEffectEvent(async () => {
    if (!control || saveInput(translator.t('control.saved'))) return;
    if (await confirmDiscard()) return resetInput(storedInput);
    const { selectItem, setPanel } = editorStore.getState();
    selectItem({ kind: 'control', controlId: control.id });
    setPanel({ kind: 'controlDetail', controlId: control.id });
  });
  useEffect(() => {
    if (isLeaving) void handleLeave();
  }, [isLeaving]);

  // An undo can remove the control while the panel is open.
  const isControlMissing = shownId !== null && !isLeaving && control === null;
  useEffect(() => {
    if (isControlMissing) editorStore.getState().setPanel(null);
  }, [editorStore, isControlMissing]);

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
