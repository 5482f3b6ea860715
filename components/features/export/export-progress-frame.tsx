import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PngStage } from '@/components/drawing/png-stage';
import { ActionButton, EmptyState, ProgressBar } from '@/components/ui';
import type { Palette } from '@/constants/palette';
import type { ExportProgress } from '@/hooks/export/use-export-runner';
import { useMapImage } from '@/hooks/library/use-map-image';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';

const STAGE_FRACTIONS: Record<ExportProgress['stage'], number> = {
  layout: 0.15,
  image: 0.4,
  render: 0.8,
};

interface ExportProgressFrameProps {
  progress: ExportProgress | null;
  onCancel: () => void;
  children: ReactNode;
}

/** Covers the screen in `children` while an export runs. */
export function ExportProgressFrame({ progress, onCancel, children }: ExportProgressFrameProps) {
  const styles = useStyles(createStyles);
  const { t } = useTranslator();
  const { image } = useMapImage();
  useAndroidBack(progress !== null, onCancel);

  return (
    <View style={styles.frame}>
      <View aria-hidden={progress !== null} collapsable={false} style={styles.frame}>
        {children}
      </View>
      {progress?.pngStage && <PngStage {...progress.pngStage} image={image} />}
      {progress && (
        <View aria-live="polite" style={styles.cover}>
          <EmptyState
            icon={progress.format === 'pdf' ? 'document-text-outline' : 'image-outline'}
            title={t('exporting.progress.title', {
              format: t(`exporting.formats.${progress.format}`),
            })}
            message={t(`exporting.progress.${progress.stage}`)}
          >
            <ProgressBar label={t('exporting.title')} fraction={STAGE_FRACTIONS[progress.stage]} />
            <ActionButton kind="text" label={t('common.cancel')} onPress={onCancel} />
          </EmptyState>
        </View>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden' },
    // Opaque, because it also hides the PNG stage.
    cover: { ...StyleSheet.absoluteFill, backgroundColor: palette.page },
  });
