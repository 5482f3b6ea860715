import { StepperRow } from '@/components/ui';
import { useTranslator } from '@/hooks/use-translator';

interface RotationRowProps {
  value: number;
  onChange: (value: number) => void;
}

export function RotationRow({ value, onChange }: RotationRowProps) {
  const { t } = useTranslator();
  return (
    <StepperRow
      label={t('overlay.rotation')}
      unit="°"
      min={0}
      max={359}
      value={value}
      onChange={(degrees) => onChange(Math.round(degrees))}
    />
  );
}
