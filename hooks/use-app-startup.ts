import { Arimo_400Regular } from '@expo-google-fonts/arimo/400Regular';
import { Arimo_700Bold } from '@expo-google-fonts/arimo/700Bold';
import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStores } from './use-app-context';
import { useSettings } from './use-settings';

/** The keys are the family names in constants/typography.ts. */
const FONT_ASSETS = {
  Arimo_400Regular,
  Arimo_700Bold,
  Manrope_400Regular,
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  ...Ionicons.font,
};

/** Loads the fonts and settings, and returns whether the first screen can be shown. */
export function useAppStartup(): boolean {
  const { settingsStore } = useStores();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const areSettingsLoaded = useSettings((state) => state.isLoaded);

  useEffect(() => {
    const { loadSettings, refreshLanguage } = settingsStore.getState();
    void loadSettings();
    const subscription = AppState.addEventListener('change', refreshLanguage);
    return () => subscription.remove();
  }, [settingsStore]);

  // After a font error the app is still usable in the system font.
  return areSettingsLoaded && (areFontsLoaded || fontError !== null);
}
