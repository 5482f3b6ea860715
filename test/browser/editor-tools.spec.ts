import { buildDocument, buildDocumentWithCourse } from '@/test/fixtures/documents';
import {
  dragFinger,
  expect,
  getButton,
  locateImagePoint,
  openBlueCourse,
  openMap,
  openMapWithoutImage,
  pollSavedMap,
  tapButton,
  tapImagePoint,
  test,
} from '@/test/support/browser';

async function dragOnImage(page, from, to) {
  await dragFinger(page, await locateImagePoint(page, from), await locateImagePoint(page, to));
}

/** Matches within 5 image pixels, because touches land on whole screen pixels. */
function matchPoint(x, y) {
  return { x: expect.closeTo(x, -1), y: expect.closeTo(y, -1) };
}

test('an armed tool places one control per tap', async ({ page }) => {
  await openMap(page, buildDocument());
  await tapButton(page, 'Start');
  await tapImagePoint(page, { x: 100, y: 400 });
  await tapButton(page, 'Control');
  await tapImagePoint(page, { x: 300, y: 300 });
  await tapImagePoint(page, { x: 600, y: 500 });

  await expect(getButton(page, 'Control')).toHaveAttribute('aria-pressed', 'true');
  await pollSavedMap(page).toMatchObject({
    controls: [
      { kind: 'start', ...matchPoint(100, 400) },
      { code: 31, ...matchPoint(300, 300) },
      { code: 32, ...matchPoint(600, 500) },
    ],
  });
});

test('a window is drawn in a course and reshaped by its handle', async ({ page }) => {
  await openBlueCourse(page);
  await tapButton(page, 'Tools');
  await tapButton(page, 'Mask');
  await page.getByRole('radio', { name: 'Hide outside' }).tap();
  await dragOnImage(page, { x: 300, y: 100 }, { x: 600, y: 400 });
  await dragOnImage(page, { x: 600, y: 400 }, { x: 800, y: 500 });

  const geometry = { shape: 'rectangle', points: [matchPoint(300, 100), matchPoint(800, 500)] };
  await pollSavedMap(page).toMatchObject({
    overlays: [{ kind: 'mask', maskInvert: true, courseId: 'Blue', geometry }],
  });
});

test('a puzzle piece is made, placed and transformed without dragging', async ({ page }) => {
  await openMap(page, buildDocument());
  await tapButton(page, 'Puzzle');
  await tapImagePoint(page, { x: 100, y: 200 });
  await tapImagePoint(page, { x: 300, y: 350 });
  await tapButton(page, 'Move with a tap');
  await tapImagePoint(page, { x: 700, y: 500 });
  await tapButton(page, 'Edit');
  await tapButton(page, 'Turn a quarter');
  await tapButton(page, 'Increase Zoom');
  await page.getByRole('switch', { name: 'Mirror left to right' }).tap();

  await pollSavedMap(page).toMatchObject({
    overlays: [{ puzzle: { dest: matchPoint(700, 500), rotation: 90, zoom: 1.1, mirrorH: true } }],
  });
});

test('a text box is placed, typed over and deleted', async ({ page }) => {
  await openMap(page, buildDocument());
  await tapButton(page, 'Text');
  await tapImagePoint(page, { x: 300, y: 300 });
  await expect(page.getByRole('textbox', { name: 'Text', exact: true })).toBeFocused();
  await page.keyboard.type('Back by 3 pm');
  await pollSavedMap(page).toMatchObject({ overlays: [{ text: 'Back by 3 pm' }] });

  await tapButton(page, 'Delete');
  await pollSavedMap(page).toMatchObject({ overlays: [] });
});

test('a missing image keeps the courses and offers a replacement', async ({ page }) => {
  await openMapWithoutImage(page, buildDocumentWithCourse());

  await expect(page.getByText('The map image is missing')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Blue' })).toBeVisible();
  await tapButton(page, 'Replace image');
  await expect(page.getByRole('tab', { name: 'Blue' })).toBeHidden();
});
