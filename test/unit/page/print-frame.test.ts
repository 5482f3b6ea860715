import fc from 'fast-check';

import { updatePageSetup } from '@/core/edits/layout-edits';
import { getRectCentre } from '@/core/geometry/rect';
import { findCutOffControls, getPageFit } from '@/core/page/page-fit';
import { getPrintFrame } from '@/core/page/print-frame';
import { buildDocument, buildDocumentWithCourse } from '@/test/fixtures/documents';
import { buildDocumentFromPositions, expectPointNear } from '@/test/support/map-page';

/** 800 × 600 mm at 1:5000, where landscape A4 shows 1485 × 1050 px. */
const LARGE_IMAGE = { imageWidth: 4000, imageHeight: 3000 };
const CORNER_COURSE = [
  [3000, 2200],
  [3400, 2500],
];

function getFrameCentre(document) {
  return getRectCentre(getPrintFrame(document, 'Blue').imageRect);
}

test('100 m is 20 mm at 1:5000', () => {
  expect(getPrintFrame(buildDocument(), null).mmPerPixel * 100).toBeCloseTo(20);
});

test('a course overrides the scale and the paper', () => {
  const document = buildDocumentWithCourse({ scaleDenominator: 4000, paper: 'A3P' });
  expect(getPrintFrame(document, 'Blue')).toMatchObject({ paper: 'A3P', mmPerPixel: 0.25 });
});

test('an image that fits is centred, whatever frame is saved', () => {
  expectPointNear(
    getFrameCentre(buildDocumentWithCourse({ frameCentre: { x: 0, y: 0 } })),
    500,
    400,
  );
});

test('an image of exactly the nominal paper size fits', () => {
  const document = buildDocument({ imageWidth: 1485, imageHeight: 1050 });
  expect(getPrintFrame(document, null).imageFits).toBe(true);
});

test('an uncalibrated image is fitted inside the printable area', () => {
  const frame = getPrintFrame(buildDocument({ metresPerPixel: null }), null);
  expect(frame.scaleDenominator).toBeNull();
  expect(frame.mmPerPixel * 800).toBeCloseTo(199.9, 1);
});

test('a calibrated map with no scale takes the largest round scale that fits', () => {
  const document = buildDocument({ scaleDenominator: null });
  expect(getPrintFrame(document, null)).toMatchObject({ scaleDenominator: 4000, imageFits: true });
});

test('an automatic frame shows any course that is small enough for the page', () => {
  const origins = fc.tuple(fc.nat(2700), fc.nat(2100));
  const offsets = fc.array(fc.tuple(fc.nat(1300), fc.nat(900)), { minLength: 1 });
  fc.assert(
    fc.property(origins, offsets, ([x, y], courseOffsets) => {
      const positions = courseOffsets.map(([dx, dy]) => [x + dx, y + dy]);
      const document = buildDocumentFromPositions(positions, {}, LARGE_IMAGE);
      expect(findCutOffControls(document, 'Blue')).toEqual([]);
    }),
    { seed: 1 },
  );
});

test("the master map's frame stays on the image's centre while it shows all controls", () => {
  const document = buildDocumentFromPositions([[2400, 1800]], {}, LARGE_IMAGE);
  expectPointNear(getRectCentre(getPrintFrame(document, null).imageRect), 2000, 1500);
});

test("a course inside the master map's frame uses that frame", () => {
  const fields = { ...LARGE_IMAGE, frameCentre: { x: 3210, y: 2345 } };
  expectPointNear(
    getFrameCentre(buildDocumentFromPositions(CORNER_COURSE, {}, fields)),
    3210,
    2345,
  );
});

test("a course outside the master map's frame gets its own", () => {
  const fields = { ...LARGE_IMAGE, frameCentre: { x: 800, y: 600 } };
  expect(findCutOffControls(buildDocumentFromPositions(CORNER_COURSE, {}, fields), 'Blue')).toEqual(
    [],
  );
});

test('a slot keeps the scale and shows the course', () => {
  const slotSize = { width: 105, height: 148 };
  const document = buildDocumentWithCourse();
  expect(getPrintFrame(document, 'Blue', slotSize).mmPerPixel).toBe(0.2);
  expect(findCutOffControls(document, 'Blue', slotSize)).toEqual([]);
});

describe('page fit', () => {
  const tallCourse = buildDocumentFromPositions(
    [
      [2000, 900],
      [2000, 1500],
      [2000, 2100],
    ],
    {},
    LARGE_IMAGE,
  );

  test('lists the controls that are cut off', () => {
    expect(getPageFit(tallCourse, 'Blue').cutOffControls.map(({ id }) => id)).toEqual(['c0', 'c2']);
  });

  test('offers turned paper, larger paper and the largest scale that shows the course', () => {
    expect(getPageFit(tallCourse, 'Blue').fixes).toMatchObject([
      { kind: 'turnPaper', changes: { paper: 'A4P' } },
      { kind: 'largerPaper', changes: { paper: 'A3L' } },
      { kind: 'smallerScale', changes: { scaleDenominator: 7500 } },
    ]);
  });

  test('first offers to centre a frame that was dragged off the course', () => {
    const document = buildDocumentFromPositions(CORNER_COURSE, {}, LARGE_IMAGE);
    const dragged = updatePageSetup(document, 'Blue', { frameCentre: { x: 800, y: 600 } });
    expect(getPageFit(dragged, 'Blue').fixes[0].kind).toBe('centreFrame');
  });

  test('offers only what fits the whole image when no control is cut off', () => {
    const document = buildDocumentFromPositions(CORNER_COURSE, {}, LARGE_IMAGE);
    expect(getPageFit(document, 'Blue').fixes).toMatchObject([
      { kind: 'smallerScale', changes: { scaleDenominator: 15000 } },
    ]);
  });
});
