import { formatExportTitle } from '@/core/export/export-pages';
import { getIofExportWarnings } from '@/core/formats/iof-export';
import { useServices } from '@/hooks/use-app-context';
import { useDialogs } from '@/hooks/use-dialogs';
import { useOpenDocument } from '@/hooks/use-document';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';
import { createExportError } from '@/services/export/export-errors';
import { writeIofFile } from '@/services/export/export-files';

/** Returns a function that shares all courses of the open map as IOF XML. */
export function useIofExport(): () => Promise<void> {
  const services = useServices();
  const document = useOpenDocument();
  const translator = useTranslator();
  const { confirmAction } = useDialogs();
  const { showFailure } = useNotices();

  const confirmWarnings = async () => {
    const warnings = getIofExportWarnings(document, translator);
    if (warnings.length === 0) return true;
    return confirmAction({
      title: translator.t('exporting.iofWarningsTitle'),
      message: warnings.join('\n\n'),
      confirmLabel: translator.t('exporting.shareAnyway'),
    });
  };

  return async () => {
    if (!(await confirmWarnings())) return;
    try {
      const file = await writeIofFile(services, document, formatExportTitle(document));
      await services.shareSheet.shareFile(file);
    } catch (error) {
      showFailure(await createExportError(services.files, error));
    }
  };
}
