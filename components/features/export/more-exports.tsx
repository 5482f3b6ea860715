import { useNavigation } from '@react-navigation/native';

import { ListRow, NavigationRow, RowGroup } from '@/components/ui';
import { findCourse, getSetCourseIds } from '@/core/document/queries';
import { useIofExport } from '@/hooks/export/use-iof-export';
import { useOutdatedCourseIds } from '@/hooks/export/use-outdated-course-ids';
import { useOpenDocument } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';

/** The exports of several courses. A course in a set preselects that set for the lesson pack. */
export function MoreExports({ courseId }: { courseId: string | null }) {
  const navigation = useNavigation();
  const document = useOpenDocument();
  const { t } = useTranslator();
  const outdatedCount = useOutdatedCourseIds().size;
  const shareIofXml = useIofExport();

  const setId = findCourse(document, courseId)?.setId;
  const set = document.courseSets.find(({ id }) => id === setId);
  const courseIds = set ? getSetCourseIds(document.courses, set.id) : null;

  return (
    <RowGroup title={t('exporting.more')}>
      <NavigationRow
        icon="school-outline"
        label={t('lessonPack.title')}
        description={
          set ? t('exporting.lessonPackOfSet', { name: set.name }) : t('exporting.lessonPackHint')
        }
        onPress={() => navigation.navigate('LessonPack', { courseIds })}
      />
      <NavigationRow
        icon="refresh-outline"
        label={t('exporting.reprint.title')}
        description={t('exporting.reprint.hint')}
        value={
          outdatedCount > 0
            ? t('exporting.reprint.changedCount', { count: outdatedCount })
            : undefined
        }
        onPress={() => navigation.navigate('Reprint')}
      />
      <ListRow
        icon="code-slash-outline"
        label={t('exporting.iofXml')}
        description={t('exporting.iofXmlHint')}
        onPress={shareIofXml}
      />
    </RowGroup>
  );
}
