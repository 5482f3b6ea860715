import { buildCentredCell, CELL_PADDING_MM, type TableColumn } from '@/core/card/table';
import { splitIntoChunks } from '@/core/collections';
import { clampNumber } from '@/core/numbers';
import { buildRules, formatRulePath } from '@/core/scene/form-shapes';
import { measureText } from '@/core/scene/text-metrics';
import type { SheetOptions } from '@/types/export';
import type { Rect } from '@/types/geometry';
import type { Scene, Shape } from '@/types/scene';

import { buildSetterPages, getBodyRect, paginateTable } from './setter-pages';

const NUMBER_COLUMN_WIDTH_MM = 9;
const MIN_TEAM_COLUMN_WIDTH_MM = 36;
const MIN_COURSE_COLUMN_WIDTH_MM = 15;
const PREFERRED_COURSE_COLUMN_WIDTH_MM = 30;
const MAX_COURSE_COLUMN_WIDTH_MM = 80;
/** Headers can be reduced to this size before they are truncated. */
const MIN_HEADER_FONT_SIZE = 2.2;
const ROW_HEIGHT_MM = 11.5;
const NUMBER_FONT_SIZE = 4;
const DIAGONAL_COLOUR = '#A0A0A0';

/** Teams against courses. Each cell is split for the time out and the time back. */
export function buildTeamGrid(
  courseNames: readonly string[],
  teamCount: number,
  options: SheetOptions,
): Scene[] {
  const { t } = options.translator;
  const body = getBodyRect(options);
  const availableWidth = body.width - NUMBER_COLUMN_WIDTH_MM - MIN_TEAM_COLUMN_WIDTH_MM;
  const nameWidths = courseNames.map((name) => measureText(name, MIN_HEADER_FONT_SIZE, true));
  const minWidth = clampNumber(
    Math.max(...nameWidths) + CELL_PADDING_MM,
    MIN_COURSE_COLUMN_WIDTH_MM,
    MAX_COURSE_COLUMN_WIDTH_MM,
  );
  const groupCount = Math.ceil(courseNames.length / Math.floor(availableWidth / minWidth));
  const coursesPerPage = Math.ceil(courseNames.length / groupCount);
  const width = clampNumber(
    PREFERRED_COURSE_COLUMN_WIDTH_MM,
    minWidth,
    availableWidth / coursesPerPage,
  );

  const teamNumbers = Array.from({ length: teamCount }, (_, index) => String(index + 1));
  const bodies = splitIntoChunks(courseNames, coursesPerPage).flatMap((names) => {
    const columns: TableColumn<string>[] = [
      {
        header: t('card.columns.number'),
        width: NUMBER_COLUMN_WIDTH_MM,
        buildCell: (teamNumber, cell) => buildCentredCell(teamNumber, cell, NUMBER_FONT_SIZE, true),
      },
      { header: t('lessonPack.team'), headerAnchor: 'start' },
      ...names.map((header) => ({ header, width, buildCell: buildSplitCell })),
    ];
    return paginateTable(columns, teamNumbers, body, ROW_HEIGHT_MM);
  });
  const heading = {
    title: t('lessonPack.teamGrid'),
    facts: [t('lessonPack.teamGridLegend')],
    badge: t('lessonPack.teacherBadge'),
  };
  return buildSetterPages(heading, bodies, options);
}

function buildSplitCell(_teamNumber: string, { x, y, width, height }: Rect): Shape[] {
  return [
    { ...buildRules([formatRulePath(x, y + height, width, -height)]), stroke: DIAGONAL_COLOUR },
  ];
}
