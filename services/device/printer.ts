import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer, PrintJob } from '@/services/ports';
import { createTaskQueue } from '@/services/task-queue';

import { getFileUri, moveTemporaryFile } from './file-store';

/** Neither system reports a dead web process, so its job would never settle. */
const PRINT_TIMEOUT_MS = 120_000;

/** iOS rejects with this code when the print dialog is dismissed. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

/** Concurrent jobs hang on Android. */
const enqueuePrintJob = createTaskQueue();

/** Resolves to the URI of the PDF. */
function renderPdf({ html, pageSizePt: { width, height } }: PrintJob): Promise<string> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`printToFileAsync did not finish within ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    // Without `textZoom`, Android scales text by the system's font size.
    printToFileAsync({ html, width, height, textZoom: 100 })
      .then(({ uri }) => resolve(uri), reject)
      .finally(() => clearTimeout(timeout));
  });
}

export const devicePrinter: Printer = {
  printToPdf: (job, outputPath) =>
    enqueuePrintJob(async () => moveTemporaryFile(await renderPdf(job), outputPath)),
  async printPdf(path) {
    try {
      await printAsync({ uri: getFileUri(path) });
      return 'handedOver';
    } catch (error) {
      const code = error instanceof Error && 'code' in error ? error.code : null;
      if (code === PRINT_CANCELLED_CODE) return 'cancelled';
      throw error;
    }
  },
};
