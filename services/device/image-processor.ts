import { Image } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { getFitFactor } from '@/core/geometry/size';
import { clampNumber } from '@/core/numbers';
import type { ImageProcessor } from '@/services/ports';
import type { Rect, Size } from '@/types/geometry';

import { getFileUri, moveTemporaryFile } from './file-store';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** Releases `source`, because garbage collection frees a native bitmap too late. */
async function transformImage(
  source: Parameters<typeof ImageManipulator.manipulate>[0],
  addTransform?: (context: ImageManipulatorContext) => void,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    addTransform?.(context);
    return await context.renderAsync();
  } finally {
    context.release();
    if (typeof source !== 'string') source.release();
  }
}

async function loadUprightImage(uri: string, maxSize: Size): Promise<ImageRef> {
  // expo-image shrinks while decoding. The manipulator decodes at full size: 192 MB for 48 MP.
  const decoded = await Image.loadAsync(
    { uri },
    { maxWidth: Math.ceil(maxSize.width), maxHeight: Math.ceil(maxSize.height) },
  );
  // On Android the manipulator rejects an animation's reference, which includes every GIF.
  const { isAnimated } = decoded;
  if (isAnimated) decoded.release();
  const image = await transformImage(isAnimated ? uri : decoded);

  const scale = getFitFactor(image, maxSize);
  if (scale >= 1) return image;
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  return transformImage(image, (context) => context.resize({ width, height }));
}

/** The library's bounds check misses overhangs, and a rotation on iOS can lose a row of pixels. */
function clampCrop(crop: Rect, imageSize: Size) {
  const originX = clampNumber(crop.x, 0, imageSize.width - 1);
  const originY = clampNumber(crop.y, 0, imageSize.height - 1);
  return {
    originX,
    originY,
    width: clampNumber(crop.width, 1, imageSize.width - originX),
    height: clampNumber(crop.height, 1, imageSize.height - originY),
  };
}

export const deviceImageProcessor: ImageProcessor = {
  async renderImage({ sourcePath, outputPath, format, quality, maxSize, quarterTurns, crop }) {
    let image = await loadUprightImage(getFileUri(sourcePath), maxSize);
    if (quarterTurns !== 0) {
      image = await transformImage(image, (context) => context.rotate(quarterTurns * 90));
    }
    if (crop) {
      const clampedCrop = clampCrop(crop, image);
      image = await transformImage(image, (context) => context.crop(clampedCrop));
    }
    try {
      const saveOptions = { format: SAVE_FORMATS[format], compress: quality };
      const { uri, width, height } = await image.saveAsync(saveOptions);
      await moveTemporaryFile(uri, outputPath);
      return { width, height };
    } finally {
      image.release();
    }
  },
};
