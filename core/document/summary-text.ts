import { DETAIL_SEPARATOR } from '@/core/text';
import type { Translator } from '@/locales/translator';
import type { MapSummary } from '@/types/library';

/** The name of a damaged map may be unknown. */
export function getMapName({ name }: MapSummary, { t }: Translator): string {
  return name.trim() || t('home.unnamedMap');
}

export function describeMapContents(summary: MapSummary, { t }: Translator): string {
  if (summary.status !== 'ready') return t(`home.status.${summary.status}`);
  const controls = t('common.controlCount', { count: summary.controlCount });
  const courses = t('common.courseCount', { count: summary.courseCount });
  return controls + DETAIL_SEPARATOR + courses;
}
