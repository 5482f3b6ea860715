import type { DeliveryOutcome } from '@/services/ports';

import { useStores } from './use-app-context';
import { useNotices } from './use-notices';
import { useTranslator } from './use-translator';

/** Sends maps through the share sheet and reports a failure or a cancellation. */
export function useMapSharing() {
  const { libraryStore } = useStores();
  const notices = useNotices();
  const { t } = useTranslator();

  const reportOutcome = (delivery: Promise<DeliveryOutcome>) =>
    delivery.then(
      (outcome) => {
        if (outcome === 'cancelled') notices.showError(t('archive.shareCancelled'));
      },
      (error: unknown) => notices.showFailure(error, 'archive.shareFailed'),
    );

  return {
    shareMap: (mapId: string) => reportOutcome(libraryStore.getState().shareMap(mapId)),
    backUpAllMaps: () => reportOutcome(libraryStore.getState().backUpAllMaps()),
  };
}
