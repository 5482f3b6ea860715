import { buildPunch, applyControlFields } from '@/test/fixtures/control-details';
import { buildCourse, buildDocumentWithCourse } from '@/test/fixtures/documents';
import {
  expect,
  exportPdf,
  getButton,
  openExportScreen,
  openMap,
  tapButton,
  tapImagePoint,
  test,
} from '@/test/support/browser';

const CONTROL_45 = { x: 400, y: 200 };
const CONTROL_32 = { x: 400, y: 600 };

/** Every course visits 45, 32 and 33. Control 45 has punch P, a single pin in the top-left corner. */
function buildSharedControlMap(courseNames) {
  const courses = courseNames.map((name) =>
    buildCourse(name, ['A', 'B', 'C'], { startId: 'S', finishId: 'F' }),
  );
  const document = buildDocumentWithCourse({}, { courses, punches: [buildPunch('P', [[0, 0]])] });
  return applyControlFields(document, { A: { code: 45, punchId: 'P' } });
}

/** Starts and ends in the editor. */
async function exportAnswerKey(page, courseName) {
  await page.getByRole('tab', { name: courseName }).tap();
  await openExportScreen(page);
  await page.getByRole('radio', { name: 'Card' }).tap();
  await page.getByRole('switch', { name: /^Answer key/ }).check();
  const { pages } = await exportPdf(page);
  await tapButton(page, 'Back');
  return pages[0];
}

test('acceptance check 3: an edited punch appears on both answer cards', async ({ page }) => {
  await openMap(page, buildSharedControlMap(['Blue', 'Red']));
  await tapImagePoint(page, CONTROL_45);
  await tapButton(page, 'Edit punch P');
  await page.getByRole('checkbox', { name: 'Row 1, column 7' }).tap();
  await page.getByRole('checkbox', { name: 'Row 7, column 1' }).tap();
  await tapButton(page, 'Save');
  await tapButton(page, 'Close');

  for (const courseName of ['Blue', 'Red']) {
    const { circles } = await (await exportAnswerKey(page, courseName)).readGeometry();
    expect(circles).toHaveLength(3);
    const [topLeft, topRight, bottomLeft] = circles.map(({ centre }) => centre);
    expect(topRight.y).toBeCloseTo(topLeft.y, 1);
    expect(bottomLeft.x).toBeCloseTo(topLeft.x, 1);
  }
});

test('acceptance check 4: a duplicate code shows an error and disables Save', async ({ page }) => {
  await openMap(page, buildSharedControlMap(['Blue']));
  await tapImagePoint(page, CONTROL_32);
  await page.getByRole('textbox', { name: 'Code' }).fill('45');

  await expect(page.getByText('Code 45 is already used on this map.')).toBeInViewport();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('acceptance check 11: deleting a control names its 3 courses and leaves it in none', async ({
  page,
}) => {
  const courseNames = ['Blue', 'Red', 'Green'];
  await openMap(page, buildSharedControlMap(courseNames));
  await tapImagePoint(page, CONTROL_45);
  await tapButton(page, 'Delete from map');

  const confirmation = page.getByRole('alertdialog');
  await expect(confirmation).toContainText('3 courses: Blue, Red and Green');
  await confirmation.getByRole('button', { name: 'Delete' }).tap();

  for (const courseName of courseNames) {
    const { text } = await exportAnswerKey(page, courseName);
    expect(text).toContain('32');
    expect(text).not.toContain('45');
  }
});
