import { act, screen, waitFor } from '@testing-library/react-native';

import { getImagePath } from '@/services/library/paths';
import { buildLessonDocument } from '@/test/fixtures/lessons';
import { renderApp } from '@/test/support/render-app';
import { pressButton, pressByRole } from '@/test/support/user-actions';

const renderExport = (document = buildLessonDocument(), courseId = 'course-1') =>
  renderApp({ document, route: 'Export', params: { courseId } });
const renderAnswerCard = () =>
  renderApp({
    document: buildLessonDocument(),
    route: 'AnswerCard',
    params: { courseId: 'course-1' },
  });
const waitForExportRecord = (getDocument) =>
  waitFor(() => expect(Object.keys(getDocument().exportedPageHashes)).toEqual(['course-1']));
const waitForCall = (mock) => waitFor(() => expect(mock).toHaveBeenCalled());

test('one tap prints the map and the card on the paper of the map', async () => {
  const { services } = await renderExport();

  await pressButton('Share PDF');
  await waitForCall(services.shareSheet.shareFile);

  const [job] = services.printer.printToPdf.mock.calls[0];
  expect(job.pageSizePt).toEqual({ width: 842, height: 595 });
  expect(job.html.match(/<svg/g)).toHaveLength(2);
});

test('the shared PDF is named after the map and the course', async () => {
  const { services } = await renderExport();

  await pressButton('Share PDF');
  await waitForCall(services.shareSheet.shareFile);

  expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
    path: expect.stringMatching(/\/Park - Course 1\.pdf$/),
    mimeType: 'application/pdf',
  });
});

test('sharing records the course as exported', async () => {
  const { getDocument } = await renderExport();

  await pressButton('Share PDF');

  await waitFor(() => expect(getDocument().exportedPageHashes).toHaveProperty('course-1'));
});

test('a course without controls gets a warning', async () => {
  await renderExport(buildLessonDocument({ controlsPerCourse: 0 }));
  expect(await screen.findByText(/^There are no controls to print/)).toBeOnTheScreen();
});

test('the master map prints as the all-controls map', async () => {
  const { services } = await renderExport(buildLessonDocument(), null);
  await pressButton('Print');
  await waitForCall(services.printer.printPdf);
  expect(services.printer.printPdf.mock.calls[0][0]).toMatch(/Park - All controls\.pdf$/);
});

test('the photo library gets a PNG', async () => {
  const { services, getDocument } = await renderExport();
  await pressButton('Save to Photos');
  await waitForExportRecord(getDocument);
  expect(screen.getByText('Saved to your photos.')).toBeOnTheScreen();
  expect(services.photoLibrary.savePng).toHaveBeenCalledWith(expect.stringMatching(/\.png$/));
});

test('a refused photo permission offers the settings', async () => {
  const { services } = await renderExport();
  services.photoLibrary.requestAddPermission.mockResolvedValue(false);
  await pressButton('Save to Photos');
  await pressButton('Open Settings');
  expect(services.system.openSettings).toHaveBeenCalled();
  expect(services.photoLibrary.savePng).not.toHaveBeenCalled();
});

test('e-mail falls back to the share sheet without a mail account', async () => {
  const { services, getDocument } = await renderExport();
  services.mail.isAvailable.mockResolvedValue(false);
  await pressButton('E-mail');
  await waitForExportRecord(getDocument);
  expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1);
  expect(services.mail.composeMail).not.toHaveBeenCalled();
});

test('a cancelled e-mail is reported and does not count as an export', async () => {
  const { services, getDocument } = await renderExport();
  services.mail.composeMail.mockResolvedValue('cancelled');
  await pressButton('E-mail');
  expect(await screen.findByText('Cancelled. Nothing was sent.')).toBeOnTheScreen();
  expect(getDocument().exportedPageHashes).toEqual({});
});

test('a failed export shows an error and can be repeated', async () => {
  const { services, getDocument } = await renderExport();
  services.printer.printToPdf.mockRejectedValueOnce(new Error('timeout'));
  await pressButton('Share PDF');
  expect(await screen.findByText(/The export failed/)).toBeOnTheScreen();
  await pressButton('Share PDF');
  await waitForExportRecord(getDocument);
  expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1);
});

test('cancelling on the progress screen delivers nothing', async () => {
  const { services } = await renderExport();
  let finishPrinting;
  services.printer.printToPdf.mockReturnValue(new Promise((resolve) => (finishPrinting = resolve)));
  await pressButton('Share PDF');
  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  await pressButton('Cancel');
  await act(async () => finishPrinting());
  expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
});

test('a missing image is named, and nothing is printed', async () => {
  const { services, getDocument } = await renderExport();
  await services.files.deletePath(getImagePath(getDocument()));
  await pressButton('Share PDF');
  expect(await screen.findByText(/The map image is missing/)).toBeOnTheScreen();
  expect(services.printer.printToPdf).not.toHaveBeenCalled();
});

test('too many pages for one PNG are refused with the limit', async () => {
  await renderExport(buildLessonDocument({ controlCount: 60, controlsPerCourse: 60 }));
  await pressByRole('radio', 'PNG');
  expect(screen.getByText(/One picture holds up to 3 pages/)).toBeOnTheScreen();
});

describe('the fit warning', () => {
  const documentFields = { scaleDenominator: 3000 };
  const document = buildLessonDocument({
    controlsPerCourse: 12,
    radiusMetres: 320,
    documentFields,
  });

  test('names the cut-off controls', async () => {
    await renderExport(document);

    expect(screen.getByText('Cut off on A4 landscape: 34 and 40.')).toBeOnTheScreen();
  });

  test('disappears when a fix is applied', async () => {
    await renderExport(document);

    await pressButton('Use A3 landscape');

    expect(screen.queryByText(/Cut off/)).not.toBeOnTheScreen();
  });
});

test('IOF XML warns of codes above 511 before it is shared', async () => {
  const getControlFields = (index) => ({ code: 501 + index });
  const { services } = await renderExport(buildLessonDocument({ getControlFields }));
  await pressButton(/^IOF XML/);
  expect(await screen.findByText(/511/)).toHaveTextContent(/512/);
  await pressButton('Share anyway');
  await waitForCall(services.shareSheet.shareFile);
  const [{ path }] = services.shareSheet.shareFile.mock.calls[0];
  expect(await services.files.readText(path)).toContain('<CourseData');
});

test('the answer card screen lists its rows for screen readers', async () => {
  await renderAnswerCard();

  expect(
    screen.getByLabelText('Controls on the card: 1, 31; 2, 32; 3, 33; 4, 34'),
  ).toBeOnTheScreen();
});

test('the answer card screen exports the card that it shows', async () => {
  const { services } = await renderAnswerCard();
  await pressByRole('radio', 'Answer key');
  await pressButton('Export this card');
  await pressButton('Share PDF');
  await waitForCall(services.shareSheet.shareFile);
  const [{ html }, path] = services.printer.printToPdf.mock.calls[0];
  expect(html).toContain('ANSWER KEY');
  expect(path).toMatch(/Course 1 - Answer key\.pdf$/);
});
