import { getImagePath, getMapDirectory, getMapFilePath } from '@/services/library/paths';
import { buildDocument, MAP_ID } from '@/test/fixtures/documents';
import {
  createPng,
  createServicesWithMaps,
  describeInEnglish,
  launchLibrary,
} from '@/test/support/library';

const MAP_PATH = getMapFilePath(MAP_ID);
const DAMAGED_TEXT = '{"schemaVersion":2,"name":"Pa';

async function openPark() {
  const school = buildDocument({ id: 'school', name: 'School' });
  const app = await launchLibrary(createServicesWithMaps(buildDocument(), school));
  await app.library.openMap(MAP_ID);
  return app;
}

async function readSavedTitle({ services }) {
  return JSON.parse(await services.files.readText(MAP_PATH)).titleText;
}

function listFileTexts({ services }) {
  return [...services.files.contents.values()].map((bytes) => Buffer.from(bytes).toString());
}

function flushDuringWriteOf({ services, library }, triggerText) {
  const { writeText } = services.files;
  services.files.writeText = (path, text) => {
    if (text.includes(triggerText)) void library.flushSave();
    return writeText(path, text);
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('autosave', () => {
  test('writes an edit without a flush', async () => {
    const app = await openPark();
    app.editMap({ titleText: 'Spring' });
    await jest.runAllTimersAsync();
    expect(await readSavedTitle(app)).toBe('Spring');
  });

  test('writes an undo', async () => {
    const app = await openPark();
    await app.saveEdit({ titleText: 'Spring' });
    app.documentStore.getState().undoLastEdit();
    await jest.runAllTimersAsync();
    expect(await readSavedTitle(app)).toBe('');
  });

  test('writes the record of an export', async () => {
    const app = await openPark();
    app.documentStore.getState().recordExport({ Blue: 'hash' });
    await jest.runAllTimersAsync();
    const { library } = await launchLibrary(app.services);
    expect((await library.readMap(MAP_ID)).exportedPageHashes).toEqual({ Blue: 'hash' });
  });

  test('is not postponed by continuous editing', async () => {
    const app = await openPark();
    for (let editIndex = 0; editIndex < 10; editIndex++) {
      app.editMap({ titleText: `Edit ${editIndex}` });
      await jest.advanceTimersByTimeAsync(100);
    }
    expect(await readSavedTitle(app)).toMatch(/^Edit/);
  });

  test('writes an edit that is made during a save', async () => {
    const app = await openPark();
    const { files } = app.services;
    const { renameFile } = files;
    files.renameFile = jest.fn(renameFile).mockImplementationOnce((source, destination) => {
      app.editMap({ titleText: 'Second' });
      return renameFile(source, destination);
    });
    await app.saveEdit({ titleText: 'First' });
    await jest.runAllTimersAsync();
    expect(await readSavedTitle(app)).toBe('Second');
  });

  test('does not rewrite a map that was only opened', async () => {
    const app = await openPark();
    await jest.runAllTimersAsync();
    const fileNames = await app.services.files.listDirectory(getMapDirectory(MAP_ID));
    expect(fileNames).toEqual(['map.json', 'image-1.jpg']);
  });

  test('is not blocked by an earlier edit that the schema refuses', async () => {
    const app = await openPark();
    await app.saveEdit({ metresPerPixel: NaN });
    await app.saveEdit({ titleText: 'Spring' });
    expect(await readSavedTitle(app)).toBe('Spring');
  });
});

describe('on a full device', () => {
  async function failToSave() {
    const app = await openPark();
    app.services.files.shouldFailWrites = true;
    await app.saveEdit({ titleText: 'Spring' });
    return app;
  }

  test('the save error names the cause', async () => {
    const app = await failToSave();
    expect(describeInEnglish(app.getState().saveError)).toMatch(/device is full/);
  });

  test('the last good copy stays', async () => {
    expect(await readSavedTitle(await failToSave())).toBe('');
  });

  test('the edits survive opening another map', async () => {
    const app = await failToSave();
    await app.library.openMap('school');
    await app.library.openMap(MAP_ID);
    expect(app.getDocument().titleText).toBe('Spring');
  });

  test('a retry during a rename does not restore the old name', async () => {
    const app = await failToSave();
    app.services.files.shouldFailWrites = false;
    flushDuringWriteOf(app, 'Renamed');
    await app.library.renameMap(MAP_ID, 'Renamed');
    await app.library.flushSave();
    expect(await app.library.readMap(MAP_ID)).toMatchObject({
      name: 'Renamed',
      titleText: 'Spring',
    });
  });

  test('a map replaced from a file keeps the edits in Recently deleted', async () => {
    const app = await failToSave();
    const bytes = Buffer.from(JSON.stringify(buildDocument()));
    app.services.files.contents.set('cache/picked', bytes);
    const file = { path: 'cache/picked', name: 'picked', byteCount: bytes.length };
    await app.library.importFile(file, async () => {
      app.services.files.shouldFailWrites = false;
      return 'replace';
    });
    const [{ summary }] = app.getState().deletedMaps;
    expect((await app.library.readMap(summary.id)).titleText).toBe('Spring');
  });

  test('a retry saves the edits and clears the error once there is space', async () => {
    const app = await failToSave();
    await app.library.openMap('school');
    app.services.files.shouldFailWrites = false;
    await app.library.flushSave();
    expect(app.getState().saveError).toBeNull();
    expect(await readSavedTitle(app)).toBe('Spring');
  });
});

describe('a damaged file', () => {
  async function relaunchWithFile(text) {
    const app = await openPark();
    await app.saveEdit({ titleText: 'Good' });
    await app.saveEdit({ titleText: 'Latest' });
    await app.services.files.writeText(MAP_PATH, text);
    return launchLibrary(app.services);
  }

  test('falls back to the last good copy with a warning', async () => {
    const app = await relaunchWithFile(DAMAGED_TEXT);
    expect(await app.library.openMap(MAP_ID)).toBe('recovered');
    expect(app.getDocument().titleText).toBe('Good');
  });

  test('falls back when the device refuses to decode it as text', async () => {
    const app = await relaunchWithFile(DAMAGED_TEXT);
    jest.spyOn(app.services.files, 'readText').mockRejectedValueOnce(new Error('Invalid UTF-8'));
    expect(await app.library.openMap(MAP_ID)).toBe('recovered');
  });

  test('is kept through later saves', async () => {
    const app = await relaunchWithFile(DAMAGED_TEXT);
    await app.library.openMap(MAP_ID);
    for (const titleText of ['One', 'Two', 'Three']) await app.saveEdit({ titleText });
    expect(listFileTexts(app)).toContain(DAMAGED_TEXT);
  });

  test('is not assumed for a newer version, which is refused and left as it is', async () => {
    const newerText = JSON.stringify(buildDocument({ schemaVersion: 99 }));
    const app = await relaunchWithFile(newerText);
    await expect(app.library.openMap(MAP_ID)).rejects.toThrow(/newerVersion/);
    await expect(app.library.renameMap(MAP_ID, 'Renamed')).rejects.toThrow(/newerVersion/);
    expect(await app.services.files.readText(MAP_PATH)).toBe(newerText);
  });
});

describe('a replaced image', () => {
  const oldImagePath = getImagePath(buildDocument());

  async function replaceImage() {
    const app = await openPark();
    await app.services.files.writeBytes('cache/new.png', createPng(7));
    await app.saveEdit({ imageUri: await app.library.prepareNewEdition('cache/new.png') });
    return app;
  }

  async function reopenMap(app) {
    await app.library.openMap(MAP_ID);
    await jest.runAllTimersAsync();
  }

  test('is shown again after an undo, however many saves later', async () => {
    const app = await replaceImage();
    await app.saveEdit({ titleText: 'One' });
    await app.saveEdit({ titleText: 'Two' });
    for (let undoCount = 0; undoCount < 3; undoCount++) app.documentStore.getState().undoLastEdit();
    await jest.runAllTimersAsync();
    expect(app.getState().mapImage).toEqual({ status: 'ready', uri: `file:///${oldImagePath}` });
  });

  test('stays while the last good copy refers to it', async () => {
    const app = await replaceImage();
    await reopenMap(app);
    expect(app.services.files.contents.has(oldImagePath)).toBe(true);
  });

  test('stays in Recently deleted, with its edition, after the undo history is cleared', async () => {
    const app = await replaceImage();
    await app.saveEdit({ titleText: 'One' });
    await reopenMap(app);
    const [{ summary }] = (await launchLibrary(app.services)).getState().deletedMaps;
    expect(await app.services.files.readBytes(getImagePath(summary))).toEqual(createPng(1));
  });

  test('is deleted once nothing refers to it', async () => {
    const app = await replaceImage();
    await app.saveEdit({ titleText: 'One' });
    await reopenMap(app);
    expect(app.services.files.contents.has(oldImagePath)).toBe(false);
    expect(app.services.files.contents.has(getImagePath(app.getDocument()))).toBe(true);
  });
});

test('a new image that only an unsaved edit refers to survives reopening the map', async () => {
  const app = await openPark();
  await app.services.files.writeBytes('cache/new.png', createPng(7));
  const imageUri = await app.library.prepareNewEdition('cache/new.png');
  app.services.files.shouldFailWrites = true;
  await app.saveEdit({ imageUri });
  await app.library.openMap(MAP_ID);
  await jest.runAllTimersAsync();
  expect(app.services.files.contents.has(getImagePath({ id: MAP_ID, imageUri }))).toBe(true);
});

test('a map whose image is missing still opens', async () => {
  const app = await openPark();
  await app.services.files.deletePath(getImagePath(app.getDocument()));
  await app.library.openMap(MAP_ID);
  expect(app.getState().mapImage.status).toBe('missing');
});

test('opening a map resets the editor', async () => {
  const app = await openPark();
  app.editorStore.getState().showCourse('Blue');
  await app.library.openMap('school');
  expect(app.editorStore.getState().activeCourseId).toBeNull();
});
