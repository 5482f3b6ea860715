import { PagePreview } from '@/components/drawing/page-preview';
import { DestinationBar } from '@/components/features/export/destination-bar';
import { MissingImageBanner, PageLimitBanner } from '@/components/features/export/export-blockers';
import { ExportProgressFrame } from '@/components/features/export/export-progress-frame';
import { EmptyKeyBanner } from '@/components/features/lesson-pack/empty-key-banner';
import { PackExceptions } from '@/components/features/lesson-pack/pack-exceptions';
import {
  HandoutOptions,
  QuantityOptions,
  TeacherPageOptions,
} from '@/components/features/lesson-pack/pack-options';
import { BackToMapButton } from '@/components/features/shell/back-to-map-button';
import {
  Banner,
  EmptyState,
  LoadingState,
  ScreenFrame,
  SplitLayout,
  TopBar,
} from '@/components/ui';
import { useLessonPack } from '@/hooks/export/use-lesson-pack';
import { useTranslator } from '@/hooks/use-translator';
import type { ScreenProps } from '@/types/navigation';

export function LessonPackScreen({ route }: ScreenProps<'LessonPack'>) {
  const { t } = useTranslator();
  const { courses, settings, pack, progress, updateSettings, exportPages, cancelExport } =
    useLessonPack(route.params.courseIds);
  const pageCount = pack?.pages.length ?? 0;

  return (
    <ExportProgressFrame progress={progress} onCancel={cancelExport}>
      <ScreenFrame
        layout="fill"
        topBar={
          <TopBar
            title={t('lessonPack.title')}
            subtitle={pageCount > 0 ? t('exporting.pageCount', { count: pageCount }) : undefined}
            helpKey="lessonPack.help"
          />
        }
      >
        {courses.length === 0 ? (
          <EmptyState
            icon="school-outline"
            title={t('lessonPack.empty.title')}
            message={t('lessonPack.empty.body')}
          >
            <BackToMapButton />
          </EmptyState>
        ) : (
          <SplitLayout
            preview={
              pack ? (
                <PagePreview scenes={pack.pages} />
              ) : (
                <LoadingState label={t('exporting.progress.layout')} />
              )
            }
            footer={
              settings.courseIds.length > 0 ? (
                <DestinationBar format="pdf" onExport={exportPages} />
              ) : (
                <Banner message={t('lessonPack.noneChosen')} />
              )
            }
          >
            <MissingImageBanner />
            <QuantityOptions courses={courses} settings={settings} onChange={updateSettings} />
            <PageLimitBanner format="pdf" pageCount={pageCount} />
            {pack && (
              <PackExceptions
                exceptions={pack.exceptions}
                settings={settings}
                onChange={updateSettings}
              />
            )}
            <HandoutOptions settings={settings} onChange={updateSettings} />
            <EmptyKeyBanner settings={settings} onChange={updateSettings} />
            <TeacherPageOptions settings={settings} onChange={updateSettings} />
          </SplitLayout>
        )}
      </ScreenFrame>
    </ExportProgressFrame>
  );
}
