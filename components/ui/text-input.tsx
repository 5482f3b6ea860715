import { createContext, use, type ComponentType } from 'react';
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
export function AppTextInput({ style, ...inputProps }: TextInputProps) {
  const { Input } = use(InputContext);
  const palette = usePalette();
  const styles = useStyles(createStyles);
  return (
    <Input
      disableFullscreenUI
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.accentText}
      {...inputProps}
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
