import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-app-context';
import { deleteCachedFiles, prepareImage, type PreparedImage } from '@/services/image-import';
import type { PlatformServices } from '@/services/ports';
import type { DisplayImage } from '@/types/canvas';
import type { PickedFile } from '@/types/files';

export interface ReadyImage {
  status: 'ready';
  image: PreparedImage;
  displayImage: DisplayImage;
}

export type ImagePreparation =
  ReadyImage | { status: 'idle' | 'loading' } | { status: 'failed'; error: unknown };

async function runPreparation(
  services: PlatformServices,
  file: PickedFile,
): Promise<ImagePreparation> {
  try {
    const image = await prepareImage(services, file);
    const uri = await services.files.getDisplayUri(image.path);
    return { status: 'ready', image, displayImage: { uri, ...image.size } };
  } catch (error) {
    await deleteCachedFiles(services, [file.path]);
    return { status: 'failed', error };
  }
}

/** Takes ownership of `file`: it and its prepared copy are deleted on a change or on unmount. */
export function usePreparedImage(file: PickedFile | null): ImagePreparation {
  const services = useServices();
  const [result, setResult] = useState<{ file: PickedFile; preparation: ImagePreparation }>();

  useEffect(() => {
    if (!file) return;
    let isCurrent = true;
    const pending = runPreparation(services, file);
    void pending.then((preparation) => {
      if (isCurrent) setResult({ file, preparation });
    });
    return () => {
      isCurrent = false;
      void pending.then(async (preparation) => {
        if (preparation.status !== 'ready') return;
        await deleteCachedFiles(services, [file.path, preparation.image.path]);
      });
    };
  }, [services, file]);

  if (!file) return { status: 'idle' };
  return result?.file === file ? result.preparation : { status: 'loading' };
}
