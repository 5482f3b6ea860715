import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { findOutdatedCourseIds, listExportedCourses } from '@/core/reprint/page-hash';
import { useStores } from '@/hooks/use-app-context';
import { runInSlices } from '@/services/sliced-work';
import { subscribeWithDebounce } from '@/store/debounced-subscription';
import type { MapDocument } from '@/types/document';

const DEBOUNCE_MS = 400;

/** The exported courses whose pages have changed. Re-renders only when that set changes. */
export function useOutdatedCourseIds(): ReadonlySet<string> {
  const { documentStore } = useStores();
  const [outdatedIds, setOutdatedIds] = useState<ReadonlySet<string>>(() => new Set());

  useEffect(() => {
    const compareCourses = async (document: MapDocument, signal: AbortSignal) => {
      const ids = await runInSlices(findOutdatedCourseIds(document), signal);
      if (!ids) return;
      const nextIds = new Set(ids);
      setOutdatedIds((previousIds) => (shallow(previousIds, nextIds) ? previousIds : nextIds));
    };
    return subscribeWithDebounce(documentStore, DEBOUNCE_MS, () => {
      const document = documentStore.getState().history?.present;
      if (!document || listExportedCourses(document).length === 0) return;
      const controller = new AbortController();
      void compareCourses(document, controller.signal);
      return () => controller.abort();
    });
  }, [documentStore]);

  return outdatedIds;
}
