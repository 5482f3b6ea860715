import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { FitWarning } from '@/components/features/export/fit-warning';
import { Banner, ListRow, RowGroup, TextField } from '@/components/ui';
import { checkScale } from '@/core/input/range-input';
import type { LayoutSettingsModel } from '@/hooks/course/use-layout-settings';
import { useTranslator } from '@/hooks/use-translator';

import { PaperRow } from './paper-row';

export function PageSection({ course, page, isFrameMoved, changePageSetup }: LayoutSettingsModel) {
  const { t } = useTranslator();
  const { navigate } = useNavigation();
  const { paper, scaleDenominator } = page.frame;

  return (
    <>
      {scaleDenominator === null ? (
        <Banner
          message={t('layout.notCalibrated')}
          actions={[{ label: t('course.calibrateMap'), onPress: () => navigate('Calibration') }]}
        />
      ) : (
        <ScaleField
          value={scaleDenominator}
          onChange={(value) => changePageSetup({ scaleDenominator: value })}
        />
      )}
      <RowGroup>
        <PaperRow value={paper} onChange={(value) => changePageSetup({ paper: value })} />
        {isFrameMoved && (
          <ListRow
            icon="scan-outline"
            label={t('layout.resetFrame')}
            onPress={() => changePageSetup({ frameCentre: null })}
          />
        )}
      </RowGroup>
      <FitWarning courseId={course?.id ?? null} />
    </>
  );
}

function ScaleField({ value, onChange }: { value: number; onChange: (value: number) => void }) {
  const translator = useTranslator();
  const { t } = translator;
  const [draft, setDraft] = useState<{ text: string; initialValue: number } | null>(null);
  const text = draft?.text ?? String(value);
  const { error } = checkScale(text, translator);

  const changeText = (newText: string) => {
    const initialValue = draft?.initialValue ?? value;
    setDraft({ text: newText, initialValue });
    // Otherwise deleting the digits of "5000" would leave its last valid prefix, 50.
    const nextValue = checkScale(newText, translator).value ?? initialValue;
    if (nextValue !== value) onChange(nextValue);
  };

  return (
    <TextField
      label={t('layout.printScale')}
      hint={t('layout.printScaleHint')}
      prefix="1:"
      keyboardType="number-pad"
      value={text}
      error={error ?? undefined}
      onChangeText={changeText}
      onBlur={() => setDraft(null)}
    />
  );
}
