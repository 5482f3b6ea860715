import { requireNativeModule } from 'expo';
import { Asset } from 'expo-asset';

import { deviceAssets } from '@/services/device/bundled-assets';
import { deviceFileStore } from '@/services/device/file-store';

import { writeLibraryFile } from './library-file';

jest.unmock('expo-asset');

test("extracts an image from an Android release's resources", async () => {
  const resourceName = 'assets_samplepark';
  const asset = { uri: resourceName, localUri: resourceName, downloaded: true };
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
  jest
    .spyOn(requireNativeModule('ExpoAsset'), 'downloadAsync')
    .mockImplementation(async (uri) => writeLibraryFile('ExponentAsset', `content of ${uri}`));

  await deviceAssets.copyAsset(1, 'cache/sample.png');
  expect(await deviceFileStore.readText('cache/sample.png')).toBe(`content of ${resourceName}`);
});
