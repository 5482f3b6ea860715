import { StyleSheet } from 'react-native';

import { PostRow } from '@/components/features/register/post-row';
import { PostSheet } from '@/components/features/register/post-sheet';
import { RegisterHeader } from '@/components/features/register/register-header';
import {
  ActionButton,
  Banner,
  EmptyState,
  ScreenFrame,
  TopBar,
  VirtualList,
} from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { getControlName } from '@/core/document/control-name';
import { usePostRegister } from '@/hooks/control/use-post-register';
import { useTranslator } from '@/hooks/use-translator';
import type { ScreenProps } from '@/types/navigation';

export function PostRegisterScreen({ navigation }: ScreenProps<'PostRegister'>) {
  const translator = useTranslator();
  const register = usePostRegister();
  const { document, today, selectedPost } = register;
  const { t } = translator;

  return (
    <ScreenFrame
      layout="list"
      topBar={
        <TopBar title={t('register.title')} subtitle={document.name} helpKey="register.help" />
      }
    >
      {register.counts.total === 0 ? (
        <EmptyState
          icon="trail-sign-outline"
          title={t('register.empty.title')}
          message={t('register.empty.message')}
        >
          <ActionButton label={t('register.empty.action')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <VirtualList
          data={register.posts}
          // Index 0 would scroll past the header.
          initialScrollIndex={register.resumeIndex || undefined}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <PostRow
              post={item}
              name={getControlName(document, item, translator)}
              today={today}
              onOpen={register.openPost}
              onToggleChecked={register.togglePostChecked}
            />
          )}
          ListHeaderComponent={
            <RegisterHeader
              counts={register.counts}
              listKind={register.listKind}
              onListKindChange={register.setListKind}
            />
          }
          ListEmptyComponent={<Banner tone="success" message={t('register.noProblems')} />}
          contentContainerStyle={styles.list}
        />
      )}
      {selectedPost && (
        <PostSheet
          document={document}
          post={selectedPost}
          today={today}
          isOpen={register.isSheetOpen}
          onClose={register.closeSheet}
          onChangeState={register.changeState}
          onChangeNote={register.changeNote}
          onShowOnMap={register.showPostOnMap}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.lg },
});
