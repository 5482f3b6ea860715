import fc from 'fast-check';

import { buildAnswerCardPages } from '@/core/card/answer-card';
import { getCardContent } from '@/core/card/card-content';
import { buildGridCards } from '@/core/card/grid-card';
import { buildTableCard } from '@/core/card/table-card';
import { updatePunch } from '@/core/edits/punch-edits';
import { setVisitOrder } from '@/core/edits/visit-edits';
import { getBoundingRect } from '@/core/geometry/rect';
import { getPaperSizeMm, PAPER_SIZES_PT } from '@/core/page/paper';
import { THICK_RULE_MM } from '@/core/scene/form-shapes';
import { buildLessonDocument, createPrintContext } from '@/test/fixtures/lessons';
import { listPrintedTexts } from '@/test/support/printed-pages';

function buildCard(document, { style = 'table', isKey = false, courseId = 'course-1' } = {}) {
  const options = { ...createPrintContext(document), pageSize: getPaperSizeMm('A4P') };
  return buildAnswerCardPages(courseId, { style, isKey }, options);
}

/** The thickly ruled rectangles that are not a whole table. */
function listPunchBoxes(card) {
  return card.layers[0].shapes
    .filter(({ strokeWidth }) => strokeWidth === THICK_RULE_MM)
    .flatMap(({ data }) => data.split('Z').filter(Boolean))
    .map((subpath) => [...subpath.matchAll(/([\d.-]+) ([\d.-]+)/g)])
    .map((matches) => getBoundingRect(matches.map(([, x, y]) => ({ x: Number(x), y: Number(y) }))))
    .filter(({ width }) => width < 40);
}

describe.each([
  ['table', buildTableCard],
  ['grid', buildGridCards],
])('a %s card', (style, buildCards) => {
  const cardsArbitrary = fc
    .record({
      controlCount: fc.integer({ min: 1, max: 120 }),
      paper: fc.constantFrom(...Object.keys(PAPER_SIZES_PT)),
      mode: fc.constantFrom('line', 'score'),
      answer: fc.constantFrom('', 'Oak'),
    })
    .map(({ controlCount, paper, mode, answer }) => {
      const document = buildLessonDocument({
        controlCount,
        controlsPerCourse: controlCount,
        courseFields: { mode, timeLimitMinutes: 30 },
        getControlFields: (index) => ({ answer, label: `K${index}` }),
      });
      const options = { ...createPrintContext(document), pageSize: getPaperSizeMm(paper) };
      const content = getCardContent(document, 'course-1', false, options.translator);
      return { controlCount, pageSize: options.pageSize, cards: buildCards(content, options) };
    });
  const assertForAllCards = (assertion) =>
    fc.assert(fc.property(cardsArbitrary, assertion), { seed: 7, numRuns: 60 });

  test('lists every control once, in order, on any paper', () => {
    assertForAllCards(({ controlCount, cards }) => {
      const codes = listPrintedTexts(cards).filter((text) => /^K\d+$/.test(text));
      expect(codes).toEqual(Array.from({ length: controlCount }, (_, index) => `K${index}`));
    });
  });

  test('has a box of at least 18 mm for every control', () => {
    assertForAllCards(({ controlCount, cards }) => {
      const sides = cards.flatMap(listPunchBoxes).map((box) => Math.min(box.width, box.height));
      expect(sides.length).toBeGreaterThanOrEqual(controlCount);
      expect(Math.min(...sides)).toBeGreaterThan(17.99);
    });
  });

  test('has every box at the printable edge', () => {
    assertForAllCards(({ cards }) => {
      const edgeDistances = cards.flatMap((card) =>
        listPunchBoxes(card).map(({ x, y, width, height }) =>
          Math.min(x, y, card.width - x - width, card.height - y - height),
        ),
      );
      expect(Math.min(...edgeDistances)).toBeGreaterThan(4.99);
      expect(Math.max(...edgeDistances)).toBeLessThan(6.01);
    });
  });

  test('fits its paper', () => {
    assertForAllCards(({ cards, pageSize }) => {
      for (const card of cards) expect(card.height).toBeLessThanOrEqual(pageSize.height);
    });
  });

  test('has lines for name, class, start and finish', () => {
    expect(listPrintedTexts(buildCard(buildLessonDocument(), { style }))).toEqual(
      expect.arrayContaining(['Name', 'Class', 'Start', 'Finish']),
    );
  });

  test('of a score course has points, time limit, penalty and total', () => {
    const document = buildLessonDocument({
      courseFields: { mode: 'score', timeLimitMinutes: 30, penaltyPointsPerMinute: 5 },
      getControlFields: () => ({ points: 25 }),
    });
    expect(listPrintedTexts(buildCard(document, { style }))).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/^25( pts)?$/),
        'Time limit: 30 min · Penalty: 5 points per minute late',
        'Penalty',
        'Total',
      ]),
    );
  });

  test('shows answers and hidden codes when it is a key', () => {
    const document = buildLessonDocument({
      courseFields: { hideCodes: true },
      getControlFields: () => ({ answer: 'Oak' }),
    });
    expect(listPrintedTexts(buildCard(document, { style, isKey: true }))).toEqual(
      expect.arrayContaining(['ANSWER KEY', '31', 'Oak']),
    );
  });
});

test('four blank grids of a short course share an A4 page', () => {
  const texts = listPrintedTexts(buildCard(buildLessonDocument(), { style: 'grid' }));
  expect(texts.filter((text) => text === 'Course 1')).toHaveLength(4);
});

test('the card follows a new visit order', () => {
  const document = setVisitOrder(buildLessonDocument(), 'course-1', ['C2', 'C0', 'C1']);
  const cells = listPrintedTexts(buildCard(document)).filter((text) => /^\d+$/.test(text));
  expect(cells).toEqual(['1', '33', '2', '31', '3', '32']);
});

test('a repeated control has one row per visit', () => {
  const document = setVisitOrder(buildLessonDocument(), 'course-1', ['C0', 'C1', 'C0']);
  expect(listPrintedTexts(buildCard(document)).filter((text) => text === '31')).toHaveLength(2);
});

test('an edited punch changes the key of every course that uses it', () => {
  const document = buildLessonDocument();
  const pins = Array.from({ length: 49 }, (_, index) => index < 2);
  const edited = updatePunch(document, 'P1', { pins });
  for (const courseId of ['course-1', 'course-2']) {
    const options = { isKey: true, courseId };
    expect(buildCard(edited, options)).not.toEqual(buildCard(document, options));
  }
});

test('a score course with hidden codes names its controls by letter', () => {
  const document = buildLessonDocument({ courseFields: { mode: 'score', hideCodes: true } });
  expect(listPrintedTexts(buildCard(document))).toEqual(expect.arrayContaining(['A', 'D']));
});
