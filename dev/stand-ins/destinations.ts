import type { DeliveryOutcome, MailComposer, PhotoLibrary, ShareSheet } from '@/services/ports';
import type { FilePath } from '@/types/files';

import { readBlob } from './file-store';
import { isSimulated } from './simulated-conditions';

export async function downloadFile(path: FilePath, mimeType: string): Promise<DeliveryOutcome> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([await readBlob(path)], { type: mimeType }));
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
  URL.revokeObjectURL(link.href);
  return 'handedOver';
}

export const browserShareSheet: ShareSheet = {
  shareFile: ({ path, mimeType }) => downloadFile(path, mimeType),
};

export const browserMailComposer: MailComposer = {
  isAvailable: async () => !isSimulated('noMailAccount'),
  composeMail: (_subject, { path, mimeType }) => downloadFile(path, mimeType),
};

export const browserPhotoLibrary: PhotoLibrary = {
  requestAddPermission: async () => !isSimulated('photoSavingDenied'),
  async savePng(path) {
    await downloadFile(path, 'image/png');
  },
};
