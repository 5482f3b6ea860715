import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Palette, Tone } from '@/constants/palette';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { useStyles } from '@/hooks/use-styles';

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits every AppText in `children` to the font scale of a bar. */
export function BarTextScope({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  tone?: 'primary' | 'secondary' | Tone;
  isCentred?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  isCentred,
  style,
  ...textProps
}: AppTextProps) {
  const styles = useStyles(createStyles);
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[styles[variant], styles[tone], isCentred && styles.centred, style]}
    />
  );
}

const createStyles = ({ text, textSecondary, tones }: Palette) =>
  StyleSheet.create({
    ...TEXT_VARIANTS,
    primary: { color: text },
    secondary: { color: textSecondary },
    accent: { color: tones.accent.foreground },
    neutral: { color: tones.neutral.foreground },
    success: { color: tones.success.foreground },
    warning: { color: tones.warning.foreground },
    error: { color: tones.error.foreground },
    info: { color: tones.info.foreground },
    centred: { textAlign: 'center' },
  });
