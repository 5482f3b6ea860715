import { screen, userEvent } from '@testing-library/react-native';

import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { renderApp } from '@/test/support/render-app';
import { pressButton, pressByRole, typeKeystrokes } from '@/test/support/user-actions';

function renderLayout(courseId, courseFields = {}) {
  return renderApp({
    document: buildDocumentWithCourse(courseFields),
    route: 'Layout',
    params: { courseId },
  });
}

test("the master map's layout changes the map defaults", async () => {
  const { getDocument } = await renderLayout(null);
  await pressByRole('radio', 'ISOM 1:15000');
  expect(getDocument().layout.circleMm).toBe(5);
});

test("a course's layout stores only the changed value", async () => {
  const { getDocument } = await renderLayout('Blue');
  await pressButton('Increase Circle size');
  expect(getDocument().courses[0].layout).toEqual({ circleMm: 6.5 });
});

test("a course returns to the map's layout", async () => {
  const { getDocument } = await renderLayout('Blue', { layout: { circleMm: 9 }, paper: 'A3P' });
  await pressButton('Use the map’s layout');
  const { layout, paper } = getDocument().courses[0];
  expect({ layout, paper }).toEqual({ layout: {}, paper: null });
});

test('a new print scale leaves the ground size unchanged', async () => {
  const { getDocument } = await renderLayout(null);
  await pressByRole('radio', 'Page');
  await userEvent.paste(screen.getByLabelText('Print scale'), '7 500');
  expect(getDocument()).toMatchObject({ scaleDenominator: 7500, metresPerPixel: 1 });
});

test('an emptied print scale does not keep its last valid prefix', async () => {
  const { getDocument } = await renderLayout(null);
  await pressByRole('radio', 'Page');

  typeKeystrokes('Print scale', ['500', '50', '5', '']);

  expect(getDocument().scaleDenominator).toBe(5000);
});

test('a typed print scale is one undo step', async () => {
  const { getUndoStepCount } = await renderLayout(null);
  await pressByRole('radio', 'Page');

  typeKeystrokes('Print scale', ['75', '750', '7500']);

  expect(getUndoStepCount()).toBe(1);
});
