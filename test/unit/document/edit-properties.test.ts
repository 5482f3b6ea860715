import fc from 'fast-check';

import { serialiseMapFile } from '@/core/document/map-file';
import { createDocumentStore } from '@/store/document-store';
import { parseMapFile } from '@/test/fixtures/map-files';
import { applyRandomEdit, createEditStepsArbitrary } from '@/test/fixtures/random-edits';
import { addUnknownFields, readFixture } from '@/test/support/library';
import { createTestServices } from '@/test/support/test-services';

const ENTITY_LISTS = ['controls', 'punches', 'courses', 'courseSets', 'overlays'];

/** Frozen, so that an edit which mutates its argument throws. */
const ORIGINAL = freezeObjectTree(
  parseMapFile(JSON.stringify(addUnknownFields(JSON.parse(readFixture('version-2.json'))))),
);

function freezeObjectTree(value) {
  if (typeof value === 'object' && value !== null) Object.values(value).forEach(freezeObjectTree);
  return Object.freeze(value);
}

/** Calls `assertProperty` with the final document and the store for each random edit sequence. */
function checkEditSequences(assertProperty) {
  const property = fc.property(createEditStepsArbitrary(50), (steps) => {
    const services = createTestServices();
    const store = createDocumentStore(services);
    store.getState().loadDocument(ORIGINAL);
    for (const step of steps) {
      store
        .getState()
        .applyEdit((document) => applyRandomEdit(document, step, services.generateId));
    }
    assertProperty(store.getState().history.present, store);
  });
  fc.assert(property, { seed: 3, numRuns: 200 });
}

function listDanglingIds({ controls, punches, courses, courseSets, overlays, legStyles }) {
  const findMissingIds = (ids, entities) =>
    ids.filter((id) => id !== null && !entities.some((entity) => entity.id === id));
  const legs = [...legStyles, ...courses.flatMap(({ exercise }) => exercise?.drawnLegs ?? [])];
  const controlIds = [
    ...courses.flatMap((course) => [course.startId, course.finishId, ...course.controlIds]),
    ...courses.flatMap((course) => Object.keys(course.manualNumberPos)),
    ...legs.flatMap(({ fromId, toId }) => [fromId, toId]),
  ];
  const punchIds = controls.map(({ punchId }) => punchId);
  const courseIds = overlays.map(({ courseId }) => courseId);
  const setIds = courses.map(({ setId }) => setId);
  return [
    ...findMissingIds(controlIds, controls),
    ...findMissingIds(punchIds, punches),
    ...findMissingIds(courseIds, courses),
    ...findMissingIds(setIds, courseSets),
  ];
}

function repeatHistoryAction(store, actionName, stackName) {
  while (store.getState().history[stackName].length > 0) store.getState()[actionName]();
  return store.getState().history.present;
}

describe('after any sequence of edits', () => {
  test('no reference dangles', () => {
    checkEditSequences((document) => expect(listDanglingIds(document)).toEqual([]));
  });

  test('codes are unique', () => {
    checkEditSequences(({ controls }) => {
      const codes = controls.map(({ code }) => code).filter((code) => code !== null);
      expect(codes).toEqual([...new Set(codes)]);
    });
  });

  test('undoing them all restores the document', () => {
    checkEditSequences(({ updatedAt }, store) => {
      expect(repeatHistoryAction(store, 'undoLastEdit', 'past')).toEqual({
        ...ORIGINAL,
        updatedAt,
      });
    });
  });

  test('redoing them all restores the result', () => {
    checkEditSequences((document, store) => {
      repeatHistoryAction(store, 'undoLastEdit', 'past');
      expect(repeatHistoryAction(store, 'redoLastEdit', 'future')).toEqual(document);
    });
  });

  test('saving and loading changes nothing', () => {
    checkEditSequences((document) => {
      expect(parseMapFile(serialiseMapFile(document))).toEqual(document);
    });
  });

  test('the map and its remaining entities keep their unknown fields', () => {
    checkEditSequences((document) => {
      expect([document.unknownField, document.layout.unknownField]).toEqual(['map', 'map.layout']);
      for (const listName of ENTITY_LISTS) {
        for (const { id, unknownField } of ORIGINAL[listName]) {
          const entity = document[listName].find((candidate) => candidate.id === id);
          if (entity) expect(entity.unknownField).toBe(unknownField);
        }
      }
    });
  });
});
