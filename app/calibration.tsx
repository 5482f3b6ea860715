import { CalibrationCanvas } from '@/components/features/calibration/calibration-canvas';
import { PointsForm } from '@/components/features/calibration/points-form';
import { ScaleForm } from '@/components/features/calibration/scale-form';
import {
  ActionButton,
  ButtonRow,
  PillGroup,
  ScreenFrame,
  SplitLayout,
  TopBar,
} from '@/components/ui';
import { useCalibration } from '@/hooks/import/use-calibration';
import { useTranslator } from '@/hooks/use-translator';

const METHODS = ['points', 'scale'] as const;

export function CalibrationScreen() {
  const { t } = useTranslator();
  const calibration = useCalibration();
  const { document, input, updateInput, saveCalibration, skipCalibration } = calibration;
  const MethodForm = input.method === 'points' ? PointsForm : ScaleForm;

  return (
    <ScreenFrame
      layout="fill"
      topBar={
        <TopBar
          title={t('calibration.title')}
          subtitle={document.name}
          helpKey="calibration.help"
        />
      }
    >
      <SplitLayout
        preview={<CalibrationCanvas calibration={calibration} />}
        footer={
          <ButtonRow>
            {document.metresPerPixel === null && (
              <ActionButton
                kind="secondary"
                label={t('calibration.skip')}
                onPress={skipCalibration}
              />
            )}
            <ActionButton label={t('common.save')} onPress={saveCalibration} />
          </ButtonRow>
        }
      >
        <PillGroup
          isLabelHidden
          label={t('calibration.method')}
          value={input.method}
          options={METHODS.map((value) => ({ value, label: t(`calibration.methods.${value}`) }))}
          onChange={(method) => updateInput({ method })}
        />
        <MethodForm calibration={calibration} />
      </SplitLayout>
    </ScreenFrame>
  );
}
