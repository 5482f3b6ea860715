import { Keyboard } from 'react-native';

import type { HelpKey } from '@/locales/translator';
import type {
  ChooseOptions,
  ConfirmOptions,
  DialogRequest,
  NamePromptOptions,
} from '@/store/dialog-store';

import { useStores } from './use-app-context';
import { useTranslator } from './use-translator';

/** A dismissed dialog resolves to false or null. */
export function useDialogs() {
  const { enqueueDialog } = useStores().dialogStore.getState();
  const { t } = useTranslator();

  const openDialog = (request: DialogRequest) => {
    Keyboard.dismiss();
    enqueueDialog(request);
  };

  const confirmAction = (options: ConfirmOptions) =>
    new Promise<boolean>((onAnswer) => openDialog({ kind: 'confirm', ...options, onAnswer }));

  const chooseOption = async <const Value>(
    request: ChooseOptions<Value>,
  ): Promise<Value | null> => {
    const optionIndex = await new Promise<number | null>((onAnswer) =>
      openDialog({ kind: 'choose', ...request, onAnswer }),
    );
    return optionIndex === null ? null : (request.options[optionIndex]?.value ?? null);
  };

  return {
    confirmAction,
    chooseOption,
    showMessage: async (options: Pick<ConfirmOptions, 'title' | 'message'>) => {
      await confirmAction({ ...options, confirmLabel: t('common.ok'), cancelLabel: null });
    },
    confirmDiscard: () =>
      confirmAction({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }),
    promptName: (options: NamePromptOptions) =>
      new Promise<string | null>((onAnswer) =>
        openDialog({ kind: 'namePrompt', ...options, onAnswer }),
      ),
    showHelp: (helpKey: HelpKey) => openDialog({ kind: 'help', helpKey }),
  };
}
