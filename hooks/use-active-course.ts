import { findCourse } from '@/core/document/queries';
import type { Course } from '@/types/course';

import { useDocumentValue } from './use-document';
import { useEditorStore } from './use-editor-store';

/** Null while the editor shows the master map. */
export function useActiveCourse(): Course | null {
  const courseId = useEditorStore((state) => state.activeCourseId);
  return useDocumentValue((document) => findCourse(document, courseId));
}
