import { SetResult } from '@/components/features/class-set/set-result';
import { SetSettings } from '@/components/features/class-set/set-settings';
import {
  ActionButton,
  ButtonRow,
  EmptyState,
  ScreenFrame,
  SplitLayout,
  TopBar,
} from '@/components/ui';
import { MIN_CONTROLS_PER_COURSE } from '@/core/class-set/request';
import { useClassSet } from '@/hooks/course/use-class-set';
import { useReturnWithTool } from '@/hooks/editor/use-return-with-tool';
import { useTranslator } from '@/hooks/use-translator';

export function ClassSetScreen() {
  const { t } = useTranslator();
  const returnWithTool = useReturnWithTool();
  const form = useClassSet();
  return (
    <ScreenFrame
      layout="fill"
      topBar={<TopBar title={t('classSet.title')} helpKey="classSet.help" />}
    >
      {form.usableControls.length < MIN_CONTROLS_PER_COURSE ? (
        <EmptyState
          icon="flag-outline"
          title={t('classSet.empty.title')}
          message={t('classSet.empty.message')}
        >
          <ActionButton
            label={t('classSet.empty.action')}
            onPress={() => returnWithTool('control')}
          />
        </EmptyState>
      ) : (
        <SplitLayout
          preview={<SetResult form={form} />}
          footer={
            <ButtonRow>
              <ActionButton
                kind="secondary"
                icon="shuffle"
                label={t('classSet.shuffle')}
                onPress={form.shuffleSet}
              />
              <ActionButton
                label={t('classSet.accept', { count: form.settings.courseCount })}
                disabled={form.generation.status !== 'done'}
                onPress={form.acceptSet}
              />
            </ButtonRow>
          }
        >
          <SetSettings form={form} />
        </SplitLayout>
      )}
    </ScreenFrame>
  );
}
