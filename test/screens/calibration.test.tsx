import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildDocument } from '@/test/fixtures/documents';
import { renderApp } from '@/test/support/render-app';
import { pressButton, pressByRole } from '@/test/support/user-actions';

function renderCalibration(fields = { metresPerPixel: null, scaleDenominator: null }) {
  return renderApp({ document: buildDocument(fields), route: 'Calibration' });
}

function tapMap(point) {
  fireEvent(screen.getByLabelText('Map to calibrate'), 'tap', point);
}

function enterDistance(text) {
  fireEvent.changeText(screen.getByLabelText('Real distance from A to B'), text);
}

test('two points and a distance calibrate the map', async () => {
  const { getDocument, getRoute } = await renderCalibration();
  tapMap({ x: 100, y: 100 });
  tapMap({ x: 600, y: 100 });
  enterDistance('250');
  await pressButton('Save');

  expect(getDocument()).toMatchObject({ metresPerPixel: 0.5, scaleDenominator: 2000 });
  expect(getRoute().name).toBe('Editor');
});

test('a third tap moves the nearer point', async () => {
  await renderCalibration();
  for (const x of [100, 600, 900]) tapMap({ x, y: 100 });
  enterDistance('200');

  expect(screen.getByText('0.25 m per pixel')).toBeOnTheScreen();
});

test('opening a sheet dismisses the keyboard that would cover it', async () => {
  await renderCalibration();
  for (const x of [100, 600]) tapMap({ x, y: 100 });
  enterDistance('250');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await pressButton(/Print scale and paper/);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a known scale and a paper calibrate the map', async () => {
  const { getDocument } = await renderCalibration();
  await pressByRole('radio', 'Known scale');
  fireEvent.changeText(screen.getByLabelText('Map scale'), '1/5 000');
  await pressByRole('radio', 'Portrait');
  await pressButton('Save');

  expect(getDocument()).toMatchObject({
    metresPerPixel: 1.05,
    scaleDenominator: 5000,
    paper: 'A4P',
  });
});

test('saving an ambiguous distance shows the cause and changes nothing', async () => {
  const { getDocument } = await renderCalibration({ metresPerPixel: 1 });
  for (const x of [100, 600]) tapMap({ x, y: 100 });
  enterDistance('1,500');
  await pressButton('Save');

  expect(screen.getByText(/thousands or decimals/)).toBeOnTheScreen();
  expect(getDocument().metresPerPixel).toBe(1);
});

test.each([
  ['Keep editing', 'Calibration'],
  ['Discard', 'Editor'],
])(
  'leaving with typed text asks for confirmation, and "%s" ends on %s',
  async (answer, expectedRoute) => {
    const { getRoute } = await renderCalibration();
    enterDistance('250');
    await pressButton('Back');
    await pressButton(answer);

    expect(getRoute().name).toBe(expectedRoute);
  },
);
