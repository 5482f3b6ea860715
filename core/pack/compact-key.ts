import { getCardContent, type CardContent, type CardEntry } from '@/core/card/card-content';
import { buildPunchBoxes, measurePunchBoxWidth } from '@/core/card/punch-boxes';
import { buildCentredCell } from '@/core/card/table';
import { splitIntoChunks } from '@/core/collections';
import { clampNumber } from '@/core/numbers';
import { INK_GREY } from '@/core/scene/colours';
import { buildLabel } from '@/core/scene/form-shapes';
import { measureText } from '@/core/scene/text-metrics';
import { DETAIL_SEPARATOR } from '@/core/text';
import type { Translator } from '@/locales/translator';
import type { SheetOptions } from '@/types/export';
import type { Rect } from '@/types/geometry';
import type { Scene, Shape } from '@/types/scene';

import { buildSetterPages, getBodyRect } from './setter-pages';

const MIN_BOX_WIDTH_MM = 15;
const MAX_BOX_WIDTH_MM = 70;
const BOX_HEIGHT_MM = 15;
const BOX_HEIGHT_WITH_ANSWER_MM = 18;
const COURSE_GAP_MM = 3;
const COLUMN_GAP_MM = 10;
const MIN_LABEL_WIDTH_MM = 30;
const LABEL_GAP_MM = 3;
const LABEL_LINE_HEIGHT_MM = 5;
const NAME_FONT_SIZE = 4;
const FACTS_FONT_SIZE = 2.8;
const CODE_FONT_SIZE = 6;

/** A row of small boxes per course, in visit order, for marking cards. Yields after each course. */
export function* buildCompactKey(
  courseIds: readonly string[],
  options: SheetOptions,
): Generator<void, Scene[], undefined> {
  const { document, translator } = options;
  const cards: CardContent[] = [];
  for (const courseId of courseIds) {
    cards.push(getCardContent(document, courseId, true, translator));
    yield;
  }
  const body = getBodyRect(options);
  const nameWidths = cards.map(({ title }) => measureText(title, NAME_FONT_SIZE, true));
  const labelWidth = clampNumber(Math.max(...nameWidths), MIN_LABEL_WIDTH_MM, body.width / 3);
  const indent = labelWidth + LABEL_GAP_MM;

  const blocks = cards.map((card) => ({
    card,
    rows: wrapEntries(card.entries, body.width - indent, translator),
  }));
  const boxEnds = blocks.flatMap(({ rows }) => rows.flat().map(({ x, width }) => x + width));
  const minColumnStride = indent + Math.max(...boxEnds) + COLUMN_GAP_MM;
  const columnCount = Math.max(1, Math.floor((body.width + COLUMN_GAP_MM) / minColumnStride));
  const columnStride = (body.width + COLUMN_GAP_MM) / columnCount;

  const columns: Shape[][] = [];
  let y = Infinity;
  for (const { card, rows } of blocks) {
    const height = card.hasAnswers || card.isScore ? BOX_HEIGHT_WITH_ANSWER_MM : BOX_HEIGHT_MM;
    rows.forEach((cells, rowIndex) => {
      const startsColumn = y + height > body.y + body.height;
      if (startsColumn) {
        columns.push([]);
        y = body.y;
      }
      const left = body.x + ((columns.length - 1) % columnCount) * columnStride;
      const boxShapes = cells.flatMap(({ entry, x, width }) =>
        buildKeyBox(entry, { x: left + indent + x, y, width, height }, translator),
      );
      const labelArea = { x: left, y, width: labelWidth, height: LABEL_LINE_HEIGHT_MM };
      const label = rowIndex === 0 || startsColumn ? buildCourseLabel(card, labelArea) : [];
      columns.at(-1)?.push(...label, ...boxShapes);
      y += height;
    });
    y += COURSE_GAP_MM;
    yield;
  }
  const bodies = splitIntoChunks(columns, columnCount).map((pageColumns) => pageColumns.flat());

  const { t } = translator;
  const heading = {
    title: t('lessonPack.answerKey'),
    facts: [t('common.courseCount', { count: cards.length })],
    badge: t('lessonPack.teacherBadge'),
  };
  return buildSetterPages(heading, bodies, options);
}

/** Without a pattern, the code is what the teacher compares, so it takes the middle of the box. */
function buildKeyBox(entry: CardEntry, box: Rect, translator: Translator): Shape[] {
  if (entry.pins || entry.number === '') return buildPunchBoxes([entry], [box], translator);
  return [
    ...buildPunchBoxes([{ ...entry, code: '' }], [box], translator),
    ...buildCentredCell(entry.code, box, CODE_FONT_SIZE),
  ];
}

/** Fills rows of `maxWidth`. A box is wider than the minimum only when its answer needs that. */
function wrapEntries(entries: readonly CardEntry[], maxWidth: number, translator: Translator) {
  const rows: { entry: CardEntry; x: number; width: number }[][] = [];
  let x = Infinity;
  for (const entry of entries) {
    const contentWidth = measurePunchBoxWidth(entry, translator);
    const width = clampNumber(contentWidth, MIN_BOX_WIDTH_MM, MAX_BOX_WIDTH_MM);
    if (x + width > maxWidth) {
      rows.push([]);
      x = 0;
    }
    rows.at(-1)?.push({ entry, x, width });
    x += width;
  }
  return rows;
}

function buildCourseLabel({ title, facts }: CardContent, firstLine: Rect): Shape[] {
  const secondLine = { ...firstLine, y: firstLine.y + firstLine.height };
  const factsStyle = { fontSize: FACTS_FONT_SIZE, fill: INK_GREY };
  return [
    ...buildLabel(title, firstLine, { fontSize: NAME_FONT_SIZE, bold: true }),
    ...buildLabel(facts.join(DETAIL_SEPARATOR), secondLine, factsStyle),
  ];
}
