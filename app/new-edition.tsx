import { EditionImageStep } from '@/components/features/edition/edition-image-step';
import { EditionMatchStep } from '@/components/features/edition/edition-match-step';
import { EditionReviewStep } from '@/components/features/edition/edition-review-step';
import { IconButton, WizardFrame } from '@/components/ui';
import { EDITION_STEPS, useNewEdition } from '@/hooks/import/use-new-edition';
import { useTranslator } from '@/hooks/use-translator';

export function NewEditionScreen() {
  const { t } = useTranslator();
  const wizard = useNewEdition();
  const { step } = wizard;

  return (
    <WizardFrame
      title={t('edition.title')}
      stepIndex={EDITION_STEPS.indexOf(step)}
      stepCount={EDITION_STEPS.length}
      stepTitle={t(`edition.steps.${step}`)}
      helpKey="edition.help"
      onBack={wizard.goBack}
      actions={
        step === 'match' && (
          <IconButton icon="crop" label={t('edition.cropImage')} onPress={wizard.showImageStep} />
        )
      }
    >
      {step === 'image' && <EditionImageStep wizard={wizard} />}
      {step === 'match' && <EditionMatchStep wizard={wizard} />}
      {step === 'review' && <EditionReviewStep wizard={wizard} />}
    </WizardFrame>
  );
}
