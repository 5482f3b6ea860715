import { resolveCourse } from '@/core/course/resolve-course';
import {
  buildDescriptionColumns,
  buildDescriptionSheet,
  measureDescriptionSheet,
} from '@/core/descriptions/description-sheet';
import { listSheetRows } from '@/core/descriptions/sheet-rows';
import { moveControl } from '@/core/edits/control-edits';
import { createTranslator } from '@/locales/translator';
import { buildDescription, applyControlFields } from '@/test/fixtures/control-details';
import { buildControl, buildDocument, buildDocumentWithCourse } from '@/test/fixtures/documents';

const OPTIONS = {
  translator: createTranslator('en'),
  cellMm: 6,
  style: 'symbols',
  maxSize: { width: 280, height: 200 },
  audience: 'participant',
};

function buildSheet(document, options = {}) {
  return buildDescriptionSheet(document, resolveCourse(document, 'Blue'), {
    ...OPTIONS,
    ...options,
  });
}

const getShapes = (sheet, kind) => sheet.shapes[0].shapes.filter((shape) => shape.kind === kind);
const getTexts = (sheet) => getShapes(sheet, 'text').map(({ text }) => text);

function getRowKinds(document) {
  return listSheetRows(resolveCourse(document, 'Blue'))
    .slice(2)
    .map((row) => row.instruction ?? row.kind);
}

function buildDocumentVia(extraControl, controlIds, legStyles = []) {
  const document = buildDocumentWithCourse({ controlIds }, { legStyles });
  return { ...document, controls: [...document.controls, extraControl] };
}

function buildDocumentWithControls(controlCount) {
  const description = buildDescription({ d: '2.4', e: '8.1', g: '11.1N' });
  const controls = Array.from({ length: controlCount }, (_, index) =>
    buildControl(`c${index}`, index, index, { code: 31 + index, description }),
  );
  return buildDocument({ controls });
}

const buildMarkedLeg = (fromId, toId) => ({ fromId, toId, bends: [], marked: true });
const CROSSING = buildControl('X', 100, 500, { kind: 'crossing' });

describe('texts', () => {
  test('a line course has its title, length, climb, numbers, codes and finish distance', () => {
    const sheet = buildSheet(buildDocumentWithCourse({ climbMetres: 43 }));
    expect(getTexts(sheet).join('|')).toBe('Park|Blue|1.2 km|45 m|1|31|2|32|3|33|200 m');
  });

  test('an uncalibrated course has no distances', () => {
    const sheet = buildSheet(buildDocumentWithCourse({}, { metresPerPixel: null }));
    expect(getTexts(sheet).join('|')).toBe('Park|Blue|3 controls|1|31|2|32|3|33');
  });

  test('a score course has points instead of numbers', () => {
    const document = applyControlFields(buildDocumentWithCourse({ mode: 'score' }), {
      A: { points: 10 },
      B: { points: 20 },
    });
    expect(getTexts(buildSheet(document)).join('|')).toBe(
      'Park|Blue|3 controls|30 pts|10|31|20|32|33',
    );
  });

  test('a score course lists its controls by code', () => {
    const document = buildDocumentWithCourse({ mode: 'score', controlIds: ['C', 'A', 'B'] });
    expect(getTexts(buildSheet(document)).slice(-3)).toEqual(['31', '32', '33']);
  });

  test('hidden codes are printed for the setter only', () => {
    const document = buildDocumentWithCourse({ hideCodes: true });
    expect(getTexts(buildSheet(document, { audience: 'setter' }))).toContain('31');
    expect(getTexts(buildSheet(document))).not.toContain('31');
  });

  test.each([
    ['symbols', false],
    ['words', true],
    ['both', true],
  ])('style %s words the symbols: %s', (style, expected) => {
    const document = applyControlFields(buildDocumentWithCourse(), {
      A: { description: buildDescription({ d: '2.4' }) },
    });
    expect(getTexts(buildSheet(document, { style })).includes('Boulder')).toBe(expected);
  });

  test('a symbol sheet prints the free text of a control without symbols', () => {
    const document = applyControlFields(buildDocumentWithCourse(), { A: { text: 'Slide' } });
    expect(getTexts(buildSheet(document))).toContain('Slide');
  });

  test('column F uses the decimal comma in French', () => {
    const document = applyControlFields(buildDocumentWithCourse(), {
      A: { description: buildDescription({ f: '0.5/3' }) },
    });
    const sheet = buildSheet(document, { translator: createTranslator('fr') });
    expect(getTexts(sheet)).toEqual(expect.arrayContaining(['0,5', '3,0']));
  });
});

describe('instruction rows', () => {
  test('marked legs give a taped route and a taped finish', () => {
    const legStyles = [buildMarkedLeg('A', 'B'), buildMarkedLeg('C', 'F')];
    expect(getRowKinds(buildDocumentWithCourse({}, { legStyles })).join()).toBe(
      'start,visit,markedRoute,visit,visit,markedFinish',
    );
  });

  test('tapes from a crossing point to the finish give a funnel', () => {
    const document = buildDocumentVia(CROSSING, ['C', 'X'], [buildMarkedLeg('X', 'F')]);
    expect(getRowKinds(document).join()).toBe('start,visit,mandatoryCrossing,funnelFinish');
  });

  test('the finish distance runs from the last control, through crossing points', () => {
    expect(getTexts(buildSheet(buildDocumentVia(CROSSING, ['C', 'X']))).at(-1)).toBe('200 m');
  });

  test('a second start is a map exchange', () => {
    const document = buildDocumentVia(buildControl('S2', 500, 500, { kind: 'start' }), [
      'A',
      'S2',
      'B',
    ]);
    expect(getRowKinds(document).join()).toBe('start,visit,mapExchange,start,visit,unmarkedFinish');
  });

  test('a return to the start is not a map exchange', () => {
    const document = buildDocumentWithCourse({ controlIds: ['A', 'S', 'B'], finishId: 'S' });
    expect(getRowKinds(document).join()).toBe('start,visit,start,visit,unmarkedFinish');
  });
});

describe('layout', () => {
  test('a long sheet splits into columns of equal height', () => {
    expect(buildSheet(buildDocumentWithControls(38)).size).toEqual({ width: 99, height: 120 });
  });

  test('a sheet that exceeds maxSize counts the controls that it omits', () => {
    const sheet = buildSheet(buildDocumentWithControls(300), {
      maxSize: { width: 50, height: 40 },
    });
    expect(sheet.size).toEqual({ width: 32, height: 40 });
    expect(getTexts(sheet).slice(-2)).toEqual(['37', 'and 293 more controls']);
  });

  test('loose columns omit no control', () => {
    const document = buildDocumentWithControls(300);
    const columns = buildDescriptionColumns(document, resolveCourse(document, null), {
      ...OPTIONS,
      maxHeight: 200,
    });
    expect(columns.flatMap(getTexts).filter((text) => /^\d+$/.test(text))).toHaveLength(300);
  });

  test('measuring gives the size of the drawn sheet', () => {
    const document = buildDocumentWithControls(200);
    expect(measureDescriptionSheet(resolveCourse(document, null), OPTIONS)).toEqual(
      buildSheet(document).size,
    );
  });
});

describe('rendering cost', () => {
  test('the path count does not grow with the row count', () => {
    const countPaths = (controlCount) =>
      getShapes(buildSheet(buildDocumentWithControls(controlCount)), 'path').length;
    expect(countPaths(100)).toBe(countPaths(3));
  });

  test('shape keys are unique', () => {
    const keys = buildSheet(buildDocumentWithControls(60), { style: 'both' }).shapes[0].shapes.map(
      ({ key }) => key,
    );
    expect(new Set(keys).size).toBe(keys.length);
  });

  test('moving one control keeps the text shapes of the other rows', () => {
    const document = buildDocumentWithCourse();
    const findCodeShape = (source) =>
      getShapes(buildSheet(source), 'text').find(({ text }) => text === '32');
    expect(findCodeShape(moveControl(document, 'A', { x: 1, y: 1 }))).toBe(findCodeShape(document));
  });
});
