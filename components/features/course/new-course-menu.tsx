import { useNavigation } from '@react-navigation/native';

import { MenuSheet, type IconName, type MenuItem } from '@/components/ui';
import { COURSE_TYPES } from '@/core/course/course-options';
import { useCourseActions } from '@/hooks/course/use-course-actions';
import { useTranslator } from '@/hooks/use-translator';
import type { CourseType } from '@/types/course';

const TYPE_ICONS: Record<CourseType, IconName> = {
  discovery: 'compass-outline',
  competition: 'trophy-outline',
  score: 'timer-outline',
  star: 'star-outline',
  butterfly: 'infinite-outline',
  exercise: 'school-outline',
};

export function NewCourseMenu(props: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { createCourse } = useCourseActions();

  const classSetItem: MenuItem = {
    label: t('course.classSet'),
    description: t('course.classSetHint'),
    icon: 'people-outline',
    onPress: () => navigation.navigate('ClassSet'),
  };
  const typeItems = COURSE_TYPES.map((type) => ({
    label: t(`course.types.${type}`),
    description: t(`course.typeHints.${type}`),
    icon: TYPE_ICONS[type],
    onPress: () => createCourse(type),
  }));

  return (
    <MenuSheet
      {...props}
      title={t('course.newCourse')}
      sections={[{ items: [classSetItem] }, { title: t('course.oneCourse'), items: typeItems }]}
    />
  );
}
