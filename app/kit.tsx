import { FlagStrip } from '@/components/features/kit/flag-strip';
import { BackToMapButton } from '@/components/features/shell/back-to-map-button';
import {
  EmptyState,
  ListRow,
  NavigationRow,
  RowGroup,
  ScreenFrame,
  Section,
  StepperRow,
  TopBar,
} from '@/components/ui';
import { MIN_CONTROL_CODE } from '@/core/document/codes';
import { formatLetterIndex } from '@/core/text';
import { useKit } from '@/hooks/control/use-kit';
import { useTranslator } from '@/hooks/use-translator';
import type { ScreenProps } from '@/types/navigation';

export function KitScreen({ navigation }: ScreenProps<'Kit'>) {
  const { t } = useTranslator();
  const kit = useKit();
  const { controls, codeRange, applyLabels } = kit;
  const count = controls.length;
  const topBar = <TopBar title={t('kit.title')} helpKey="kit.help" />;

  if (count === 0) {
    return (
      <ScreenFrame layout="fill" topBar={topBar}>
        <EmptyState
          icon="flag-outline"
          title={t('control.list.emptyTitle')}
          message={t('kit.emptyMessage')}
        >
          <BackToMapButton />
        </EmptyState>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame topBar={topBar}>
      <RowGroup>
        {kit.hasSourceMaps ? (
          <NavigationRow
            icon="copy-outline"
            label={t('kit.copy')}
            description={t('kit.copyHint')}
            onPress={kit.copyFromMap}
          />
        ) : (
          <ListRow
            icon="copy-outline"
            tone="neutral"
            label={t('kit.copy')}
            description={t('kit.noSourceMaps')}
          />
        )}
      </RowGroup>
      {/* Not at the top, where the notice of an action would cover its result. */}
      <Section title={t('common.controlCount', { count })}>
        <FlagStrip controls={controls} />
      </Section>
      <RowGroup title={t('kit.punches')}>
        <ListRow
          icon="sparkles-outline"
          label={t('kit.assignPunches')}
          description={t('kit.assignPunchesHint')}
          onPress={kit.assignPunches}
        />
        <NavigationRow
          icon="grid-outline"
          label={t('punch.library.title')}
          onPress={() => navigation.navigate('PunchLibrary', { controlId: null })}
        />
      </RowGroup>
      <RowGroup title={t('kit.labels')} note={t('kit.labelsNote')}>
        <ListRow
          icon="keypad-outline"
          label={t('kit.label', { first: 1, last: count })}
          onPress={() => applyLabels('numbers')}
        />
        <ListRow
          icon="text-outline"
          label={t('kit.label', {
            first: formatLetterIndex(0),
            last: formatLetterIndex(count - 1),
          })}
          onPress={() => applyLabels('letters')}
        />
        {controls.some(({ label }) => label !== null) && (
          <ListRow
            icon="close"
            tone="neutral"
            label={t('kit.removeLabels')}
            onPress={() => applyLabels('none')}
          />
        )}
      </RowGroup>
      {kit.maxFirstCode >= MIN_CONTROL_CODE && (
        <RowGroup title={t('kit.codes')}>
          <StepperRow
            label={t('kit.firstCode')}
            value={codeRange.first}
            min={MIN_CONTROL_CODE}
            max={kit.maxFirstCode}
            onChange={kit.setFirstCode}
          />
          <ListRow
            icon="list-outline"
            label={t('kit.renumber', codeRange)}
            onPress={kit.applyCodes}
          />
        </RowGroup>
      )}
    </ScreenFrame>
  );
}
