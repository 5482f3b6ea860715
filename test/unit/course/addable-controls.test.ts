import { canAppendVisit, listAddableControls } from '@/core/course/addable-controls';
import { buildCourse, buildDocumentWithCourse } from '@/test/fixtures/documents';

test.each([
  ['line', ['A', 'B', 'C', 'S']],
  ['score', ['A', 'B', 'C']],
])('a %s course can add %j', (mode, expectedIds) => {
  const document = buildDocumentWithCourse({ mode });

  const controls = listAddableControls(document, document.courses[0]);

  expect(controls.map(({ id }) => id).sort()).toEqual(expectedIds);
});

test.each([
  ['line', 'A', true],
  ['line', 'B', false],
  ['score', 'A', false],
  ['score', 'C', true],
])('canAppendVisit for the %s course A, B and control %s is %s', (mode, controlId, expected) => {
  expect(canAppendVisit(buildCourse('Blue', ['A', 'B'], { mode }), controlId)).toBe(expected);
});
