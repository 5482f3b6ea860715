import { createContext, use, useState, type ComponentType } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import type { Palette } from '@/constants/palette';
import { INPUT_TEXT, MAX_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';
import { useStyles } from '@/hooks/use-styles';

export type TextInputComponent = ComponentType<TextInputProps>;

/** The input through which a bottom sheet tracks the keyboard. The entry point supplies it. */
export const SheetInputContext = createContext<{ Input: TextInputComponent }>({ Input: TextInput });

/** The input for the current subtree. A sheet provides its own to its content. */
export const InputContext = createContext<{ Input: TextInputComponent }>({ Input: TextInput });

/** The bare input of a field or stepper, whose container draws the outline and the focus state. */
export function AppTextInput({ style, value, onChangeText, ...inputProps }: TextInputProps) {
  const { Input } = use(InputContext);
  const palette = usePalette();
  const styles = useStyles(createStyles);

  // A `value` from outside a sheet arrives one render after the keystroke. Without this copy, the
  // native input would be reset to the old text in between, and lose its cursor position.
  const [displayed, setDisplayed] = useState({ value, text: value });
  if (displayed.value !== value) setDisplayed({ value, text: value });

  return (
    <Input
      disableFullscreenUI
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.placeholder}
      cursorColor={palette.accentText}
      {...inputProps}
      value={displayed.text}
      onChangeText={(text) => {
        setDisplayed({ value, text });
        onChangeText?.(text);
      }}
      style={[styles.input, style]}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    input: {
      ...INPUT_TEXT,
      minWidth: 0,
      padding: 0,
      color: palette.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
