import { PRINT_ENDPOINT } from '@/dev/server/print-endpoint';
import type { Printer } from '@/services/ports';

import { downloadFile } from './destinations';
import { writeBlob } from './file-store';

export const browserPrinter: Printer = {
  async printToPdf({ html, pageSizePt: { width, height } }, outputPath) {
    const response = await fetch(`${PRINT_ENDPOINT}?width=${width}&height=${height}`, {
      method: 'POST',
      body: new Blob([html]),
    });
    if (!response.ok) {
      const message = await response.text();
      // The app's own error notice cannot name a cause such as a missing Chromium.
      alert(message);
      throw new Error(message);
    }
    await writeBlob(outputPath, await response.blob());
  },
  printPdf: (path) => downloadFile(path, 'application/pdf'),
};
