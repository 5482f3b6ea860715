import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import type { PngLayout } from '@/core/export/png-layout';
import { hashCourses } from '@/core/reprint/page-hash';
import { useServices, useStores } from '@/hooks/use-app-context';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';
import { deliverFile, resolveDestination } from '@/services/export/delivery';
import { createExportError } from '@/services/export/export-errors';
import { writePageFile } from '@/services/export/export-files';
import { runInSlices, type SlicedWork } from '@/services/sliced-work';
import type { MapDocument } from '@/types/document';
import type { ExportDestination, ExportFormat } from '@/types/export';
import type { Scene } from '@/types/scene';

interface ExportJob {
  document: MapDocument;
  title: string;
  format: ExportFormat;
  destination: ExportDestination;
  pages: Scene[] | SlicedWork<Scene[]>;
  /** The courses that count as exported once the file is delivered. */
  courseIds: readonly string[];
}

export interface ExportProgress {
  format: ExportFormat;
  stage: 'layout' | 'image' | 'render';
  /** The props of the `PngStage` to mount. */
  pngStage?: PngLayout & { onReady: (view: View) => void; onError: (error: Error) => void };
}

/** Creates and delivers one file at a time. Leaving the screen cancels the job. */
export function useExportRunner() {
  const services = useServices();
  const { documentStore } = useStores();
  const notices = useNotices();
  const { t } = useTranslator();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const activeController = useRef<AbortController | null>(null);

  useEffect(() => () => activeController.current?.abort(), []);

  const clearActiveJob = () => {
    activeController.current = null;
    setProgress(null);
  };

  const createExportFile = async (job: ExportJob, signal: AbortSignal) => {
    const reportStage = (stage: ExportProgress['stage'], pngStage?: ExportProgress['pngStage']) => {
      if (!signal.aborted) setProgress({ format: job.format, stage, pngStage });
    };
    reportStage('layout');
    const pages = Array.isArray(job.pages) ? job.pages : await runInSlices(job.pages, signal);
    if (!pages) return null;
    reportStage('image');
    return writePageFile(services, {
      ...job,
      pages,
      onPrintStart: () => reportStage('render'),
      mountPngView: (layout) =>
        new Promise((onReady, onError) => reportStage('render', { ...layout, onReady, onError })),
    });
  };

  const recordExport = async ({ document, courseIds }: ExportJob) => {
    const courses = document.courses.filter(({ id }) => courseIds.includes(id));
    if (courses.length === 0) return;
    const hashes = await runInSlices(hashCourses(document, courses));
    const state = documentStore.getState();
    if (hashes && state.history?.present.id === document.id) state.recordExport(hashes);
  };

  const runJob = async (job: ExportJob, signal: AbortSignal) => {
    const destination = await resolveDestination(services, job.destination);
    if (!destination) {
      const onPress = () => void services.system.openSettings();
      notices.showError(t('exporting.photosRefused'), { label: t('common.openSettings'), onPress });
      return;
    }
    const file = await createExportFile(job, signal);
    if (!file || signal.aborted) return;
    // The system's sheet replaces the progress screen.
    if (destination !== 'photos') clearActiveJob();
    if (destination !== job.destination) notices.showInfo(t('exporting.mailFallback'));
    if ((await deliverFile(services, file, destination, job.title)) === 'cancelled') {
      notices.showError(t('exporting.cancelled'));
      return;
    }
    if (destination === 'photos') notices.showSuccess(t('exporting.savedToPhotos'));
    await recordExport(job);
  };

  const startExport = async (job: ExportJob) => {
    if (activeController.current) return;
    const controller = new AbortController();
    activeController.current = controller;
    await runJob(job, controller.signal).catch(async (error: unknown) => {
      if (controller.signal.aborted) return;
      notices.showFailure(await createExportError(services.files, error));
    });
    if (activeController.current === controller) clearActiveJob();
  };

  const cancelExport = () => {
    activeController.current?.abort();
    clearActiveJob();
  };

  return { progress, startExport, cancelExport };
}
