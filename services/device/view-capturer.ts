import { captureRef } from 'react-native-view-shot';

import type { ViewCapturer } from '@/services/ports';

import { moveTemporaryFile } from './file-store';

export const deviceViewCapturer: ViewCapturer = {
  async capturePng(view, outputPath) {
    // Without `useRenderInContext`, iOS can capture a large view as a blank image.
    const location = await captureRef(view, { format: 'png', useRenderInContext: true });
    // iOS returns a bare path, and Android a URI.
    const uri = location.startsWith('file:') ? location : `file://${location}`;
    await moveTemporaryFile(uri, outputPath);
  },
};
