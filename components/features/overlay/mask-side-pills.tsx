import { PillGroup } from '@/components/ui';
import { useTranslator } from '@/hooks/use-translator';

interface MaskSidePillsProps {
  maskInvert: boolean;
  onChange: (maskInvert: boolean) => void;
  isLabelHidden?: boolean;
}

export function MaskSidePills({ maskInvert, onChange, isLabelHidden }: MaskSidePillsProps) {
  const { t } = useTranslator();
  return (
    <PillGroup
      label={t('overlay.hides')}
      isLabelHidden={isLabelHidden}
      value={maskInvert}
      options={[
        { value: false, label: t('overlay.hideInside') },
        { value: true, label: t('overlay.hideOutside') },
      ]}
      onChange={onChange}
    />
  );
}
