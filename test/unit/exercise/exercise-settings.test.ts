import { createExercise, getSizeSetting, setExercise } from '@/core/exercise/exercise-settings';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { buildPage, isPixelHidden } from '@/test/support/map-page';

function getDefaultWidth(document) {
  return getSizeSetting(document, 'Blue', createExercise(document, 'Blue', 'corridor'));
}

test.each([
  [200, 2],
  [1000, 10],
  [5000, 50],
  [15000, 160],
])('the default corridor at 1:%i is %i m wide', (scaleDenominator, value) => {
  expect(getDefaultWidth(buildDocumentWithCourse({ scaleDenominator }))).toMatchObject({
    value,
    unit: 'm',
  });
});

describe('on an uncalibrated map', () => {
  const document = buildDocumentWithCourse({}, { metresPerPixel: null });
  const setting = getDefaultWidth(document);

  test('the unit is millimetres', () => {
    expect(setting.unit).toBe('mm');
  });

  test('a size is measured on the paper', () => {
    const { scene, frame } = buildPage(setExercise(document, 'Blue', setting.applyValue(16)));
    const isHiddenAt = (offsetMm) => isPixelHidden(scene, 250, 200 + offsetMm / frame.mmPerPixel);
    expect([isHiddenAt(7.9), isHiddenAt(8.1)]).toEqual([false, true]);
  });
});
