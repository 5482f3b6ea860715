import { captureRef } from 'react-native-view-shot';

import { deviceFileStore } from '@/services/device/file-store';
import { deviceViewCapturer } from '@/services/device/view-capturer';

import { writeLibraryFile } from './library-file';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {};

test.each([
  ["Android's file URI", (uri) => uri],
  ["iOS's bare path", (uri) => uri.replace('file://', '')],
])('stores the capture from %s', async (_name, formatLocation) => {
  captureRef.mockResolvedValue(formatLocation(writeLibraryFile('UUID.png', 'pixels')));
  await deviceFileStore.deletePath('cache/Park.png');
  await deviceViewCapturer.capturePng(VIEW, 'cache/Park.png');
  expect(await deviceFileStore.readText('cache/Park.png')).toBe('pixels');
});

test('renders in context and passes no size', async () => {
  captureRef.mockResolvedValue(writeLibraryFile('UUID.png', 'pixels'));
  await deviceViewCapturer.capturePng(VIEW, 'cache/Park.png');
  expect(captureRef).toHaveBeenCalledWith(VIEW, { format: 'png', useRenderInContext: true });
});
