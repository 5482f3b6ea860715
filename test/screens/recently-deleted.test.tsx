import { screen } from '@testing-library/react-native';

import { MAPS_DIRECTORY } from '@/services/library/paths';
import { buildDocument } from '@/test/fixtures/documents';
import { createServicesWithMaps, launchLibrary } from '@/test/support/library';
import { renderApp } from '@/test/support/render-app';
import { pressButton } from '@/test/support/user-actions';

async function renderWithDeletedMaps() {
  const documents = ['Park', 'School'].map((name) => buildDocument({ id: name, name }));
  const { services, library } = await launchLibrary(createServicesWithMaps(...documents));
  for (const { id } of documents) await library.deleteMap(id);
  return renderApp({ services, route: 'RecentlyDeleted' });
}

test('a restored map is listed on Home', async () => {
  await renderWithDeletedMaps();
  await pressButton('Restore Park');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: /^Park, / })).toBeOnTheScreen();
});

test('one map is erased after a confirmation', async () => {
  const { services } = await renderWithDeletedMaps();
  await pressButton('Delete Park for good');
  await pressButton('Delete for good');
  expect(await services.files.listDirectory(MAPS_DIRECTORY)).toEqual(['School']);
});

test('cancelling the confirmation erases nothing', async () => {
  const { services } = await renderWithDeletedMaps();
  await pressButton('Delete all for good');
  await pressButton('Cancel');
  expect(await services.files.listDirectory(MAPS_DIRECTORY)).toEqual(['Park', 'School']);
});

test('erasing all maps leaves the empty state', async () => {
  await renderWithDeletedMaps();
  await pressButton('Delete all for good');
  await pressButton('Delete for good');
  expect(await screen.findByText('No deleted maps')).toBeOnTheScreen();
});
