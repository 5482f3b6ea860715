import { useMemo, useState } from 'react';

import { useServices } from '@/hooks/use-app-context';
import { useOpenDocument } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';
import type { PrintContext } from '@/types/export';

export function usePrintContext(): PrintContext {
  const services = useServices();
  const document = useOpenDocument();
  const translator = useTranslator();
  const [date] = useState(() => services.getCurrentDate());
  // Effects depend on this object's identity.
  return useMemo(() => ({ document, translator, date }), [document, translator, date]);
}
