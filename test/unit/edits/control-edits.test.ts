import { addControl, deleteControl, moveControl, updateControl } from '@/core/edits/control-edits';
import { buildControl, buildDocument, buildDocumentWithCourse } from '@/test/fixtures/documents';

const POSITION = { x: 10, y: 10 };

test('a new control takes the lowest free code', () => {
  const document = deleteControl(buildDocumentWithCourse(), 'B');
  expect(addControl(document, 'N', 'control', POSITION).controls.at(-1).code).toBe(32);
});

test('a new control has no code once 31 to 999 are taken', () => {
  const controls = Array.from({ length: 969 }, (_, index) =>
    buildControl(`c${index}`, 0, 0, { code: 31 + index }),
  );
  const document = addControl(buildDocument({ controls }), 'N', 'control', POSITION);
  expect(document.controls.at(-1).code).toBeNull();
});

test("the map's first start is assigned to courses that have none", () => {
  const document = deleteControl(buildDocumentWithCourse(), 'S');
  expect(addControl(document, 'N', 'start', POSITION).courses[0].startId).toBe('N');
});

test('a control cannot be moved off the image', () => {
  const document = moveControl(buildDocumentWithCourse(), 'S', { x: -50, y: 900 });
  expect(document.controls[0]).toMatchObject({ x: 0, y: 800 });
});

test('deleting B from A-B-A leaves one A', () => {
  const document = buildDocumentWithCourse({ controlIds: [...'ABA'] });
  expect(deleteControl(document, 'B').courses[0].controlIds).toEqual(['A']);
});

test('an update that changes no value returns the same document', () => {
  const document = buildDocumentWithCourse();
  expect(updateControl(document, 'A', { code: 31 })).toBe(document);
});

test('a new control skips a code that another control has as its label', () => {
  const document = updateControl(buildDocumentWithCourse(), 'A', { label: '34' });
  expect(addControl(document, 'N', 'control', POSITION).controls.at(-1).code).toBe(35);
});
