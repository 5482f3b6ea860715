import { checkCourse, checkMap, FINDING_SEVERITIES } from '@/core/check/check-map';
import { describeFinding } from '@/core/check/describe-finding';
import { findFix } from '@/core/check/finding-fixes';
import { buildVisitTable } from '@/core/check/visit-table';
import { createTranslator } from '@/locales/translator';
import { createIdGenerator, applyControlFields } from '@/test/fixtures/control-details';
import { buildCourse, buildDocument, buildDocumentWithCourse } from '@/test/fixtures/documents';
import { buildDocumentFromPositions } from '@/test/support/map-page';

import { CHECK_CASES } from './check-cases';

const translator = createTranslator('en');

function getFindings(document, kind) {
  return checkMap(document, translator).filter((finding) => finding.kind === kind);
}

test('every kind of finding has a case', () => {
  expect(new Set(CHECK_CASES.map(({ kind }) => kind))).toEqual(
    new Set(Object.keys(FINDING_SEVERITIES)),
  );
});

test.each(CHECK_CASES)('$kind is reported as $message', ({ kind, document, message }) => {
  const messages = getFindings(document, kind).map((finding) =>
    describeFinding(document, finding, translator),
  );
  expect(messages).toEqual([message]);
});

test.each(CHECK_CASES)('$kind is not reported for a near miss', ({ kind, nearMisses }) => {
  expect(nearMisses.flatMap((document) => getFindings(document, kind))).toEqual([]);
});

test.each(CHECK_CASES.filter(({ fixLabel }) => fixLabel))(
  '$kind is cleared by $fixLabel',
  ({ kind, document, fixLabel }) => {
    const fix = findFix(document, getFindings(document, kind)[0], createIdGenerator(), translator);
    expect(fix.label).toBe(fixLabel);
    expect(getFindings(fix.edit(document), kind)).toEqual([]);
  },
);

test('an automatic title with no free position is reported on a course of four controls', () => {
  const document = buildDocumentFromPositions(
    [100, 400, 650, 950].map((y) => [740, y]),
    { layout: { titlePt: 72 } },
    { imageWidth: 1485, imageHeight: 1050, titleText: 'Regional Schools Championship' },
  );
  expect(getFindings(document, 'underTitle')[0].courseIds).toContain('Blue');
});

test.each([
  ['an empty map', buildDocument()],
  ['a correct course', buildDocumentWithCourse()],
])('%s has no findings', (_name, document) => {
  expect(checkMap(document, translator)).toEqual([]);
});

test('a problem that several courses share is one finding', () => {
  const courses = [buildCourse('Blue', ['A']), buildCourse('Red', ['B'])];
  expect(getFindings(buildDocumentWithCourse({}, { courses }), 'noStart')).toMatchObject([
    { courseIds: ['Blue', 'Red'] },
  ]);
});

test('a course is shown only its own findings and those of its controls', () => {
  const courses = [buildCourse('Blue', ['A'], { startId: 'S' }), buildCourse('Red', ['B'])];
  const document = applyControlFields(buildDocumentWithCourse({}, { courses }), {
    B: { text: 'Gate' },
  });
  expect(checkCourse(document, 'Blue', translator)).toMatchObject([
    { kind: 'missingDescription', controlIds: ['A'] },
  ]);
});

test('the visit table counts repeats in a line course but not in a score course', () => {
  const courses = [
    buildCourse('Blue', ['A', 'B', 'A']),
    buildCourse('Score', ['A', 'B', 'A'], { mode: 'score' }),
  ];
  const rows = buildVisitTable(buildDocumentWithCourse({}, { courses }));
  expect(
    rows.map((row) => [row.control.code, [...row.visitCounts.values()], row.totalVisitCount]),
  ).toEqual([
    [31, [2, 1], 3],
    [32, [1, 1], 2],
    [33, [], 0],
  ]);
});
