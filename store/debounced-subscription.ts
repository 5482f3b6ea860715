import type { StoreApi } from 'zustand/vanilla';

/**
 * Calls `listener` `delayMs` after subscribing and after the last of each burst of changes. It may
 * return a cleanup function, which runs on the next change. Returns the function that unsubscribes.
 */
export function subscribeWithDebounce(
  store: Pick<StoreApi<unknown>, 'subscribe'>,
  delayMs: number,
  listener: () => (() => void) | void,
): () => void {
  let cancelCall: ReturnType<typeof listener>;

  const scheduleCall = () => {
    cancelCall?.();
    const timeout = setTimeout(() => {
      cancelCall = listener();
    }, delayMs);
    cancelCall = () => clearTimeout(timeout);
  };

  scheduleCall();
  const unsubscribe = store.subscribe(scheduleCall);
  return () => {
    unsubscribe();
    cancelCall?.();
  };
}
