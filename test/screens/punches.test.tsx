import { screen } from '@testing-library/react-native';

import { findControl, findPunch } from '@/core/document/queries';
import { buildPins, buildPunch, applyControlFields } from '@/test/fixtures/control-details';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { renderApp } from '@/test/support/render-app';
import { enterText, pressButton, pressByRole } from '@/test/support/user-actions';

const document = applyControlFields(
  buildDocumentWithCourse({}, { punches: [buildPunch('Dot', [[3, 3]])] }),
  {
    A: { punchId: 'Dot' },
    B: { punchId: 'Dot' },
  },
);

const openPunchLibrary = (controlId) =>
  renderApp({ document, route: 'PunchLibrary', params: { controlId } });
const openPunchEditor = (punchId, controlId = null) =>
  renderApp({ document, route: 'PunchEditor', params: { punchId, controlId } });
const togglePin = (name) => pressByRole('checkbox', name);

test('the library names the controls that use a punch', async () => {
  await openPunchLibrary('C');

  expect(await screen.findByText('Used by 2 controls: 31 and 32')).toBeOnTheScreen();
});

test('the library assigns the picked punch', async () => {
  const { getDocument, getRoute } = await openPunchLibrary('C');

  await pressButton(/^Dot/);

  expect(findControl(getDocument(), 'C').punchId).toBe('Dot');
  expect(getRoute().name).toBe('Editor');
});

test('an empty library offers the presets', async () => {
  const { getDocument } = await renderApp({
    document: buildDocumentWithCourse(),
    route: 'PunchLibrary',
    params: { controlId: null },
  });
  await pressButton('Add the standard punches');

  expect(getDocument().punches).toHaveLength(48);
});

test('a drawn punch is added to the library and assigned to its control', async () => {
  const { getDocument } = await openPunchEditor(null, 'C');
  await enterText('Name', 'Red punch');
  await togglePin('Row 1, column 2');
  await pressButton('Save');

  const punch = findPunch(getDocument(), findControl(getDocument(), 'C').punchId);
  expect(punch).toMatchObject({ name: 'Red punch', pins: buildPins([[0, 1]]) });
});

test('an empty grid cannot be saved', async () => {
  await openPunchEditor('Dot');
  await togglePin('Row 4, column 4');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a look-alike of a punch in use shows a warning', async () => {
  await openPunchEditor(null);
  await togglePin('Row 1, column 1');

  expect(screen.getByText(/could pass for the punches of controls 31 and 32/)).toBeOnTheScreen();
});

test('deleting a used punch names its controls', async () => {
  await openPunchEditor('Dot');
  await pressButton('Delete punch');
  expect(screen.getByText('Controls 31 and 32 will be left without a punch.')).toBeOnTheScreen();
});

test('a confirmed deletion removes the punch', async () => {
  const { getDocument } = await openPunchEditor('Dot');

  await pressButton('Delete punch');
  await pressButton('Delete');
  expect(getDocument().punches).toEqual([]);
});
