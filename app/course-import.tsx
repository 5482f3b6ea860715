import { ImportWizard } from '@/components/features/course-import/import-wizard';
import { ActionButton, EmptyState, LoadingState, ScreenFrame, TopBar } from '@/components/ui';
import { describeError } from '@/core/errors';
import { useCourseFile } from '@/hooks/import/use-course-file';
import { useTranslator } from '@/hooks/use-translator';
import type { ScreenProps } from '@/types/navigation';

export function CourseImportScreen({ route }: ScreenProps<'CourseImport'>) {
  const translator = useTranslator();
  const { t } = translator;
  const { fileName, reading, pickOtherFile } = useCourseFile(route.params.file);
  if (reading.status === 'ready') {
    const isNewMap = route.params.target === 'newMap';
    return <ImportWizard event={reading.event} fileName={fileName} isNewMap={isNewMap} />;
  }

  return (
    <ScreenFrame
      layout="fill"
      topBar={
        <TopBar title={t('courseFile.title')} subtitle={fileName} helpKey="courseFile.help" />
      }
    >
      {reading.status === 'loading' ? (
        <LoadingState label={t('courseFile.reading')} />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('courseFile.cannotImport')}
          message={describeError(reading.error, translator, 'courseFile.errors.unreadable')}
        >
          <ActionButton label={t('courseFile.otherFile')} onPress={pickOtherFile} />
        </EmptyState>
      )}
    </ScreenFrame>
  );
}
