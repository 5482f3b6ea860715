import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { StorageScope } from '@/components/features/storage/storage-scope';
import { DialogHost, Notice, SheetInputContext, type TextInputComponent } from '@/components/ui';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@/constants/palette';
import { AppContext } from '@/hooks/use-app-context';
import { useAppStartup } from '@/hooks/use-app-startup';
import { PaletteContext, usePalette } from '@/hooks/use-palette';
import type { PlatformServices } from '@/services/ports';
import { createAppStores } from '@/store/app-stores';

import { AppNavigator } from './navigator';

void SplashScreen.preventAutoHideAsync();

interface AppRootProps {
  services: PlatformServices;
  /** The text input to use inside bottom sheets. */
  SheetTextInput: TextInputComponent;
}

export function AppRoot({ services, SheetTextInput }: AppRootProps) {
  const [context] = useState(() => ({ services, stores: createAppStores(services) }));
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={context}>
          <PaletteContext value={palette}>
            <SheetInputContext value={{ Input: SheetTextInput }}>
              <StatusBar style="auto" />
              <AppContent />
            </SheetInputContext>
          </PaletteContext>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent() {
  const palette = usePalette();
  const isReady = useAppStartup();
  if (!isReady) return null;

  return (
    <>
      <DialogHost>
        <NavigationContainer theme={createNavigationTheme(palette)} onReady={SplashScreen.hide}>
          <StorageScope>
            <AppNavigator />
          </StorageScope>
        </NavigationContainer>
      </DialogHost>
      <Notice />
    </>
  );
}

function createNavigationTheme(palette: Palette) {
  const colors = { ...DefaultTheme.colors, background: palette.page };
  return { ...DefaultTheme, dark: palette.isDark, colors };
}
