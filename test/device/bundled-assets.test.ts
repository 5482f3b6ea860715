import { Asset } from 'expo-asset';
import { downloadAsync as downloadNatively } from 'expo-asset/build/ExpoAsset';

import { deviceAssets } from '@/services/device/bundled-assets';
import { deviceFileStore } from '@/services/device/file-store';

import { writeLibraryFile } from './library-file';

jest.mock('expo-asset/build/ExpoAsset');

test("extracts an image from an Android release's resources", async () => {
  const resourceName = 'assets_samplepark';
  const asset = { uri: resourceName, localUri: resourceName, downloaded: true };
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
  downloadNatively.mockImplementation(async (uri) =>
    writeLibraryFile('Asset', `content of ${uri}`),
  );

  await deviceAssets.copyAsset(1, 'cache/sample.png');
  expect(await deviceFileStore.readText('cache/sample.png')).toBe(`content of ${resourceName}`);
});
