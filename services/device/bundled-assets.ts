import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { BundledAssets } from '@/services/ports';

import { deviceFileStore } from './file-store';

export const deviceAssets: BundledAssets = {
  async copyAsset(assetModule, destination) {
    // In an Android release, an image module counts as downloaded although its `localUri` is only a
    // resource name. An asset made from that URI is extracted to a real file.
    const { localUri } = await Asset.fromURI(Asset.fromModule(assetModule).uri).downloadAsync();
    if (!localUri) throw new Error(`Asset ${assetModule} has no localUri after downloadAsync`);
    await deviceFileStore.writeBytes(destination, await new File(localUri).bytes());
  },
};
