import fc from 'fast-check';

import { deletePunch } from '@/core/edits/punch-edits';
import { getLookAlikeKey } from '@/core/punch/pins';
import { createPresetPunches } from '@/core/punch/presets';
import { buildPunchShape } from '@/core/punch/punch-shape';
import { createTranslator } from '@/locales/translator';
import {
  buildPins,
  buildPunch,
  createIdGenerator,
  applyControlFields,
} from '@/test/fixtures/control-details';
import { buildDocumentWithCourse } from '@/test/fixtures/documents';

const getKey = (positions) => getLookAlikeKey(buildPins(positions));

test.each([
  ['rotation', ([row, column]) => [column, 6 - row]],
  ['mirroring', ([row, column]) => [row, 6 - column]],
  ['translation', ([row, column]) => [row + 2, column + 1]],
])('the look-alike key is invariant under %s', (_name, transform) => {
  const patterns = fc.array(fc.tuple(fc.nat(4), fc.nat(4)), { minLength: 1 });
  fc.assert(
    fc.property(patterns, (positions) => {
      expect(getKey(positions.map(transform))).toBe(getKey(positions));
    }),
    { seed: 1 },
  );
});

test('the look-alike key distinguishes pin spacing', () => {
  expect(
    getKey([
      [0, 0],
      [0, 2],
    ]),
  ).not.toBe(
    getKey([
      [0, 0],
      [0, 3],
    ]),
  );
});

test('the 48 presets include no look-alikes', () => {
  const presets = createPresetPunches('map', createIdGenerator(), createTranslator('en'));
  expect(presets).toHaveLength(48);
  expect(new Set(presets.map(({ pins }) => getLookAlikeKey(pins))).size).toBe(48);
});

test('a pin is drawn at its row and column', () => {
  const { data } = buildPunchShape(buildPins([[0, 6]]), { x: 0, y: 0, width: 100, height: 100 });
  // The circle has its centre at (83, 17) and a radius of 5, and starts at its leftmost point.
  expect(data.match(/M[\d .]+/g)).toEqual(['M78 17']);
});

test('deleting a punch clears it from its controls only', () => {
  const punches = [buildPunch('P', [[0, 0]]), buildPunch('Q', [[1, 1]])];
  const document = applyControlFields(buildDocumentWithCourse({}, { punches }), {
    A: { punchId: 'P' },
    B: { punchId: 'Q' },
  });
  expect(deletePunch(document, 'P').controls.map(({ punchId }) => punchId)).toEqual([
    null,
    null,
    'Q',
    null,
    null,
  ]);
});
