import { StyleSheet, View } from 'react-native';

import { PagePreview } from '@/components/drawing/page-preview';
import {
  ActionButton,
  EmptyState,
  ListRow,
  RowGroup,
  ScreenFrame,
  Section,
  SplitLayout,
  Tag,
  TopBar,
} from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { useButterflyOrders } from '@/hooks/course/use-butterfly-orders';
import { useTranslator } from '@/hooks/use-translator';
import type { ScreenProps } from '@/types/navigation';

export function ButterflyOrdersScreen({ route, navigation }: ScreenProps<'ButterflyOrders'>) {
  const { t } = useTranslator();
  const butterfly = useButterflyOrders(route.params.courseId);

  return (
    <ScreenFrame
      layout="fill"
      topBar={<TopBar title={t('butterfly.title')} helpKey="butterfly.help" />}
    >
      {butterfly ? (
        <SplitLayout
          preview={<PagePreview scenes={[butterfly.scene]} />}
          footer={
            <ActionButton
              label={t('butterfly.create', { count: butterfly.orderNames.length })}
              onPress={butterfly.createOrders}
            />
          }
        >
          <RowGroup title={t('butterfly.loopsAt', { name: butterfly.hubName })}>
            {butterfly.loops.map(({ letter, controlNames }) => (
              <ListRow key={letter} label={t('butterfly.loop', { letter })} value={controlNames} />
            ))}
          </RowGroup>
          <Section
            title={t('butterfly.orders')}
            note={t('butterfly.sameLength', { summary: butterfly.summary })}
          >
            <View style={styles.tags}>
              {butterfly.orderNames.map((name) => (
                <Tag key={name} tone="accent" label={name} />
              ))}
            </View>
          </Section>
        </SplitLayout>
      ) : (
        <EmptyState
          icon="infinite-outline"
          title={t('butterfly.noLoops.title')}
          message={t('butterfly.noLoops.message')}
        >
          <ActionButton label={t('butterfly.noLoops.action')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
