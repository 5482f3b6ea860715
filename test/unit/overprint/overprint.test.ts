import { DEFAULT_OVERPRINT_COLOUR } from '@/core/document/defaults';
import { moveControl, updateControl } from '@/core/edits/control-edits';
import { getDistance } from '@/core/geometry/point';
import { getBoundingRect } from '@/core/geometry/rect';
import { getSymbolRadius } from '@/core/overprint/control-symbols';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import {
  buildDocumentFromPositions,
  buildPage,
  expectPointNear,
  findByKey,
  listSubpaths,
  listTexts,
} from '@/test/support/map-page';

const listLegParts = ({ scene }) => listSubpaths(findByKey(scene, 'legs'));
const listSymbolParts = ({ scene }) =>
  listSubpaths(findByKey(scene, `symbols-0-${DEFAULT_OVERPRINT_COLOUR}`));
const listLabels = ({ scene }) => listTexts(scene, 'course');
const getCentre = ({ regions }, id) =>
  regions.controls.find(({ controlId }) => controlId === id).centre;

describe('symbols', () => {
  test('the start is a triangle of side 7 that points at the first control', () => {
    const page = buildPage(buildDocumentWithCourse());
    const [apex, corner] = listSymbolParts(page)[0];
    const centre = getCentre(page, 'S');
    expect(getDistance(apex, corner)).toBeCloseTo(7);
    expectPointNear(apex, centre.x + 7 / Math.sqrt(3), centre.y);
  });

  test('controls are 6 mm circles, and the finish is 7 and 5 mm', () => {
    const circles = listSymbolParts(buildPage(buildDocumentWithCourse())).slice(1);
    expect(circles.map((points) => Math.round(getBoundingRect(points).width))).toEqual([
      6, 6, 6, 7, 5,
    ]);
  });

  test('a 5 mm circle gives the 6 mm ISOM finish', () => {
    expect(getSymbolRadius('finish', 5)).toBe(3);
  });

  test('a finish at the start is drawn over the triangle', () => {
    const page = buildPage(buildDocumentWithCourse({ finishId: 'S' }));
    const [, [outerLeft], [innerLeft]] = listSymbolParts(page);
    const { x, y } = getCentre(page, 'S');
    expectPointNear(outerLeft, x - 3.5, y);
    expectPointNear(innerLeft, x - 2.5, y);
  });

  test('overlapping circles are cut where they meet', () => {
    const page = buildPage(
      buildDocumentFromPositions([
        [500, 400],
        [520, 400],
      ]),
    );
    const [arcStart, arcEnd] = listSymbolParts(page)[0];
    const { x, y } = getCentre(page, 'c0');
    expectPointNear(arcStart, x + 2, y + Math.sqrt(5));
    expectPointNear(arcEnd, x + 2, y - Math.sqrt(5));
  });

  test('coincident controls give finite coordinates', () => {
    const page = buildPage(
      buildDocumentFromPositions([
        [500, 400],
        [500, 400],
      ]),
    );
    expect(JSON.stringify(page.scene)).not.toMatch(/NaN|null/);
  });

  test("a control's colour reaches its circle and number but not its legs", () => {
    const { scene } = buildPage(
      updateControl(buildDocumentWithCourse(), 'A', { colour: '#0A5FD0' }),
    );
    expect(listSubpaths(findByKey(scene, 'symbols-0-#0A5FD0'))).toHaveLength(1);
    expect(findByKey(scene, 'A').fill).toBe('#0A5FD0');
    expect(findByKey(scene, 'legs').stroke).toBe(DEFAULT_OVERPRINT_COLOUR);
  });
});

describe('legs', () => {
  test("a leg stops 0.5 mm short of the circle's outer edge", () => {
    const page = buildPage(buildDocumentWithCourse());
    expect(getDistance(listLegParts(page)[1][0], getCentre(page, 'A'))).toBeCloseTo(3.675);
  });

  test('a leg is broken where it passes through another circle', () => {
    const page = buildPage(
      buildDocumentFromPositions([
        [100, 400],
        [900, 400],
        [700, 100],
        [500, 400],
      ]),
    );
    const [before, after] = listLegParts(page);
    expect(getDistance(before[1], after[0])).toBeCloseTo(2 * 3.675);
  });

  test('the later of two crossing legs has a 3.5 mm gap', () => {
    const parts = listLegParts(
      buildPage(
        buildDocumentFromPositions([
          [100, 400],
          [900, 400],
          [500, 100],
          [500, 700],
        ]),
      ),
    );
    expect(parts).toHaveLength(4);
    expect(getDistance(parts[2][1], parts[3][0])).toBeCloseTo(3.5);
  });

  test('a leg that is run in both directions is drawn once', () => {
    const document = buildDocumentFromPositions(
      [
        [100, 400],
        [900, 400],
      ],
      { controlIds: ['c0', 'c1', 'c0'] },
    );
    expect(listLegParts(buildPage(document))).toHaveLength(1);
  });

  test('a leg is broken under a number that lies on it', () => {
    const page = buildPage(
      buildDocumentWithCourse({
        manualNumberPos: { A: { dx: 0, dy: 12 } },
        layout: { autoNumbers: false },
      }),
    );
    const { bounds } = page.regions.numbers[0];
    const [, above, below] = listLegParts(page);
    expect(above[1].y).toBeCloseTo(bounds.y - 0.5);
    expect(below[0].y).toBeCloseTo(bounds.y + bounds.height + 0.5);
  });

  test('a leg follows its bend', () => {
    const legStyles = [{ fromId: 'A', toId: 'B', bends: [{ x: 500, y: 400 }], marked: false }];
    const page = buildPage(buildDocumentWithCourse({}, { legStyles }));
    expectPointNear(listLegParts(page)[1][1], page.scene.width / 2, page.scene.height / 2);
  });

  test('a marked leg is dashed', () => {
    const legStyles = [{ fromId: 'C', toId: 'F', bends: [], marked: true }];
    const page = buildPage(buildDocumentWithCourse({}, { legStyles }));
    expect(findByKey(page.scene, 'marked-legs').dash).toEqual([2, 0.75]);
    expect(listLegParts(page)).toHaveLength(3);
  });

  test('a leg runs through a crossing point without a gap', () => {
    const [arrival, departure] = listLegParts(
      buildPage(updateControl(buildDocumentWithCourse(), 'A', { kind: 'crossing' })),
    );
    expect(arrival[1]).toEqual(departure[0]);
  });

  test('a star has one leg per control', () => {
    expect(
      listLegParts(buildPage(buildDocumentWithCourse({ mode: 'star', finishId: null }))),
    ).toHaveLength(3);
  });

  test('a score course has no legs', () => {
    expect(
      findByKey(buildPage(buildDocumentWithCourse({ mode: 'score' })).scene, 'legs'),
    ).toBeUndefined();
  });
});

describe('labels', () => {
  test('a repeated control has one label with all its numbers', () => {
    const document = buildDocumentWithCourse({ controlIds: ['A', 'B', 'C', 'A'] });
    expect(listLabels(buildPage(document))).toEqual(['1/4', '2', '3']);
  });

  test('a score course shows codes, with points where set', () => {
    const document = updateControl(buildDocumentWithCourse({ mode: 'score' }), 'B', { points: 20 });
    expect(listLabels(buildPage(document))).toEqual(['31', '32(20)', '33']);
  });

  test('the all-controls map shows a label instead of its code', () => {
    const document = updateControl(buildDocumentWithCourse(), 'A', { label: 'Z' });
    expect(listLabels(buildPage(document, {}, null))).toEqual(['Z', '32', '33']);
  });

  test.each(['line', 'score', 'star'])(
    "hidden codes are nowhere on a participant's %s page",
    (mode) => {
      const { scene } = buildPage(buildDocumentWithCourse({ mode, hideCodes: true }));
      expect(listTexts(scene).join(' ')).not.toMatch(/3[123]/);
    },
  );

  test('the setter sees which letter stands for which hidden code', () => {
    const document = buildDocumentWithCourse({ mode: 'score', hideCodes: true });
    expect(listLabels(buildPage(document, { audience: 'setter' }))).toEqual([
      'A-31',
      'B-32',
      'C-33',
    ]);
  });
});

describe('copier mode', () => {
  const document = updateControl(buildDocumentWithCourse(), 'B', { colour: '#FF0000' });
  const page = buildPage(document, { copierMode: true });

  test('lightens the map', () => {
    expect(findByKey(page.scene, 'map').opacity).toBe(0.5);
  });

  test('draws a black overprint over a white casing', () => {
    const [casing, ...shapes] = findByKey(page.scene, 'course').shapes;
    expect(casing.stroke).toBe('#FFFFFF');
    expect(new Set(shapes.map((shape) => shape.stroke ?? shape.fill))).toEqual(
      new Set(['#000000']),
    );
  });

  test('writes out a colour that tells controls apart', () => {
    expect(listLabels(page)).toEqual(['1', '2 Red', '3']);
  });
});

describe('editor pages', () => {
  test('controls outside the course get regions while they are shown', () => {
    const page = buildPage(buildDocumentWithCourse({ controlIds: ['A'] }), {
      showOtherControls: true,
    });
    expect(page.regions.controls.map(({ controlId }) => controlId)).toEqual([
      'S',
      'A',
      'F',
      'B',
      'C',
    ]);
  });

  test('unchanged layers and shapes keep their identity after an edit', () => {
    const document = buildDocumentWithCourse();
    const before = buildPage(document, { isEditing: true }).scene;
    const after = buildPage(moveControl(document, 'C', { x: 120, y: 620 }), {
      isEditing: true,
    }).scene;
    const isReused = (key) => findByKey(before, key) === findByKey(after, key);
    expect(['map', 'scale', 'A', 'C', 'legs'].filter(isReused)).toEqual(['map', 'scale', 'A']);
  });
});
