import type { Translator } from '@/locales/translator';

const DEFAULT_MAX_NAME_COUNT = 6;

/** "31, 32 and 33". Names beyond `maxCount` are counted: "31, 32 and 5 more". */
export function formatNameList(
  names: readonly string[],
  { t }: Translator,
  maxCount = DEFAULT_MAX_NAME_COUNT,
): string {
  if (names.length > maxCount) {
    const first = names.slice(0, maxCount).join(', ');
    return t('control.nameList.truncated', { first, count: names.length - maxCount });
  }
  const last = names.at(-1) ?? '';
  if (names.length <= 1) return last;
  return t('control.nameList.complete', { first: names.slice(0, -1).join(', '), last });
}
