import { printAsync, printToFileAsync } from 'expo-print';

import { deviceFileStore } from '@/services/device/file-store';
import { devicePrinter } from '@/services/device/printer';

import { writeLibraryFile } from './library-file';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.useFakeTimers();

const JOB = { html: '<!doctype html>', pageSizePt: { width: 595, height: 842 } };

beforeEach(() => {
  printToFileAsync.mockReset();
  printToFileAsync.mockImplementation(async () => ({ uri: writeLibraryFile('UUID.pdf', '%PDF') }));
});

test('passes the page size and text zoom, and no margins or orientation', async () => {
  await devicePrinter.printToPdf(JOB, 'cache/Park.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: JOB.html,
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('gives the PDF the requested name', async () => {
  await devicePrinter.printToPdf(JOB, 'cache/exports/Park.pdf');
  expect(await deviceFileStore.readText('cache/exports/Park.pdf')).toBe('%PDF');
});

test('starts the next job only after a hung one has timed out', async () => {
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
  const results = Promise.allSettled([
    devicePrinter.printToPdf(JOB, 'cache/first.pdf'),
    devicePrinter.printToPdf(JOB, 'cache/second.pdf'),
  ]);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(60_000);
  expect((await results).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('reports a dismissed print dialog as a cancel', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  expect(await devicePrinter.printPdf('cache/Park.pdf')).toBe('cancelled');
});

test('rejects when the print dialog fails', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error('failed'), { code: 'ERR_INVALID_URL' }));
  await expect(devicePrinter.printPdf('cache/Park.pdf')).rejects.toThrow('failed');
});
