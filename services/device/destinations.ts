import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import type { MailComposer, PhotoLibrary, ShareSheet } from '@/services/ports';

import { getFileUri } from './file-store';

export const deviceShareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    // This resolves in the same way after a cancel and after a success.
    await shareAsync(getFileUri(path), { mimeType });
    return 'handedOver';
  },
};

export const deviceMailComposer: MailComposer = {
  isAvailable: () => isAvailableAsync(),
  async composeMail(subject, attachment) {
    const { status } = await composeAsync({ subject, attachments: [getFileUri(attachment.path)] });
    // Only iOS reports a cancel. Android always answers "sent".
    return status === MailComposerStatus.CANCELLED ? 'cancelled' : 'handedOver';
  },
};

export const devicePhotoLibrary: PhotoLibrary = {
  async requestAddPermission() {
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly, [])).granted;
  },
  async savePng(path) {
    await Asset.create(getFileUri(path));
  },
};
