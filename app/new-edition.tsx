import { StyleSheet, View } from 'react-native';

import { EditionImageStep } from '@/components/features/edition/edition-image-step';
import { EditionMatchStep } from '@/components/features/edition/edition-match-step';
import { EditionResultStep } from '@/components/features/edition/edition-result-step';
import { IconButton, ScreenFrame, StepIndicator, TopBar } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { useIsLowWindow } from '@/hooks/use-is-low-window';
import { EDITION_STEPS, useNewEdition } from '@/hooks/use-new-edition';
import { useTranslator } from '@/hooks/use-translator';

export function NewEditionScreen() {
  const { t } = useTranslator();
  const wizard = useNewEdition();
  const isLowWindow = useIsLowWindow();
  const { step } = wizard;
  const stepTitle = t(`edition.steps.${step}`);

  return (
    <ScreenFrame
      layout="fill"
      topBar={
        <TopBar
          title={t('edition.title')}
          subtitle={isLowWindow ? stepTitle : undefined}
          helpKey="edition.help"
          onBack={wizard.goBack}
          actions={
            step === 'match' && (
              <IconButton
                icon="crop"
                label={t('edition.cropImage')}
                onPress={wizard.showImageStep}
              />
            )
          }
        />
      }
    >
      {!isLowWindow && (
        <View style={styles.indicator}>
          <StepIndicator
            stepIndex={EDITION_STEPS.indexOf(step)}
            stepCount={EDITION_STEPS.length}
            title={stepTitle}
          />
        </View>
      )}
      {step === 'image' && <EditionImageStep wizard={wizard} />}
      {step === 'match' && <EditionMatchStep wizard={wizard} />}
      {step === 'review' && <EditionResultStep wizard={wizard} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
