import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Back in place of the navigator. The handler that was enabled last takes precedence. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  // Undefined for dialogs, which are rendered above the navigator.
  const navigation = use(NavigationContext);
  const handleBack = useEffectEvent(() => {
    if (navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
