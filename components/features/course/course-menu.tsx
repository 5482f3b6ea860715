import { useNavigation } from '@react-navigation/native';

import { MenuSheet, type MenuItem } from '@/components/ui';
import { useCourseActions } from '@/hooks/course/use-course-actions';
import { useActiveCourse } from '@/hooks/editor/use-active-course';
import { useTranslator } from '@/hooks/use-translator';

export function CourseMenu(props: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslator();
  const { navigate } = useNavigation();
  const actions = useCourseActions();
  const course = useActiveCourse();
  if (!course) return null;

  const params = { courseId: course.id };
  const pageItems: MenuItem[] = [
    {
      label: t('course.menu.exercise'),
      description: t('course.menu.exerciseHint'),
      icon: 'school-outline',
      onPress: () => navigate('Exercise', params),
    },
    {
      label: t('course.menu.butterflyOrders'),
      icon: 'infinite-outline',
      onPress: () => navigate('ButterflyOrders', params),
    },
    {
      label: t('course.menu.layout'),
      icon: 'color-palette-outline',
      onPress: () => navigate('Layout', params),
    },
    {
      label: t('course.menu.answerCard'),
      icon: 'grid-outline',
      onPress: () => navigate('AnswerCard', params),
    },
  ];
  const editItems: MenuItem[] = [
    {
      label: t('common.rename'),
      icon: 'pencil-outline',
      onPress: () => actions.renameCourse(course),
    },
    {
      label: t('common.duplicate'),
      icon: 'copy-outline',
      onPress: () => actions.duplicateCourse(course),
    },
    {
      label: t('course.menu.reverse'),
      icon: 'swap-horizontal-outline',
      disabled: course.controlIds.length < 2,
      onPress: () => actions.reverseCourse(course),
    },
    {
      label: t('course.menu.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => actions.deleteCourses([course.id], course.name),
    },
  ];
  return (
    <MenuSheet
      {...props}
      title={course.name}
      sections={[{ items: pageItems }, { items: editItems }]}
    />
  );
}
