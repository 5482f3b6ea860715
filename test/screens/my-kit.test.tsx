import { screen } from '@testing-library/react-native';

import { getPunchedControls } from '@/core/document/queries';
import { applyControlFields } from '@/test/fixtures/control-details';
import { buildDocument, buildDocumentWithCourse } from '@/test/fixtures/documents';
import { renderApp, storeMap } from '@/test/support/render-app';
import { createTestServices } from '@/test/support/test-services';
import { pressButton } from '@/test/support/user-actions';

const document = buildDocumentWithCourse();

async function openKit(services = createTestServices()) {
  const { getDocument } = await renderApp({ document, route: 'Kit', services });
  const getValues = (field) =>
    getPunchedControls(getDocument().controls).map((control) => control[field]);
  return { getDocument, getValues };
}

test('one tap gives each control its own punch', async () => {
  const { getValues } = await openKit();
  await pressButton(/^Give each control its own punch/);

  expect(new Set(getValues('punchId')).size).toBe(3);
});

test('the notice undoes a whole action', async () => {
  const { getDocument } = await openKit();
  await pressButton(/^Give each control its own punch/);
  await pressButton('Undo');

  expect(getDocument()).toMatchObject({ controls: document.controls, punches: [] });
});

test('codes are renumbered from the chosen start', async () => {
  const { getValues } = await openKit();
  await pressButton('Increase First code');
  await pressButton('Renumber 32 to 34');

  expect(getValues('code')).toEqual([32, 33, 34]);
});

test('controls are labelled with letters', async () => {
  const { getValues } = await openKit();
  await pressButton('Label A to C');

  expect(getValues('label')).toEqual(['A', 'B', 'C']);
});

test('the kit of another map is copied', async () => {
  const services = createTestServices();
  const source = buildDocumentWithCourse(
    {},
    { id: '00000000-0000-4000-8000-000000000099', name: 'School' },
  );
  await storeMap(services, applyControlFields(source, { C: { code: 77 } }));
  const { getValues } = await openKit(services);
  await pressButton(/^Copy from another map/);
  await pressButton(/^School/);

  expect(getValues('code')).toEqual([31, 32, 77]);
});

test('a map without controls shows the empty state', async () => {
  await renderApp({ document: buildDocument(), route: 'Kit' });

  expect(screen.getByText(/^Place your controls on the master map/)).toBeOnTheScreen();
});
