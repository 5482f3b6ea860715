import { getDistance } from '@/core/geometry/point';
import { getPaperSizeMm } from '@/core/page/paper';
import { fillSheetWithCopies, imposeScenes, repeatScenes } from '@/core/scene/imposition';
import { createShapeScene } from '@/core/scene/place-scene';
import { listPrintedLabels, listPrintedTexts } from '@/test/support/printed-pages';

const SHEET_SIZE = getPaperSizeMm('A4P');

/** Labels "a" and "b", 20 mm apart. */
function createPiece(size) {
  const label = { kind: 'text', y: 10, fontSize: 4, fill: '#000000' };
  return createShapeScene(size, [
    { ...label, text: 'a', x: 10 },
    { ...label, text: 'b', x: 30 },
  ]);
}

const hasCutLines = (sheet) => sheet.layers.some(({ key }) => key === 'cut-lines');

test.each(['A5P', 'A5L'])('three %s pieces take two A4 sheets', (paper) => {
  const pieces = repeatScenes([createPiece(getPaperSizeMm(paper))], 3);
  expect(imposeScenes(SHEET_SIZE, pieces)).toHaveLength(2);
});

test('a rotated piece keeps its scale', () => {
  const [sheet] = imposeScenes(SHEET_SIZE, [createPiece(getPaperSizeMm('A4L'))]);
  const [first, second] = listPrintedLabels(sheet);
  expect(second.x).toBeCloseTo(first.x);
  expect(getDistance(first, second)).toBeCloseTo(20, 6);
});

test.each([
  ['A5L', true],
  ['A4P', false],
  ['A4L', false],
])('cut lines for %s on A4: %s', (paper, expected) => {
  const [sheet] = imposeScenes(SHEET_SIZE, [createPiece(getPaperSizeMm(paper))]);
  expect(hasCutLines(sheet)).toBe(expected);
});

test('fillSheetWithCopies fills exactly one sheet', () => {
  const sheets = fillSheetWithCopies(SHEET_SIZE, [createPiece({ width: 60, height: 90 })]);
  expect(sheets).toHaveLength(1);
  expect(listPrintedTexts(sheets).filter((text) => text === 'a')).toHaveLength(9);
});
