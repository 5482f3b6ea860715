import { ActionButton, EmptyState, LoadingState } from '@/components/ui';
import { describeError } from '@/core/errors';
import { useImageSource } from '@/hooks/import/use-image-source';
import type { ImagePreparation } from '@/hooks/import/use-prepared-image';
import { useTranslator } from '@/hooks/use-translator';
import type { PickedFile } from '@/types/files';

interface ImageChoiceProps {
  preparation: ImagePreparation;
  /** Shown before a file has been picked. */
  title: string;
  message?: string;
  onPick: (file: PickedFile) => void;
}

/** What a screen shows until it has a usable image: the pickers, the progress, or the error. */
export function ImageChoice({ preparation, title, message, onPick }: ImageChoiceProps) {
  const translator = useTranslator();
  const { t } = translator;
  const { pickFromPhotos, pickFromFiles } = useImageSource();
  if (preparation.status === 'loading') return <LoadingState label={t('imageImport.preparing')} />;

  const reportPick = (file: PickedFile | null) => {
    if (file) onPick(file);
  };
  const hasFailed = preparation.status === 'failed';

  return (
    <EmptyState
      icon={hasFailed ? 'alert-circle-outline' : 'images-outline'}
      tone={hasFailed ? 'error' : 'accent'}
      title={hasFailed ? t('imageImport.errors.title') : title}
      message={hasFailed ? describeError(preparation.error, translator) : message}
    >
      <ActionButton
        icon="image-outline"
        label={t('imageImport.fromPhotos')}
        onPress={() => pickFromPhotos().then(reportPick)}
      />
      <ActionButton
        kind="secondary"
        icon="folder-outline"
        label={t('imageImport.fromFiles')}
        onPress={() => pickFromFiles().then(reportPick)}
      />
    </EmptyState>
  );
}
