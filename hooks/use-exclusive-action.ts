import { useRef } from 'react';

import { useNotices } from './use-notices';

/** Returns a runner that ignores a second tap while an action is running, and reports failures. */
export function useExclusiveAction() {
  const isRunningRef = useRef(false);
  const { showFailure } = useNotices();

  return function runAction(action: () => Promise<unknown>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void action()
      .catch((error: unknown) => showFailure(error))
      .finally(() => {
        isRunningRef.current = false;
      });
  };
}
