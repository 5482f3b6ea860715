import type { Translator } from '@/locales/translator';
import type { MapSummary } from '@/types/library';

/** The name of a damaged map may be unknown. */
export function getMapName({ name }: MapSummary, { t }: Translator): string {
  return name.trim() || t('home.unnamedMap');
}

export function describeMapContents(summary: MapSummary, { t }: Translator): string {
  if (summary.status !== 'ready') return t(`home.status.${summary.status}`);
  const controls = t('common.controlCount', { count: summary.controlCount });
  return `${controls} · ${t('common.courseCount', { count: summary.courseCount })}`;
}
