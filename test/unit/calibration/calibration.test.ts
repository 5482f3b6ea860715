import { EMPTY_CALIBRATION_INPUT, evaluateCalibration } from '@/core/calibration/calibration';
import { createTranslator } from '@/locales/translator';
import { buildDocument } from '@/test/fixtures/documents';

const translator = createTranslator('en');
const UNCALIBRATED = buildDocument({ metresPerPixel: null, scaleDenominator: null, paper: 'A4P' });
const POINTS_500_PIXELS_APART = [
  { x: 100, y: 100 },
  { x: 400, y: 500 },
];

function evaluateInput(input, document = UNCALIBRATED) {
  return evaluateCalibration(document, { ...EMPTY_CALIBRATION_INPUT, ...input }, translator);
}

describe('two points', () => {
  const points = POINTS_500_PIXELS_APART;

  test('set metresPerPixel from the distance', () => {
    expect(evaluateInput({ points, distance: '12,5' }).metresPerPixel).toBe(0.025);
  });

  test('propose the orientation and the largest round scale that fits', () => {
    expect(evaluateInput({ points, distance: '250' })).toMatchObject({
      paper: 'A4L',
      scaleDenominator: 2000,
    });
  });

  test('propose another scale for another paper', () => {
    expect(evaluateInput({ points, distance: '250', paper: 'A3L' }).scaleDenominator).toBe(1500);
  });

  test('are refused when they coincide', () => {
    const result = evaluateInput({ points: [points[0], points[0]], distance: '100' });
    expect(result).toMatchObject({ spacing: 'coincident', metresPerPixel: null });
  });

  test.each(['0', '-5', '', 'far', '1,500'])('are refused with the distance %j', (distance) => {
    const { metresPerPixel, fields } = evaluateInput({ points, distance });
    expect(metresPerPixel).toBeNull();
    expect(fields.distance.error).toEqual(expect.any(String));
  });

  test('recalibrate a calibrated map', () => {
    expect(evaluateInput({ points, distance: '250' }, buildDocument()).metresPerPixel).toBe(0.5);
  });
});

describe('a known scale', () => {
  const input = { method: 'scale', mapScale: '1:5000' };

  test('gives scale ÷ 1000 × printed width ÷ image width', () => {
    expect(evaluateInput({ ...input, printedWidth: '150' })).toMatchObject({
      metresPerPixel: 0.75,
      scaleDenominator: 5000,
    });
  });

  test.each([
    ['A4P', '210'],
    ['A4L', '262.5'],
    ['A3P', '297'],
  ])('prefills the width as if the image filled %s', (paper, expected) => {
    expect(evaluateInput({ ...input, paper }).fields.printedWidth.text).toBe(expected);
  });

  test('prefills the width of a cropped image from its uncropped size', () => {
    const document = {
      ...UNCALIBRATED,
      paper: 'A4L',
      uncroppedImageSize: { width: 2100, height: 2970 },
    };
    expect(evaluateInput(input, document).fields.printedWidth.text).toBe('100');
  });
});

test('changing only the print scale and paper keeps metresPerPixel', () => {
  expect(evaluateInput({ printScale: '2500', paper: 'A3P' }, buildDocument())).toMatchObject({
    metresPerPixel: 1,
    scaleDenominator: 2500,
    paper: 'A3P',
  });
});
