import { buildDescription, buildPunch, applyControlFields } from '@/test/fixtures/control-details';
import { buildCourse, buildDocumentWithCourse, MAP_ID } from '@/test/fixtures/documents';
import { buildPuzzleSettings } from '@/test/fixtures/overlays';

const PUNCHES = [
  buildPunch('row', [
    [0, 0],
    [0, 1],
  ]),
  buildPunch('column', [
    [3, 3],
    [4, 3],
  ]),
  buildPunch('wideRow', [
    [0, 0],
    [0, 2],
  ]),
  buildPunch('dot', [[3, 3]]),
];
const COMPETITION = { type: 'competition' };
const BOULDER = buildDescription({ d: '2.4' });

/** In the base map, control A is at (400, 200) in the image and at (128.5, 65) mm on the page. */
function buildMap({ course = {}, map = {}, controls = {} }) {
  return applyControlFields(buildDocumentWithCourse(course, map), controls);
}

function buildMapWithPunches([a, b, c], map = {}) {
  return buildMap({
    map: { punches: PUNCHES, ...map },
    controls: { A: { punchId: a }, B: { punchId: b }, C: { punchId: c } },
  });
}

function buildMapWithOverlay(fields) {
  const geometry = { shape: 'rectangle', points: [] };
  return buildMap({
    map: { overlays: [{ id: 'overlay', mapId: MAP_ID, courseId: 'Blue', geometry, ...fields }] },
  });
}

/** The piece is 100 px wide, and the circle of control A reaches x = 415. */
function buildMapWithPieceAt(x) {
  const src = { x: 700, y: 600, width: 100, height: 100 };
  const puzzle = buildPuzzleSettings({ src, dest: { x, y: 200 } });
  return buildMapWithOverlay({ kind: 'puzzle', puzzle });
}

/** The leg from A to B runs along x = 400. */
function buildMapWithAreaFrom(x) {
  const points = [
    { x, y: 350 },
    { x: 500, y: 450 },
  ];
  return buildMapWithOverlay({ kind: 'outOfBounds', geometry: { shape: 'rectangle', points } });
}

function buildCourses(blueIds, redIds, redFields = {}, blueFields = {}) {
  return [
    buildCourse('Blue', blueIds, { startId: 'S', ...blueFields }),
    buildCourse('Red', redIds, { startId: 'S', ...redFields }),
  ];
}

function buildMapWithSeparation(metres, course = COMPETITION, fields = {}) {
  return buildMap({ course, controls: { A: fields, B: { y: 200 + metres, ...fields } } });
}

/** For each check, a map that raises it and the nearest maps that do not. */
export const CHECK_CASES = [
  {
    kind: 'noStart',
    document: buildMap({ course: { startId: null } }),
    nearMisses: [buildMap({ course: { finishId: null } })],
    message: 'Blue has no start.',
    fixLabel: 'Use the map’s start',
  },
  {
    kind: 'offPage',
    document: buildMap({ course: { scaleDenominator: 2000 } }),
    nearMisses: [buildMap({ course: { scaleDenominator: 2100 } })],
    message: 'Start, 31, 32 and 33 are off the printed page of Blue.',
    fixLabel: 'Turn the paper',
  },
  {
    kind: 'underPanel',
    document: buildMap({ course: { layout: { descPanelPos: { x: 131, y: 50 } } } }),
    nearMisses: [
      buildMap({ course: { layout: { descPanelPos: { x: 132, y: 50 } } } }),
      buildMap({ course: { layout: { descPanelPos: { x: 131, y: 50 }, showDescPanel: false } } }),
    ],
    message: 'The descriptions panel covers 31 on Blue.',
    fixLabel: 'Move the panel clear',
  },
  {
    kind: 'underTitle',
    document: buildMap({ map: { titlePos: { x: 131, y: 62 } } }),
    nearMisses: [buildMap({ map: { titlePos: { x: 132, y: 62 } } })],
    message: 'The title covers 31 on Blue and the all-controls map.',
    fixLabel: 'Move the title clear',
  },
  {
    kind: 'underPiece',
    document: buildMapWithPieceAt(464),
    nearMisses: [buildMapWithPieceAt(466)],
    message: 'A puzzle piece covers 31 on Blue.',
  },
  {
    kind: 'duplicateCode',
    document: buildMap({ controls: { A: { label: 'k' }, B: { label: 'K' } } }),
    nearMisses: [buildMap({ controls: { A: { label: '32' }, B: { label: '31' } } })],
    message: 'k and K print the same code or label.',
  },
  {
    kind: 'samePunch',
    document: buildMapWithPunches(['row', 'row', 'dot']),
    nearMisses: [
      buildMapWithPunches(['row', 'row', 'dot'], { courses: buildCourses(['A', 'C', 'A'], ['B']) }),
    ],
    message: '31 and 32 have the same punch on Blue.',
    fixLabel: 'Give them different punches',
  },
  {
    kind: 'lookAlikePunch',
    document: buildMapWithPunches(['row', 'column', 'dot']),
    nearMisses: [buildMapWithPunches(['row', 'wideRow', 'dot'])],
    message: 'The punches of 31 and 32 on Blue match when turned, mirrored or shifted.',
    fixLabel: 'Give them different punches',
  },
  {
    kind: 'outOfBounds',
    document: buildMapWithAreaFrom(399),
    nearMisses: [
      buildMapWithAreaFrom(401),
      {
        ...buildMapWithAreaFrom(399),
        legStyles: [{ fromId: 'A', toId: 'B', bends: [{ x: 380, y: 400 }], marked: false }],
      },
      {
        ...buildMapWithAreaFrom(399),
        legStyles: [{ fromId: 'A', toId: 'B', bends: [], marked: true }],
      },
    ],
    message: 'The leg between 31 and 32 on Blue crosses an out-of-bounds area.',
  },
  {
    kind: 'upsideDownCode',
    document: buildMap({ controls: { A: { code: 86 }, B: { code: 98 } } }),
    nearMisses: [
      buildMap({ controls: { A: { code: 86 }, B: { code: 89 }, C: { code: 69 } } }),
      buildMap({ controls: { A: { label: '6' }, B: { label: '9' } } }),
    ],
    message: '86 and 98 read as each other when upside down.',
    fixLabel: 'Change 98 to 31',
  },
  {
    kind: 'tooClose',
    document: buildMapWithSeparation(29.9),
    nearMisses: [buildMapWithSeparation(30), buildMapWithSeparation(10, { type: 'discovery' })],
    message: '31 and 32 are 29 m apart. A competition needs 30 m.',
  },
  {
    kind: 'tooClose',
    document: buildMapWithSeparation(14, { ...COMPETITION, scaleDenominator: 4000 }),
    nearMisses: [buildMapWithSeparation(15, { ...COMPETITION, scaleDenominator: 4000 })],
    message: '31 and 32 are 14 m apart. A competition needs 15 m.',
  },
  {
    kind: 'tooCloseOnSameFeature',
    document: buildMapWithSeparation(59, COMPETITION, { description: BOULDER }),
    nearMisses: [
      buildMapWithSeparation(60, COMPETITION, { description: BOULDER }),
      buildMapWithSeparation(59),
    ],
    message: '31 and 32 are 59 m apart on the same kind of feature. A competition needs 60 m.',
  },
  {
    kind: 'opposingLegs',
    document: buildMap({
      map: { courses: buildCourses(['A', 'B'], ['B', 'A'], COMPETITION, COMPETITION) },
    }),
    nearMisses: [
      buildMap({
        map: { courses: buildCourses(['A', 'B'], ['A', 'B'], COMPETITION, COMPETITION) },
      }),
      buildMap({ map: { courses: buildCourses(['A', 'B'], ['B', 'A'], COMPETITION) } }),
    ],
    message: 'The leg between 31 and 32 is run in both directions on Blue and Red.',
  },
  {
    kind: 'dogLeg',
    // The legs meet at control B at 29° here, and at 31° in the near miss.
    document: buildMap({ controls: { C: { x: 289, y: 400 } } }),
    nearMisses: [
      buildMap({ controls: { C: { x: 280, y: 400 } } }),
      buildMap({ course: { mode: 'star' } }),
    ],
    message: 'Dog-leg at 32 on Blue: runners leave the way they came and give the control away.',
  },
  {
    kind: 'missingPunch',
    document: buildMapWithPunches(['row', null, 'dot']),
    nearMisses: [buildMapWithPunches([null, null, null])],
    message: '32 has no punch, but other controls do.',
    fixLabel: 'Give it a punch',
  },
  {
    kind: 'missingPoints',
    document: buildMap({
      course: { mode: 'score' },
      controls: { A: { points: 10 }, B: { points: 20 } },
    }),
    nearMisses: [
      buildMap({ course: { mode: 'score' } }),
      buildMap({ controls: { A: { points: 10 } } }),
    ],
    message: '33 has no points on Blue, but other controls do.',
    fixLabel: 'Set to 10 points',
  },
  {
    kind: 'missingDescription',
    document: buildMap({ controls: { A: { text: 'Gate' }, B: { description: BOULDER } } }),
    nearMisses: [
      buildMap({
        controls: { A: { text: 'Gate' }, B: { description: BOULDER }, C: { text: 'Oak' } },
      }),
    ],
    message: '33 has no description, but other controls do.',
  },
  {
    kind: 'coarseImage',
    document: buildMap({ course: { scaleDenominator: 3900 } }),
    nearMisses: [buildMap({ course: { scaleDenominator: 4000 } })],
    message:
      'The image prints at 99 dpi on Blue, and looks blocky below 100. Print it smaller or use a sharper image.',
  },
  {
    kind: 'unusedControl',
    document: buildMap({ course: { controlIds: ['A', 'B'] } }),
    nearMisses: [
      buildMap({ map: { courses: [] } }),
      buildMap({ course: { controlIds: ['A', 'B'] }, controls: { C: { postState: 'outOfUse' } } }),
    ],
    message: '33 is not used in any course.',
    fixLabel: 'Delete it from the map',
  },
];
