import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { checkCourse } from '@/core/check/check-map';
import type { MapDocument } from '@/types/document';

import { useStores } from './use-app-context';
import { useTranslator } from './use-translator';

const CHECK_DELAY_MS = 1200;

/** The count for the document as it was when edits last paused; null before the first check. */
export function useFindingCount(courseId: string | null): number | null {
  const { documentStore } = useStores();
  const translator = useTranslator();
  const [checkedDocument, setCheckedDocument] = useState<MapDocument>();

  useFocusEffect(
    useCallback(() => {
      const startTimer = () =>
        setTimeout(
          () => setCheckedDocument(documentStore.getState().history?.present),
          CHECK_DELAY_MS,
        );
      let timer = startTimer();
      const unsubscribe = documentStore.subscribe(() => {
        clearTimeout(timer);
        timer = startTimer();
      });
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    }, [documentStore]),
  );

  return checkedDocument ? checkCourse(checkedDocument, courseId, translator).length : null;
}
