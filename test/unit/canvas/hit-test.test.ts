import { convertToImagePoint } from '@/core/canvas/canvas-model';
import { findItemAt } from '@/core/canvas/hit-test';
import { getRectCentre } from '@/core/geometry/rect';
import { buildControl, buildDocument, buildDocumentWithCourse } from '@/test/fixtures/documents';
import { buildEditorContext, buildTouch } from '@/test/fixtures/editor';
import { buildMaskOverlay } from '@/test/fixtures/overlays';

function findItem(document, touch, activeCourseId = null) {
  return findItemAt(buildEditorContext(document, { activeCourseId }).model, touch);
}

test('a control has a 44-point target when zoomed out', () => {
  const document = buildDocument({ controls: [buildControl('A', 500, 400)] });
  expect(findItem(document, buildTouch(500 - 21 * 4, 400, 0.25))).toEqual({
    kind: 'control',
    controlId: 'A',
  });
  expect(findItem(document, buildTouch(500 - 23 * 4, 400, 0.25))).toBeNull();
});

test('the whole circle is a target when zoomed in', () => {
  const document = buildDocument({ controls: [buildControl('A', 500, 400)] });
  expect(findItem(document, buildTouch(486, 400, 10))).toEqual({ kind: 'control', controlId: 'A' });
});

test('the nearer of two overlapping controls is hit', () => {
  const controls = [buildControl('A', 500, 400), buildControl('B', 510, 400)];
  expect(findItem(buildDocument({ controls }), buildTouch(503, 400)).controlId).toBe('A');
});

test('an out-of-use control is hit on the master map', () => {
  const controls = [buildControl('A', 500, 400, { postState: 'outOfUse' })];
  expect(findItem(buildDocument({ controls }), buildTouch(500, 400)).controlId).toBe('A');
});

test('a control outside the course is not hit in that course', () => {
  const document = buildDocumentWithCourse({ controlIds: ['A', 'C'] });
  expect(findItem(document, buildTouch(400, 600), 'Blue')).toBeNull();
});

test('a leg is hit near its line', () => {
  expect(findItem(buildDocumentWithCourse(), buildTouch(406, 400), 'Blue')).toEqual({
    kind: 'leg',
    legIndex: 1,
  });
});

test('a number is hit although it lies within the target of its control', () => {
  const { model } = buildEditorContext(buildDocumentWithCourse(), { activeCourseId: 'Blue' });
  const { controlId, bounds } = model.page.regions.numbers[0];
  const point = convertToImagePoint(model, getRectCentre(bounds));
  expect(findItemAt(model, { point, scale: 0.25 })).toEqual({ kind: 'number', controlId });
});

test('a control is hit through a mask', () => {
  const overlays = [
    buildMaskOverlay('mask', 'rectangle', [
      [300, 100],
      [500, 300],
    ]),
  ];
  expect(findItem(buildDocumentWithCourse({}, { overlays }), buildTouch(400, 200)).controlId).toBe(
    'A',
  );
});

test('the smaller of two nested masks is hit', () => {
  const overlays = [
    buildMaskOverlay('small', 'ellipse', [
      [450, 350],
      [550, 450],
    ]),
    buildMaskOverlay('large', 'rectangle', [
      [200, 200],
      [800, 600],
    ]),
  ];
  expect(findItem(buildDocument({ overlays }), buildTouch(500, 400)).overlayId).toBe('small');
});
