import { useMemo, useState } from 'react';

import type { PrintContext } from '@/types/export';

import { useServices } from './use-app-context';
import { useOpenDocument } from './use-document';
import { useTranslator } from './use-translator';

export function usePrintContext(): PrintContext {
  const services = useServices();
  const document = useOpenDocument();
  const translator = useTranslator();
  const [date] = useState(() => services.getCurrentDate());
  // Effects depend on this object's identity.
  return useMemo(() => ({ document, translator, date }), [document, translator, date]);
}
