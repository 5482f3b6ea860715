import { findCourse } from '@/core/document/queries';
import { useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';

/** Null for the master map, also after an undo has removed the active course. */
export function useActiveCourseId(): string | null {
  const storedId = useEditorStore((state) => state.activeCourseId);
  return useDocumentValue((document) => findCourse(document, storedId)?.id ?? null);
}
