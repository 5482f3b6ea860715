import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Banner, BarTextScope, IconButton } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { describeError } from '@/core/errors';
import { useStores } from '@/hooks/use-app-context';
import { useLibraryStore } from '@/hooks/use-library-store';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';

export function SaveFailureBanner() {
  const { libraryStore } = useStores();
  const translator = useTranslator();
  const notices = useNotices();
  const cause = useLibraryStore((state) => describeError(state.saveError, translator));
  const { t } = translator;

  async function retrySave() {
    await libraryStore.getState().flushSave();
    const { saveError } = libraryStore.getState();
    if (saveError) notices.showFailure(saveError);
    else notices.showSuccess(t('storage.saveFailure.resolved'));
  }

  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.container}>
      <View style={styles.message}>
        <BarTextScope>
          <Banner tone="error" title={t('storage.saveFailure.title')} message={cause} />
        </BarTextScope>
      </View>
      <IconButton
        kind="filled"
        icon="refresh"
        label={t('storage.saveFailure.retry')}
        onPress={retrySave}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  message: { flex: 1 },
});
