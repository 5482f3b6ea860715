import { useCallback, useState } from 'react';

import { formatCourseSummary } from '@/core/course/course-summary';
import { DEFAULT_EXPORT_SETTINGS, formatExportTitle } from '@/core/export/export-pages';
import { findCutOffControls } from '@/core/page/page-fit';
import { findOutdatedCourseIds, listExportedCourses } from '@/core/reprint/page-hash';
import { buildReprintPages } from '@/core/reprint/reprint-pages';
import { useObjectState } from '@/hooks/use-object-state';
import { useSlicedResult } from '@/hooks/use-sliced-result';
import type { ExportDestination } from '@/types/export';

import { useExportRunner } from './use-export-runner';
import { usePrintContext } from './use-print-context';

export function useReprint() {
  const context = usePrintContext();
  const { document, translator } = context;
  const { progress, startExport, cancelExport } = useExportRunner();
  const [settings, updateSettings] = useObjectState(DEFAULT_EXPORT_SETTINGS);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  // The share sheet reports no cancellation, so an exported course stays listed for a retry.
  const [exportedPageHashes] = useState(document.exportedPageHashes);
  const { result: outdatedIds } = useSlicedResult(
    useCallback(
      () => findOutdatedCourseIds({ ...document, exportedPageHashes }),
      [document, exportedPageHashes],
    ),
  );

  const outdatedCourses = document.courses.filter(({ id }) => outdatedIds?.includes(id));
  const courseIds = outdatedCourses.map(({ id }) => id).filter((id) => !excludedIds.includes(id));

  return {
    isChecking: outdatedIds === null,
    hasExports: listExportedCourses(document).length > 0,
    hasSelection: courseIds.length > 0,
    hasExercise: outdatedCourses.some((course) => course.exercise),
    rows: outdatedCourses.map(({ id, name }) => ({
      id,
      name,
      summary: formatCourseSummary(document, id, translator),
      isCutOff: findCutOffControls(document, id).length > 0,
      isExported: document.exportedPageHashes[id] !== exportedPageHashes[id],
      isSelected: courseIds.includes(id),
    })),
    settings,
    progress,
    setCourseSelected: (courseId: string, isSelected: boolean) =>
      setExcludedIds((ids) =>
        isSelected ? ids.filter((id) => id !== courseId) : [...ids, courseId],
      ),
    updateSettings,
    exportPages: (destination: ExportDestination) =>
      startExport({
        document,
        destination,
        courseIds,
        format: 'pdf',
        title: formatExportTitle(document, translator.t('exporting.reprint.fileTitle')),
        pages: buildReprintPages(courseIds, settings, context),
      }),
    cancelExport,
  };
}
