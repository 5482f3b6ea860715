import { screen } from '@testing-library/react-native';

import { deleteControl } from '@/core/edits/control-edits';
import { applyControlFields } from '@/test/fixtures/control-details';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { renderApp } from '@/test/support/render-app';
import { pressButton } from '@/test/support/user-actions';

const openCourseCheck = (document) =>
  renderApp({ document, route: 'CourseCheck', params: { courseId: null } });

test('the editor counts findings after a delay, not as part of an edit', async () => {
  const { applyEdit } = await renderApp({ document: buildDocumentWithCourse() });
  await applyEdit((document) => deleteControl(document, 'S'));

  expect(screen.getByRole('button', { name: 'Course check' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Course check, 1 finding' })).toBeOnTheScreen();
});

test('a fix clears its finding', async () => {
  const { getDocument } = await openCourseCheck(buildDocumentWithCourse({ startId: null }));
  await pressButton('Use the map’s start');

  expect(getDocument().courses[0].startId).toBe('S');
  expect(screen.getByText('Nothing to fix')).toBeOnTheScreen();
});

test('tapping a finding shows its control on its course', async () => {
  const { getRoute, stores } = await openCourseCheck(
    applyControlFields(buildDocumentWithCourse(), { C: { x: 380, y: 400 } }),
  );
  await pressButton(/Dog-leg at 32 on Blue/);

  expect(getRoute().name).toBe('Editor');
  expect(stores.editorStore.getState()).toMatchObject({
    activeCourseId: 'Blue',
    selection: { controlId: 'B' },
    focusPoint: { x: 400, y: 600 },
  });
});

test('tapping a finding about a leg selects that leg', async () => {
  await openCourseCheck(
    buildDocumentWithCourse({ type: 'competition', controlIds: ['A', 'B', 'A'] }),
  );
  await pressButton(/is run in both directions/);

  expect(await screen.findByText('Leg 31 – 32')).toBeOnTheScreen();
});

test('a finding with several controls opens the chosen one', async () => {
  await openCourseCheck(applyControlFields(buildDocumentWithCourse(), { A: { text: 'Gate' } }));
  await pressButton(/32 and 33 have no description/);
  await pressButton('33');

  expect(await screen.findByLabelText('Code')).toHaveDisplayValue('33');
});

test('a row of the control table counts its visits', async () => {
  await renderApp({
    document: buildDocumentWithCourse({ controlIds: ['A', 'B', 'A'] }),
    route: 'ControlTable',
  });
  expect(await screen.findByRole('button', { name: '31: 2 visits. Blue' })).toBeOnTheScreen();
});

test('a row of the control table opens its control', async () => {
  await renderApp({ document: buildDocumentWithCourse(), route: 'ControlTable' });

  await pressButton(/^31: /);

  expect(await screen.findByLabelText('Code')).toHaveDisplayValue('31');
});
