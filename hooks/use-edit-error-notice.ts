import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useStores } from './use-app-context';
import { useNotices } from './use-notices';

/** Reports a refused edit. As an effect, it replaces any success notice of the edit's caller. */
export function useEditErrorNotice(): void {
  const editError = useStore(useStores().documentStore, (state) => state.editError);
  const { showFailure } = useNotices();
  const reportError = useEffectEvent((error: unknown) => showFailure(error));

  useEffect(() => {
    if (editError) reportError(editError);
  }, [editError]);
}
