import { updateControl } from '@/core/edits/control-edits';
import { buildIofXml, getIofExportWarnings } from '@/core/formats/iof-export';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import {
  BUTTERFLY_DOCUMENT,
  IOF_EXPORT_CASES,
  SCORE_DOCUMENT,
} from '@/test/fixtures/iof-export-cases';
import { importDocument, summariseCourses, translator } from '@/test/support/course-import';

test.each(IOF_EXPORT_CASES)(
  '%s imports back with the same codes, order and length',
  (_case, document) => {
    expect(summariseCourses(importDocument(buildIofXml(document)))).toEqual(
      summariseCourses(document),
    );
  },
);

test('positions are map millimetres from the bottom-left corner', () => {
  expect(buildIofXml(buildDocumentWithCourse())).toMatch(
    /<Id>31<\/Id>\s*<MapPosition x="80" y="120"/,
  );
});

test('each leg states its length', () => {
  const legLengths = buildIofXml(buildDocumentWithCourse()).match(/(?<=<LegLength>)\d+/g);
  expect(legLengths).toEqual(['300', '400', '300', '200']);
});

test.each([
  [false, true],
  [true, false],
])('with autoNumbers %s, a number offset is written: %s', (autoNumbers, expected) => {
  const document = buildDocumentWithCourse({
    layout: { autoNumbers },
    manualNumberPos: { A: { dx: 4, dy: 5 } },
  });
  expect(buildIofXml(document).includes('<MapTextPosition')).toBe(expected);
});

test('score points are written', () => {
  expect(buildIofXml(SCORE_DOCUMENT)).toMatch(/<Control>32<\/Control>\s*<Score>20</);
});

test('butterfly orders share one family', () => {
  expect(buildIofXml(BUTTERFLY_DOCUMENT).match(/<CourseFamily>Loops</g)).toHaveLength(2);
});

test('a course that ends at its start still ends with a Finish', () => {
  expect(buildIofXml(buildDocumentWithCourse({ finishId: 'S' }))).toMatch(
    /<CourseControl type="Finish">\s*<Control>FIN2<\/Control>\s*<LegLength>400</,
  );
});

test.each([
  [511, []],
  [512, [expect.stringMatching(/SPORTident.*512/)]],
])('code %i gives the expected SPORTident warnings', (code, expected) => {
  const document = updateControl(buildDocumentWithCourse(), 'A', { code });
  expect(getIofExportWarnings(document, translator)).toEqual(expected);
});

test('a course that the schema cannot hold is left out with a warning', () => {
  const document = buildDocumentWithCourse({ controlIds: [], finishId: null });
  expect(buildIofXml(document)).not.toContain('<Course>');
  expect(getIofExportWarnings(document, translator)).toEqual([expect.stringContaining('Blue')]);
});
