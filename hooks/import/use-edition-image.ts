import { useEffect, useState } from 'react';

import { doesCropChangeImage, NO_CROP, type Crop } from '@/core/image/crop';
import { useServices } from '@/hooks/use-app-context';
import { cropImage, deleteCachedFiles, type CroppedImage } from '@/services/image-import';
import type { PickedFile } from '@/types/files';

import { usePreparedImage } from './use-prepared-image';

interface EditionImage extends CroppedImage {
  uri: string;
}

/** The picked image of a new edition, with its optional crop. */
export function useEditionImage() {
  const services = useServices();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [crop, setCrop] = useState(NO_CROP);
  const [rendered, setRendered] = useState<{ crop: Crop; image: EditionImage } | null>(null);
  const preparation = usePreparedImage(file);

  useEffect(() => {
    if (rendered) return () => void deleteCachedFiles(services, [rendered.image.path]);
  }, [services, rendered]);

  const getCurrentImage = (): EditionImage | null => {
    if (preparation.status !== 'ready') return null;
    if (doesCropChangeImage(crop)) return rendered?.crop === crop ? rendered.image : null;
    return { ...preparation.image, uncroppedSize: null, uri: preparation.displayImage.uri };
  };
  const image = getCurrentImage();

  return {
    preparation,
    crop,
    setCrop,
    /** Null until the file is prepared, and after a change of `crop` until `renderCrop` has run. */
    image,
    selectFile: (pickedFile: PickedFile | null) => {
      setFile(pickedFile);
      setCrop(NO_CROP);
    },
    renderCrop: async () => {
      if (image || preparation.status !== 'ready') return;
      const cropped = await cropImage(services, preparation.image, crop);
      const uri = await services.files.getDisplayUri(cropped.path);
      setRendered({ crop, image: { ...cropped, uri } });
    },
  };
}
