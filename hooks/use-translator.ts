import type { Translator } from '@/locales/translator';

import { useSettings } from './use-settings';

export function useTranslator(): Translator {
  return useSettings((state) => state.translator);
}
