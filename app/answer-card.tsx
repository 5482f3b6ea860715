import { View } from 'react-native';

import { PagePreview } from '@/components/drawing/page-preview';
import { BackToMapButton } from '@/components/features/shell/back-to-map-button';
import {
  ActionButton,
  AppText,
  EmptyState,
  PillGroup,
  PillGroupRow,
  ScreenFrame,
  SplitLayout,
  TopBar,
} from '@/components/ui';
import { CARD_STYLES } from '@/core/card/answer-card';
import { useAnswerCard } from '@/hooks/export/use-answer-card';
import { useTranslator } from '@/hooks/use-translator';
import type { ScreenProps } from '@/types/navigation';

export function AnswerCardScreen({ navigation, route }: ScreenProps<'AnswerCard'>) {
  const { t } = useTranslator();
  const { courseId } = route.params;
  const { courseName, controlCount, card, pages, summary, updateCard } = useAnswerCard(courseId);
  const topBar = <TopBar title={t('card.title')} subtitle={courseName} helpKey="card.help" />;

  if (controlCount === 0) {
    return (
      <ScreenFrame layout="fill" topBar={topBar}>
        <EmptyState
          icon="grid-outline"
          title={t('card.empty.title')}
          message={t('card.empty.body')}
        >
          <BackToMapButton />
        </EmptyState>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame layout="fill" topBar={topBar}>
      <SplitLayout
        preview={<PagePreview scenes={pages} />}
        footer={
          <ActionButton
            icon="share-outline"
            label={t('card.exportCard')}
            onPress={() => navigation.navigate('Export', { courseId, card })}
          />
        }
      >
        <PillGroupRow>
          <PillGroup
            label={t('card.punches')}
            value={card.isKey}
            options={[
              { value: false, label: t('card.blank') },
              { value: true, label: t('card.key') },
            ]}
            onChange={(isKey) => updateCard({ isKey })}
          />
          <PillGroup
            label={t('card.style')}
            value={card.style}
            options={CARD_STYLES.map((value) => ({ value, label: t(`card.styles.${value}`) }))}
            onChange={(style) => updateCard({ style })}
          />
        </PillGroupRow>
        <View accessible role="img" aria-label={summary}>
          <AppText variant="small" tone="secondary">
            {t('card.extent', {
              controls: t('common.controlCount', { count: controlCount }),
              count: pages.length,
            })}
          </AppText>
        </View>
      </SplitLayout>
    </ScreenFrame>
  );
}
