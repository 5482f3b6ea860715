import { createContext, use } from 'react';

import type { PlatformServices } from '@/services/ports';
import type { AppStores } from '@/store/app-stores';

interface AppContextValue {
  services: PlatformServices;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext has no provider above this component');
  return value;
}

export function useServices(): PlatformServices {
  return useAppContext().services;
}

/** For event handlers that read state without subscribing to it. */
export function useStores(): AppStores {
  return useAppContext().stores;
}
