import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, EmptyState, ProgressBar, Surface } from '@/components/ui';
import { DISABLED_OPACITY, SPACING } from '@/constants/metrics';
import { listUsableStarts } from '@/core/class-set/site';
import { describeError } from '@/core/errors';
import type { ClassSetForm } from '@/hooks/course/use-class-set';
import { useReturnWithTool } from '@/hooks/editor/use-return-with-tool';
import { useTranslator } from '@/hooks/use-translator';

import { ThumbnailGrid } from './thumbnail-grid';

export function SetResult({ form }: { form: ClassSetForm }) {
  const translator = useTranslator();
  const { t } = translator;
  const returnWithTool = useReturnWithTool();
  const { generation, preview } = form;

  if (generation.status === 'failed') {
    const message = describeError(generation.error, translator);
    return (
      <EmptyState icon="flag-outline" title={t('classSet.errors.title')} message={message}>
        {listUsableStarts(form.document).length === 0 && (
          <ActionButton label={t('classSet.placeStart')} onPress={() => returnWithTool('start')} />
        )}
      </EmptyState>
    );
  }
  if (generation.status === 'cancelled') {
    return (
      <EmptyState
        icon="pause-outline"
        title={t('classSet.cancelled.title')}
        message={t('classSet.cancelled.message')}
      />
    );
  }

  const isRunning = generation.status === 'running';
  return (
    <>
      <View style={[styles.result, isRunning && styles.outdated]}>
        {preview && <ThumbnailGrid preview={preview} />}
      </View>
      {isRunning && (
        <View style={styles.overlay}>
          <Surface style={styles.progress}>
            <AppText variant="bodyStrong" isCentred>
              {t('classSet.working')}
            </AppText>
            <ProgressBar label={t('classSet.working')} fraction={generation.progress} />
            <ActionButton
              kind="text"
              label={t('common.cancel')}
              onPress={generation.cancelGeneration}
            />
          </Surface>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: { flex: 1 },
  outdated: { opacity: DISABLED_OPACITY },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  progress: { width: 260, maxWidth: '90%', gap: SPACING.md, paddingBottom: SPACING.xs },
});
