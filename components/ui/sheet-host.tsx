import {
  createContext,
  Fragment,
  use,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { omitKeys } from '@/core/immutable';

interface HostedSheet {
  /** `modal` covers the whole screen, and `panel` its lower half. */
  coverage: 'modal' | 'panel' | 'none';
  children: ReactNode;
}

function createSheetStore() {
  return createStore<{ sheetsById: Record<string, HostedSheet> }>(() => ({ sheetsById: {} }));
}

const SheetStoreContext = createContext<ReturnType<typeof createSheetStore> | null>(null);

function useSheetStore() {
  const store = use(SheetStoreContext);
  if (!store) throw new Error('SheetStoreContext has no provider above this component');
  return store;
}

export function useHasOpenSheet(coverage: HostedSheet['coverage']): boolean {
  return useStore(useSheetStore(), ({ sheetsById }) =>
    Object.values(sheetsById).some((sheet) => sheet.coverage === coverage),
  );
}

/**
 * Draws the sheets of `children` above them. Each screen has its own host, so an open sheet stays
 * beneath a screen that is pushed later.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [store] = useState(createSheetStore);
  return (
    <SheetStoreContext value={store}>
      <HostLayers>{children}</HostLayers>
    </SheetStoreContext>
  );
}

function HostLayers({ children }: { children: ReactNode }) {
  const sheetsById = useStore(useSheetStore(), (state) => state.sheetsById);
  const isCovered = useHasOpenSheet('modal');
  return (
    <View style={styles.fill}>
      <ModalBackground isCovered={isCovered}>{children}</ModalBackground>
      {Object.entries(sheetsById).map(([id, sheet]) => (
        <Fragment key={id}>{sheet.children}</Fragment>
      ))}
    </View>
  );
}

/**
 * Renders `children` in the nearest SheetHost before the next paint. BottomSheetModal's own portal
 * updates after the paint, which makes a controlled text input drop keystrokes.
 */
export function SheetPortal({ coverage, children }: HostedSheet) {
  const store = useSheetStore();
  const id = useId();

  useLayoutEffect(() => {
    store.setState(({ sheetsById }) => ({
      sheetsById: { ...sheetsById, [id]: { coverage, children } },
    }));
  }, [store, id, coverage, children]);

  useLayoutEffect(
    () => () => store.setState(({ sheetsById }) => ({ sheetsById: omitKeys(sheetsById, [id]) })),
    [store, id],
  );
  return null;
}

interface ModalBackgroundProps {
  isCovered: boolean;
  children: ReactNode;
}

/** Hides covered content from screen readers, which `aria-modal` does only on iOS. */
export function ModalBackground({ isCovered, children }: ModalBackgroundProps) {
  return (
    <View collapsable={false} aria-hidden={isCovered} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
