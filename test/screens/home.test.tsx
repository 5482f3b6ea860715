import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getMapFilePath } from '@/services/library/paths';
import { buildDocumentWithCourse, MAP_ID } from '@/test/fixtures/documents';
import { createPng, createServicesWithMaps, createZip } from '@/test/support/library';
import { renderApp } from '@/test/support/render-app';
import { createTestServices, storePickedFile } from '@/test/support/test-services';
import { pressButton } from '@/test/support/user-actions';

const PARK = buildDocumentWithCourse({}, { imageUri: 'image-1.png' });
const NEWER_PARK = { ...PARK, schemaVersion: 99 };
const PARK_ARCHIVE = createZip({ 'map.json': PARK, 'image-1.png': createPng() });

const findButton = (name) => screen.findByRole('button', { name });
const renderHomeWithPark = () => renderApp({ services: createServicesWithMaps(PARK) });

async function chooseMapOption(optionName) {
  await pressButton('Options for Park');
  await pressButton(optionName);
}

async function openFile({ services }, content) {
  const file = await storePickedFile(services, 'download', content);
  services.documentPicker.pickDocument.mockResolvedValue(file);
  await pressButton('Menu');
  await pressButton(/^Open a file/);
  return file;
}

describe('without maps', () => {
  test('the import button leads from the photo picker to the import screen', async () => {
    const { services, getRoute } = await renderApp();
    const file = await storePickedFile(services, 'park.png', createPng());
    services.photoPicker.pickPhoto.mockResolvedValue(file);
    expect(await screen.findByText('No maps yet. Import a map image to begin')).toBeOnTheScreen();
    await pressButton('Import an image');
    expect(getRoute()).toMatchObject({ name: 'ImageImport', params: { file } });
  });

  test('the sample park opens in the editor', async () => {
    const { getRoute, getDocument } = await renderApp();
    await pressButton('Try the sample park');
    await waitFor(() => expect(getRoute().name).toBe('Editor'));
    expect(getDocument().courses.length).toBeGreaterThan(1);
  });
});

test('a photo picked while Android destroyed the activity continues to the import screen', async () => {
  const services = createTestServices();
  const file = await storePickedFile(services, 'park.png', createPng());
  services.photoPicker.getPendingPhoto.mockResolvedValue(file);
  const { getRoute } = await renderApp({ services });
  await waitFor(() => expect(getRoute()).toMatchObject({ name: 'ImageImport', params: { file } }));
});

test('a listing that failed can be retried', async () => {
  const services = createServicesWithMaps(PARK);
  const listSpy = jest.spyOn(services.files, 'listDirectory').mockRejectedValue(new Error('I/O'));
  await renderApp({ services });
  listSpy.mockRestore();
  await pressButton('Try again');
  expect(await findButton(/^Park, /)).toBeOnTheScreen();
});

describe('a map', () => {
  test('shows its course count and date', async () => {
    await renderHomeWithPark();

    expect(await findButton('Park, 1 course, 1 Jan 2027')).toBeOnTheScreen();
  });

  test('opens in the editor', async () => {
    const { getRoute, getDocument } = await renderHomeWithPark();
    await pressButton(/^Park, /);
    expect([getRoute().name, getDocument()]).toEqual(['Editor', PARK]);
  });

  test('is renamed after a long press', async () => {
    await renderHomeWithPark();
    await userEvent.longPress(await findButton(/^Park, /));
    await pressButton('Rename');
    await userEvent.paste(screen.getByLabelText('Name'), 'Forest');
    await pressButton('Save');
    expect(await findButton(/^Forest, /)).toBeOnTheScreen();
  });

  test('is duplicated', async () => {
    await renderHomeWithPark();
    await chooseMapOption('Duplicate');
    expect(await findButton(/^Park 2, 1 course/)).toBeOnTheScreen();
  });

  test('reports a cancelled share', async () => {
    const { services } = await renderHomeWithPark();
    services.shareSheet.shareFile.mockResolvedValue('cancelled');
    await chooseMapOption('Send as file');
    expect(await screen.findByText('Sending was cancelled.')).toBeOnTheScreen();
  });

  test('is deleted after a confirmation that names its course count', async () => {
    await renderHomeWithPark();
    await chooseMapOption('Delete');
    expect(await screen.findByText(/1 course will go with it/)).toBeOnTheScreen();
    await pressButton('Delete');
    expect(await screen.findByText(/^No maps yet/)).toBeOnTheScreen();
  });

  test('is restored when its deletion is undone', async () => {
    await renderHomeWithPark();
    await chooseMapOption('Delete');
    await pressButton('Delete');
    await pressButton('Undo');
    expect(await findButton(/^Park, /)).toBeOnTheScreen();
  });

  test('from a newer version is tagged', async () => {
    await renderApp({ services: createServicesWithMaps(NEWER_PARK) });

    expect(await screen.findByText('Update needed')).toBeOnTheScreen();
  });

  test('from a newer version shows an error when it is opened', async () => {
    await renderApp({ services: createServicesWithMaps(NEWER_PARK) });

    await pressButton(/^Park, /);

    expect(await screen.findByText(/newer version of Pinpunch/)).toBeOnTheScreen();
  });

  test('can be deleted permanently when the device is full', async () => {
    const { services } = await renderHomeWithPark();
    await chooseMapOption('Delete');
    services.files.shouldFailWrites = true;
    await pressButton('Delete');
    await pressButton('Delete for good');
    expect(await screen.findByText(/^No maps yet/)).toBeOnTheScreen();
  });
});

describe('a damaged map with a last good copy', () => {
  beforeEach(async () => {
    const services = createServicesWithMaps(PARK);
    const mapPath = getMapFilePath(MAP_ID);
    await services.files.copyFile(mapPath, mapPath.replace('map.json', 'map.previous.json'));
    await services.files.writeText(mapPath, '{"id":');
    await renderApp({ services });
  });

  test('shows a warning when it is opened', async () => {
    await pressButton(/^Park, /);
    expect(await screen.findByText('Opened the last good copy')).toBeOnTheScreen();
  });

  test.each(['Duplicate', 'Send as file'])('shows a warning after %s', async (optionName) => {
    await chooseMapOption(optionName);
    expect(await screen.findByText(/“Park” was damaged/)).toBeOnTheScreen();
  });
});

describe('Open a file', () => {
  test.each([
    ['an image', createPng(), 'ImageImport'],
    ['any other file', '<?xml version="1.0"?><gpx/>', 'CourseImport'],
  ])('routes %s by its content', async (_name, content, expectedRoute) => {
    const app = await renderApp();
    const file = await openFile(app, content);
    expect(app.getRoute()).toMatchObject({ name: expectedRoute, params: { file } });
  });

  test('asks before adding a map that already exists', async () => {
    await openFile(await renderHomeWithPark(), PARK_ARCHIVE);
    await pressButton(/^Keep both/);
    expect(await findButton(/^Park 2, /)).toBeOnTheScreen();
  });

  test('names the cause of a refusal', async () => {
    await openFile(await renderApp(), PARK_ARCHIVE.subarray(0, 200));
    expect(await screen.findByText(/This file is cut short/)).toBeOnTheScreen();
  });

  test('says when a map came without its image', async () => {
    await openFile(await renderApp(), JSON.stringify(PARK));
    expect(await screen.findByText(/“Park” came without its image/)).toBeOnTheScreen();
  });
});
