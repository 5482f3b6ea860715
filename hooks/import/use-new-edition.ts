import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { applyNewEdition, hasSameProportions } from '@/core/alignment/new-edition';
import { getControlName } from '@/core/document/control-name';
import { useDecodedMapImage } from '@/hooks/canvas/use-decoded-map-image';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useStores } from '@/hooks/use-app-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useOpenDocument } from '@/hooks/use-document';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';
import { useUndoableEdit } from '@/hooks/use-undoable-edit';
import type { PickedFile } from '@/types/files';

import { useAlignment } from './use-alignment';
import { useEditionImage } from './use-edition-image';

export const EDITION_STEPS = ['image', 'match', 'review'] as const;
type EditionStep = (typeof EDITION_STEPS)[number];

export function useNewEdition() {
  const navigation = useNavigation();
  const { libraryStore } = useStores();
  const document = useOpenDocument();
  const applyUndoableEdit = useUndoableEdit();
  const translator = useTranslator();
  const { showFailure } = useNotices();
  const { decodedImage: currentImage } = useDecodedMapImage();
  const { image, selectFile, renderCrop, ...cropState } = useEditionImage();
  const [requestedStep, setStep] = useState<EditionStep>('image');
  const [keepsPositions, setKeepsPositions] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const step = image ? requestedStep : 'image';

  const alignment = useAlignment({
    sourceImage: currentImage,
    targetImage: image && { uri: image.uri, ...image.size },
    knownPoints: document.controls.map((control) => ({
      x: control.x,
      y: control.y,
      name: getControlName(document, control, translator),
    })),
  });
  const transform = keepsPositions ? null : alignment.transform;
  const canMatch = currentImage !== null || document.controls.length >= 2;

  const allowLeaving = useDiscardGuard(alignment.matches.some((match) => match.target !== null));
  const showPreviousStep = () => setStep(step === 'review' && canMatch ? 'match' : 'image');
  useAndroidBack(step !== 'image', showPreviousStep);

  const runTask = (task: () => Promise<void>) => {
    setIsBusy(true);
    void task()
      .catch((error) => showFailure(error, 'edition.replaceFailed'))
      .finally(() => setIsBusy(false));
  };

  const showReview = (shouldKeepPositions: boolean) => {
    setKeepsPositions(shouldKeepPositions);
    setStep('review');
  };

  // With no current image and fewer than two controls, there is nothing to match.
  const leaveImageStep = () => (canMatch ? setStep('match') : showReview(true));

  const replaceImage = async () => {
    if (!image) return;
    const imageUri = await libraryStore.getState().prepareNewEdition(image.path);
    applyUndoableEdit(
      (current) => applyNewEdition(current, { ...image, imageUri, transform }),
      translator.t('edition.replaced'),
    );
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  };

  return {
    ...cropState,
    document,
    step,
    image,
    alignment,
    transform,
    isBusy,
    canKeepPositions: image !== null && hasSameProportions(document, image.size),
    /** The crop is optional, so picking an image advances to the next step. */
    pickImage: (file: PickedFile) => {
      selectFile(file);
      leaveImageStep();
    },
    clearImage: () => selectFile(null),
    showImageStep: () => setStep('image'),
    confirmCrop: () => runTask(() => renderCrop().then(leaveImageStep)),
    confirmMatch: () => showReview(false),
    keepPositions: () => showReview(true),
    applyEdition: () => runTask(replaceImage),
    goBack: step === 'image' ? navigation.goBack : showPreviousStep,
  };
}

export type EditionWizard = ReturnType<typeof useNewEdition>;
