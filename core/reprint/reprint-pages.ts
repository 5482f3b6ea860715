import { buildExportPages } from '@/core/export/export-pages';
import { findCommonPaper } from '@/core/export/sheet-paper';
import { getPaperSizeMm } from '@/core/page/paper';
import { imposeScenes } from '@/core/scene/imposition';
import type { ExportSettings, PrintContext } from '@/types/export';
import type { Scene } from '@/types/scene';

/** Yields after each course. Pages on a smaller paper share sheets of the largest one. */
export function* buildReprintPages(
  courseIds: readonly string[],
  settings: ExportSettings,
  context: PrintContext,
) {
  const pages: Scene[] = [];
  for (const courseId of courseIds) {
    pages.push(...buildExportPages(courseId, settings, context));
    yield;
  }
  return imposeScenes(getPaperSizeMm(findCommonPaper(pages)), pages);
}
