import { useServices } from '@/hooks/use-app-context';
import { useDialogs } from '@/hooks/use-dialogs';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';
import type { PickedFile } from '@/types/files';

/** Each function resolves to null when the user cancels, or after it has reported a failure. */
export function useImageSource() {
  const { photoPicker, documentPicker, system } = useServices();
  const { chooseOption } = useDialogs();
  const { showFailure } = useNotices();
  const { t } = useTranslator();

  const reportFailure = (error: unknown) => {
    showFailure(error, 'imageImport.errors.pickFailed');
    return null;
  };

  const pickWithPermission = async (): Promise<PickedFile | null> => {
    if (await photoPicker.requestPermission()) return photoPicker.pickPhoto();
    // The system picker runs outside the app, so it works without the permission.
    const choice = await chooseOption({
      title: t('imageImport.permission.title'),
      message: t('imageImport.permission.message'),
      options: [
        { value: 'settings', label: t('common.openSettings'), icon: 'settings-outline' },
        { value: 'photos', label: t('imageImport.permission.pickOne'), icon: 'image-outline' },
        { value: 'files', label: t('imageImport.fromFiles'), icon: 'folder-outline' },
      ],
    });
    if (choice === 'photos') return photoPicker.pickPhoto();
    if (choice === 'files') return documentPicker.pickDocument();
    if (choice === 'settings') await system.openSettings();
    return null;
  };

  return {
    pickFromPhotos: () => pickWithPermission().catch(reportFailure),
    pickFromFiles: () => documentPicker.pickDocument().catch(reportFailure),
  };
}
