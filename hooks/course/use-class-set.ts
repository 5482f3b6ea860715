import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { DEFAULT_REQUEST, suggestControlsPerCourse } from '@/core/class-set/request';
import { getMeanTotals } from '@/core/class-set/set-preview';
import { createTarget, type ClassSetSettings, type Target } from '@/core/class-set/settings';
import { listUsableControls } from '@/core/class-set/site';
import { useStores } from '@/hooks/use-app-context';
import { useApplyEdit, useOpenDocument } from '@/hooks/use-document';
import { useNotices } from '@/hooks/use-notices';
import { useObjectState } from '@/hooks/use-object-state';
import { useTranslator } from '@/hooks/use-translator';
import type { ClassSetKind } from '@/types/class-set';
import type { MapDocument } from '@/types/document';

import { useSetGeneration } from './use-set-generation';

const FALLBACK_TARGETS = { metres: 1000, minutes: 12 };

export function useClassSet() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { editorStore } = useStores();
  const { showSuccess } = useNotices();
  const applyEdit = useApplyEdit();
  const openDocument = useOpenDocument();
  // After acceptance the screen keeps its last document, so it does not generate again as it closes.
  const [frozenDocument, freezeDocument] = useState<MapDocument | null>(null);
  const document = frozenDocument ?? openDocument;
  const usableControls = listUsableControls(document);
  const [settings, changeSettings] = useObjectState<ClassSetSettings>({
    ...DEFAULT_REQUEST,
    controlsPerCourse: suggestControlsPerCourse(DEFAULT_REQUEST.kind, usableControls.length),
    // A second set on the same map must differ from the first.
    seed: DEFAULT_REQUEST.seed + 1000 * document.courses.length,
    target: null,
    level: 'beginner',
  });
  const { preview, ...generation } = useSetGeneration(document, settings);

  const selectKind = (kind: ClassSetKind) => {
    const isCountSuggested =
      settings.controlsPerCourse === suggestControlsPerCourse(settings.kind, usableControls.length);
    const suggestedCount = suggestControlsPerCourse(kind, usableControls.length);
    const controlsPerCourse = isCountSuggested ? suggestedCount : settings.controlsPerCourse;
    changeSettings({ kind, controlsPerCourse });
  };

  const selectTargetUnit = (unit: Target['unit'] | null) => {
    const totals = (preview && getMeanTotals(preview, 'standard')) ?? FALLBACK_TARGETS;
    changeSettings({ target: unit && createTarget(unit, totals[unit]) });
  };

  const toggleControl = (controlId: string) => {
    const excludedIds = new Set(settings.excludedControlIds);
    if (!excludedIds.delete(controlId)) excludedIds.add(controlId);
    changeSettings({ excludedControlIds: [...excludedIds] });
  };

  const acceptSet = () => {
    if (!preview || frozenDocument) return;
    const courseIds = preview.courses.map(({ id }) => id);
    freezeDocument(document);
    applyEdit(() => preview.document);
    editorStore.getState().showCourse(courseIds[0] ?? null);
    navigation.goBack();
    showSuccess(t('classSet.added', { count: courseIds.length }), {
      label: t('classSet.offerPack'),
      onPress: () => navigation.navigate('LessonPack', { courseIds }),
    });
  };

  return {
    document,
    usableControls,
    settings,
    generation,
    preview,
    changeSettings,
    selectKind,
    selectTargetUnit,
    toggleControl,
    shuffleSet: () => changeSettings({ seed: settings.seed + 1 }),
    acceptSet,
  };
}

export type ClassSetForm = ReturnType<typeof useClassSet>;
