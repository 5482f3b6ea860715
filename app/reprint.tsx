import { DestinationBar } from '@/components/features/export/destination-bar';
import { MissingImageBanner } from '@/components/features/export/export-blockers';
import { ContentPills, ExportOptions } from '@/components/features/export/export-options';
import { ExportProgressFrame } from '@/components/features/export/export-progress-frame';
import { BackToMapButton } from '@/components/features/shell/back-to-map-button';
import {
  Banner,
  CheckboxRow,
  EmptyState,
  LoadingState,
  RowGroup,
  ScreenFrame,
  Tag,
  TopBar,
} from '@/components/ui';
import { useReprint } from '@/hooks/export/use-reprint';
import { useTranslator } from '@/hooks/use-translator';

export function ReprintScreen() {
  const { t } = useTranslator();
  const reprint = useReprint();
  const { rows, settings, hasExports, hasExercise, updateSettings } = reprint;
  const topBar = <TopBar title={t('exporting.reprint.title')} helpKey="exporting.reprint.help" />;

  if (rows.length === 0) {
    const state = hasExports ? 'upToDate' : 'neverExported';
    return (
      <ScreenFrame layout="fill" topBar={topBar}>
        {reprint.isChecking ? (
          <LoadingState label={t('exporting.reprint.checking')} />
        ) : (
          <EmptyState
            icon={hasExports ? 'checkmark-circle-outline' : 'print-outline'}
            tone={hasExports ? 'success' : 'accent'}
            title={t(`exporting.reprint.${state}.title`)}
            message={t(`exporting.reprint.${state}.body`)}
          >
            <BackToMapButton />
          </EmptyState>
        )}
      </ScreenFrame>
    );
  }
  return (
    <ExportProgressFrame progress={reprint.progress} onCancel={reprint.cancelExport}>
      <ScreenFrame
        topBar={topBar}
        footer={
          reprint.hasSelection ? (
            <DestinationBar format="pdf" onExport={reprint.exportPages} />
          ) : (
            <Banner message={t('lessonPack.noneChosen')} />
          )
        }
      >
        <MissingImageBanner />
        {rows.every((row) => row.isExported) && (
          <Banner tone="success" message={t('exporting.reprint.upToDate.title')} />
        )}
        <RowGroup title={t('exporting.reprint.changedCourses')}>
          {rows.map(({ id, name, summary, isCutOff, isExported, isSelected }) => (
            <CheckboxRow
              key={id}
              label={name}
              description={summary}
              trailing={<CourseTag isCutOff={isCutOff} isExported={isExported} />}
              value={isSelected}
              onChange={(value) => reprint.setCourseSelected(id, value)}
            />
          ))}
        </RowGroup>
        <ContentPills requiresMap settings={settings} onChange={updateSettings} />
        <ExportOptions settings={settings} hasExercise={hasExercise} onChange={updateSettings} />
      </ScreenFrame>
    </ExportProgressFrame>
  );
}

function CourseTag({ isCutOff, isExported }: { isCutOff: boolean; isExported: boolean }) {
  const { t } = useTranslator();
  if (isCutOff) return <Tag tone="error" label={t('exporting.reprint.cutOff')} />;
  return isExported && <Tag tone="success" label={t('exporting.reprint.exported')} />;
}
