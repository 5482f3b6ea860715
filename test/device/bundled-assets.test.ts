import { Asset } from 'expo-asset';

import { deviceAssets } from '@/services/device/bundled-assets';
import { deviceFileStore } from '@/services/device/file-store';

import { writeLibraryFile } from './library-file';

/** Like expo-asset's method, this skips an asset that is marked as downloaded. */
async function downloadAsset() {
  if (!this.downloaded) this.localUri = writeLibraryFile('ExponentAsset', `content of ${this.uri}`);
  return this;
}

test("extracts an image from an Android release's resources", async () => {
  const resourceName = 'assets_samplepark';
  const asset = new Asset({ name: 'sample-park', type: 'png', uri: resourceName });
  Object.assign(asset, { localUri: resourceName, downloaded: true });
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(downloadAsset);

  await deviceAssets.copyAsset(1, 'cache/sample.png');
  expect(await deviceFileStore.readText('cache/sample.png')).toBe(`content of ${resourceName}`);
});
