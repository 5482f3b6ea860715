import { buildStripEntries } from '@/core/course/strip-entries';
import { useActiveCourse } from '@/hooks/editor/use-active-course';
import { useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';

export function useCourseStrip() {
  const courses = useDocumentValue((document) => document.courses);
  const courseSets = useDocumentValue((document) => document.courseSets);
  const showCourse = useEditorStore((state) => state.showCourse);
  const activeCourse = useActiveCourse();
  const expandedSetId = activeCourse?.setId ?? null;

  return {
    entries: buildStripEntries(courses, courseSets, expandedSetId),
    activeCourseId: activeCourse?.id ?? null,
    expandedSetId,
    showCourse,
  };
}
