import { PillRow, RowGroup, StepperRow } from '@/components/ui';
import { applyChanges } from '@/core/immutable';
import { useApplyEdit, useDocumentValue } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';
import type { MapDocument } from '@/types/document';

const NORTH_STYLES = ['none', 'arrow', 'lines'] as const;

export function NorthSettings() {
  const { t } = useTranslator();
  const applyEdit = useApplyEdit();
  const north = useDocumentValue((document) => document.north);
  const updateNorth = (changes: Partial<MapDocument['north']>, mergeKey?: string) =>
    applyEdit(
      (document) => applyChanges(document, { north: applyChanges(document.north, changes) }),
      mergeKey,
    );

  return (
    <RowGroup note={t('overlay.north.note')}>
      <PillRow
        label={t('overlay.north.style')}
        value={north.style}
        options={NORTH_STYLES.map((value) => ({
          value,
          label: t(`overlay.north.styles.${value}`),
        }))}
        onChange={(style) => updateNorth({ style })}
      />
      <StepperRow
        label={t('overlay.north.angle')}
        unit="°"
        min={-359}
        max={359}
        disabled={north.style === 'none'}
        value={north.angleDegrees}
        onChange={(angleDegrees) => updateNorth({ angleDegrees }, 'north angle')}
      />
    </RowGroup>
  );
}
