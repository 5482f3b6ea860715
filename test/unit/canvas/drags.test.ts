import { convertToImagePoint } from '@/core/canvas/canvas-model';
import { findEditorDrag, resolvePanStart } from '@/core/canvas/drags';
import { resolveNudge } from '@/core/canvas/outcome';
import { findControl, findLegStyle } from '@/core/document/queries';
import { getRectCentre } from '@/core/geometry/rect';
import { buildDocument, buildDocumentWithCourse } from '@/test/fixtures/documents';
import { buildEditorContext, buildTouch } from '@/test/fixtures/editor';
import { buildMaskOverlay, buildPuzzleSettings } from '@/test/fixtures/overlays';

const courseView = { activeCourseId: 'Blue' };
const overlayView = { selection: { kind: 'overlay', overlayId: 'area' } };
const rectangle = buildMaskOverlay('area', 'rectangle', [
  [300, 300],
  [500, 500],
]);

function applyDrag(document, view, { x, y }, offset) {
  const drag = findEditorDrag(buildEditorContext(document, view), buildTouch(x, y));
  return drag.resolveDrop(offset).document;
}

test('a control moves by the offset of the finger, not to the finger', () => {
  const document = applyDrag(buildDocumentWithCourse(), {}, { x: 395, y: 205 }, { x: 30, y: -10 });
  expect(findControl(document, 'A')).toMatchObject({ x: 430, y: 190 });
});

test('the legs of a dragged control stay attached to its neighbours', () => {
  const context = buildEditorContext(buildDocumentWithCourse(), courseView);
  expect(findEditorDrag(context, buildTouch(400, 200)).preview.anchors).toMatchObject([
    { x: 100, y: 200 },
    { x: 400, y: 600 },
  ]);
});

test('a drag on an unselected mask pans', () => {
  const context = buildEditorContext(buildDocument({ overlays: [rectangle] }));
  expect(findEditorDrag(context, buildTouch(400, 400))).toBeNull();
});

test('a selected mask moves as a whole', () => {
  const document = applyDrag(
    buildDocument({ overlays: [rectangle] }),
    overlayView,
    { x: 400, y: 400 },
    { x: 10, y: 20 },
  );
  expect(document.overlays[0].geometry.points).toEqual([
    { x: 310, y: 320 },
    { x: 510, y: 520 },
  ]);
});

test('a corner handle resizes about the opposite corner, also past it', () => {
  const document = applyDrag(
    buildDocument({ overlays: [rectangle] }),
    overlayView,
    { x: 300, y: 300 },
    { x: 300, y: 50 },
  );
  expect(document.overlays[0].geometry.points).toEqual([
    { x: 500, y: 350 },
    { x: 600, y: 500 },
  ]);
});

test('a puzzle source keeps its size when it is moved against the image edge', () => {
  const puzzle = buildPuzzleSettings({
    src: { x: 100, y: 100, width: 200, height: 100 },
    dest: { x: 700, y: 500 },
  });
  const overlays = [{ ...rectangle, kind: 'puzzle', puzzle }];
  const document = applyDrag(
    buildDocument({ overlays }),
    overlayView,
    { x: 200, y: 150 },
    { x: -500, y: 30 },
  );
  expect(document.overlays[0].puzzle.src).toEqual({ x: 0, y: 130, width: 200, height: 100 });
});

test('dragging a selected leg bends it there', () => {
  const view = { ...courseView, selection: { kind: 'leg', legIndex: 1 } };
  const document = applyDrag(buildDocumentWithCourse(), view, { x: 400, y: 400 }, { x: 80, y: 0 });
  expect(findLegStyle(document, 'A', 'B').bends).toEqual([{ x: 480, y: 400 }]);
});

test.each([
  ['a number', (regions) => regions.numbers.find(({ controlId }) => controlId === 'A').bounds],
  ['the title', (regions) => regions.title],
  ['the description panel', (regions) => regions.descriptionPanel],
])('%s lands where it is dropped', (_name, getBounds) => {
  const getCentre = (document) => {
    const { model } = buildEditorContext(document, courseView);
    return convertToImagePoint(model, getRectCentre(getBounds(model.page.regions)));
  };
  const original = buildDocumentWithCourse();
  const from = getCentre(original);
  const centre = getCentre(
    applyDrag(original, courseView, from, { x: 600 - from.x, y: 350 - from.y }),
  );
  expect(centre).toEqual({ x: expect.closeTo(600), y: expect.closeTo(350) });
});

test('the selected print frame moves for the active course only', () => {
  const original = buildDocumentWithCourse(
    { frameCentre: { x: 400, y: 400 } },
    { scaleDenominator: 2000 },
  );
  const view = { ...courseView, selection: { kind: 'frame' } };
  const document = applyDrag(original, view, { x: 400, y: 400 }, { x: 50, y: 0 });
  expect(document.courses[0].frameCentre.x).toBeCloseTo(450);
  expect(document.frameCentre).toBeNull();
});

describe('a locked map', () => {
  const context = buildEditorContext(buildDocumentWithCourse({}, { locked: true }), {
    selection: { kind: 'control', controlId: 'A' },
  });

  test('pans instead of dragging a control', () => {
    expect(findEditorDrag(context, buildTouch(400, 200))).toBeNull();
  });

  test('shows a notice when a pan starts on a control', () => {
    expect(resolvePanStart(context, buildTouch(400, 200)).noticeKey).toBe('editor.notices.locked');
  });

  test('shows no notice when a pan starts on the background', () => {
    expect(resolvePanStart(context, buildTouch(700, 400))).toEqual({});
  });

  test('refuses a nudge', () => {
    expect(resolveNudge(context, { x: 1, y: 0 })).toEqual({ noticeKey: 'editor.notices.locked' });
  });
});
