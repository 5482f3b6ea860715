import { moveControl } from '@/core/edits/control-edits';
import { getDistance } from '@/core/geometry/point';
import { doesPolylineEnterPolygon } from '@/core/geometry/polygon';
import {
  doRectsOverlap,
  getDistanceToRect,
  getRectCentre,
  getRectCorners,
  inflateRect,
} from '@/core/geometry/rect';
import { createRandomSource } from '@/core/random';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { buildDocumentFromPositions, buildPage, expectPointNear } from '@/test/support/map-page';

const MIN_SPACING_PIXELS = 40;
const HALF_LINE_MM = 0.175;

/** 15 controls in random order, with centres at least 8 mm apart. */
function buildRandomCourse(seed) {
  const random = createRandomSource(seed);
  const points = [];
  while (points.length < 15) {
    const point = { x: random() * 1000, y: random() * 800 };
    if (points.every((other) => getDistance(other, point) >= MIN_SPACING_PIXELS))
      points.push(point);
  }
  return buildDocumentFromPositions(points.map(({ x, y }) => [x, y]));
}

function isUnobstructed(number, { controls, numbers, legs }) {
  const outline = getRectCorners(inflateRect(number.bounds, HALF_LINE_MM));
  return (
    controls.every(({ centre, radius }) => getDistanceToRect(centre, number.bounds) > radius) &&
    numbers.every((other) => other === number || !doRectsOverlap(other.bounds, number.bounds)) &&
    legs.every(({ points }) => !doesPolylineEnterPolygon(points, outline))
  );
}

function isNearestToOwnCircle({ controlId, bounds }, { controls }) {
  const [nearest] = [...controls].sort(
    (a, b) => getDistanceToRect(a.centre, bounds) - getDistanceToRect(b.centre, bounds),
  );
  return nearest.controlId === controlId;
}

function getNumberOffset({ regions }, id) {
  const { centre } = regions.controls.find(({ controlId }) => controlId === id);
  const { x, y } = getRectCentre(regions.numbers.find(({ controlId }) => controlId === id).bounds);
  return { x: x - centre.x, y: y - centre.y };
}

describe('on 200 random courses', () => {
  const allRegions = Array.from(
    { length: 200 },
    (_, seed) => buildPage(buildRandomCourse(seed)).regions,
  );
  const getPassingFraction = (predicate) =>
    allRegions.flatMap((regions) => regions.numbers.filter((number) => predicate(number, regions)))
      .length /
    (200 * 15);

  test('at least 99% of the numbers touch no leg, circle or other number', () => {
    expect(getPassingFraction(isUnobstructed)).toBeGreaterThanOrEqual(0.99);
  });

  test('at least 99% of the numbers are nearest to their own circle', () => {
    expect(getPassingFraction(isNearestToOwnCircle)).toBeGreaterThanOrEqual(0.99);
  });
});

test('a number goes opposite its legs', () => {
  // The legs of B run north and west.
  const { x, y } = getNumberOffset(buildPage(buildDocumentWithCourse()), 'B');
  expect(Math.atan2(y, x)).toBeCloseTo(Math.PI / 4);
});

test('a number stays out of the unprintable margin', () => {
  const document = buildDocumentFromPositions(
    [
      [500, 400],
      [500, 16],
    ],
    {},
    { metresPerPixel: null },
  );
  expect(buildPage(document).regions.numbers[1].bounds.y).toBeGreaterThanOrEqual(5);
});

test('a number avoids a title that the user placed', () => {
  const { regions } = buildPage(
    buildDocumentWithCourse({ layout: { titlePos: { x: 132, y: 52 } } }),
  );
  expect(doRectsOverlap(regions.numbers[0].bounds, regions.title)).toBe(false);
});

describe('a dragged number', () => {
  const manualNumberPos = { A: { dx: -9, dy: 4 } };

  test('keeps its offset in manual mode', () => {
    const document = buildDocumentWithCourse({ manualNumberPos, layout: { autoNumbers: false } });
    expectPointNear(getNumberOffset(buildPage(document), 'A'), -9, 4);
  });

  test('is ignored in automatic mode', () => {
    expect(buildPage(buildDocumentWithCourse({ manualNumberPos })).regions.numbers).toEqual(
      buildPage(buildDocumentWithCourse()).regions.numbers,
    );
  });

  test('displaces the automatic number of an earlier control', () => {
    const document = buildDocumentWithCourse({
      manualNumberPos: { B: { dx: 5, dy: -85 } },
      layout: { autoNumbers: false },
    });
    const [dragged, automatic] = buildPage(document).regions.numbers;
    expect(doRectsOverlap(dragged.bounds, automatic.bounds)).toBe(false);
  });
});

test('a page built after many edits equals the page of a freshly loaded copy', () => {
  const random = createRandomSource(7);
  let document = buildRandomCourse(7);
  for (let index = 0; index < 45; index++) {
    document = moveControl(document, `c${index % 15}`, { x: random() * 250, y: random() * 200 });
    const expected = buildPage(JSON.parse(JSON.stringify(document))).scene;
    expect(buildPage(document, { isEditing: true }).scene).toEqual(expected);
  }
});
