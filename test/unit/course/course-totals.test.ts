import { getCourseTotals, roundMinutes } from '@/core/course/course-totals';
import { resolveCourse } from '@/core/course/resolve-course';
import { buildControl, buildDocumentWithCourse } from '@/test/fixtures/documents';

function getTotals(document) {
  return getCourseTotals(document, resolveCourse(document, 'Blue'));
}

test('a line course includes its start and finish legs', () => {
  expect(getTotals(buildDocumentWithCourse())).toMatchObject({ legCount: 4, lengthMetres: 1200 });
});

test('a course with no finish ends at its last control', () => {
  expect(getTotals(buildDocumentWithCourse({ finishId: null })).lengthMetres).toBe(1000);
});

test('a course can finish at its start', () => {
  expect(getTotals(buildDocumentWithCourse({ finishId: 'S' })).lengthMetres).toBe(1400);
});

test('2 km at intermediate level and medium difficulty takes 21.6 minutes', () => {
  const document = buildDocumentWithCourse(
    { finishId: null, level: 'intermediate', difficulty: 'medium' },
    { metresPerPixel: 2 },
  );
  expect(getTotals(document).minutes).toBeCloseTo(21.6);
});

test('an uncalibrated map has no length or time', () => {
  const document = buildDocumentWithCourse({}, { metresPerPixel: null });
  expect(getTotals(document)).toMatchObject({ lengthMetres: null, minutes: null });
});

test('bends count in the length in either direction', () => {
  const legStyles = [{ fromId: 'B', toId: 'A', bends: [{ x: 700, y: 600 }], marked: false }];
  expect(getTotals(buildDocumentWithCourse({}, { legStyles })).lengthMetres).toBe(1600);
});

test('star spokes of 100, 200 and 300 m are 3 legs and 1200 m', () => {
  const controls = [
    buildControl('S', 400, 400, { kind: 'start' }),
    buildControl('A', 500, 400),
    buildControl('B', 400, 600),
    buildControl('C', 100, 400),
  ];
  const document = buildDocumentWithCourse({ mode: 'star', finishId: null }, { controls });
  expect(getTotals(document)).toMatchObject({ legCount: 3, lengthMetres: 1200 });
});

test('a score course measures a short tour, whatever the list order', () => {
  const document = buildDocumentWithCourse({ mode: 'score', controlIds: ['B', 'A', 'C'] });
  expect(getTotals(document)).toMatchObject({
    legCount: 0,
    lengthMetres: 1200,
    isApproximate: true,
  });
});

test.each([
  [0.2, 1],
  [21.4, 21],
  [21.6, 22],
])('%f minutes are shown as %i', (minutes, expected) => {
  expect(roundMinutes(minutes)).toBe(expected);
});
