import { CropControls } from '@/components/features/image-import/crop-controls';
import { CropView } from '@/components/features/image-import/crop-view';
import { ImageChoice } from '@/components/features/image-import/image-choice';
import { ActionButton, SplitLayout } from '@/components/ui';
import type { EditionWizard } from '@/hooks/import/use-new-edition';
import { useTranslator } from '@/hooks/use-translator';

export function EditionImageStep({ wizard }: { wizard: EditionWizard }) {
  const { t } = useTranslator();
  const { preparation, crop, setCrop } = wizard;

  if (preparation.status !== 'ready') {
    return (
      <ImageChoice
        preparation={preparation}
        title={t('edition.choose.title')}
        message={t('edition.choose.message')}
        onPick={wizard.pickImage}
      />
    );
  }
  return (
    <SplitLayout
      preview={<CropView image={preparation.displayImage} crop={crop} onChange={setCrop} />}
      footer={
        <ActionButton
          label={t('common.next')}
          isLoading={wizard.isBusy}
          onPress={wizard.confirmCrop}
        />
      }
    >
      <CropControls crop={crop} onChange={setCrop} />
      <ActionButton kind="text" label={t('edition.otherImage')} onPress={wizard.clearImage} />
    </SplitLayout>
  );
}
