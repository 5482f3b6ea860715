import { PagePreview } from '@/components/drawing/page-preview';
import { Sheet } from '@/components/ui';
import { formatCourseSummary } from '@/core/course/course-summary';
import { findCourse } from '@/core/document/queries';
import { buildMapPage } from '@/core/page/map-page';
import { useTranslator } from '@/hooks/use-translator';
import type { MapDocument } from '@/types/document';

interface CoursePageSheetProps {
  document: MapDocument;
  /** Null closes the sheet. */
  courseId: string | null;
  onClose: () => void;
}

export function CoursePageSheet({ document, courseId, onClose }: CoursePageSheetProps) {
  const translator = useTranslator();
  const course = findCourse(document, courseId);
  return (
    <Sheet
      isOpen={course !== null}
      onClose={onClose}
      title={course?.name ?? ''}
      subtitle={course ? formatCourseSummary(document, course.id, translator) : undefined}
      size="full"
      isScrollable={false}
    >
      {course && (
        <PagePreview
          scenes={[buildMapPage(document, course.id, { translator, date: null }).scene]}
        />
      )}
    </Sheet>
  );
}
