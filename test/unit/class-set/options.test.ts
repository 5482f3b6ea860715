import { readdirSync, readFileSync } from 'node:fs';

import { generateClassSetInSteps } from '@/core/class-set/generate-class-set';
import { DEFAULT_REQUEST } from '@/core/class-set/request';
import { createRequest } from '@/core/class-set/settings';
import { deleteControl, updateControl } from '@/core/edits/control-edits';
import { doesPolylineEnterPolygon, getGeometryOutline } from '@/core/geometry/polygon';
import { buildSite } from '@/test/fixtures/sites';
import { generateAndMeasure, getMaxDeviation } from '@/test/support/class-set';

const SITE = buildSite();

test('the same seed gives the same set', () => {
  expect(generateAndMeasure(SITE, { seed: 7 }).orders).toEqual(
    generateAndMeasure(buildSite(), { seed: 7 }).orders,
  );
});

test('another seed gives another set', () => {
  expect(generateAndMeasure(SITE, { seed: 7 }).orders).not.toEqual(
    generateAndMeasure(SITE, { seed: 8 }).orders,
  );
});

test('the generator calls no function whose rounding depends on the engine', () => {
  const source = readdirSync('core/class-set')
    .map((name) => readFileSync(`core/class-set/${name}`))
    .join('');
  expect(source.match(/Math\.(?!abs|min|max|round|fround|floor|ceil|sqrt)\w+| \*\* /g)).toBeNull();
});

test('progress rises in many steps and stays within 0 to 1', () => {
  const fractions = [...generateClassSetInSteps(SITE, DEFAULT_REQUEST)];
  expect(new Set(fractions).size).toBeGreaterThan(20);
  expect([0, ...fractions, 1]).toEqual([0, ...fractions, 1].sort((a, b) => a - b));
});

test('a reachable target length is met within 1%', () => {
  const { lengths } = generateAndMeasure(SITE, { targetLengthMetres: 900 });
  expect(getMaxDeviation(lengths, 900)).toBeLessThan(0.01);
});

test('a target time is converted at the pace of the level', () => {
  const settings = {
    ...DEFAULT_REQUEST,
    target: { unit: 'minutes', value: 18 },
    level: 'intermediate',
  } as const;
  expect(createRequest(settings).targetLengthMetres).toBeCloseTo(2000);
});

test.each([
  [100, 'longerThanTarget'],
  [9000, 'shorterThanTarget'],
])(
  'an unreachable target of %i m gives nearly equal courses and is reported',
  (targetLengthMetres, kind) => {
    const set = generateAndMeasure(SITE, { targetLengthMetres });
    expect(set.lengthDeviation).toBeLessThan(0.03);
    expect(set.violations[0].kind).toBe(kind);
  },
);

test('easier and harder courses differ by a quarter', () => {
  const request = {
    courseCount: 3,
    controlsPerCourse: 8,
    easierCount: 1,
    harderCount: 1,
    targetLengthMetres: 800,
  };
  const { orders, lengths } = generateAndMeasure(SITE, request);
  expect(orders.map((order) => order.length)).toEqual([6, 8, 10]);
  expect(lengths.map((length) => Math.round(length / 20) * 20)).toEqual([600, 800, 1000]);
});

test('a control that is left out is not used', () => {
  expect(generateAndMeasure(SITE, { excludedControlIds: ['c35'] }).orders.flat()).not.toContain(
    'c35',
  );
});

test('a control that is out of use is not used', () => {
  const site = updateControl(SITE, 'c35', { postState: 'outOfUse' });
  expect(generateAndMeasure(site).orders.flat()).not.toContain('c35');
});

test.each(['class', 'starRotation', 'loops'])(
  'no leg of a %s set enters an out-of-bounds area',
  (kind) => {
    const geometry = {
      shape: 'ellipse',
      points: [
        { x: 230, y: 110 },
        { x: 310, y: 190 },
      ],
    };
    const site = {
      ...SITE,
      overlays: [{ id: 'pond', kind: 'outOfBounds', courseId: null, geometry }],
    };
    const { legs } = generateAndMeasure(site, { kind });
    expect(
      legs.filter(({ points }) => doesPolylineEnterPolygon(points, getGeometryOutline(geometry))),
    ).toEqual([]);
  },
);

test('bends count in the equal lengths', () => {
  const legStyles = SITE.controls
    .slice(0, 20)
    .map(({ id, x }) => ({ fromId: 'S', toId: id, bends: [{ x, y: 150 }], marked: false }));
  expect(generateAndMeasure({ ...SITE, legStyles }).lengthDeviation).toBeLessThan(0.01);
});

test.each([
  [true, 'F'],
  [false, 'S'],
])('with hasFinish %s, courses end at %s', (hasFinish, expected) => {
  expect(generateAndMeasure(buildSite({ hasFinish })).document.courses[0].finishId).toBe(expected);
});

test('a map with no start still gives equal courses', () => {
  expect(generateAndMeasure(deleteControl(SITE, 'S')).lengthDeviation).toBeLessThan(0.01);
});

test('an uncalibrated map ignores the target and gives the set that a calibrated one gives without', () => {
  const { orders } = generateAndMeasure(
    { ...SITE, metresPerPixel: null },
    { targetLengthMetres: 500 },
  );
  expect(orders).toEqual(generateAndMeasure(SITE).orders);
});

test('too few controls give shorter courses and report the violations', () => {
  const { orders, violations } = generateAndMeasure(buildSite({ controlCount: 4 }));
  expect(orders.map((order) => new Set(order).size)).toEqual(Array(10).fill(4));
  expect(violations).toEqual(
    expect.arrayContaining([
      { kind: 'fewerControls', count: 4 },
      { kind: 'sharedFirstControls', count: 6 },
    ]),
  );
});

test('controls that all coincide give a complete set', () => {
  const controls = SITE.controls.map((control) => ({ ...control, x: 5, y: 5 }));
  expect(generateAndMeasure({ ...SITE, controls }).orders.flat()).toHaveLength(60);
});

test('a second set takes the next letter', () => {
  const request = { courseCount: 2 };
  const { document } = generateAndMeasure(generateAndMeasure(SITE, request).document, request);
  expect(document.courses.map(({ name }) => name)).toEqual(['A1', 'A2', 'B1', 'B2']);
});

test('short loops return to the start even when the map has a finish', () => {
  const { document } = generateAndMeasure(buildSite({ hasFinish: true }), {
    kind: 'loops',
    controlsPerCourse: 3,
  });
  expect(document.courses[0]).toMatchObject({ startId: 'S', finishId: 'S' });
});

describe('a star rotation', () => {
  test.each([10, 20])('of %i teams sends no two to one control in a round', (courseCount) => {
    const { orders } = generateAndMeasure(SITE, { kind: 'starRotation', courseCount });
    const distinctCounts = orders[0].map(
      (_, round) => new Set(orders.map((order) => order[round])).size,
    );
    expect(distinctCounts).toEqual(Array(6).fill(courseCount));
  });

  test('has equal lengths', () => {
    expect(generateAndMeasure(SITE, { kind: 'starRotation' }).lengthDeviation).toBeLessThan(0.01);
  });

  test('with more teams than controls reports the sharing', () => {
    const { violations } = generateAndMeasure(SITE, { kind: 'starRotation', courseCount: 30 });
    expect(violations).toContainEqual({ kind: 'sharedRounds', count: 2 });
  });

  test('needs a start', () => {
    expect(() => generateAndMeasure(deleteControl(SITE, 'S'), { kind: 'starRotation' })).toThrow(
      'classSet.errors.noStart',
    );
  });
});
