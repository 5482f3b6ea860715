import { useEffect, useState } from 'react';

import { findOutdatedCourseIds, listExportedCourses } from '@/core/reprint/page-hash';
import { runInSlices } from '@/services/sliced-work';

import { useStores } from './use-app-context';

/** A run of edits is compared once, after its last edit. */
const DEBOUNCE_MS = 400;

/** The exported courses whose pages have changed. Re-renders only when that set changes. */
export function useOutdatedCourseIds(): ReadonlySet<string> {
  const { documentStore } = useStores();
  const [outdatedIds, setOutdatedIds] = useState<ReadonlySet<string>>(() => new Set());

  useEffect(() => {
    let controller: AbortController | undefined;
    let timeout: ReturnType<typeof setTimeout> | undefined;

    const compareCourses = async () => {
      const document = documentStore.getState().history?.present;
      if (!document || listExportedCourses(document).length === 0) return;
      controller = new AbortController();
      const ids = await runInSlices(findOutdatedCourseIds(document), controller.signal);
      if (!ids) return;
      setOutdatedIds((previous) =>
        previous.size === ids.length && ids.every((id) => previous.has(id))
          ? previous
          : new Set(ids),
      );
    };
    const cancelComparison = () => {
      clearTimeout(timeout);
      controller?.abort();
    };
    const scheduleComparison = () => {
      cancelComparison();
      timeout = setTimeout(compareCourses, DEBOUNCE_MS);
    };

    scheduleComparison();
    const unsubscribe = documentStore.subscribe(scheduleComparison);
    return () => {
      unsubscribe();
      cancelComparison();
    };
  }, [documentStore]);

  return outdatedIds;
}
