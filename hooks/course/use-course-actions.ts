import * as courseEdits from '@/core/edits/course-edits';
import { useServices, useStores } from '@/hooks/use-app-context';
import { useDialogs } from '@/hooks/use-dialogs';
import { useApplyEdit } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';
import { useUndoableEdit } from '@/hooks/use-undoable-edit';
import type { Course, CourseType } from '@/types/course';

export function useCourseActions() {
  const { t } = useTranslator();
  const { generateId } = useServices();
  const { showCourse, setAddingVisits } = useStores().editorStore.getState();
  const { promptName } = useDialogs();
  const applyEdit = useApplyEdit();
  const applyUndoableEdit = useUndoableEdit();

  const createCourse = (type: CourseType) => {
    const id = generateId();
    applyEdit((document) => {
      const number = document.courses.filter((course) => course.setId === null).length + 1;
      return courseEdits.addCourse(document, {
        id,
        type,
        name: t('course.defaultName', { number }),
      });
    });
    showCourse(id);
    setAddingVisits(true);
  };

  const renameCourse = async (course: Course) => {
    const name = await promptName({ title: t('common.rename'), initialValue: course.name });
    if (name !== null)
      applyEdit((document) => courseEdits.updateCourse(document, course.id, { name }));
  };

  const duplicateCourse = (course: Course) => {
    const copy = { id: generateId(), name: t('course.menu.copyName', { name: course.name }) };
    applyEdit((document) => courseEdits.duplicateCourse(document, course.id, copy, generateId));
    showCourse(copy.id);
  };

  const reverseCourse = (course: Course) =>
    applyUndoableEdit(
      (document) => courseEdits.reverseCourse(document, course.id),
      t('course.menu.reversed'),
    );

  const deleteCourses = (courseIds: string[], name: string) => {
    showCourse(null);
    applyUndoableEdit(
      (document) => courseEdits.deleteCourses(document, courseIds),
      t('course.menu.deleted', { name }),
    );
  };

  return { createCourse, renameCourse, duplicateCourse, reverseCourse, deleteCourses };
}
