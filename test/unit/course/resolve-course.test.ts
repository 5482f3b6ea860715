import { resolveCourse } from '@/core/course/resolve-course';
import { updateControl } from '@/core/edits/control-edits';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';

function resolveTestCourse(courseFields) {
  return resolveCourse(buildDocumentWithCourse(courseFields), 'Blue');
}

function formatVisits({ visits }) {
  return visits.map((visit) => `${visit.number}:${visit.code}`);
}

test('each visit to a repeated control has its own number', () => {
  expect(formatVisits(resolveTestCourse({ controlIds: [...'ABAC'] }))).toEqual([
    '1:31',
    '2:32',
    '3:31',
    '4:33',
  ]);
});

test('a return to the start has no number', () => {
  expect(formatVisits(resolveTestCourse({ controlIds: [...'ASB'] }))).toEqual(['1:31', '2:32']);
});

test('score mode has no legs', () => {
  expect(resolveTestCourse({ mode: 'score' }).legs).toEqual([]);
});

test.each(['score', 'star'])('%s mode ignores repeats', (mode) => {
  const { visits } = resolveTestCourse({ mode, controlIds: [...'ABAC'] });
  expect(visits.map((visit) => visit.code)).toEqual(['31', '32', '33']);
});

test('every star leg begins at the start', () => {
  const { legs } = resolveTestCourse({ mode: 'star' });
  expect(legs.map((leg) => leg.from.id + leg.to.id)).toEqual(['SA', 'SB', 'SC']);
});

test('a score course with hidden codes shows neutral letters', () => {
  const { visits } = resolveTestCourse({ mode: 'score', hideCodes: true });
  expect(visits.map((visit) => visit.participantCode)).toEqual(['A', 'B', 'C']);
});

test('a label replaces the code', () => {
  const document = updateControl(buildDocumentWithCourse(), 'A', { label: '7' });
  expect(resolveCourse(document, 'Blue').visits[0].code).toBe('7');
});

test("a course's layout overrides only the values that it sets", () => {
  expect(resolveTestCourse({ layout: { circleMm: 5 } }).layout).toMatchObject({
    circleMm: 5,
    numberPt: 16,
  });
});

test('the all-controls map lists controls by code', () => {
  const document = updateControl(buildDocumentWithCourse(), 'A', { code: 99 });
  expect(resolveCourse(document, null).visits.map((visit) => visit.code)).toEqual([
    '32',
    '33',
    '99',
  ]);
});
