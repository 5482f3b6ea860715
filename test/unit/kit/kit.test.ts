import { findPunch } from '@/core/document/queries';
import { copyKit } from '@/core/kit/copy-kit';
import { assignDistinctPunches } from '@/core/kit/distinct-punches';
import { labelControls, renumberCodes } from '@/core/kit/numbering';
import { getLookAlikeKey } from '@/core/punch/pins';
import { createTranslator } from '@/locales/translator';
import { buildPunch, createIdGenerator } from '@/test/fixtures/control-details';
import { buildControl, buildDocument } from '@/test/fixtures/documents';

const translator = createTranslator('en');
const ROW = buildPunch('row', [
  [0, 0],
  [0, 1],
]);
const COLUMN = buildPunch('column', [
  [0, 0],
  [1, 0],
]);
const DOT = buildPunch('dot', [[3, 3]]);

function buildMap(controlFields, punches = []) {
  const controls = controlFields.map((fields, index) => buildControl(`c${index}`, 0, 0, fields));
  return buildDocument({ controls, punches });
}

const getValues = (document, field) => document.controls.map((control) => control[field]);
const assignPunches = (document) =>
  assignDistinctPunches(document, createIdGenerator(), translator);

describe('codes and labels', () => {
  const document = buildMap([{ kind: 'start' }, { code: 90 }, { code: null }, { code: 40 }]);

  test('renumbering keeps the order of the codes', () => {
    expect(getValues(renumberCodes(document, 997), 'code')).toEqual([null, 998, 999, 997]);
  });

  test.each([30, 998])('renumbering from %i is refused', (firstCode) => {
    expect(renumberCodes(document, firstCode)).toBe(document);
  });

  test.each([
    ['numbers', [null, '2', '3', '1']],
    ['letters', [null, 'B', 'C', 'A']],
  ])('labelling with %s follows the codes', (scheme, expectedLabels) => {
    expect(getValues(labelControls(document, scheme), 'label')).toEqual(expectedLabels);
  });

  test('removing the labels restores the unlabelled map', () => {
    expect(labelControls(labelControls(document, 'letters'), 'none')).toEqual(document);
  });
});

describe('distinct punches', () => {
  test('only the later of two look-alikes is replaced', () => {
    const document = buildMap(
      [
        { code: 31, punchId: 'row' },
        { code: 32, punchId: 'column' },
      ],
      [ROW, COLUMN, DOT],
    );
    expect(getValues(assignPunches(document), 'punchId')).toEqual(['row', 'dot']);
  });

  test('the library is extended to serve 969 controls', () => {
    const result = assignPunches(
      buildMap(Array.from({ length: 969 }, (_, index) => ({ code: 31 + index }))),
    );
    const keys = result.controls.map(({ punchId }) =>
      getLookAlikeKey(findPunch(result, punchId).pins),
    );
    expect(new Set(keys).size).toBe(969);
  });

  test('a map with distinct punches is unchanged', () => {
    const document = buildMap([{ code: 31, punchId: 'row' }], [ROW]);
    expect(assignPunches(document)).toBe(document);
  });
});

describe('copying a kit', () => {
  const source = buildMap(
    [
      { code: 50, label: 'A', punchId: 'row' },
      { code: 60, label: 'B', punchId: 'dot' },
    ],
    [ROW, DOT],
  );
  const copySourceKit = (document) => copyKit(document, source, createIdGenerator());

  test('each code is copied with its label and punch', () => {
    const result = copySourceKit(buildMap([{ code: 31 }, { code: 32 }]));
    const flags = result.controls.map(({ code, label, punchId }) => [
      code,
      label,
      findPunch(result, punchId).pins,
    ]);
    expect(flags).toEqual([
      [50, 'A', ROW.pins],
      [60, 'B', DOT.pins],
    ]);
  });

  test('a control that already has a code of the kit keeps it', () => {
    const result = copySourceKit(buildMap([{ code: 31 }, { code: 32 }, { code: 50 }]));
    expect(getValues(result, 'code')).toEqual([60, 32, 50]);
  });

  test('a surplus control loses a label that the kit also has', () => {
    const result = copySourceKit(buildMap([{ code: 31 }, { code: 32 }, { code: 33, label: 'a' }]));
    expect(getValues(result, 'label')).toEqual(['A', 'B', null]);
  });

  test('copying a second time changes nothing', () => {
    const result = copySourceKit(buildMap([{ code: 31 }, { code: 32 }]));
    expect(copySourceKit(result)).toBe(result);
  });
});
