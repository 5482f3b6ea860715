import { isDeepStrictEqual } from 'node:util';

import { createRandomSource } from '@/core/random';
import { getImagePath, getMapFilePath } from '@/services/library/paths';
import { buildDocument, buildDocumentWithCourse, MAP_ID } from '@/test/fixtures/documents';
import { canFaultOccur, createFaultInjector, FAULT_KINDS } from '@/test/support/fault-injection';
import {
  createPng,
  createServicesWithMaps,
  createZip,
  launchLibrary,
} from '@/test/support/library';

// The yields only let the screen render, and each would cost a timer tick here.
jest.mock('@/services/sliced-work', () => ({ yieldToEventLoop: async () => {} }));

const SEED = 4;
const NEW_IMAGE_PATH = 'cache/imports/new.png';
const PARK = buildDocumentWithCourse({}, { name: 'Forêt', imageUri: 'image-1.png' });
const SCHOOL = buildDocument({ id: 'school', name: 'School', imageUri: 'image-2.png' });
const BEACH = buildDocument({ id: 'beach', name: 'Beach', imageUri: 'image-3.png' });

const openPark = (app) => app.library.openMap(MAP_ID);
const deletePark = (app) => app.library.deleteMap(MAP_ID);

async function saveEdit(app, changes) {
  await app.saveEdit(changes);
  if (app.getState().saveError) throw app.getState().saveError;
}

async function openAndSavePark(app) {
  await openPark(app);
  await saveEdit(app, { titleText: 'Earlier title' });
}

function createImportScenario(document, choice, prepareLibrary = async (_app) => {}) {
  const bytes = createZip({ 'map.json': document, [document.imageUri]: createPng(9) });
  const file = { path: 'cache/picked/archive', name: 'archive', byteCount: bytes.length };
  return {
    async prepareState(app) {
      await prepareLibrary(app);
      await app.services.files.writeBytes(file.path, bytes);
    },
    async runAction(app) {
      const { errors } = await app.library.importFile(file, async () => choice);
      if (errors.length > 0) throw errors[0];
    },
    isReplacement: choice === 'replace',
  };
}

/** `runAction` rejects when the app reports a failure to the user. */
const SCENARIOS = {
  'the first save': {
    prepareState: openPark,
    runAction: (app) => saveEdit(app, { name: 'Renamed' }),
  },
  'a later save': {
    prepareState: openAndSavePark,
    runAction: (app) => saveEdit(app, { courses: [] }),
  },
  'recovery from a damaged file': {
    async prepareState(app) {
      await openAndSavePark(app);
      await app.services.files.writeText(getMapFilePath(MAP_ID), '{"schemaVer');
    },
    async runAction(app) {
      await openPark(app);
      await saveEdit(app, { titleText: 'After recovery' });
    },
  },
  'importing an image': { runAction: (app) => app.library.createMap(BEACH, NEW_IMAGE_PATH) },
  renaming: { runAction: (app) => app.library.renameMap(MAP_ID, 'Renamed') },
  duplicating: {
    prepareState: openAndSavePark,
    runAction: (app) => app.library.duplicateMap(MAP_ID),
  },
  deleting: { runAction: deletePark },
  restoring: { prepareState: deletePark, runAction: (app) => app.library.restoreMap(MAP_ID) },
  'deleting permanently': {
    prepareState: deletePark,
    runAction: (app) => app.library.purgeMaps([MAP_ID]),
  },
  'replacing the image': {
    prepareState: openAndSavePark,
    async runAction(app) {
      const imageUri = await app.library.prepareNewEdition(NEW_IMAGE_PATH);
      await saveEdit(app, { imageUri, imageWidth: 2000 });
      await openPark(app);
    },
    isReplacement: true,
  },
  'importing an archive': createImportScenario(BEACH, 'keepBoth'),
  'importing a second copy': createImportScenario(PARK, 'keepBoth'),
  'replacing a map from an archive': createImportScenario(
    { ...PARK, titleText: 'From the archive' },
    'replace',
    openAndSavePark,
  ),
  'importing a map that is in Recently deleted': createImportScenario(PARK, 'replace', deletePark),
};

/** Relaunches the app and reads every map with its image. */
async function readLibraryState(services) {
  const app = await launchLibrary(services);
  const readMap = async ({ id }) => {
    const document = await app.library.readMap(id);
    return JSON.stringify([document, await services.files.readBase64(getImagePath(document))]);
  };
  const readMaps = async (summaries) => (await Promise.all(summaries.map(readMap))).sort();
  const { summaries, deletedMaps } = app.getState();
  return {
    maps: await readMaps(summaries),
    deletedMaps: await readMaps(deletedMaps.map(({ summary }) => summary)),
  };
}

async function runScenario({ prepareState, runAction }, fault = null) {
  const services = createServicesWithMaps(PARK, SCHOOL);
  await services.files.writeBytes(NEW_IMAGE_PATH, createPng(8));
  const injector = createFaultInjector(services);
  const app = await launchLibrary(injector.services);
  await prepareState?.(app);
  await waitForBackgroundWork();

  injector.startRecording(fault);
  const [{ status }] = await Promise.allSettled([runAction?.(app)]);
  await waitForBackgroundWork();
  return {
    hasSucceeded: status === 'fulfilled',
    methodNames: injector.getMethodNames(),
    state: await readLibraryState(services),
  };
}

function waitForBackgroundWork() {
  return new Promise(setImmediate);
}

/** Every kind of fault at every operation of the scenario. */
async function listFaults(scenario) {
  const random = createRandomSource(SEED);
  const { methodNames } = await runScenario(scenario);
  return methodNames.flatMap((methodName, operationIndex) =>
    FAULT_KINDS.filter((kind) => canFaultOccur(kind, methodName)).flatMap((kind) => {
      const fractions = kind.effect === 'partial' ? [0, random(), 0.999] : [null];
      return fractions.map((fraction) => ({ ...kind, methodName, operationIndex, fraction }));
    }),
  );
}

/** An interrupted replacement may also leave a whole extra map in Recently deleted. */
function listStatesAfterFailure({ isReplacement }, oldState, newState) {
  if (!isReplacement) return [oldState, newState];
  const incomingMaps = newState.maps.filter((map) => !oldState.maps.includes(map));
  const intermediateStates = [oldState.deletedMaps, incomingMaps].map((extraMaps) => ({
    maps: oldState.maps,
    deletedMaps: [...newState.deletedMaps, ...extraMaps].sort(),
  }));
  return [oldState, newState, ...intermediateStates];
}

test.each(Object.entries(SCENARIOS))(
  'after any fault during %s, every map is wholly old or wholly new',
  async (_name, scenario) => {
    const { state: oldState } = await runScenario({ prepareState: scenario.prepareState });
    const { state: newState } = await runScenario(scenario);
    expect(newState).not.toEqual(oldState);
    const statesAfterFailure = listStatesAfterFailure(scenario, oldState, newState);

    const corruptingFaults = [];
    for (const fault of await listFaults(scenario)) {
      const { state, hasSucceeded } = await runScenario(scenario, fault);
      const expectedStates = hasSucceeded ? [newState] : statesAfterFailure;
      const isIntact = expectedStates.some((expected) => isDeepStrictEqual(state, expected));
      if (!isIntact) corruptingFaults.push(fault);
    }
    expect(corruptingFaults).toEqual([]);
  },
);

test('the scenarios inject at least 1000 faults', async () => {
  const faultLists = await Promise.all(Object.values(SCENARIOS).map(listFaults));
  expect(faultLists.flat().length).toBeGreaterThanOrEqual(1000);
});
