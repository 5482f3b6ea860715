import { act, screen } from '@testing-library/react-native';

import { findControl } from '@/core/document/queries';
import { updateControl } from '@/core/edits/control-edits';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { renderApp } from '@/test/support/render-app';
import { enterText, pressButton, pressByRole } from '@/test/support/user-actions';

async function openControlDetail(controlId, courseId = null) {
  const app = await renderApp({ document: buildDocumentWithCourse(), courseId });
  const showControl = (id) =>
    act(async () =>
      app.stores.editorStore.getState().setPanel({ kind: 'controlDetail', controlId: id }),
    );
  await showControl(controlId);
  return { ...app, showControl, getControl: (id) => findControl(app.getDocument(), id) };
}

test('Save stores the typed fields as one undo step', async () => {
  const { getControl, getUndoStepCount } = await openControlDetail('A');
  await enterText('Code', '45');
  await enterText('Description', ' Gate ');
  await enterText('Points', '20');
  await pressButton('Save');

  expect(getControl('A')).toMatchObject({ code: 45, text: 'Gate', points: 20 });
  expect(getUndoStepCount()).toBe(1);
});

test('a duplicate code shows an error and disables Save', async () => {
  await openControlDetail('A');
  await enterText('Code', '32');

  expect(screen.getByText('Code 32 is already used on this map.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('opening another control saves valid input', async () => {
  const { getControl, showControl } = await openControlDetail('A');
  await enterText('Secret answer', 'Fox');
  await showControl('B');

  expect([getControl('A').answer, getControl('B').answer]).toEqual(['Fox', '']);
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('32');
  expect(screen.getByLabelText('Secret answer')).toHaveDisplayValue('');
});

test.each([
  ['Keep editing', '7'],
  ['Discard', '32'],
])('after invalid input and "%s", the code field shows %s', async (answer, expectedCode) => {
  const { getControl, showControl } = await openControlDetail('A');
  await enterText('Code', '7');
  await showControl('B');
  await pressButton(answer);

  expect(screen.getByLabelText('Code')).toHaveDisplayValue(expectedCode);
  expect(getControl('A').code).toBe(31);
});

test('opening the punch library saves valid input', async () => {
  const { getControl, getRoute } = await openControlDetail('A');
  await enterText('Description', 'Gate');
  await pressButton('Pick from library');

  expect(getRoute().name).toBe('PunchLibrary');
  expect(getControl('A').text).toBe('Gate');
});

test('choosing a colour keeps unsaved input', async () => {
  const { getControl } = await openControlDetail('A');
  await enterText('Description', 'Gate');
  await pressByRole('radio', 'Red');

  expect(getControl('A').colour).not.toBe(getControl('B').colour);
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Gate');
});

test('an undo updates the unedited fields and keeps unsaved input', async () => {
  const { getControl, applyEdit, undoLastEdit } = await openControlDetail('A');
  await applyEdit((document) => updateControl(document, 'A', { code: 60 }));
  await enterText('Description', 'Gate');
  await undoLastEdit();
  await pressButton('Save');

  expect(getControl('A')).toMatchObject({ code: 31, text: 'Gate' });
});

test('the input of a deleted control does not reach the next one', async () => {
  const { showControl } = await openControlDetail('A');
  await enterText('Code', '7');
  await pressButton('Delete from map');
  await pressButton('Delete');
  await showControl('B');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('32');
  expect(screen.queryByText(/^Enter a whole number/)).toBeNull();
});

test('a symbol is found by search', async () => {
  const { getControl } = await openControlDetail('A');
  await pressButton('D: Feature');
  await enterText('Search symbols', 'stair');
  await pressButton('Stairway');

  expect(getControl('A').description.d).toBe('5.24');
});

test('a chosen symbol is recorded as recent', async () => {
  const { stores } = await openControlDetail('A');

  await pressButton('D: Feature');
  await pressButton('Terrace');

  expect(stores.settingsStore.getState().recentSymbolIds).toEqual(['1.1']);
});

test('a size is typed into column F', async () => {
  const { getControl } = await openControlDetail('A');
  await pressButton('F: Size or combination');
  await enterText('Size in metres', '8 × 4,5');
  await pressButton('Use this size');

  expect(getControl('A').description.f).toBe('8x4.5');
});

test('Remove from course keeps the control on the map', async () => {
  const { getControl, getDocument } = await openControlDetail('B', 'Blue');
  await pressButton(/^Remove from course/);

  expect(getDocument().courses[0].controlIds).toEqual(['A', 'C']);
  expect(getControl('B')).not.toBeNull();
});

test('a start has a description but no code', async () => {
  await openControlDetail('S');

  expect(screen.getByLabelText('Description')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Code')).toBeNull();
});

test('a row of the control list selects, focuses and opens its control', async () => {
  const { stores } = await renderApp({ document: buildDocumentWithCourse() });
  await act(async () => stores.editorStore.getState().setPanel({ kind: 'controlList' }));
  await pressButton('32');

  expect(stores.editorStore.getState()).toMatchObject({
    selection: { controlId: 'B' },
    panel: { kind: 'controlDetail', controlId: 'B' },
    focusPoint: { x: 400, y: 600 },
  });
});
