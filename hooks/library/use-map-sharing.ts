import { useStores } from '@/hooks/use-app-context';
import { useDialogs } from '@/hooks/use-dialogs';
import { useNotices } from '@/hooks/use-notices';
import { useTranslator } from '@/hooks/use-translator';
import type { DeliveryOutcome } from '@/services/ports';
import type { ArchiveProblem } from '@/types/library';

/** Sends maps through the share sheet and reports a failure or a cancellation. */
export function useMapSharing() {
  const { libraryStore } = useStores();
  const notices = useNotices();
  const dialogs = useDialogs();
  const { t } = useTranslator();

  function describeProblem({ mapId, kind }: ArchiveProblem) {
    const summary = libraryStore.getState().summaries.find(({ id }) => id === mapId);
    return t(`archive.problems.${kind}`, { name: summary?.name || t('home.unnamedMap') });
  }

  const confirmProblems = (problems: ArchiveProblem[]) =>
    dialogs.confirmAction({
      title: t('archive.problems.title'),
      message: problems.map(describeProblem).join('\n\n'),
      confirmLabel: t('archive.problems.sendAnyway'),
    });

  const reportOutcome = (delivery: Promise<DeliveryOutcome | null>) =>
    delivery.then(
      (outcome) => {
        if (outcome === 'cancelled') notices.showError(t('archive.shareCancelled'));
      },
      (error: unknown) => notices.showFailure(error, 'archive.shareFailed'),
    );

  return {
    shareMap: (mapId: string) =>
      reportOutcome(libraryStore.getState().shareMap(mapId, confirmProblems)),
    backUpAllMaps: () => reportOutcome(libraryStore.getState().backUpAllMaps(confirmProblems)),
  };
}
