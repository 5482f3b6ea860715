import { screen, waitFor } from '@testing-library/react-native';

import { buildDocument } from '@/test/fixtures/documents';
import { buildSite } from '@/test/fixtures/sites';
import { renderApp } from '@/test/support/render-app';
import { pressButton, pressByRole } from '@/test/support/user-actions';

const GENERATION_TIMEOUT_MS = 20_000;

async function renderClassSet(document = buildSite()) {
  const app = await renderApp({ document, route: 'ClassSet' });
  await waitForSet();
  return app;
}

function waitForSet() {
  return waitFor(
    () => expect(screen.getByRole('button', { name: /^Add \d+ courses/ })).toBeEnabled(),
    {
      timeout: GENERATION_TIMEOUT_MS,
    },
  );
}

test('accepting the defaults opens the first of ten courses in the editor', async () => {
  const { getDocument, getRoute, stores } = await renderClassSet();
  await pressButton('Add 10 courses');

  expect(getDocument().courses).toHaveLength(10);
  expect(getRoute().name).toBe('Editor');
  expect(stores.editorStore.getState().activeCourseId).toBe(getDocument().courses[0].id);
});

test('a map without a start leads to the Start tool', async () => {
  const site = buildSite();
  const controls = site.controls.filter(({ kind }) => kind !== 'start');
  await renderClassSet({ ...site, controls });
  await pressButton('Place a start');

  expect(await screen.findByText('Tap the map to place a start')).toBeOnTheScreen();
});

test('one undo removes the whole set', async () => {
  const { getDocument, undoLastEdit } = await renderClassSet();
  await pressButton('Add 10 courses');
  await undoLastEdit();

  expect(getDocument()).toMatchObject({ courses: [], courseSets: [] });
});

test('a control that is excluded in the options is in no course', async () => {
  const { getDocument } = await renderClassSet();
  await pressButton(/^More options/);
  await pressByRole('checkbox', '35');
  await pressButton('Done');
  await waitForSet();
  await pressButton('Add 10 courses');

  expect(getDocument().courses.flatMap(({ controlIds }) => controlIds)).toHaveLength(60);
  expect(getDocument().courses.flatMap(({ controlIds }) => controlIds)).not.toContain('c35');
});

test('an unsatisfiable request lists the violated constraints', async () => {
  await renderClassSet(buildSite({ controlCount: 6 }));
  expect(screen.getByText(/4 courses begin at the same control as another/)).toBeOnTheScreen();
});

test('a map without controls shows the empty state', async () => {
  await renderApp({ document: buildDocument(), route: 'ClassSet' });
  expect(await screen.findByText('Place some controls first')).toBeOnTheScreen();
});
