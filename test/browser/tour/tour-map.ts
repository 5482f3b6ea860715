import { MAX_NAME_LENGTH } from '@/core/document/names';
import { buildControl, buildCourse } from '@/test/fixtures/documents';
import { buildLessonDocument } from '@/test/fixtures/lessons';
import { buildOverlay } from '@/test/fixtures/overlays';

/** Image pixels of the items that the tour taps. */
export const TOUR_POINTS = {
  control: { x: 800, y: 400 },
  leg: { x: 650, y: 400 },
  mask: { x: 100, y: 700 },
  puzzle: { x: 880, y: 720 },
  emptyGround: { x: 420, y: 250 },
};

export function createLongestName(prefix) {
  return `${prefix} Saint-Christophe-en-Brionnais intercommunal championships`
    .padEnd(MAX_NAME_LENGTH, '0')
    .slice(0, MAX_NAME_LENGTH);
}

function buildCentredOverlay(kind, { x, y }, fields) {
  const corners = [
    [x - 60, y - 50],
    [x + 60, y + 50],
  ];
  return buildOverlay(kind, kind, 'rectangle', corners, fields);
}

/** A map with something to show on every screen. `createName` turns a prefix into a name. */
export function buildTourMap(createName) {
  const lesson = buildLessonDocument({
    radiusMetres: 300,
    getControlFields: (index) => ({
      description: { c: null, d: '2.4', e: null, f: null, g: null, h: null },
      ...(index === 1 && { postState: 'needsRepair', postNote: createName('Loose') }),
      ...(index === 2 && { punchId: 'P0' }),
    }),
  });
  const butterfly = buildCourse('blue', ['C0', 'C1', 'C2', 'C0', 'C10', 'C11', 'C0'], {
    name: createName('Blue'),
    startId: 'S',
    finishId: 'F',
  });
  const puzzle = {
    src: { x: 40, y: 480, width: 120, height: 100 },
    dest: TOUR_POINTS.puzzle,
    rotation: 0,
    zoom: 1,
    mirrorH: false,
    mirrorV: false,
    hideSource: false,
  };
  return {
    ...lesson,
    name: createName('Park'),
    controls: [...lesson.controls, buildControl('F', 560, 540, { kind: 'finish' })],
    courses: [butterfly, ...lesson.courses],
    courseSets: [{ ...lesson.courseSets[0], name: createName('Year 5') }],
    overlays: [
      buildCentredOverlay('mask', TOUR_POINTS.mask, { maskInvert: false }),
      buildCentredOverlay('puzzle', TOUR_POINTS.puzzle, { puzzle }),
    ],
    exportedPageHashes: { blue: 'outdated' },
  };
}
