import { useNavigation } from '@react-navigation/native';

import { MenuSheet, type MenuItem } from '@/components/ui';
import { useOpenMapActions } from '@/hooks/editor/use-open-map-actions';
import { useTranslator } from '@/hooks/use-translator';

const MASTER_MAP = { courseId: null };

export function MapMenu(props: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslator();
  const { navigate } = useNavigation();
  const { name, isLocked, renameMap, toggleLock, importCourses, sendMap } = useOpenMapActions();

  const printItems: MenuItem[] = [
    {
      label: t('course.mapMenu.export'),
      icon: 'share-outline',
      onPress: () => navigate('Export', MASTER_MAP),
    },
    {
      label: t('course.mapMenu.lessonPack'),
      icon: 'documents-outline',
      onPress: () => navigate('LessonPack', { courseIds: null }),
    },
    {
      label: t('course.mapMenu.reprint'),
      icon: 'print-outline',
      onPress: () => navigate('Reprint'),
    },
    {
      label: t('course.mapMenu.layout'),
      icon: 'color-palette-outline',
      onPress: () => navigate('Layout', MASTER_MAP),
    },
  ];
  const mapItems: MenuItem[] = [
    { label: t('common.rename'), icon: 'pencil-outline', onPress: renameMap },
    {
      label: t('course.mapMenu.calibrate'),
      icon: 'resize-outline',
      onPress: () => navigate('Calibration'),
    },
    {
      label: t('course.mapMenu.replaceImage'),
      icon: 'image-outline',
      onPress: () => navigate('NewEdition'),
    },
    {
      label: t(isLocked ? 'course.mapMenu.unlock' : 'course.mapMenu.lock'),
      icon: isLocked ? 'lock-open-outline' : 'lock-closed-outline',
      onPress: toggleLock,
    },
    {
      label: t('course.mapMenu.importCourses'),
      description: t('course.mapMenu.importCoursesHint'),
      icon: 'download-outline',
      onPress: importCourses,
    },
    { label: t('course.mapMenu.send'), icon: 'paper-plane-outline', onPress: sendMap },
  ];
  const controlItems: MenuItem[] = [
    {
      label: t('course.mapMenu.kit'),
      description: t('kit.summary'),
      icon: 'briefcase-outline',
      onPress: () => navigate('Kit'),
    },
    {
      label: t('course.mapMenu.punchLibrary'),
      icon: 'keypad-outline',
      onPress: () => navigate('PunchLibrary', { controlId: null }),
    },
    {
      label: t('course.mapMenu.postRegister'),
      icon: 'walk-outline',
      onPress: () => navigate('PostRegister'),
    },
    {
      label: t('course.mapMenu.controlTable'),
      icon: 'grid-outline',
      onPress: () => navigate('ControlTable'),
    },
    {
      label: t('course.mapMenu.courseCheck'),
      icon: 'shield-checkmark-outline',
      onPress: () => navigate('CourseCheck', MASTER_MAP),
    },
  ];

  return (
    <MenuSheet
      {...props}
      title={name}
      sections={[
        { title: t('course.mapMenu.printing'), items: printItems },
        { title: t('course.mapMenu.controls'), items: controlItems },
        { title: t('course.mapMenu.map'), items: mapItems },
      ]}
    />
  );
}
