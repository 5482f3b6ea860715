import { StyleSheet, View } from 'react-native';

import { ImageChoice } from '@/components/features/image-import/image-choice';
import { ScreenFrame, StepIndicator, TopBar } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { useCourseImport, type ImportSource, type ImportStep } from '@/hooks/use-course-import';
import { useIsLowWindow } from '@/hooks/use-is-low-window';
import { useTranslator } from '@/hooks/use-translator';

import { ClashList } from './clash-list';
import { ControlMatching } from './control-matching';
import { EventContents } from './event-contents';
import { ImportCheck } from './import-check';

/** Which of the middle steps are needed is not known in advance, so they count as one. */
const STEP_INDICES: Record<ImportStep, number> = {
  summary: 0,
  image: 1,
  match: 1,
  clashes: 1,
  review: 2,
};

export function ImportWizard(source: ImportSource) {
  const { t } = useTranslator();
  const wizard = useCourseImport(source);
  const { step, draft, event } = wizard;
  const isLowWindow = useIsLowWindow();
  const stepTitle = t(`courseFile.steps.${step}`);
  return (
    <ScreenFrame
      layout="fill"
      topBar={
        <TopBar
          title={t('courseFile.title')}
          subtitle={isLowWindow ? stepTitle : source.fileName}
          helpKey="courseFile.help"
          onBack={wizard.goBack}
        />
      }
    >
      {!isLowWindow && (
        <View style={styles.indicator}>
          <StepIndicator
            stepIndex={STEP_INDICES[step]}
            stepCount={STEP_INDICES.review + 1}
            title={stepTitle}
          />
        </View>
      )}
      {step === 'summary' && <EventContents event={event} onConfirm={wizard.confirmStep} />}
      {step === 'image' && (
        <ImageChoice
          preparation={wizard.preparation}
          title={t('courseFile.image.title')}
          message={t(`courseFile.image.${event.mapFileName ? 'namedMap' : 'unnamedMap'}`, {
            name: event.mapFileName,
          })}
          onPick={wizard.selectImage}
        />
      )}
      {step === 'match' && <ControlMatching wizard={wizard} />}
      {step === 'clashes' && draft && <ClashList wizard={wizard} draft={draft} />}
      {step === 'review' && draft && <ImportCheck wizard={wizard} draft={draft} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
