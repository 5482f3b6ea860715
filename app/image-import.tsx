import { CropControls } from '@/components/features/image-import/crop-controls';
import { CropView } from '@/components/features/image-import/crop-view';
import { ImageChoice } from '@/components/features/image-import/image-choice';
import { ReductionBanner } from '@/components/features/image-import/reduction-banner';
import { ActionButton, FormTextField, ScreenFrame, SplitLayout, TopBar } from '@/components/ui';
import { validateName } from '@/core/input/name-input';
import { useImageImport } from '@/hooks/import/use-image-import';
import { useTranslator } from '@/hooks/use-translator';
import type { ScreenProps } from '@/types/navigation';

export function ImageImportScreen(props: ScreenProps<'ImageImport'>) {
  const translator = useTranslator();
  const { t } = translator;
  const { preparation, crop, control, isSaving, setCrop, replaceFile, saveMap } =
    useImageImport(props);
  const title = t('imageImport.title');

  return (
    <ScreenFrame layout="fill" topBar={<TopBar title={title} helpKey="imageImport.help" />}>
      {preparation.status === 'ready' ? (
        <SplitLayout
          preview={<CropView image={preparation.displayImage} crop={crop} onChange={setCrop} />}
          footer={
            <ActionButton
              label={t('imageImport.continue')}
              isLoading={isSaving}
              onPress={saveMap}
            />
          }
        >
          <ReductionBanner image={preparation.image} />
          <FormTextField
            control={control}
            name="name"
            rules={{ validate: (name) => validateName(name, translator) }}
            label={t('imageImport.mapName')}
            placeholder={t('imageImport.mapNamePlaceholder')}
            onSubmitEditing={saveMap}
          />
          <CropControls crop={crop} onChange={setCrop} />
        </SplitLayout>
      ) : (
        <ImageChoice preparation={preparation} title={title} onPick={replaceFile} />
      )}
    </ScreenFrame>
  );
}
