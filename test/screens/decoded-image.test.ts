import { renderHookAsync } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { useDecodedImage } from '@/hooks/canvas/use-decoded-image';

const MAP_IMAGE = { uri: 'file:///map.jpg', width: 1000, height: 800 };

const renderImageHook = () => renderHookAsync(useDecodedImage, { initialProps: MAP_IMAGE });
const getBitmap = ({ result }) => result.current.decodedImage.bitmap;

beforeEach(() => {
  Image.loadAsync.mockImplementation(async () => ({ release: jest.fn() }));
});

test('two components that show one image share its bitmap', async () => {
  const first = await renderImageHook();
  const second = await renderImageHook();

  expect(getBitmap(second)).toBe(getBitmap(first));
});

test('a bitmap is released only when its last component unmounts', async () => {
  const first = await renderImageHook();
  const second = await renderImageHook();
  const { release } = getBitmap(first);

  await first.unmountAsync();
  expect(release).not.toHaveBeenCalled();
  await second.unmountAsync();
  expect(release).toHaveBeenCalledTimes(1);
});

test('a released bitmap is not returned while its image is decoded again', async () => {
  const hook = await renderImageHook();
  await hook.rerenderAsync(null);
  Image.loadAsync.mockReturnValue(new Promise(() => {}));
  await hook.rerenderAsync(MAP_IMAGE);

  expect(hook.result.current.decodedImage).toBeNull();
});
