import { insetEdges } from '@/core/geometry/rect-edges';
import { sumNumbers } from '@/core/numbers';
import { buildLabel, buildRules, formatRulePath } from '@/core/scene/form-shapes';
import { measureText } from '@/core/scene/text-metrics';
import { DETAIL_SEPARATOR } from '@/core/text';
import type { MessageKey, Translator } from '@/locales/translator';
import type { SheetOptions } from '@/types/export';
import type { Rect } from '@/types/geometry';
import type { Shape } from '@/types/scene';

import type { CardContent } from './card-content';
import { buildSheetHeading, HEADING_HEIGHT_MM, type PagePosition } from './sheet-heading';

/** A labelled line to write on. A row's fields share its width in proportion to `minWidth`. */
interface Field {
  labelKey: MessageKey;
  minWidth: number;
}

const PARTICIPANT_FIELDS: Field[] = [
  { labelKey: 'card.fields.name', minWidth: 72 },
  { labelKey: 'card.fields.class', minWidth: 36 },
];
const TIME_FIELDS: Field[] = [
  { labelKey: 'card.fields.start', minWidth: 32 },
  { labelKey: 'card.fields.finish', minWidth: 32 },
  { labelKey: 'card.fields.time', minWidth: 32 },
];
const SCORE_FIELDS: Field[] = [
  { labelKey: 'card.fields.points', minWidth: 32 },
  { labelKey: 'card.fields.penalty', minWidth: 32 },
  { labelKey: 'card.fields.total', minWidth: 32 },
];

const FONT_SIZE = 3.3;
const SCORE_RULES_HEIGHT_MM = 4.5;
const FIELD_ROW_HEIGHT_MM = 8.5;
const FIELD_GAP_MM = 4;
const LABEL_GAP_MM = 1.5;

export function measureCardHeader(content: CardContent, width: number): number {
  return HEADING_HEIGHT_MM + measureCardFields(content, width);
}

/** The heading and the fields, at the top of `area`. */
export function buildCardHeader(
  content: CardContent,
  area: Rect,
  position: PagePosition,
  options: SheetOptions,
): Shape[] {
  const { title, facts, isKey } = content;
  const badge = isKey ? options.translator.t('card.keyBadge') : undefined;
  return [
    ...buildSheetHeading({ title, facts, badge, ...position }, area, options),
    ...buildCardFields(content, insetEdges(area, ['top'], HEADING_HEIGHT_MM), options.translator),
  ];
}

export function measureCardFields(content: CardContent, width: number): number {
  return measureScoreRules(content) + getFieldRows(content, width).length * FIELD_ROW_HEIGHT_MM;
}

/** A score course's rules and the lines to write on, at the top of `area`. */
export function buildCardFields(content: CardContent, area: Rect, translator: Translator): Shape[] {
  const rulesBox = { ...area, height: measureScoreRules(content) };
  const rulesText = content.scoreRules.join(DETAIL_SEPARATOR);
  return [
    ...buildLabel(rulesText, rulesBox, { fontSize: FONT_SIZE, bold: true }),
    ...getFieldRows(content, area.width).flatMap((fields, rowIndex) => {
      const lineY = area.y + rulesBox.height + (rowIndex + 1) * FIELD_ROW_HEIGHT_MM;
      return buildFieldRow(fields, area, lineY, translator);
    }),
  ];
}

function measureScoreRules({ scoreRules }: CardContent): number {
  return scoreRules.length > 0 ? SCORE_RULES_HEIGHT_MM : 0;
}

function sumMinWidths(fields: readonly Field[]): number {
  return sumNumbers(fields.map((field) => field.minWidth));
}

/** Related fields stay together; a group joins the previous row when it fits there. */
function getFieldRows({ isKey, isScore }: CardContent, width: number): Field[][] {
  if (isKey) return [];
  const rows: Field[][] = [];
  for (const group of [PARTICIPANT_FIELDS, TIME_FIELDS, ...(isScore ? [SCORE_FIELDS] : [])]) {
    const row = rows.at(-1);
    if (row && sumMinWidths([...row, ...group]) <= width) row.push(...group);
    else rows.push([...group]);
  }
  return rows;
}

function buildFieldRow(fields: Field[], area: Rect, lineY: number, { t }: Translator): Shape[] {
  const stretchFactor = (area.width + FIELD_GAP_MM) / sumMinWidths(fields);
  const lines: string[] = [];
  const labels = fields.flatMap((field, index) => {
    const x = area.x + sumMinWidths(fields.slice(0, index)) * stretchFactor;
    const width = field.minWidth * stretchFactor - FIELD_GAP_MM;
    const label = t(field.labelKey);
    const indent = measureText(label, FONT_SIZE) + LABEL_GAP_MM;
    lines.push(formatRulePath(x + indent, lineY, width - indent, 0));
    const box = { x, y: lineY - FONT_SIZE, width, height: FONT_SIZE };
    return buildLabel(label, box, { fontSize: FONT_SIZE });
  });
  return [...labels, buildRules(lines)];
}
