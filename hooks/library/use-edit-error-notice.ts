import { useEffect, useEffectEvent } from 'react';

import { useDocumentStore } from '@/hooks/use-document';
import { useNotices } from '@/hooks/use-notices';

/** Shows an error notice for each rejected edit. */
export function useEditErrorNotice(): void {
  const editError = useDocumentStore((state) => state.editError);
  const { showFailure } = useNotices();
  const reportError = useEffectEvent((error: unknown) => showFailure(error));

  useEffect(() => {
    if (editError) reportError(editError);
  }, [editError]);
}
