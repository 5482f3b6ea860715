import { getConsecutivePairs } from '@/core/collections';
import { getCourseTotals } from '@/core/course/course-totals';
import { resolveCourse } from '@/core/course/resolve-course';
import { mergeDrawnLegs, splitTrailIntoLegs } from '@/core/exercise/drawn-route';
import { interpolatePoint } from '@/core/geometry/point';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';

const TOLERANCE = 60;
const S = [100, 200];
const A = [400, 200];
const B = [400, 600];
const C = [100, 600];

/** Samples each segment between `corners` ten times, as a finger would. */
function splitTrail(corners, courseFields = {}) {
  const points = corners.map(([x, y]) => ({ x, y }));
  const samples = getConsecutivePairs(points).flatMap(([from, to]) =>
    Array.from({ length: 10 }, (_, index) => interpolatePoint(from, to, (index + 1) / 10)),
  );
  const { route } = resolveCourse(buildDocumentWithCourse(courseFields), 'Blue');
  return splitTrailIntoLegs([points[0], ...samples], route, TOLERANCE);
}

const listLegNames = (legs) => legs.map(({ fromId, toId }) => fromId + toId);

test('a trail along one leg is reduced to its corners', () => {
  expect(splitTrail([A, [700, 600], B])).toEqual([
    { fromId: 'A', toId: 'B', points: [{ x: 700, y: 600 }] },
  ]);
});

test('a trail is split where it passes each control', () => {
  expect(splitTrail([S, [250, 50], A, [700, 400], B]).map((leg) => leg.points)).toEqual([
    [{ x: 250, y: 50 }],
    [{ x: 700, y: 400 }],
  ]);
});

test('a trail may miss the controls by less than the tolerance', () => {
  expect(
    listLegNames(
      splitTrail([
        [130, 170],
        [440, 160],
        [430, 640],
      ]),
    ),
  ).toEqual(['SA', 'AB']);
});

test('a trail drawn backwards gives the same legs', () => {
  const corners = [A, [700, 300], [700, 500], B];
  expect(splitTrail([...corners].reverse())).toEqual(splitTrail(corners));
});

test('a trail around a course that finishes at its start covers every leg', () => {
  expect(listLegNames(splitTrail([S, A, B, C, S], { finishId: 'S' }))).toEqual([
    'SA',
    'AB',
    'BC',
    'CS',
  ]);
});

test('a trail from a hub is assigned to the loop that it follows', () => {
  const legs = splitTrail([A, C, [150, 300], A], { controlIds: ['A', 'B', 'A', 'C', 'A'] });
  expect(listLegNames(legs)).toEqual(['AC', 'CA']);
});

test.each([
  ['ends away from any control', [A, [800, 400]]],
  ['skips a control', [S, B]],
  ['is a single point', [A]],
])('a trail that %s gives no legs', (_name, corners) => {
  expect(splitTrail(corners)).toEqual([]);
});

test('redrawing a leg replaces only that leg', () => {
  const [first, second] = splitTrail([S, [250, 50], A, [700, 400], B]);
  const redrawn = splitTrail([A, [200, 400], B]);
  expect(mergeDrawnLegs([first, second], redrawn)).toEqual([first, ...redrawn]);
});

test('the course is measured along the drawn route', () => {
  const document = buildDocumentWithCourse({
    exercise: { kind: 'line', drawnLegs: splitTrail([A, [700, 600], B]) },
  });
  expect(getCourseTotals(document, resolveCourse(document, 'Blue')).lengthMetres).toBe(1600);
});
