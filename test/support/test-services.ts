import { createMemoryFileStore } from './memory-file-store';

export const TEST_DATE = new Date('2027-03-15T10:00:00.000Z');

const FILE_SIGNATURES = {
  jpeg: Uint8Array.of(0xff, 0xd8, 0xff, 0xe0),
  png: Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a),
};

/** Computes the output size and writes only a file signature. Browser tests cover the pixels. */
function createImageProcessor(files, defaultSourceSize) {
  const sizesByPath = new Map();
  const renderImage = async ({ sourcePath, outputPath, format, maxSize, quarterTurns, crop }) => {
    await files.readBytes(sourcePath);
    const source = sizesByPath.get(sourcePath) ?? defaultSourceSize;
    const scale = Math.min(1, maxSize.width / source.width, maxSize.height / source.height);
    const sides = [Math.round(source.width * scale), Math.round(source.height * scale)];
    if (quarterTurns % 2 === 1) sides.reverse();
    const size = { width: crop?.width ?? sides[0], height: crop?.height ?? sides[1] };
    await files.writeBytes(outputPath, FILE_SIGNATURES[format]);
    sizesByPath.set(outputPath, size);
    return size;
  };
  return { renderImage: jest.fn(renderImage) };
}

/** `emitKeyPress` calls the current subscribers. */
function createHardwareInput() {
  const keyListeners = new Set();
  return {
    subscribeToWheel: () => () => {},
    subscribeToKeys: (listener) => {
      keyListeners.add(listener);
      return () => void keyListeners.delete(listener);
    },
    emitKeyPress: (keyPress) =>
      keyListeners.forEach((listener) =>
        listener({ shiftKey: false, commandKey: false, ...keyPress }),
      ),
  };
}

/**
 * `PlatformServices` for Jest. Apart from the stores, each method is a mock function: permissions
 * are granted, pickers are cancelled and deliveries succeed until a test overrides the result.
 */
export function createTestServices({
  files = createMemoryFileStore(),
  locale = 'en-GB',
  imageSize = { width: 1000, height: 800 },
} = {}) {
  const keyValues = new Map();
  let idCount = 0;
  return {
    files,
    keyValues: {
      getItem: jest.fn(async (key) => keyValues.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void keyValues.set(key, value)),
    },
    photoPicker: {
      requestPermission: jest.fn(async () => true),
      pickPhoto: jest.fn(async () => null),
      getPendingPhoto: jest.fn(async () => null),
    },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    images: createImageProcessor(files, imageSize),
    printer: {
      printToPdf: jest.fn((_job, outputPath) => files.writeText(outputPath, '%PDF-1.4')),
      printPdf: jest.fn(async () => 'handedOver'),
    },
    viewCapturer: {
      capturePng: jest.fn((_view, outputPath) => files.writeBytes(outputPath, FILE_SIGNATURES.png)),
    },
    shareSheet: { shareFile: jest.fn(async () => 'handedOver') },
    mail: {
      isAvailable: jest.fn(async () => true),
      composeMail: jest.fn(async () => 'handedOver'),
    },
    photoLibrary: {
      requestAddPermission: jest.fn(async () => true),
      savePng: jest.fn(async () => {}),
    },
    system: {
      openSettings: jest.fn(async () => {}),
      getPreferredLocales: jest.fn(() => [locale]),
    },
    haptics: { playFeedback: jest.fn() },
    assets: {
      copyAsset: jest.fn((_assetModule, path) => files.writeBytes(path, FILE_SIGNATURES.png)),
    },
    hardwareInput: createHardwareInput(),
    generateId: jest.fn(() => `10000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`),
    getCurrentDate: jest.fn(() => TEST_DATE),
  };
}

/** Stores `content` (text or bytes) as a picker does, and returns the `PickedFile`. */
export async function storePickedFile(services, name, content) {
  const bytes = new Uint8Array(Buffer.from(content));
  const path = `cache/picked/${services.generateId()}`;
  await services.files.writeBytes(path, bytes);
  return { path, name, byteCount: bytes.length };
}
