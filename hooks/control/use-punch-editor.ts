import { useController, useForm, useFormState } from 'react-hook-form';

import { createUniqueName } from '@/core/document/names';
import { findPunch } from '@/core/document/queries';
import { updateControl } from '@/core/edits/control-edits';
import { addPunch, deletePunch, updatePunch } from '@/core/edits/punch-edits';
import { formatNameList } from '@/core/name-list';
import { createEmptyPins, getLookAlikeKey } from '@/core/punch/pins';
import { getControlNamesByPunchId } from '@/core/punch/punch-usage';
import { useServices } from '@/hooks/use-app-context';
import { useDialogs } from '@/hooks/use-dialogs';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useApplyEdit, useOpenDocument } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';
import { useUndoableEdit } from '@/hooks/use-undoable-edit';
import type { ScreenProps } from '@/types/navigation';

export function usePunchEditor({ navigation, route }: ScreenProps<'PunchEditor'>) {
  const { punchId, controlId } = route.params;
  const { generateId } = useServices();
  const translator = useTranslator();
  const { t } = translator;
  const { confirmAction } = useDialogs();
  const applyEdit = useApplyEdit();
  const applyUndoableEdit = useUndoableEdit();
  const document = useOpenDocument();
  const punch = findPunch(document, punchId);

  const form = useForm({
    mode: 'onChange',
    defaultValues: {
      id: punch?.id ?? generateId(),
      name:
        punch?.name ??
        createUniqueName(
          t('punch.editor.defaultName'),
          document.punches.map(({ name }) => name),
        ),
      pins: punch?.pins ?? createEmptyPins(),
    },
  });
  const { isDirty, errors } = useFormState({ control: form.control });
  const { value: pins, onChange: setPins } = useController({
    control: form.control,
    name: 'pins',
  }).field;
  const allowLeaving = useDiscardGuard(isDirty);

  const namesByPunchId = getControlNamesByPunchId(document, translator);
  const controlNames = namesByPunchId.get(punchId) ?? [];
  const usage = { count: controlNames.length, controls: formatNameList(controlNames, translator) };
  const lookAlikeNames = document.punches
    .filter((other) => other !== punch && getLookAlikeKey(other.pins) === getLookAlikeKey(pins))
    .flatMap(({ id }) => namesByPunchId.get(id) ?? []);
  const pinCount = pins.filter(Boolean).length;

  const savePunch = form.handleSubmit((values) => {
    const fields = { ...values, name: values.name.trim() };
    if (isDirty) {
      applyEdit((current) => {
        const edited = findPunch(current, fields.id)
          ? updatePunch(current, fields.id, fields)
          : addPunch(current, fields);
        return controlId ? updateControl(edited, controlId, { punchId: fields.id }) : edited;
      });
    }
    allowLeaving();
    // Drawing a control's punch also completes a pick that was started in the library.
    if (controlId) navigation.popTo('Editor');
    else navigation.goBack();
  });

  const confirmDelete = async () => {
    if (!punch) return;
    const isConfirmed = await confirmAction({
      title: t('punch.editor.deleteTitle', { name: punch.name }),
      message: t(usage.count > 0 ? 'punch.editor.deleteUsed' : 'punch.editor.deleteUnused', usage),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    allowLeaving();
    navigation.goBack();
    applyUndoableEdit((current) => deletePunch(current, punch.id), t('punch.editor.deleted'));
  };

  return {
    formControl: form.control,
    isNew: punchId === null,
    pins,
    pinCount,
    usage,
    lookAlikeUsage: {
      count: lookAlikeNames.length,
      controls: formatNameList(lookAlikeNames, translator),
    },
    canSave: pinCount > 0 && !errors.name,
    togglePin: (pinIndex: number) =>
      setPins(pins.map((isSet, index) => (index === pinIndex ? !isSet : isSet))),
    clearPins: () => setPins(createEmptyPins()),
    savePunch,
    confirmDelete,
  };
}
