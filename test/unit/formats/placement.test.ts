import { applyImportScale, evaluateImportScale } from '@/core/formats/import-scale';
import { proposePlacement } from '@/core/formats/placement';
import { transformPoint } from '@/core/geometry/matrix';
import { buildPpenXml, IOF2_XML, IOF3_XML, readEvent } from '@/test/fixtures/course-files';
import { buildControl, buildDocument } from '@/test/fixtures/documents';
import { translator } from '@/test/support/course-import';

const UNCALIBRATED = { metresPerPixel: null, scaleDenominator: null };

/** The proposed pixel position of the start, or null when there is no proposal. */
function locateStart(xml, documentFields = {}, originalWidth = undefined) {
  const event = readEvent(xml);
  const placement = proposePlacement(event, buildDocument(documentFields), originalWidth);
  if (!placement) return null;
  const { x, y } = transformPoint(placement.eventToImage, event.controls[0].position);
  return [Math.round(x), Math.round(y)];
}

function calibrateFromFile(documentFields, enteredText) {
  const event = readEvent(IOF3_XML);
  const document = buildDocument(documentFields);
  const scale = evaluateImportScale(
    document,
    event,
    proposePlacement(event, document),
    enteredText,
    translator,
  );
  return { scale, document: applyImportScale(document, scale) };
}

test('an extent with the proportions of the image is fitted to it', () => {
  expect(locateStart(IOF3_XML)).toEqual([105, 200]);
});

test('an extent with other proportions gives no proposal', () => {
  expect(locateStart(IOF3_XML, { imageHeight: 900 })).toBeNull();
});

test('a resolution is measured from the bottom-left corner', () => {
  expect(locateStart(buildPpenXml(), { imageHeight: 900 })).toEqual([105, 300]);
});

test('a resolution allows for the reduction of the image', () => {
  expect(locateStart(buildPpenXml(), { imageWidth: 200, imageHeight: 160 }, 1000)).toEqual([
    21, 40,
  ]);
});

test('a resolution that puts a control outside the image gives no proposal', () => {
  expect(locateStart(buildPpenXml(), { imageWidth: 300 })).toBeNull();
});

test('a file with neither extent nor resolution gives no proposal', () => {
  expect(locateStart(IOF2_XML)).toBeNull();
});

test('three shared codes place the file on a rotated map', () => {
  const extraElements =
    '<control id="5" kind="normal"><code>33</code><location x="10.5" y="20"/></control>';
  const controls = [
    buildControl('A', 600, 400, { code: 31 }),
    buildControl('B', 200, 400, { code: 32 }),
    buildControl('C', 200, 100, { code: 33 }),
  ];
  expect(locateStart(buildPpenXml({ extraElements }), { controls })).toEqual([600, 100]);
});

test('an uncalibrated map takes the scale of the file', () => {
  expect(calibrateFromFile(UNCALIBRATED, null).document).toMatchObject({
    metresPerPixel: 1,
    scaleDenominator: 10_000,
  });
});

test.each(['5000', '1:5 000'])('a scale corrected to "%s" changes the ground size', (text) => {
  expect(calibrateFromFile(UNCALIBRATED, text).document).toMatchObject({
    metresPerPixel: 0.5,
    scaleDenominator: 5000,
  });
});

test('a calibrated map keeps its calibration, and the differing scale is offered', () => {
  const { scale, document } = calibrateFromFile({ metresPerPixel: 0.4 }, null);
  expect([document.metresPerPixel, scale.text, scale.differingFileText]).toEqual([
    0.4,
    '4000',
    '10000',
  ]);
});
