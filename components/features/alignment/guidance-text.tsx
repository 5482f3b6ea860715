import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { TEXT_VARIANTS } from '@/constants/typography';

export interface Guidance {
  text: string;
  tone: 'primary' | 'success' | 'warning' | 'error';
}

/** The instruction for the next tap. It reserves two lines, so the canvas keeps its size. */
export function GuidanceText({ text, tone }: Guidance) {
  return (
    <AppText aria-live="polite" variant="labelStrong" tone={tone} style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 2 * TEXT_VARIANTS.labelStrong.lineHeight, marginVertical: -SPACING.xs },
});
