import { chromium, type Page } from '@playwright/test';

import type { PrintJob } from '@/services/ports';
import { createTaskQueue } from '@/services/task-queue';

import { findChromiumPath } from './chromium';

const POINTS_PER_INCH = 72;

/** Chromium loads its fonts and print code during its first job. */
const WARM_UP_JOB: PrintJob = { html: 'Pinpunch', pageSizePt: { width: 595, height: 842 } };

async function launchPrintPage(): Promise<Page> {
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    // Playwright's handler would keep the server alive. Chromium exits when its pipe closes.
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  // expo-print runs no scripts on Android, and the release app has no network.
  return browser.newPage({ javaScriptEnabled: false, offline: true });
}

export type PdfRenderer = (job: PrintJob) => Promise<Buffer>;

/** Launches Chromium at once and keeps it running. Jobs run one at a time, as on a phone. */
export function createPdfRenderer(): PdfRenderer {
  let page: Page | undefined;
  const enqueueTask = createTaskQueue();
  enqueueTask(() => renderPdf(WARM_UP_JOB)).catch((error: Error) => console.warn(error.message));

  async function renderPdf({ html, pageSizePt }: PrintJob): Promise<Buffer> {
    const printPage = (page ??= await launchPrintPage());
    try {
      await printPage.setContent(html);
      return await printPage.pdf({
        width: `${pageSizePt.width / POINTS_PER_INCH}in`,
        height: `${pageSizePt.height / POINTS_PER_INCH}in`,
      });
    } catch (error) {
      // The renderer may have crashed, so the next job gets a new browser.
      page = undefined;
      await printPage.context().browser()?.close();
      throw error;
    }
  }

  return (job) => enqueueTask(() => renderPdf(job));
}
