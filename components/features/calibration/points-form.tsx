import { useState } from 'react';

import { GuidanceText } from '@/components/features/alignment/guidance-text';
import { PaperRow } from '@/components/features/layout/paper-row';
import { ActionButton, NavigationRow, RowGroup, Sheet, TextField } from '@/components/ui';
import { formatPaperName } from '@/core/page/paper';
import type { Calibration } from '@/hooks/import/use-calibration';
import { useTranslator } from '@/hooks/use-translator';
import type { MessageKey } from '@/locales/translator';

import { GroundSizeRow } from './ground-size-row';

const SPACING_TONES = { coincident: 'error', close: 'warning', sufficient: 'primary' } as const;

function getGuidanceKey({ document, input, result }: Calibration): MessageKey {
  if (result.spacing === 'coincident') return 'calibration.pointsCoincide';
  if (result.spacing === 'close') return 'calibration.pointsClose';
  if (result.spacing === 'sufficient') return 'calibration.adjustPoints';
  if (input.points.length === 1) return 'calibration.markSecond';
  return document.metresPerPixel === null ? 'calibration.markFirst' : 'calibration.markAgain';
}

export function PointsForm({ calibration }: { calibration: Calibration }) {
  const { result, getFieldProps, updateInput } = calibration;
  const translator = useTranslator();
  const { t } = translator;
  const [isEditingPrint, setIsEditingPrint] = useState(false);
  const closeSheet = () => setIsEditingPrint(false);
  const paperName = formatPaperName(result.paper, translator);

  return (
    <>
      <GuidanceText
        tone={SPACING_TONES[result.spacing ?? 'sufficient']}
        text={t(getGuidanceKey(calibration))}
      />
      <TextField
        {...getFieldProps('distance')}
        label={t('calibration.distance')}
        hint={t('calibration.distanceHint')}
        keyboardType="decimal-pad"
        suffix="m"
      />
      <RowGroup>
        <GroundSizeRow calibration={calibration} />
        <NavigationRow
          icon="print-outline"
          label={t('calibration.print')}
          description={
            result.scaleDenominator ? `1:${result.scaleDenominator} · ${paperName}` : paperName
          }
          disabled={result.metresPerPixel === null}
          onPress={() => setIsEditingPrint(true)}
        />
      </RowGroup>
      <Sheet
        isOpen={isEditingPrint}
        onClose={closeSheet}
        title={t('calibration.print')}
        footer={<ActionButton label={t('common.done')} onPress={closeSheet} />}
      >
        <TextField
          {...getFieldProps('printScale')}
          selectTextOnFocus
          label={t('calibration.printScale')}
          hint={t('calibration.printScaleHint')}
          keyboardType="number-pad"
          prefix="1:"
        />
        <RowGroup>
          <PaperRow value={result.paper} onChange={(paper) => updateInput({ paper })} />
        </RowGroup>
      </Sheet>
    </>
  );
}
