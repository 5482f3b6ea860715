import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useLibraryStore } from '@/hooks/use-library-store';

const RETRY_INTERVAL_MS = 10_000;

/** Saves on leaving a screen or the app, and retries a failed save. Call above the navigator. */
export function useSaveTriggers(): void {
  const navigation = useNavigation();
  const flushSave = useLibraryStore((state) => state.flushSave);
  const hasSaveFailed = useLibraryStore((state) => state.saveError !== null);

  useEffect(() => navigation.addListener('state', flushSave), [navigation, flushSave]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushSave);
    return () => {
      subscription.remove();
      // Android unmounts the app when it destroys the activity.
      void flushSave();
    };
  }, [flushSave]);

  useEffect(() => {
    if (!hasSaveFailed) return;
    const timer = setInterval(flushSave, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasSaveFailed, flushSave]);
}
