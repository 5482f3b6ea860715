import { createStore } from 'zustand/vanilla';

import type { HelpKey } from '@/locales/translator';
import type { ChoiceOption } from '@/types/ui';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null omits the cancel button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface ChooseOptions<Value> {
  title: string;
  message?: string;
  options: readonly ChoiceOption<Value>[];
  /** When given, the options are shown as radio buttons. */
  selectedValue?: Value;
}

export interface NamePromptOptions {
  title: string;
  initialValue: string;
}

/** `onAnswer` receives false or null when the dialog is dismissed. */
export type DialogRequest =
  | ({ kind: 'confirm'; onAnswer: (isConfirmed: boolean) => void } & ConfirmOptions)
  | ({ kind: 'choose'; onAnswer: (optionIndex: number | null) => void } & ChooseOptions<unknown>)
  | ({ kind: 'namePrompt'; onAnswer: (name: string | null) => void } & NamePromptOptions)
  | { kind: 'help'; helpKey: HelpKey };

interface DialogState {
  /** Only the first request is shown. */
  queue: { id: number; request: DialogRequest }[];
  enqueueDialog: (request: DialogRequest) => void;
  closeDialog: (id: number) => void;
}

export function createDialogStore() {
  let lastId = 0;
  return createStore<DialogState>((set) => ({
    queue: [],
    enqueueDialog: (request) =>
      set(({ queue }) => ({ queue: [...queue, { id: ++lastId, request }] })),
    closeDialog: (id) => set(({ queue }) => ({ queue: queue.filter((entry) => entry.id !== id) })),
  }));
}
