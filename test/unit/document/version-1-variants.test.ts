import { resolveCourse } from '@/core/course/resolve-course';
import { readMapFile } from '@/core/document/map-file';
import { parseMapFile } from '@/test/fixtures/map-files';
import { readFixture } from '@/test/support/library';

const FIXTURE_TEXT = readFixture('version-1.json').toString();

const OPTIONAL_FIELDS = [
  ...['metresPerPixel', 'scaleDenominator', 'titleText', 'titlePos', 'mapId'],
  ...['punches', 'courses', 'overlays'],
  ...['code', 'description', 'c', 'colour', 'punchId'],
  ...['startId', 'finishId', 'layout', 'circleMm', 'descPanelPos', 'manualNumberPos'],
  ...['courseId', 'maskInvert', 'fontPt', 'rotation', 'mirrorH', 'mirrorV', 'zoom'],
];

/** Sets `field` wherever the fixture has it. An undefined `value` removes it. */
function parseWithField(field, value) {
  const replaceField = (key, original) => (key === field ? value : original);
  return parseMapFile(JSON.stringify(JSON.parse(FIXTURE_TEXT), replaceField));
}

describe.each([null, undefined])('with the value %s', (value) => {
  test.each(OPTIONAL_FIELDS)('for %s, the file opens', (field) => {
    expect(parseWithField(field, value).controls).toHaveLength(5);
  });

  test.each(['controls', 'controlIds', 'x', 'imageWidth'])('for %s, it is refused', (field) => {
    expect(() => parseWithField(field, value)).toThrow(/(missing|invalid)Field/);
  });
});

test.each(['#c0f', '#c0f8', '#cc00ff', '#cc00ff80', 'cc00ff'])(
  '%s is read as a colour',
  (colour) => {
    expect(parseWithField('colour', colour).controls[0].colour).toBe('#cc00ff');
  },
);

test.each(['./park.png', '../park.png', 'file:///var/mobile/Documents/park.png'])(
  'the image %s is looked for beside the file',
  (imageUri) => {
    expect(parseWithField('imageUri', imageUri).imageUri).toBe('park.png');
  },
);

test('ids with punctuation and accents keep their references', () => {
  const text = FIXTURE_TEXT.replaceAll('5b1f0c1e-7a52-4c0e-9d11-', '../départ: ');
  const { document, hadDanglingReferences } = readMapFile(text);
  expect(hadDanglingReferences).toBe(false);
  expect(resolveCourse(document, document.courses[0].id).legs).toHaveLength(4);
});

test('an unknown field with the name of a version 2 field is kept under another name', () => {
  const text = JSON.stringify({ ...JSON.parse(FIXTURE_TEXT), locked: 'by Sam' });
  expect(parseMapFile(text)).toMatchObject({ locked: false, lockedVersion1: 'by Sam' });
});
