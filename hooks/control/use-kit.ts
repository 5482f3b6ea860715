import { useState } from 'react';

import { MIN_CONTROL_CODE } from '@/core/document/codes';
import { getPunchedControls } from '@/core/document/queries';
import { copyKit } from '@/core/kit/copy-kit';
import { assignDistinctPunches } from '@/core/kit/distinct-punches';
import {
  getMaxFirstCode,
  labelControls,
  renumberCodes,
  type LabelScheme,
} from '@/core/kit/numbering';
import { useServices } from '@/hooks/use-app-context';
import { useDialogs } from '@/hooks/use-dialogs';
import { useOpenDocument } from '@/hooks/use-document';
import { useLibraryStore } from '@/hooks/use-library-store';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';
import { useUndoableEdit } from '@/hooks/use-undoable-edit';
import type { DocumentEdit, MapDocument } from '@/types/document';

export function useKit() {
  const { generateId } = useServices();
  const translator = useTranslator();
  const { t } = translator;
  const { chooseOption } = useDialogs();
  const { showInfo, showFailure } = useNotices();
  const applyUndoableEdit = useUndoableEdit();
  const document = useOpenDocument();
  const controls = getPunchedControls(document.controls);
  const readMap = useLibraryStore((state) => state.readMap);
  const sourceMaps = useLibraryStore((state) => state.summaries).filter(
    ({ id, status, controlCount }) => id !== document.id && status === 'ready' && controlCount > 0,
  );
  const [firstCode, setFirstCode] = useState(MIN_CONTROL_CODE);
  const codeRange = { first: firstCode, last: firstCode + controls.length - 1 };

  const applyAction = (edit: DocumentEdit, message: string) => {
    if (edit(document) === document) showInfo(t('kit.unchanged'));
    else applyUndoableEdit(edit, message);
  };

  const applySourceKit = (source: MapDocument) => {
    const count = Math.min(controls.length, getPunchedControls(source.controls).length);
    const message = t(count < controls.length ? 'kit.copiedInPart' : 'kit.copied', {
      name: source.name,
      count,
      total: controls.length,
    });
    applyAction((current) => copyKit(current, source, generateId), message);
  };

  const copyFromMap = async () => {
    const summary = await chooseOption({
      title: t('kit.copy'),
      options: sourceMaps.map((value) => ({
        value,
        label: value.name,
        description: t('common.controlCount', { count: value.controlCount }),
      })),
    });
    if (!summary) return;
    await readMap(summary.id).then(applySourceKit).catch(showFailure);
  };

  return {
    controls,
    hasSourceMaps: sourceMaps.length > 0,
    codeRange,
    maxFirstCode: getMaxFirstCode(controls.length),
    setFirstCode,
    copyFromMap,
    assignPunches: () =>
      applyAction(
        (current) => assignDistinctPunches(current, generateId, translator),
        t('kit.punchesAssigned'),
      ),
    applyCodes: () =>
      applyAction((current) => renumberCodes(current, firstCode), t('kit.renumbered', codeRange)),
    applyLabels: (scheme: LabelScheme) =>
      applyAction(
        (current) => labelControls(current, scheme),
        t(scheme === 'none' ? 'kit.labelsRemoved' : 'kit.labelled'),
      ),
  };
}
