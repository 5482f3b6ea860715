import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { checkCourse } from '@/core/check/check-map';
import { useStores } from '@/hooks/use-app-context';
import { useTranslator } from '@/hooks/use-translator';
import { subscribeWithDebounce } from '@/store/debounced-subscription';
import type { MapDocument } from '@/types/document';

const CHECK_DELAY_MS = 1200;

/** Debounced after edits, and null before the first check. Re-renders only when it changes. */
export function useFindingCount(courseId: string | null): number | null {
  const { documentStore } = useStores();
  const translator = useTranslator();
  const [checkedStore] = useState(() => createStore<{ document?: MapDocument }>(() => ({})));

  useFocusEffect(
    useCallback(
      () =>
        subscribeWithDebounce(documentStore, CHECK_DELAY_MS, () =>
          checkedStore.setState({ document: documentStore.getState().history?.present }),
        ),
      [documentStore, checkedStore],
    ),
  );

  return useStore(checkedStore, ({ document }) =>
    document ? checkCourse(document, courseId, translator).length : null,
  );
}
