import fc from 'fast-check';

import { serialiseMapFile } from '@/core/document/map-file';
import { UserFacingError } from '@/core/errors';
import { buildMapPage } from '@/core/page/map-page';
import { buildPrintHtml } from '@/core/scene/print-html';
import { createTranslator } from '@/locales/translator';
import { getImagePath } from '@/services/library/paths';
import { buildDocument } from '@/test/fixtures/documents';
import { parseMapFile } from '@/test/fixtures/map-files';
import { createPng, createZip, launchLibrary, readFixture } from '@/test/support/library';

// The yields only let the screen render, and each would cost a timer tick here.
jest.mock('@/services/sliced-work', () => ({ yieldToEventLoop: async () => {} }));

const SEED = 7;
const MARKUP = '"><script>alert(1)</script>';
const EDGE_CASE_VALUES = [
  undefined,
  null,
  true,
  0,
  -1,
  0.5,
  1e-9,
  1e9,
  -1e9,
  1e300,
  '',
  '../x',
  '__proto__',
  MARKUP,
  [],
  [[]],
  {},
];
const translator = createTranslator('en');

const byteMutationsArbitrary = fc.array(
  fc.record({
    position: fc.noBias(fc.nat()),
    kind: fc.constantFrom('overwrite', 'overwrite', 'overwrite', 'insert', 'delete', 'truncate'),
    byte: fc.nat(255),
  }),
  { minLength: 1, maxLength: 3 },
);

function mutateBytes(original, mutations) {
  const bytes = [...original];
  for (const { position, kind, byte } of mutations) {
    const index = position % Math.max(1, bytes.length);
    if (kind === 'overwrite') bytes[index] = byte;
    if (kind === 'insert') bytes.splice(index, 0, byte);
    if (kind === 'delete') bytes.splice(index, 1);
    if (kind === 'truncate') bytes.length = index;
  }
  return Buffer.from(bytes);
}

/** Every `[container, key]` pair in a JSON value. */
function listProperties(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [[value, key], ...listProperties(value[key])]);
}

/** Null when the file is refused with a message for the user. */
function tryParseMapFile(text) {
  try {
    return parseMapFile(text);
  } catch (error) {
    if (error instanceof UserFacingError) return null;
    throw error;
  }
}

describe.each(['version-1.json', 'version-2.json'])('%s', (fileName) => {
  const fixture = readFixture(fileName);

  test('with mutated bytes is refused with a message, or can be saved again', () => {
    const property = fc.property(byteMutationsArbitrary, (mutations) => {
      const document = tryParseMapFile(mutateBytes(fixture, mutations).toString());
      if (!document) return;
      const savedText = serialiseMapFile(document);
      expect(serialiseMapFile(parseMapFile(savedText))).toBe(savedText);
    });
    fc.assert(property, { seed: SEED, numRuns: 500 });
  });

  test('with an edge-case value is refused with a message, or prints without markup or NaN', () => {
    const property = fc.property(
      fc.noBias(fc.nat()),
      fc.constantFrom(...EDGE_CASE_VALUES),
      (position, value) => {
        const file = JSON.parse(fixture);
        const properties = listProperties(file);
        const [container, key] = properties[position % properties.length];
        container[key] = value;
        const document = tryParseMapFile(JSON.stringify(file));
        if (!document) return;
        const scenes = [null, ...document.courses.map(({ id }) => id)].map(
          (courseId) => buildMapPage(document, courseId, { translator, date: null }).scene,
        );
        const htmlWithoutFonts = buildPrintHtml(scenes, null).replace(/base64,[\w+/=]+/g, '');
        expect(htmlWithoutFonts).not.toMatch(/<script|NaN|Infinity/);
      },
    );
    fc.assert(property, { seed: SEED, numRuns: 500 });
  });
});

test.each([
  ['stored', 0],
  ['deflated', 6],
])(
  'a %s archive with mutated bytes gives the exact map or a specific message',
  async (_name, level) => {
    const document = buildDocument({ imageUri: 'image-1.png' });
    const image = createPng();
    const archive = createZip({ 'map.json': document, 'image-1.png': image }, { level });

    const property = fc.asyncProperty(byteMutationsArbitrary, async (mutations) => {
      const app = await launchLibrary();
      const { importedMaps, errors } = await app.importContent(mutateBytes(archive, mutations));
      if (importedMaps.length === 0) {
        expect(errors[0].messageKey).not.toBe('storage.errors.storageFailed');
        return;
      }
      expect(await app.library.readMap(document.id)).toEqual(document);
      const expectedImage = importedMaps[0].isImageMissing ? undefined : image;
      expect(app.services.files.contents.get(getImagePath(document))).toEqual(expectedImage);
    });
    await fc.assert(property, { seed: SEED, numRuns: 500 });
  },
);
