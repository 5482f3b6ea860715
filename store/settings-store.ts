import { createStore } from 'zustand/vanilla';

import { createTranslator, selectLocale, type Translator } from '@/locales/translator';
import { ignoreError } from '@/services/storage-errors';
import type { PlatformServices } from '@/services/ports';
import {
  DEFAULT_SETTINGS,
  readSettings,
  writeSettings,
  type Settings,
} from '@/services/settings-file';

const MAX_RECENT_SYMBOL_COUNT = 40;

export interface SettingsState extends Settings {
  isLoaded: boolean;
  translator: Translator;
  loadSettings: () => Promise<void>;
  /** Applies at once. Rejects when the choice could not be stored for the next launch. */
  chooseLanguage: (languageChoice: Settings['languageChoice']) => Promise<void>;
  /** Applies a change of the device's language, which does not restart an Android app. */
  refreshLanguage: () => void;
  recordSymbolUse: (symbolId: string) => void;
}

export function createSettingsStore({ files, system }: Pick<PlatformServices, 'files' | 'system'>) {
  const deviceLocale = selectLocale('system', system.getPreferredLocales());

  return createStore<SettingsState>((set, get) => ({
    ...DEFAULT_SETTINGS,
    isLoaded: false,
    translator: createTranslator(deviceLocale.language, deviceLocale.dateLocale),
    loadSettings: async () => {
      set({ ...(await readSettings(files)), isLoaded: true });
      get().refreshLanguage();
    },
    chooseLanguage: (languageChoice) => {
      set({ languageChoice });
      get().refreshLanguage();
      return writeSettings(files, get());
    },
    refreshLanguage: () => {
      const { languageChoice, translator } = get();
      const { language, dateLocale } = selectLocale(languageChoice, system.getPreferredLocales());
      if (language === translator.language && dateLocale === translator.dateLocale) return;
      set({ translator: createTranslator(language, dateLocale) });
    },
    recordSymbolUse: (symbolId) => {
      const otherIds = get().recentSymbolIds.filter((id) => id !== symbolId);
      set({ recentSymbolIds: [symbolId, ...otherIds].slice(0, MAX_RECENT_SYMBOL_COUNT) });
      // The list only orders the symbol picker, so a failed write is not reported.
      writeSettings(files, get()).catch(ignoreError);
    },
  }));
}
