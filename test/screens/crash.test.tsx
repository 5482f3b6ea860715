import { screen } from '@testing-library/react-native';

import * as postRegister from '@/core/register/post-register';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { renderApp } from '@/test/support/render-app';
import { pressButton } from '@/test/support/user-actions';

afterEach(() => jest.restoreAllMocks());

test('a screen that crashes offers a way back', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(postRegister, 'listPosts').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  const { getRoute } = await renderApp({
    document: buildDocumentWithCourse(),
    route: 'PostRegister',
  });
  expect(await screen.findByText('This screen stopped working')).toBeOnTheScreen();
  await pressButton('Go back');
  expect(getRoute().name).toBe('Editor');
});
