import { useForm, useFormState } from 'react-hook-form';

import { ActionButton, FormTextField, Sheet } from '@/components/ui';
import {
  localiseFeatureSize,
  parseFeatureSize,
  serialiseFeatureSize,
} from '@/core/descriptions/feature-size';
import { findCellSymbol } from '@/core/descriptions/symbols';
import { applyChanges } from '@/core/immutable';
import { useDialogs } from '@/hooks/use-dialogs';
import { useSettings } from '@/hooks/use-settings';
import { useTranslator } from '@/hooks/use-translator';
import type { ControlDescription, DescriptionColumn } from '@/types/control';

import { SymbolGrid } from './symbol-grid';

interface SymbolPickerProps {
  /** Null closes the picker. */
  column: DescriptionColumn | null;
  description: ControlDescription;
  onChange: (description: ControlDescription) => void;
  onClose: () => void;
}

export function SymbolPicker({ column, description, onChange, onClose }: SymbolPickerProps) {
  const translator = useTranslator();
  const { t } = translator;
  const { confirmDiscard } = useDialogs();
  const recordSymbolUse = useSettings((settings) => settings.recordSymbolUse);
  const value = column && description[column];
  const storedSize = column === 'f' && !findCellSymbol(column, value) ? value : null;
  // `column` is among the values so that the form is reset each time the picker opens.
  const sizeForm = useForm({
    values: { column, size: localiseFeatureSize(storedSize ?? '', translator) },
  });
  const { isDirty: isSizeDirty } = useFormState({ control: sizeForm.control });

  const setValue = (newValue: string | null) => {
    if (column) onChange(applyChanges(description, { [column]: newValue }));
    onClose();
  };
  const selectSymbol = (symbolId: string) => {
    recordSymbolUse(symbolId);
    setValue(symbolId);
  };
  const saveSize = ({ size }: { size: string }) => {
    const parsed = parseFeatureSize(size);
    setValue(parsed && serialiseFeatureSize(parsed));
  };
  const discardSize = async () => {
    if (await confirmDiscard()) onClose();
  };
  const validateSize = (size: string) =>
    size.trim() === '' || parseFeatureSize(size) !== null || t('control.symbols.sizeError');

  return (
    <Sheet
      isOpen={column !== null}
      onClose={isSizeDirty ? sizeForm.handleSubmit(saveSize, discardSize) : onClose}
      title={column ? t(`control.symbols.columns.${column}`) : ''}
      headerAction={
        value !== null && (
          <ActionButton
            kind="text"
            label={t('control.symbols.clear')}
            onPress={() => setValue(null)}
          />
        )
      }
      size="full"
      isScrollable={false}
    >
      {column && (
        <SymbolGrid column={column} selectedId={value} onSelect={selectSymbol}>
          {column === 'f' && (
            <>
              <FormTextField
                control={sizeForm.control}
                name="size"
                rules={{ validate: validateSize }}
                label={t('control.symbols.size')}
                hint={t('control.symbols.sizeHint')}
                autoCapitalize="none"
                autoCorrect={false}
                onSubmitEditing={sizeForm.handleSubmit(saveSize)}
              />
              <ActionButton
                label={t('control.symbols.useSize')}
                onPress={sizeForm.handleSubmit(saveSize)}
              />
            </>
          )}
        </SymbolGrid>
      )}
    </Sheet>
  );
}
