import { useStore } from 'zustand';

import type { SettingsState } from '@/store/settings-store';

import { useStores } from './use-app-context';

export function useSettings<Selected>(selector: (state: SettingsState) => Selected): Selected {
  return useStore(useStores().settingsStore, selector);
}
