import { screen, userEvent } from '@testing-library/react-native';

import { findControl } from '@/core/document/queries';
import { updateControl } from '@/core/edits/control-edits';
import { buildDocument, buildDocumentWithCourse } from '@/test/fixtures/documents';
import { renderApp } from '@/test/support/render-app';
import { TEST_DATE } from '@/test/support/test-services';
import { pressButton, pressByRole } from '@/test/support/user-actions';

/** `changes` apply to post 32. */
async function renderRegister(changes = {}) {
  const document = updateControl(buildDocumentWithCourse(), 'B', changes);
  const app = await renderApp({ document, courseId: 'Blue', route: 'PostRegister' });
  return { ...app, getPost: () => findControl(app.getDocument(), 'B') };
}

test('checking a post records today and counts it', async () => {
  const { getPost } = await renderRegister();
  await pressByRole('checkbox', '32 checked today');
  expect(getPost().lastCheckedAt).toBe(TEST_DATE.toISOString());
  expect(screen.getByText('1 of 5 checked today')).toBeOnTheScreen();
});

test('unchecking a post restores its previous date', async () => {
  const lastCheckedAt = '2026-10-01T12:00:00.000Z';
  const { getPost } = await renderRegister({ lastCheckedAt });
  await pressByRole('checkbox', '32 checked today');
  await pressByRole('checkbox', '32 checked today');
  expect(getPost().lastCheckedAt).toBe(lastCheckedAt);
});

test('taking a post out of use names the affected courses', async () => {
  const { getPost } = await renderRegister();
  await pressButton(/^32, /);
  await pressByRole('radio', 'Out of use');
  expect(getPost().postState).toBe('outOfUse');
  expect(screen.getByText(/^Blue\. The post returns/)).toBeOnTheScreen();
});

test('a note is kept as it is typed, as one undo step', async () => {
  const { getPost, getUndoStepCount } = await renderRegister();
  await pressButton(/^32, /);
  await userEvent.type(screen.getByLabelText('Note'), 'Loose');
  expect(getPost().postNote).toBe('Loose');
  expect(getUndoStepCount()).toBe(1);
});

test('To fix lists only the posts with a problem', async () => {
  await renderRegister({ postState: 'needsRepair' });
  await pressByRole('radio', 'To fix (1)');
  expect(screen.getByRole('checkbox')).toHaveAccessibleName('32 checked today');
});

test('Show on map selects the post on the master map', async () => {
  const { getRoute, stores } = await renderRegister();
  await pressButton(/^32, /);
  await pressButton('Show on map');
  expect(getRoute().name).toBe('Editor');
  expect(stores.editorStore.getState()).toMatchObject({
    activeCourseId: null,
    selection: { kind: 'control', controlId: 'B' },
    focusPoint: { x: 400, y: 600 },
  });
});

test('a map without controls leads back to the editor', async () => {
  const { getRoute } = await renderApp({ document: buildDocument(), route: 'PostRegister' });
  await pressButton('Back to the map');
  expect(getRoute().name).toBe('Editor');
});
