import { useNavigation } from '@react-navigation/native';

import { getControlName } from '@/core/document/control-name';
import { findControl } from '@/core/document/queries';
import { updateControl } from '@/core/edits/control-edits';
import { createPresetPunches } from '@/core/punch/presets';
import { getControlNamesByPunchId } from '@/core/punch/punch-usage';
import { useServices } from '@/hooks/use-app-context';
import { useApplyEdit, useOpenDocument } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';

/** With a `controlId` the library picks that control's punch; without one it is only browsed. */
export function usePunchLibrary(controlId: string | null) {
  const navigation = useNavigation();
  const { generateId } = useServices();
  const translator = useTranslator();
  const applyEdit = useApplyEdit();
  const document = useOpenDocument();
  const control = findControl(document, controlId);
  const namesByPunchId = getControlNamesByPunchId(document, translator);

  const pickPunch = (punchId: string) => {
    if (control) applyEdit((current) => updateControl(current, control.id, { punchId }));
    navigation.goBack();
  };

  return {
    controlName: control && getControlName(document, control, translator),
    entries: document.punches.map((punch) => ({
      punch,
      controlNames: namesByPunchId.get(punch.id) ?? [],
      isSelected: punch.id === control?.punchId,
    })),
    pickPunch: control ? pickPunch : undefined,
    editPunch: (punchId: string) =>
      navigation.navigate('PunchEditor', { punchId, controlId: null }),
    drawPunch: () => navigation.navigate('PunchEditor', { punchId: null, controlId }),
    addPresets: () =>
      applyEdit((current) => ({
        ...current,
        punches: createPresetPunches(current.id, generateId, translator),
      })),
  };
}
