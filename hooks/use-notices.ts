import { describeError } from '@/core/errors';
import type { MessageKey } from '@/locales/translator';
import type { LabelledAction } from '@/types/ui';

import { useStores } from './use-app-context';
import { useTranslator } from './use-translator';

export function useNotices() {
  const { showNotice } = useStores().noticeStore.getState();
  const translator = useTranslator();

  return {
    showSuccess: (message: string, action?: LabelledAction) =>
      showNotice({ tone: 'success', message, action }),
    showInfo: (message: string, action?: LabelledAction) =>
      showNotice({ tone: 'info', message, action }),
    showWarning: (message: string, action?: LabelledAction) =>
      showNotice({ tone: 'warning', message, action }),
    showError: (message: string, action?: LabelledAction) =>
      showNotice({ tone: 'error', message, action }),
    showFailure: (error: unknown, fallbackKey?: MessageKey) =>
      showNotice({ tone: 'error', message: describeError(error, translator, fallbackKey) }),
  };
}
