import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { createMapDocument } from '@/core/document/defaults';
import { createPresetPunches } from '@/core/punch/presets';
import { useMapImage } from '@/hooks/library/use-map-image';
import { useServices, useStores } from '@/hooks/use-app-context';
import { useDocumentStore } from '@/hooks/use-document';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';
import { useUndoableEdit } from '@/hooks/use-undoable-edit';
import type { DisplayImage } from '@/types/canvas';
import type { DocumentEdit, MapDocument } from '@/types/document';
import type { PickedFile } from '@/types/files';

import { usePreparedImage } from './use-prepared-image';

/** The map that a course file is imported into. */
interface ImportDestination {
  document: MapDocument;
  /** Null when the open map's image is missing. */
  image: DisplayImage | null;
  /** The image's width in pixels before downscaling. */
  originalWidth: number;
  /** Saves the edited document and shows it in the editor. */
  commitEdit: (edit: DocumentEdit, message: string) => Promise<void>;
}

/** Null when no map is open. */
export function useOpenMapDestination(): ImportDestination | null {
  const navigation = useNavigation();
  const document = useDocumentStore(({ history }) => history?.present);
  const { image } = useMapImage();
  const applyUndoableEdit = useUndoableEdit();
  if (!document) return null;
  return {
    document,
    image,
    originalWidth: document.imageWidth,
    commitEdit: async (edit, message) => {
      applyUndoableEdit(edit, message);
      navigation.goBack();
    },
  };
}

/** `destination` is null until the user has picked a usable image. */
export function useNewMapDestination() {
  const navigation = useNavigation();
  const { generateId, getCurrentDate } = useServices();
  const { libraryStore } = useStores();
  const translator = useTranslator();
  const { showSuccess } = useNotices();
  const [imageFile, selectImage] = useState<PickedFile | null>(null);
  const preparation = usePreparedImage(imageFile);
  const [identity] = useState(() => ({
    id: generateId(),
    createdAt: getCurrentDate().toISOString(),
  }));
  const [punches] = useState(() => createPresetPunches(identity.id, generateId, translator));
  if (preparation.status !== 'ready') return { preparation, selectImage, destination: null };

  const { path, size, originalSize } = preparation.image;
  const document = createMapDocument({
    ...identity,
    name: '',
    imageUri: '',
    imageWidth: size.width,
    imageHeight: size.height,
    punches,
  });
  const destination: ImportDestination = {
    document,
    image: preparation.displayImage,
    originalWidth: originalSize.width,
    commitEdit: async (edit, message) => {
      await libraryStore.getState().createMap(edit(document), path);
      showSuccess(message);
      if (navigation.isFocused()) navigation.dispatch(StackActions.replace('Editor'));
    },
  };
  return { preparation, selectImage, destination };
}
