import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { deviceFileStore } from '@/services/device/file-store';
import { deviceImageProcessor } from '@/services/device/image-processor';

import { writeLibraryFile } from './library-file';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const SOURCE_SIZE = { width: 8000, height: 6000 };
const REQUEST = {
  sourcePath: 'cache/picked/photo',
  outputPath: 'cache/imports/image',
  format: 'jpeg',
  quality: 0.9,
  maxSize: { width: 4000, height: 4000 },
  quarterTurns: 0,
  crop: null,
};

const unreleasedObjects = new Set();

function createSharedObject(fields) {
  const sharedObject = { ...fields, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

/** Tracks only the size. Like Android, it rejects the reference of an animation. */
function createContext(source) {
  if (source.isAnimated) throw new Error('The drawable cannot be converted to a bitmap');
  let { width, height } = typeof source === 'string' ? SOURCE_SIZE : source;
  const setSize = (size) => ({ width, height } = size);
  const saveAsync = async ({ format }) => ({
    uri: writeLibraryFile('UUID', format),
    width,
    height,
  });
  return createSharedObject({
    resize: setSize,
    crop: setSize,
    rotate: (degrees) => degrees % 180 === 90 && setSize({ width: height, height: width }),
    renderAsync: async () => createSharedObject({ width, height, saveAsync }),
  });
}

function mockDecoder({ isAnimated }) {
  Image.loadAsync.mockImplementation(async (_source, { maxWidth }) =>
    createSharedObject({ width: maxWidth, height: maxWidth * 0.75, isAnimated }),
  );
}

beforeEach(() => {
  unreleasedObjects.clear();
  mockDecoder({ isAnimated: false });
  ImageManipulator.manipulate.mockReset().mockImplementation(createContext);
});

test('never decodes a photo at its full size', async () => {
  expect(await deviceImageProcessor.renderImage(REQUEST)).toEqual({ width: 4000, height: 3000 });
  expect(ImageManipulator.manipulate).not.toHaveBeenCalledWith(expect.any(String));
});

test('reduces a GIF, whose reference Android cannot manipulate', async () => {
  mockDecoder({ isAnimated: true });
  expect(await deviceImageProcessor.renderImage(REQUEST)).toEqual({ width: 4000, height: 3000 });
});

test('clamps the crop to the rotated image', async () => {
  const crop = { x: 1000, y: 1000, width: 2001, height: 2500 };
  const size = await deviceImageProcessor.renderImage({ ...REQUEST, quarterTurns: 1, crop });
  expect(size).toEqual({ width: 2000, height: 2500 });
});

test.each(['jpeg', 'png'])('re-encodes as %s', async (format) => {
  await deviceImageProcessor.renderImage({ ...REQUEST, format });
  expect(await deviceFileStore.readText(REQUEST.outputPath)).toBe(format);
});

test('releases every native bitmap', async () => {
  const crop = { x: 0, y: 0, width: 10, height: 10 };
  await deviceImageProcessor.renderImage({ ...REQUEST, quarterTurns: 3, crop });
  expect(unreleasedObjects.size).toBe(0);
});
