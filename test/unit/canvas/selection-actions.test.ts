import { getSelectionActions, resolveBlockTool } from '@/core/canvas/selection-actions';
import { DEFAULT_LAYOUT } from '@/core/document/defaults';
import { findLegStyle } from '@/core/document/queries';
import { updateLegStyle } from '@/core/edits/leg-edits';
import { buildDocument, buildDocumentWithCourse } from '@/test/fixtures/documents';
import { buildEditorContext } from '@/test/fixtures/editor';
import { buildMaskOverlay } from '@/test/fixtures/overlays';

const legAB = { kind: 'leg', legIndex: 1 };
const polygonItem = { kind: 'overlay', overlayId: 'area' };
const triangle = buildMaskOverlay('area', 'polygon', [
  [100, 100],
  [200, 100],
  [200, 500],
]);

function findAction(document, item, name, handleIndex = null) {
  const { model } = buildEditorContext(document, { activeCourseId: 'Blue' });
  return getSelectionActions(model, item, handleIndex).find(
    ({ labelKey }) => labelKey === `editor.selection.${name}`,
  );
}

test('"Add bend" splits the longest segment and selects the new bend', () => {
  const bent = updateLegStyle(buildDocumentWithCourse(), 'A', 'B', { bends: [{ x: 500, y: 200 }] });
  const { document, view } = findAction(bent, legAB, 'addBend').resolveOutcome();
  expect(findLegStyle(document, 'A', 'B').bends).toEqual([
    { x: 500, y: 200 },
    { x: 450, y: 400 },
  ]);
  expect(view.handleIndex).toBe(1);
});

test('removing the only bend of an unmarked leg leaves no leg style', () => {
  const bent = updateLegStyle(buildDocumentWithCourse(), 'A', 'B', { bends: [{ x: 500, y: 400 }] });
  expect(findAction(bent, legAB, 'removeBend', 0).resolveOutcome().document.legStyles).toEqual([]);
});

test('marking a leg keeps bends that were stored in the other direction', () => {
  const bends = [
    { x: 500, y: 500 },
    { x: 500, y: 300 },
  ];
  const bent = updateLegStyle(buildDocumentWithCourse(), 'B', 'A', { bends });
  const { document } = findAction(bent, legAB, 'marked').resolveOutcome();
  expect(document.legStyles).toHaveLength(1);
  expect(findLegStyle(document, 'B', 'A')).toMatchObject({ bends, marked: true });
});

test('"Add corner" splits the closing edge when that is the longest', () => {
  const { document } = findAction(
    buildDocument({ overlays: [triangle] }),
    polygonItem,
    'addCorner',
  ).resolveOutcome();
  expect(document.overlays[0].geometry.points).toEqual([
    { x: 150, y: 300 },
    ...triangle.geometry.points,
  ]);
});

test('a triangle offers no "Remove corner"', () => {
  expect(
    findAction(buildDocument({ overlays: [triangle] }), polygonItem, 'removeCorner', 0),
  ).toBeUndefined();
});

test.each(['title', 'descriptionPanel'])('the %s tool shows its hidden block', (kind) => {
  const layout = { ...DEFAULT_LAYOUT, showTitle: false, showDescPanel: false };
  const hidden = buildDocumentWithCourse({}, { layout, scaleDenominator: 3000 });
  const { document } = resolveBlockTool(buildEditorContext(hidden).model, kind);
  expect(buildEditorContext(document).model.page.regions[kind]).not.toBeNull();
});
