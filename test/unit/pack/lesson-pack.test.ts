import { buildExportPages, DEFAULT_EXPORT_SETTINGS } from '@/core/export/export-pages';
import { getSimilarityScale } from '@/core/geometry/similarity';
import { buildLessonPack } from '@/core/pack/lesson-pack';
import { findPackScale } from '@/core/pack/pack-scale';
import { createPackSettings } from '@/core/pack/pack-settings';
import { PAPER_FORMATS } from '@/core/page/paper';
import { paintScene } from '@/core/scene/svg-painter';
import { buildLessonDocument, createPrintContext } from '@/test/fixtures/lessons';
import { findByKey } from '@/test/support/map-page';
import { listPrintedLabels, listPrintedTexts, runToCompletion } from '@/test/support/printed-pages';

const NO_TEACHER_PAGES = {
  includeAnswerKey: false,
  includeFlagList: false,
  includeTeamGrid: false,
};

function buildPack(document, changes = {}) {
  const settings = { ...createPackSettings(document, null), ...changes };
  return runToCompletion(buildLessonPack(settings, createPrintContext(document)));
}

/** The pages that one teacher's option adds. */
function buildTeacherPages(document, changes) {
  const { pages } = buildPack(document, { ...NO_TEACHER_PAGES, ...changes });
  return pages.slice(buildPack(document, NO_TEACHER_PAGES).pages.length);
}

function getImageScale({ layers }) {
  return getSimilarityScale(layers.find(({ kind }) => kind === 'image').transform);
}

test('the default pack has a sheet per course and four pages for the teacher', () => {
  const { pages, exceptions } = buildPack(buildLessonDocument({ courseCount: 10 }));
  expect(pages).toHaveLength(14);
  expect(Object.values(exceptions).flat()).toEqual([]);
});

test('map and blank card share a sheet', () => {
  const [page] = buildPack(buildLessonDocument()).pages;
  expect(page.layers.map(({ kind }) => kind)).toContain('image');
  expect(listPrintedTexts([page])).toEqual(expect.arrayContaining(['Name', 'R1']));
});

test.each([
  [1, 12],
  [2, 6],
  [4, 3],
])('three copies of four courses at %i per sheet take %i sheets', (mapsPerSheet, expected) => {
  const settings = { ...NO_TEACHER_PAGES, mapsPerSheet, copyCount: 3 };
  expect(buildPack(buildLessonDocument(), settings).pages).toHaveLength(expected);
});

test('a course that is too large for its slot gets a larger one', () => {
  const document = buildLessonDocument({
    courseCount: 1,
    controlsPerCourse: 12,
    radiusMetres: 300,
  });
  const { exceptions } = buildPack(document, { mapsPerSheet: 4, cards: 'none' });
  expect(exceptions).toEqual({ cutOff: [], fewerPerSheet: ['Course 1'], separateCard: [] });
});

test('a course that fills its sheet gets a separate card', () => {
  const document = buildLessonDocument({
    courseCount: 1,
    controlCount: 24,
    controlsPerCourse: 24,
    radiusMetres: 380,
    documentFields: { scaleDenominator: 6000 },
    courseFields: { layout: { showDescPanel: false } },
  });
  const { exceptions, pages } = buildPack(document, { ...NO_TEACHER_PAGES, paperFormat: 'A5' });
  expect(exceptions.separateCard).toEqual(['Course 1']);
  expect(listPrintedTexts(pages.slice(1))).toContain('Name');
});

describe('a course that is larger than the paper', () => {
  const document = buildLessonDocument({
    courseCount: 1,
    controlsPerCourse: 12,
    radiusMetres: 390,
  });
  const { exceptions, pages } = buildPack(document, { paperFormat: 'A5' });

  test('is reported', () => {
    expect(exceptions.cutOff).toEqual(['Course 1']);
  });

  test('keeps its scale', () => {
    expect(getImageScale(pages[0])).toBeCloseTo(0.2, 8);
  });
});

describe('a course that is too large for a quarter sheet', () => {
  const document = buildLessonDocument({ courseCount: 1, controlCount: 4, radiusMetres: 300 });
  const findScale = (source) => {
    const settings = { ...createPackSettings(source, null), mapsPerSheet: 4 };
    return runToCompletion(findPackScale(settings, createPrintContext(source))).scaleDenominator;
  };

  test('fits at the suggested scale', () => {
    const scaleDenominator = findScale(document);
    const { exceptions } = buildPack(document, { mapsPerSheet: 4, scaleDenominator });
    expect(Object.values(exceptions).flat()).toEqual([]);
  });

  test('is drawn at the scale that its page states', () => {
    const [page] = buildPack(document, { mapsPerSheet: 4, scaleDenominator: 7500 }).pages;
    expect(getImageScale(page)).toBeCloseTo(1000 / 7500, 8);
    expect(listPrintedTexts([page])).toContainEqual(expect.stringContaining('1:7500'));
  });

  test('gets no suggested scale on an uncalibrated map', () => {
    expect(findScale({ ...document, metresPerPixel: null })).toBeNull();
  });
});

test.each([
  ['', 1],
  ['Oak', 2],
])('with the description "%s", a map with its card prints a code %i times', (text, expected) => {
  const [page] = buildPack(buildLessonDocument({ getControlFields: () => ({ text }) })).pages;
  expect(listPrintedTexts([page]).filter((printed) => printed === '31')).toHaveLength(expected);
});

test('hiding codes removes them from the pupils’ pages only', () => {
  const { pages } = buildPack(buildLessonDocument({ courseCount: 1 }), { hideCodes: true });
  const [handout, answerKey] = pages;
  expect(listPrintedTexts([handout])).not.toContain('31');
  expect(listPrintedTexts([answerKey])).toContain('31');
});

test.each(PAPER_FORMATS)('every label of a full pack on %s lies on its page', (paperFormat) => {
  const document = buildLessonDocument({
    courseCount: 30,
    controlCount: 40,
    controlsPerCourse: 12,
  });
  const { pages } = buildPack(document, { paperFormat, includeMarkers: true, cards: 'table' });
  const offPageLabels = pages.flatMap((page) =>
    listPrintedLabels(page).filter(
      ({ x, y }) => !(Math.min(x, y, page.width - x, page.height - y) > 4.5),
    ),
  );
  expect(offPageLabels).toEqual([]);
});

test('all pages have one size when the courses have different papers', () => {
  const document = buildLessonDocument();
  document.courses[1].paper = 'A5P';
  const { pages } = buildPack(document, { includeMarkers: true, cards: 'grid' });
  expect(new Set(pages.map(({ width, height }) => `${width} ${height}`)).size).toBe(1);
});

test('the answer key holds every course on one page', () => {
  const pages = buildTeacherPages(buildLessonDocument(), { includeAnswerKey: true });
  expect(pages).toHaveLength(1);
  expect(listPrintedTexts(pages)).toEqual(expect.arrayContaining(['Course 1', 'Course 4', '37']));
});

test('the answer key of twenty short courses takes two columns of one page', () => {
  const document = buildLessonDocument({ courseCount: 20, controlsPerCourse: 6 });
  const [page] = buildTeacherPages(document, { includeAnswerKey: true });
  const names = listPrintedLabels(page).filter(({ text }) => text.startsWith('Course '));
  expect(names).toHaveLength(20);
  expect(new Set(names.map(({ x }) => x)).size).toBe(2);
});

test('the answer key is followed by the solution of each exercise', () => {
  const courseFields = { exercise: { kind: 'corridor', widthMetres: 20 } };
  const pages = buildTeacherPages(buildLessonDocument({ courseFields }), {
    includeAnswerKey: true,
  });
  expect(listPrintedTexts(pages).filter((text) => text.includes('Solution'))).toHaveLength(4);
});

test('the flag list has only the controls that the courses use', () => {
  const [, list] = buildTeacherPages(buildLessonDocument(), { includeFlagList: true });
  const codes = listPrintedTexts([list]).filter((text) => /^\d+$/.test(text));
  expect(codes).toEqual(['31', '32', '33', '34', '35', '36', '37']);
});

test('the team grid has a row per team and a column per course', () => {
  const pages = buildTeacherPages(buildLessonDocument(), { includeTeamGrid: true, teamCount: 9 });
  const texts = listPrintedTexts(pages);
  expect(texts.filter((text) => /^\d+$/.test(text))).toHaveLength(9);
  expect(texts.filter((text) => text.startsWith('Course '))).toHaveLength(4);
});

test('a marker shows the label and the answer of its control', () => {
  const getControlFields = (index) => ({ label: `K${index}`, answer: `Oak ${index}` });
  const pages = buildTeacherPages(buildLessonDocument({ getControlFields }), {
    includeMarkers: true,
  });
  expect(listPrintedTexts(pages)).toEqual(expect.arrayContaining(['K0', 'Oak 0', 'K6', 'Oak 6']));
});

describe.each(['line', 'score', 'star'])('a %s course with hidden codes', (mode) => {
  // Pages that are identical for different codes, answers and punches reveal none of them.
  const documents = [0, 12].map((offset) =>
    buildLessonDocument({
      courseFields: { mode, hideCodes: true },
      getControlFields: (index) => ({
        code: 200 + offset + index,
        answer: `Secret ${offset + index}`,
        punchId: `P${offset + index}`,
      }),
    }),
  );
  const paintBothDocuments = (buildPages) =>
    documents.map((document) => buildPages(document).map((page) => paintScene(page, 'page')));

  test.each(['onMap', 'table', 'grid'])('reveals no secret in a pack with %s cards', (cards) => {
    const [first, second] = paintBothDocuments(
      (document) => buildPack(document, { ...NO_TEACHER_PAGES, cards }).pages,
    );
    expect(first).toEqual(second);
  });

  test('reveals no secret in a single export', () => {
    const settings = { ...DEFAULT_EXPORT_SETTINGS, includeDescriptionSheets: true };
    const [first, second] = paintBothDocuments((document) =>
      buildExportPages('course-1', settings, createPrintContext(document)),
    );
    expect(first).toEqual(second);
  });

  test('reveals its secrets on the answer key', () => {
    const [first, second] = paintBothDocuments((document) =>
      buildTeacherPages(document, { includeAnswerKey: true }),
    );
    expect(first).not.toEqual(second);
  });
});

describe('after a change of settings on one screen', () => {
  function buildPacksAroundChange(changes) {
    const document = buildLessonDocument();
    const context = createPrintContext(document);
    const settings = { ...createPackSettings(document, null), ...NO_TEACHER_PAGES };
    const [before, after] = [settings, { ...settings, ...changes }].map((packSettings) =>
      runToCompletion(buildLessonPack(packSettings, context)),
    );
    return { document, before, after };
  }

  test.each([
    { hideCodes: true },
    { copierMode: true },
    { cards: 'table' },
    { mapsPerSheet: 2 },
    { paperFormat: 'A3' },
    { scaleDenominator: 10_000 },
    { copyCount: 3 },
  ])('the pack with %o equals a newly built one', (changes) => {
    const { document, after } = buildPacksAroundChange(changes);
    expect(after).toEqual(buildPack(document, { ...NO_TEACHER_PAGES, ...changes }));
  });

  test('more copies draw no course again', () => {
    const { before, after } = buildPacksAroundChange({ copyCount: 3 });
    const legsBefore = findByKey(before.pages[0], 'legs');
    expect(legsBefore).toMatchObject({ kind: 'path' });
    expect(findByKey(after.pages[0], 'legs')).toBe(legsBefore);
  });
});
