import { ChoiceRow, PillGroup, RowGroup, SwitchRow } from '@/components/ui';
import { CARD_STYLES } from '@/core/card/answer-card';
import { useDocumentValue } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';
import type { ExportSettings } from '@/types/export';

const CONTENTS: readonly ExportSettings['content'][] = ['map', 'card', 'both'];

interface SettingsProps {
  settings: ExportSettings;
  onChange: (changes: Partial<ExportSettings>) => void;
}

export function ContentPills({
  settings,
  requiresMap,
  onChange,
}: SettingsProps & { requiresMap?: boolean }) {
  const { t } = useTranslator();
  const contents = CONTENTS.filter((content) => !requiresMap || content !== 'card');
  return (
    <PillGroup
      label={t('exporting.content')}
      value={settings.content}
      options={contents.map((value) => ({
        value,
        label: t(
          requiresMap && value === 'both' ? 'exporting.mapAndCard' : `exporting.contents.${value}`,
        ),
      }))}
      onChange={(content) => onChange({ content })}
    />
  );
}

/** Shows only the options that apply to the chosen content. */
export function ExportOptions({
  settings,
  hasExercise,
  onChange,
}: SettingsProps & { hasExercise: boolean }) {
  const { t } = useTranslator();
  const { content, card } = settings;
  const hasMap = content !== 'card';
  const hasCard = content !== 'map';
  const isCalibrated = useDocumentValue((document) => document.metresPerPixel !== null);
  return (
    <RowGroup
      title={t('exporting.options')}
      note={hasMap && isCalibrated ? t('exporting.trueScale') : undefined}
    >
      {hasCard && (
        <SwitchRow
          icon="key-outline"
          label={t('card.key')}
          description={t('exporting.answerKeyHint')}
          value={card.isKey}
          onChange={(isKey) => onChange({ card: { ...card, isKey } })}
        />
      )}
      {hasCard && (
        <ChoiceRow
          icon="grid-outline"
          label={t('card.style')}
          value={card.style}
          options={CARD_STYLES.map((value) => ({ value, label: t(`card.styles.${value}`) }))}
          onChange={(style) => onChange({ card: { ...card, style } })}
        />
      )}
      {hasMap && (
        <CopierModeRow
          value={settings.copierMode}
          onChange={(copierMode) => onChange({ copierMode })}
        />
      )}
      {hasMap && hasExercise && (
        <SwitchRow
          icon="bulb-outline"
          label={t('exporting.solution')}
          description={t('exporting.solutionHint')}
          value={settings.includeSolution}
          onChange={(includeSolution) => onChange({ includeSolution })}
        />
      )}
      <SwitchRow
        icon="cut-outline"
        label={t('exporting.descriptionSheets')}
        description={t('exporting.descriptionSheetsHint')}
        value={settings.includeDescriptionSheets}
        onChange={(includeDescriptionSheets) => onChange({ includeDescriptionSheets })}
      />
    </RowGroup>
  );
}

export function CopierModeRow(props: { value: boolean; onChange: (value: boolean) => void }) {
  const { t } = useTranslator();
  return (
    <SwitchRow
      icon="contrast-outline"
      label={t('exporting.copierMode')}
      description={t('exporting.copierModeHint')}
      {...props}
    />
  );
}
