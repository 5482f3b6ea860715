import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import {
  connectTouchscreen,
  dragFinger,
  expect,
  getButton,
  getCanvas,
  locateImagePoint,
  openMap,
  pinchFingers,
  pollSavedMap,
  tapButton,
  tapImagePoint,
  test,
} from '@/test/support/browser';

const CONTROL_A = { x: 400, y: 200 };
const CONTROL_B = { x: 400, y: 600 };
const BACKGROUND = { x: 750, y: 450 };
const SHEET_HANDLE_HEIGHT = 24;

function pollSavedControl(page, controlId) {
  return pollSavedMap(page, ({ controls }) => controls.find(({ id }) => id === controlId));
}

/** The on-screen distance between controls A and B. */
async function measureSpan(page) {
  const [a, b] = [await locateImagePoint(page, CONTROL_A), await locateImagePoint(page, CONTROL_B)];
  return b.y - a.y;
}

test('a drag moves a control under a magnifier, and pans from the background', async ({ page }) => {
  await openMap(page, buildDocumentWithCourse());
  const from = await locateImagePoint(page, CONTROL_A);
  await dragFinger(page, from, await locateImagePoint(page, { x: 600, y: 300 }), {
    beforeLift: () => expect(getCanvas(page).locator('img')).toHaveCount(2),
  });
  await pollSavedControl(page, 'A').toMatchObject({
    x: expect.closeTo(600, 0),
    y: expect.closeTo(300, 0),
  });

  const background = await locateImagePoint(page, BACKGROUND);
  await dragFinger(page, background, { x: background.x - 60, y: background.y });
  expect((await locateImagePoint(page, BACKGROUND)).x).toBeCloseTo(background.x - 60, 0);
});

test('a second finger cancels a drag', async ({ page }) => {
  await openMap(page, buildDocumentWithCourse());
  const from = await locateImagePoint(page, CONTROL_A);
  const to = { x: from.x + 70, y: from.y + 40 };
  const touchscreen = await connectTouchscreen(page);
  await touchscreen.pressFingers([from]);
  await touchscreen.moveFingers([to]);
  await expect(getCanvas(page).locator('img')).toHaveCount(2);

  await touchscreen.pressFingers([to, { x: to.x + 90, y: to.y + 90 }]);
  await expect(getCanvas(page).locator('img')).toHaveCount(1);
  await touchscreen.liftFingers();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a pinch that starts on a control zooms, and neither places, moves nor selects', async ({
  page,
}) => {
  await openMap(page, buildDocumentWithCourse());
  await tapButton(page, 'Control');
  const span = await measureSpan(page);
  const control = await locateImagePoint(page, CONTROL_A);
  await pinchFingers(page, { x: control.x + 40, y: control.y }, 80, 200);

  expect((await measureSpan(page)) / span).toBeCloseTo(2.5, 1);
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await expect(getButton(page, 'Deselect')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the wheel zooms about the pointer, and Fit restores the view', async ({ page }) => {
  await openMap(page, buildDocumentWithCourse());
  const span = await measureSpan(page);
  const pointer = await locateImagePoint(page, CONTROL_A);
  await page.mouse.move(pointer.x, pointer.y);
  await page.mouse.wheel(0, -400);
  await expect.poll(() => measureSpan(page)).toBeGreaterThan(span * 1.1);
  expect(Math.abs((await locateImagePoint(page, CONTROL_A)).x - pointer.x)).toBeLessThan(2);

  await tapButton(page, 'Fit to screen');
  await expect.poll(() => measureSpan(page)).toBeCloseTo(span, 1);
});

test('Control Detail leaves its control in view, and nudges undo as one step', async ({ page }) => {
  await openMap(page, buildDocumentWithCourse());
  await tapImagePoint(page, CONTROL_B);
  const heading = page.getByRole('heading', { name: 'Control 32' });
  // A trial tap waits until the sheet has stopped moving.
  await heading.tap({ trial: true });
  const sheetTop = (await heading.boundingBox()).y - SHEET_HANDLE_HEIGHT;
  await expect.poll(async () => (await locateImagePoint(page, CONTROL_B)).y).toBeLessThan(sheetTop);

  await page.keyboard.press('Escape');
  await tapButton(page, 'Nudge right');
  await tapButton(page, 'Nudge right');
  await page.keyboard.press('ArrowUp');
  await pollSavedControl(page, 'B').toMatchObject({ x: 402, y: 599 });
  await page.keyboard.press('Control+z');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a locked map rejects a drag with a notice', async ({ page }) => {
  await openMap(page, buildDocumentWithCourse({}, { locked: true }));
  const from = await locateImagePoint(page, CONTROL_A);
  await dragFinger(page, from, { x: from.x + 60, y: from.y });
  await expect(page.getByText('This map is locked')).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('the map does not move when another course has another print frame', async ({ page }) => {
  await openMap(page, buildDocumentWithCourse({ scaleDenominator: 2000, paper: 'A4P' }));
  const position = await locateImagePoint(page, CONTROL_B);
  await page.getByRole('tab', { name: 'Blue' }).tap();
  await expect(getButton(page, 'Export')).toBeVisible();
  expect(await locateImagePoint(page, CONTROL_B)).toEqual({
    x: expect.closeTo(position.x, 1),
    y: expect.closeTo(position.y, 1),
  });
  expect((await getCanvas(page).boundingBox()).height).toBeGreaterThan(844 * 0.6);
});
