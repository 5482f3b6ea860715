import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { createMapDocument } from '@/core/document/defaults';
import { NO_CROP } from '@/core/image/crop';
import { createPresetPunches } from '@/core/punch/presets';
import { useServices, useStores } from '@/hooks/use-app-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';
import { cropImage, deleteCachedFiles, type CroppedImage } from '@/services/image-import';
import type { ScreenProps } from '@/types/navigation';

import { usePreparedImage } from './use-prepared-image';

export function useImageImport({ navigation, route }: ScreenProps<'ImageImport'>) {
  const services = useServices();
  const { libraryStore } = useStores();
  const translator = useTranslator();
  const { showFailure } = useNotices();
  const [file, setFile] = useState(route.params.file);
  const [crop, setCrop] = useState(NO_CROP);
  const preparation = usePreparedImage(file);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: '' },
    mode: 'onChange',
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const createMap = (name: string, { path, size, uncroppedSize }: CroppedImage) => {
    const id = services.generateId();
    const document = createMapDocument({
      id,
      name,
      imageUri: '',
      imageWidth: size.width,
      imageHeight: size.height,
      uncroppedImageSize: uncroppedSize,
      createdAt: services.getCurrentDate().toISOString(),
      punches: createPresetPunches(id, services.generateId, translator),
    });
    return libraryStore.getState().createMap(document, path);
  };

  const importMap = async (name: string) => {
    if (preparation.status !== 'ready') return;
    const cropped = await cropImage(services, preparation.image, crop);
    const temporaryPaths = cropped.path === preparation.image.path ? [] : [cropped.path];
    await createMap(name, cropped).finally(() => deleteCachedFiles(services, temporaryPaths));
    allowLeaving();
    navigation.dispatch((state) => {
      const routes = [
        { name: 'Home', key: state.routes[0]?.key },
        { name: 'Editor' },
        { name: 'Calibration' },
      ];
      return CommonActions.reset({ index: routes.length - 1, routes });
    });
  };

  const submitForm = handleSubmit(({ name }) =>
    importMap(name.trim()).catch((error) => showFailure(error, 'imageImport.errors.saveFailed')),
  );

  return {
    preparation,
    crop,
    control,
    isSaving: formState.isSubmitting,
    setCrop,
    replaceFile: setFile,
    saveMap: () => {
      // The keyboard's return key stays enabled while the button is not.
      if (!formState.isSubmitting) void submitForm();
    },
  };
}
