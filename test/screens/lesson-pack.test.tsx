import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { moveControl } from '@/core/edits/control-edits';
import { buildLessonDocument } from '@/test/fixtures/lessons';
import { renderApp } from '@/test/support/render-app';
import { pressButton, pressByRole } from '@/test/support/user-actions';

const renderLessonPack = (document = buildLessonDocument()) =>
  renderApp({ document, route: 'LessonPack', params: { courseIds: null } });
const listPrintedCourses = ({ printer }) => [
  ...new Set(printer.printToPdf.mock.lastCall[0].html.match(/Course \d/g)),
];

test('the pack holds the chosen courses', async () => {
  const { services, getDocument } = await renderLessonPack();
  await pressButton(/^Courses/);
  await pressByRole('checkbox', 'Course 2');
  await pressButton('Done');
  await pressButton('Share PDF');
  await waitFor(() => expect(Object.keys(getDocument().exportedPageHashes)).toHaveLength(3));
  expect(listPrintedCourses(services)).toEqual(['Course 1', 'Course 3', 'Course 4']);
});

test('the page count follows the settings', async () => {
  await renderLessonPack();
  expect(await screen.findByText('8 pages')).toBeOnTheScreen();
  await pressByRole('radio', '4');
  expect(await screen.findByText('5 pages')).toBeOnTheScreen();
});

describe('courses that are too large for a quarter sheet', () => {
  beforeEach(async () => {
    await renderLessonPack(buildLessonDocument({ controlCount: 4, radiusMetres: 300 }));
    await pressByRole('radio', '4');
    await userEvent.press(await screen.findByText(/^Use 1:/));
    await screen.findByText(/^Every course fits/);
  });

  test('share one sheet at the offered scale', () => {
    expect(screen.getByText('5 pages')).toBeOnTheScreen();
  });

  test('return to their own scale on whole sheets', async () => {
    await pressByRole('radio', '1');
    await screen.findByText('8 pages');
    expect(screen.queryByText(/^Every course fits/)).toBeNull();
  });
});

test('an answer key with nothing to check offers to hide the codes', async () => {
  await renderLessonPack(buildLessonDocument({ getControlFields: () => ({ punchId: null }) }));
  await pressButton('Hide codes');
  expect(screen.getByRole('switch', { name: /^Hide codes/ })).toBeChecked();
});

test('a map without courses shows the empty state', async () => {
  await renderLessonPack(buildLessonDocument({ courseCount: 0 }));
  expect(await screen.findByText('No courses yet')).toBeOnTheScreen();
});

test('Reprint is empty before any export', async () => {
  await renderApp({ document: buildLessonDocument(), route: 'Reprint' });
  expect(await screen.findByText('Nothing exported yet')).toBeOnTheScreen();
});

async function reprintMovedPost() {
  const { services, openRoute, getDocument, applyEdit } = await renderLessonPack();
  await pressButton('Share PDF');
  await waitFor(() => expect(Object.keys(getDocument().exportedPageHashes)).toHaveLength(4));
  await applyEdit((document) => moveControl(document, 'C1', { x: 640, y: 470 }));

  await openRoute('Reprint');
  await screen.findByRole('checkbox', { name: /^Course 2/ });
  await pressButton('Share PDF');
  await screen.findByText('Everything is up to date');
  return services;
}

test('Reprint exports the courses that changed since the pack', async () => {
  expect(listPrintedCourses(await reprintMovedPost())).toEqual(['Course 1', 'Course 2']);
});

test('Reprint keeps exported courses listed, in case the share sheet was dismissed', async () => {
  await reprintMovedPost();
  expect(screen.getAllByText('Exported')).toHaveLength(2);
});
