import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/ui';
import { describeError } from '@/core/errors';
import { findPageLimitError } from '@/core/export/page-limits';
import { useMapImage } from '@/hooks/library/use-map-image';
import { useTranslator } from '@/hooks/use-translator';
import type { ExportFormat } from '@/types/export';

export function MissingImageBanner() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { isMissing } = useMapImage();
  if (!isMissing) return null;
  return (
    <Banner
      tone="error"
      message={t('exporting.errors.imageMissing')}
      actions={[
        { label: t('exporting.replaceImage'), onPress: () => navigation.navigate('NewEdition') },
      ]}
    />
  );
}

export function PageLimitBanner({
  format,
  pageCount,
}: {
  format: ExportFormat;
  pageCount: number;
}) {
  const translator = useTranslator();
  const error = findPageLimitError(format, pageCount);
  return error && <Banner tone="error" message={describeError(error, translator)} />;
}
