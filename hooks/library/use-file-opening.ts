import { useNavigation } from '@react-navigation/native';

import { describeConflict, describeImportProblems } from '@/core/archive/import-messages';
import { useServices, useStores } from '@/hooks/use-app-context';
import { useDialogs } from '@/hooks/use-dialogs';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';
import { deleteCachedFiles } from '@/services/image-import';
import { readFileKind } from '@/services/library/archive-import';
import type { PickedFile } from '@/types/files';
import type { ConflictChoice, ImportResult, MapConflict } from '@/types/library';
import type { IconName } from '@/types/ui';

const CHOICE_ICONS: Record<ConflictChoice, IconName> = {
  keepLater: 'time-outline',
  keepBoth: 'copy-outline',
  replace: 'swap-horizontal-outline',
  skip: 'play-skip-forward-outline',
};

/** Returns a function that picks a file and routes it by its content. */
export function useFileOpening() {
  const navigation = useNavigation();
  const services = useServices();
  const { libraryStore } = useStores();
  const dialogs = useDialogs();
  const notices = useNotices();
  const translator = useTranslator();
  const { t } = translator;

  async function resolveConflict(conflict: MapConflict): Promise<ConflictChoice> {
    const choices: ConflictChoice[] = conflict.isBackup
      ? ['keepLater', 'keepBoth', 'replace', 'skip']
      : ['keepBoth', 'replace'];
    const choice = await dialogs.chooseOption({
      ...describeConflict(conflict, translator),
      options: choices.map((value) => ({
        value,
        icon: CHOICE_ICONS[value],
        label: t(`archive.conflict.${value}`),
        description: t(`archive.conflict.${value}Description`),
      })),
    });
    return choice ?? 'skip';
  }

  function reportResult(result: ImportResult) {
    const problems = describeImportProblems(result, translator);
    const [firstMap] = result.importedMaps;
    const count = result.importedMaps.length;
    if (problems) void dialogs.showMessage(problems);
    else if (count > 1) notices.showSuccess(t('archive.result.openedMaps', { count }));
    else if (firstMap) notices.showSuccess(t('archive.result.openedMap', { name: firstMap.name }));
    else notices.showInfo(t('archive.result.nothingNew'));
  }

  async function importMaps(file: PickedFile) {
    reportResult(await libraryStore.getState().importFile(file, resolveConflict));
    await deleteCachedFiles(services, [file.path]);
  }

  return async function openFile() {
    const file = await services.documentPicker.pickDocument();
    if (!file) return;
    const kind = await readFileKind(services.files, file);
    if (kind === 'image') navigation.navigate('ImageImport', { file });
    else if (kind === null) navigation.navigate('CourseImport', { file, target: 'newMap' });
    else await importMaps(file);
  };
}
