import { PortalProvider } from '@gorhom/portal';
import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

function createSheetHostStore() {
  return createStore(() => ({ modalSheetCount: 0, panelSheetCount: 0 }));
}

const SheetHostContext = createContext<ReturnType<typeof createSheetHostStore> | null>(null);

export function useSheetHostStore() {
  const store = use(SheetHostContext);
  if (!store) throw new Error('SheetHostContext has no provider above this component');
  return store;
}

/**
 * Draws the sheets of `children` above them. Each screen has its own host, so an open sheet stays
 * beneath a screen that is pushed later.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [store] = useState(createSheetHostStore);
  const isCovered = useStore(store, (state) => state.modalSheetCount > 0);
  return (
    <SheetHostContext value={store}>
      <View style={styles.fill}>
        <PortalProvider>
          <ModalBackground isCovered={isCovered}>{children}</ModalBackground>
        </PortalProvider>
      </View>
    </SheetHostContext>
  );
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
