import { getControlName } from '@/core/document/control-name';
import { doesCourseUseControl } from '@/core/document/queries';
import { deleteControl, removeControlFromCourse } from '@/core/edits/control-edits';
import { formatNameList } from '@/core/name-list';
import { useStores } from '@/hooks/use-app-context';
import { useDialogs } from '@/hooks/use-dialogs';
import { useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useTranslator } from '@/hooks/use-translator';
import { useUndoableEdit } from '@/hooks/use-undoable-edit';
import type { Control } from '@/types/control';

const MAX_LISTED_COURSE_COUNT = 12;

/** The courses that use `control`, and the actions that remove it from one course or from the map. */
export function useControlCourses(control: Control) {
  const { clearSelection } = useStores().editorStore.getState();
  const translator = useTranslator();
  const { t } = translator;
  const { confirmAction } = useDialogs();
  const applyUndoableEdit = useUndoableEdit();
  const activeCourseId = useEditorStore((state) => state.activeCourseId);
  const name = useDocumentValue((document) => getControlName(document, control, translator));
  const allCourses = useDocumentValue((document) => document.courses);

  const courses = allCourses.filter((course) => doesCourseUseControl(course, control.id));
  const activeCourse = courses.find((course) => course.id === activeCourseId);
  const courseNames = formatNameList(
    courses.map((course) => course.name),
    translator,
    MAX_LISTED_COURSE_COUNT,
  );

  const removeFromCourse = () => {
    if (!activeCourse) return;
    applyUndoableEdit(
      (document) => removeControlFromCourse(document, activeCourse.id, control.id),
      t('control.removed', { name, course: activeCourse.name }),
    );
    clearSelection();
  };

  const deleteFromMap = async () => {
    const isConfirmed = await confirmAction({
      title: t('control.deleteTitle', { name }),
      message:
        courses.length > 0
          ? t('control.deleteUsed', { count: courses.length, courses: courseNames })
          : t('control.deleteUnused'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    applyUndoableEdit(
      (document) => deleteControl(document, control.id),
      t('control.deleted', { name }),
    );
    clearSelection();
  };

  return {
    courseCount: courses.length,
    courseNames,
    activeCourse,
    removeFromCourse,
    deleteFromMap,
  };
}
