// The device store runs on expo-file-system's own in-memory mock of its native module.
import { File, Paths } from 'expo-file-system';

import { deviceFileStore, getFileUri } from '@/services/device/file-store';
import { createMemoryFileStore } from '@/test/support/memory-file-store';

describe.each([
  ['device', deviceFileStore],
  ['in-memory', createMemoryFileStore()],
])('the %s file store', (_name, files) => {
  beforeEach(async () => {
    await files.deletePath('documents/maps');
    await files.deletePath('cache/');
  });

  test('creates missing parent directories', async () => {
    await files.writeText('documents/maps/a/map.json', 'Forêt');
    expect(await files.readText('documents/maps/a/map.json')).toBe('Forêt');
  });

  test('distinguishes an empty file from a missing one', async () => {
    await files.writeText('cache/empty', '');
    expect(await files.getFileSize('cache/empty')).toBe(0);
    expect(await files.getFileSize('cache/missing')).toBeNull();
  });

  test('rejects reading a missing file', async () => {
    await expect(files.readText('cache/missing')).rejects.toThrow();
  });

  test('appends to a file that it creates if needed', async () => {
    await files.appendBytes('cache/archive', Uint8Array.of(1, 2));
    await files.appendBytes('cache/archive', Uint8Array.of(3));
    expect([...(await files.readBytes('cache/archive'))]).toEqual([1, 2, 3]);
  });

  test('ends a byte range at the end of the file', async () => {
    await files.writeBytes('cache/archive', Uint8Array.of(1, 2, 3, 4));
    expect([...(await files.readByteRange('cache/archive', 2, 10))]).toEqual([3, 4]);
  });

  test('renames from the cache into a new directory', async () => {
    await files.writeText('cache/image', 'pixels');
    await files.renameFile('cache/image', 'documents/maps/a/image');
    expect(await files.readBase64('documents/maps/a/image')).toBe(btoa('pixels'));
    expect(await files.getFileSize('cache/image')).toBeNull();
  });

  test.each(['renameFile', 'copyFile'])('%s refuses to overwrite', async (method) => {
    await files.writeText('cache/new', 'new');
    await files.writeText('cache/old', 'old');
    await expect(files[method]('cache/new', 'cache/old')).rejects.toThrow();
    expect(await files.readText('cache/old')).toBe('old');
  });

  test('lists only direct children', async () => {
    await files.writeText('documents/maps/a/map.json', '');
    await files.writeText('documents/maps/b', '');
    expect((await files.listDirectory('documents/maps')).sort()).toEqual(['a', 'b']);
  });

  test('lists a missing directory as empty', async () => {
    expect(await files.listDirectory('documents/missing')).toEqual([]);
  });

  test('deletes a directory without its similarly named sibling', async () => {
    await files.writeText('documents/maps/a/map.json', '');
    await files.writeText('documents/maps/ab/map.json', '');
    await files.deletePath('documents/maps/a');
    expect(await files.listDirectory('documents/maps')).toEqual(['ab']);
  });
});

test("clearing the app's cache keeps the files of libraries", async () => {
  const font = new File(Paths.cache, 'ExponentAsset-font.ttf');
  font.write('glyphs');
  await deviceFileStore.writeText('cache/exports/map.pdf', '');
  await deviceFileStore.deletePath('cache/');
  expect(font.exists).toBe(true);
});

test("escapes the characters that Android's URI parser rejects", () => {
  expect(getFileUri('documents/Forêt [5e] ^ 100%.pdf')).toBe(
    `${Paths.document.uri}For%C3%AAt%20%5B5e%5D%20%5E%20100%25.pdf`,
  );
});
