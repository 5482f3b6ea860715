import { StyleSheet } from 'react-native';

import { PunchRow } from '@/components/features/punch/punch-row';
import { ActionButton, EmptyState, ScreenFrame, TopBar, VirtualList } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { usePunchLibrary } from '@/hooks/control/use-punch-library';
import { useTranslator } from '@/hooks/use-translator';
import type { ScreenProps } from '@/types/navigation';

export function PunchLibraryScreen({ route }: ScreenProps<'PunchLibrary'>) {
  const { t } = useTranslator();
  const { controlName, entries, pickPunch, editPunch, drawPunch, addPresets } = usePunchLibrary(
    route.params.controlId,
  );
  const subtitle = controlName ? t('punch.library.pickFor', { name: controlName }) : undefined;

  return (
    <ScreenFrame
      layout="list"
      topBar={<TopBar title={t('punch.library.title')} subtitle={subtitle} helpKey="punch.help" />}
      footer={<ActionButton icon="pencil-outline" label={t('punch.draw')} onPress={drawPunch} />}
    >
      {entries.length === 0 ? (
        <EmptyState
          icon="grid-outline"
          title={t('punch.library.emptyTitle')}
          message={t('punch.library.emptyMessage')}
        >
          <ActionButton kind="outline" label={t('punch.library.addPresets')} onPress={addPresets} />
        </EmptyState>
      ) : (
        <VirtualList
          data={entries}
          keyExtractor={({ punch }) => punch.id}
          renderItem={({ item }) => <PunchRow {...item} onPick={pickPunch} onEdit={editPunch} />}
          contentContainerStyle={styles.content}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
