import { moveControl, updateControl } from '@/core/edits/control-edits';
import { updatePageSetup } from '@/core/edits/layout-edits';
import { removeVisit } from '@/core/edits/visit-edits';
import { getRectCentre } from '@/core/geometry/rect';
import { findCutOffControls } from '@/core/page/page-fit';
import { getPrintFrame } from '@/core/page/print-frame';
import { createDocumentStore } from '@/store/document-store';
import { buildDocumentFromPositions, expectPointNear } from '@/test/support/map-page';

/** The frame shows 1485 × 1050 px of the image, and starts centred on (2200, 1650). */
function openCourse() {
  const positions = [
    [2000, 1500],
    [2400, 1800],
  ];
  const store = createDocumentStore({ getCurrentDate: () => new Date(0) });
  const { loadDocument, applyEdit, undoLastEdit } = store.getState();
  loadDocument(buildDocumentFromPositions(positions, {}, { imageWidth: 4000, imageHeight: 3000 }));
  const getDocument = () => store.getState().history.present;
  return {
    applyEdit,
    undoLastEdit,
    getDocument,
    getCentre: () => getRectCentre(getPrintFrame(getDocument(), 'Blue').imageRect),
    moveFirstControl: (x, y) => applyEdit((document) => moveControl(document, 'c0', { x, y })),
    changePageSetup: (changes) =>
      applyEdit((document) => updatePageSetup(document, 'Blue', changes)),
  };
}

test('the frame starts centred on the course', () => {
  expectPointNear(openCourse().getCentre(), 2200, 1650);
});

test('the frame is unchanged when a control moves inside it', () => {
  const { moveFirstControl, getCentre } = openCourse();
  moveFirstControl(1550, 1200);
  expectPointNear(getCentre(), 2200, 1650);
});

test('the frame is unchanged when a control is removed from the course', () => {
  const { applyEdit, getCentre } = openCourse();
  applyEdit((document) => removeVisit(document, 'Blue', 0));
  expectPointNear(getCentre(), 2200, 1650);
});

test('a saved frame is centred again when the course leaves it', () => {
  const { moveFirstControl, getCentre } = openCourse();
  moveFirstControl(1550, 1200);
  moveFirstControl(1400, 1200);
  expectPointNear(getCentre(), 1900, 1500);
});

test('a saved frame is centred again when a larger scale would cut the course off', () => {
  const { moveFirstControl, changePageSetup, getDocument } = openCourse();
  moveFirstControl(1550, 1200);
  changePageSetup({ scaleDenominator: 4000 });
  expect(findCutOffControls(getDocument(), 'Blue')).toEqual([]);
});

test('a frame that was dragged off part of the course stays there', () => {
  const { moveFirstControl, changePageSetup, getCentre } = openCourse();
  changePageSetup({ frameCentre: { x: 1400, y: 1400 } });
  moveFirstControl(1900, 1500);
  expectPointNear(getCentre(), 1400, 1400);
});

test('an edit that would not move the frame saves none', () => {
  const { applyEdit, getDocument } = openCourse();
  applyEdit((document) => updateControl(document, 'c0', { text: 'Oak' }));
  expect(getDocument().courses[0].frameCentre).toBeNull();
});

test('one undo reverts both the edit and the frame that it saved', () => {
  const { moveFirstControl, undoLastEdit, getDocument } = openCourse();
  const { controls, courses } = getDocument();
  moveFirstControl(1550, 1200);
  undoLastEdit();
  expect(getDocument()).toMatchObject({ controls, courses });
});
