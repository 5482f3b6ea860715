import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/metrics';
import { useIsCompactHeight } from '@/hooks/window/use-is-compact-height';

import { StepIndicator } from './progress';
import { ScreenFrame } from './screen-frame';
import { TopBar, type TopBarProps } from './top-bar';

interface WizardFrameProps extends TopBarProps {
  /** Zero-based. */
  stepIndex: number;
  stepCount: number;
  stepTitle: string;
  children: ReactNode;
}

/** A screen with several steps. At compact height, `stepTitle` replaces the subtitle. */
export function WizardFrame({
  stepIndex,
  stepCount,
  stepTitle,
  subtitle,
  children,
  ...topBarProps
}: WizardFrameProps) {
  const isCompactHeight = useIsCompactHeight();
  return (
    <ScreenFrame
      layout="fill"
      topBar={<TopBar {...topBarProps} subtitle={isCompactHeight ? stepTitle : subtitle} />}
    >
      {!isCompactHeight && (
        <View style={styles.indicator}>
          <StepIndicator stepIndex={stepIndex} stepCount={stepCount} title={stepTitle} />
        </View>
      )}
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
