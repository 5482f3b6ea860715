import { screen, userEvent } from '@testing-library/react-native';

import { addCourseSet } from '@/core/edits/course-edits';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { renderApp } from '@/test/support/render-app';
import { pressButton, pressByRole } from '@/test/support/user-actions';

async function renderCourse(courseFields = {}) {
  const app = await renderApp({
    document: buildDocumentWithCourse(courseFields),
    courseId: 'Blue',
  });
  return { ...app, getCourse: () => app.getDocument().courses[0] };
}

function buildDocumentWithSet() {
  const courses = ['Team A', 'Team B'].map((name, index) => ({ id: `team${index}`, name }));
  return addCourseSet(
    buildDocumentWithCourse(),
    { id: 'set', name: 'Year 5', kind: 'class' },
    courses,
  );
}

test('a new star course starts in star mode', async () => {
  const { getDocument } = await renderCourse();
  await pressButton('New course');
  await pressButton(/^Star\b/);
  expect(getDocument().courses[1]).toMatchObject({ name: 'Course 2', mode: 'star' });
});

test('a control is reordered without dragging', async () => {
  const { getCourse } = await renderCourse();
  await pressButton('Control order');
  await pressButton(/^3, 33/);
  await pressButton('Move up');
  expect(getCourse().controlIds).toEqual([...'ACB']);
});

test('a move that would repeat a control twice in a row is refused with the reason', async () => {
  await renderCourse({ controlIds: [...'ABA'] });
  await pressButton('Control order');
  await pressButton(/^2, 32/);
  await pressButton('Move up');
  expect(await screen.findByText('A control cannot come twice in a row.')).toBeOnTheScreen();
});

test('a control is added from the list', async () => {
  const { getCourse } = await renderCourse({ controlIds: ['A'] });
  await pressButton('Control order');
  await pressButton('Add from list');
  await pressButton(/^Add 33/);
  expect(getCourse().controlIds).toEqual([...'AC']);
});

test('the control list shows leg lengths', async () => {
  await renderCourse();
  await pressButton('Control order');
  expect(await screen.findByRole('button', { name: /^2, 32/ })).toHaveTextContent(/400.m/);
});

test('"Finish at start" ends the course at its start', async () => {
  const { getCourse } = await renderCourse();
  await pressButton('Course settings');
  await pressByRole('radio', 'Finish at start');
  expect(getCourse().finishId).toBe('S');
});

test('a deleted course is restored by the Undo action of its notice', async () => {
  const { getDocument } = await renderCourse();
  await pressButton(/^Blue/);
  await pressButton('Delete course');
  expect(getDocument().courses).toEqual([]);
  await userEvent.press(screen.getByText('Undo'));
  expect(getDocument().courses).toHaveLength(1);
});

test('a set lists its courses only after it is opened', async () => {
  await renderApp({ document: buildDocumentWithSet() });
  expect(screen.queryByRole('tab', { name: 'Team B' })).toBeNull();
  await pressByRole('tab', 'Year 5, 2 courses');
  expect(screen.getByRole('tab', { name: 'Team B' })).toBeOnTheScreen();
});
