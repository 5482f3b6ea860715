import { StyleSheet, View } from 'react-native';

import { PagePreview } from '@/components/drawing/page-preview';
import { CheckButton } from '@/components/features/check/check-button';
import { DestinationBar } from '@/components/features/export/destination-bar';
import { MissingImageBanner, PageLimitBanner } from '@/components/features/export/export-blockers';
import { ContentPills, ExportOptions } from '@/components/features/export/export-options';
import { ExportProgressFrame } from '@/components/features/export/export-progress-frame';
import { FitWarning } from '@/components/features/export/fit-warning';
import { MoreExports } from '@/components/features/export/more-exports';
import { Banner, PillGroup, PillGroupRow, ScreenFrame, SplitLayout, TopBar } from '@/components/ui';
import { useExport } from '@/hooks/export/use-export';
import { useTranslator } from '@/hooks/use-translator';
import type { ExportFormat } from '@/types/export';
import type { ScreenProps } from '@/types/navigation';

const FORMATS: readonly ExportFormat[] = ['pdf', 'png'];

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const { t } = useTranslator();
  const { courseId } = route.params;
  const {
    courseName,
    pages,
    format,
    settings,
    hasControls,
    isInSet,
    hasExercise,
    progress,
    setFormat,
    updateSettings,
    exportPages,
    cancelExport,
  } = useExport(route.params);
  const hasMap = settings.content !== 'card';

  return (
    <ExportProgressFrame progress={progress} onCancel={cancelExport}>
      <ScreenFrame
        layout="fill"
        topBar={
          <TopBar
            title={t('exporting.title')}
            subtitle={courseName}
            helpKey="exporting.help"
            actions={<CheckButton courseId={courseId} />}
          />
        }
      >
        <SplitLayout
          preview={<PagePreview scenes={pages} />}
          footer={<DestinationBar canSaveToPhotos format={format} onExport={exportPages} />}
        >
          <PillGroupRow>
            <View style={styles.contentChoice}>
              <ContentPills settings={settings} onChange={updateSettings} />
            </View>
            <PillGroup
              label={t('exporting.format')}
              value={format}
              options={FORMATS.map((value) => ({ value, label: t(`exporting.formats.${value}`) }))}
              onChange={setFormat}
            />
          </PillGroupRow>
          {!hasControls && <Banner tone="warning" message={t('exporting.noControls')} />}
          {hasMap && <MissingImageBanner />}
          <PageLimitBanner format={format} pageCount={pages.length} />
          {hasMap && <FitWarning courseId={courseId} />}
          {/* A set is usually printed as a pack, so that row comes first. */}
          {isInSet && <MoreExports courseId={courseId} />}
          <ExportOptions settings={settings} hasExercise={hasExercise} onChange={updateSettings} />
          {!isInSet && <MoreExports courseId={courseId} />}
        </SplitLayout>
      </ScreenFrame>
    </ExportProgressFrame>
  );
}

const styles = StyleSheet.create({ contentChoice: { flexGrow: 1, flexBasis: 190 } });
