import { getFitFactor } from '@/core/geometry/size';
import { getRotatedSize } from '@/core/image/crop';
import type { ImageProcessor } from '@/services/ports';

import { readBlob, writeBlob } from './file-store';

export const browserImageProcessor: ImageProcessor = {
  async renderImage({ sourcePath, outputPath, format, quality, maxSize, quarterTurns, crop }) {
    // Decoding applies the EXIF orientation.
    const bitmap = await createImageBitmap(await readBlob(sourcePath));
    const scale = Math.min(1, getFitFactor(bitmap, maxSize));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const rotatedSize = getRotatedSize({ width, height }, quarterTurns);
    const output = crop ?? { x: 0, y: 0, ...rotatedSize };

    const canvas = new OffscreenCanvas(output.width, output.height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    context.imageSmoothingQuality = 'high';
    context.translate(rotatedSize.width / 2 - output.x, rotatedSize.height / 2 - output.y);
    context.rotate((quarterTurns * Math.PI) / 2);
    context.drawImage(bitmap, -width / 2, -height / 2, width, height);
    bitmap.close();

    await writeBlob(outputPath, await canvas.convertToBlob({ type: `image/${format}`, quality }));
    return { width: output.width, height: output.height };
  },
};
