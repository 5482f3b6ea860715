import { openMapArchive } from '@/core/archive/map-archive';
import { detectFileKind } from '@/core/file-kind';
import { buildDocument, MAP_ID } from '@/test/fixtures/documents';
import { buildPngHeader } from '@/test/fixtures/image-headers';
import { createPng, createZip, describeInEnglish, launchLibrary } from '@/test/support/library';

const PARK = buildDocument({ imageUri: 'image-1.png' });

/** Offsets within a central directory header. */
const FLAGS_OFFSET = 8;
const UNPACKED_SIZE_OFFSET = 24;

function createArchive({ document = PARK, image = createPng(), level = 0 } = {}) {
  return Buffer.from(createZip({ 'map.json': document, 'image-1.png': image }, { level }));
}

function patchDirectoryHeader(archive, entryName, fieldOffset, value) {
  archive.writeUInt32LE(value, archive.lastIndexOf(entryName) - 46 + fieldOffset);
  return archive;
}

function corruptImageByte(archive) {
  archive[archive.indexOf('IDAT') + 8] ^= 1;
  return archive;
}

function patchEntryCount(archive, entryCount) {
  archive.writeUInt16LE(entryCount, archive.length - 12);
  return archive;
}

const patchSize = (entryName, byteCount, archive = createArchive()) =>
  patchDirectoryHeader(archive, entryName, UNPACKED_SIZE_OFFSET, byteCount);

test.each([
  ['a truncated archive', createArchive().subarray(0, 300), /cut short/],
  ['a changed byte', corruptImageByte(createArchive()), /fail their checks/],
  ['a foreign zip', createZip({ 'word/document.xml': '<w/>' }), /no Pinpunch map/],
  ['an empty zip', createZip({}), /no Pinpunch map/],
  ['a zip of foreign JSON', createZip({ 'package.json': { name: 'x' } }), /not a Pinpunch map/],
  ['a newer map', createArchive({ document: { ...PARK, schemaVersion: 99 } }), /newer version/],
  [
    'a wrongly typed map',
    createArchive({ document: { ...PARK, controls: 3 } }),
    /“controls” cannot be 3/,
  ],
  [
    'markup as the image',
    createArchive({ image: '<svg width="1" height="1"/>' }),
    /not a JPEG or PNG/,
  ],
  [
    'an image of 900 megapixels',
    createArchive({ image: buildPngHeader({ width: 30_000, height: 30_000 }) }),
    /25 megapixels/,
  ],
  [
    'an encrypted entry',
    patchDirectoryHeader(createArchive(), 'map.json', FLAGS_OFFSET, 1),
    /password/,
  ],
  ['a map file over the limit', patchSize('map.json', 21e6), /20 MB/],
  ['an image over the limit', patchSize('image-1.png', 101e6), /100 MB/],
  ['an unpacked size over the limit', patchSize('image-1.png', 3e9), /2 GB/],
  ['too many entries', patchEntryCount(createArchive(), 10_001), /too many files/],
  [
    'an entry that inflates beyond its declared size',
    patchSize('image-1.png', 100, createArchive({ image: new Uint8Array(5e6), level: 1 })),
    /fail their checks/,
  ],
])(
  '%s is refused with its cause, and nothing is stored',
  async (_name, archive, expectedMessage) => {
    const app = await launchLibrary();
    const { errors } = await app.importContent(archive);
    expect(errors.map(describeInEnglish)).toEqual([expect.stringMatching(expectedMessage)]);
    expect([...app.services.files.contents.keys()]).toEqual([
      expect.stringMatching(/^cache\/picked\//),
    ]);
  },
);

test('an archive over the size limit is refused without reading it', async () => {
  const source = { byteCount: 2.1e9, readRange: jest.fn() };
  await expect(openMapArchive(source)).rejects.toThrow(/tooLarge/);
  expect(source.readRange).not.toHaveBeenCalled();
});

test('names in an archive never choose where a file is written', async () => {
  const app = await launchLibrary();
  await app.importContent(
    createZip({
      '../../documents/map.json': { ...PARK, imageUri: 'chosen name.html' },
      '../../documents/chosen name.html': createPng(),
      '/documents/settings': 'overwritten',
    }),
  );
  expect([...app.services.files.contents.keys()].sort()).toEqual([
    expect.stringMatching(/^cache\/picked\//),
    'cache/summaries.json',
    expect.stringMatching(new RegExp(`^documents/maps/${MAP_ID}/image-[\\d-]+\\.png$`)),
    `documents/maps/${MAP_ID}/map.json`,
  ]);
});

test.each([
  ['archive', createArchive()],
  ['json', Buffer.from('\ufeff\r\n {"schemaVersion": 1}')],
  ['image', createPng()],
  ['image', Buffer.from('\0\0\0\x18ftypheic')],
  [null, Buffer.from('<?xml version="1.0"?>')],
  [null, Buffer.from('BMX track notes')],
  [null, new Uint8Array()],
])('content is recognised as %s', (expectedKind, bytes) => {
  expect(detectFileKind(bytes)).toBe(expectedKind);
});

test('JSON behind a comment goes to the map reader', () => {
  expect(detectFileKind(Buffer.from('// Park\n{\n  "name": "Park"}'))).toBe('json');
});
