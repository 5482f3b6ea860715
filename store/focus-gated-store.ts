import type { StoreApi } from 'zustand/vanilla';

export interface FocusSource {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

/**
 * A view of `store` that notifies subscribers only while `screen` is focused, and once on regaining
 * focus if the state changed meanwhile. `getState` is always current.
 */
export function createFocusGatedStore<State>(
  store: StoreApi<State>,
  screen: FocusSource,
): StoreApi<State> {
  return {
    ...store,
    subscribe: (listener) => {
      let notifiedState = store.getState();
      const notifyListener = () => {
        const previousState = notifiedState;
        if (store.getState() === previousState || !screen.isFocused()) return;
        notifiedState = store.getState();
        listener(notifiedState, previousState);
      };
      const unsubscribeFromStore = store.subscribe(notifyListener);
      const unsubscribeFromFocus = screen.addListener('focus', notifyListener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
  };
}
