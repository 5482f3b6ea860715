import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJpegHeader } from '@/test/fixtures/image-headers';
import { renderApp } from '@/test/support/render-app';
import { createTestServices, storePickedFile } from '@/test/support/test-services';
import { pressButton } from '@/test/support/user-actions';

const SIZE = { width: 1000, height: 800 };

async function renderImport({ imageSize = SIZE, content = buildJpegHeader(imageSize) } = {}) {
  const app = await renderApp({ services: createTestServices({ imageSize }) });
  await app.openRoute('ImageImport', {
    file: await storePickedFile(app.services, 'map.jpg', content),
  });
  return app;
}

async function submitName(name) {
  fireEvent.changeText(await screen.findByLabelText('Map name'), name);
  await pressButton('Continue');
}

function listImportFiles({ files }) {
  return [...files.contents.keys()].filter((path) => /^cache\/(picked|imports)/.test(path));
}

test('a new map opens in Calibration, above the Editor', async () => {
  const { getRoute } = await renderImport();

  await submitName('Park');
  await pressButton('Skip');

  expect(getRoute().name).toBe('Editor');
});

test('a new map has the trimmed name, the image size and no calibration', async () => {
  const { getDocument } = await renderImport();

  await submitName(' Park ');
  await screen.findByRole('heading', { name: 'Calibration' });

  expect(getDocument()).toMatchObject({ name: 'Park', imageWidth: 1000, metresPerPixel: null });
});

test('a new map has the preset punches', async () => {
  const { getDocument } = await renderImport();

  await submitName('Park');
  await screen.findByRole('heading', { name: 'Calibration' });

  expect(getDocument().punches.length).toBeGreaterThanOrEqual(40);
});

test('the image can be rotated and cropped without dragging', async () => {
  const { getDocument } = await renderImport();
  await pressButton('Turn');
  await pressButton('Trim');
  fireEvent.changeText(screen.getByLabelText('Left'), '25');
  await submitName('Park');

  await screen.findByRole('heading', { name: 'Calibration' });
  expect(getDocument()).toMatchObject({ imageWidth: 600, imageHeight: 1000 });
});

test('a finished import leaves no temporary file', async () => {
  const { services } = await renderImport();
  await pressButton('Turn');
  await submitName('Park');

  await waitFor(() => expect(listImportFiles(services)).toEqual([]));
});

test('a blank name is refused', async () => {
  const { getRoute } = await renderImport();
  await submitName('  ');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  expect(getRoute().name).toBe('ImageImport');
});

test('the user is told when the image was reduced', async () => {
  await renderImport({ imageSize: { width: 8000, height: 6000 } });

  expect(await screen.findByText(/reduced from 8000 × 6000/)).toBeOnTheScreen();
});

test('a file that is not an image shows an error', async () => {
  await renderImport({ content: 'Dear parents,' });

  expect(await screen.findByText(/It is not an image/)).toBeOnTheScreen();
});

test('a rejected file is deleted from the cache', async () => {
  const { services } = await renderImport({ content: 'Dear parents,' });

  await screen.findByText(/It is not an image/);

  expect(listImportFiles(services)).toEqual([]);
});

test('an import that failed on a full device can be repeated', async () => {
  const { services, getDocument } = await renderImport();
  services.files.shouldFailWrites = true;
  await submitName('Park');
  await waitFor(() => expect(services.haptics.playFeedback).toHaveBeenCalledWith('error'));

  services.files.shouldFailWrites = false;
  await pressButton('Continue');
  await screen.findByRole('heading', { name: 'Calibration' });
  expect(getDocument().name).toBe('Park');
});

describe('after the photo permission is refused', () => {
  test.each([
    ['Open Settings', (services) => services.system.openSettings],
    ['Choose one photo', (services) => services.photoPicker.pickPhoto],
    ['Choose from Files', (services) => services.documentPicker.pickDocument],
  ])('"%s" calls its service', async (buttonName, getServiceMethod) => {
    const { services } = await renderApp();
    services.photoPicker.requestPermission.mockResolvedValue(false);
    await pressButton('New map');
    await pressButton(buttonName);

    expect(getServiceMethod(services)).toHaveBeenCalledTimes(1);
  });
});
