import { loadPrintImage } from '@/services/export/print-image';
import { getImagePath } from '@/services/library/paths';
import { buildDocument } from '@/test/fixtures/documents';
import { createTestServices } from '@/test/support/test-services';

async function storeImage(imageUri, byteCount) {
  const services = createTestServices();
  const document = buildDocument({ imageUri });
  await services.files.writeBytes(getImagePath(document), new Uint8Array(byteCount));
  return { services, document };
}

test('an image under the cap is embedded unchanged', async () => {
  const { services, document } = await storeImage('image-1.jpg', 3);
  const image = await loadPrintImage(services, document);
  expect(image).toEqual({ width: 1000, height: 800, mimeType: 'image/jpeg', base64: 'AAAA' });
  expect(services.images.renderImage).not.toHaveBeenCalled();
});

test('a JPEG over the cap is recompressed at its full size', async () => {
  const { services, document } = await storeImage('image-1.jpg', 9e6);
  await loadPrintImage(services, document);
  expect(services.images.renderImage.mock.calls).toMatchObject([
    [{ format: 'jpeg', maxSize: { width: 1000, height: 800 } }],
  ]);
});

test('a PNG over the cap is reduced until it fits, and still covers the whole map', async () => {
  const { services, document } = await storeImage('image-1.png', 9e6);
  services.images.renderImage.mockImplementation(({ outputPath, maxSize }) =>
    services.files.writeBytes(outputPath, new Uint8Array(20 * maxSize.width * maxSize.height)),
  );
  const { base64, ...image } = await loadPrintImage(services, document);
  expect(Buffer.byteLength(base64, 'base64')).toBeLessThanOrEqual(8e6);
  expect(image).toEqual({ width: 1000, height: 800, mimeType: 'image/png' });
});

test('a missing image is named as the cause', async () => {
  await expect(loadPrintImage(createTestServices(), buildDocument())).rejects.toMatchObject({
    messageKey: 'exporting.errors.imageMissing',
  });
});
