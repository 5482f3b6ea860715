import { resolveTap } from '@/core/canvas/taps';
import { findControl } from '@/core/document/queries';
import { createCentredRect, doRectsOverlap } from '@/core/geometry/rect';
import { buildControl, buildDocument, buildDocumentWithCourse } from '@/test/fixtures/documents';
import { buildEditorContext, buildTouch, NEW_ID } from '@/test/fixtures/editor';

/** Taps each `[x, y]` in turn and returns the final document, view state and notice. */
function applyTaps(initialDocument, initialView, ...coordinates) {
  return coordinates.reduce(
    ({ document, view }, [x, y]) => {
      const outcome = resolveTap(buildEditorContext(document, view), buildTouch(x, y));
      return {
        document: outcome.document ?? document,
        view: { ...view, ...outcome.view },
        noticeKey: outcome.noticeKey,
      };
    },
    { document: initialDocument, view: initialView },
  );
}

describe('the control tool', () => {
  test('places one control per tap, with successive codes', () => {
    const { document } = applyTaps(buildDocument(), { tool: 'control' }, [100, 200], [300, 400]);
    expect(document.controls).toMatchObject([
      { x: 100, y: 200, code: 31 },
      { x: 300, y: 400, code: 32 },
    ]);
  });

  test('opens Control Detail on an existing control and stays armed', () => {
    const { document, view } = applyTaps(
      buildDocumentWithCourse(),
      { tool: 'control' },
      [402, 200],
    );
    expect(document.controls).toHaveLength(5);
    expect(view).toMatchObject({
      tool: 'control',
      panel: { kind: 'controlDetail', controlId: 'A' },
    });
  });

  test('shows a notice when no code is free', () => {
    const controls = Array.from({ length: 969 }, (_, index) =>
      buildControl(`c${index}`, (index % 40) * 20, Math.floor(index / 40) * 20, {
        code: 31 + index,
      }),
    );
    const result = applyTaps(buildDocument({ controls }), { tool: 'control' }, [900, 700]);
    expect(findControl(result.document, NEW_ID).code).toBeNull();
    expect(result.noticeKey).toBe('editor.notices.noFreeCode');
  });

  test('refuses a tap outside the image', () => {
    const { document, noticeKey } = applyTaps(buildDocument(), { tool: 'control' }, [-5, 200]);
    expect(document.controls).toEqual([]);
    expect(noticeKey).toBe('editor.notices.outsideImage');
  });

  test('adds the new control to the active course', () => {
    const view = { tool: 'control', activeCourseId: 'Blue' };
    const { document } = applyTaps(buildDocumentWithCourse(), view, [800, 400]);
    expect(document.courses[0].controlIds).toEqual(['A', 'B', 'C', NEW_ID]);
  });
});

describe('adding visits', () => {
  const addingView = { activeCourseId: 'Blue', isAddingVisits: true };
  const [S, A, B, C, F] = [
    [100, 200],
    [400, 200],
    [400, 600],
    [100, 600],
    [100, 400],
  ];

  test('builds a course from start to finish', () => {
    const empty = buildDocumentWithCourse({ controlIds: [], startId: null, finishId: null });
    const { document } = applyTaps(empty, addingView, S, C, A, F);
    expect(document.courses[0]).toMatchObject({
      startId: 'S',
      controlIds: ['C', 'A'],
      finishId: 'F',
    });
  });

  test('inserts successive taps in order in the selected leg', () => {
    const view = { ...addingView, selection: { kind: 'leg', legIndex: 0 } };
    const { document } = applyTaps(buildDocumentWithCourse({ controlIds: ['A'] }), view, C, B);
    expect(document.courses[0].controlIds).toEqual(['C', 'B', 'A']);
  });

  test('treats a tap on the start mid-course as a return to it', () => {
    const { document } = applyTaps(
      buildDocumentWithCourse({ controlIds: ['A'] }),
      addingView,
      S,
      B,
    );
    expect(document.courses[0].controlIds).toEqual(['A', 'S', 'B']);
  });

  test('refuses the same control twice in a row', () => {
    const { document, noticeKey } = applyTaps(buildDocumentWithCourse(), addingView, C);
    expect(document.courses[0].controlIds).toEqual(['A', 'B', 'C']);
    expect(noticeKey).toBe('editor.notices.consecutiveRepeat');
  });

  test('refuses any repeat in a score course', () => {
    const { noticeKey } = applyTaps(buildDocumentWithCourse({ mode: 'score' }), addingView, A);
    expect(noticeKey).toBe('editor.notices.alreadyInCourse');
  });

  test('keeps "finish at start" when another start is chosen', () => {
    const base = buildDocumentWithCourse({ finishId: 'S' });
    const controls = [...base.controls, buildControl('S2', 800, 400, { kind: 'start' })];
    const { document } = applyTaps({ ...base, controls }, addingView, [800, 400]);
    expect(document.courses[0]).toMatchObject({ startId: 'S2', finishId: 'S2' });
  });
});

describe('area tools', () => {
  test('two taps make a window that the active course owns', () => {
    const view = { tool: 'mask', maskInvert: true, activeCourseId: 'Blue' };
    const { document } = applyTaps(buildDocumentWithCourse(), view, [700, 500], [600, 300]);
    expect(document.overlays).toMatchObject([
      {
        courseId: 'Blue',
        maskInvert: true,
        geometry: {
          shape: 'rectangle',
          points: [
            { x: 600, y: 300 },
            { x: 700, y: 500 },
          ],
        },
      },
    ]);
  });

  test('a polygon closes on its first corner', () => {
    const view = { tool: 'outOfBounds', areaShape: 'polygon' };
    const result = applyTaps(buildDocument(), view, [100, 100], [300, 100], [200, 300], [105, 102]);
    expect(result.document.overlays[0].geometry.points).toHaveLength(3);
    expect(result.view.draftPoints).toEqual([]);
  });

  test('an area with no height is refused', () => {
    const { document, noticeKey } = applyTaps(
      buildDocument(),
      { tool: 'mask' },
      [100, 100],
      [300, 100],
    );
    expect(document.overlays).toEqual([]);
    expect(noticeKey).toBe('editor.notices.areaTooSmall');
  });

  test('a puzzle source is clipped to the image', () => {
    const { document } = applyTaps(buildDocument(), { tool: 'puzzle' }, [-50, 100], [200, 300]);
    expect(document.overlays[0].puzzle.src).toEqual({ x: 0, y: 100, width: 200, height: 200 });
  });

  test('a new puzzle piece does not cover its source', () => {
    const { document } = applyTaps(buildDocument(), { tool: 'puzzle' }, [700, 100], [1000, 300]);
    const { src, dest } = document.overlays[0].puzzle;
    expect(doRectsOverlap(src, createCentredRect(dest, src))).toBe(false);
  });
});

test('a new crossing point goes into the nearest leg of the course', () => {
  const view = { tool: 'crossing', activeCourseId: 'Blue' };
  const { document } = applyTaps(buildDocumentWithCourse(), view, [450, 400]);
  expect(document.courses[0].controlIds).toEqual(['A', NEW_ID, 'B', 'C']);
});

test('the text tool opens the new box for typing', () => {
  const { view } = applyTaps(buildDocument(), { tool: 'text' }, [300, 300]);
  expect(view.panel).toEqual({ kind: 'overlay', overlayId: NEW_ID });
});

test('the move tool moves the selection to the tap and disarms', () => {
  const view = { tool: 'move', selection: { kind: 'control', controlId: 'A' } };
  const result = applyTaps(buildDocumentWithCourse(), view, [650, 250]);
  expect(findControl(result.document, 'A')).toMatchObject({ x: 650, y: 250 });
  expect(result.view.tool).toBeNull();
});
