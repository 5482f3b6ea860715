import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getMapFilePath } from '@/services/library/paths';
import { buildDocument, MAP_ID } from '@/test/fixtures/documents';
import { renderApp } from '@/test/support/render-app';

const FAILURE_TITLE = 'Your changes are not saved';

/** Fake timers keep the autosave delay from elapsing. */
async function renderWithPendingEdit() {
  const app = await renderApp({ document: buildDocument() });
  await app.applyEdit((document) => ({ ...document, titleText: 'Spring' }));
  const readSavedTitle = async () =>
    JSON.parse(await app.services.files.readText(getMapFilePath(MAP_ID))).titleText;
  expect(await readSavedTitle()).toBe('');
  return { ...app, readSavedTitle };
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
});
afterEach(() => jest.useRealTimers());

test('leaving a screen writes pending edits', async () => {
  const { openRoute, readSavedTitle } = await renderWithPendingEdit();
  await openRoute('PostRegister');
  expect(await readSavedTitle()).toBe('Spring');
});

test('going to the background writes pending edits', async () => {
  const { readSavedTitle } = await renderWithPendingEdit();
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  });
  expect(await readSavedTitle()).toBe('Spring');
});

test('a failed save stays visible until an automatic retry succeeds', async () => {
  const { services, readSavedTitle } = await renderWithPendingEdit();
  services.files.shouldFailWrites = true;
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();

  services.files.shouldFailWrites = false;
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
  expect(await readSavedTitle()).toBe('Spring');
});

test('an edit that fails validation is rejected with a message', async () => {
  const { applyEdit } = await renderApp({ document: buildDocument() });
  await applyEdit((document) => ({ ...document, metresPerPixel: NaN }));
  expect(screen.getByText(/^That change was not made/)).toBeOnTheScreen();
});
