import { createDocumentStore } from '@/store/document-store';
import { buildControl, buildDocument } from '@/test/fixtures/documents';

const NOW = '2027-02-03T10:00:00.000Z';

function openStore() {
  const store = createDocumentStore({ getCurrentDate: () => new Date(NOW) });
  store.getState().loadDocument(buildDocument());
  return {
    ...store.getState(),
    renameMap: (name, mergeKey) =>
      store.getState().applyEdit((map) => ({ ...map, name }), mergeKey),
    getEditError: () => store.getState().editError,
    getHistory: () => store.getState().history,
  };
}

test('an edit sets updatedAt', () => {
  const { renameMap, getHistory } = openStore();
  renameMap('Forest');
  expect(getHistory().present.updatedAt).toBe(NOW);
});

test('redo restores an undone edit', () => {
  const { renameMap, undoLastEdit, redoLastEdit, getHistory } = openStore();
  renameMap('Forest');
  undoLastEdit();
  redoLastEdit();
  expect(getHistory().present.name).toBe('Forest');
});

test('edits with one merge key are one undo step', () => {
  const { renameMap, undoLastEdit, getHistory } = openStore();
  renameMap('F', 'name');
  renameMap('Forest', 'name');
  undoLastEdit();
  expect(getHistory().present.name).toBe('Park');
});

test('an edit that changes nothing adds no undo step', () => {
  const { applyEdit, getHistory } = openStore();
  applyEdit((document) => document);
  expect(getHistory().past).toEqual([]);
});

test('undo keeps the export record', () => {
  const { renameMap, recordExport, undoLastEdit, getHistory } = openStore();
  renameMap('Forest');
  recordExport({ Blue: 'hash' });
  undoLastEdit();
  expect(getHistory().present.exportedPageHashes).toEqual({ Blue: 'hash' });
});

test.each([
  ['a map field', (map) => ({ ...map, metresPerPixel: -1 }), 'metresPerPixel'],
  ['a missing field', ({ paper, ...map }) => map, 'paper'],
  ['a nested field', (map) => ({ ...map, layout: { ...map.layout, circleMm: NaN } }), 'circleMm'],
  ['a new control', (map) => ({ ...map, controls: [buildControl('A', NaN, 5)] }), 'x'],
])('an edit with an invalid value in %s is rejected after a valid edit', (_name, edit, field) => {
  const { renameMap, applyEdit, getEditError } = openStore();
  renameMap('Forest');
  expect(applyEdit(edit)).toBe(false);
  expect(getEditError().params.field).toBe(field);
});

test('an edit that repeats an id is rejected on every attempt', () => {
  const { applyEdit } = openStore();
  const controls = [buildControl('A', 5, 5), buildControl('A', 9, 9)];
  const repeatId = (map) => ({ ...map, controls });
  expect([applyEdit(repeatId), applyEdit(repeatId)]).toEqual([false, false]);
});
