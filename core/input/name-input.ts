import { MAX_NAME_LENGTH } from '@/core/document/names';
import type { Translator } from '@/locales/translator';

/** Returns true or the message to show. Callers store the trimmed text. */
export function validateName(text: string, { t }: Translator): true | string {
  const { length } = text.trim();
  if (length === 0) return t('common.input.nameRequired');
  return length <= MAX_NAME_LENGTH || t('common.input.nameTooLong', { max: MAX_NAME_LENGTH });
}
