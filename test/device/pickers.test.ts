import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { deviceFileStore } from '@/services/device/file-store';
import { deviceDocumentPicker, devicePhotoPicker } from '@/services/device/pickers';

import { writeLibraryFile } from './library-file';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const CANCELLED = { canceled: true, assets: null };

function createPhotoResult() {
  const uri = writeLibraryFile('UUID.heic', 'photo');
  return { canceled: false, assets: [{ uri, fileName: 'Park.heic' }] };
}

test("picks the original photo, without the system's crop", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);
  await devicePhotoPicker.pickPhoto();
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: 'images',
    quality: 1,
  });
});

test('moves a picked photo into the file store', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createPhotoResult());
  const photo = await devicePhotoPicker.pickPhoto();
  expect(photo).toMatchObject({ name: 'Park.heic', byteCount: 5 });
  expect(await deviceFileStore.readText(photo.path)).toBe('photo');
});

test('resolves to null after a cancel', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);
  getDocumentAsync.mockResolvedValue(CANCELLED);
  expect(await devicePhotoPicker.pickPhoto()).toBeNull();
  expect(await deviceDocumentPicker.pickDocument()).toBeNull();
});

test('reports a refused permission', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await devicePhotoPicker.requestPermission()).toBe(false);
});

test('recovers the photo picked while Android destroyed the activity', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(createPhotoResult());
  expect(await devicePhotoPicker.getPendingPhoto()).toMatchObject({ name: 'Park.heic' });
});

test.each([null, CANCELLED, { code: 'ERR_FAILED', message: 'Failed' }])(
  'has no pending photo for the result %j',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);
    expect(await devicePhotoPicker.getPendingPhoto()).toBeNull();
  },
);

test('picks a copy of a document of any type', async () => {
  const uri = writeLibraryFile('UUID.ppen', '<xml/>');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Event.ppen' }] });
  const document = await deviceDocumentPicker.pickDocument();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  expect(await deviceFileStore.readText(document.path)).toBe('<xml/>');
});
