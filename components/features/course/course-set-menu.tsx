import { useNavigation } from '@react-navigation/native';

import { MenuSheet, type MenuItem } from '@/components/ui';
import { getSetCourseIds } from '@/core/document/queries';
import { renameCourseSet } from '@/core/edits/course-edits';
import { useCourseActions } from '@/hooks/course/use-course-actions';
import { useDialogs } from '@/hooks/use-dialogs';
import { useApplyEdit, useDocumentValue } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';
import type { CourseSet } from '@/types/course';

interface CourseSetMenuProps {
  /** Null closes the menu. */
  courseSet: CourseSet | null;
  onClose: () => void;
}

export function CourseSetMenu({ courseSet, onClose }: CourseSetMenuProps) {
  const { t } = useTranslator();
  const { navigate } = useNavigation();
  const { promptName } = useDialogs();
  const { deleteCourses } = useCourseActions();
  const applyEdit = useApplyEdit();
  const courses = useDocumentValue((document) => document.courses);
  if (!courseSet) return null;

  const courseIds = getSetCourseIds(courses, courseSet.id);
  const renameSet = async () => {
    const name = await promptName({ title: t('common.rename'), initialValue: courseSet.name });
    if (name !== null) applyEdit((document) => renameCourseSet(document, courseSet.id, name));
  };
  const items: MenuItem[] = [
    {
      label: t('course.set.lessonPack'),
      icon: 'documents-outline',
      onPress: () => navigate('LessonPack', { courseIds }),
    },
    { label: t('common.rename'), icon: 'pencil-outline', onPress: renameSet },
    {
      label: t('course.set.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteCourses(courseIds, courseSet.name),
    },
  ];
  return (
    <MenuSheet
      isOpen
      onClose={onClose}
      title={courseSet.name}
      subtitle={t('common.courseCount', { count: courseIds.length })}
      items={items}
    />
  );
}
