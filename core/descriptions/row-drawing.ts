import { getMapTitle } from '@/core/document/queries';
import { translatePoint } from '@/core/geometry/point';
import { createDependencyCache } from '@/core/memoize';
import type { Translator } from '@/locales/translator';
import type { Control } from '@/types/control';
import type { MapDocument } from '@/types/document';
import type { Point } from '@/types/geometry';
import type { DescriptionStyle } from '@/types/layout';
import type { Audience } from '@/types/map-page';
import type { ResolvedCourse, Visit } from '@/types/resolved-course';

import { drawSymbolCells, drawWords } from './description-cells';
import { describeControl } from './description-words';
import {
  CELL_UNITS,
  createRowDrawing,
  drawCellLabel,
  drawGlyph,
  drawLabel,
  drawRule,
  type RowDrawing,
} from './sheet-drawing';
import { formatSheetDistance, getHeaderTexts } from './sheet-header';
import { ROW_CELL_COUNTS } from './sheet-layout';
import { INSTRUCTION_SYMBOL_IDS, type SheetRow } from './sheet-rows';
import { findSymbol, hasSymbols } from './symbols';

export interface SheetContext {
  document: MapDocument;
  resolved: ResolvedCourse;
  translator: Translator;
  style: DescriptionStyle;
  audience: Audience;
}

/** Cell indexes at which columns C, D and G start, and at which the symbols end. */
const COLUMN_C_INDEX = 2;
const THICK_RULE_INDEXES = [3, 6];
const SYMBOL_CELL_COUNT = ROW_CELL_COUNTS.symbols;

/** The free space between the dashes of a full-width glyph. */
const DISTANCE_WIDTH = 1.9 * CELL_UNITS;

const NO_BREAK_SPACE = '\u00a0';

/** The latest drawing of each control. Unchanged rows keep their shapes, and memory stays bounded. */
const getCachedRow = createDependencyCache<RowDrawing>();

/** Draws everything inside the row whose top-left corner is `origin`, but no horizontal rule. */
export function drawSheetRow(row: SheetRow, origin: Point, context: SheetContext): RowDrawing {
  if (row.kind === 'start') return getControlRow(row.control, ['', ''], origin, context);
  if (row.kind === 'visit') {
    return getControlRow(row.visit.control, getVisitLabels(row.visit, context), origin, context);
  }

  const { document, translator, style } = context;
  const cellCount = ROW_CELL_COUNTS[style];
  const drawing = createRowDrawing();
  switch (row.kind) {
    case 'title':
      drawCellLabel(drawing, getMapTitle(document), origin, cellCount, true);
      break;
    case 'header':
      drawHeader(drawing, origin, context);
      break;
    case 'omitted': {
      const text = translator.t('descriptions.omittedControls', { count: row.controlCount });
      drawCellLabel(drawing, text, origin, cellCount);
      break;
    }
    case 'instruction':
      drawInstruction(drawing, row, origin, context);
  }
  return drawing;
}

function drawInstruction(
  drawing: RowDrawing,
  { instruction, distanceMetres }: Extract<SheetRow, { kind: 'instruction' }>,
  origin: Point,
  { style, translator }: SheetContext,
) {
  const distance = distanceMetres === null ? '' : formatSheetDistance(distanceMetres, translator);
  const wordsIndex = style === 'words' ? 0 : SYMBOL_CELL_COUNT;
  if (style !== 'words') {
    const centre = translatePoint(origin, (SYMBOL_CELL_COUNT * CELL_UNITS) / 2, CELL_UNITS / 2);
    drawGlyph(drawing, findSymbol(INSTRUCTION_SYMBOL_IDS[instruction]), centre);
    drawLabel(drawing, distance, centre, { maxWidth: DISTANCE_WIDTH });
  }
  if (style !== 'symbols') {
    const corner = getCellCorner(origin, wordsIndex);
    const words = [
      translator.t(`descriptions.instructions.${instruction}`),
      distance.replace(' ', NO_BREAK_SPACE),
    ];
    drawRule(drawing, corner, 0, CELL_UNITS, true);
    drawWords(
      drawing,
      words.filter(Boolean).join(', '),
      corner,
      ROW_CELL_COUNTS[style] - wordsIndex,
    );
  }
}

/** The texts of columns A and B. */
function getVisitLabels(visit: Visit, { resolved, audience }: SheetContext): [string, string] {
  const { control } = visit;
  // The setter needs both the label and the code.
  if (resolved.mode === 'allControls') return [control.label ?? '', String(control.code ?? '')];
  const code = audience === 'setter' ? visit.code : visit.participantCode;
  return [String(visit.number ?? control.points ?? ''), code];
}

function drawHeader(drawing: RowDrawing, origin: Point, context: SheetContext) {
  const texts = getHeaderTexts(context.document, context.resolved, context.translator);
  const cellCount = ROW_CELL_COUNTS[context.style];
  const boxCellCounts = texts.length === 3 ? [cellCount - 5, 3, 2] : [cellCount - 3, 3];
  let corner = origin;
  boxCellCounts.forEach((boxCellCount, index) => {
    if (index > 0) drawRule(drawing, corner, 0, CELL_UNITS, true);
    drawCellLabel(drawing, texts[index] ?? '', corner, boxCellCount, true);
    corner = getCellCorner(corner, boxCellCount);
  });
}

function getControlRow(
  control: Control,
  labels: [string, string],
  origin: Point,
  context: SheetContext,
): RowDrawing {
  const { style, translator } = context;
  const dependencies = [origin.x, origin.y, style, translator.language, labels[0], labels[1]];
  return getCachedRow(control, dependencies, () =>
    drawControlRow(control, labels, origin, context),
  );
}

function drawControlRow(
  control: Control,
  labels: [string, string],
  origin: Point,
  context: SheetContext,
): RowDrawing {
  const drawing = createRowDrawing();
  if (control.kind === 'start') {
    drawGlyph(drawing, findSymbol('start'), translatePoint(origin, CELL_UNITS / 2, CELL_UNITS / 2));
  }
  labels.forEach((label, cellIndex) => {
    drawCellLabel(drawing, label, getCellCorner(origin, cellIndex), 1, cellIndex === 0);
    drawRule(drawing, getCellCorner(origin, cellIndex + 1), 0, CELL_UNITS);
  });
  drawDescription(drawing, control, origin, context);
  return drawing;
}

function drawDescription(
  drawing: RowDrawing,
  control: Control,
  origin: Point,
  { style, translator }: SheetContext,
) {
  // Free text replaces six empty cells, so it is never dropped from a symbol sheet.
  const showsSymbols =
    style !== 'words' && (hasSymbols(control.description) || control.text.trim() === '');
  const wordsIndex = showsSymbols ? SYMBOL_CELL_COUNT : COLUMN_C_INDEX;
  const wordsCellCount = ROW_CELL_COUNTS[style] - wordsIndex;

  if (showsSymbols) {
    const corner = getCellCorner(origin, COLUMN_C_INDEX);
    drawSymbolCells(drawing, control.description, corner, translator.formatNumber);
    for (let index = COLUMN_C_INDEX + 1; index < SYMBOL_CELL_COUNT; index++) {
      drawRule(
        drawing,
        getCellCorner(origin, index),
        0,
        CELL_UNITS,
        THICK_RULE_INDEXES.includes(index),
      );
    }
  }
  if (wordsCellCount > 0) {
    const corner = getCellCorner(origin, wordsIndex);
    if (showsSymbols) drawRule(drawing, corner, 0, CELL_UNITS, true);
    const fallback = control.kind === 'start' ? translator.t('common.start') : '';
    drawWords(drawing, describeControl(control, translator) || fallback, corner, wordsCellCount);
  }
}

function getCellCorner(origin: Point, cellIndex: number): Point {
  return translatePoint(origin, cellIndex * CELL_UNITS, 0);
}
