import { PaperRow } from '@/components/features/layout/paper-row';
import { RowGroup, TextField } from '@/components/ui';
import type { Calibration } from '@/hooks/import/use-calibration';
import { useTranslator } from '@/hooks/use-translator';

import { GroundSizeRow } from './ground-size-row';

export function ScaleForm({ calibration }: { calibration: Calibration }) {
  const { result, getFieldProps, updateInput } = calibration;
  const { t } = useTranslator();
  return (
    <>
      <TextField
        {...getFieldProps('mapScale')}
        label={t('calibration.mapScale')}
        placeholder={t('calibration.mapScalePlaceholder')}
        keyboardType="number-pad"
        prefix="1:"
      />
      <TextField
        {...getFieldProps('printedWidth')}
        selectTextOnFocus
        label={t('calibration.printedWidth')}
        hint={t('calibration.printedWidthHint')}
        keyboardType="decimal-pad"
        suffix="mm"
      />
      <RowGroup>
        <GroundSizeRow calibration={calibration} />
        <PaperRow value={result.paper} onChange={(paper) => updateInput({ paper })} />
      </RowGroup>
    </>
  );
}
