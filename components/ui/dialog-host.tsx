import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/use-app-context';
import { useTranslator } from '@/hooks/use-translator';
import type { HelpKey } from '@/locales/translator';
import type { ChooseOptions, DialogRequest } from '@/store/dialog-store';

import { AppText } from './app-text';
import { ConfirmDialog, NamePromptDialog } from './dialogs';
import { ListRow } from './list-row';
import { RowGroup } from './row-group';
import { Sheet } from './sheet';
import { ModalBackground, SheetHost } from './sheet-host';
import { Surface } from './surface';
import { RadioRow } from './toggle-rows';

/** Shows the dialogs that `useDialogs` requests above `children`, one at a time. */
export function DialogHost({ children }: { children: ReactNode }) {
  const { queue, closeDialog } = useStore(useStores().dialogStore);
  const [entry] = queue;
  return (
    <SheetHost>
      <ModalBackground isCovered={entry !== undefined}>{children}</ModalBackground>
      {entry && (
        <RequestedDialog
          key={entry.id}
          request={entry.request}
          onClose={() => closeDialog(entry.id)}
        />
      )}
    </SheetHost>
  );
}

function RequestedDialog({ request, onClose }: { request: DialogRequest; onClose: () => void }) {
  function createAnswerHandler<Answer>(onAnswer: (answer: Answer) => void) {
    return (answer: Answer) => {
      onClose();
      onAnswer(answer);
    };
  }

  switch (request.kind) {
    case 'confirm':
      return <ConfirmDialog {...request} onAnswer={createAnswerHandler(request.onAnswer)} />;
    case 'namePrompt':
      return <NamePromptDialog {...request} onAnswer={createAnswerHandler(request.onAnswer)} />;
    case 'choose':
      return <ChoiceSheet {...request} onAnswer={createAnswerHandler(request.onAnswer)} />;
    case 'help':
      return <HelpSheet helpKey={request.helpKey} onClose={onClose} />;
  }
}

interface ChoiceSheetProps extends ChooseOptions<unknown> {
  onAnswer: (optionIndex: number | null) => void;
}

function ChoiceSheet({ title, message, options, selectedValue, onAnswer }: ChoiceSheetProps) {
  return (
    <Sheet isOpen title={title} onClose={() => onAnswer(null)}>
      {!!message && <AppText tone="secondary">{message}</AppText>}
      <RowGroup>
        {options.map(({ value, ...rowProps }, index) =>
          selectedValue === undefined ? (
            <ListRow key={index} {...rowProps} onPress={() => onAnswer(index)} />
          ) : (
            <RadioRow
              key={index}
              {...rowProps}
              isSelected={value === selectedValue}
              onPress={() => onAnswer(index)}
            />
          ),
        )}
      </RowGroup>
    </Sheet>
  );
}

function HelpSheet({ helpKey, onClose }: { helpKey: HelpKey; onClose: () => void }) {
  const { title, tips } = useTranslator().getHelp(helpKey);
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      {tips.map(({ heading, body }) => (
        <Surface key={heading}>
          <AppText role="heading" variant="bodyStrong">
            {heading}
          </AppText>
          <AppText tone="secondary">{body}</AppText>
        </Surface>
      ))}
    </Sheet>
  );
}
