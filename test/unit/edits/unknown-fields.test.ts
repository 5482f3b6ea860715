import { serialiseMapFile } from '@/core/document/map-file';
import { clearLayoutOverrides, updateLayout, updatePageSetup } from '@/core/edits/layout-edits';
import { setOverlayPoints, updatePuzzle } from '@/core/edits/overlay-edits';
import { listUnknownFields, parseMapFile } from '@/test/fixtures/map-files';
import { addUnknownFields, readFixture } from '@/test/support/library';

const POINT = { x: 7, y: 8 };
const FILE = { ...JSON.parse(readFixture('version-1.json')), frameCentre: { x: 1, y: 2 } };
const DOCUMENT = parseMapFile(JSON.stringify(addUnknownFields(FILE)));
const [COURSE] = DOCUMENT.courses;
const [, MASK, , PUZZLE] = DOCUMENT.overlays;

test.each([
  ['the title', () => updateLayout(DOCUMENT, null, { titlePos: POINT })],
  ['a panel', () => updateLayout(DOCUMENT, COURSE.id, { descPanelPos: POINT })],
  ['the print frame', () => updatePageSetup(DOCUMENT, null, { frameCentre: POINT })],
  ['the corners of a mask', () => setOverlayPoints(DOCUMENT, MASK.id, [POINT, { x: 90, y: 90 }])],
  ['a puzzle piece', () => updatePuzzle(DOCUMENT, PUZZLE.id, { dest: POINT })],
])('moving %s keeps every unknown field', (_name, applyEdit) => {
  const expected = listUnknownFields(serialiseMapFile(DOCUMENT));
  expect(listUnknownFields(serialiseMapFile(applyEdit()))).toEqual(expected);
});

test('resetting the layout of a course keeps only its unknown fields', () => {
  const [course] = clearLayoutOverrides(DOCUMENT, COURSE.id).courses;
  expect(course.layout).toEqual({ unknownField: 'map.courses.0.layout' });
});
