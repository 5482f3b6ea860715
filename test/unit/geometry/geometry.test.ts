import {
  composeMatrices,
  createRotation,
  createScaling,
  createTranslation,
  invertMatrix,
  transformPoint,
} from '@/core/geometry/matrix';
import { doesPolylineEnterPolygon } from '@/core/geometry/polygon';
import { findCrossingFraction } from '@/core/geometry/polyline';
import { getRectCorners } from '@/core/geometry/rect';

const createPoint = (x, y) => ({ x, y });
const matchPoint = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });
const MATRIX = composeMatrices(createScaling(2), createRotation(90), createTranslation(10, 0));
const SQUARE = getRectCorners({ x: 0, y: 0, width: 10, height: 10 });

test('matrices apply in argument order, and rotation is clockwise', () => {
  expect(transformPoint(MATRIX, createPoint(1, 0))).toEqual(matchPoint(10, 2));
});

test('the inverse matrix maps a point back', () => {
  expect(transformPoint(invertMatrix(MATRIX), createPoint(10, 2))).toEqual(matchPoint(1, 0));
});

test('crossing segments give the fraction along the first', () => {
  expect(
    findCrossingFraction(
      createPoint(0, 0),
      createPoint(8, 0),
      createPoint(2, -1),
      createPoint(2, 1),
    ),
  ).toBe(0.25);
});

test('segments that share an endpoint do not cross', () => {
  expect(
    findCrossingFraction(
      createPoint(0, 0),
      createPoint(8, 0),
      createPoint(8, 0),
      createPoint(2, 1),
    ),
  ).toBeNull();
});

test('a line through a polygon enters it', () => {
  expect(doesPolylineEnterPolygon([createPoint(-5, 5), createPoint(15, 6)], SQUARE)).toBe(true);
});

test('a line beside a polygon does not enter it', () => {
  expect(doesPolylineEnterPolygon([createPoint(-5, 11), createPoint(15, 11)], SQUARE)).toBe(false);
});
