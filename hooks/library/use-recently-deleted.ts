import { getMapName } from '@/core/document/summary-text';
import { useStores } from '@/hooks/use-app-context';
import { useDialogs } from '@/hooks/use-dialogs';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useLibraryStore } from '@/hooks/use-library-store';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';
import type { MapSummary } from '@/types/library';

export function useRecentlyDeleted() {
  const { libraryStore } = useStores();
  const deletedMaps = useLibraryStore((state) => state.deletedMaps);
  const dialogs = useDialogs();
  const notices = useNotices();
  const translator = useTranslator();
  const runAction = useExclusiveAction();
  const { t } = translator;

  async function restoreMap(summary: MapSummary) {
    await libraryStore.getState().restoreMap(summary.id);
    notices.showSuccess(t('trash.restored', { name: getMapName(summary, translator) }));
  }

  async function purgeMaps(summaries: MapSummary[]) {
    const [name = ''] = summaries.map((summary) => getMapName(summary, translator));
    const isConfirmed = await dialogs.confirmAction({
      title: t('trash.purgeTitle', { count: summaries.length, name }),
      message: t('trash.purgeMessage', { count: summaries.length }),
      confirmLabel: t('trash.purge'),
      isDestructive: true,
    });
    if (isConfirmed) await libraryStore.getState().purgeMaps(summaries.map(({ id }) => id));
  }

  return {
    deletedMaps,
    restoreMap: (summary: MapSummary) => runAction(() => restoreMap(summary)),
    purgeMap: (summary: MapSummary) => runAction(() => purgeMaps([summary])),
    purgeAllMaps: () => runAction(() => purgeMaps(deletedMaps.map(({ summary }) => summary))),
  };
}
