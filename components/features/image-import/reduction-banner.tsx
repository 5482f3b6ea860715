import { Banner } from '@/components/ui';
import { useTranslator } from '@/hooks/use-translator';
import type { PreparedImage } from '@/services/image-import';
import type { Size } from '@/types/geometry';

function formatSize({ width, height }: Size): string {
  return `${width} × ${height}`;
}

/** Renders nothing for an image that was not downscaled. */
export function ReductionBanner({ image }: { image: PreparedImage }) {
  const { t } = useTranslator();
  const { size, originalSize, wasReduced } = image;
  if (!wasReduced) return null;
  const sizes = { size: formatSize(size), originalSize: formatSize(originalSize) };
  return <Banner message={t('imageImport.reduced', sizes)} />;
}
