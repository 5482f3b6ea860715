import { unzipSync } from 'fflate';

import { describeImportProblems } from '@/core/archive/import-messages';
import { buildMapPage } from '@/core/page/map-page';
import { createTranslator } from '@/locales/translator';
import { getImagePath, getMapFilePath } from '@/services/library/paths';
import { buildDocument, buildDocumentWithCourse, MAP_ID } from '@/test/fixtures/documents';
import {
  createPng,
  createServicesWithMaps,
  createZip,
  describeInEnglish,
  launchLibrary,
  readFixture,
} from '@/test/support/library';
import { storePickedFile } from '@/test/support/test-services';

const PARK = buildDocumentWithCourse({}, { imageUri: 'image-1.png' });
const SCHOOL = buildDocument({ id: 'school', name: 'School', imageUri: 'image-2.png' });
const MAP_PATH = getMapFilePath(MAP_ID);
const COMPLETE_MAP = JSON.parse(readFixture('version-2.json'));

const launchWithMaps = (...documents) => launchLibrary(createServicesWithMaps(...documents));

async function readImage(app, mapId) {
  return app.services.files.readBytes(getImagePath(await app.library.readMap(mapId)));
}

async function buildAllPages(app, mapId) {
  const document = await app.library.readMap(mapId);
  const options = { translator: createTranslator('en'), date: null };
  const courseIds = [null, ...document.courses.map(({ id }) => id)];
  return courseIds.map((courseId) => buildMapPage(document, courseId, options));
}

describe('a map sent as a file', () => {
  test('gives identical pages and image on a fresh install', async () => {
    const { id } = COMPLETE_MAP;
    const [sender, receiver] = [await launchWithMaps(COMPLETE_MAP), await launchLibrary()];
    await receiver.importContent(await sender.exportMap(id));
    expect(await buildAllPages(receiver, id)).toEqual(await buildAllPages(sender, id));
    expect(await readImage(receiver, id)).toEqual(await readImage(sender, id));
  });

  test('is an ordinary zip named after the map', async () => {
    const app = await launchWithMaps({ ...PARK, name: 'Forêt <5e>/2' });
    const entries = unzipSync(await app.exportMap(MAP_ID));
    expect(Object.keys(entries)).toEqual(['map.json', 'image-1.png']);
    expect(app.services.shareSheet.shareFile.mock.lastCall[0].path).toMatch(
      /\/Forêt 5e 2\.pinpunch$/,
    );
  });

  test('includes edits that are not saved yet', async () => {
    const app = await launchWithMaps(PARK);
    await app.library.openMap(MAP_ID);
    app.editMap({ titleText: 'Just typed' });
    expect(Buffer.from(await app.exportMap(MAP_ID)).toString()).toContain('Just typed');
    await app.library.flushSave();
  });

  test('names a full device and leaves no partial file', async () => {
    const app = await launchWithMaps(PARK);
    app.services.files.shouldFailWrites = true;
    await expect(app.library.shareMap(MAP_ID)).rejects.toThrow(/deviceFull/);
    expect(await app.services.files.listDirectory('cache/archives')).toEqual([]);
  });

  test('streams a large image that contains zip signatures', async () => {
    const image = Buffer.concat([createPng(), Buffer.alloc(3e6, 'PK\x07\x08PK\x05\x06')]);
    const [sender, receiver] = [await launchWithMaps(PARK), await launchLibrary()];
    await sender.services.files.writeBytes(getImagePath(PARK), image);
    const spies = [sender, receiver].map(({ services }) =>
      jest.spyOn(services.files, 'appendBytes'),
    );

    await receiver.importContent(await sender.exportMap(MAP_ID));

    expect(image.equals(await readImage(receiver, MAP_ID))).toBe(true);
    for (const spy of spies) expect(spy.mock.calls.length).toBeGreaterThan(5);
  });
});

test('the frozen archive of version 2 opens completely', async () => {
  const app = await launchLibrary();
  const { importedMaps } = await app.importContent(readFixture('version-2.pinpunch'));
  expect(importedMaps).toMatchObject([{ isImageMissing: false }]);
  expect(await app.library.readMap(COMPLETE_MAP.id)).toMatchObject(COMPLETE_MAP);
});

test('a version 1 map opens from a directory zipped on a computer', async () => {
  const app = await launchLibrary();
  const result = await app.importContent(
    createZip({
      'Park/Park.json': readFixture('version-1.json').toString(),
      'Park/park.png': createPng(),
      '__MACOSX/Park/._Park.json': 'resource fork',
    }),
  );
  expect(result).toMatchObject({ errors: [], importedMaps: [{ isImageMissing: false }] });
});

test('a bare map file opens, and its missing image is reported', async () => {
  const app = await launchLibrary();
  const { importedMaps } = await app.importContent(JSON.stringify(PARK));
  expect(importedMaps).toMatchObject([{ name: 'Park', isImageMissing: true }]);
});

describe('a backup', () => {
  test('restores every map on a fresh install', async () => {
    const [oldPhone, newPhone] = [await launchWithMaps(PARK, SCHOOL), await launchLibrary()];
    await newPhone.importContent(await oldPhone.exportBackup());
    for (const document of [PARK, SCHOOL]) {
      expect(await newPhone.library.readMap(document.id)).toEqual(document);
      expect(await readImage(newPhone, document.id)).toEqual(
        await readImage(oldPhone, document.id),
      );
    }
  });

  test('includes an unreadable map, which does not block the others', async () => {
    const oldPhone = await launchWithMaps({ ...PARK, schemaVersion: 99 }, SCHOOL);
    const newPhone = await launchLibrary();
    const { errors } = await newPhone.importContent(await oldPhone.exportBackup());
    expect(newPhone.getMapNames()).toEqual(['School']);
    expect(errors.map(describeInEnglish)).toEqual([expect.stringMatching(/newer version/)]);
  });

  test('is not reported as unreadable when its readable maps were only skipped', async () => {
    const app = await launchWithMaps({ ...PARK, schemaVersion: 99 }, SCHOOL);
    const result = await app.importContent(await app.exportBackup(), 'skip');
    const { message } = describeImportProblems(result, createTranslator('en'));
    expect(message).toMatch(/^1 map could not be opened/);
  });

  test('reports progress from 0 to 1', async () => {
    const app = await launchWithMaps(PARK, SCHOOL);
    const fractions = [];
    const { appendBytes } = app.services.files;
    app.services.files.appendBytes = (path, bytes) => {
      fractions.push(app.getState().transfer.fraction);
      return appendBytes(path, bytes);
    };
    await app.exportBackup();
    expect([fractions[0], fractions.at(-1), app.getState().transfer]).toEqual([0, 1, null]);
  });

  test('replaces only the maps of which it has a later version', async () => {
    const later = { titleText: 'Later', updatedAt: '2030-01-01T00:00:00Z' };
    const backup = await (await launchWithMaps({ ...PARK, ...later }, SCHOOL)).exportBackup();
    const app = await launchWithMaps(PARK, { ...SCHOOL, ...later });
    await app.importContent(backup, 'keepLater');
    expect(await app.library.readMap(PARK.id)).toMatchObject(later);
    expect(await app.library.readMap(SCHOOL.id)).toMatchObject(later);
  });

  test.each([
    [
      'recovered',
      (files) => files.renameFile(MAP_PATH, MAP_PATH.replace('.json', '.previous.json')),
    ],
    ['unreadable', (files) => files.writeText(MAP_PATH, '{')],
    ['missingImage', (files) => files.deletePath(getImagePath(PARK))],
  ])('with the problem %s is not sent without confirmation', async (kind, damageMap) => {
    const app = await launchWithMaps(PARK, SCHOOL);
    await damageMap(app.services.files);
    const confirmProblems = jest.fn(async () => false);
    await app.library.backUpAllMaps(confirmProblems);
    expect(confirmProblems).toHaveBeenCalledWith([{ mapId: MAP_ID, kind }]);
    expect(app.services.shareSheet.shareFile).not.toHaveBeenCalled();
  });

  test('asks once about all of its conflicts', async () => {
    const app = await launchWithMaps(PARK, SCHOOL);
    const file = await storePickedFile(app.services, 'backup', await app.exportBackup());
    const resolveConflict = jest.fn(async () => 'keepBoth');
    await app.library.importFile(file, resolveConflict);
    expect(resolveConflict).toHaveBeenCalledTimes(1);
    expect(app.getMapNames().sort()).toEqual(['Park', 'Park 2', 'School', 'School 2']);
  });
});

describe('when the map is already on the device', () => {
  const archive = createZip({
    'map.json': { ...PARK, titleText: 'Incoming' },
    'image-1.png': createPng(9),
  });

  test.each([
    ['keepBoth', ['Park', 'Park 2']],
    ['skip', ['Park']],
  ])('%s leaves the existing map unchanged', async (choice, expectedNames) => {
    const app = await launchWithMaps(PARK);
    await app.importContent(archive, choice);
    expect(app.getMapNames()).toEqual(expectedNames);
    expect(await app.library.readMap(MAP_ID)).toEqual(PARK);
  });

  test('replace takes the incoming map and image', async () => {
    const app = await launchWithMaps(PARK);
    await app.importContent(archive, 'replace');
    expect((await app.library.readMap(MAP_ID)).titleText).toBe('Incoming');
    expect(await readImage(app, MAP_ID)).toEqual(createPng(9));
  });

  test('replace keeps the old map in Recently deleted', async () => {
    const app = await launchWithMaps(PARK);
    await app.importContent(archive, 'replace');
    const [{ summary }] = app.getState().deletedMaps;
    expect((await app.library.readMap(summary.id)).titleText).toBe('');
    expect(await readImage(app, summary.id)).toEqual(createPng(1));
  });

  test('replace repairs a damaged map', async () => {
    const app = await launchWithMaps(PARK);
    await app.services.files.writeText(getMapFilePath(MAP_ID), '{');
    await app.importContent(archive, 'replace');
    expect(await app.library.openMap(MAP_ID)).toBeNull();
  });
});
