import { NO_CROP } from '@/core/image/crop';
import { cropImage, prepareImage } from '@/services/image-import';
import { buildJpegHeader, buildPngHeader } from '@/test/fixtures/image-headers';
import { createTestServices, storePickedFile } from '@/test/support/test-services';

const SIZE = { width: 1000, height: 800 };

async function prepareContent(content, services = createTestServices()) {
  return prepareImage(services, await storePickedFile(services, 'map.jpg', content));
}

test('an image of A3 at 300 dpi keeps every pixel', async () => {
  const imageSize = { width: 4961, height: 3508 };
  const image = await prepareContent(buildJpegHeader(imageSize), createTestServices({ imageSize }));
  expect(image).toMatchObject({ size: imageSize, wasReduced: false });
});

test('a 48 MP photo with an orientation tag is reduced to 18 MP, upright', async () => {
  const imageSize = { width: 6000, height: 8000 };
  const header = buildJpegHeader({ width: 8000, height: 6000 });
  const image = await prepareContent(header, createTestServices({ imageSize }));
  expect(image).toMatchObject({ originalSize: imageSize, wasReduced: true });
  expect((image.size.width * image.size.height) / 1e6).toBeCloseTo(18, 1);
});

test('a PNG named .jpg is stored as PNG', async () => {
  expect((await prepareContent(buildPngHeader(SIZE))).path).toMatch(/\.png$/);
});

test.each([
  ['an empty file', '', 'notAnImage'],
  ['text', '2.54\n0.0\n0.0\n-2.54\n', 'notAnImage'],
  ['an SVG', '<svg width="10" height="10"></svg>', 'notAnImage'],
  ['a PDF', '%PDF-1.7', 'pdf'],
  ['an image with no pixels', buildPngHeader({ width: 0, height: 5 }), 'undecodable'],
  ['a 400 MP image', buildPngHeader({ width: 20_000, height: 20_000 }), 'tooManyPixels'],
])('%s is rejected before decoding', async (_description, content, errorName) => {
  const services = createTestServices();
  await expect(prepareContent(content, services)).rejects.toThrow(
    `imageImport.errors.${errorName}`,
  );
  expect(services.images.renderImage).not.toHaveBeenCalled();
});

test('a file over 200 MB is rejected without being read', async () => {
  const file = { path: 'cache/absent', name: 'map.tif', byteCount: 201 * 1024 * 1024 };
  await expect(prepareImage(createTestServices(), file)).rejects.toThrow('fileTooLarge');
});

test('a failed decode deletes its partial output', async () => {
  const services = createTestServices();
  services.images.renderImage.mockImplementation(async ({ outputPath }) => {
    await services.files.writeText(outputPath, 'partial');
    throw new Error('decode failed');
  });
  await expect(prepareContent(buildJpegHeader(SIZE), services)).rejects.toThrow('undecodable');
  expect(await services.files.listDirectory('cache/imports')).toEqual([]);
});

test('a crop records the rotated size of the uncropped image', async () => {
  const services = createTestServices();
  const image = await prepareContent(buildJpegHeader(SIZE), services);
  const crop = { quarterTurns: 1, margins: { ...NO_CROP.margins, left: 0.5 } };
  expect(await cropImage(services, image, crop)).toMatchObject({
    size: { width: 400, height: 1000 },
    uncroppedSize: { width: 800, height: 1000 },
  });
});
