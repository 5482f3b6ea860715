import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { checkCourse } from '@/core/check/check-map';
import { useStores } from '@/hooks/use-app-context';
import { useTranslator } from '@/hooks/use-translator';
import { subscribeWithDebounce } from '@/store/debounced-subscription';
import type { MapDocument } from '@/types/document';

const CHECK_DELAY_MS = 1200;

/** The number of findings, debounced after edits; null before the first check. */
export function useFindingCount(courseId: string | null): number | null {
  const { documentStore } = useStores();
  const translator = useTranslator();
  const [checkedDocument, setCheckedDocument] = useState<MapDocument>();

  useFocusEffect(
    useCallback(
      () =>
        subscribeWithDebounce(documentStore, CHECK_DELAY_MS, () =>
          setCheckedDocument(documentStore.getState().history?.present),
        ),
      [documentStore],
    ),
  );

  return checkedDocument ? checkCourse(checkedDocument, courseId, translator).length : null;
}
