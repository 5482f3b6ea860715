import { resolveCourse } from '@/core/course/resolve-course';
import { CURRENT_SCHEMA_VERSION } from '@/core/document/defaults';
import { readMapFile, serialiseMapFile } from '@/core/document/map-file';
import { buildControl, buildDocument, buildDocumentWithCourse } from '@/test/fixtures/documents';
import { listUnknownFields, parseMapFile } from '@/test/fixtures/map-files';
import { addUnknownFields, describeInEnglish, readFixture } from '@/test/support/library';

const SCHEMA_VERSIONS = Array.from({ length: CURRENT_SCHEMA_VERSION }, (_, index) => index + 1);

const readVersionFixture = (version) => readFixture(`version-${version}.json`).toString();
const stringifyMap = (fields) => JSON.stringify(buildDocumentWithCourse({}, fields));
const stringifyControl = (fields) => stringifyMap({ controls: [buildControl('A', 1, 1, fields)] });

function getRefusalMessage(text) {
  try {
    parseMapFile(text);
  } catch (error) {
    return describeInEnglish(error);
  }
  throw new Error('parseMapFile accepted the text');
}

describe.each(SCHEMA_VERSIONS)('the frozen fixture of version %i', (version) => {
  const text = readVersionFixture(version);

  test('opens with every entity and reference', () => {
    const file = JSON.parse(text);
    const { document, hadDanglingReferences } = readMapFile(text);
    expect(hadDanglingReferences).toBe(false);
    expect(document).toMatchObject({
      name: file.name,
      punches: file.punches,
      courses: file.courses,
    });
    expect(document.controls).toHaveLength(file.controls.length);
    expect(document.overlays).toHaveLength(file.overlays.length);
  });

  test('is unchanged by saving and loading', () => {
    const document = parseMapFile(text);
    expect(parseMapFile(serialiseMapFile(document))).toEqual(document);
  });

  test('keeps unknown fields at every depth', () => {
    const extendedText = JSON.stringify(addUnknownFields(JSON.parse(text)));
    const savedText = serialiseMapFile(parseMapFile(extendedText));
    expect(listUnknownFields(savedText)).toEqual(listUnknownFields(extendedText));
  });
});

describe('migration from version 1', () => {
  const document = parseMapFile(readVersionFixture(1));

  test('keeps the codes and leg lengths of a course', () => {
    const { visits, legs } = resolveCourse(document, document.courses[0].id);
    expect(visits.map(({ code }) => code)).toEqual(['31', '45', '999']);
    expect(legs.map(({ lengthMetres }) => lengthMetres)).toEqual([300, 400, 300, 200]);
  });

  test('reads overlays whose other fields are null, absent or placeholders', () => {
    expect(document.overlays).toMatchObject([
      { kind: 'text', fontPt: 12, geometry: { points: [{ x: 600, y: 100 }] } },
      { kind: 'mask', maskInvert: true, geometry: { shape: 'rectangle' } },
      { kind: 'mask', maskInvert: false, geometry: { shape: 'polygon' } },
      { kind: 'puzzle', puzzle: { rotation: 90, mirrorH: true, zoom: 1.5, hideSource: false } },
    ]);
  });

  test('reads a rectangle given by its four corners', () => {
    const file = JSON.parse(readVersionFixture(1));
    const [topLeft, bottomRight] = file.overlays[1].geometry.points;
    file.overlays[1].geometry.points = [
      topLeft,
      { x: 450, y: 150 },
      bottomRight,
      { x: 50, y: 650 },
    ];
    const { geometry } = parseMapFile(JSON.stringify(file)).overlays[1];
    expect(geometry.points).toEqual([topLeft, bottomRight]);
  });
});

test('a byte-order mark and Windows line endings change nothing', () => {
  const text = readVersionFixture(1);
  expect(parseMapFile(`\ufeff${text.replaceAll('\n', '\r\n')}`)).toEqual(parseMapFile(text));
});

test('references to missing entities are removed and reported', () => {
  const course = { controlIds: ['A', 'gone', 'A', 'B'], startId: 'gone', setId: 'gone' };
  const content = readMapFile(JSON.stringify(buildDocumentWithCourse(course)));
  expect(content).toMatchObject({
    hadDanglingReferences: true,
    document: { courses: [{ controlIds: ['A', 'B'], startId: null, setId: null }] },
  });
});

test.each([
  ['an empty file', '', /is empty/],
  ['a truncated file', stringifyMap({}).slice(0, 400), /cut short/],
  ['a leading comment', `// Park\n${stringifyMap({})}`, /other text before/],
  ['a Markdown fence', '```json\n' + stringifyMap({}) + '\n```', /other text before/],
  ['XML', '<?xml version="1.0"?><gpx/>', /not a Pinpunch map/],
  ['foreign JSON', '{"type":"FeatureCollection"}', /not a Pinpunch map/],
  ['foreign JSON with a schemaVersion', '{"schemaVersion":39,"panels":[]}', /not a Pinpunch map/],
  ['a newer version', stringifyMap({ schemaVersion: 99 }), /newer version.*99/],
  [
    'a version given as text',
    stringifyMap({ schemaVersion: '2' }),
    /“schemaVersion” cannot be "2"/,
  ],
  ['a missing field', stringifyMap({ paper: undefined }), /“paper” is missing/],
  ['a number given as text', stringifyControl({ x: '12' }), /“controls.0.x” cannot be "12"/],
  ['an infinite number', stringifyControl({}).replace('"x":1', '"x":1e999'), /cannot be Infinity/],
  ['a code out of range', stringifyControl({ code: 12 }), /“controls.0.code” cannot be 12/],
  ['a negative calibration', stringifyMap({ metresPerPixel: -1 }), /“metresPerPixel”/],
  ['a scale below 1', stringifyMap({ scaleDenominator: 0.0002 }), /“scaleDenominator”/],
  ['markup in a colour', stringifyControl({ colour: '#000"/><script>' }), /“controls.0.colour”/],
  ['a path as the image name', stringifyMap({ imageUri: '../other/image.jpg' }), /“imageUri”/],
  ['the map file as the image name', stringifyMap({ imageUri: 'map.json' }), /“imageUri”/],
  ['a path as the id', stringifyMap({ id: '../..' }), /“id”/],
  ['an id that objects inherit', stringifyControl({ id: 'constructor' }), /“controls.0.id”/],
  [
    'duplicate ids',
    stringifyMap({ controls: [buildControl('A', 1, 1), buildControl('A', 2, 2)] }),
    /same id, “A”/,
  ],
  [
    'deep nesting',
    stringifyMap({ extra: 'X' }).replace('"X"', '['.repeat(1e4) + ']'.repeat(1e4)),
    /64 levels/,
  ],
  ['an oversized file', stringifyMap({ extra: 'x'.repeat(20e6) }), /20 MB/],
])('the message for %s names the cause', (_name, text, expectedMessage) => {
  expect(getRefusalMessage(text)).toMatch(expectedMessage);
});

test('an entity that becomes invalid after a successful save is refused', () => {
  const document = buildDocument({ controls: [buildControl('A', 1, 1)] });
  serialiseMapFile(document);
  const controls = [{ ...document.controls[0], x: NaN }];
  expect(() => serialiseMapFile({ ...document, controls })).toThrow(/unsavable/);
});
