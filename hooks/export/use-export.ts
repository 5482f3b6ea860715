import { useState } from 'react';

import { resolveCourse } from '@/core/course/resolve-course';
import { getActiveExercise } from '@/core/exercise/active-exercise';
import {
  buildExportPages,
  DEFAULT_EXPORT_SETTINGS,
  formatExportTitle,
} from '@/core/export/export-pages';
import { useObjectState } from '@/hooks/use-object-state';
import type { ExportDestination, ExportFormat, ExportSettings } from '@/types/export';
import type { RouteParams } from '@/types/navigation';

import { useExportRunner } from './use-export-runner';
import { usePrintContext } from './use-print-context';

/** These destinations accept only one format. */
const REQUIRED_FORMATS: Partial<Record<ExportDestination, ExportFormat>> = {
  print: 'pdf',
  photos: 'png',
};

export function useExport({ courseId, card }: RouteParams['Export']) {
  const context = usePrintContext();
  const { document, translator } = context;
  const resolved = resolveCourse(document, courseId);
  const { course, visits } = resolved;
  const { progress, startExport, cancelExport } = useExportRunner();
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [settings, updateSettings] = useObjectState<ExportSettings>(() => {
    if (card) return { ...DEFAULT_EXPORT_SETTINGS, content: 'card', card };
    return { ...DEFAULT_EXPORT_SETTINGS, content: course && visits.length > 0 ? 'both' : 'map' };
  });

  const courseName = course?.name ?? translator.t('descriptions.allControls');
  const pages = buildExportPages(courseId, settings, context);

  const exportPages = (destination: ExportDestination) => {
    const { content } = settings;
    const isKey = content !== 'map' && settings.card.isKey;
    const cardName = translator.t(isKey ? 'card.key' : 'card.title');
    return startExport({
      document,
      pages,
      destination,
      format: REQUIRED_FORMATS[destination] ?? format,
      title: formatExportTitle(document, courseName, isKey || content === 'card' ? cardName : ''),
      courseIds: course && content !== 'card' ? [course.id] : [],
    });
  };

  return {
    courseName,
    pages,
    format,
    settings,
    hasControls: visits.length > 0,
    isInSet: Boolean(course?.setId),
    hasExercise: getActiveExercise(resolved) !== null,
    progress,
    setFormat,
    updateSettings,
    exportPages,
    cancelExport,
  };
}
