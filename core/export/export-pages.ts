import { buildAnswerCardPages } from '@/core/card/answer-card';
import { resolveCourse } from '@/core/course/resolve-course';
import { buildDescriptionColumns } from '@/core/descriptions/description-sheet';
import { getMapTitle } from '@/core/document/queries';
import { createTranslation } from '@/core/geometry/matrix';
import { buildCourseScenes, buildSolutionScene } from '@/core/page/course-scenes';
import { UNPRINTABLE_MARGIN_MM } from '@/core/page/paper';
import { fillSheetWithCopies } from '@/core/scene/imposition';
import { createShapeScene } from '@/core/scene/place-scene';
import { truncateText } from '@/core/text';
import type { MapDocument } from '@/types/document';
import type { ExportSettings, PrintContext, SheetOptions } from '@/types/export';
import type { Scene } from '@/types/scene';

import { getCardPageSize, getMapPageSize } from './sheet-paper';

/** Reserves characters for the course's name in a file name, which is truncated at its end. */
const MAX_MAP_TITLE_LENGTH = 32;

export const DEFAULT_EXPORT_SETTINGS: ExportSettings = {
  content: 'both',
  card: { style: 'table', isKey: false },
  copierMode: false,
  includeSolution: false,
  includeDescriptionSheets: false,
};

/** The pages of one course, or of all controls when `courseId` is null. They all have one size. */
export function buildExportPages(
  courseId: string | null,
  settings: ExportSettings,
  context: PrintContext,
): Scene[] {
  const { document, translator, date } = context;
  const hasMap = settings.content !== 'card';
  const mapOptions = { translator, date, copierMode: settings.copierMode };
  const pageSize = (hasMap ? getMapPageSize : getCardPageSize)(document, courseId);
  const sheetOptions = { ...context, pageSize };
  const solution =
    hasMap && settings.includeSolution ? buildSolutionScene(document, courseId, mapOptions) : null;
  return [
    ...(hasMap ? buildCourseScenes(document, courseId, mapOptions) : []),
    ...(settings.content === 'map'
      ? []
      : buildAnswerCardPages(courseId, settings.card, sheetOptions)),
    ...(settings.includeDescriptionSheets ? buildLooseDescriptions(courseId, sheetOptions) : []),
    ...(solution ? [solution] : []),
  ];
}

export function doPagesShowImage(pages: readonly Scene[]): boolean {
  return pages.some(({ layers }) => layers.some((layer) => layer.kind === 'image'));
}

/** The file name and the e-mail subject: the map's title, then the non-empty `parts`. */
export function formatExportTitle(document: MapDocument, ...parts: string[]): string {
  const shortTitle = truncateText(getMapTitle(document), MAX_MAP_TITLE_LENGTH).trim();
  return [shortTitle, ...parts].filter(Boolean).join(' - ').replace(/\s+/g, ' ');
}

function buildLooseDescriptions(courseId: string | null, options: SheetOptions): Scene[] {
  const { document, translator, pageSize } = options;
  const resolved = resolveCourse(document, courseId);
  const margin = UNPRINTABLE_MARGIN_MM;
  const columns = buildDescriptionColumns(document, resolved, {
    translator,
    cellMm: resolved.layout.descCellMm,
    style: resolved.layout.descStyle,
    audience: 'participant',
    maxHeight: pageSize.height - 2 * margin,
  });
  const columnScenes = columns.map(({ shapes, size }) =>
    createShapeScene({ width: size.width + 2 * margin, height: size.height + 2 * margin }, [
      { kind: 'group', shapes, transform: createTranslation(margin, margin) },
    ]),
  );
  return fillSheetWithCopies(pageSize, columnScenes);
}
