import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { MAX_NAME_LENGTH } from '@/core/document/names';
import { findCodeClashes, type ClashResolution } from '@/core/formats/code-clashes';
import { listNamedPoints } from '@/core/formats/event-summary';
import { applyImportScale, evaluateImportScale } from '@/core/formats/import-scale';
import { mergeControls } from '@/core/formats/merge-controls';
import { mergeEvent } from '@/core/formats/merge-event';
import { proposePlacement, type Placement } from '@/core/formats/placement';
import { validateName } from '@/core/input/name-input';
import { truncateText } from '@/core/text';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useServices } from '@/hooks/use-app-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';
import type { CourseEvent } from '@/types/course-event';
import type { MapDocument } from '@/types/document';

import { useAlignment } from './use-alignment';
import { useNewMapDestination, useOpenMapDestination } from './use-import-destination';

const IMPORT_STEPS = ['summary', 'image', 'match', 'clashes', 'review'] as const;

type ImportStep = (typeof IMPORT_STEPS)[number];

export interface ImportSource {
  event: CourseEvent;
  fileName: string;
  isNewMap: boolean;
}

export function useCourseImport({ event, fileName, isNewMap }: ImportSource) {
  const navigation = useNavigation();
  const { generateId } = useServices();
  const translator = useTranslator();
  const { showFailure } = useNotices();
  const newMap = useNewMapDestination();
  const openMapDestination = useOpenMapDestination();
  const destination = isNewMap ? newMap.destination : openMapDestination;
  const [confirmedSteps, setConfirmedSteps] = useState<ImportStep[]>([]);
  const [isProposalRejected, setProposalRejected] = useState(false);
  const [resolutions, setResolutions] = useState<ReadonlyMap<string, ClashResolution>>(new Map());
  const [scaleText, setScaleText] = useState<string | null>(null);
  const [enteredName, setName] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  const alignment = useAlignment({
    sourceImage: null,
    knownPoints: listNamedPoints(event, translator),
    targetImage: destination?.image ?? null,
  });
  const proposal =
    destination && !isProposalRejected
      ? proposePlacement(event, destination.document, destination.originalWidth)
      : null;
  const placement: Placement | null =
    proposal ??
    (alignment.transform && { basis: 'matchedControls', eventToImage: alignment.transform });
  const mergeOptions = { resolutions, generateId, translator };
  const draft = destination &&
    placement && {
      ...destination,
      placement,
      clashes: findCodeClashes(destination.document, event, placement.eventToImage),
      preview: mergeControls(destination.document, event, { ...placement, ...mergeOptions }),
      scale: evaluateImportScale(destination.document, event, placement, scaleText, translator),
    };
  const name =
    enteredName ?? truncateText(event.name || fileName.replace(/\.\w+$/, ''), MAX_NAME_LENGTH);
  const nameValidation = !isNewMap || validateName(name, translator);

  // The image and the placement determine the later steps, so the list can  change between steps.
  const isStepRequired: Record<ImportStep, boolean> = {
    summary: true,
    image: isNewMap,
    match: !proposal,
    clashes: Boolean(draft?.clashes.length),
    review: true,
  };
  const findPendingStep = (): ImportStep => {
    if (!confirmedSteps.includes('summary')) return 'summary';
    if (!destination) return 'image';
    if (!draft || (!proposal && !confirmedSteps.includes('match'))) return 'match';
    return isStepRequired.clashes && !confirmedSteps.includes('clashes') ? 'clashes' : 'review';
  };
  const step = findPendingStep();

  const goBack = () => {
    if (step === 'summary') navigation.goBack();
    else if (confirmedSteps.at(-1) !== 'summary') setConfirmedSteps(confirmedSteps.slice(0, -1));
    else if (isProposalRejected) setProposalRejected(false);
    else if (newMap.destination) newMap.selectImage(null);
    else setConfirmedSteps([]);
  };
  useAndroidBack(step !== 'summary', goBack);
  const allowLeaving = useDiscardGuard(
    scaleText !== null || enteredName !== null || alignment.transform !== null,
  );

  const importEvent = () => {
    if (!draft || isSaving) return;
    const options = { ...draft.placement, ...mergeOptions };
    const applyImport = (document: MapDocument) => {
      const imported = applyImportScale(mergeEvent(document, event, options), draft.scale);
      return isNewMap ? { ...imported, name: name.trim() } : imported;
    };
    allowLeaving();
    setIsSaving(true);
    draft
      .commitEdit(applyImport, translator.t('courseFile.imported', { fileName }))
      .catch((error) => {
        setIsSaving(false);
        showFailure(error);
      });
  };

  return {
    event,
    isNewMap,
    step,
    steps: IMPORT_STEPS.filter((candidate) => isStepRequired[candidate]),
    draft,
    alignment,
    resolutions,
    name,
    nameError: nameValidation === true ? undefined : nameValidation,
    isSaving,
    preparation: newMap.preparation,
    selectImage: newMap.selectImage,
    setResolutions,
    setScaleText,
    setName,
    confirmStep: () => setConfirmedSteps([...confirmedSteps, step]),
    matchControls: () => {
      if (proposal) setProposalRejected(true);
      setConfirmedSteps(['summary']);
    },
    goBack,
    importEvent,
  };
}

export type CourseImport = ReturnType<typeof useCourseImport>;
export type ImportDraft = NonNullable<CourseImport['draft']>;
