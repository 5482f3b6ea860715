import { convertToDegrees } from '@/core/geometry/angle';
import { transformPoint } from '@/core/geometry/matrix';
import { getDirection } from '@/core/geometry/point';
import { getBoundingRect, getRectCentre } from '@/core/geometry/rect';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { buildOverlay, buildPuzzleSettings } from '@/test/fixtures/overlays';
import {
  buildPage,
  expectPointNear,
  findByKey,
  isPixelHidden,
  listPieceLayers,
  listSubpaths,
  listTexts,
} from '@/test/support/map-page';

function buildScene(...overlays) {
  return buildPage(buildDocumentWithCourse({}, { overlays })).scene;
}

/** A vertical strip from `left` to `right`. */
function buildMask(left, right, fields = {}) {
  return buildOverlay(
    `mask-${left}`,
    'mask',
    'rectangle',
    [
      [left, 100],
      [right, 700],
    ],
    { maskInvert: false, ...fields },
  );
}

function buildWindow(left, right, courseId = null) {
  return buildMask(left, right, { maskInvert: true, courseId });
}

/** The source is centred on control A, and the piece on the page. */
function buildPiece(settings = {}, courseId = 'Blue') {
  const puzzle = buildPuzzleSettings({
    src: { x: 350, y: 150, width: 100, height: 100 },
    dest: { x: 500, y: 400 },
    ...settings,
  });
  return buildOverlay('piece', 'puzzle', 'rectangle', [], { puzzle, courseId });
}

function listVisibleColumns(scene) {
  return [50, 150, 250, 350, 450].filter((x) => !isPixelHidden(scene, x, 400));
}

describe('masks', () => {
  test('overlapping masks hide their union', () => {
    expect(listVisibleColumns(buildScene(buildMask(100, 300), buildMask(200, 400)))).toEqual([
      50, 450,
    ]);
  });

  test('windows of one owner unite', () => {
    expect(listVisibleColumns(buildScene(buildWindow(100, 300), buildWindow(200, 400)))).toEqual([
      150, 250, 350,
    ]);
  });

  test('an anticlockwise polygon window unites with a rectangle', () => {
    const polygon = buildOverlay(
      'polygon',
      'mask',
      'polygon',
      [
        [200, 100],
        [200, 700],
        [400, 700],
        [400, 100],
      ],
      { maskInvert: true },
    );
    expect(listVisibleColumns(buildScene(buildWindow(100, 300), polygon))).toEqual([150, 250, 350]);
  });

  test("the map's windows intersect the course's", () => {
    expect(
      listVisibleColumns(buildScene(buildWindow(100, 300), buildWindow(200, 400, 'Blue'))),
    ).toEqual([250]);
  });

  test('a mask hides part of a window', () => {
    expect(listVisibleColumns(buildScene(buildWindow(100, 400), buildMask(200, 300)))).toEqual([
      150, 350,
    ]);
  });

  test("another course's window has no effect", () => {
    expect(listVisibleColumns(buildScene(buildWindow(100, 300, 'Red')))).toHaveLength(5);
  });

  test('a window with no area hides nothing', () => {
    expect(listVisibleColumns(buildScene(buildWindow(100, 100)))).toHaveLength(5);
  });

  test('the mask around a window overshoots the image', () => {
    expect(isPixelHidden(buildScene(buildWindow(100, 300)), -5, -5)).toBe(true);
  });
});

describe('puzzle pieces', () => {
  test('lie above masks and below the course', () => {
    const expectedOrder = ['map', 'masks', 'piece-piece', 'course'];
    const keys = buildScene(buildPiece(), buildMask(100, 300)).layers.map(({ key }) => key);
    expect(keys.filter((key) => expectedOrder.includes(key))).toEqual(expectedOrder);
  });

  test('are mirrored, zoomed and then rotated clockwise', () => {
    const scene = buildScene(buildPiece({ mirrorH: true, zoom: 2, rotation: 90 }));
    const eastEdge = transformPoint(listPieceLayers(scene)[0].transform, { x: 450, y: 200 });
    expectPointNear(eastEdge, scene.width / 2, scene.height / 2 - 20);
  });

  test('repeat the controls in their source', () => {
    expect(listTexts(buildScene(buildPiece()), 'course')).toEqual(['1', '2', '3', '1']);
  });

  test('can hide their source', () => {
    expect(isPixelHidden(buildScene(buildPiece({ hideSource: true })), 400, 200)).toBe(true);
  });

  test.each([
    { pieceOwner: 'Blue', maskOwner: null, isHidden: true },
    { pieceOwner: 'Blue', maskOwner: 'Blue', isHidden: false },
    { pieceOwner: null, maskOwner: null, isHidden: false },
  ])(
    'owned by $pieceOwner under a mask of $maskOwner: hidden is $isHidden',
    ({ pieceOwner, maskOwner, isHidden }) => {
      const scene = buildScene(
        buildPiece({}, pieceOwner),
        buildMask(380, 420, { courseId: maskOwner }),
      );
      expect(isPixelHidden(scene, 400, 200, 'piece')).toBe(isHidden);
    },
  );
});

test('out-of-bounds hatching fills exactly its area', () => {
  const scene = buildScene(
    buildOverlay('area', 'outOfBounds', 'rectangle', [
      [500, 400],
      [600, 450],
    ]),
  );
  const { width, height } = getBoundingRect(listSubpaths(findByKey(scene, 'area')).flat());
  expect([width, height]).toEqual([expect.closeTo(20), expect.closeTo(10)]);
});

test('hatching stays bounded when a calibration error makes the area 200 m wide on paper', () => {
  const overlays = [
    buildOverlay('area', 'outOfBounds', 'rectangle', [
      [0, 0],
      [1000, 800],
    ]),
  ];
  const { scene } = buildPage(buildDocumentWithCourse({}, { overlays, metresPerPixel: 1000 }));
  expect(listSubpaths(findByKey(scene, 'area')).length).toBeLessThan(5000);
});

test.each(['firstAid', 'water', 'optionalCrossing'])(
  'the %s symbol is centred on its position',
  (symbol) => {
    const scene = buildScene(
      buildOverlay('symbol', 'symbol', 'point', [[500, 400]], { symbol, rotation: 0 }),
    );
    const bounds = getBoundingRect(listSubpaths(findByKey(scene, 'symbol')).flat());
    expectPointNear(getRectCentre(bounds), scene.width / 2, scene.height / 2);
  },
);

describe('north lines', () => {
  const listLines = (angleDegrees) => {
    const { scene } = buildPage(
      buildDocumentWithCourse({}, { north: { style: 'lines', angleDegrees } }),
    );
    return listSubpaths(findByKey(scene, 'north-lines'));
  };

  test('are 100 m apart at 1:5000', () => {
    const [[first], [second]] = listLines(0);
    expect(second.x - first.x).toBeCloseTo(20);
  });

  test('are rotated clockwise by the set angle', () => {
    const [top, bottom] = listLines(15)[2];
    expect(convertToDegrees(getDirection(bottom, top))).toBeCloseTo(-90 + 15, 1);
  });
});
