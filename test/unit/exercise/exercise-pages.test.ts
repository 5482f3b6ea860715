import { moveControl, updateControl } from '@/core/edits/control-edits';
import { createExercise, setExercise } from '@/core/exercise/exercise-settings';
import { transformPoint } from '@/core/geometry/matrix';
import {
  doRectsOverlap,
  getBoundingRect,
  getRectCentre,
  getRectCorners,
  isPointInRect,
} from '@/core/geometry/rect';
import { buildCourseScenes, buildSolutionScene } from '@/core/page/course-scenes';
import { getPrintableArea } from '@/core/page/paper';
import { buildDocumentWithCourse, EXERCISE_KINDS } from '@/test/fixtures/documents';
import { buildOverlay } from '@/test/fixtures/overlays';
import {
  buildDocumentFromPositions,
  buildPage,
  findByKey,
  isPixelHidden,
  listPieceLayers,
  listSubpaths,
  listTexts,
  PAGE_OPTIONS,
} from '@/test/support/map-page';

const ZIGZAG_POSITIONS = Array.from({ length: 40 }, (_, index) => [
  50 + index * 22,
  index % 2 ? 100 : 700,
]);

function addExercise(document, kind, settings = {}) {
  return setExercise(document, 'Blue', { ...createExercise(document, 'Blue', kind), ...settings });
}

function buildScenes(document, options = {}) {
  return buildCourseScenes(document, 'Blue', { ...PAGE_OPTIONS, ...options });
}

function listPieceBounds(scene) {
  return listPieceLayers(scene).map(({ source, transform }) =>
    getBoundingRect(getRectCorners(source).map((corner) => transformPoint(transform, corner))),
  );
}

describe.each(EXERCISE_KINDS)('%s', (kind) => {
  const document = addExercise(buildDocumentWithCourse(), kind);

  test('keeps every control and leg selectable in the editor', () => {
    const { controls, legs } = buildPage(buildDocumentWithCourse()).regions;
    expect(buildPage(document, { isEditing: true }).regions).toMatchObject({ controls, legs });
  });

  test('has a solution page with no mask', () => {
    const scene = buildSolutionScene(document, 'Blue', PAGE_OPTIONS);
    expect(findByKey(scene, 'masks')).toBeUndefined();
  });

  test('has a solution page with every number', () => {
    const scene = buildSolutionScene(document, 'Blue', PAGE_OPTIONS);
    expect(listTexts(scene, 'course').map((label) => label[0])).toEqual(['1', '2', '3']);
  });

  test.each([
    ['an uncalibrated map', {}, { metresPerPixel: null }],
    ['a score course', { mode: 'score' }, {}],
    ['a star course', { mode: 'star' }, {}],
    ['a course with no start or finish', { startId: null, finishId: null }, {}],
  ])('changes the page of %s', (_name, courseFields, documentFields) => {
    const plain = buildDocumentWithCourse(courseFields, documentFields);
    const scenes = buildScenes(addExercise(plain, kind));
    expect(scenes).not.toEqual(buildScenes(plain));
    expect(JSON.stringify(scenes)).not.toMatch(/NaN|null/);
  });

  test('prints no hidden code', () => {
    const scenes = buildScenes(addExercise(buildDocumentWithCourse({ hideCodes: true }), kind));
    expect(scenes.flatMap((scene) => listTexts(scene)).join(' ')).not.toMatch(/3[123]/);
  });
});

test('a course with no exercise has no solution page', () => {
  expect(buildSolutionScene(buildDocumentWithCourse(), 'Blue', PAGE_OPTIONS)).toBeNull();
});

describe('a 20 m corridor', () => {
  const buildCorridor = (document) =>
    buildScenes(addExercise(document, 'corridor', { widthMetres: 20 }))[0];

  test('shows 10 m on each side of a leg', () => {
    const scene = buildCorridor(buildDocumentWithCourse());
    expect([189.9, 190.1, 209.9, 210.1].map((y) => isPixelHidden(scene, 250, y))).toEqual([
      true,
      false,
      false,
      true,
    ]);
  });

  test('has no hole where it crosses itself', () => {
    const scene = buildCorridor(
      buildDocumentFromPositions([
        [100, 400],
        [900, 400],
        [500, 100],
        [500, 700],
      ]),
    );
    expect(isPixelHidden(scene, 500, 400)).toBe(false);
  });

  test('widens to show the whole of each circle', () => {
    expect(isPixelHidden(buildCorridor(buildDocumentWithCourse()), 415, 199)).toBe(false);
  });

  test("unites with the course's own window", () => {
    const overlays = [
      buildOverlay(
        'window',
        'mask',
        'rectangle',
        [
          [700, 100],
          [900, 300],
        ],
        { maskInvert: true, courseId: 'Blue' },
      ),
    ];
    const scene = buildCorridor(buildDocumentWithCourse({}, { overlays }));
    expect([250, 600, 800].map((x) => isPixelHidden(scene, x, 201))).toEqual([false, true, false]);
  });
});

test.each([
  { shape: 'circle', isHidden: true },
  { shape: 'square', isHidden: false },
])('the corner of a $shape window: hidden is $isHidden', ({ shape, isHidden }) => {
  const [scene] = buildScenes(
    addExercise(buildDocumentWithCourse(), 'windows', { shape, sizeMetres: 100 }),
  );
  expect(isPixelHidden(scene, 445, 245)).toBe(isHidden);
});

test.each([
  { kind: 'corridor', hidesControl: false },
  { kind: 'windows', hidesControl: false },
  { kind: 'blindCircles', hidesControl: true },
  { kind: 'puzzle', hidesControl: true },
])('the $kind mask follows a moved control', ({ kind, hidesControl }) => {
  const [scene] = buildScenes(
    moveControl(addExercise(buildDocumentWithCourse(), kind), 'B', { x: 800, y: 300 }),
  );
  expect(isPixelHidden(scene, 800, 301)).toBe(hidesControl);
  expect(isPixelHidden(scene, 400, 601)).toBe(!hidesControl);
});

describe('line orienteering', () => {
  const [scene] = buildScenes(addExercise(buildDocumentWithCourse(), 'line'));

  test('is one unbroken line', () => {
    expect(listSubpaths(findByKey(scene, 'legs'))).toHaveLength(1);
  });

  test('shows no numbers or descriptions', () => {
    expect(listTexts(scene)).toEqual(['Park', 'Blue · 1.2 km', '1:5000', '100 m']);
  });
});

describe('memory cards', () => {
  const listCaptions = (document) =>
    buildScenes(addExercise(document, 'memory'))
      .flatMap((scene) => listTexts(scene))
      .filter((text) => text.includes('–'))
      .sort();

  test('have one card per leg', () => {
    expect(listCaptions(buildDocumentWithCourse({ controlIds: ['A', 'B', 'A'] }))).toEqual([
      '1 – 2 (32)',
      '2 – 3 (31)',
      '3 – Finish',
      'Start – 1 (31)',
    ]);
  });

  test('keep a leg through a crossing point on one card', () => {
    const document = updateControl(buildDocumentWithCourse(), 'B', { kind: 'crossing' });
    expect(listCaptions(document)).toEqual(['1 – 2 (33)', '2 – Finish', 'Start – 1 (31)']);
  });

  test('of a star all begin at the start', () => {
    expect(listCaptions(buildDocumentWithCourse({ mode: 'star' }))).toEqual([
      'Start – 1 (31)',
      'Start – 2 (32)',
      'Start – 3 (33)',
    ]);
  });

  test('name a return to the start as the finish only on the last leg', () => {
    const document = buildDocumentWithCourse({ controlIds: ['A', 'S', 'B'], finishId: 'S' });
    expect(listCaptions(document).slice(0, 2)).toEqual(['1 – Start', '2 – Finish']);
  });

  test('are at true scale', () => {
    const layers = buildScenes(addExercise(buildDocumentWithCourse(), 'memory')).flatMap(
      listPieceLayers,
    );
    expect(layers.map(({ transform }) => transform[0])).toEqual([0.2, 0.2, 0.2, 0.2]);
  });

  test('state the reduced scale of a leg that is too long for the sheet', () => {
    const document = buildDocumentFromPositions([
      [500, 0],
      [500, 800],
    ]);
    const [scene] = buildScenes(addExercise(document, 'memory'));
    expect(listTexts(scene)).toContain('1:6000 · Blue');
    expect(listPieceLayers(scene)[0].transform[0]).toBeCloseTo(1 / 6);
  });
});

describe('puzzle', () => {
  const document = addExercise(buildDocumentWithCourse(), 'puzzle');

  test('puts a few pieces on the map page', () => {
    expect(buildScenes(document).map((scene) => listPieceLayers(scene).length)).toEqual([3]);
  });

  test("has a solution that names each control's piece", () => {
    const [scene] = buildScenes(document);
    const sourceCentres = listTexts(
      buildSolutionScene(document, 'Blue', PAGE_OPTIONS),
      'course',
    ).map((label) => getRectCentre(findByKey(scene, `piece-letter-${label.split('=')[1]}`).source));
    expect(sourceCentres).toEqual([
      { x: 400, y: 200 },
      { x: 400, y: 600 },
      { x: 100, y: 600 },
    ]);
  });

  test("never letters the pieces in the course's order", () => {
    for (let seed = 0; seed < 30; seed++) {
      const scene = buildSolutionScene(
        addExercise(document, 'puzzle', { seed }),
        'Blue',
        PAGE_OPTIONS,
      );
      expect(listTexts(scene, 'course')).not.toEqual(['1=A', '2=B', '3=C']);
    }
  });

  test.each(['rotate', 'mirror', 'zoom'])('transforms its pieces when %s is on', (option) => {
    const [scene] = buildScenes(addExercise(document, 'puzzle', { [option]: true }));
    expect(listPieceLayers(scene).some(({ transform }) => transform[0] !== 0.2)).toBe(true);
  });
});

test.each([
  { kind: 'memory', pageSize: undefined, expectedCount: 39 },
  { kind: 'puzzle', pageSize: undefined, expectedCount: 40 },
  { kind: 'memory', pageSize: { width: 148, height: 105 }, expectedCount: 39 },
  { kind: 'puzzle', pageSize: { width: 148, height: 105 }, expectedCount: 40 },
])(
  'all $kind cut-outs print without overlap with pageSize $pageSize',
  ({ kind, pageSize, expectedCount }) => {
    const scenes = buildScenes(addExercise(buildDocumentFromPositions(ZIGZAG_POSITIONS), kind), {
      pageSize,
    });
    expect(scenes.flatMap(listPieceLayers)).toHaveLength(expectedCount);
    for (const scene of scenes) {
      const allBounds = listPieceBounds(scene);
      for (const bounds of allBounds) {
        expect(allBounds.filter((other) => doRectsOverlap(bounds, other))).toEqual([bounds]);
        expect(
          getRectCorners(bounds).every((corner) => isPointInRect(corner, getPrintableArea(scene))),
        ).toBe(true);
      }
    }
  },
);

test('north lines that a corridor adds show on its course only', () => {
  const document = addExercise(buildDocumentWithCourse(), 'corridor', { showNorthLines: true });
  expect(findByKey(buildPage(document).scene, 'north-lines')).toBeDefined();
  expect(findByKey(buildPage(document, {}, null).scene, 'north-lines')).toBeUndefined();
});
