import { useDeferredValue, useState } from 'react';

import { resolveCourse } from '@/core/course/resolve-course';
import { buildCourseScenes } from '@/core/page/course-scenes';
import { useOpenDocument } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';

export function useExercisePreview(courseId: string) {
  const translator = useTranslator();
  // Deferred, so that a held stepper does not wait for each page.
  const document = useDeferredValue(useOpenDocument());
  const [view, setView] = useState<'participant' | 'solution'>('participant');
  const hasExercise = Boolean(resolveCourse(document, courseId).course?.exercise);
  const showSolution = hasExercise && view === 'solution';
  const audience = showSolution ? 'setter' : 'participant';
  const scenes = buildCourseScenes(document, courseId, {
    translator,
    date: null,
    audience,
    showSolution,
  });
  return { scenes, hasExercise, view, setView };
}
