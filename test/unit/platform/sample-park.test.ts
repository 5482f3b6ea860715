import { readFileSync } from 'node:fs';

import { checkMap } from '@/core/check/check-map';
import { describeControl } from '@/core/descriptions/description-words';
import { serialiseMapFile } from '@/core/document/map-file';
import { parseImageHeader } from '@/core/image/image-header';
import { createTranslator } from '@/locales/translator';
import { createSamplePark } from '@/services/sample-park';
import { parseMapFile } from '@/test/fixtures/map-files';
import { createTestServices } from '@/test/support/test-services';

const english = createTranslator('en');

async function loadSampleDocument(translator = english) {
  return (await createSamplePark(createTestServices(), translator)).document;
}

test.each(['en', 'fr'])('raises no course-check finding in %s', async (language) => {
  const translator = createTranslator(language);
  expect(checkMap(await loadSampleDocument(translator), translator)).toEqual([]);
});

test('is a valid map file', async () => {
  const document = await loadSampleDocument();
  expect(parseMapFile(serialiseMapFile(document))).toEqual(document);
});

test('has the size of the bundled image', async () => {
  const { imageWidth, imageHeight } = await loadSampleDocument();
  const { size } = parseImageHeader(new Uint8Array(readFileSync('assets/sample-park.png')));
  expect(size).toEqual({ width: imageWidth, height: imageHeight });
});

test('gives each of its 20 controls a different description', async () => {
  const { controls } = await loadSampleDocument();
  const descriptions = controls
    .filter(({ kind }) => kind === 'control')
    .map((control) => describeControl(control, english));
  expect(new Set(descriptions).size).toBe(20);
});
