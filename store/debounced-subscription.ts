import type { StoreApi } from 'zustand/vanilla';

/**
 * Calls `listener` `delayMs` after subscribing and after the last of each burst of changes. Its
 * `signal` aborts on the next change. Returns the function that unsubscribes.
 */
export function subscribeWithDebounce(
  store: Pick<StoreApi<unknown>, 'subscribe'>,
  delayMs: number,
  listener: (signal: AbortSignal) => void,
): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let controller: AbortController | undefined;

  const callListener = () => {
    controller = new AbortController();
    listener(controller.signal);
  };
  const cancelCall = () => {
    clearTimeout(timeout);
    controller?.abort();
  };
  const scheduleCall = () => {
    cancelCall();
    timeout = setTimeout(callListener, delayMs);
  };

  scheduleCall();
  const unsubscribe = store.subscribe(scheduleCall);
  return () => {
    unsubscribe();
    cancelCall();
  };
}
