import { createInitialMatches, evaluateMatches } from '@/core/alignment/point-matching';

const SIZE = { width: 1000, height: 1000 };
const UNMATCHED = { source: null, target: null };
// The target is the source at twice the size.
const FIRST = { source: { x: 0, y: 0 }, target: { x: 0, y: 0 } };
const SECOND = { source: { x: 400, y: 0 }, target: { x: 800, y: 0 } };

test('one match gives no transform', () => {
  expect(evaluateMatches([FIRST, UNMATCHED, UNMATCHED], SIZE, SIZE).transform).toBeNull();
});

test.each(['source', 'target'])('coincident %s points give no transform', (side) => {
  const matches = [FIRST, { ...SECOND, [side]: { x: 1, y: 1 } }, UNMATCHED];
  expect(evaluateMatches(matches, SIZE, SIZE)).toMatchObject({
    transform: null,
    spacing: 'coincident',
  });
});

test.each([
  [4, true],
  [40, false],
])('a third point that is %d px off has isAccurate %s', (errorPixels, isAccurate) => {
  const third = { source: { x: 0, y: 300 }, target: { x: errorPixels, y: 600 } };
  expect(evaluateMatches([FIRST, SECOND, third], SIZE, SIZE).check).toEqual({
    errorPixels,
    errorSourceUnits: errorPixels / 2,
    isAccurate,
  });
});

test('the proposed known points are far apart', () => {
  const knownPoints = [
    { name: 'centre', x: 50, y: 0 },
    { name: 'west', x: 0, y: 0 },
    { name: 'east', x: 120, y: 0 },
    { name: 'south', x: 60, y: 40 },
  ];
  const names = createInitialMatches(knownPoints).map(({ source }) => source.name);
  expect(names).toEqual(['east', 'west', 'south']);
});
