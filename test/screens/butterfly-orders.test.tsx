import { screen } from '@testing-library/react-native';

import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { renderApp } from '@/test/support/render-app';
import { pressButton } from '@/test/support/user-actions';

function renderOrders(controlIds) {
  return renderApp({
    document: buildDocumentWithCourse({ controlIds }),
    route: 'ButterflyOrders',
    params: { courseId: 'Blue' },
  });
}

test('two loops become two lettered courses', async () => {
  const { getDocument } = await renderOrders([...'ABACA']);
  await pressButton('Create 2 courses');
  expect(getDocument().courses.map((course) => course.name)).toEqual([
    'Blue',
    'Blue AB',
    'Blue BA',
  ]);
});

test('a course without loops shows the empty state', async () => {
  await renderOrders([...'ABC']);
  expect(await screen.findByText('No loops in this course')).toBeOnTheScreen();
});
