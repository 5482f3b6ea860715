import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getMapFilePath } from '@/services/library/paths';
import { buildDocument, buildDocumentWithCourse, MAP_ID } from '@/test/fixtures/documents';
import { buildMaskOverlay } from '@/test/fixtures/overlays';
import { renderApp } from '@/test/support/render-app';
import { touchCanvas } from '@/test/support/touch-canvas';
import { pressButton, pressByRole } from '@/test/support/user-actions';

/** The view is 390 × 600, so its centre shows the centre of the image. */
const VIEW_CENTRE = { x: 195, y: 300 };

test('places a control where the map is tapped', async () => {
  const { getDocument } = await renderApp({ document: buildDocumentWithCourse() });
  await pressButton('Control');
  await touchCanvas([VIEW_CENTRE]);
  expect(getDocument().controls.at(-1)).toMatchObject({
    code: 34,
    x: expect.closeTo(500),
    y: expect.closeTo(400),
  });
});

test('hints lead from an empty map to the Control tool', async () => {
  await renderApp({ document: buildDocument() });
  expect(await screen.findByText(/^Choose Start or Control/)).toBeOnTheScreen();
  await pressButton('Start');
  await touchCanvas([VIEW_CENTRE]);
  expect(screen.getByText(/^Start placed/)).toBeOnTheScreen();
});

test('undoing a calibration is announced', async () => {
  const { applyEdit } = await renderApp({ document: buildDocument({ metresPerPixel: null }) });
  await applyEdit((document) => ({ ...document, metresPerPixel: 0.5 }));
  await pressButton('Undo');
  expect(await screen.findByText(/^Calibration undone/)).toBeOnTheScreen();
});

test('draws a mask by dragging', async () => {
  const { getDocument } = await renderApp({ document: buildDocumentWithCourse() });
  await pressButton('Mask');
  await pressByRole('radio', 'Ellipse');
  await touchCanvas([VIEW_CENTRE, { x: 260, y: 350 }]);
  expect(getDocument().overlays).toMatchObject([{ kind: 'mask', geometry: { shape: 'ellipse' } }]);
});

test('moves a mask from the master map to one course', async () => {
  const overlays = [
    buildMaskOverlay('mask', 'rectangle', [
      [450, 300],
      [700, 500],
    ]),
  ];
  const { getDocument } = await renderApp({ document: buildDocumentWithCourse({}, { overlays }) });
  await touchCanvas([VIEW_CENTRE]);
  await pressButton('Edit');
  await pressButton(/Shown on/);
  await userEvent.press(await screen.findByText('Only Blue'));
  await waitFor(() => expect(getDocument().overlays[0].courseId).toBe('Blue'));
});

test('sets north lines from More tools', async () => {
  const { getDocument } = await renderApp({ document: buildDocumentWithCourse() });
  await pressButton('More tools');
  await pressButton('North arrow or lines');
  await pressByRole('radio', 'Lines');
  await pressButton('Increase Angle');
  expect(getDocument().north).toEqual({ style: 'lines', angleDegrees: 1 });
});

test.each([
  ['Master map tips', null, 'Control'],
  ['Masking tips', null, 'Mask'],
  ['Course tips', 'Blue', 'Tools'],
])('help shows "%s" where they apply', async (title, courseId, buttonName) => {
  await renderApp({ document: buildDocumentWithCourse(), courseId });
  await pressButton(buttonName);
  await pressButton('Help');
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('saves on leaving, without waiting for the autosave delay', async () => {
  const { services, applyEdit } = await renderApp({ document: buildDocumentWithCourse() });
  await screen.findByRole('button', { name: 'Back' });
  await applyEdit((map) => ({ ...map, name: 'Forest' }));
  await pressButton('Back');
  expect(JSON.parse(await services.files.readText(getMapFilePath(MAP_ID))).name).toBe('Forest');
});
