import { ImageChoice } from '@/components/features/image-import/image-choice';
import { WizardFrame } from '@/components/ui';
import { useCourseImport, type ImportSource } from '@/hooks/import/use-course-import';
import { useTranslator } from '@/hooks/use-translator';

import { ClashList } from './clash-list';
import { ControlMatching } from './control-matching';
import { EventContents } from './event-contents';
import { ImportReview } from './import-review';

export function ImportWizard(source: ImportSource) {
  const { t } = useTranslator();
  const wizard = useCourseImport(source);
  const { step, steps, draft, event } = wizard;
  return (
    <WizardFrame
      title={t('courseFile.title')}
      subtitle={source.fileName}
      stepIndex={steps.indexOf(step)}
      stepCount={steps.length}
      stepTitle={t(`courseFile.steps.${step}`)}
      helpKey="courseFile.help"
      onBack={wizard.goBack}
    >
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
      {step === 'review' && draft && <ImportReview wizard={wizard} draft={draft} />}
    </WizardFrame>
  );
}
