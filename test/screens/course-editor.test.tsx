import { screen, userEvent } from '@testing-library/react-native';

import { addCourseSet } from '@/core/edits/course-edits';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { renderApp } from '@/test/support/render-app';

async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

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
  await pressControl('New course');
  await pressControl(/^Star\b/);
  expect(getDocument().courses[1]).toMatchObject({ name: 'Course 2', mode: 'star' });
});

test('a control is reordered without dragging', async () => {
  const { getCourse } = await renderCourse();
  await pressControl('Control order');
  await pressControl(/^3, 33/);
  await pressControl('Move up');
  expect(getCourse().controlIds).toEqual([...'ACB']);
});

test('a move that would repeat a control twice in a row is refused with the reason', async () => {
  await renderCourse({ controlIds: [...'ABA'] });
  await pressControl('Control order');
  await pressControl(/^2, 32/);
  await pressControl('Move up');
  expect(await screen.findByText('A control cannot come twice in a row.')).toBeOnTheScreen();
});

test('a control is added from the list', async () => {
  const { getCourse } = await renderCourse({ controlIds: ['A'] });
  await pressControl('Control order');
  await pressControl('Add from list');
  await pressControl(/^Add 33/);
  expect(getCourse().controlIds).toEqual([...'AC']);
});

test('the control list shows leg lengths', async () => {
  await renderCourse();
  await pressControl('Control order');
  expect(await screen.findByRole('button', { name: /^2, 32/ })).toHaveTextContent(/400.m/);
});

test('"Finish at start" ends the course at its start', async () => {
  const { getCourse } = await renderCourse();
  await pressControl('Course settings');
  await pressControl('Finish at start', 'radio');
  expect(getCourse().finishId).toBe('S');
});

test('a deleted course comes back with the Undo action of its notice', async () => {
  const { getDocument } = await renderCourse();
  await pressControl(/^Blue/);
  await pressControl('Delete course');
  expect(getDocument().courses).toEqual([]);
  await userEvent.press(screen.getByText('Undo'));
  expect(getDocument().courses).toHaveLength(1);
});

test('a set lists its courses only after it is opened', async () => {
  await renderApp({ document: buildDocumentWithSet() });
  expect(screen.queryByRole('tab', { name: 'Team B' })).toBeNull();
  await pressControl('Year 5, 2 courses', 'tab');
  expect(screen.getByRole('tab', { name: 'Team B' })).toBeOnTheScreen();
});
