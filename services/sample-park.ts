import sampleImage from '@/assets/sample-park.png';
import { createSampleDocument } from '@/core/sample/sample-document';
import type { Translator } from '@/locales/translator';
import type { MapDocument } from '@/types/document';
import type { FilePath } from '@/types/files';

import type { PlatformServices } from './ports';

/** `imagePath` is a copy of the bundled image in the cache directory. */
export async function createSamplePark(
  {
    assets,
    generateId,
    getCurrentDate,
  }: Pick<PlatformServices, 'assets' | 'generateId' | 'getCurrentDate'>,
  translator: Translator,
): Promise<{ document: MapDocument; imagePath: FilePath }> {
  const document = createSampleDocument(getCurrentDate(), generateId, translator);
  const imagePath: FilePath = `cache/imports/${generateId()}.png`;
  await assets.copyAsset(sampleImage, imagePath);
  return { document, imagePath };
}
