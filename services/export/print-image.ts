import { UserFacingError } from '@/core/errors';
import { getImageFormat } from '@/core/image/image-format';
import type { PrintImage } from '@/core/scene/print-html';
import { findImagePath } from '@/services/library/map-images';
import type { FileStore, PlatformServices } from '@/services/ports';
import type { MapDocument } from '@/types/document';
import type { FilePath } from '@/types/files';

/** Android's WebView base64-encodes the HTML a second time, against a cap of 20 MiB. */
const MAX_IMAGE_BYTE_COUNT = 8e6;
const COPY_JPEG_QUALITY = 0.8;
/** File size is only roughly proportional to pixel count, so each reduction aims lower. */
const REDUCTION_SAFETY_FACTOR = 0.9;

export async function requireImagePath(files: FileStore, document: MapDocument): Promise<FilePath> {
  const path = await findImagePath(files, document);
  if (!path) throw new UserFacingError('exporting.errors.imageMissing');
  return path;
}

/** The stored image, or a smaller copy when it is over the printer's cap. */
export async function loadPrintImage(
  { files, images, generateId }: PlatformServices,
  document: MapDocument,
): Promise<PrintImage> {
  const { imageWidth: width, imageHeight: height } = document;
  const sourcePath = await requireImagePath(files, document);
  // A PNG may be transparent, and transparency turns black in a JPEG.
  const format = getImageFormat(sourcePath);

  let path = sourcePath;
  let byteCount = (await files.getFileSize(path)) ?? 0;
  let scale = 1;
  while (byteCount > MAX_IMAGE_BYTE_COUNT) {
    // Stronger compression usually suffices for a JPEG, so its first copy keeps every pixel.
    if (format === 'png' || path !== sourcePath) {
      scale *= REDUCTION_SAFETY_FACTOR * Math.sqrt(MAX_IMAGE_BYTE_COUNT / byteCount);
    }
    if (path !== sourcePath) await files.deletePath(path);
    path = `cache/print-images/${generateId()}.${format}`;
    await images.renderImage({
      sourcePath,
      outputPath: path,
      format,
      quality: COPY_JPEG_QUALITY,
      maxSize: { width: Math.round(width * scale), height: Math.round(height * scale) },
      quarterTurns: 0,
      crop: null,
    });
    byteCount = (await files.getFileSize(path)) ?? 0;
  }
  const base64 = await files.readBase64(path);
  if (path !== sourcePath) await files.deletePath(path);
  return { width, height, mimeType: `image/${format}`, base64 };
}
