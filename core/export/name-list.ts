import type { Translator } from '@/locales/translator';

const MAX_LISTED_NAME_COUNT = 8;

export function formatNameList(names: readonly string[], { t }: Translator): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const count = names.length - MAX_LISTED_NAME_COUNT;
  return count > 0 ? t('exporting.andMore', { names: listedNames, count }) : listedNames;
}
