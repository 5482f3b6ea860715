import { useState } from 'react';

import { buildStripEntries } from '@/core/course/strip-entries';
import type { CourseSet } from '@/types/course';

import { useActiveCourse } from './use-active-course';
import { useDocumentValue } from './use-document';
import { useEditorStore } from './use-editor-store';

export function useCourseStrip() {
  const courses = useDocumentValue((document) => document.courses);
  const courseSets = useDocumentValue((document) => document.courseSets);
  const showCourse = useEditorStore((state) => state.showCourse);
  const activeCourse = useActiveCourse();
  const expandedSetId = activeCourse?.setId ?? null;
  const [isNewCourseMenuOpen, setNewCourseMenuOpen] = useState(false);
  const [menuSet, setMenuSet] = useState<CourseSet | null>(null);

  return {
    entries: buildStripEntries(courses, courseSets, expandedSetId),
    activeCourseId: activeCourse?.id ?? null,
    expandedSetId,
    showCourse,
    isNewCourseMenuOpen,
    setNewCourseMenuOpen,
    menuSet,
    setMenuSet,
  };
}
