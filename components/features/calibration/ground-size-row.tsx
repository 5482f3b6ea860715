import { ListRow } from '@/components/ui';
import { getGroundSize } from '@/core/document/image-extent';
import type { Calibration } from '@/hooks/import/use-calibration';
import { useTranslator } from '@/hooks/use-translator';

export function GroundSizeRow({ calibration }: { calibration: Calibration }) {
  const { t, formatNumber, formatDistance } = useTranslator();
  const { metresPerPixel } = calibration.result;
  if (metresPerPixel === null) {
    return (
      <ListRow
        icon="resize"
        tone="neutral"
        label={t('calibration.groundSizeUnknown')}
        description={t('calibration.groundSizePending')}
      />
    );
  }

  const { width, height } = getGroundSize(calibration.document, metresPerPixel);
  const size = { width: formatDistance(width), height: formatDistance(height) };
  return (
    <ListRow
      icon="resize"
      tone="success"
      label={t('calibration.groundSize', size)}
      description={t('calibration.metresPerPixel', { value: formatNumber(metresPerPixel, 4) })}
    />
  );
}
