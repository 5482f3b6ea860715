import { composeAsync } from 'expo-mail-composer';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import {
  deviceMailComposer,
  devicePhotoLibrary,
  deviceShareSheet,
} from '@/services/device/destinations';
import { getFileUri } from '@/services/device/file-store';

jest.mock('expo-mail-composer');
jest.mock('expo-sharing');
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const PDF = { path: 'cache/Park.pdf', mimeType: 'application/pdf' };

test('shares a file URI and reports only the handover', async () => {
  expect(await deviceShareSheet.shareFile(PDF)).toBe('handedOver');
  expect(shareAsync).toHaveBeenCalledWith(getFileUri(PDF.path), { mimeType: PDF.mimeType });
});

test.each([
  ['cancelled', 'cancelled'],
  ['saved', 'handedOver'],
  ['sent', 'handedOver'],
])('reports the mail status %s as %s', async (status, expectedOutcome) => {
  composeAsync.mockResolvedValue({ status });
  expect(await deviceMailComposer.composeMail('Park', PDF)).toBe(expectedOutcome);
});

test('attaches the file URI to an e-mail', async () => {
  composeAsync.mockResolvedValue({ status: 'sent' });

  await deviceMailComposer.composeMail('Park', PDF);

  expect(composeAsync).toHaveBeenLastCalledWith({
    subject: 'Park',
    attachments: [getFileUri(PDF.path)],
  });
});

test('asks only for permission to add photos', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await devicePhotoLibrary.requestAddPermission()).toBe(false);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test('saves a PNG without an album, which would need read permission', async () => {
  await devicePhotoLibrary.savePng('cache/Park.png');
  expect(Asset.create).toHaveBeenCalledWith(getFileUri('cache/Park.png'));
});
