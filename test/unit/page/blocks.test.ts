import fc from 'fast-check';

import { DEFAULT_LAYOUT } from '@/core/document/defaults';
import { moveControl } from '@/core/edits/control-edits';
import {
  doRectsOverlap,
  getDistanceToRect,
  getRectCorners,
  isPointInRect,
} from '@/core/geometry/rect';
import { layOutPage } from '@/core/page/page-layout';
import { getPrintableArea } from '@/core/page/paper';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';
import { buildOverlay } from '@/test/fixtures/overlays';
import {
  buildDocumentFromPositions,
  buildPage,
  findByKey,
  listSubpaths,
  listTexts,
  PAGE_OPTIONS,
} from '@/test/support/map-page';

/** Fills landscape A4 at 1:5000. */
const FULL_PAGE_IMAGE = { imageWidth: 1485, imageHeight: 1050 };
const GRID_POSITIONS = Array.from({ length: 48 }, (_, index) => [
  100 + (index % 8) * 180,
  100 + Math.floor(index / 8) * 170,
]);

function isPrintable(bounds, pageSize) {
  return getRectCorners(bounds).every((corner) =>
    isPointInRect(corner, getPrintableArea(pageSize)),
  );
}

describe('title', () => {
  test("shows the map's name over the course's name and length", () => {
    expect(listTexts(buildPage(buildDocumentWithCourse()).scene, 'title')).toEqual([
      'Park',
      'Blue · 1.2 km',
    ]);
  });

  test('shows a custom title as typed', () => {
    const titleText = 'Forêt <5e> & "Ł"/2';
    expect(listTexts(buildPage(buildDocumentWithCourse({}, { titleText })).scene, 'title')[0]).toBe(
      titleText,
    );
  });

  test('adds the time when showTime is set', () => {
    const { scene } = buildPage(buildDocumentWithCourse({ layout: { showTime: true } }));
    expect(listTexts(scene, 'title')[1]).toBe('Blue · 1.2 km · 14 min');
  });

  test('rounds the length as the description panel does', () => {
    const positions = [
      [50, 500],
      [1420, 500],
    ];
    const { scene } = buildPage(buildDocumentFromPositions(positions, {}, FULL_PAGE_IMAGE));
    expect(
      listTexts(scene)
        .join(' ')
        .match(/[\d.]+(?=\skm)/g),
    ).toEqual(['1.4', '1.4']);
  });

  test('leaves its corner when a control is there', () => {
    const { regions } = buildPage(buildDocumentFromPositions([[80, 60]], {}, FULL_PAGE_IMAGE));
    expect(getDistanceToRect(regions.controls[0].centre, regions.title)).toBeGreaterThan(10);
  });
});

describe('scale block', () => {
  test('states the scale and the date', () => {
    const { scene } = buildPage(buildDocumentWithCourse(), { date: new Date(2027, 0, 9) });
    expect(listTexts(scene, 'scale')).toEqual(['1:5000 · 9 Jan 2027', '100 m']);
  });

  test('has a 20 mm bar for 100 m at 1:5000', () => {
    const [[left, right]] = listSubpaths(
      findByKey(buildPage(buildDocumentWithCourse()).scene, 'bar'),
    );
    expect(right.x - left.x).toBeCloseTo(20);
  });

  test('marks an uncalibrated map', () => {
    const { scene } = buildPage(buildDocumentWithCourse({}, { metresPerPixel: null }));
    expect(listTexts(scene, 'scale')).toEqual(['Not to scale']);
  });
});

describe('automatic description panel', () => {
  const denseDocument = buildDocumentFromPositions(GRID_POSITIONS, {}, FULL_PAGE_IMAGE);

  test('goes on a sheet of its own when it would cover a control', () => {
    const { regions, extraScenes } = buildPage(denseDocument);
    expect(regions.descriptionPanel).toBeNull();
    expect(listTexts(extraScenes[0])).toEqual(expect.arrayContaining(['31', '78']));
  });

  test('shows on the master map when it fits beside the image', () => {
    expect(buildPage(buildDocumentWithCourse(), {}, null).regions.descriptionPanel).not.toBeNull();
  });

  test('never covers the master map', () => {
    const page = buildPage(buildDocumentWithCourse({}, FULL_PAGE_IMAGE), {}, null);
    expect(page).toMatchObject({ regions: { descriptionPanel: null }, extraScenes: [] });
  });
});

test('a panel that the user placed shows on the master map', () => {
  const layout = { ...DEFAULT_LAYOUT, descPanelPos: { x: 100, y: 50 } };
  const { regions } = buildPage(
    buildDocumentWithCourse({}, { ...FULL_PAGE_IMAGE, layout }),
    {},
    null,
  );
  expect(regions.descriptionPanel).toMatchObject({ x: 100, y: 50 });
});

test('automatic blocks do not move when a control moves elsewhere', () => {
  const document = buildDocumentWithCourse({}, FULL_PAGE_IMAGE);
  const { title, descriptionPanel } = buildPage(document).regions;
  expect(buildPage(moveControl(document, 'B', { x: 900, y: 500 })).regions).toMatchObject({
    title,
    descriptionPanel,
  });
});

test('a title, panel and text that were placed at the edge are moved out of the outer 5 mm', () => {
  const layout = { titlePos: { x: -20, y: 0 }, descPanelPos: { x: 400, y: 400 } };
  const overlays = [
    buildOverlay('note', 'text', 'point', [[1470, 1040]], {
      text: 'Keep off the grass',
      fontPt: 12,
    }),
  ];
  const document = buildDocumentWithCourse(
    { layout },
    { ...FULL_PAGE_IMAGE, overlays, titleText: 'Long title '.repeat(12) },
  );
  const { blocks, context } = layOutPage(document, 'Blue', PAGE_OPTIONS);
  expect(blocks.map(({ bounds }) => isPrintable(bounds, context.size))).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

test('automatic blocks are printable and cover neither a control nor each other', () => {
  const fields = { ...FULL_PAGE_IMAGE, north: { style: 'arrow', angleDegrees: 0 } };
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(1485), fc.nat(1050)), { minLength: 4, maxLength: 12 }),
      (positions) => {
        const { blocks, content, context } = layOutPage(
          buildDocumentFromPositions(positions, {}, fields),
          'Blue',
          PAGE_OPTIONS,
        );
        for (const { bounds } of blocks) {
          const overlapped = [...content.controls, ...content.blocks].filter((rect) =>
            doRectsOverlap(rect, bounds),
          );
          expect(overlapped).toEqual([bounds]);
          expect(isPrintable(bounds, context.size)).toBe(true);
        }
      },
    ),
    { seed: 1 },
  );
});
