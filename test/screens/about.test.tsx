import { screen, waitFor } from '@testing-library/react-native';

import { buildDocument } from '@/test/fixtures/documents';
import { renderApp, storeMap } from '@/test/support/render-app';
import { createTestServices } from '@/test/support/test-services';
import { pressButton, pressByRole } from '@/test/support/user-actions';

test('choosing French translates the screen', async () => {
  await renderApp({ route: 'About' });
  await pressByRole('radio', 'Français');

  expect(screen.getByRole('heading', { name: 'À propos' })).toBeOnTheScreen();
});

test('"Back up all maps" shares one file', async () => {
  const services = createTestServices();
  await storeMap(services, buildDocument());
  await renderApp({ services, route: 'About' });
  await pressButton(/Back up all maps/);

  await waitFor(() => expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1));
});

test('the Purple Pen credit shows its BSD notice', async () => {
  await renderApp({ route: 'About' });
  await pressButton(/Purple Pen/);

  expect(screen.getByText(/Redistributions in binary form must reproduce/)).toBeOnTheScreen();
});
