import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Palette, Tone } from '@/constants/palette';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { useStyles } from '@/hooks/use-styles';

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
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
