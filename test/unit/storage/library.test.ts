import { getImagePath, getMapFilePath, SUMMARIES_PATH } from '@/services/library/paths';
import { buildDocument, buildDocumentWithCourse, MAP_ID } from '@/test/fixtures/documents';
import { createPng, createServicesWithMaps, launchLibrary } from '@/test/support/library';
import { createMemoryFileStore } from '@/test/support/memory-file-store';
import { createTestServices, storePickedFile, TEST_DATE } from '@/test/support/test-services';

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const PARK = buildDocumentWithCourse();
const SCHOOL = buildDocument({ id: 'school', name: 'School', updatedAt: '2027-02-01T09:00:00Z' });

const launchWithTwoMaps = () => launchLibrary(createServicesWithMaps(PARK, SCHOOL));
const listPaths = ({ services }) => [...services.files.contents.keys()];

describe('the listing', () => {
  test('puts the most recently edited map first', async () => {
    const app = await launchWithTwoMaps();
    expect(app.getMapNames()).toEqual(['School', 'Park']);
    await app.library.renameMap(MAP_ID, 'Forest');
    expect(app.getMapNames()).toEqual(['Forest', 'School']);
  });

  test('shows edits that were saved just before the app was killed', async () => {
    const app = await launchWithTwoMaps();
    await app.library.openMap(MAP_ID);
    await app.saveEdit({ name: 'Forest' });
    await app.library.openMap('school');
    await app.saveEdit({ name: 'College' });
    const relaunched = await launchLibrary(app.services);
    expect(relaunched.getMapNames().sort()).toEqual(['College', 'Forest']);
  });

  test('takes the same file operations for 200 maps as for one', async () => {
    const countLaunchOperations = async (mapCount) => {
      const documents = Array.from({ length: mapCount }, (_, index) =>
        buildDocument({ id: `map-${index}` }),
      );
      const { services, library } = await launchLibrary(createServicesWithMaps(...documents));
      await library.renameMap('map-0', 'Last opened');
      const spies = ['readText', 'readBytes', 'getFileSize', 'listDirectory', 'writeText'].map(
        (methodName) => jest.spyOn(services.files, methodName),
      );
      expect((await launchLibrary(services)).getMapNames()).toHaveLength(mapCount);
      return spies.map((spy) => spy.mock.calls.length);
    };
    expect(await countLaunchOperations(200)).toEqual(await countLaunchOperations(1));
  });

  test.each([null, 'not JSON', '{"mapIds":["missing"],"lastOpenedMapId":"missing"}'])(
    'rebuilds the index from the directory when it holds %s',
    async (indexText) => {
      const { services } = await launchWithTwoMaps();
      await services.keyValues.setItem('libraryIndex', indexText);
      expect((await launchLibrary(services)).getMapNames()).toEqual(['School', 'Park']);
      const index = JSON.parse(await services.keyValues.getItem('libraryIndex'));
      expect(index.mapIds).toEqual([MAP_ID, 'school']);
    },
  );

  test('survives a damaged summary cache', async () => {
    const { services } = await launchWithTwoMaps();
    await services.files.writeText(SUMMARIES_PATH, '[{"id":');
    expect((await launchLibrary(services)).getMapNames()).toEqual(['School', 'Park']);
  });

  test('shows damaged and newer maps beside the readable ones', async () => {
    const newerMap = buildDocument({ id: 'newer', name: 'Future', schemaVersion: 99 });
    const services = createServicesWithMaps(PARK, SCHOOL, newerMap);
    await services.files.writeText(getMapFilePath('school'), '\0\0\0');
    const { summaries } = (await launchLibrary(services)).getState();
    expect(summaries.map(({ name, status }) => [name, status])).toEqual([
      ['Park', 'ready'],
      ['', 'damaged'],
      ['Future', 'newerVersion'],
    ]);
  });

  test('keeps the name of a map that is found damaged on opening', async () => {
    const app = await launchWithTwoMaps();
    await app.services.files.writeText(getMapFilePath('school'), '');
    await expect(app.library.openMap('school')).rejects.toThrow(/emptyFile/);
    expect(app.getState().summaries[1]).toMatchObject({ name: 'School', status: 'damaged' });
  });
});

test('a document directory that moved, without its index and cache, loses nothing', async () => {
  const original = await launchLibrary();
  await original.services.files.writeBytes('cache/park.png', createPng());
  await original.library.createMap(PARK, 'cache/park.png');
  await original.saveEdit({ titleText: 'Spring' });
  const entries = [...original.services.files.contents];
  const files = createMemoryFileStore(
    new Map(entries.filter(([path]) => path.startsWith('documents/'))),
  );
  files.getDisplayUri = async (path) => `file:///new-container/${path}`;

  const moved = await launchLibrary(createTestServices({ files }));
  await moved.library.openMap(moved.getState().summaries[0].id);

  expect(moved.getDocument()).toEqual(original.getDocument());
  expect(moved.getState().mapImage.uri).toBe(
    `file:///new-container/${getImagePath(moved.getDocument())}`,
  );
});

test('a duplicate has its own name, id and image', async () => {
  const app = await launchWithTwoMaps();
  const { document: copy } = await app.library.duplicateMap(MAP_ID);
  await app.library.deleteMap(MAP_ID);
  await app.library.purgeMaps([MAP_ID]);

  const { name, courses } = await app.library.readMap(copy.id);
  expect(name).toBe('Park 2');
  expect(courses).toEqual([{ ...PARK.courses[0], mapId: copy.id }]);
  expect(await app.services.files.readBytes(getImagePath(copy))).toEqual(createPng(1));
});

test('a map that cannot be created on a full device leaves no file behind', async () => {
  const app = await launchLibrary();
  await app.services.files.writeBytes('cache/park.png', createPng());
  app.services.files.shouldFailWrites = true;
  await expect(app.library.createMap(PARK, 'cache/park.png')).rejects.toThrow(/deviceFull/);
  expect(listPaths(app)).toEqual(['cache/park.png']);
});

describe('a deleted map', () => {
  async function relaunchAfterDeletion(elapsedDayCount) {
    const { services, library } = await launchWithTwoMaps();
    await library.deleteMap(MAP_ID);
    services.getCurrentDate.mockReturnValue(
      new Date(TEST_DATE.getTime() + elapsedDayCount * MS_PER_DAY),
    );
    return launchLibrary(services);
  }

  test('is listed with its remaining days', async () => {
    const app = await relaunchAfterDeletion(10.5);
    expect(app.getMapNames()).toEqual(['School']);
    expect(app.getState().deletedMaps).toMatchObject([
      { summary: { name: 'Park' }, remainingDayCount: 20 },
    ]);
  });

  test('can be restored on the 30th day', async () => {
    const app = await relaunchAfterDeletion(29.9);
    await app.library.restoreMap(MAP_ID);
    expect(app.getMapNames()).toContain('Park');
    expect(await app.library.readMap(MAP_ID)).toEqual(PARK);
  });

  test('is erased after 30 days', async () => {
    const app = await relaunchAfterDeletion(30);
    expect(app.getState().deletedMaps).toEqual([]);
    expect(listPaths(app).filter((path) => path.includes(MAP_ID))).toEqual([]);
  });
});

test('a map that is not deleted cannot be purged', async () => {
  const app = await launchWithTwoMaps();
  await app.library.purgeMaps([MAP_ID]);
  expect(await app.library.readMap(MAP_ID)).toEqual(PARK);
});

describe('thumbnails', () => {
  const { signal } = new AbortController();

  test('are rendered once and survive the cleanup at launch', async () => {
    const { services, library } = await launchWithTwoMaps();
    const uri = await library.getThumbnailUri(PARK, signal);
    const relaunched = await launchLibrary(services);
    await relaunched.library.finishPreviousLaunch();
    expect(await relaunched.library.getThumbnailUri(PARK, signal)).toBe(uri);
    expect(services.images.renderImage).toHaveBeenCalledTimes(1);
  });

  test('are null when the image is missing', async () => {
    const { services, library } = await launchWithTwoMaps();
    await services.files.deletePath(getImagePath(PARK));
    expect(await library.getThumbnailUri(PARK, signal)).toBeNull();
  });
});

describe('at launch', () => {
  test('temporary files of the previous launch are deleted', async () => {
    const app = await launchWithTwoMaps();
    const file = await storePickedFile(app.services, 'old.jpg', 'bytes');
    await app.library.finishPreviousLaunch();
    expect(listPaths(app)).not.toContain(file.path);
  });

  test('a photo picked while Android destroyed the activity is kept and returned', async () => {
    const app = await launchWithTwoMaps();
    const file = await storePickedFile(app.services, 'park.jpg', 'bytes');
    app.services.photoPicker.getPendingPhoto.mockResolvedValue(file);
    expect(await app.library.finishPreviousLaunch()).toBe(file);
    expect(listPaths(app)).toContain(file.path);
  });
});
