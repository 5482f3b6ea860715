import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { useStyles } from '@/hooks/use-styles';

import { AppText } from './app-text';
import { Surface } from './surface';

interface SectionProps {
  title?: string;
  /** Explanatory text below the content. */
  note?: string;
  children: ReactNode;
}

export function Section({ title, note, children }: SectionProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.section}>
      {!!title && (
        <AppText role="heading" variant="overline" tone="secondary" style={styles.caption}>
          {title}
        </AppText>
      )}
      {children}
      {!!note && (
        <AppText variant="caption" tone="secondary" style={styles.caption}>
          {note}
        </AppText>
      )}
    </View>
  );
}

export function RowGroup({ children, ...sectionProps }: SectionProps) {
  const styles = useStyles(createStyles);
  return (
    <Section {...sectionProps}>
      <Surface style={styles.panel}>
        {Children.map(
          children,
          (row) =>
            row && (
              <View>
                <View style={styles.divider} />
                {row}
              </View>
            ),
        )}
      </Surface>
    </Section>
  );
}

/** Gives arbitrary content the padding of a row. */
export function RowContent({ children }: { children: ReactNode }) {
  return <View style={useStyles(createStyles).content}>{children}</View>;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    section: { gap: SPACING.sm },
    caption: { marginHorizontal: SPACING.xs },
    panel: { padding: 0, borderRadius: RADII.lg, overflow: 'hidden' },
    // Lies just above its row, so the panel clips the divider of the first row.
    divider: {
      position: 'absolute',
      top: -StyleSheet.hairlineWidth,
      left: SPACING.md,
      right: 0,
      height: StyleSheet.hairlineWidth,
      backgroundColor: palette.hairline,
    },
    content: { padding: SPACING.md, gap: SPACING.md },
  });
