import {
  buildPpenNode,
  buildPpenSplit,
  buildPpenXml,
  readEvent,
} from '@/test/fixtures/course-files';
import { getRefusalMessage, importDocument, summariseCourses } from '@/test/support/course-import';

const BENT_LEG =
  '<leg start-control="2" end-control="3"><flagging kind="all"/><bends><location x="70.5" y="20"/></bends></leg>';

function importControl(controlChildren) {
  const document = importDocument(buildPpenXml({ controlChildren }));
  return { document, control: document.controls.find(({ code }) => code === 31) };
}

function listOrders(nodes) {
  return summariseCourses(importDocument(buildPpenXml({ nodes }))).map(
    ({ name, codes }) => `${name}: ${codes}`,
  );
}

test('description symbols, sizes and text are imported', () => {
  const { control } = importControl(
    '<description box="D" iof-2004-ref="1.10"/><description box="F">8 x 4</description><description-text>Oak</description-text>',
  );
  expect(control).toMatchObject({ description: { c: null, d: '1.10', f: '8x4' }, text: 'Oak' });
});

test('a punch pattern is imported with its top row first', () => {
  const rows = ['0100000', ...Array(5).fill('0000000'), '0000001'];
  const { document, control } = importControl(
    `<punch-pattern size="7">${rows.join('\n')}</punch-pattern>`,
  );
  const { pins } = document.punches.find(({ id }) => id === control.punchId);
  expect(pins.flatMap((isSet, index) => (isSet ? index : []))).toEqual([1, 48]);
});

test.each([
  ['<punch-pattern size="3">101 010 101</punch-pattern>', 'punch'],
  ['<description box="D" iof-2004-ref="7.99"/>', 'unknownSymbol'],
  ['<circle-gaps scale="10000">10:40</circle-gaps>', 'circleGaps'],
])('%s is reported with its control', (controlChildren, kind) => {
  expect(readEvent(buildPpenXml({ controlChildren })).omissions).toEqual([{ kind, subject: '31' }]);
});

test.each(['XWS', '7', '045', '1200'])('code %s becomes a label', (code) => {
  const document = importDocument(buildPpenXml().replace('>31<', `>${code}<`));
  expect(document.controls[1]).toMatchObject({ code: null, label: code });
});

test('a bend counts in the length', () => {
  expect(
    summariseCourses(importDocument(buildPpenXml({ extraElements: BENT_LEG })))[0].lengthM,
  ).toBe(1400);
});

test('a leg that is bent in one direction only is reported', () => {
  const nodes = [buildPpenNode(1, 2, 2), buildPpenNode(2, 3, 3), buildPpenNode(3, 2, null)];
  expect(readEvent(buildPpenXml({ nodes, extraElements: BENT_LEG })).omissions).toEqual([
    { kind: 'oneWayLeg', subject: '31–32' },
  ]);
});

test('a dragged number is converted to paper millimetres with y downward', () => {
  const nodes = [buildPpenNode(1, 2, null, { children: '<number-location x="3" y="2"/>' })];
  const xml = buildPpenXml({ nodes }).replace('</name>', '</name><options print-scale="5000"/>');
  expect(Object.values(importDocument(xml).courses[0].manualNumberPos)).toEqual([
    { dx: 6, dy: -4 },
  ]);
});

test('a course with a dragged number is imported in manual number mode', () => {
  const nodes = [buildPpenNode(1, 2, null, { children: '<number-location x="3" y="2"/>' })];
  expect(importDocument(buildPpenXml({ nodes })).courses[0].layout.autoNumbers).toBe(false);
});

test('a score course is imported with its points', () => {
  const nodes = [buildPpenNode(1, 2, null, { attributes: 'points="20"' })];
  const document = importDocument(
    buildPpenXml({ nodes }).replace('"normal"><name>', '"score"><name>'),
  );
  expect([document.courses[0].mode, document.controls[1].points]).toEqual(['score', 20]);
});

test.each(['crossing-point', 'map-exchange'])('a %s keeps its position in the route', (kind) => {
  const xml = buildPpenXml().replace('kind="normal"><code>32</code>', `kind="${kind}">`);
  expect(summariseCourses(importDocument(xml))).toMatchObject([{ codes: ['31'], lengthM: 1000 }]);
});

test('special objects belong to the map or to the listed course', () => {
  const document = importDocument(
    buildPpenXml({
      extraElements: `
        <special-object kind="out-of-bounds">
          <location x="1" y="1"/><location x="9" y="1"/><location x="5" y="9"/><courses all="true"/>
        </special-object>
        <special-object kind="water"><location x="5" y="5"/><courses><course course="1"/></courses></special-object>`,
    }),
  );
  expect(document.overlays).toMatchObject([
    { kind: 'outOfBounds', courseId: null },
    { symbol: 'water', courseId: document.courses[0].id },
  ]);
});

test('each branch of a fork becomes a course', () => {
  const fork = buildPpenSplit('fork', 2, 9, [
    [2, 4],
    [3, 9],
  ]);
  const nodes = [
    buildPpenNode(1, 1, 2),
    ...fork,
    buildPpenNode(4, 3, 9),
    buildPpenNode(9, 4, null),
  ];
  expect(listOrders(nodes)).toEqual(['Été A: 31,32', 'Été B: 31']);
});

test('each order of the loops becomes a course', () => {
  const hub = buildPpenSplit('loop', 1, 1, [
    [1, 9],
    [2, 4],
    [3, 5],
  ]);
  const nodes = [...hub, buildPpenNode(4, 2, 1), buildPpenNode(5, 3, 1), buildPpenNode(9, 4, null)];
  expect(listOrders(nodes)).toEqual(['Été AB: 31,32', 'Été BA: 32,31']);
});

const FORTY_FORKS = Array.from({ length: 40 }, (_, index) =>
  buildPpenSplit('fork', 2, index + 2, [
    [index + 1, index + 2],
    [index + 101, index + 2],
  ]),
).flat();
const TWENTY_LOOPS = buildPpenSplit('loop', 2, 1, [
  [1, null],
  ...Array.from({ length: 20 }, (_, index) => [index + 2, 1]),
]);

test.each([
  [
    'a link cycle',
    [buildPpenNode(1, 2, 2), buildPpenNode(2, 3, 1)],
    'course “Été” link to each other',
  ],
  [
    'a fork that leads back to itself',
    buildPpenSplit('fork', 2, 9, [
      [1, 1],
      [2, 1],
    ]),
    'cycle',
  ],
  ['a link to nothing', [buildPpenNode(1, 2, 7)], 'Part of course “Été” is missing'],
  ['forty forks in a row', [...FORTY_FORKS, buildPpenNode(41, 4, null)], 'more than 1000 courses'],
  ['twenty loops', TWENTY_LOOPS, 'more than 1000 courses'],
])('a course with %s is refused', (_case, nodes, expected) => {
  expect(getRefusalMessage(buildPpenXml({ nodes }))).toMatch(expected);
});
