import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { renderApp } from '@/test/support/render-app';
import { touchCanvas } from '@/test/support/touch-canvas';
import { pressButton, pressSystemBack } from '@/test/support/user-actions';

const UNDO_KEYS = { key: 'z', commandKey: true };

/** Opens the details of control 31, which is at (400, 200), without touching the canvas. */
async function openControlFromList() {
  const app = await renderApp({ document: buildDocumentWithCourse() });
  await pressButton('Control list');
  await pressButton(/^31/);
  return app;
}

async function selectControlFromList() {
  const { services, getDocument } = await openControlFromList();
  await pressButton('Close');
  return {
    getControl: () => getDocument().controls.find(({ code }) => code === 31),
    pressKeys: (keyPress) => act(async () => services.hardwareInput.emitKeyPress(keyPress)),
  };
}

test('a control is selected from the list', async () => {
  const { stores } = await openControlFromList();
  expect(stores.editorStore.getState().selection).toEqual({ kind: 'control', controlId: 'A' });
});

test('an arrow button nudges the selected control', async () => {
  const { getControl } = await selectControlFromList();
  await pressButton('Nudge down');
  expect(getControl()).toMatchObject({ x: 400, y: 201 });
});

test('"Move with a tap" moves the selected control without a drag', async () => {
  const { getControl } = await selectControlFromList();
  await pressButton('Move with a tap');
  await touchCanvas([{ x: 195, y: 200 }]);
  expect(getControl().x).toBeCloseTo(500);
});

test.each([
  [{ key: 'ArrowLeft' }, { x: 399, y: 200 }],
  [{ key: 'ArrowRight' }, { x: 401, y: 200 }],
  [{ key: 'ArrowUp' }, { x: 400, y: 199 }],
  [
    { key: 'ArrowDown', shiftKey: true },
    { x: 400, y: 210 },
  ],
])('the keys %j nudge the selected control to %j', async (keyPress, expected) => {
  const { getControl, pressKeys } = await selectControlFromList();
  await pressKeys(keyPress);
  expect(getControl()).toMatchObject(expected);
});

test('Command+Z undoes an edit', async () => {
  const { getControl, pressKeys } = await selectControlFromList();
  await pressButton('Nudge down');
  await pressKeys(UNDO_KEYS);
  expect(getControl().y).toBe(200);
});

test.each([
  ['Command+Shift+Z', { key: 'Z', commandKey: true, shiftKey: true }],
  ['Command+Y', { key: 'y', commandKey: true }],
])('%s redoes an edit', async (_name, redoKeys) => {
  const { getControl, pressKeys } = await selectControlFromList();
  await pressButton('Nudge down');
  await pressKeys(UNDO_KEYS);
  await pressKeys(redoKeys);
  expect(getControl().y).toBe(201);
});

if (Platform.OS === 'android') {
  test('Back closes the symbol picker, then Control Detail, then the editor', async () => {
    const { getRoute } = await openControlFromList();
    await pressButton(/^D: Feature/);

    await pressSystemBack();
    expect(screen.queryByRole('heading', { name: 'D: Feature' })).toBeNull();
    expect(screen.getByRole('heading', { name: 'Control 31' })).toBeOnTheScreen();

    await pressSystemBack();
    expect(screen.queryByRole('heading', { name: 'Control 31' })).toBeNull();
    expect(getRoute().name).toBe('Editor');

    await pressSystemBack();
    expect(getRoute().name).toBe('Home');
  });
}
