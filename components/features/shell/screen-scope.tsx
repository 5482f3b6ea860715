import { useState, type ReactNode } from 'react';

import { SheetHost } from '@/components/ui';
import { AppContext, useServices, useStores } from '@/hooks/use-app-context';
import { createFocusGatedStore, type FocusSource } from '@/store/focus-gated-store';

import { ScreenErrorBoundary } from './screen-error-boundary';

interface ScreenScopeProps {
  navigation: FocusSource;
  children: ReactNode;
}

/** Wraps every screen with its error boundary, its sheet host and its view of the stores. */
export function ScreenScope({ navigation, children }: ScreenScopeProps) {
  const services = useServices();
  const stores = useStores();
  // `freezeOnBlur` exempts the screen directly below the top one, which is usually the editor.
  const [context] = useState(() => ({
    services,
    stores: {
      ...stores,
      documentStore: createFocusGatedStore(stores.documentStore, navigation),
      editorStore: createFocusGatedStore(stores.editorStore, navigation),
    },
  }));

  return (
    <AppContext value={context}>
      <ScreenErrorBoundary>
        <SheetHost>{children}</SheetHost>
      </ScreenErrorBoundary>
    </AppContext>
  );
}
