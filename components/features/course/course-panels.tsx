import { EditorPanel } from '@/components/ui';
import { formatCourseSummary } from '@/core/course/course-summary';
import { findCourse } from '@/core/document/queries';
import { useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useTranslator } from '@/hooks/use-translator';

import { CourseSettings } from './course-settings';
import { VisitList } from './visit-list';

export function CoursePanels() {
  const translator = useTranslator();
  const setPanel = useEditorStore((state) => state.setPanel);
  const isListOpen = useEditorStore((state) => state.panel?.kind === 'courseControls');
  const areSettingsOpen = useEditorStore((state) => state.panel?.kind === 'courseSettings');
  // Closed panels select nothing, so they do not render on edits or course switches.
  const courseId = useEditorStore((state) =>
    isListOpen || areSettingsOpen ? state.activeCourseId : null,
  );
  const course = useDocumentValue((document) => findCourse(document, courseId));
  const summary = useDocumentValue((document) =>
    courseId === null ? undefined : formatCourseSummary(document, courseId, translator),
  );

  return (
    <EditorPanel
      isOpen={course !== null}
      isScrollable={!isListOpen}
      title={translator.t(isListOpen ? 'course.list.title' : 'course.settings.title')}
      subtitle={summary}
      onClose={() => setPanel(null)}
    >
      {course && (isListOpen ? <VisitList course={course} /> : <CourseSettings course={course} />)}
    </EditorPanel>
  );
}
