import { findCourse } from '@/core/document/queries';
import { useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';
import type { Course } from '@/types/course';

/** Null while the editor shows the master map. */
export function useActiveCourse(): Course | null {
  const courseId = useEditorStore((state) => state.activeCourseId);
  return useDocumentValue((document) => findCourse(document, courseId));
}
