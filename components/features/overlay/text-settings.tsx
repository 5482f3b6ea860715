import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { RowGroup, StepperRow, TextField } from '@/components/ui';
import { useTranslator } from '@/hooks/use-translator';
import type { TextOverlay } from '@/types/overlay';

const MAX_TEXT_LENGTH = 500;
const FONT_PT_RANGE = { min: 6, max: 72 };
/** Lets the sheet open before the keyboard moves it. */
const FOCUS_DELAY_MS = 350;

interface TextSettingsProps {
  overlay: TextOverlay;
  onChange: (changes: Partial<TextOverlay>) => void;
}

export function TextSettings({ overlay, onChange }: TextSettingsProps) {
  const { t } = useTranslator();
  // A blank box could not be found on the map again, so blank text stays in the field only.
  const [typedText, setTypedText] = useState(overlay.text);
  const [storedText, setStoredText] = useState(overlay.text);
  if (overlay.text !== storedText) {
    setStoredText(overlay.text);
    setTypedText(overlay.text);
  }

  const isNew = overlay.text === t('overlay.defaultText');
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (!isNew) return;
    const timeout = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isNew]);

  const changeText = (text: string) => {
    setTypedText(text);
    if (text.trim() !== '') onChange({ text });
  };

  return (
    <>
      <TextField
        multiline
        ref={inputRef}
        selectTextOnFocus={isNew}
        label={t('overlay.text')}
        maxLength={MAX_TEXT_LENGTH}
        value={typedText}
        error={typedText.trim() === '' ? t('overlay.emptyText') : undefined}
        onChangeText={changeText}
      />
      <RowGroup>
        <StepperRow
          {...FONT_PT_RANGE}
          label={t('overlay.textSize')}
          unit="pt"
          value={overlay.fontPt}
          onChange={(fontPt) => onChange({ fontPt })}
        />
      </RowGroup>
    </>
  );
}
