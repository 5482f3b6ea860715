import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { buildJpegHeader } from '@/test/fixtures/image-headers';
import { renderApp } from '@/test/support/render-app';
import { createTestServices, storePickedFile } from '@/test/support/test-services';
import { pressButton, pressByRole } from '@/test/support/user-actions';

const DOCUMENT = buildDocumentWithCourse();

async function renderMatchStep(imageSize = { width: 2000, height: 1600 }) {
  const services = createTestServices({ imageSize });
  const app = await renderApp({ services, document: DOCUMENT, route: 'NewEdition' });
  const file = await storePickedFile(services, 'new.jpg', buildJpegHeader(imageSize));
  services.documentPicker.pickDocument.mockResolvedValue(file);
  await pressButton('Choose from Files');
  await screen.findByLabelText('New image');
  return app;
}

function matchLandmark(source, dx) {
  fireEvent(screen.getByLabelText('Current image'), 'tap', source);
  fireEvent(screen.getByLabelText('New image'), 'tap', { x: source.x + dx, y: source.y });
}

function matchShiftedImage(dx) {
  matchLandmark({ x: 300, y: 100 }, dx);
  matchLandmark({ x: 900, y: 700 }, dx);
}

async function replaceImage({ getRoute }) {
  await pressButton('Replace image');
  await waitFor(() => expect(getRoute().name).toBe('Editor'));
}

test('two matched landmarks move the controls onto the new image', async () => {
  const app = await renderMatchStep();
  matchShiftedImage(50);
  await pressButton('Next');
  await replaceImage(app);

  expect(app.getDocument().imageUri).not.toBe(DOCUMENT.imageUri);
  expect(app.getDocument().controls[0]).toMatchObject({ x: 150, y: 200 });
});

test('a tap close to a matched marker adjusts that marker', async () => {
  const app = await renderMatchStep();
  matchLandmark({ x: 300, y: 100 }, 80);
  matchLandmark({ x: 900, y: 700 }, 50);
  fireEvent(screen.getByLabelText('New image'), 'tap', { x: 350, y: 100 });
  await pressButton('Next');
  await replaceImage(app);

  expect(app.getDocument().metresPerPixel).toBe(DOCUMENT.metresPerPixel);
});

test('one undo restores the old image and positions', async () => {
  const app = await renderMatchStep();
  await pressButton('Keep positions');
  await replaceImage(app);
  await userEvent.press(await screen.findByText('Undo'));

  expect(app.getDocument()).toEqual({ ...DOCUMENT, updatedAt: expect.any(String) });
  await waitFor(() =>
    expect(app.stores.libraryStore.getState().mapImage.uri).toContain(DOCUMENT.imageUri),
  );
});

test('"Keep positions" is not offered for an image of another shape', async () => {
  await renderMatchStep({ width: 1000, height: 1000 });

  expect(screen.queryByRole('button', { name: 'Keep positions' })).toBeNull();
});

test('a third landmark reports its error in metres', async () => {
  await renderMatchStep();
  matchShiftedImage(50);
  await pressByRole('radio', 'C (check)');
  matchLandmark({ x: 100, y: 700 }, 90);

  expect(screen.getByText(/C is 40 m from.*Check all three points/)).toBeOnTheScreen();
});

test('the preview names the controls that fall outside the new image', async () => {
  await renderMatchStep();
  matchShiftedImage(-200);
  await pressButton('Next');

  expect(screen.getByText(/outside the new image: Start, 33, Finish/)).toBeOnTheScreen();
});

test('the new image can be rotated before matching', async () => {
  const app = await renderMatchStep({ width: 1600, height: 2000 });
  await pressButton('Crop or change the image');
  await pressButton('Turn');
  await pressButton('Next');
  await pressButton('Keep positions');
  await replaceImage(app);

  expect(app.getDocument()).toMatchObject({ imageWidth: 2000, imageHeight: 1600 });
});

test('a full device leaves the map unchanged', async () => {
  const { services, getDocument } = await renderMatchStep();
  await pressButton('Keep positions');
  services.files.shouldFailWrites = true;
  await pressButton('Replace image');

  await waitFor(() => expect(services.haptics.playFeedback).toHaveBeenCalledWith('error'));
  expect(getDocument()).toEqual(DOCUMENT);
});
