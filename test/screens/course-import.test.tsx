import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildPpenXml, encodeText, IOF2_XML, IOF3_XML } from '@/test/fixtures/course-files';
import { buildControl, buildCourse, buildDocument } from '@/test/fixtures/documents';
import { renderApp } from '@/test/support/render-app';
import { createTestServices, storePickedFile } from '@/test/support/test-services';
import { enterText, pressButton } from '@/test/support/user-actions';

async function renderImport(content, document = buildDocument()) {
  const services = createTestServices();
  const app = await renderApp({ services, document });
  const file = await storePickedFile(services, 'event.xml', new Uint8Array(Buffer.from(content)));
  await app.openRoute('CourseImport', { file, target: 'openMap' });
  return app;
}

async function importAtScale(scaleText) {
  await pressButton('Next');
  await enterText('Map scale', scaleText);
  await pressButton('Add to map');
}

test('the summary lists imported and omitted contents before any edit', async () => {
  const { getDocument } = await renderImport(
    buildPpenXml({ controlChildren: '<circle-gaps>0:9</circle-gaps>' }),
  );

  expect(await screen.findByText('2 controls')).toBeOnTheScreen();
  expect(screen.getByText('Gaps cut in circles by hand')).toBeOnTheScreen();
  expect(getDocument().controls).toEqual([]);
});

test('a corrected scale calibrates the map', async () => {
  const { getDocument } = await renderImport(IOF3_XML);

  await importAtScale('5000');

  expect(getDocument()).toMatchObject({ metresPerPixel: 0.5, courses: [{ name: 'Été' }] });
});

test('an import with a corrected scale is one undo step', async () => {
  const { getDocument, undoLastEdit } = await renderImport(IOF3_XML);
  await importAtScale('5000');

  await undoLastEdit();

  expect(getDocument()).toMatchObject({ metresPerPixel: 1, controls: [], courses: [] });
});

test.each([
  ['UTF-16', Buffer.from(`\uFEFF${IOF3_XML.replace('UTF-8', 'UTF-16')}`, 'utf16le')],
  ['Latin-1', Buffer.from(IOF3_XML.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
])('%s is read although the runtime decodes only UTF-8', async (_encoding, content) => {
  await renderImport(content);
  expect(await screen.findByText('Été')).toBeOnTheScreen();
});

test('an invalid scale blocks the import', async () => {
  await renderImport(IOF3_XML);
  await pressButton('Next');
  await enterText('Map scale', 'big');

  expect(screen.getByRole('button', { name: 'Add to map' })).toBeDisabled();
});

test('a code clash is resolved as the user chooses', async () => {
  const document = buildDocument({ controls: [buildControl('A', 900, 700, { code: 31 })] });
  const { getDocument } = await renderImport(IOF3_XML, document);
  await pressButton('Next');
  await pressButton(/^31/);
  await userEvent.press(await screen.findByText('Use the file’s'));
  await pressButton('Next');
  await pressButton('Add to map');

  await waitFor(() => expect(getDocument().controls[0]).toMatchObject({ id: 'A', x: 405, y: 200 }));
});

test('the step for code clashes has its own number', async () => {
  const document = buildDocument({ controls: [buildControl('A', 900, 700, { code: 31 })] });
  await renderImport(IOF2_XML, document);
  await pressButton('Next');

  fireEvent(screen.getByLabelText('Map image'), 'tap', { x: 600, y: 600 });
  fireEvent(screen.getByLabelText('Map image'), 'tap', { x: 300, y: 200 });
  await pressButton('Next');

  expect(screen.getByText('Step 3 of 4')).toBeOnTheScreen();
});

test('the review names an existing course whose leg the file marks', async () => {
  const document = buildDocument({
    controls: [
      buildControl('A', 405, 200, { code: 31 }),
      buildControl('B', 405, 600, { code: 32 }),
    ],
    courses: [buildCourse('Blue', ['B', 'A']), buildCourse('Red', ['A'])],
  });
  const xml = IOF3_XML.replace('><Control>32<', ' specialInstruction="TapedRoute"><Control>32<');
  await renderImport(xml, document);
  await pressButton('Next');
  await pressButton('Next');

  expect(await screen.findByText(/This changes Blue\.$/)).toBeOnTheScreen();
});

test('after a refusal another file can be chosen', async () => {
  const { services } = await renderImport('<ResultList/>');
  expect(await screen.findByText(/This is an IOF result list/)).toBeOnTheScreen();

  const file = await storePickedFile(services, 'courses.xml', encodeText(IOF3_XML));
  services.documentPicker.pickDocument.mockResolvedValue(file);
  await pressButton('Choose another file');
  expect(await screen.findByText('1 course')).toBeOnTheScreen();
});
