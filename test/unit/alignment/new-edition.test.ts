import fc from 'fast-check';

import { applyNewEdition, findControlsOutsideImage } from '@/core/alignment/new-edition';
import { resolveCourse } from '@/core/course/resolve-course';
import { serialiseMapFile } from '@/core/document/map-file';
import {
  composeMatrices,
  createRotation,
  createScaling,
  createTranslation,
  transformPoint,
} from '@/core/geometry/matrix';
import { getDistance } from '@/core/geometry/point';
import { solveSimilarity } from '@/core/geometry/similarity';
import { buildDocumentWithCourse, MAP_ID } from '@/test/fixtures/documents';
import { parseMapFile } from '@/test/fixtures/map-files';

/** A quarter turn clockwise at twice the resolution: (x, y) becomes (1600 − 2y, 2x). */
const QUARTER_TURN = [0, 2, -2, 0, 1600, 0];
const POINT = { x: 100, y: 200 };
const TURNED_POINT = { x: 1200, y: 200 };

function applyTransform(document, transform, size = { width: 1600, height: 2000 }) {
  return applyNewEdition(document, {
    imageUri: 'image-2.jpg',
    size,
    uncroppedSize: null,
    transform,
  });
}

function transformOverlayFields(fields, transform) {
  const overlays = [{ id: 'overlay', mapId: MAP_ID, courseId: null, ...fields }];
  return applyTransform(buildDocumentWithCourse({}, { overlays }), transform).overlays[0];
}

function buildMask(shape) {
  return {
    kind: 'mask',
    maskInvert: true,
    geometry: { shape, points: [POINT, { x: 300, y: 300 }] },
  };
}

describe('after a shifted, scaled and rotated edition, matched to the nearest pixel', () => {
  const document = buildDocumentWithCourse();
  const shift = fc.integer({ min: -2000, max: 2000 });
  const editions = fc
    .tuple(
      fc.integer({ min: 0, max: 359 }),
      fc.double({ min: 1.2, max: 4, noNaN: true }),
      shift,
      shift,
    )
    .map(([degrees, scale, dx, dy]) => {
      const exact = composeMatrices(
        createRotation(degrees),
        createScaling(scale),
        createTranslation(dx, dy),
      );
      const [first, second] = [
        { x: 20, y: 20 },
        { x: 980, y: 780 },
      ].map((source) => {
        const { x, y } = transformPoint(exact, source);
        return { source, target: { x: Math.round(x), y: Math.round(y) } };
      });
      return { exact, edited: applyTransform(document, solveSimilarity(first, second)) };
    });

  function assertForEditions(assertion) {
    fc.assert(fc.property(editions, assertion), { seed: 4, numRuns: 200 });
  }

  test('controls land within 1 px', () => {
    assertForEditions(({ exact, edited }) =>
      document.controls.forEach((control, index) => {
        expect(getDistance(edited.controls[index], transformPoint(exact, control))).toBeLessThan(1);
      }),
    );
  });

  test('leg lengths change by under 0.1%', () => {
    const { legs } = resolveCourse(document, 'Blue');
    assertForEditions(({ edited }) =>
      resolveCourse(edited, 'Blue').legs.forEach((leg, index) => {
        expect(Math.abs(leg.lengthMetres / legs[index].lengthMetres - 1)).toBeLessThan(0.001);
      }),
    );
  });

  test('the saved map opens again', () => {
    assertForEditions(({ edited }) => {
      expect(parseMapFile(serialiseMapFile(edited)).metresPerPixel).toBe(edited.metresPerPixel);
    });
  });
});

test('frames, bends and drawn legs move with the image', () => {
  const leg = { fromId: 'A', toId: 'B' };
  const document = buildDocumentWithCourse(
    { frameCentre: POINT, exercise: { kind: 'line', drawnLegs: [{ ...leg, points: [POINT] }] } },
    { frameCentre: POINT, legStyles: [{ ...leg, bends: [POINT], marked: false }] },
  );
  expect(applyTransform(document, QUARTER_TURN)).toMatchObject({
    frameCentre: TURNED_POINT,
    legStyles: [{ bends: [TURNED_POINT] }],
    courses: [{ frameCentre: TURNED_POINT, exercise: { drawnLegs: [{ points: [TURNED_POINT] }] } }],
  });
});

test('north, the paper and dragged numbers turn with the image', () => {
  const document = buildDocumentWithCourse({ manualNumberPos: { A: { dx: 5, dy: 0 } } });
  expect(applyTransform(document, QUARTER_TURN)).toMatchObject({
    north: { angleDegrees: 90 },
    paper: 'A4P',
    courses: [{ manualNumberPos: { A: { dx: expect.closeTo(0), dy: 5 } } }],
  });
});

test('unknown fields survive', () => {
  const document = buildDocumentWithCourse({}, { frameCentre: { ...POINT, z: 3 }, owner: 'Club' });
  expect(applyTransform(document, QUARTER_TURN)).toMatchObject({
    frameCentre: { z: 3 },
    owner: 'Club',
  });
});

describe.each(['rectangle', 'ellipse'])('a mask shaped as %s', (shape) => {
  test('keeps its shape through a quarter turn', () => {
    expect(transformOverlayFields(buildMask(shape), QUARTER_TURN).geometry).toEqual({
      shape,
      points: [TURNED_POINT, { x: 1000, y: 600 }],
    });
  });

  test('becomes a polygon through an oblique rotation', () => {
    const { geometry } = transformOverlayFields(buildMask(shape), createRotation(30));
    const outlinePoint = shape === 'rectangle' ? { x: 300, y: 200 } : { x: 300, y: 250 };
    expect(geometry.shape).toBe('polygon');
    expect(geometry.points).toContainEqual(transformPoint(createRotation(30), outlinePoint));
  });
});

test('a mirrored puzzle piece shows the same ground, turned with the map', () => {
  const puzzle = {
    src: { ...POINT, width: 100, height: 50 },
    dest: POINT,
    rotation: 10,
    mirrorH: true,
    mirrorV: false,
  };
  const piece = { kind: 'puzzle', geometry: { shape: 'rectangle', points: [] }, puzzle };
  expect(transformOverlayFields(piece, QUARTER_TURN).puzzle).toMatchObject({
    src: { x: 1100, y: 200, width: 100, height: 200 },
    dest: TURNED_POINT,
    rotation: 190,
  });
});

test('without matching, an image of the same shape keeps positions and lengths', () => {
  const edited = applyTransform(buildDocumentWithCourse(), null, { width: 2000, height: 1600 });
  expect(edited.controls[0]).toMatchObject({ x: 200, y: 400 });
  expect(edited.metresPerPixel).toBe(0.5);
});

test('without matching, an image of another shape clears the calibration', () => {
  expect(applyTransform(buildDocumentWithCourse(), null).metresPerPixel).toBeNull();
});

test('controls that the new image does not cover are kept and reported', () => {
  const edited = applyTransform(buildDocumentWithCourse(), createTranslation(0, -300));
  expect(findControlsOutsideImage(edited).map(({ id }) => id)).toEqual(['S', 'A']);
});
