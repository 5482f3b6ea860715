import { useCallback, useState } from 'react';

import { formatExportTitle } from '@/core/export/export-pages';
import { buildLessonPack } from '@/core/pack/lesson-pack';
import {
  createPackSettings,
  listPrintableCourses,
  updatePackSettings,
} from '@/core/pack/pack-settings';
import { useSlicedResult } from '@/hooks/use-sliced-result';
import type { ExportDestination, PackSettings, PrintContext } from '@/types/export';

import { useExportRunner } from './use-export-runner';
import { usePrintContext } from './use-print-context';

/** A null `initialCourseIds` selects every course. */
export function useLessonPack(initialCourseIds: readonly string[] | null) {
  const context = usePrintContext();
  const { document, translator } = context;
  const { progress, startExport, cancelExport } = useExportRunner();
  const [settings, setSettings] = useState(() => createPackSettings(document, initialCourseIds));
  const { result: pack, isCurrent } = useSlicedResult(
    useCallback(() => buildLessonPack(settings, context), [settings, context]),
  );

  const exportPages = (destination: ExportDestination) =>
    startExport({
      document,
      destination,
      format: 'pdf',
      title: formatExportTitle(document, translator.t('lessonPack.title')),
      pages: pack && isCurrent ? pack.pages : buildPackPages(settings, context),
      courseIds: settings.courseIds,
    });

  return {
    courses: listPrintableCourses(document),
    settings,
    pack,
    progress,
    updateSettings: (changes: Partial<PackSettings>) =>
      setSettings((current) => updatePackSettings(current, changes)),
    exportPages,
    cancelExport,
  };
}

function* buildPackPages(settings: PackSettings, context: PrintContext) {
  const { pages } = yield* buildLessonPack(settings, context);
  return pages;
}
