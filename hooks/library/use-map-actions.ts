import { useNavigation } from '@react-navigation/native';

import { isNewerVersionError } from '@/core/document/map-file';
import { getMapName } from '@/core/document/summary-text';
import { describeError } from '@/core/errors';
import { useStores } from '@/hooks/use-app-context';
import { useDialogs } from '@/hooks/use-dialogs';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';
import { isDeviceFullError } from '@/services/storage-errors';
import type { MapSummary, MapWarning } from '@/types/library';

import { useMapSharing } from './use-map-sharing';

export type MapActionName = keyof ReturnType<typeof useMapActions>;

/** Home's actions on one map, including their prompts and confirmations. */
export function useMapActions() {
  const navigation = useNavigation();
  const library = useStores().libraryStore.getState();
  const sharing = useMapSharing();
  const dialogs = useDialogs();
  const notices = useNotices();
  const translator = useTranslator();
  const { t } = translator;

  async function reportWarning(warning: MapWarning | null, name: string) {
    if (warning === 'recovered') {
      const message = t('storage.recovered.message', { name });
      await dialogs.showMessage({ title: t('storage.recovered.title'), message });
    } else if (warning === 'danglingReferences') {
      await dialogs.showMessage({ title: name, message: t('storage.danglingReferences') });
    }
  }

  function reportOpenFailure(error: unknown) {
    const cause = describeError(error, translator);
    const message = isNewerVersionError(error) ? cause : `${cause}\n\n${t('home.damagedAdvice')}`;
    return dialogs.showMessage({ title: t('home.openFailed'), message });
  }

  function openMap(summary: MapSummary) {
    return library.openMap(summary.id).then((warning) => {
      navigation.navigate('Editor');
      return reportWarning(warning, getMapName(summary, translator));
    }, reportOpenFailure);
  }

  async function renameMap(summary: MapSummary) {
    const name = await dialogs.promptName({
      title: t('home.renameTitle'),
      initialValue: summary.name,
    });
    if (name === null || name === summary.name) return;
    await reportWarning(await library.renameMap(summary.id, name), name);
  }

  async function duplicateMap(summary: MapSummary) {
    const { document, warning } = await library.duplicateMap(summary.id);
    notices.showSuccess(t('home.duplicated', { name: document.name }));
    await reportWarning(warning, summary.name);
  }

  async function confirmErasure(mapId: string, name: string) {
    const isConfirmed = await dialogs.confirmAction({
      title: t('trash.purgeTitle', { count: 1, name }),
      message: `${t('home.delete.deviceFull')} ${t('trash.purgeMessage', { count: 1 })}`,
      confirmLabel: t('trash.purge'),
      isDestructive: true,
    });
    if (isConfirmed) await library.eraseMap(mapId);
  }

  async function deleteMap(summary: MapSummary) {
    const name = getMapName(summary, translator);
    const count = summary.courseCount;
    const courses = t(count > 0 ? 'home.delete.courses' : 'home.delete.noCourses', { count });
    const retention = t('home.delete.retention');
    const isConfirmed = await dialogs.confirmAction({
      title: t('home.delete.title', { name }),
      message: summary.status === 'ready' ? `${courses} ${retention}` : retention,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await library.deleteMap(summary.id);
    } catch (error) {
      if (isDeviceFullError(error)) return confirmErasure(summary.id, name);
      throw error;
    }
    notices.showInfo(t('home.delete.done', { name }), {
      label: t('common.undo'),
      onPress: () => library.restoreMap(summary.id).catch(notices.showFailure),
    });
  }

  const shareMap = (summary: MapSummary) => sharing.shareMap(summary.id);

  return { openMap, renameMap, duplicateMap, shareMap, deleteMap };
}
